import type { BufferGeometry, Group, Object3D } from "three";

export type BatchObject = Object3D & { readonly geometry: BufferGeometry };

interface Batch<Part, Item extends BatchObject> {
  readonly key: string;
  readonly parts: Set<Part>;
  vertexCount: number;
  object: Item | null;
}

interface BatchSetOptions<Part, Item> {
  /** Parts with equal keys can share one draw call. */
  readonly getKey: (part: Part) => string;
  readonly getVertexCount: (part: Part) => number;
  readonly createObject: (parts: Part[]) => Item;
}

// An edit rebuilds one batch, so these bound its cost.
const MAX_PART_COUNT = 256;
const MAX_VERTEX_COUNT = 16_000;

/** Merges many parts into few objects, and rebuilds only the objects whose parts changed. */
export class BatchSet<Part extends object, Item extends BatchObject> {
  private readonly batchesByKey = new Map<string, Batch<Part, Item>[]>();
  private readonly batchesByPart = new Map<Part, Batch<Part, Item>>();
  private readonly changedBatches = new Set<Batch<Part, Item>>();

  constructor(
    private readonly group: Group,
    private readonly options: BatchSetOptions<Part, Item>,
  ) {}

  addPart(part: Part): void {
    const key = this.options.getKey(part);
    const vertexCount = this.options.getVertexCount(part);
    const batches = this.batchesByKey.get(key) ?? [];
    let batch = batches.find(
      (candidate) =>
        candidate.parts.size < MAX_PART_COUNT &&
        candidate.vertexCount + vertexCount <= MAX_VERTEX_COUNT,
    );
    if (!batch) {
      batch = { key, parts: new Set(), vertexCount: 0, object: null };
      this.batchesByKey.set(key, [...batches, batch]);
    }
    batch.parts.add(part);
    batch.vertexCount += vertexCount;
    this.batchesByPart.set(part, batch);
    this.changedBatches.add(batch);
  }

  removePart(part: Part): void {
    const batch = this.batchesByPart.get(part);
    if (!batch) return;
    batch.parts.delete(part);
    batch.vertexCount -= this.options.getVertexCount(part);
    this.batchesByPart.delete(part);
    this.changedBatches.add(batch);
  }

  /** Rebuilds the changed objects, then calls `visit` with every object and one of its parts. */
  updateObjects(visit: (object: Item, part: Part) => void): void {
    for (const batch of this.changedBatches) this.rebuildBatch(batch);
    this.changedBatches.clear();
    for (const { object, parts } of Array.from(this.batchesByKey.values()).flat()) {
      const [part] = parts;
      if (object) visit(object, part);
    }
  }

  private rebuildBatch(batch: Batch<Part, Item>): void {
    batch.object?.geometry.dispose();
    batch.object?.removeFromParent();
    if (batch.parts.size > 0) {
      batch.object = this.options.createObject(Array.from(batch.parts));
      this.group.add(batch.object);
      return;
    }
    const remainingBatches =
      this.batchesByKey.get(batch.key)?.filter((other) => other !== batch) ?? [];
    if (remainingBatches.length > 0) this.batchesByKey.set(batch.key, remainingBatches);
    else this.batchesByKey.delete(batch.key);
  }
}

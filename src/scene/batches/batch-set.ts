import type { Group, Mesh } from "three";

import { createEmptyBounds3, extendBounds3, type MutableBounds3 } from "@/geometry/bounds3";
import type { Bounds3 } from "@/geometry/types";

interface Batch<Part, Item extends Mesh> {
  readonly object: Item;
  /** `bounds` contains all of `parts`. */
  setParts(parts: readonly Part[], bounds: Bounds3): void;
  dispose(): void;
}

interface BatchEntry<Part, Item extends Mesh> {
  readonly key: string;
  readonly batch: Batch<Part, Item>;
  readonly parts: Part[];
  /** Does not shrink when a part is removed. */
  readonly bounds: MutableBounds3;
  vertexCount: number;
}

interface BatchSetOptions<Part, Item extends Mesh> {
  /** Parts with equal keys and levels can share one draw call. */
  readonly getKey: (part: Part) => string;
  readonly getVertexCount: (part: Part) => number;
  readonly createBatch: (firstPart: Part, decalLevel: number) => Batch<Part, Item>;
}

// GL receives the whole of a changed batch again, so these bound the cost of an edit.
export const MAX_PART_COUNT = 256;
const MAX_VERTEX_COUNT = 16_000;

/** Sorts many parts into few batches, and updates only the batches whose parts changed. */
export class BatchSet<Part, Item extends Mesh> {
  private readonly entriesByKey = new Map<string, BatchEntry<Part, Item>[]>();
  private readonly changedEntries = new Set<BatchEntry<Part, Item>>();

  constructor(
    private readonly group: Group,
    private readonly options: BatchSetOptions<Part, Item>,
  ) {}

  /** `bounds` contains `part`. Returns the function that removes it. */
  addPart(part: Part, bounds: Bounds3, decalLevel = 0): () => void {
    const vertexCount = this.options.getVertexCount(part);
    const entry = this.getEntryWithCapacity(part, vertexCount, decalLevel);
    entry.parts.push(part);
    entry.vertexCount += vertexCount;
    extendBounds3(entry.bounds, bounds);
    this.changedEntries.add(entry);
    return () => {
      entry.parts.splice(entry.parts.indexOf(part), 1);
      entry.vertexCount -= vertexCount;
      this.changedEntries.add(entry);
    };
  }

  /** Returns true when it added an object to the group or removed one. */
  updateObjects(): boolean {
    let hasGroupChanged = false;
    for (const entry of this.changedEntries) {
      const { batch, parts, bounds } = entry;
      hasGroupChanged ||= parts.length === 0 || !batch.object.parent;
      if (parts.length === 0) {
        this.removeEntry(entry);
        continue;
      }
      batch.setParts(parts.slice(), bounds);
      if (!batch.object.parent) this.group.add(batch.object);
    }
    this.changedEntries.clear();
    return hasGroupChanged;
  }

  /** Calls `visit` with every object and one of its parts. */
  visitObjects(visit: (object: Item, part: Part) => void): void {
    for (const entries of this.entriesByKey.values()) {
      for (const { batch, parts } of entries) visit(batch.object, parts[0]);
    }
  }

  private getEntryWithCapacity(part: Part, vertexCount: number, decalLevel: number) {
    const key = `${this.options.getKey(part)} ${decalLevel}`;
    const entries = this.entriesByKey.get(key) ?? [];
    // The newest batch is the likeliest to have capacity.
    for (let index = entries.length - 1; index >= 0; index--) {
      const entry = entries[index];
      const hasCapacity =
        entry.parts.length < MAX_PART_COUNT && entry.vertexCount + vertexCount <= MAX_VERTEX_COUNT;
      if (hasCapacity) return entry;
    }
    const entry: BatchEntry<Part, Item> = {
      key,
      batch: this.options.createBatch(part, decalLevel),
      parts: [],
      bounds: createEmptyBounds3(),
      vertexCount: 0,
    };
    this.entriesByKey.set(key, [...entries, entry]);
    return entry;
  }

  private removeEntry(entry: BatchEntry<Part, Item>): void {
    entry.batch.dispose();
    entry.batch.object.removeFromParent();
    const others = this.entriesByKey.get(entry.key)?.filter((other) => other !== entry) ?? [];
    if (others.length > 0) this.entriesByKey.set(entry.key, others);
    else this.entriesByKey.delete(entry.key);
  }
}

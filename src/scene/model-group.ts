import { Group, type Mesh } from "three";
import type { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";

import type { Bounds3 } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import type { Surface, Underlay } from "@/meshes/types";
import { areItemsIdentical, diffCollections } from "@/model/identity-cache";
import type { ElementCollections, ResolvedElement } from "@/model/resolved-elements";
import type { Layer } from "@/model/schemas/project";

import { BatchSet } from "./batches/batch-set";
import { InstanceBatch } from "./batches/instance-batch";
import { getVertexCount, TriangleBatch } from "./batches/triangle-batch";
import { DecalStack } from "./decal-levels";
import type { MaterialCache } from "./material-cache";
import {
  createLineBatch,
  createSurfaceBatch,
  getInstanceKey,
  getLineKey,
  getLineParts,
  getSurfaceKey,
  getUnderlayKey,
  type LinePart,
} from "./model-parts";
import { type ModelStyle, ModelStyler } from "./model-styler";

/** Copies of one surface are merged up to this many vertices. More are worth a draw call. */
const MAX_MERGED_COPY_VERTEX_COUNT = 2000;

/** The project's elements as a few three.js objects. */
export class ModelGroup {
  readonly group = new Group();
  private collections: ElementCollections = [];
  private styleInputs: readonly unknown[] = [];
  private readonly decalStack = new DecalStack();
  private readonly partRemoversById = new Map<string, (() => void)[]>();
  /** By the `positionSource` that the merged copies of a surface share. */
  private readonly mergedVertexCounts = new WeakMap<Float64Array, number>();
  /** Kept together, so that the shadow pass changes its shader only once for them. */
  private readonly instanceGroup = new Group();
  private readonly styler: ModelStyler;

  private readonly surfaces = new BatchSet<Surface, Mesh>(this.group, {
    getKey: getSurfaceKey,
    getVertexCount,
    createBatch: createSurfaceBatch,
  });

  private readonly instances = new BatchSet<Surface, Mesh>(this.instanceGroup, {
    getKey: getInstanceKey,
    getVertexCount: () => 0,
    createBatch: (surface) => new InstanceBatch(surface),
  });

  private readonly lines = new BatchSet<LinePart, LineSegments2>(this.group, {
    getKey: getLineKey,
    getVertexCount: (part) => part.positions.length / 3,
    createBatch: createLineBatch,
  });

  private readonly underlays = new BatchSet<Underlay, Mesh>(this.group, {
    getKey: getUnderlayKey,
    getVertexCount,
    createBatch: () => new TriangleBatch(),
  });

  constructor(private readonly materialCache: MaterialCache) {
    this.styler = new ModelStyler(materialCache);
    this.group.add(this.instanceGroup);
  }

  update(collections: ElementCollections, style: ModelStyle): void {
    const { project, palette, hasCeilingShadows, clippingPlanes, visibleLineRoles } = style;
    const styleInputs = [
      project.materials,
      project.layers,
      palette,
      hasCeilingShadows,
      ...clippingPlanes,
      ...visibleLineRoles,
    ];
    const hasGroupChanged = this.setCollections(collections, project.layers);
    if (hasGroupChanged || !areItemsIdentical(styleInputs, this.styleInputs))
      this.applyStyle(style);
    this.styleInputs = styleInputs;
  }

  dispose(): void {
    this.setCollections([], []);
    this.styler.disposeUnusedMaterials();
  }

  /** Returns true when it added or removed an object. */
  private setCollections(collections: ElementCollections, layers: readonly Layer[]): boolean {
    const difference = diffCollections(this.collections, collections);
    this.collections = collections;
    const restackedElements = this.decalStack.updateLevels(collections, difference, layers);
    for (const element of difference.removed) this.removeParts(element);
    for (const element of difference.added) this.addParts(element);
    for (const element of restackedElements) {
      this.removeParts(element);
      this.addParts(element);
    }
    return [this.surfaces, this.instances, this.underlays, this.lines]
      .map((batchSet) => batchSet.updateObjects())
      .includes(true);
  }

  private addParts(element: ResolvedElement): void {
    const mesh = getElementMesh(element);
    const { surfaces, underlay, bounds } = mesh;
    const level = this.decalStack.getLevel(element);
    const removers: (() => void)[] = [];
    for (const surface of surfaces) {
      if (surface.indices.length > 0) removers.push(this.addSurface(surface, bounds, level));
    }
    for (const part of getLineParts(mesh, element.layerId)) {
      if (part.positions.length > 0) removers.push(this.lines.addPart(part, bounds, level));
    }
    if (underlay) removers.push(this.underlays.addPart(underlay, bounds));
    this.partRemoversById.set(element.id, removers);
  }

  /** Returns the function that removes `surface`. */
  private addSurface(surface: Surface, bounds: Bounds3, decalLevel: number): () => void {
    const source = surface.positionSource?.positions;
    if (!source) return this.surfaces.addPart(surface, bounds, decalLevel);
    const getMergedCount = () => this.mergedVertexCounts.get(source) ?? 0;
    if (getMergedCount() >= MAX_MERGED_COPY_VERTEX_COUNT) {
      return this.instances.addPart(surface, bounds);
    }
    this.mergedVertexCounts.set(source, getMergedCount() + getVertexCount(surface));
    const removePart = this.surfaces.addPart(surface, bounds);
    return () => {
      this.mergedVertexCounts.set(source, getMergedCount() - getVertexCount(surface));
      removePart();
    };
  }

  private removeParts({ id }: ResolvedElement): void {
    for (const removePart of this.partRemoversById.get(id) ?? []) removePart();
    this.partRemoversById.delete(id);
  }

  private applyStyle(style: ModelStyle): void {
    const { styler } = this;
    this.materialCache.setClippingPlanes(style.clippingPlanes);
    this.surfaces.visitObjects((object, surface) => styler.styleSurface(object, surface, style));
    this.instances.visitObjects((object, surface) => styler.styleSurface(object, surface, style));
    this.underlays.visitObjects((object, underlay) =>
      styler.styleUnderlay(object, underlay, style),
    );
    this.lines.visitObjects((object, part) => styler.styleLines(object, part, style));
    styler.disposeUnusedMaterials();
  }
}

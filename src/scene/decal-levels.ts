import RBush from "rbush";

import { getPositionBounds } from "@/geometry/bounds3";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import {
  areVectorsParallel3,
  getCrossProduct3,
  getDotProduct3,
  getLength3,
  readPoint3,
  subtractVectors3,
} from "@/geometry/vector3";
import { getElementMesh } from "@/meshes/element-mesh";
import type { Surface } from "@/meshes/types";
import { type Difference, memoizeByIdentity } from "@/model/identity-cache";
import { getLayer } from "@/model/layers";
import {
  type ElementCollections,
  findElementsByIds,
  type ResolvedElement,
} from "@/model/resolved-elements";
import type { Layer } from "@/model/schemas/project";

import { MAX_DECAL_LEVEL } from "./depth-offsets";

function getSurfaceArea({ positions, indices }: Surface): number {
  let area = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corner = readPoint3(positions, indices[offset]);
    const firstSide = subtractVectors3(readPoint3(positions, indices[offset + 1]), corner);
    const secondSide = subtractVectors3(readPoint3(positions, indices[offset + 2]), corner);
    area += getLength3(getCrossProduct3(firstSide, secondSide)) / 2;
  }
  return area;
}

const measureDecal = memoizeByIdentity((element: ResolvedElement, surface: Surface) => {
  const { min, max } = getPositionBounds(surface.positions);
  return {
    element,
    // A room's floor lies under every fill, as it does in plan.
    area: element.elementType === "room" ? Number.MAX_VALUE : getSurfaceArea(surface),
    origin: readPoint3(surface.positions, 0),
    normal: readPoint3(surface.normals, 0),
    min,
    max,
    minX: min[0] - PLANE_TOLERANCE,
    minY: min[1] - PLANE_TOLERANCE,
    maxX: max[0] + PLANE_TOLERANCE,
    maxY: max[1] + PLANE_TOLERANCE,
  };
});

type Decal = ReturnType<typeof measureDecal>;

function measureDecals(elements: readonly ResolvedElement[]): Decal[] {
  const decals: Decal[] = [];
  for (const element of elements) {
    const surface = getElementMesh(element).surfaces.find(({ isDecal }) => isDecal);
    if (surface && surface.indices.length > 0) decals.push(measureDecal(element, surface));
  }
  return decals;
}

/** True when both lie on one plane and their bounds share an area, not only an edge. */
function mayOverlap(a: Decal, b: Decal): boolean {
  let sharedAxisCount = 0;
  for (let axis = 0; axis < 3; axis++) {
    const overlap = Math.min(a.max[axis], b.max[axis]) - Math.max(a.min[axis], b.min[axis]);
    if (overlap > PLANE_TOLERANCE) sharedAxisCount++;
  }
  if (sharedAxisCount < 2) return false;
  const separation = Math.abs(getDotProduct3(subtractVectors3(b.origin, a.origin), a.normal));
  return areVectorsParallel3(a.normal, b.normal) && separation < PLANE_TOLERANCE;
}

/** Stacks coplanar decals as a plan does: by layer, and within a layer with the smaller on top. */
export function getDecalLevels(
  elements: readonly ResolvedElement[],
  layers: readonly Layer[],
): ReadonlyMap<ResolvedElement, number> {
  const levels = new Map<ResolvedElement, number>();
  const lowerDecals = new RBush<Decal>();
  const getOrder = ({ element }: Decal) => getLayer({ layers }, element.layerId).order;
  const decals = measureDecals(elements).sort(
    (a, b) => getOrder(a) - getOrder(b) || b.area - a.area,
  );
  for (const decal of decals) {
    const levelBelow = lowerDecals
      .search(decal)
      .filter((other) => mayOverlap(decal, other))
      .reduce((level, other) => Math.max(level, levels.get(other.element) ?? 0), -1);
    levels.set(decal.element, Math.min(levelBelow + 1, MAX_DECAL_LEVEL));
    lowerDecals.insert(decal);
  }
  return levels;
}

/** Keeps the levels of a project's decals, and restacks only those that an edit can affect. */
export class DecalStack {
  private readonly tree = new RBush<Decal>();
  /** Has no entry for a decal that has never overlapped another. */
  private readonly levels = new Map<ResolvedElement, number>();
  private layers: readonly Layer[] = [];

  getLevel(element: ResolvedElement): number {
    return this.levels.get(element) ?? 0;
  }

  /** Returns the elements of `collections` whose level changed, where a new one starts at 0. */
  updateLevels(
    collections: ElementCollections,
    { removed, added }: Difference<ResolvedElement>,
    layers: readonly Layer[],
  ): ResolvedElement[] {
    const removedDecals = measureDecals(removed);
    const addedDecals = measureDecals(added);
    for (const decal of removedDecals) {
      this.tree.remove(decal);
      this.levels.delete(decal.element);
    }
    this.tree.load(addedDecals);

    const affectedDecals = layers === this.layers ? addedDecals : this.tree.all();
    this.layers = layers;
    const stackedIds = this.findStackedIds(removedDecals.concat(affectedDecals));
    const changedElements: ResolvedElement[] = [];
    getDecalLevels(findElementsByIds(collections, stackedIds), layers).forEach((level, element) => {
      if (level !== this.getLevel(element)) changedElements.push(element);
      this.levels.set(element, level);
    });
    return changedElements;
  }

  /** Returns the ids of the decals that a chain of overlaps connects to one of `decals`. */
  private findStackedIds(decals: readonly Decal[]): Set<string> {
    const stackedIds = new Set<string>();
    const connectedDecals = new Set(decals);
    // The loop also visits the decals that it adds.
    for (const decal of connectedDecals) {
      for (const other of this.tree.search(decal)) {
        if (other === decal || !mayOverlap(decal, other)) continue;
        connectedDecals.add(other);
        stackedIds.add(other.element.id);
      }
    }
    return stackedIds;
  }
}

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
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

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

const measureDecal = memoizeByIdentity((element: ResolvedElement) => {
  const surface = getElementMesh(element).surfaces.find(({ isDecal }) => isDecal);
  if (!surface || surface.indices.length === 0) return null;
  const { min, max } = getPositionBounds(surface.positions);
  return {
    element,
    area: getSurfaceArea(surface),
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

type Decal = NonNullable<ReturnType<typeof measureDecal>>;

export function hasDecal(element: ResolvedElement): boolean {
  return measureDecal(element) !== null;
}

/** True when both lie on one plane and their bounds share an area, not only an edge. */
function mayOverlap(a: Decal, b: Decal): boolean {
  const sharedAxes = [0, 1, 2].filter(
    (axis) =>
      Math.min(a.max[axis], b.max[axis]) - Math.max(a.min[axis], b.min[axis]) > PLANE_TOLERANCE,
  );
  const separation = Math.abs(getDotProduct3(subtractVectors3(b.origin, a.origin), a.normal));
  return (
    sharedAxes.length >= 2 &&
    areVectorsParallel3(a.normal, b.normal) &&
    separation < PLANE_TOLERANCE
  );
}

/** Stacks coplanar decals so that a smaller one has a higher level than any larger one under it. */
export function getDecalLevels(
  elements: readonly ResolvedElement[],
): ReadonlyMap<ResolvedElement, number> {
  const decals = elements.flatMap((element) => measureDecal(element) ?? []);
  const levels = new Map<ResolvedElement, number>();
  const largerDecals = new RBush<Decal>();
  for (const decal of decals.sort((a, b) => b.area - a.area)) {
    const levelBelow = largerDecals
      .search(decal)
      .filter((other) => mayOverlap(decal, other))
      .reduce((level, other) => Math.max(level, levels.get(other.element) ?? 0), -1);
    levels.set(decal.element, Math.min(levelBelow + 1, MAX_DECAL_LEVEL));
    largerDecals.insert(decal);
  }
  return levels;
}

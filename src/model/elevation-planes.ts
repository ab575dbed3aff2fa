import { arePlanesCoincident, getFramePlane } from "@/geometry/plane";
import { PARALLEL_TOLERANCE } from "@/geometry/tolerances";
import type { Plane, Point3 } from "@/geometry/types";
import { getDistance3 } from "@/geometry/vector3";

import { getElementShape } from "./element-shape";
import type { Element } from "./schemas/project";

export const ELEVATION_SIDES = ["front", "back", "left", "right"] as const;

export type ElevationSide = (typeof ELEVATION_SIDES)[number];

export const ELEVATION_NORMALS: Record<ElevationSide, Point3> = {
  front: [0, -1, 0],
  back: [0, 1, 0],
  left: [-1, 0, 0],
  right: [1, 0, 0],
};

/** Returns null for a plane that follows neither the X nor the Y axis. */
export function getElevationSide(plane: Plane): ElevationSide | null {
  const isSide = (side: ElevationSide) => getDistance3(ELEVATION_NORMALS[side], plane.normal) < PARALLEL_TOLERANCE;
  return ELEVATION_SIDES.find(isSide) ?? null;
}

/** Returns the distinct planes that `elements` were drawn on, up to `maxCount` of them. */
export function findContentPlanes(elements: readonly Element[], kind: Plane["kind"], maxCount: number): Plane[] {
  const planes: Plane[] = [];
  for (const element of elements) {
    const plane = getFramePlane(getElementShape(element).frame);
    if (plane?.kind !== kind || planes.some((other) => arePlanesCoincident(other, plane))) continue;
    if (planes.push(plane) === maxCount) break;
  }
  return planes;
}

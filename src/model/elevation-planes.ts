import { isBounds3Empty } from "@/geometry/bounds3";
import {
  arePlanesCoincident,
  createElevationPlane,
  getFramePlane,
  getPlaneOffset,
  offsetPlane,
} from "@/geometry/plane";
import { PARALLEL_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds3, Plane, Point3 } from "@/geometry/types";
import { getDistance3, WORLD_ORIGIN } from "@/geometry/vector3";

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
  const isSide = (side: ElevationSide) =>
    getDistance3(ELEVATION_NORMALS[side], plane.normal) < PARALLEL_TOLERANCE;
  return ELEVATION_SIDES.find(isSide) ?? null;
}

/** Returns the plane that touches `bounds` on `side`, and so shows all of it. */
export function createSidePlane(side: ElevationSide, bounds: Bounds3): Plane {
  const corner = side === "front" || side === "left" ? bounds.min : bounds.max;
  return createElevationPlane(
    isBounds3Empty(bounds) ? WORLD_ORIGIN : corner,
    ELEVATION_NORMALS[side],
  );
}

function getPositionSign({ normal }: Plane): number {
  return normal[0] + normal[1] + normal[2] < 0 ? -1 : 1;
}

/** Returns the X, Y or Z coordinate of a plane that follows the axes, or its distance from the origin. */
export function getPlanePosition(plane: Plane): number {
  return getPlaneOffset(plane) * getPositionSign(plane);
}

export function setPlanePosition(plane: Plane, position: number): Plane {
  return offsetPlane(plane, position * getPositionSign(plane) - getPlaneOffset(plane));
}

/** Returns the distinct planes that `elements` were drawn on, up to `maxCount` of them. */
export function findContentPlanes(
  elements: readonly Element[],
  kind: Plane["kind"],
  maxCount: number,
): Plane[] {
  const planes: Plane[] = [];
  for (const element of elements) {
    const plane = getFramePlane(getElementShape(element).frame);
    if (plane?.kind !== kind || planes.some((other) => arePlanesCoincident(other, plane))) continue;
    if (planes.push(plane) === maxCount) break;
  }
  return planes;
}

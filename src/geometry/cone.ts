import { isBounds3Empty } from "./bounds3";
import type { Interval } from "./interval";
import { POINT_TOLERANCE } from "./tolerances";
import type { Bounds3, Ray } from "./types";

/** The points near a ray, such as those that a perspective view shows near the finger. */
export interface Cone extends Ray {
  /** At the origin. It defaults to 0. */
  readonly radius?: number;
  /** The growth of the radius per metre. It defaults to 0. */
  readonly slope?: number;
}

/**
 * Returns distances along `cone` outside which it misses `bounds`, or null when it misses them
 * everywhere. Unless the cone is a bare ray, it can return an interval for a near miss.
 */
export function clipConeToBounds(cone: Cone, bounds: Bounds3): Interval | null {
  if (isBounds3Empty(bounds)) return null;
  const { origin, direction, radius = 0, slope = 0 } = cone;
  const { min, max } = bounds;
  let entryDistance = 0;
  // Starts as the distance of the furthest corner.
  let exitDistance = POINT_TOLERANCE;
  for (let axis = 0; axis < 3; axis++) {
    exitDistance += ((direction[axis] > 0 ? max : min)[axis] - origin[axis]) * direction[axis];
  }
  const margin = radius + exitDistance * slope + POINT_TOLERANCE;
  for (let axis = 0; axis < 3; axis++) {
    const minDistance = (min[axis] - margin - origin[axis]) / direction[axis];
    const maxDistance = (max[axis] + margin - origin[axis]) / direction[axis];
    entryDistance = Math.max(entryDistance, Math.min(minDistance, maxDistance));
    exitDistance = Math.min(exitDistance, Math.max(minDistance, maxDistance));
  }
  return entryDistance <= exitDistance ? [entryDistance, exitDistance] : null;
}

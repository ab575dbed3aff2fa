import { invertMatrix4 } from "@/geometry/matrix4";
import { getPlaneMatrix } from "@/geometry/plane";
import { PLANE_TOLERANCE, POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Matrix4, Plane, Point2 } from "@/geometry/types";

/** Outlines this many metres apart coincide. It exceeds the rounding of a polygon union. */
export const OUTLINE_TOLERANCE = 2e-5;

/**
 * Returns the matrix from the world to view space, where x and y are the plane's coordinates and z
 * is the distance from the plane toward the viewer.
 */
export function getViewMatrix(plane: Plane): Matrix4 {
  return invertMatrix4(getPlaneMatrix(plane));
}

/** Returns the largest z that is kept. A point on the cut plane counts as behind it. */
export function getMaxKeptZ(cutDistance: number): number {
  return cutDistance + PLANE_TOLERANCE;
}

/** Returns where the cut plane crosses the segment between two offsets of `positions`. */
export function getCutPoint(
  positions: Float64Array,
  keptOffset: number,
  removedOffset: number,
  cutDistance: number,
): Point2 {
  const x = positions[keptOffset];
  const y = positions[keptOffset + 1];
  const z = positions[keptOffset + 2];
  if (z >= cutDistance) return [x, y];
  const fraction = (cutDistance - z) / (positions[removedOffset + 2] - z);
  return [
    x + (positions[removedOffset] - x) * fraction,
    y + (positions[removedOffset + 1] - y) * fraction,
  ];
}

/** For the triangle at three offsets: 1 when it faces the viewer, −1 when away, 0 when edge-on. */
export function getFacing(positions: Float64Array, a: number, b: number, c: number): number {
  const aX = positions[a];
  const aY = positions[a + 1];
  const abX = positions[b] - aX;
  const abY = positions[b + 1] - aY;
  const acX = positions[c] - aX;
  const acY = positions[c + 1] - aY;
  const doubledArea = abX * acY - abY * acX;
  const squaredSize = abX * abX + abY * abY + acX * acX + acY * acY;
  if (doubledArea * doubledArea <= POINT_TOLERANCE * POINT_TOLERANCE * squaredSize) return 0;
  return doubledArea > 0 ? 1 : -1;
}

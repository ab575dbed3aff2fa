import { transformPoint3 } from "./matrix4";
import type { Bounds3, Matrix4, Point3 } from "./types";
import { interpolatePoints3, subtractVectors3 } from "./vector3";

export interface MutableBounds3 {
  readonly min: [number, number, number];
  readonly max: [number, number, number];
}

export function createEmptyBounds3(): MutableBounds3 {
  return { min: [Infinity, Infinity, Infinity], max: [-Infinity, -Infinity, -Infinity] };
}

/** Contains nothing, and is the neutral value of `mergeBounds3`. */
export const EMPTY_BOUNDS3: Bounds3 = createEmptyBounds3();

export function isBounds3Empty(bounds: Bounds3): boolean {
  return bounds.min[0] > bounds.max[0];
}

/** `positions` holds x, y, z triples. */
export function getPositionBounds(positions: ArrayLike<number>): Bounds3 {
  let minX = Infinity;
  let minY = Infinity;
  let minZ = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let maxZ = -Infinity;
  for (let offset = 0, length = positions.length; offset < length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  return { min: [minX, minY, minZ], max: [maxX, maxY, maxZ] };
}

export function getBounds3(points: readonly Point3[]): Bounds3 {
  const bounds = createEmptyBounds3();
  for (const point of points) extendBounds3(bounds, { min: point, max: point });
  return bounds;
}

export function containsBounds3(outer: Bounds3, inner: Bounds3): boolean {
  for (let axis = 0; axis < 3; axis++) {
    if (inner.min[axis] < outer.min[axis] || inner.max[axis] > outer.max[axis]) return false;
  }
  return true;
}

export function mergeBounds3(a: Bounds3, b: Bounds3): Bounds3 {
  return {
    min: [Math.min(a.min[0], b.min[0]), Math.min(a.min[1], b.min[1]), Math.min(a.min[2], b.min[2])],
    max: [Math.max(a.max[0], b.max[0]), Math.max(a.max[1], b.max[1]), Math.max(a.max[2], b.max[2])],
  };
}

/** Enlarges `target` in place until it contains `bounds`. */
export function extendBounds3(target: MutableBounds3, bounds: Bounds3): void {
  const { min: targetMin, max: targetMax } = target;
  const { min, max } = bounds;
  if (min[0] < targetMin[0]) targetMin[0] = min[0];
  if (min[1] < targetMin[1]) targetMin[1] = min[1];
  if (min[2] < targetMin[2]) targetMin[2] = min[2];
  if (max[0] > targetMax[0]) targetMax[0] = max[0];
  if (max[1] > targetMax[1]) targetMax[1] = max[1];
  if (max[2] > targetMax[2]) targetMax[2] = max[2];
}

export function getBounds3Center(bounds: Bounds3): Point3 {
  return interpolatePoints3(bounds.min, bounds.max, 0.5);
}

export function getBounds3Size(bounds: Bounds3): Point3 {
  return subtractVectors3(bounds.max, bounds.min);
}

/** Returns the bottom four corners counter-clockwise from the minimum, then the top four. */
export function getBounds3Corners({ min, max }: Bounds3): Point3[] {
  return [min[2], max[2]].flatMap((z): Point3[] => [
    [min[0], min[1], z],
    [max[0], min[1], z],
    [max[0], max[1], z],
    [min[0], max[1], z],
  ]);
}

export function transformBounds3(matrix: Matrix4, bounds: Bounds3): Bounds3 {
  return getBounds3(getBounds3Corners(bounds).map((corner) => transformPoint3(matrix, corner)));
}

import { transformPoint2 } from "./matrix2";
import type { Bounds, Matrix2, Point2 } from "./types";

/** Contains nothing, and is the neutral value of `mergeBounds`. */
export const EMPTY_BOUNDS: Bounds = {
  minX: Infinity,
  minY: Infinity,
  maxX: -Infinity,
  maxY: -Infinity,
};

export function isBoundsEmpty(bounds: Bounds): boolean {
  return bounds.minX > bounds.maxX;
}

export function getBounds(points: readonly Point2[]): Bounds {
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  for (let index = 0; index < points.length; index++) {
    const x = points[index][0];
    const y = points[index][1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function mergeBounds(a: Bounds, b: Bounds): Bounds {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
  };
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.minX <= inner.minX &&
    outer.minY <= inner.minY &&
    outer.maxX >= inner.maxX &&
    outer.maxY >= inner.maxY
  );
}

export function isPointInBounds(point: Point2, bounds: Bounds): boolean {
  return (
    point[0] >= bounds.minX &&
    point[0] <= bounds.maxX &&
    point[1] >= bounds.minY &&
    point[1] <= bounds.maxY
  );
}

export function getBoundsCenter(bounds: Bounds): Point2 {
  return [(bounds.minX + bounds.maxX) / 2, (bounds.minY + bounds.maxY) / 2];
}

export function getBoundsSize(bounds: Bounds): Point2 {
  return [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
}

export function getBoundsArea(bounds: Bounds): number {
  return (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
}

/** Returns the four corners counter-clockwise from the minimum. */
export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Point2[] {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function transformBounds(matrix: Matrix2, bounds: Bounds): Bounds {
  return getBounds(getBoundsCorners(bounds).map((corner) => transformPoint2(matrix, corner)));
}

import { clampNumber } from "./scalar";
import { PARALLEL_TOLERANCE, POINT_TOLERANCE } from "./tolerances";
import type { Bounds, Point2, Polyline, Segment } from "./types";
import {
  addScaledVector,
  getCrossProduct,
  getDistance,
  getLength,
  interpolatePoints,
  subtractVectors,
} from "./vector2";

export function getSegments({ points, closed }: Polyline): Segment[] {
  const segments: Segment[] = [];
  const segmentCount = closed ? points.length : points.length - 1;
  for (let index = 0; index < segmentCount; index++) {
    segments.push({ start: points[index], end: points[(index + 1) % points.length] });
  }
  return segments;
}

export function getPolylineLength(polyline: Polyline): number {
  return getSegments(polyline).reduce((sum, { start, end }) => sum + getDistance(start, end), 0);
}

export function getSegmentBounds({ start, end }: Segment): Bounds {
  return {
    minX: Math.min(start[0], end[0]),
    minY: Math.min(start[1], end[1]),
    maxX: Math.max(start[0], end[0]),
    maxY: Math.max(start[1], end[1]),
  };
}

/** Returns the distance of `point` to the left of the segment's line, times the segment's length. */
export function getOrientation({ start, end }: Segment, point: Point2): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

/** Projects `point` on to the segment's line: 0 is its start and 1 is its end. */
export function getProjectionFraction(point: Point2, { start, end }: Segment): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / squaredLength;
}

export function projectOntoLine(point: Point2, line: Segment): Point2 {
  return interpolatePoints(line.start, line.end, getProjectionFraction(point, line));
}

export function getNearestPointOnSegment(point: Point2, segment: Segment): Point2 {
  const fraction = clampNumber(getProjectionFraction(point, segment), 0, 1);
  return interpolatePoints(segment.start, segment.end, fraction);
}

export function getDistanceToSegment(point: Point2, segment: Segment): number {
  return getDistance(point, getNearestPointOnSegment(point, segment));
}

/** Intersects the infinite lines through two segments. Returns null when they are parallel. */
export function intersectLines(a: Segment, b: Segment): Point2 | null {
  const directionA = subtractVectors(a.end, a.start);
  const directionB = subtractVectors(b.end, b.start);
  const denominator = getCrossProduct(directionA, directionB);
  if (Math.abs(denominator) <= PARALLEL_TOLERANCE * getLength(directionA) * getLength(directionB)) {
    return null;
  }
  const fraction = getCrossProduct(subtractVectors(b.start, a.start), directionB) / denominator;
  return addScaledVector(a.start, directionA, fraction);
}

function isPointOnSegment(point: Point2, segment: Segment): boolean {
  return getDistanceToSegment(point, segment) <= POINT_TOLERANCE;
}

/** Returns the point where two non-parallel segments cross or touch, or null. */
export function intersectSegments(a: Segment, b: Segment): Point2 | null {
  const point = intersectLines(a, b);
  return point && isPointOnSegment(point, a) && isPointOnSegment(point, b) ? point : null;
}

/** Returns any point that two segments share, collinear overlaps included, or null. */
export function findSharedPoint(a: Segment, b: Segment): Point2 | null {
  return (
    intersectSegments(a, b) ??
    [a.start, a.end].find((point) => isPointOnSegment(point, b)) ??
    [b.start, b.end].find((point) => isPointOnSegment(point, a)) ??
    null
  );
}

/** Returns the part of `segment` inside `bounds`, or null (Liang–Barsky). */
export function clipSegmentToBounds({ start, end }: Segment, bounds: Bounds): Segment | null {
  let entryFraction = 0;
  let exitFraction = 1;
  for (let axis = 0; axis < 2; axis++) {
    const minimum = axis === 0 ? bounds.minX : bounds.minY;
    const maximum = axis === 0 ? bounds.maxX : bounds.maxY;
    const delta = end[axis] - start[axis];
    if (delta === 0) {
      if (start[axis] < minimum || start[axis] > maximum) return null;
      continue;
    }
    const minimumFraction = (minimum - start[axis]) / delta;
    const maximumFraction = (maximum - start[axis]) / delta;
    entryFraction = Math.max(entryFraction, Math.min(minimumFraction, maximumFraction));
    exitFraction = Math.min(exitFraction, Math.max(minimumFraction, maximumFraction));
  }
  if (entryFraction > exitFraction) return null;
  return {
    start: interpolatePoints(start, end, entryFraction),
    end: interpolatePoints(start, end, exitFraction),
  };
}

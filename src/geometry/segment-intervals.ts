import { getIntervalCenter, type Interval } from "./interval";
import { isPointInContour } from "./polygon";
import { getOrientation, getProjectionFraction, getSegments, intersectSegments } from "./segment";
import { POINT_TOLERANCE } from "./tolerances";
import type { Contour, Point2, Segment } from "./types";
import { addScaledVector, getDirection, getDistance } from "./vector2";

// An interval of a segment holds two distances from its start, in metres.

export function getFullInterval({ start, end }: Segment): Interval {
  return [0, getDistance(start, end)];
}

function getPointAt({ start, end }: Segment, distance: number): Point2 {
  return addScaledVector(start, getDirection(start, end), distance);
}

export function getSubsegment(segment: Segment, interval: Interval): Segment {
  return { start: getPointAt(segment, interval[0]), end: getPointAt(segment, interval[1]) };
}

/** Returns the intervals of `segment` along which one of `others` runs within `tolerance`. */
export function findOverlapIntervals(
  segment: Segment,
  others: readonly Segment[],
  tolerance: number,
): Interval[] {
  const length = getDistance(segment.start, segment.end);
  const isOnLine = (point: Point2) =>
    Math.abs(getOrientation(segment, point)) <= tolerance * length;
  const intervals: Interval[] = [];
  for (const { start, end } of others) {
    if (!isOnLine(start) || !isOnLine(end)) continue;
    const startDistance = getProjectionFraction(start, segment) * length;
    const endDistance = getProjectionFraction(end, segment) * length;
    const min = Math.max(Math.min(startDistance, endDistance), 0);
    const max = Math.min(Math.max(startDistance, endDistance), length);
    if (max - min > POINT_TOLERANCE) intervals.push([min, max]);
  }
  return intervals;
}

/** Returns the intervals of `segment` that lie inside `contour`. */
export function findEnclosedIntervals(segment: Segment, contour: Contour): Interval[] {
  const distances = [...getFullInterval(segment)];
  for (const side of getSegments({ points: contour, closed: true })) {
    const crossing = intersectSegments(segment, side);
    if (crossing) distances.push(getDistance(segment.start, crossing));
  }
  distances.sort((a, b) => a - b);
  return distances
    .slice(1)
    .map((distance, index): Interval => [distances[index], distance])
    .filter((interval) =>
      isPointInContour(getPointAt(segment, getIntervalCenter(interval)), contour),
    );
}

import { POINT_TOLERANCE } from "./tolerances";
import type { Point2, Polyline } from "./types";

/** True when `point` is within `tolerance` of the segment from `start` to `end`. */
export function isPointBetween(
  point: Point2,
  start: Point2,
  end: Point2,
  tolerance = POINT_TOLERANCE,
): boolean {
  const segmentX = end[0] - start[0];
  const segmentY = end[1] - start[1];
  const offsetX = point[0] - start[0];
  const offsetY = point[1] - start[1];
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const crossProduct = segmentX * offsetY - segmentY * offsetX;
  if (crossProduct * crossProduct >= tolerance * tolerance * squaredLength) {
    return false;
  }
  const dotProduct = segmentX * offsetX + segmentY * offsetY;
  const margin = tolerance * Math.sqrt(squaredLength);
  return dotProduct >= -margin && dotProduct <= squaredLength + margin;
}

/** Removes each vertex that lies on the segment between its neighbours. */
export function removeCollinearPoints(
  { points, closed }: Polyline,
  tolerance = POINT_TOLERANCE,
): Point2[] {
  const keptPoints: Point2[] = [];
  const lastIndex = points.length - 1;
  let previous = points[lastIndex];
  for (let index = 0; index <= lastIndex; index++) {
    const next = index < lastIndex ? points[index + 1] : (keptPoints[0] ?? points[0]);
    const isOpenEnd = !closed && (index === 0 || index === lastIndex);
    if (!isOpenEnd && isPointBetween(points[index], previous, next, tolerance)) continue;
    previous = points[index];
    keptPoints.push(previous);
  }
  return keptPoints;
}

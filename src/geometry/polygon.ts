import { getPolylineLength, getSegments } from "./segment";
import type { Contour, Point2, Polygon, Polyline, Segment } from "./types";
import { arePointsEqual } from "./vector2";

/** Positive for a counter-clockwise contour. Exact far from the origin. */
export function getSignedArea(contour: Contour): number {
  let doubledArea = 0;
  for (let index = 1; index < contour.length - 1; index++) {
    const origin = contour[0];
    const current = contour[index];
    const next = contour[index + 1];
    doubledArea +=
      (current[0] - origin[0]) * (next[1] - origin[1]) -
      (current[1] - origin[1]) * (next[0] - origin[0]);
  }
  return doubledArea / 2;
}

export function getPolygonContours(polygon: Polygon): Contour[] {
  return [polygon.boundary].concat(polygon.holes);
}

export function toClosedPolylines(polygon: Polygon): Polyline[] {
  return getPolygonContours(polygon).map((points) => ({ points, closed: true }));
}

export function getPolygonSegments(polygon: Polygon): Segment[] {
  return toClosedPolylines(polygon).flatMap(getSegments);
}

export function getPolygonArea({ boundary, holes }: Polygon): number {
  return holes.reduce(
    (area, hole) => area - Math.abs(getSignedArea(hole)),
    Math.abs(getSignedArea(boundary)),
  );
}

export function getPerimeter(contour: Contour): number {
  return getPolylineLength({ points: contour, closed: true });
}

export function orientContour(
  contour: Contour,
  winding: "clockwise" | "counter-clockwise",
): Contour {
  const isCounterClockwise = getSignedArea(contour) >= 0;
  return isCounterClockwise === (winding === "counter-clockwise")
    ? contour
    : contour.slice().reverse();
}

/** The result for a point on the contour itself is unspecified. */
export function isPointInContour(point: Point2, contour: Contour): boolean {
  let isInside = false;
  let previous = contour[contour.length - 1];
  for (let index = 0; index < contour.length; index++) {
    const current = contour[index];
    if (current[1] > point[1] !== previous[1] > point[1]) {
      const fraction = (point[1] - current[1]) / (previous[1] - current[1]);
      if (point[0] < current[0] + fraction * (previous[0] - current[0])) isInside = !isInside;
    }
    previous = current;
  }
  return isInside;
}

export function isPointInPolygon(point: Point2, { boundary, holes }: Polygon): boolean {
  return isPointInContour(point, boundary) && !holes.some((hole) => isPointInContour(point, hole));
}

/** Removes each point equal to the one before it, and a closed ring's repeated first point. */
export function removeRepeatedPoints({ points, closed }: Polyline): Point2[] {
  const distinctPoints = points.filter(
    (point, index) => index === 0 || !arePointsEqual(point, points[index - 1]),
  );
  const lastIndex = distinctPoints.length - 1;
  if (closed && lastIndex > 0 && arePointsEqual(distinctPoints[0], distinctPoints[lastIndex])) {
    distinctPoints.pop();
  }
  return distinctPoints;
}

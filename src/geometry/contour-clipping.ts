import { containsBounds, getBounds } from "./bounds";
import type { Bounds, Contour, Point2 } from "./types";
import { interpolatePoints } from "./vector2";

/** Keeps the part of `contour` where `getDepth` is not negative. */
export function clipToHalfPlane(contour: Contour, getDepth: (point: Point2) => number): Contour {
  const clipped: Point2[] = [];
  contour.forEach((point, index) => {
    const nextPoint = contour[(index + 1) % contour.length];
    const depth = getDepth(point);
    const nextDepth = getDepth(nextPoint);
    if (depth >= 0) clipped.push(point);
    if (depth >= 0 !== nextDepth >= 0) {
      clipped.push(interpolatePoints(point, nextPoint, depth / (depth - nextDepth)));
    }
  });
  return clipped;
}

/** Sutherland–Hodgman. Parts that `bounds` separates stay joined along its edges. */
export function clipContourToBounds(contour: Contour, bounds: Bounds): Contour {
  if (containsBounds(bounds, getBounds(contour))) return contour;
  return [
    (point: Point2) => point[0] - bounds.minX,
    (point: Point2) => bounds.maxX - point[0],
    (point: Point2) => point[1] - bounds.minY,
    (point: Point2) => bounds.maxY - point[1],
  ].reduce(clipToHalfPlane, contour);
}

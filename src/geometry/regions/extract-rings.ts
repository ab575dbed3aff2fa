import { findSelfIntersection } from "../contour-intersection";
import { weldContours } from "../contour-welding";
import { getPerimeter, getSignedArea } from "../polygon";
import { GRID_STEP } from "../tolerances";
import type { Contour, Point2 } from "../types";

/** In metres. Detail this small may come from rounding to the grid alone. */
export const WELD_TOLERANCE = 3 * GRID_STEP;

/** In metres. A ring narrower than this on average is two lines drawn over each other. */
const MIN_RING_WIDTH = 2e-4;

function splitAtRepeatedVertices(contour: Contour): Contour[] {
  const rings: Contour[] = [];
  const path: Point2[] = [];
  const pathIndices = new Map<Point2, number>();
  for (const vertex of contour) {
    const index = pathIndices.get(vertex);
    if (index !== undefined && path[index] === vertex) rings.push(path.splice(index));
    pathIndices.set(vertex, path.length);
    path.push(vertex);
  }
  rings.push(path);
  return rings;
}

function hasWidth(ring: Contour): boolean {
  return 2 * Math.abs(getSignedArea(ring)) > MIN_RING_WIDTH * getPerimeter(ring);
}

/**
 * Returns the simple rings of contours that touch and retrace themselves. A dangling line leaves no
 * ring, and rings that touch share one vertex object. Welding can fold detail near the size of
 * `tolerance`; it is then repeated with twice the tolerance.
 */
export function extractRings(contours: readonly Contour[], tolerance = WELD_TOLERANCE): Contour[] {
  const rings = weldContours(contours, tolerance).flatMap(splitAtRepeatedVertices).filter(hasWidth);
  const isFolded = rings.some((points) => findSelfIntersection({ points, closed: true }));
  return isFolded ? extractRings(rings, 2 * tolerance) : rings;
}

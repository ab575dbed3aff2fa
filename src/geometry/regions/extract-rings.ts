import Flatbush from "flatbush";

import { findSelfIntersection } from "../contour-intersection";
import { getPerimeter, getSignedArea } from "../polygon";
import {
  getDistanceToSegment,
  getProjectionFraction,
  getSegmentBounds,
  getSegments,
} from "../segment";
import { GRID_STEPS_PER_METER } from "../tolerances";
import type { Contour, Point2, Segment } from "../types";

/** In metres. Detail this small may come from rounding to the grid alone. */
export const WELD_TOLERANCE = 3 / GRID_STEPS_PER_METER;

/** In metres. A ring narrower than this on average is two lines drawn over each other. */
const MIN_RING_WIDTH = 2e-4;

/**
 * Replaces points within `tolerance` of each other with one object, so that identity compares
 * them, and splits each edge at the vertices within `tolerance` of it.
 */
function weldContours(contours: readonly Contour[], tolerance: number): Contour[] {
  const points = contours.flat();
  const pointIndex = new Flatbush(points.length);
  for (const point of points) pointIndex.add(point[0], point[1]);
  pointIndex.finish();
  const findIndices = (segment: Segment) => {
    const { minX, minY, maxX, maxY } = getSegmentBounds(segment);
    return pointIndex.search(
      minX - tolerance,
      minY - tolerance,
      maxX + tolerance,
      maxY + tolerance,
    );
  };

  const vertices = new Array<Point2>(points.length);
  points.forEach((point, index) => {
    if (vertices[index]) return;
    for (const nearIndex of findIndices({ start: point, end: point }))
      vertices[nearIndex] ??= point;
  });

  const findInteriorVertices = (edge: Segment) =>
    findIndices(edge)
      .map((index) => vertices[index])
      .filter((vertex) => {
        const fraction = getProjectionFraction(vertex, edge);
        return fraction > 0 && fraction < 1 && getDistanceToSegment(vertex, edge) <= tolerance;
      })
      .sort((a, b) => getProjectionFraction(a, edge) - getProjectionFraction(b, edge));

  let offset = 0;
  return contours.map((contour) => {
    const weldedPoints = vertices.slice(offset, offset + contour.length);
    offset += contour.length;
    return getSegments({ points: weldedPoints, closed: true }).flatMap((edge) =>
      edge.start === edge.end ? [] : [edge.start].concat(findInteriorVertices(edge)),
    );
  });
}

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

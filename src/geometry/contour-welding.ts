import Flatbush from "flatbush";

import {
  getDistanceToSegment,
  getProjectionFraction,
  getSegmentBounds,
  getSegments,
} from "./segment";
import type { Contour, Point2, Segment } from "./types";

/**
 * Replaces points within `tolerance` of each other with one object, so that identity compares
 * them, and splits each edge at the vertices within `tolerance` of it.
 */
export function weldContours(contours: readonly Contour[], tolerance: number): readonly Contour[] {
  const points = contours.flat();
  if (points.length === 0) return contours;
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

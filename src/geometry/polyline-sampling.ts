import simplify from "simplify-js";

import type { Point2 } from "./types";
import { getDistance, interpolatePoints } from "./vector2";

/** Returns the distance along an open polyline to each of its `points`. */
export function getArcLengths(points: readonly Point2[]): number[] {
  const arcLengths = [0];
  for (let index = 1; index < points.length; index++) {
    arcLengths.push(arcLengths[index - 1] + getDistance(points[index - 1], points[index]));
  }
  return arcLengths;
}

/** Divides an open polyline of non-zero length into `stepCount` equal steps, keeping both ends. */
export function resamplePoints(points: readonly Point2[], stepCount: number): Point2[] {
  const arcLengths = getArcLengths(points);
  const lastIndex = points.length - 1;
  const samples = [points[0]];
  let index = 0;
  for (let step = 1; step < stepCount; step++) {
    const arcLength = (arcLengths[lastIndex] * step) / stepCount;
    while (arcLengths[index + 1] < arcLength) index++;
    const fraction = (arcLength - arcLengths[index]) / (arcLengths[index + 1] - arcLengths[index]);
    samples.push(interpolatePoints(points[index], points[index + 1], fraction));
  }
  samples.push(points[lastIndex]);
  return samples;
}

/** Returns the indices of the points that keep an open polyline within `tolerance` of itself. */
export function getSimplifiedIndices(points: readonly Point2[], tolerance: number): number[] {
  const vertices = points.map((point) => ({ x: point[0], y: point[1] }));
  const keptVertices = new Set(simplify(vertices, tolerance, true));
  return vertices.flatMap((vertex, index) => (keptVertices.has(vertex) ? [index] : []));
}

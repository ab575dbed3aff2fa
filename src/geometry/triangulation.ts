import earcut from "earcut";

import { getPolygonContours } from "./polygon";
import type { Polygon } from "./types";

export interface Triangulation {
  /** x, y pairs: the boundary's vertices, then each hole's. */
  readonly coordinates: Float64Array;
  /** Counter-clockwise triangles, whatever the winding of the contours. */
  readonly indices: readonly number[];
}

export function triangulatePolygon(polygon: Polygon): Triangulation {
  const contours = getPolygonContours(polygon);
  const coordinates = new Float64Array(contours.reduce((sum, { length }) => sum + length * 2, 0));
  const holeIndices: number[] = [];
  let offset = 0;
  for (const contour of contours) {
    if (offset > 0) holeIndices.push(offset / 2);
    for (let index = 0; index < contour.length; index++) {
      coordinates[offset++] = contour[index][0];
      coordinates[offset++] = contour[index][1];
    }
  }
  return { coordinates, indices: earcut(coordinates, holeIndices) };
}

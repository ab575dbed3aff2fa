import earcut from "earcut";

import { getPolygonContours } from "./polygon";
import type { Polygon } from "./types";

export interface Triangulation {
  /** x, y pairs: the boundary's vertices, then each hole's. */
  readonly coordinates: readonly number[];
  /** Counter-clockwise triangles, whatever the winding of the contours. */
  readonly indices: readonly number[];
}

export function triangulatePolygon(polygon: Polygon): Triangulation {
  const coordinates: number[] = [];
  const holeIndices: number[] = [];
  let offset = 0;
  for (const contour of getPolygonContours(polygon)) {
    if (offset > 0) holeIndices.push(offset / 2);
    for (let index = 0; index < contour.length; index++) {
      coordinates[offset++] = contour[index][0];
      coordinates[offset++] = contour[index][1];
    }
  }
  return { coordinates, indices: earcut(coordinates, holeIndices) };
}

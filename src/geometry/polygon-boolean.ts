import polygonClipping, { type MultiPolygon, type Pair } from "polygon-clipping";

import { getPolygonContours } from "./polygon";
import { GRID_STEPS_PER_METER } from "./tolerances";
import type { Polygon } from "./types";

/** polygon-clipping throws on edges that coincide only up to rounding error, so round to the grid. */
function toGridPolygons(polygons: readonly Polygon[]): MultiPolygon {
  return polygons.map((polygon) =>
    getPolygonContours(polygon).map((contour) =>
      contour.map((point): Pair => [
        Math.round(point[0] * GRID_STEPS_PER_METER),
        Math.round(point[1] * GRID_STEPS_PER_METER),
      ]),
    ),
  );
}

function fromGridPolygons(polygons: MultiPolygon): Polygon[] {
  return polygons.map((rings) => {
    const contours = rings.map((ring) =>
      ring
        .slice(0, -1)
        .map((point): Pair => [point[0] / GRID_STEPS_PER_METER, point[1] / GRID_STEPS_PER_METER]),
    );
    return { boundary: contours[0], holes: contours.slice(1) };
  });
}

export function unitePolygons(polygons: readonly Polygon[]): Polygon[] {
  return fromGridPolygons(polygonClipping.union(toGridPolygons(polygons)));
}

export function subtractPolygons(
  minuends: readonly Polygon[],
  subtrahends: readonly Polygon[],
): Polygon[] {
  return fromGridPolygons(
    polygonClipping.difference(toGridPolygons(minuends), toGridPolygons(subtrahends)),
  );
}

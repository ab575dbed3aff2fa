// polygon-clipping throws on edges that coincide only up to rounding error, so its input is rounded
// to a grid. Edges are first split at the vertices that lie on them, so that they still meet there.

import polygonClipping, { type MultiPolygon, type Pair } from "polygon-clipping";

import { removeCollinearPoints } from "./collinear-points";
import { weldContours } from "./contour-welding";
import { getPolygonContours } from "./polygon";
import { GRID_STEP, GRID_STEPS_PER_METER } from "./tolerances";
import type { Point2, Polygon } from "./types";

function toGridPoint(point: Point2): Pair {
  return [Math.round(point[0] * GRID_STEPS_PER_METER), Math.round(point[1] * GRID_STEPS_PER_METER)];
}

/** In the result, the vertices of `polygons` have their exact coordinates, and none is collinear. */
function applyOnGrid(
  polygons: readonly Polygon[],
  operate: (gridPolygons: MultiPolygon) => MultiPolygon,
): Polygon[] {
  const contours = weldContours(polygons.flatMap(getPolygonContours), GRID_STEP);
  let contourIndex = 0;
  const gridPolygons = polygons.map((polygon) =>
    getPolygonContours(polygon).map(() => contours[contourIndex++].map(toGridPoint)),
  );

  const exactPoints = new Map(contours.flat().map((point) => [toGridPoint(point).join(), point]));
  const fromGridPoint = (point: Pair): Point2 =>
    exactPoints.get(point.join()) ?? [
      point[0] / GRID_STEPS_PER_METER,
      point[1] / GRID_STEPS_PER_METER,
    ];

  return operate(gridPolygons).flatMap((rings) => {
    const [boundary, ...holes] = rings.map((ring) =>
      removeCollinearPoints(
        { points: ring.slice(0, -1).map(fromGridPoint), closed: true },
        GRID_STEP,
      ),
    );
    return boundary.length < 3 ? [] : { boundary, holes: holes.filter((hole) => hole.length >= 3) };
  });
}

export function unitePolygons(polygons: readonly Polygon[]): Polygon[] {
  return applyOnGrid(polygons, (gridPolygons) => polygonClipping.union(gridPolygons));
}

export function subtractPolygons(
  minuends: readonly Polygon[],
  subtrahends: readonly Polygon[],
): Polygon[] {
  return applyOnGrid(minuends.concat(subtrahends), (gridPolygons) =>
    polygonClipping.difference(
      gridPolygons.slice(0, minuends.length),
      gridPolygons.slice(minuends.length),
    ),
  );
}

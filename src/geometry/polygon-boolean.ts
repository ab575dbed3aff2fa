// polygon-clipping throws on edges that coincide only up to rounding error, so its input is rounded
// to a grid. Edges are first split at the vertices that lie on them, so that they still meet there.

import polygonClipping, { type MultiPolygon, type Pair } from "polygon-clipping";

import { removeCollinearPoints } from "./collinear-points";
import { weldContours } from "./contour-welding";
import { getPolygonContours } from "./polygon";
import { GRID_STEP, GRID_STEPS_PER_METER } from "./tolerances";
import type { Point2, Polygon } from "./types";

type Operation = "union" | "difference";

/** polygon-clipping can still throw when many rotated outlines run along one another. */
class ClippingError extends Error {}

function toGridPoint(point: Point2): Pair {
  return [Math.round(point[0] * GRID_STEPS_PER_METER), Math.round(point[1] * GRID_STEPS_PER_METER)];
}

/** polygon-clipping refuses an empty ring, which is what welding leaves of a collapsed one. */
function removeEmptyRings(gridPolygons: MultiPolygon): MultiPolygon {
  return gridPolygons
    .filter(([boundary]) => boundary.length > 0)
    .map((rings) => rings.filter((ring) => ring.length > 0));
}

function runOperation(
  operation: Operation,
  subjects: MultiPolygon,
  clips: MultiPolygon,
): MultiPolygon {
  try {
    return polygonClipping[operation](removeEmptyRings(subjects), removeEmptyRings(clips));
  } catch (cause) {
    throw new ClippingError(
      `The ${operation} of ${subjects.length + clips.length} polygons failed`,
      { cause },
    );
  }
}

/** In the result, the input vertices have their exact coordinates, and none is collinear. */
function applyOnGrid(
  operation: Operation,
  subjects: readonly Polygon[],
  clips: readonly Polygon[],
): Polygon[] {
  const polygons = subjects.concat(clips);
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

  const result = runOperation(
    operation,
    gridPolygons.slice(0, subjects.length),
    gridPolygons.slice(subjects.length),
  );
  return result.flatMap((rings) => {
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
  return applyOnGrid("union", polygons, []);
}

export function subtractPolygons(
  minuends: readonly Polygon[],
  subtrahends: readonly Polygon[],
): Polygon[] {
  return applyOnGrid("difference", minuends, subtrahends);
}

/**
 * Returns null when a boolean operation in `compute` fails. Geometry that is derived from a stored
 * project needs this, because an exception there would keep the project from opening.
 */
export function catchClippingError<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof ClippingError) return null;
    throw error;
  }
}

/** Where the union fails, the overlapping `polygons` are returned: they fill the same area. */
export function tryUnitePolygons(polygons: readonly Polygon[]): readonly Polygon[] {
  return catchClippingError(() => unitePolygons(polygons)) ?? polygons;
}

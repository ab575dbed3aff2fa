import { getArcInterior } from "../arcs";
import { findSelfIntersection } from "../contour-intersection";
import { removeRepeatedPoints } from "../polygon";
import { normalizeDegrees } from "../scalar";
import { projectOntoLine } from "../segment";
import { POINT_TOLERANCE } from "../tolerances";
import type { Point2, Polyline } from "../types";
import { getDistance, roundPoint } from "../vector2";
import { fitArc } from "./fit-arc";
import {
  findGridAngle,
  findStraightSides,
  getSideLine,
  joinSides,
  snapSide,
  type StraightSide,
} from "./straight-sides";
import { findStrokeRuns } from "./stroke-runs";

export interface CurvedOutline {
  readonly points: readonly Point2[];
  /** Of sides and arcs. */
  readonly partCount: number;
  readonly areArcsTangent: boolean;
}

/** As a fraction of the stroke's size. Sides that are offset by less across a bay are one wall. */
const MAX_BAY_OFFSET = 0.05;

/** Returns `side` in line with `reference` if it nearly is, and otherwise as it is. */
function alignSide(side: StraightSide, reference: StraightSide, size: number): StraightSide {
  const center = projectOntoLine(side.center, getSideLine(reference));
  const isParallel = Math.abs(normalizeDegrees(side.angle - reference.angle)) < POINT_TOLERANCE;
  return isParallel && getDistance(center, side.center) <= MAX_BAY_OFFSET * size
    ? { ...side, center }
    : side;
}

/**
 * Returns the straight sides and circular arcs that the evenly spaced points of `stroke` stand for.
 * Null when it has no arc, or when the result would cross itself.
 */
export function fitCurvedOutline(stroke: Polyline, size: number): CurvedOutline | null {
  const { closed } = stroke;
  const runs = findStrokeRuns(stroke, size);
  const arcCount = runs.filter(({ circle }) => circle).length;
  if (arcCount === 0 || (closed && runs.length === 1)) return null;
  const wrapIndex = (index: number) => (closed ? (index + runs.length) % runs.length : index);

  const drawnSides = runs.map(({ samples, circle }) =>
    circle ? [] : findStraightSides({ points: samples, closed: false }, size),
  );
  const sideCount = drawnSides.flat().length;
  const gridAngle = sideCount > 0 ? findGridAngle(drawnSides.flat()) : 0;
  const sidesByRun = drawnSides.map((sides) => sides.map((side) => snapSide(side, gridAngle)));
  sidesByRun.forEach((sides, index) => {
    const sideBeforeArc = sidesByRun[wrapIndex(index - 2)]?.at(-1);
    if (sides.length > 0 && sideBeforeArc) sides[0] = alignSide(sides[0], sideBeforeArc, size);
  });

  const arcs = runs.map(({ samples, circle }, index) => {
    const before = sidesByRun[wrapIndex(index - 1)]?.at(-1);
    return circle && fitArc({ samples, circle }, before, sidesByRun[wrapIndex(index + 1)]?.[0]);
  });
  const outline = arcs.flatMap((arc, index) => {
    if (arc) return [arc.start, ...getArcInterior(arc), arc.end];
    // An arc supplies the point at which it meets these sides.
    const corners = joinSides(sidesByRun[index], false);
    return corners.slice(
      arcs[wrapIndex(index - 1)] ? 1 : 0,
      arcs[wrapIndex(index + 1)] ? -1 : undefined,
    );
  });
  if (!outline.flat().every(Number.isFinite)) return null;
  const points = removeRepeatedPoints({ points: outline.map(roundPoint), closed });
  if (closed && findSelfIntersection({ points, closed })) return null;
  const areArcsTangent = arcs.every((arc) => !arc || arc.isTangent);
  return { points, partCount: arcCount + sideCount, areArcsTangent };
}

import type { Arc } from "../arcs";
import type { Circle } from "../circle";
import { normalizeDegrees, toDegrees, toRadians } from "../scalar";
import { getOrientation, intersectLines, projectOntoLine } from "../segment";
import type { Point2, Segment } from "../types";
import {
  addScaledVector,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  getUnitVector,
  subtractVectors,
} from "../vector2";
import { getSideLine, type StraightSide } from "./straight-sides";

interface DrawnArc {
  readonly samples: readonly Point2[];
  readonly circle: Circle;
}

interface FittedArc extends Arc {
  /** True when it continues the sides at both ends without a corner. */
  readonly isTangent: boolean;
}

/** An arc that leaves a side at less than this angle is tangent to it. */
const MAX_TANGENT_DEGREES = 32;

const MAX_SEMICIRCLE_SNAP_DEGREES = 12;

function projectOntoCircle(point: Point2, { center, radius }: Circle): Point2 {
  return addScaledVector(center, getDirection(center, point), radius);
}

function getApex({ samples, circle }: DrawnArc): Point2 {
  return projectOntoCircle(samples[Math.floor(samples.length / 2)], circle);
}

/** Returns 1 for a counter-clockwise arc, and −1 for a clockwise one. */
function getTurnSign(arc: DrawnArc): number {
  const chord = { start: arc.samples[0], end: arc.samples[arc.samples.length - 1] };
  return getOrientation(chord, getApex(arc)) < 0 ? 1 : -1;
}

function isTangent(arc: DrawnArc, side: StraightSide): boolean {
  const { center, radius } = arc.circle;
  const cosine = (getTurnSign(arc) * getOrientation(getSideLine(side), center)) / radius;
  return cosine >= Math.cos(toRadians(MAX_TANGENT_DEGREES));
}

/** Returns the centre of the circle that touches both sides and reaches as far as `arc` does. */
function findTangentCenter(
  arc: DrawnArc,
  before: StraightSide,
  after: StraightSide,
  sweep: number,
): Point2 {
  const { center, radius } = arc.circle;
  const outward = getUnitVector(before.angle + sweep / 2 - 90 * Math.sign(sweep));
  const apex = addScaledVector(center, outward, radius);
  const lines = [before, after].map(getSideLine);
  const corner = intersectLines(lines[0], lines[1]);
  if (!corner) {
    const [start, end] = lines.map((line) => projectOntoLine(apex, line));
    return addScaledVector(getMidpoint(start, end), outward, -getDistance(start, end) / 2);
  }
  const apexDistance = getDotProduct(subtractVectors(corner, apex), outward);
  return addScaledVector(corner, outward, -apexDistance / (1 - Math.cos(toRadians(sweep / 2))));
}

/** Returns a rounded corner or end, or null when it would use up one of the sides. */
function fitTangentArc(arc: DrawnArc, before: StraightSide, after: StraightSide): Arc | null {
  const halfTurn = 180 * getTurnSign(arc);
  const sweep = halfTurn + normalizeDegrees(after.angle - before.angle - halfTurn);
  const center = findTangentCenter(arc, before, after, sweep);
  const [start, end] = [before, after].map((side) => projectOntoLine(center, getSideLine(side)));
  const fitsSides =
    getDistance(start, arc.samples[0]) < before.length &&
    getDistance(end, after.samples[0]) < after.length;
  return fitsSides ? { start, end, sweep } : null;
}

/** Returns where `arc` meets `side` near `drawnEnd`. The finger rounds that corner off. */
function findArcEnd(arc: DrawnArc, drawnEnd: Point2, side: StraightSide | undefined): Point2 {
  if (!side) return drawnEnd;
  const line = getSideLine(side);
  const pointOnSide = projectOntoLine(drawnEnd, line);
  const { center, radius } = arc.circle;
  const foot = projectOntoLine(center, line);
  const squaredHalfChord = radius ** 2 - getDistance(center, foot) ** 2;
  if (squaredHalfChord <= 0 || isTangent(arc, side)) return pointOnSide;
  return addScaledVector(foot, getDirection(foot, pointOnSide), Math.sqrt(squaredHalfChord));
}

/** Returns the sweep of the arc over `chord` that rises as far as `arc` does. */
function getSweep(arc: DrawnArc, chord: Segment): number {
  const turnSign = getTurnSign(arc);
  const length = getDistance(chord.start, chord.end);
  const rise = arc.circle.radius - (turnSign * getOrientation(chord, arc.circle.center)) / length;
  const sweep = 4 * toDegrees(Math.atan2(rise, length / 2));
  return turnSign * (Math.abs(sweep - 180) <= MAX_SEMICIRCLE_SNAP_DEGREES ? 180 : sweep);
}

/** Puts the ends of `arc` on the straight sides before and after it, where it has any. */
export function fitArc(arc: DrawnArc, before?: StraightSide, after?: StraightSide): FittedArc {
  if (before && after && isTangent(arc, before) && isTangent(arc, after)) {
    const tangentArc = fitTangentArc(arc, before, after);
    if (tangentArc) return { ...tangentArc, isTangent: true };
  }
  const start = findArcEnd(arc, arc.samples[0], before);
  const end = findArcEnd(arc, arc.samples[arc.samples.length - 1], after);
  return { start, end, sweep: getSweep(arc, { start, end }), isTangent: false };
}

import { getSignedArea } from "../polygon";
import { getSimplifiedIndices } from "../polyline-sampling";
import { normalizeDegrees, roundToStep } from "../scalar";
import { intersectLines, projectOntoLine } from "../segment";
import type { Point2, Polyline, Segment } from "../types";
import {
  addVectors,
  getAngle,
  getDistance,
  getMeanPoint,
  getUnitVector,
  subtractVectors,
} from "../vector2";

/** A run of a stroke's evenly spaced samples, and the line that fits it. */
export interface StraightSide {
  readonly samples: readonly Point2[];
  readonly center: Point2;
  /** In degrees. */
  readonly angle: number;
  readonly length: number;
}

const MAX_AXIS_SNAP_DEGREES = 10;
const MAX_RIGHT_ANGLE_SNAP_DEGREES = 18;
const MIN_CORNER_DEGREES = 24;

/** Favours the axes, so that the slopes of a gable over a level base are not squared to each other. */
const AXIS_GRID_WEIGHT = 2.5;

// Fractions of the stroke's size.
const MAX_WOBBLE = 0.025;

const MAX_ROUNDING_SIZE = 0.07;

/** This fraction of a side at each end bends into the corner, and is left out of its fit. */
const CORNER_FRACTION = 0.18;

function getChord(samples: readonly Point2[]): Segment {
  return { start: samples[0], end: samples[samples.length - 1] };
}

export function getSideLine({ center, angle }: StraightSide): Segment {
  return { start: center, end: addVectors(center, getUnitVector(angle)) };
}

function fitSide(samples: readonly Point2[]): StraightSide {
  const margin = Math.floor(samples.length * CORNER_FRACTION);
  const middle = samples.slice(margin, samples.length - margin);
  const halfCount = Math.floor(middle.length / 2);
  const direction = subtractVectors(
    getMeanPoint(middle.slice(-halfCount)),
    getMeanPoint(middle.slice(0, halfCount)),
  );
  const { start, end } = getChord(samples);
  return {
    samples,
    center: getMeanPoint(middle),
    angle: getAngle(direction),
    length: getDistance(start, end),
  };
}

/** Joins the two neighbouring sides that turn least. Returns null when every turn is a corner. */
function mergeStraightestPair(
  sides: readonly StraightSide[],
  closed: boolean,
): StraightSide[] | null {
  if (sides.length < 2) return null;
  const turns = sides
    .slice(0, closed ? sides.length : -1)
    .map((side, index) =>
      Math.abs(normalizeDegrees(sides[(index + 1) % sides.length].angle - side.angle)),
    );
  const minTurn = turns.reduce((a, b) => Math.min(a, b));
  if (minTurn >= MIN_CORNER_DEGREES) return null;
  const first = sides[turns.indexOf(minTurn)];
  const second = sides[(turns.indexOf(minTurn) + 1) % sides.length];
  const mergedSide = fitSide(first.samples.concat(second.samples.slice(1)));
  return sides
    .filter((side) => side !== second)
    .map((side) => (side === first ? mergedSide : side));
}

/** Returns the square root of the area that `side` cuts off the corner of its neighbours. */
function getRoundingSize(previous: StraightSide, side: StraightSide, next: StraightSide): number {
  const start = intersectLines(getSideLine(previous), getSideLine(side));
  const end = intersectLines(getSideLine(side), getSideLine(next));
  const corner = intersectLines(getSideLine(previous), getSideLine(next));
  return start && end && corner
    ? Math.sqrt(Math.abs(getSignedArea([start, end, corner])))
    : Infinity;
}

/** Removes the smallest side that is only a rounded corner or a hook at an end, or returns null. */
function removeRounding(
  sides: readonly StraightSide[],
  closed: boolean,
  size: number,
): StraightSide[] | null {
  const count = sides.length;
  if (count <= (closed ? 3 : 1)) return null;
  const roundingSizes = sides.map((side, index) =>
    !closed && (index === 0 || index === count - 1)
      ? side.length
      : getRoundingSize(sides[(index + count - 1) % count], side, sides[(index + 1) % count]),
  );
  const minSize = roundingSizes.reduce((a, b) => Math.min(a, b));
  if (minSize > MAX_ROUNDING_SIZE * size) return null;
  return sides.filter((_, index) => index !== roundingSizes.indexOf(minSize));
}

/** Splits the evenly spaced points of `stroke`, whose bounds have the diagonal `size`, at its corners. */
export function findStraightSides({ points, closed }: Polyline, size: number): StraightSide[] {
  const samples = closed ? points.concat([points[0]]) : points;
  const indices = getSimplifiedIndices(samples, MAX_WOBBLE * size);
  let sides = indices
    .slice(1)
    .map((end, position) => fitSide(samples.slice(indices[position], end + 1)));
  for (;;) {
    const fewerSides = mergeStraightestPair(sides, closed) ?? removeRounding(sides, closed, size);
    if (!fewerSides) return sides;
    sides = fewerSides;
  }
}

/** Returns the signed angle to `angle` from the nearest of the four directions of `gridAngle`. */
function getGridDeviation(angle: number, gridAngle: number): number {
  return angle - gridAngle - roundToStep(angle - gridAngle, 90);
}

export function snapAngleToAxis(angle: number): number {
  return Math.abs(getGridDeviation(angle, 0)) <= MAX_AXIS_SNAP_DEGREES
    ? roundToStep(angle, 90)
    : angle;
}

/** Returns the rotation of the right-angled grid that most of the length of `sides` follows. */
export function findGridAngle(sides: readonly StraightSide[]): number {
  const candidates = sides.map(({ angle }) => {
    let alignedLength = 0;
    let weightedDeviation = 0;
    for (const side of sides) {
      const deviation = getGridDeviation(side.angle, angle);
      if (Math.abs(deviation) > MAX_RIGHT_ANGLE_SNAP_DEGREES) continue;
      alignedLength += side.length;
      weightedDeviation += side.length * deviation;
    }
    const gridAngle = snapAngleToAxis(angle + weightedDeviation / alignedLength);
    return { gridAngle, score: alignedLength * (gridAngle % 90 === 0 ? AXIS_GRID_WEIGHT : 1) };
  });
  return candidates.reduce((a, b) => (b.score > a.score ? b : a)).gridAngle;
}

export function snapSide(side: StraightSide, gridAngle: number): StraightSide {
  const deviation = getGridDeviation(side.angle, gridAngle);
  const isOnGrid = Math.abs(deviation) <= MAX_RIGHT_ANGLE_SNAP_DEGREES;
  return { ...side, angle: isOnGrid ? side.angle - deviation : snapAngleToAxis(side.angle) };
}

/** Returns the corner of two sides, or an end of each where they are too near parallel to meet. */
function joinPair(first: StraightSide, second: StraightSide): Point2[] {
  const drawnCorner = second.samples[0];
  const corner = intersectLines(getSideLine(first), getSideLine(second));
  if (corner && getDistance(corner, drawnCorner) < Math.min(first.length, second.length))
    return [corner];
  return [
    projectOntoLine(drawnCorner, getSideLine(first)),
    projectOntoLine(drawnCorner, getSideLine(second)),
  ];
}

export function joinSides(sides: readonly StraightSide[], closed: boolean): Point2[] {
  const lastSide = sides[sides.length - 1];
  const points = sides.flatMap((side, index) => {
    if (index > 0) return joinPair(sides[index - 1], side);
    return closed
      ? joinPair(lastSide, side)
      : [projectOntoLine(side.samples[0], getSideLine(side))];
  });
  if (!closed) points.push(projectOntoLine(getChord(lastSide.samples).end, getSideLine(lastSide)));
  return points;
}

/** Squares `sides` to one another, except those that are clearly diagonal, and joins them. */
export function joinStraightSides(sides: readonly StraightSide[], closed: boolean): Point2[] {
  const gridAngle = findGridAngle(sides);
  return joinSides(
    sides.map((side) => snapSide(side, gridAngle)),
    closed,
  );
}

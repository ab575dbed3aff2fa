import { removeRepeatedPoints } from "../polygon";
import { getArcLengths, getSimplifiedIndices, resamplePoints } from "../polyline-sampling";
import { clampNumber } from "../scalar";
import {
  getNearestPointOnSegment,
  getPolylineLength,
  getSegments,
  intersectSegments,
} from "../segment";
import type { Point2 } from "../types";
import { getAngleBetween, getDistance, getMidpoint, roundPoint, subtractVectors } from "../vector2";

/** A corner turns by at least this much between the points `CORNER_REACH` before and after it. */
const MIN_CORNER_TURN_DEGREES = 50;

// Lengths in screen points.
const CORNER_REACH = 8;
const MIN_CORNER_DEVIATION = 3;
const MIN_SAMPLE_SPACING = 2.5;
const MAX_SAMPLE_SPACING = 10;
const MAX_SIMPLIFICATION_ERROR = 0.3;

/** A fast stroke has few touch samples. This many steps between two of them round it off. */
const STEPS_PER_TOUCH_SAMPLE = 3;
const SMOOTHING_PASS_COUNT = 6;

const MAX_OVERSHOOT_SNAP_TOLERANCES = 3;

/** Returns the first point at least `reach` from the one at `index`, in steps of `step` indices. */
function findPointBeyond(
  points: readonly Point2[],
  index: number,
  step: 1 | -1,
  reach: number,
): Point2 | null {
  for (let other = index + step; other >= 0 && other < points.length; other += step) {
    if (getDistance(points[index], points[other]) >= reach) return points[other];
  }
  return null;
}

function isSharpCorner(points: readonly Point2[], index: number, reach: number): boolean {
  const before = findPointBeyond(points, index, -1, reach);
  const after = findPointBeyond(points, index, 1, reach);
  if (!before || !after) return false;
  const turn = getAngleBetween(
    subtractVectors(points[index], before),
    subtractVectors(after, points[index]),
  );
  return Math.abs(turn) >= MIN_CORNER_TURN_DEGREES;
}

function averageNeighbors(points: readonly Point2[]): Point2[] {
  return points.map((point, index) =>
    index === 0 || index === points.length - 1
      ? point
      : getMidpoint(point, getMidpoint(points[index - 1], points[index + 1])),
  );
}

/** Smooths and simplifies a run of points without a corner. Its ends do not move. */
function smoothSpan(points: readonly Point2[], tolerance: number): Point2[] {
  const screenLength = getPolylineLength({ points, closed: false }) / tolerance;
  const touchSpacing = screenLength / (points.length - 1);
  const spacing = clampNumber(
    touchSpacing / STEPS_PER_TOUCH_SAMPLE,
    MIN_SAMPLE_SPACING,
    MAX_SAMPLE_SPACING,
  );
  let samples = resamplePoints(points, Math.ceil(screenLength / spacing));
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) samples = averageNeighbors(samples);
  return getSimplifiedIndices(samples, MAX_SIMPLIFICATION_ERROR * tolerance).map(
    (index) => samples[index],
  );
}

/**
 * Removes a finger's jitter and the redundant points of a stroke, and keeps its ends and its sharp
 * corners. `tolerance` is the size of one screen point in metres.
 */
export function smoothFreehandPoints(points: readonly Point2[], tolerance: number): Point2[] {
  const distinctPoints = removeRepeatedPoints({ points, closed: false });
  if (distinctPoints.length < 3) return distinctPoints;
  const fixedIndices = getSimplifiedIndices(
    distinctPoints,
    MIN_CORNER_DEVIATION * tolerance,
  ).filter(
    (index) =>
      index === 0 ||
      index === distinctPoints.length - 1 ||
      isSharpCorner(distinctPoints, index, CORNER_REACH * tolerance),
  );
  return fixedIndices
    .flatMap((endIndex, position) => {
      if (position === 0) return [distinctPoints[0]];
      const span = distinctPoints.slice(fixedIndices[position - 1], endIndex + 1);
      return smoothSpan(span, tolerance).slice(1);
    })
    .map(roundPoint);
}

/** Returns the loop through a crossing that is less than `maxOvershoot` along from both ends. */
function trimAtCrossing(points: readonly Point2[], maxOvershoot: number): Point2[] | null {
  const segments = getSegments({ points, closed: false });
  const arcLengths = getArcLengths(points);
  const totalLength = arcLengths[segments.length];
  for (let head = 0; head < segments.length && arcLengths[head] < maxOvershoot; head++) {
    for (let tail = segments.length - 1; tail > head + 1; tail--) {
      const lengthAfterTail = totalLength - arcLengths[tail + 1];
      if (lengthAfterTail >= maxOvershoot) break;
      const crossing = intersectSegments(segments[head], segments[tail]);
      if (!crossing) continue;
      const headLength = arcLengths[head] + getDistance(points[head], crossing);
      const tailLength = lengthAfterTail + getDistance(crossing, points[tail + 1]);
      if (headLength < maxOvershoot && tailLength < maxOvershoot) {
        return [roundPoint(crossing)].concat(points.slice(head + 1, tail + 1));
      }
    }
  }
  return null;
}

/** Returns the loop that ends where the last `maxOvershoot` of the stroke is nearest its start. */
function trimNearStart(
  points: readonly Point2[],
  snapTolerance: number,
  maxOvershoot: number,
): Point2[] | null {
  let loop: Point2[] | null = null;
  let minGap = snapTolerance;
  let lengthAfterSegment = 0;
  for (let index = points.length - 1; index > 2 && lengthAfterSegment < maxOvershoot; index--) {
    const segment = { start: points[index - 1], end: points[index] };
    const nearestPoint = getNearestPointOnSegment(points[0], segment);
    const gap = getDistance(points[0], nearestPoint);
    const overshoot = lengthAfterSegment + getDistance(nearestPoint, segment.end);
    if (gap <= minGap && overshoot < maxOvershoot) {
      minGap = gap;
      loop = points.slice(0, index);
    }
    lengthAfterSegment += getDistance(segment.start, segment.end);
  }
  return loop;
}

/**
 * Returns the contour of a stroke that ends within `snapTolerance` of its start, or that overshoots
 * it by less than three times that, and null for a stroke that stays open. Any other crossing is
 * kept, for the contour's validation to refuse.
 */
export function closeFreehandLoop(
  points: readonly Point2[],
  snapTolerance: number,
): Point2[] | null {
  if (points.every((point) => getDistance(points[0], point) <= snapTolerance)) return null;
  // Limited so that the start of a short stroke is not taken for its overshoot.
  const maxOvershoot = Math.min(
    MAX_OVERSHOOT_SNAP_TOLERANCES * snapTolerance,
    getPolylineLength({ points, closed: false }) - 2 * snapTolerance,
  );
  const loop =
    trimAtCrossing(points, maxOvershoot) ?? trimNearStart(points, snapTolerance, maxOvershoot);
  const contour = removeRepeatedPoints({ points: loop ?? [], closed: true });
  return contour.length >= 3 ? contour : null;
}

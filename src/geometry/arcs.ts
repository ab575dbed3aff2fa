import { sampleArc } from "./arc-sampling";
import { toRadians } from "./scalar";
import { ELLIPSE_VERTEX_COUNT, getCornerFlags } from "./shapes";
import { POINT_TOLERANCE } from "./tolerances";
import type { Point2, Polyline, Segment } from "./types";
import {
  addScaledVector,
  getAngle,
  getAngleBetween,
  getDistance,
  getMidpoint,
  getPerpendicular,
  subtractVectors,
} from "./vector2";

export interface Arc extends Segment {
  /** In degrees, positive counter-clockwise. */
  readonly sweep: number;
}

/** The step of a circle's contour. */
const MAX_STEP_DEGREES = 360 / ELLIPSE_VERTEX_COUNT;

/** Returns the points between the ends of `arc` that divide it into equal chords. */
export function getArcInterior(
  { start, end, sweep }: Arc,
  chordCount = Math.ceil(Math.abs(sweep) / MAX_STEP_DEGREES),
): Point2[] {
  const left = getPerpendicular(subtractVectors(end, start));
  const center = addScaledVector(
    getMidpoint(start, end),
    left,
    0.5 / Math.tan(toRadians(sweep / 2)),
  );
  const radius = getDistance(center, start);
  const angle = getAngle(subtractVectors(start, center));
  return sampleArc(center, [radius, radius], [angle, angle + sweep], chordCount).slice(1, -1);
}

/** For each vertex, true when it lies between two equal chords of a curve. */
export function getArcInteriorFlags(polyline: Polyline): boolean[] {
  const { points } = polyline;
  const count = points.length;
  return getCornerFlags(polyline).map((isCorner, index) => {
    if (isCorner) return false;
    const lengthBefore = getDistance(points[(index + count - 1) % count], points[index]);
    const lengthAfter = getDistance(points[index], points[(index + 1) % count]);
    return Math.abs(lengthBefore - lengthAfter) <= POINT_TOLERANCE;
  });
}

/** Redraws each arc of `polyline` that has an end moved in `movedPoints`, with the same sweep. */
export function refitArcs(polyline: Polyline, movedPoints: readonly Point2[]): Point2[] {
  const { points } = polyline;
  const count = points.length;
  const isInterior = getArcInteriorFlags(polyline);
  const getChord = (index: number) =>
    subtractVectors(points[(index + 1) % count], points[index % count]);
  const result = movedPoints.slice();
  for (let startIndex = 0; startIndex < count; startIndex++) {
    if (isInterior[startIndex] || !isInterior[(startIndex + 1) % count]) continue;
    let chordCount = 2;
    while (isInterior[(startIndex + chordCount) % count]) chordCount++;
    const endIndex = (startIndex + chordCount) % count;
    const [start, end] = [movedPoints[startIndex], movedPoints[endIndex]];
    if (start === points[startIndex] && end === points[endIndex]) continue;
    let turnSum = 0;
    for (let index = startIndex + 1; index < startIndex + chordCount; index++) {
      turnSum += getAngleBetween(getChord(index - 1), getChord(index));
    }
    const sweep = (turnSum * chordCount) / (chordCount - 1);
    getArcInterior({ start, end, sweep }, chordCount).forEach((point, index) => {
      result[(startIndex + 1 + index) % count] = point;
    });
  }
  return result;
}

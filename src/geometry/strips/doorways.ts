import { type Circle, findCircumcircle } from "../circle";
import type { Point2, Segment } from "../types";
import {
  addScaledVector,
  arePointsEqual,
  getDirection,
  getDistance,
  getPerpendicular,
} from "../vector2";
import type { ConnectedStrip } from "./connect-strips";
import type { Strip } from "./find-strips";

/** In metres. A closing line runs this far past its ends, so that it is sure to meet the lines there. */
const END_OVERLAP = 0.02;

/** In metres. It allows for a door's frame, and for a leaf drawn from either face. */
export const SWING_TOLERANCE = 0.15;

/** In metres. */
const CIRCLE_TOLERANCE = 0.001;

/** Returns the part of a strip that each gap leaves out. */
export function getDoorways(strips: readonly ConnectedStrip[]): Strip[] {
  return strips.flatMap(({ gaps, thickness }) => gaps.map((gap) => ({ ...gap, thickness })));
}

/** Returns the two faces of a doorway or wall, each `extension` longer at both ends. */
export function getClosingLines({ start, end, thickness }: Strip, extension = 0): Segment[] {
  const overhang = extension + END_OVERLAP;
  const direction = getDirection(start, end);
  const normal = getPerpendicular(direction);
  return [-thickness / 2, thickness / 2].map((offset) => ({
    start: addScaledVector(addScaledVector(start, normal, offset), direction, -overhang),
    end: addScaledVector(addScaledVector(end, normal, offset), direction, overhang),
  }));
}

/** True for the circle that a single or a double door's leaf describes about a jamb. */
function isSwingCircle({ center, radius }: Circle, { start, end, thickness }: Strip): boolean {
  const width = getDistance(start, end);
  const jambDistance = Math.min(getDistance(center, start), getDistance(center, end));
  const radiusError = Math.min(Math.abs(radius - width), Math.abs(radius - width / 2));
  return jambDistance <= thickness / 2 + SWING_TOLERANCE && radiusError <= SWING_TOLERANCE;
}

export function isChordOf({ start, end }: Segment, { center, radius }: Circle): boolean {
  const isOnCircle = (point: Point2) =>
    Math.abs(getDistance(center, point) - radius) <= CIRCLE_TOLERANCE;
  return isOnCircle(start) && isOnCircle(end);
}

/** Returns the circles of the doorway's swings. The chords of each curve are consecutive. */
export function findSwingCircles(doorway: Strip, chords: readonly Segment[]): Circle[] {
  const circles: Circle[] = [];
  for (let index = 1; index < chords.length; index++) {
    const previous = chords[index - 1];
    const chord = chords[index];
    if (!arePointsEqual(previous.end, chord.start)) continue;
    if (circles.some((circle) => isChordOf(chord, circle))) continue;
    const circle = findCircumcircle(previous.start, chord.start, chord.end);
    if (circle && isSwingCircle(circle, doorway)) circles.push(circle);
  }
  return circles;
}

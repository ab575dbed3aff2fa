import { intersectLines } from "./segment";
import type { Point2, Segment } from "./types";
import { addVectors, getDirection, getDistance, getMidpoint, getPerpendicular } from "./vector2";

export interface Circle {
  readonly center: Point2;
  readonly radius: number;
}

function getBisector(a: Point2, b: Point2): Segment {
  const start = getMidpoint(a, b);
  return { start, end: addVectors(start, getPerpendicular(getDirection(a, b))) };
}

/** Returns the circle through three points, or null when they are collinear. */
export function findCircumcircle(a: Point2, b: Point2, c: Point2): Circle | null {
  const center = intersectLines(getBisector(a, b), getBisector(b, c));
  return center && { center, radius: getDistance(center, a) };
}

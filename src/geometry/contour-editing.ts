import { getArcInteriorFlags, refitArcs } from "./arcs";
import { detectEllipse, isRectangle, sampleEllipse } from "./shapes";
import { POINT_TOLERANCE } from "./tolerances";
import type { Point2, Polyline } from "./types";
import {
  addScaledVector,
  addVectors,
  getDirection,
  getDistance,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
} from "./vector2";

/** Two segments form a right angle when the cosine between them is below this. */
const RIGHT_ANGLE_TOLERANCE = 1e-3;

export const SEGMENT_ENDS = ["start", "end"] as const;

export type SegmentEnd = (typeof SEGMENT_ENDS)[number];

/**
 * Moves one end of a segment along it. The segments that meet that end at a right angle move with
 * it, so a rectangular room stays rectangular. So does an arc, unless only it can take up the change.
 */
export function setSegmentLength(
  polyline: Polyline,
  segmentIndex: number,
  length: number,
  movingEnd: SegmentEnd,
): Point2[] {
  const { points, closed } = polyline;
  const count = points.length;
  const step = movingEnd === "end" ? 1 : -1;
  const fixedIndex = movingEnd === "end" ? segmentIndex : (segmentIndex + 1) % count;
  const getNextIndex = (index: number) => (closed ? (index + step + count) % count : index + step);

  let index = getNextIndex(fixedIndex);
  const direction = getDirection(points[fixedIndex], points[index]);
  const displacement = length - getDistance(points[fixedIndex], points[index]);
  const isInArc = getArcInteriorFlags(polyline);
  const movedPoints = points.slice();
  let pointsBeforeLastArc: Point2[] | null = null;
  for (;;) {
    movedPoints[index] = addScaledVector(points[index], direction, displacement);
    const nextIndex = getNextIndex(index);
    if (nextIndex === fixedIndex && pointsBeforeLastArc)
      return refitArcs(polyline, pointsBeforeLastArc);
    if (nextIndex < 0 || nextIndex >= count || nextIndex === fixedIndex) return movedPoints;
    if (!isInArc[index] && isInArc[nextIndex]) pointsBeforeLastArc = movedPoints.slice();
    const isChord = isInArc[index] || isInArc[nextIndex];
    const cosine = getDotProduct(direction, getDirection(points[index], points[nextIndex]));
    if (!isChord && Math.abs(cosine) > RIGHT_ANGLE_TOLERANCE) return movedPoints;
    index = nextIndex;
  }
}

interface RegularShape {
  readonly kind: "rectangle" | "circle" | "ellipse";
  /** The two side lengths or diameters. */
  readonly size: Point2;
  /** Keeps a rectangle's first corner or an ellipse's centre. */
  resize(size: Point2): readonly Point2[];
}

/** Returns null for a polyline that is not a rectangle, circle or ellipse. */
export function detectRegularShape({ points, closed }: Polyline): RegularShape | null {
  if (!closed) return null;
  if (isRectangle(points)) {
    const [corner, second, , fourth] = points;
    return {
      kind: "rectangle",
      size: [getDistance(corner, second), getDistance(corner, fourth)],
      resize: ([width, depth]) => {
        const widthEnd = addScaledVector(corner, getDirection(corner, second), width);
        const depthSide = scaleVector(getDirection(corner, fourth), depth);
        return [corner, widthEnd, addVectors(widthEnd, depthSide), addVectors(corner, depthSide)];
      },
    };
  }
  const ellipse = detectEllipse(points);
  if (!ellipse) return null;
  const size: Point2 = [2 * getLength(ellipse.firstAxis), 2 * getLength(ellipse.secondAxis)];
  return {
    kind: Math.abs(size[0] - size[1]) <= POINT_TOLERANCE ? "circle" : "ellipse",
    size,
    resize: ([width, depth]) =>
      sampleEllipse({
        center: ellipse.center,
        firstAxis: scaleVector(normalizeVector(ellipse.firstAxis), width / 2),
        secondAxis: scaleVector(normalizeVector(ellipse.secondAxis), depth / 2),
      }),
  };
}

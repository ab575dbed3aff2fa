import { getBounds, getBoundsArea } from "./bounds";
import { getSignedArea } from "./polygon";
import { toRadians } from "./scalar";
import { POINT_TOLERANCE } from "./tolerances";
import type { Contour, Point2, Polyline } from "./types";
import {
  addScaledVector,
  addVectors,
  arePointsEqual,
  getDirection,
  getDotProduct,
  getMidpoint,
  roundPoint,
  subtractVectors,
} from "./vector2";

/** An ellipse by its centre and two conjugate semi-axes, which any affine transform preserves. */
interface Ellipse {
  readonly center: Point2;
  readonly firstAxis: Point2;
  readonly secondAxis: Point2;
}

export const ELLIPSE_VERTEX_COUNT = 96;
const QUADRANT_VERTEX_COUNT = ELLIPSE_VERTEX_COUNT / 4;

/** A vertex that turns by less than this many degrees can be a sample of a curve. */
export const SMOOTH_TURN_DEGREES = 20;
const SMOOTH_TURN_TANGENT = Math.tan(toRadians(SMOOTH_TURN_DEGREES));

/** A smaller turn is rounding error on a straight line. */
const MIN_TURN_TANGENT = Math.tan(toRadians(POINT_TOLERANCE));

/** Fewer consecutive shallow turns than this are corners of a polyline, not a curve. */
const MIN_CURVE_VERTEX_COUNT = 3;

/** A contour that covers more than this fraction of its bounds is a rectangle. */
const MIN_RECTANGLE_COVERAGE = 1 - 1e-6;

/** The contour starts at `corner` and runs along the `u` axis first. */
export function createRectangle(corner: Point2, oppositeCorner: Point2): Contour {
  return [corner, [oppositeCorner[0], corner[1]], oppositeCorner, [corner[0], oppositeCorner[1]]];
}

/** True for four points that form a rectangle at any rotation. */
export function isRectangle(contour: Contour): boolean {
  if (contour.length !== 4) return false;
  const side = subtractVectors(contour[3], contour[0]);
  return (
    arePointsEqual(addVectors(contour[1], side), contour[2]) &&
    Math.abs(getDotProduct(getDirection(contour[0], contour[1]), side)) <= POINT_TOLERANCE
  );
}

export function isUprightRectangle(contour: Contour): boolean {
  return (
    Math.abs(getSignedArea(contour)) > getBoundsArea(getBounds(contour)) * MIN_RECTANGLE_COVERAGE
  );
}

export function sampleEllipse({ center, firstAxis, secondAxis }: Ellipse): Contour {
  return Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index) => {
    const angle = (index / ELLIPSE_VERTEX_COUNT) * 2 * Math.PI;
    const pointOnFirstAxis = addScaledVector(center, firstAxis, Math.cos(angle));
    return roundPoint(addScaledVector(pointOnFirstAxis, secondAxis, Math.sin(angle)));
  });
}

export function createCircle(center: Point2, radius: number): Contour {
  return sampleEllipse({ center, firstAxis: [radius, 0], secondAxis: [0, radius] });
}

/** Recovers the ellipse of a contour from `sampleEllipse`, after any affine transform. */
export function detectEllipse(contour: Contour): Ellipse | null {
  if (contour.length !== ELLIPSE_VERTEX_COUNT) return null;
  const center = roundPoint(getMidpoint(contour[0], contour[2 * QUADRANT_VERTEX_COUNT]));
  const ellipse = {
    center,
    firstAxis: subtractVectors(contour[0], center),
    secondAxis: subtractVectors(contour[QUADRANT_VERTEX_COUNT], center),
  };
  const isMatch = sampleEllipse(ellipse).every((point, index) =>
    arePointsEqual(point, contour[index]),
  );
  return isMatch ? ellipse : null;
}

/** Returns the four ends of an ellipse's axes. */
export function getQuadrantPoints({ center, firstAxis, secondAxis }: Ellipse): Point2[] {
  return [1, -1].flatMap((sign) => [
    addScaledVector(center, firstAxis, sign),
    addScaledVector(center, secondAxis, sign),
  ]);
}

function isTurnShallow(previous: Point2, point: Point2, next: Point2): boolean {
  const incomingX = point[0] - previous[0];
  const incomingY = point[1] - previous[1];
  const outgoingX = next[0] - point[0];
  const outgoingY = next[1] - point[1];
  const tangent =
    Math.abs(incomingX * outgoingY - incomingY * outgoingX) /
    (incomingX * outgoingX + incomingY * outgoingY);
  return tangent > MIN_TURN_TANGENT && tangent < SMOOTH_TURN_TANGENT;
}

/** For each vertex, true when it is a corner or an open end and false when it samples a curve. */
export function getCornerFlags({ points, closed }: Polyline): boolean[] {
  const count = points.length;
  if (count <= MIN_CURVE_VERTEX_COUNT + 1) return points.map(() => true);
  const cornerFlags = new Array<boolean>(count).fill(true);
  // On a closed polyline, a run of shallow turns can continue past the last vertex.
  const endPosition = closed ? count + MIN_CURVE_VERTEX_COUNT : count - 1;
  let previous = points[0];
  let current = points[1];
  let runLength = 0;
  for (let position = 1; position < endPosition; position++) {
    const next = points[(position + 1) % count];
    runLength = isTurnShallow(previous, current, next) ? runLength + 1 : 0;
    if (runLength > MIN_CURVE_VERTEX_COUNT) cornerFlags[position % count] = false;
    if (runLength === MIN_CURVE_VERTEX_COUNT) {
      for (let step = 0; step < runLength; step++) cornerFlags[(position - step) % count] = false;
    }
    previous = current;
    current = next;
  }
  return cornerFlags;
}

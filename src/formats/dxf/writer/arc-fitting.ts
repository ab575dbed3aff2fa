import { toRadians } from "@/geometry/scalar";
import type { Point2, Polyline } from "@/geometry/types";

/** Fewer equal segments than this are sides of a polygon. */
const MIN_ARC_SEGMENT_COUNT = 4;

/** Lengths or angles whose ratio is this close to 1 are equal. */
const TOLERANCE = 1e-4;

/** In radians. A smaller turn is rounding error on a straight line. */
const MIN_TURN = 1e-3;

/** So that the quadrants of a circle stay vertices. */
const MAX_SWEEP = (Math.PI / 2) * (1 + TOLERANCE);

interface BulgeVertex {
  readonly point: Point2;
  /** The tangent of a quarter of the counter-clockwise sweep of the arc to the next vertex. */
  readonly bulge: number;
}

/** Returns the angle by which `points` turn at `index`, or 0 between segments of unequal length. */
function getRegularTurn(points: readonly Point2[], index: number): number {
  const point = points[index];
  const incomingX = point[0] - points[index - 1][0];
  const incomingY = point[1] - points[index - 1][1];
  const outgoingX = points[index + 1][0] - point[0];
  const outgoingY = points[index + 1][1] - point[1];
  const lengthRatio = Math.hypot(outgoingX, outgoingY) / Math.hypot(incomingX, incomingY);
  if (!(Math.abs(lengthRatio - 1) <= TOLERANCE)) return 0;
  return Math.atan2(
    incomingX * outgoingY - incomingY * outgoingX,
    incomingX * outgoingX + incomingY * outgoingY,
  );
}

/** Returns the longest arc whose samples start at `startIndex`, or null. */
function findArc(points: readonly Point2[], startIndex: number, maxTurn: number) {
  if (startIndex + MIN_ARC_SEGMENT_COUNT >= points.length) return null;
  const firstTurn = getRegularTurn(points, startIndex + 1);
  if (Math.abs(firstTurn) < MIN_TURN || Math.abs(firstTurn) > maxTurn) return null;
  let segmentCount = 2;
  let turnSum = firstTurn;
  while (startIndex + segmentCount + 1 < points.length) {
    const turn = getRegularTurn(points, startIndex + segmentCount);
    if (Math.abs(turn / firstTurn - 1) > TOLERANCE || Math.abs(turnSum + 2 * turn) > MAX_SWEEP)
      break;
    turnSum += turn;
    segmentCount++;
  }
  if (segmentCount < MIN_ARC_SEGMENT_COUNT) return null;
  return { segmentCount, sweep: (turnSum * segmentCount) / (segmentCount - 1) };
}

/**
 * Replaces the samples of circular arcs with bulges. Samples are equally spaced, and all turn by
 * the same angle of at most `maxTurnDegrees`.
 */
export function fitArcs({ points, closed }: Polyline, maxTurnDegrees: number): BulgeVertex[] {
  const path = closed ? [...points, points[0]] : points;
  const maxTurn = toRadians(maxTurnDegrees) * (1 + TOLERANCE);
  const vertices: BulgeVertex[] = [];
  let index = 0;
  while (index < points.length) {
    const arc = findArc(path, index, maxTurn);
    vertices.push({ point: points[index], bulge: arc ? Math.tan(arc.sweep / 4) : 0 });
    index += arc ? arc.segmentCount : 1;
  }
  return vertices;
}

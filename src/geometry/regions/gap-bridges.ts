import { getNearestPointOnSegment, getOrientation, getProjectionFraction } from "../segment";
import { GAP_TOLERANCE, GRID_STEPS_PER_METER } from "../tolerances";
import type { Point2, Segment } from "../types";
import {
  addScaledVector,
  arePointsEqual,
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  scaleVector,
} from "../vector2";
import type { GridEdge } from "./grid-edge";

/** An extra segment that closes a gap, in grid steps and in metres. */
interface Bridge {
  readonly gridSegment: Segment;
  readonly exactSegment: Segment;
}

/** Rounding both sides of a gap to the grid can widen it by less than this. */
const ROUNDING_STEPS = 2;
const MAX_GAP_STEPS = GAP_TOLERANCE * GRID_STEPS_PER_METER + ROUNDING_STEPS;

/** A bridge ends this far beyond its target, so that it still crosses it once rounded. */
const OVERSHOOT_STEPS = 2;

/** A bridge that would arrive this near an end of its target goes to that end. */
const END_SNAP_STEPS = 4;

export const MAX_BRIDGE_STEPS = MAX_GAP_STEPS + END_SNAP_STEPS;

/** Above zero, so that rounding error does not make a perpendicular edge count as approaching. */
const MIN_APPROACH_COSINE = 0.01;

/** True when a line that leaves a vertex along `lineDirection` narrows a gap at that vertex. */
export function isApproaching(lineDirection: Point2, gapDirection: Point2): boolean {
  return getDotProduct(lineDirection, gapDirection) > MIN_APPROACH_COSINE;
}

function createBridge(vertex: Point2, incidentEdges: GridEdge[], target: GridEdge): Bridge | null {
  const nearestPoint = getNearestPointOnSegment(vertex, target);
  if (getDistance(vertex, nearestPoint) > MAX_GAP_STEPS) return null;
  const fraction = getProjectionFraction(vertex, target);
  const isBesideTarget = fraction > 0 && fraction < 1;
  const side = Math.sign(getOrientation(target, vertex));
  if (isBesideTarget && side === 0) return null;

  const gapDirection = isBesideTarget
    ? scaleVector(getPerpendicular(getDirection(target.start, target.end)), -side)
    : getDirection(vertex, nearestPoint);
  let exactVertex = vertex;
  for (const edge of incidentEdges) {
    const isStart = arePointsEqual(edge.start, vertex);
    if (isApproaching(getDirection(vertex, isStart ? edge.end : edge.start), gapDirection))
      return null;
    exactVertex = isStart ? edge.exactSegment.start : edge.exactSegment.end;
  }

  const nearestEnd = fraction < 0.5 ? "start" : "end";
  if (getDistance(nearestPoint, target[nearestEnd]) <= END_SNAP_STEPS) {
    return {
      gridSegment: { start: vertex, end: target[nearestEnd] },
      exactSegment: { start: exactVertex, end: target.exactSegment[nearestEnd] },
    };
  }
  const end = addScaledVector(nearestPoint, gapDirection, OVERSHOOT_STEPS);
  return {
    gridSegment: { start: vertex, end: [Math.round(end[0]), Math.round(end[1])] },
    exactSegment: {
      start: exactVertex,
      end: getNearestPointOnSegment(exactVertex, target.exactSegment),
    },
  };
}

/**
 * Connects `vertex`, an end of one of `nearbyEdges`, to each of them that it misses by at most
 * GAP_TOLERANCE. A gap is bridged only where it is narrowest, which leaves the corners of finely
 * divided curves intact.
 */
export function createBridges(vertex: Point2, nearbyEdges: readonly GridEdge[]): Bridge[] {
  const incidentEdges: GridEdge[] = [];
  const targets: GridEdge[] = [];
  for (let index = 0; index < nearbyEdges.length; index++) {
    const edge = nearbyEdges[index];
    const isIncident = arePointsEqual(edge.start, vertex) || arePointsEqual(edge.end, vertex);
    (isIncident ? incidentEdges : targets).push(edge);
  }
  return targets.flatMap((target) => createBridge(vertex, incidentEdges, target) ?? []);
}

import { expandBounds, getBounds } from "../bounds";
import { getNearestPointOnSegment, getOrientation } from "../segment";
import { GAP_TOLERANCE } from "../tolerances";
import type { Point2, Segment } from "../types";
import { arePointsEqual, getDirection, getDistance } from "../vector2";
import { Arrangement, runLimitedSearch } from "./arrangement";
import { AXIS_DIRECTIONS, castRay, castRayPastIsland } from "./cast-ray";
import { isApproaching } from "./gap-bridges";
import type { SegmentSource } from "./segment-source";
import { type Corner, traceLoop } from "./trace-loop";

const MAX_OPEN_END_COUNT = 4;

// These limits keep the search near the point in a drawing of any size.
const MAX_LOOPS_PER_RAY = 3;
const MAX_JUNCTIONS_PER_LOOP = 150;
const MAX_CANDIDATE_COUNT = 32;

/** In metres: a double door. An end with no line this near in front of it borders no gap. */
const MAX_GAP_WIDTH = 2;

/** In the ranking, a metre of distance from the point counts as this much gap width. */
const DISTANCE_WEIGHT = 0.25;

function findSurroundingCorners(point: Point2, source: SegmentSource): Corner[] {
  const arrangement = new Arrangement(source, point);
  return AXIS_DIRECTIONS.flatMap((direction) => {
    let corners: Corner[] = [];
    let probe = castRay(arrangement, arrangement.toGridPoint(point), direction);
    for (let loopCount = 0; probe && loopCount < MAX_LOOPS_PER_RAY; loopCount++) {
      const loop = traceLoop(arrangement, probe, MAX_JUNCTIONS_PER_LOOP);
      corners = corners.concat(loop.corners);
      if (loop.kind !== "island") break;
      probe = castRayPastIsland(arrangement, loop, direction);
    }
    return corners;
  });
}

/** Returns each dangling segment once per free end, directed towards that end. */
function getDanglingSegments(corners: readonly Corner[]): Segment[] {
  const segmentsByEnd = new Map<Point2, Segment>();
  for (const { turn, gridPoint, incomingEdge } of corners) {
    if (turn > -Math.PI) continue;
    const { start, end } = incomingEdge.exactSegment;
    const segment = arePointsEqual(gridPoint, incomingEdge.end)
      ? { start, end }
      : { start: end, end: start };
    segmentsByEnd.set(segment.end, segment);
  }
  return Array.from(segmentsByEnd.values());
}

/**
 * Returns the distance from the end of `segment` to the nearest line in front of it, or 0 when it
 * ends on a line that it crosses by less than GAP_TOLERANCE. The search widens from `radius`.
 */
function measureGap(segment: Segment, source: SegmentSource, radius = MAX_GAP_WIDTH / 64): number {
  const { start, end } = segment;
  const backDirection = getDirection(end, start);
  const maxSide = GAP_TOLERANCE * getDistance(start, end);
  const isOnLine = (point: Point2) => Math.abs(getOrientation(segment, point)) < maxSide;
  let gapWidth = radius;
  for (const other of source.findSegments(expandBounds(getBounds([end]), radius))) {
    const nearestPoint = getNearestPointOnSegment(end, other);
    const distance = getDistance(end, nearestPoint);
    if (distance <= GAP_TOLERANCE) {
      if (!isOnLine(other.start) || !isOnLine(other.end)) return 0;
    } else if (
      distance < gapWidth &&
      !isApproaching(backDirection, getDirection(end, nearestPoint))
    ) {
      gapWidth = distance;
    }
  }
  const isFinal = gapWidth < radius || radius >= MAX_GAP_WIDTH;
  return isFinal ? gapWidth : measureGap(segment, source, 4 * radius);
}

/**
 * Returns the dangling ends that most probably keep the area around `point` open, the likeliest
 * first. Ends that face another line across a gap exclude those that face nothing, such as the
 * overshoots at a sketch's corners.
 */
export function findOpenEnds(point: Point2, source: SegmentSource): Point2[] {
  const corners = runLimitedSearch(() => findSurroundingCorners(point, source), []);
  const openEnds = getDanglingSegments(corners)
    .sort((a, b) => getDistance(point, a.end) - getDistance(point, b.end))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((segment) => {
      const gapWidth = measureGap(segment, source);
      const rank = gapWidth + DISTANCE_WEIGHT * getDistance(point, segment.end);
      return { position: segment.end, gapWidth, rank };
    })
    .filter(({ gapWidth }) => gapWidth > 0);
  const gapEnds = openEnds.filter(({ gapWidth }) => gapWidth < MAX_GAP_WIDTH);
  return (gapEnds.length > 0 ? gapEnds : openEnds)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_OPEN_END_COUNT)
    .map(({ position }) => position);
}

import { doBoundsIntersect, expandBounds, getBounds, isPointInBounds } from "@/geometry/bounds";
import { getIntervalLength, type Interval, subtractIntervals } from "@/geometry/interval";
import { getSignedArea } from "@/geometry/polygon";
import type { SideCut } from "@/geometry/prism-cuts";
import { clampNumber, toRadians } from "@/geometry/scalar";
import { getDistanceToSegment, getSegmentBounds, getSegments } from "@/geometry/segment";
import {
  findEnclosedIntervals,
  getFullInterval,
  getSubsegment,
} from "@/geometry/segment-intervals";
import { SMOOTH_TURN_DEGREES } from "@/geometry/shapes";
import { GAP_TOLERANCE, GRID_STEP, roundCoordinate } from "@/geometry/tolerances";
import type { Bounds, Point2, Segment } from "@/geometry/types";
import {
  addScaledVector,
  arePointsEqual,
  getDirection,
  getDotProduct,
  getPerpendicular,
  scaleVector,
} from "@/geometry/vector2";

import {
  areLevelsEqual,
  getFaceNormal,
  getFaceSegment,
  toWallPoint,
  WALL_SIDES,
  type WallSide,
} from "./wall";
import type { JoinedWall } from "./wall-joins";
import { memoizeByIdentity } from "../identity-cache";
import type { Element } from "../schemas/project";

/** The part of a face that another wall meets or crosses. */
export interface Junction {
  readonly side: WallSide;
  /** Along the drawn line. */
  readonly interval: Interval;
  readonly height: number;
}

export interface ResolvedWall extends JoinedWall {
  readonly junctions: readonly Junction[];
  /** The parts of the footprint's outline that lie against a wall of the same height. */
  readonly seams: readonly Segment[];
  /** Where the joined walls have an upright edge. */
  readonly corners: readonly Point2[];
  readonly cuts?: readonly SideCut[];
}

interface Neighbor {
  readonly wall: JoinedWall;
  readonly height: number;
  /** Of its footprint, with a margin. */
  readonly bounds: Bounds;
}

const MIN_SMOOTH_COSINE = Math.cos(toRadians(SMOOTH_TURN_DEGREES));

export function isResolvedWall(element: Element): element is ResolvedWall {
  return element.elementType === "wall" && "seams" in element;
}

const toNeighbor = memoizeByIdentity((wall: JoinedWall): Neighbor => ({
  wall,
  height: wall.height,
  bounds: expandBounds(getBounds(wall.footprint), GAP_TOLERANCE),
}));

function isSignificant(interval: Interval): boolean {
  return getIntervalLength(interval) > GAP_TOLERANCE;
}

/** True when a face of `wall` passes through `point` and looks about the same way as `normal`. */
function doesFaceContinue({ wall, bounds }: Neighbor, point: Point2, normal: Point2): boolean {
  if (!isPointInBounds(point, bounds)) return false;
  return WALL_SIDES.some(
    (side) =>
      getDotProduct(getFaceNormal(wall, side), normal) > MIN_SMOOTH_COSINE &&
      getDistanceToSegment(point, getFaceSegment(wall, side, wall.faceIntervals[side])) <
        GAP_TOLERANCE,
  );
}

/** Returns the intervals of a footprint's `segment` that have a neighbour just outside them. */
function findContacts(segment: Segment, normal: Point2, neighbors: readonly Neighbor[]) {
  const probe = {
    start: addScaledVector(segment.start, normal, GRID_STEP),
    end: addScaledVector(segment.end, normal, GRID_STEP),
  };
  const probeBounds = getSegmentBounds(probe);
  return neighbors
    .filter(({ bounds }) => doBoundsIntersect(bounds, probeBounds))
    .flatMap(({ wall, height }) =>
      findEnclosedIntervals(probe, wall.footprint).map((interval) => ({ interval, height })),
    )
    .filter(({ interval }) => isSignificant(interval))
    .sort(
      (a, b) =>
        a.interval[0] - b.interval[0] || a.interval[1] - b.interval[1] || a.height - b.height,
    );
}

/** Finds where `wall` touches `nearbyWalls`, so that they can be drawn as one body. */
export function resolveWall(wall: JoinedWall, nearbyWalls: readonly JoinedWall[]): ResolvedWall {
  const neighbors = nearbyWalls
    .filter((other) => other.id !== wall.id && areLevelsEqual(other.level, wall.level))
    .map((other) => toNeighbor(other));
  const hasSameHeight = ({ height }: { height: number }) => areLevelsEqual(height, wall.height);
  const flushNeighbors = neighbors.filter(hasSameHeight);
  const outwardSign = getSignedArea(wall.footprint) > 0 ? -1 : 1;
  const junctions: Junction[] = [];
  const seams: Segment[] = [];
  const corners: Point2[] = [];

  getSegments({ points: wall.footprint, closed: true }).forEach((segment, index) => {
    const left = getPerpendicular(getDirection(segment.start, segment.end));
    const normal = scaleVector(left, outwardSign);
    const contacts = findContacts(segment, normal, neighbors);
    if (index === 0 || index === wall.innerSegmentIndex) {
      const side = index === 0 ? "outer" : "inner";
      for (const { interval, height } of contacts) {
        const { start, end } = getSubsegment(segment, interval);
        const [a, b] = [start, end].map((point) => roundCoordinate(toWallPoint(wall, point)[0]));
        junctions.push({ side, interval: [Math.min(a, b), Math.max(a, b)], height });
      }
    }

    const fullInterval = getFullInterval(segment);
    const coveredIntervals = contacts.filter(hasSameHeight).map(({ interval }) => interval);
    const exposedIntervals = subtractIntervals(fullInterval, coveredIntervals).filter(
      isSignificant,
    );
    for (const interval of subtractIntervals(fullInterval, exposedIntervals)) {
      seams.push(getSubsegment(segment, interval));
    }
    for (const interval of exposedIntervals) {
      const { start, end } = getSubsegment(segment, interval);
      for (const point of [start, end]) {
        const isKnown = corners.some((corner) => arePointsEqual(corner, point));
        const isSmooth = flushNeighbors.some((other) => doesFaceContinue(other, point, normal));
        if (!isKnown && !isSmooth) corners.push(point);
      }
    }
  });
  return { ...wall, junctions, seams, corners };
}

/** Returns the stretch nearest to `distance` along which each of `sides` is free of other walls. */
export function getClearInterval(
  wall: ResolvedWall,
  sides: readonly WallSide[],
  distance: number,
): Interval {
  const faceInterval: Interval = [
    Math.max(...sides.map((side) => wall.faceIntervals[side][0])),
    Math.min(...sides.map((side) => wall.faceIntervals[side][1])),
  ];
  const junctionIntervals = wall.junctions
    .filter(({ side }) => sides.includes(side))
    .map(({ interval }) => interval);
  const measureGap = ([min, max]: Interval) => Math.abs(clampNumber(distance, min, max) - distance);
  const intervals = subtractIntervals(faceInterval, junctionIntervals);
  return intervals.sort((a, b) => measureGap(a) - measureGap(b))[0] ?? faceInterval;
}

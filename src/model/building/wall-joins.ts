import { expandBounds, getBounds } from "@/geometry/bounds";
import type { SegmentEnd } from "@/geometry/contour-editing";
import { findSelfIntersection } from "@/geometry/contour-intersection";
import type { Interval } from "@/geometry/interval";
import { removeRepeatedPoints } from "@/geometry/polygon";
import { intersectLines, projectOntoLine } from "@/geometry/segment";
import { GAP_TOLERANCE, POINT_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Bounds, Contour, Point2 } from "@/geometry/types";
import {
  getAngle,
  getAngleBetween,
  getCrossProduct,
  getDistance,
  getDotProduct,
  getMeanPoint,
  getMidpoint,
  roundPoint,
  scaleVector,
} from "@/geometry/vector2";

import {
  areLevelsEqual,
  getFaceNormal,
  getFaceSegment,
  getWallDirection,
  getWallLength,
  isBetweenFaces,
  toWallPoint,
  type WallSide,
} from "./wall";
import type { Wall } from "../schemas/building";

export type WallSearch = (bounds: Bounds) => readonly Wall[];

export interface WallEnd {
  readonly wall: Wall;
  readonly end: SegmentEnd;
}

/** A wall whose ends are shaped to meet its neighbours. */
export interface JoinedWall extends Wall {
  /** Its first segment is the outer face, in the direction of the wall. */
  readonly footprint: Contour;
  readonly innerSegmentIndex: number;
  /** The extent of each face along the drawn line. */
  readonly faceIntervals: Readonly<Record<WallSide, Interval>>;
}

/** The vertices of a footprint's end, from the outer face to the inner face. */
type EndShape = readonly Point2[];

/** A mitre that reaches further than this many thicknesses is bevelled. */
const MITER_LIMIT = 4;

/** Below this sine of their angle, one wall is not cut along the face of another. */
const MIN_BUTT_SINE = 0.1;

/** Returns the unit vector from the end into the wall. */
export function getEndDirection({ wall, end }: WallEnd): Point2 {
  return scaleVector(getWallDirection(wall), end === "start" ? 1 : -1);
}

function isOnEndFace({ wall, end }: WallEnd, point: Point2): boolean {
  const distance = toWallPoint(wall, point)[0] - (end === "start" ? 0 : getWallLength(wall));
  return Math.abs(distance) <= GAP_TOLERANCE && isBetweenFaces(wall, point);
}

/** Sorted, so that a join does not depend on the order in which the walls were indexed. */
function findWallsAtEnd({ wall, end }: WallEnd, searchWalls: WallSearch): Wall[] {
  return searchWalls(expandBounds(getBounds([wall[end]]), wall.thickness))
    .filter((other) => other.id !== wall.id && areLevelsEqual(other.level, wall.level))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Returns the ends that form one corner with `firstEnd`, which comes first. */
export function findCornerEnds(firstEnd: WallEnd, searchWalls: WallSearch): WallEnd[] {
  const ends = [firstEnd];
  for (const current of ends) {
    for (const wall of findWallsAtEnd(current, searchWalls)) {
      if (ends.some((other) => other.wall.id === wall.id)) continue;
      const point = current.wall[current.end];
      const end = getDistance(point, wall.start) <= getDistance(point, wall.end) ? "start" : "end";
      const reach = Math.max(wall.thickness, current.wall.thickness) + 2 * GAP_TOLERANCE;
      if (getDistance(point, wall[end]) > reach) continue;
      if (isOnEndFace(current, wall[end]) || isOnEndFace({ wall, end }, point)) {
        ends.push({ wall, end });
      }
    }
  }
  return ends;
}

function canButt(a: Wall, b: Wall): boolean {
  return Math.abs(getCrossProduct(getWallDirection(a), getWallDirection(b))) >= MIN_BUTT_SINE;
}

/** Returns the wall that `wallEnd` meets in a T-junction. */
export function findAbuttedWall(wallEnd: WallEnd, searchWalls: WallSearch): Wall | undefined {
  const point = wallEnd.wall[wallEnd.end];
  return findWallsAtEnd(wallEnd, searchWalls).find((other) => {
    const distance = toWallPoint(other, point)[0];
    const isAlongside = distance > 0 && distance < getWallLength(other);
    return isAlongside && isBetweenFaces(other, point) && canButt(wallEnd.wall, other);
  });
}

function createSquareEnd({ wall, end }: WallEnd): EndShape {
  return [getFaceSegment(wall, "outer")[end], getFaceSegment(wall, "inner")[end]];
}

/** Cuts the end along the face of `other` that it reaches first, or along the one behind that. */
function createButtEnd(wallEnd: WallEnd, other: Wall, face: "near" | "far"): EndShape {
  const isInnerNear = getDotProduct(getEndDirection(wallEnd), getFaceNormal(other, "inner")) > 0;
  const line = getFaceSegment(other, isInnerNear === (face === "near") ? "inner" : "outer");
  const outer = intersectLines(getFaceSegment(wallEnd.wall, "outer"), line);
  const inner = intersectLines(getFaceSegment(wallEnd.wall, "inner"), line);
  return outer && inner ? [outer, inner] : createSquareEnd(wallEnd);
}

/** `turn` is 1 for the side to the left of `getEndDirection`, and −1 for the side to its right. */
function getTurnSide({ wall, end }: WallEnd, turn: number): WallSide {
  const isInnerOnLeft = (wall.innerSide === "left") === (end === "start");
  return isInnerOnLeft === turn > 0 ? "inner" : "outer";
}

/** Returns where a face meets the next one around `center`, then the midpoint of any bevel. */
function joinFaces(wallEnd: WallEnd, neighbor: WallEnd, turn: number, center: Point2): Point2[] {
  const face = getFaceSegment(wallEnd.wall, getTurnSide(wallEnd, turn));
  const neighborFace = getFaceSegment(neighbor.wall, getTurnSide(neighbor, -turn));
  const angle = turn * getAngleBetween(getEndDirection(wallEnd), getEndDirection(neighbor));
  const isAcute = Math.abs(angle) < 90;
  const maxReach = MITER_LIMIT * Math.max(wallEnd.wall.thickness, neighbor.wall.thickness);
  const miter = intersectLines(face, neighborFace);
  if (miter && ((isAcute && angle > 0) || getDistance(miter, center) <= maxReach)) return [miter];
  const corner = projectOntoLine(center, face);
  if (!miter || !isAcute) return [corner];
  return [corner, getMidpoint(corner, projectOntoLine(center, neighborFace))];
}

/** `ends` includes `wallEnd`. Three or more of them share the corner like slices around its centre. */
function createMiteredEnd(wallEnd: WallEnd, ends: readonly WallEnd[]): EndShape {
  const count = ends.length;
  const sortedEnds = ends
    .slice()
    .sort((a, b) => getAngle(getEndDirection(a)) - getAngle(getEndDirection(b)));
  const index = sortedEnds.indexOf(wallEnd);
  const center = getMeanPoint(sortedEnds.map(({ wall, end }) => wall[end]));
  const [left, right] = [1, -1].map((turn) =>
    joinFaces(wallEnd, sortedEnds[(index + count + turn) % count], turn, center),
  );
  const hasCenter = count > 2 || left.length + right.length > 2;
  const points = [...right, ...(hasCenter ? [center] : []), ...left.reverse()];
  return getTurnSide(wallEnd, 1) === "inner" ? points : points.reverse();
}

function createEndShape(wallEnd: WallEnd, searchWalls: WallSearch): EndShape {
  const { wall } = wallEnd;
  const cornerEnds = findCornerEnds(wallEnd, searchWalls);
  const equalEnds = cornerEnds.filter((other) => areLevelsEqual(other.wall.height, wall.height));
  if (equalEnds.length > 1) return createMiteredEnd(wallEnd, equalEnds);

  // A mitre would show above a lower wall, so the higher wall takes the whole corner.
  const cornerWall = cornerEnds.find((other) => canButt(wall, other.wall))?.wall;
  if (cornerWall) {
    return createButtEnd(wallEnd, cornerWall, cornerWall.height > wall.height ? "near" : "far");
  }
  const abuttedWall = findAbuttedWall(wallEnd, searchWalls);
  return abuttedWall ? createButtEnd(wallEnd, abuttedWall, "near") : createSquareEnd(wallEnd);
}

function assembleWall(wall: Wall, endShapes: readonly EndShape[]): JoinedWall {
  const [start, end] = endShapes.map((points) =>
    removeRepeatedPoints({ points, closed: false }).map(roundPoint),
  );
  const measure = (point: Point2) => roundCoordinate(toWallPoint(wall, point)[0]);
  return {
    ...wall,
    footprint: [start[0], ...end, ...start.slice(1).reverse()],
    innerSegmentIndex: end.length,
    faceIntervals: {
      outer: [measure(start[0]), measure(end[0])],
      inner: [measure(start[start.length - 1]), measure(end[end.length - 1])],
    },
  };
}

function hasValidFootprint({ footprint, faceIntervals }: JoinedWall): boolean {
  return (
    Object.values(faceIntervals).every(([min, max]) => max - min > POINT_TOLERANCE) &&
    (footprint.length === 4 || !findSelfIntersection({ points: footprint, closed: true }))
  );
}

/** A wall that is too short for its joins keeps square ends. */
export function joinWall(wall: Wall, searchWalls: WallSearch): JoinedWall {
  const ends: WallEnd[] = [
    { wall, end: "start" },
    { wall, end: "end" },
  ];
  const shapes = ends.map((wallEnd) => createEndShape(wallEnd, searchWalls));
  const straightShapes = shapes.map((shape) => [shape[0], shape[shape.length - 1]]);
  for (const endShapes of [shapes, straightShapes]) {
    const joinedWall = assembleWall(wall, endShapes);
    if (hasValidFootprint(joinedWall)) return joinedWall;
  }
  return assembleWall(wall, ends.map(createSquareEnd));
}

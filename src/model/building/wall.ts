import { expandBounds, getBounds } from "@/geometry/bounds";
import type { Interval } from "@/geometry/interval";
import { GAP_TOLERANCE, PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Point2, Segment } from "@/geometry/types";
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  scaleVector,
  subtractVectors,
} from "@/geometry/vector2";

import { EditError } from "../edit-error";
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS } from "../limits";
import type { Wall } from "../schemas/building";

/** In metres. */
export const MIN_STOREY_HEIGHT = 2;

export const WALL_SIDES = ["inner", "outer"] as const;

export type WallSide = (typeof WALL_SIDES)[number];

export function assertValidThickness(thickness: number): void {
  if (thickness < MIN_WALL_THICKNESS || thickness > MAX_WALL_THICKNESS) {
    throw new EditError("thickness-out-of-range");
  }
}

export function getWallLength({ start, end }: Wall): number {
  return getDistance(start, end);
}

export function getWallDirection({ start, end }: Wall): Point2 {
  return getDirection(start, end);
}

function getInnerSign({ innerSide }: Wall): number {
  return innerSide === "left" ? 1 : -1;
}

/** Returns the unit vector that points away from the wall on `side`. */
export function getFaceNormal(wall: Wall, side: WallSide): Point2 {
  const sign = side === "inner" ? getInnerSign(wall) : -getInnerSign(wall);
  return scaleVector(getPerpendicular(getWallDirection(wall)), sign);
}

const INNER_FACE_FRACTIONS = { inner: 0, center: 0.5, outer: 1 };

/** Returns the distance of a face from the drawn line, toward the inner side. */
export function getFaceOffset({ alignment, thickness }: Wall, side: WallSide): number {
  return (INNER_FACE_FRACTIONS[alignment] - (side === "inner" ? 0 : 1)) * thickness;
}

/** Returns the distances of `point` along the drawn line, and from it toward the inner side. */
export function toWallPoint(wall: Wall, point: Point2): Point2 {
  const offset = subtractVectors(point, wall.start);
  const direction = getWallDirection(wall);
  return [
    getDotProduct(direction, offset),
    getCrossProduct(direction, offset) * getInnerSign(wall),
  ];
}

export function fromWallPoint(wall: Wall, wallPoint: Point2): Point2 {
  const direction = getWallDirection(wall);
  const leftward = wallPoint[1] * getInnerSign(wall);
  return [
    wall.start[0] + direction[0] * wallPoint[0] - direction[1] * leftward,
    wall.start[1] + direction[1] * wallPoint[0] + direction[0] * leftward,
  ];
}

/** Returns a face in plan, over an `interval` of the drawn line. */
export function getFaceSegment(
  wall: Wall,
  side: WallSide,
  interval: Interval = [0, getWallLength(wall)],
): Segment {
  const offset = getFaceOffset(wall, side);
  return {
    start: fromWallPoint(wall, [interval[0], offset]),
    end: fromWallPoint(wall, [interval[1], offset]),
  };
}

/** Returns how far `point` lies in front of a face. It is negative behind the face. */
export function getFaceClearance(wall: Wall, side: WallSide, point: Point2): number {
  const distance = toWallPoint(wall, point)[1] - getFaceOffset(wall, side);
  return side === "inner" ? distance : -distance;
}

export function getNearestSide(wall: Wall, point: Point2): WallSide {
  return getFaceClearance(wall, "inner", point) >= -wall.thickness / 2 ? "inner" : "outer";
}

/** True when `point` lies on or between the lines of the two faces. */
export function isBetweenFaces(wall: Wall, point: Point2): boolean {
  const clearance = getFaceClearance(wall, "inner", point);
  return clearance <= GAP_TOLERANCE && clearance >= -wall.thickness - GAP_TOLERANCE;
}

export function areLevelsEqual(a: number, b: number): boolean {
  return Math.abs(a - b) <= PLANE_TOLERANCE;
}

/** Two walls can join only when these bounds of theirs intersect. */
export function getJoinBounds(wall: Wall): Bounds {
  return expandBounds(getBounds([wall.start, wall.end]), 2 * wall.thickness);
}

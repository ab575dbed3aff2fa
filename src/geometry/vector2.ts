import { toDegrees, toRadians } from "./scalar";
import { POINT_TOLERANCE, roundCoordinate } from "./tolerances";
import type { Point2, ScreenPoint } from "./types";

export function addVectors(a: Point2, b: Point2): Point2 {
  return [a[0] + b[0], a[1] + b[1]];
}

export function subtractVectors(a: Point2, b: Point2): Point2 {
  return [a[0] - b[0], a[1] - b[1]];
}

export function scaleVector(vector: Point2, factor: number): Point2 {
  return [vector[0] * factor, vector[1] * factor];
}

/** Returns `point + vector × factor`. */
export function addScaledVector(point: Point2, vector: Point2, factor: number): Point2 {
  return [point[0] + vector[0] * factor, point[1] + vector[1] * factor];
}

export function getDotProduct(a: Point2, b: Point2): number {
  return a[0] * b[0] + a[1] * b[1];
}

/** Positive when `b` is counter-clockwise from `a`. */
export function getCrossProduct(a: Point2, b: Point2): number {
  return a[0] * b[1] - a[1] * b[0];
}

export function getLength(vector: Point2): number {
  return Math.sqrt(vector[0] * vector[0] + vector[1] * vector[1]);
}

export function getDistance(a: Point2, b: Point2): number {
  const deltaX = b[0] - a[0];
  const deltaY = b[1] - a[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function toPoint2({ x, y }: ScreenPoint): Point2 {
  return [x, y];
}

export function getScreenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Returns the zero vector for the zero vector. */
export function normalizeVector(vector: Point2): Point2 {
  const length = getLength(vector);
  return length === 0 ? vector : [vector[0] / length, vector[1] / length];
}

/** Returns the unit vector from `start` to `end`, or the zero vector when they are equal. */
export function getDirection(start: Point2, end: Point2): Point2 {
  const length = getDistance(start, end) || 1;
  return [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
}

/** Returns `vector` turned 90° counter-clockwise. */
export function getPerpendicular(vector: Point2): Point2 {
  return [-vector[1], vector[0]];
}

export function interpolatePoints(start: Point2, end: Point2, fraction: number): Point2 {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function getMidpoint(a: Point2, b: Point2): Point2 {
  return [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
}

export function getMeanPoint(points: readonly Point2[]): Point2 {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

/** Returns the angle of `vector` counter-clockwise from +X, in degrees from −180 to 180. */
export function getAngle(vector: Point2): number {
  return toDegrees(Math.atan2(vector[1], vector[0]));
}

/** Returns the counter-clockwise angle from `a` to `b`, in degrees from −180 to 180. */
export function getAngleBetween(a: Point2, b: Point2): number {
  return toDegrees(Math.atan2(getCrossProduct(a, b), getDotProduct(a, b)));
}

export function getUnitVector(angleDegrees: number): Point2 {
  const radians = toRadians(angleDegrees);
  return [Math.cos(radians), Math.sin(radians)];
}

export function arePointsEqual(a: Point2, b: Point2, tolerance = POINT_TOLERANCE): boolean {
  return Math.abs(a[0] - b[0]) <= tolerance && Math.abs(a[1] - b[1]) <= tolerance;
}

export function roundPoint(point: Point2): Point2 {
  return [roundCoordinate(point[0]), roundCoordinate(point[1])];
}

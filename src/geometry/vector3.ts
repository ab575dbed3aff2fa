import { PARALLEL_TOLERANCE, roundCoordinate } from "./tolerances";
import type { Point3 } from "./types";

export const WORLD_ORIGIN: Point3 = [0, 0, 0];
export const X_AXIS: Point3 = [1, 0, 0];
export const Y_AXIS: Point3 = [0, 1, 0];
export const Z_AXIS: Point3 = [0, 0, 1];

export function addVectors3(a: Point3, b: Point3): Point3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors3(a: Point3, b: Point3): Point3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector3(vector: Point3, factor: number): Point3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `point + vector × factor`. */
export function addScaledVector3(point: Point3, vector: Point3, factor: number): Point3 {
  return [
    point[0] + vector[0] * factor,
    point[1] + vector[1] * factor,
    point[2] + vector[2] * factor,
  ];
}

export function getDotProduct3(a: Point3, b: Point3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct3(a: Point3, b: Point3): Point3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength3(vector: Point3): number {
  return Math.sqrt(getDotProduct3(vector, vector));
}

export function getDistance3(a: Point3, b: Point3): number {
  return getLength3(subtractVectors3(b, a));
}

/** Returns the zero vector for the zero vector. */
export function normalizeVector3(vector: Point3): Point3 {
  const length = getLength3(vector);
  return length === 0 ? vector : [vector[0] / length, vector[1] / length, vector[2] / length];
}

export function interpolatePoints3(start: Point3, end: Point3, fraction: number): Point3 {
  return addScaledVector3(start, subtractVectors3(end, start), fraction);
}

/** `a` and `b` are unit vectors. Opposite directions count as parallel. */
export function areVectorsParallel3(a: Point3, b: Point3): boolean {
  return getLength3(getCrossProduct3(a, b)) < PARALLEL_TOLERANCE;
}

export function roundPoint3(point: Point3): Point3 {
  return [roundCoordinate(point[0]), roundCoordinate(point[1]), roundCoordinate(point[2])];
}

/** Reads the point at `pointIndex` from an array of x, y, z triples. */
export function readPoint3(positions: ArrayLike<number>, pointIndex: number): Point3 {
  const offset = pointIndex * 3;
  return [positions[offset], positions[offset + 1], positions[offset + 2]];
}

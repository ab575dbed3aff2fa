import { getFrameNormal, getFrameOrigin } from "./frame";
import { createBasisMatrix, getDeterminant4, getMatrixColumn } from "./matrix4";
import { PARALLEL_TOLERANCE, PLANE_TOLERANCE } from "./tolerances";
import type { Matrix2, Matrix4, Plane, Point2, Point3, Ray } from "./types";
import {
  addScaledVector3,
  areVectorsParallel3,
  getDotProduct3,
  normalizeVector3,
  roundPoint3,
  scaleVector3,
  subtractVectors3,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "./vector3";

export function createGroundPlane(level: number): Plane {
  return { kind: "ground", origin: roundPoint3([0, 0, level]), normal: Z_AXIS };
}

export const GROUND_PLANE = createGroundPlane(0);

/**
 * Creates the vertical plane through `point`. Its origin is its nearest point to the world's
 * origin, so equal planes have equal coordinates and `v` is the height above the ground.
 */
export function createElevationPlane(point: Point3, normal: Point3): Plane {
  const removeResidue = (value: number) => (Math.abs(value) < PARALLEL_TOLERANCE ? 0 : value);
  const unitNormal = normalizeVector3([removeResidue(normal[0]), removeResidue(normal[1]), 0]);
  const origin = roundPoint3(scaleVector3(unitNormal, getDotProduct3(point, unitNormal)));
  return { kind: "elevation", origin, normal: unitNormal };
}

/** Returns null when the unit vector `normal` is neither vertical nor horizontal. */
export function createPlane(point: Point3, normal: Point3): Plane | null {
  if (areVectorsParallel3(normal, Z_AXIS)) return createGroundPlane(point[2]);
  return Math.abs(normal[2]) < PARALLEL_TOLERANCE ? createElevationPlane(point, normal) : null;
}

/** Returns the XY plane of `frame`, facing its Z axis if vertical, or null when it is tilted. */
export function getFramePlane(frame: Matrix4): Plane | null {
  const normal = scaleVector3(getFrameNormal(frame), Math.sign(getDeterminant4(frame)));
  return createPlane(getFrameOrigin(frame), normal);
}

export function getPlaneAxes(plane: Plane): { u: Point3; v: Point3 } {
  if (plane.kind === "ground") return { u: X_AXIS, v: Y_AXIS };
  return { u: [0 - plane.normal[1], plane.normal[0], 0], v: Z_AXIS };
}

/** Returns the matrix from plane coordinates (u, v, distance along the normal) to the world. */
export function getPlaneMatrix(plane: Plane): Matrix4 {
  const { u, v } = getPlaneAxes(plane);
  return createBasisMatrix(u, v, plane.normal, plane.origin);
}

export function toWorldPoint(plane: Plane, point: Point2): Point3 {
  const { u, v } = getPlaneAxes(plane);
  const { origin } = plane;
  return [
    origin[0] + u[0] * point[0] + v[0] * point[1],
    origin[1] + u[1] * point[0] + v[1] * point[1],
    origin[2] + u[2] * point[0] + v[2] * point[1],
  ];
}

/** Projects `point` on to `plane` along its normal. */
export function toPlanePoint(plane: Plane, point: Point3): Point2 {
  return toPlaneVector(plane, subtractVectors3(point, plane.origin));
}

export function toPlaneVector(plane: Plane, vector: Point3): Point2 {
  const { u, v } = getPlaneAxes(plane);
  return [getDotProduct3(vector, u), getDotProduct3(vector, v)];
}

/** Returns the matrix that projects the XY plane of `frame` on to `plane`. */
export function getProjectionMatrix(frame: Matrix4, plane: Plane): Matrix2 {
  const x = toPlaneVector(plane, getMatrixColumn(frame, 0));
  const y = toPlaneVector(plane, getMatrixColumn(frame, 1));
  const origin = toPlanePoint(plane, getMatrixColumn(frame, 3));
  return [x[0], x[1], y[0], y[1], origin[0], origin[1]];
}

/** Positive on the side that the normal points to. */
export function getSignedDistance(plane: Plane, point: Point3): number {
  return getDotProduct3(subtractVectors3(point, plane.origin), plane.normal);
}

/** Returns the signed distance of `plane` from the world's origin, along its normal. */
export function getPlaneOffset(plane: Plane): number {
  return getDotProduct3(plane.origin, plane.normal);
}

export function offsetPlane(plane: Plane, distance: number): Plane {
  return { ...plane, origin: roundPoint3(addScaledVector3(plane.origin, plane.normal, distance)) };
}

/** True for two planes that hold the same points, whichever way they face. */
export function arePlanesCoincident(a: Plane, b: Plane): boolean {
  return (
    areVectorsParallel3(a.normal, b.normal) &&
    Math.abs(getSignedDistance(a, b.origin)) < PLANE_TOLERANCE
  );
}

/** Returns null when `ray` is parallel to the plane or points away from it. */
export function intersectRayWithPlane(
  ray: Ray,
  plane: Pick<Plane, "origin" | "normal">,
): Point3 | null {
  const approachRate = getDotProduct3(ray.direction, plane.normal);
  if (Math.abs(approachRate) < PARALLEL_TOLERANCE) return null;
  const distance =
    getDotProduct3(subtractVectors3(plane.origin, ray.origin), plane.normal) / approachRate;
  return distance < 0 ? null : addScaledVector3(ray.origin, ray.direction, distance);
}

/**
 * Returns the signed distance along `axis` of its nearest point to `ray`, or null when the two
 * are parallel.
 */
export function projectRayOntoAxis(ray: Ray, axis: Ray): number | null {
  const alignment = getDotProduct3(axis.direction, ray.direction);
  const denominator = 1 - alignment * alignment;
  if (denominator < PARALLEL_TOLERANCE) return null;
  const offset = subtractVectors3(ray.origin, axis.origin);
  return (
    (getDotProduct3(offset, axis.direction) - alignment * getDotProduct3(offset, ray.direction)) /
    denominator
  );
}

import { getMatrixColumn } from "./matrix4";
import type { Matrix4, Plane, Point2, Point3 } from "./types";
import { areVectorsParallel3, getCrossProduct3, getLength3, normalizeVector3 } from "./vector3";

// A frame is a matrix whose XY plane carries 2D content into the world.

export function transformFramePoint(frame: Matrix4, point: Point2): Point3 {
  const x = point[0];
  const y = point[1];
  return [
    frame[0] * x + frame[4] * y + frame[12],
    frame[1] * x + frame[5] * y + frame[13],
    frame[2] * x + frame[6] * y + frame[14],
  ];
}

export function getFrameOrigin(frame: Matrix4): Point3 {
  return getMatrixColumn(frame, 3);
}

export function getFrameNormal(frame: Matrix4): Point3 {
  return normalizeVector3(getCrossProduct3(getMatrixColumn(frame, 0), getMatrixColumn(frame, 1)));
}

export function isFrameParallel(frame: Matrix4, plane: Plane): boolean {
  return areVectorsParallel3(getFrameNormal(frame), plane.normal);
}

/** Returns the world lengths of the sides of a rectangle that has `size` in `frame`. */
export function getFrameSize(frame: Matrix4, size: Point2): Point2 {
  return [
    size[0] * getLength3(getMatrixColumn(frame, 0)),
    size[1] * getLength3(getMatrixColumn(frame, 1)),
  ];
}

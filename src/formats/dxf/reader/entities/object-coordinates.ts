import { createBasisMatrix, transformPoint3, transformVector3 } from "@/geometry/matrix4";
import type { Matrix4, Point3 } from "@/geometry/types";
import { getUnitVector } from "@/geometry/vector2";
import {
  getCrossProduct3,
  normalizeVector3,
  scaleVector3,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "@/geometry/vector3";

import { ABSENT, type RecordReader } from "../record-reader";

const ARBITRARY_AXIS_THRESHOLD = 1 / 64;

interface Frame {
  readonly origin: Point3;
  readonly xAxis: Point3;
  readonly yAxis: Point3;
  readonly zAxis: Point3;
}

/** Returns the entity's unit extrusion direction, and `Z_AXIS` itself when it is the default. */
export function readNormal(record: RecordReader): Point3 {
  const values = record.valuesByCode;
  if (values[210] === ABSENT && values[220] === ABSENT && values[230] === ABSENT) return Z_AXIS;
  const x = record.getNumber(210, 0);
  const y = record.getNumber(220, 0);
  const z = record.getNumber(230, 1);
  return x === 0 && y === 0 && z >= 0 ? Z_AXIS : normalizeVector3([x, y, z]);
}

/**
 * Returns the transform from the entity's object coordinate system, raised by `elevation`, to
 * its block, by DXF's arbitrary axis algorithm. Returns null for the identity.
 */
export function readObjectMatrix(record: RecordReader, elevation: number): Matrix4 | null {
  const normal = readNormal(record);
  if (normal === Z_AXIS && elevation === 0) return null;
  const isNearZAxis =
    Math.abs(normal[0]) < ARBITRARY_AXIS_THRESHOLD &&
    Math.abs(normal[1]) < ARBITRARY_AXIS_THRESHOLD;
  const xAxis = normalizeVector3(getCrossProduct3(isNearZAxis ? Y_AXIS : Z_AXIS, normal));
  const yAxis = getCrossProduct3(normal, xAxis);
  return createBasisMatrix(xAxis, yAxis, normal, scaleVector3(normal, elevation));
}

/** Converts a position and a rotation in the entity's object coordinate system to its block. */
export function readObjectFrame(
  record: RecordReader,
  origin: Point3,
  rotationDegrees: number,
): Frame {
  let xAxis = X_AXIS;
  let yAxis = Y_AXIS;
  if (rotationDegrees !== 0) {
    const direction = getUnitVector(rotationDegrees);
    xAxis = [direction[0], direction[1], 0];
    yAxis = [-direction[1], direction[0], 0];
  }
  const matrix = readObjectMatrix(record, 0);
  if (!matrix) return { origin, xAxis, yAxis, zAxis: Z_AXIS };
  return {
    origin: transformPoint3(matrix, origin),
    xAxis: transformVector3(matrix, xAxis),
    yAxis: transformVector3(matrix, yAxis),
    zAxis: transformVector3(matrix, Z_AXIS),
  };
}

import { createBasisMatrix } from "@/geometry/matrix4";
import { toRadians } from "@/geometry/scalar";
import { getCrossProduct3, getLength3, scaleVector3 } from "@/geometry/vector3";
import { VERTEX_IS_CORNER, VERTEX_STARTS_STRAIGHT_SEGMENT } from "@/model/parsed-drawing";

import type { PathBuffer } from "../path-buffer";
import type { RecordReader } from "../record-reader";
import { readNormal, readObjectMatrix } from "./object-coordinates";

export const STRAIGHT_SEGMENT_FLAGS = VERTEX_IS_CORNER | VERTEX_STARTS_STRAIGHT_SEGMENT;

const FULL_TURN = 2 * Math.PI;

/** In radians. Files round 2π to as few as four decimals. */
const FULL_TURN_TOLERANCE = 1e-4;

export function addLine(paths: PathBuffer, record: RecordReader): void {
  const startX = record.getNumber(10, 0);
  const startY = record.getNumber(20, 0);
  const startZ = record.getNumber(30, 0);
  const endX = record.getNumber(11, 0);
  const endY = record.getNumber(21, 0);
  const endZ = record.getNumber(31, 0);
  if (startX === endX && startY === endY && startZ === endZ) return;
  paths.addVertex(startX, startY, startZ, STRAIGHT_SEGMENT_FLAGS);
  paths.addVertex(endX, endY, endZ, VERTEX_IS_CORNER);
}

export function addCircle(paths: PathBuffer, record: RecordReader): void {
  addCircularEntity(paths, record, 0, FULL_TURN);
}

export function addArc(paths: PathBuffer, record: RecordReader): void {
  const startAngle = toRadians(record.getNumber(50, 0));
  addCircularEntity(paths, record, startAngle, toRadians(record.getNumber(51, 360)));
}

/** An ellipse is an arc of the unit circle, transformed by its axes. */
export function addEllipse(paths: PathBuffer, record: RecordReader): void {
  const majorAxis = record.getPoint(11);
  if (getLength3(majorAxis) === 0) return;
  const normal = readNormal(record);
  const minorAxis = scaleVector3(getCrossProduct3(normal, majorAxis), record.getNumber(40, 1));
  addArcVertices(paths, 0, 0, 1, record.getNumber(41, 0), record.getNumber(42, FULL_TURN));
  paths.transformPendingPath(createBasisMatrix(majorAxis, minorAxis, normal, record.getPoint(10)));
}

export function addSolidOutline(paths: PathBuffer, record: RecordReader): void {
  // The corners are stored in triangle strip order. A triangle repeats or omits the fourth.
  const xCodes = record.hasNumber(13) ? [10, 11, 13, 12] : [10, 11, 12];
  for (const xCode of xCodes) {
    const y = record.getNumber(xCode + 10, 0);
    paths.addVertex(record.getNumber(xCode, 0), y, 0, STRAIGHT_SEGMENT_FLAGS);
  }
  paths.addVertex(record.getNumber(10, 0), record.getNumber(20, 0), 0, VERTEX_IS_CORNER);
  applyObjectMatrix(paths, record);
}

function applyObjectMatrix(paths: PathBuffer, record: RecordReader): void {
  const matrix = readObjectMatrix(record, record.getNumber(30, 0));
  if (matrix) paths.transformPendingPath(matrix);
}

function addCircularEntity(
  paths: PathBuffer,
  record: RecordReader,
  startAngle: number,
  endAngle: number,
): void {
  const radius = Math.abs(record.getNumber(40, 0));
  if (radius === 0) return;
  const centerX = record.getNumber(10, 0);
  const centerY = record.getNumber(20, 0);
  addArcVertices(paths, centerX, centerY, radius, startAngle, endAngle);
  applyObjectMatrix(paths, record);
}

/** The arc runs counter-clockwise about (`x`, `y`). Angles are in radians. */
function addArcVertices(
  paths: PathBuffer,
  x: number,
  y: number,
  radius: number,
  startAngle: number,
  endAngle: number,
): void {
  const difference = endAngle - startAngle;
  if (Math.abs(Math.abs(difference) - FULL_TURN) < FULL_TURN_TOLERANCE) {
    paths.addCircle(x, y, radius);
    return;
  }
  const sweep = difference - FULL_TURN * Math.floor(difference / FULL_TURN);
  if (sweep === 0) return;
  const startX = x + radius * Math.cos(startAngle);
  paths.addVertex(startX, y + radius * Math.sin(startAngle), 0, VERTEX_IS_CORNER);
  paths.addArcSamples(x, y, sweep);
  const endX = x + radius * Math.cos(endAngle);
  paths.addVertex(endX, y + radius * Math.sin(endAngle), 0, VERTEX_IS_CORNER);
}

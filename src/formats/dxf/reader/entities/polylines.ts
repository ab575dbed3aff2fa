import type { Matrix4 } from "@/geometry/types";
import { VERTEX_IS_CORNER } from "@/model/parsed-drawing";

import type { PathBuffer } from "../path-buffer";
import type { RecordReader } from "../record-reader";
import { readObjectMatrix } from "./object-coordinates";
import { STRAIGHT_SEGMENT_FLAGS } from "./shapes";

/** Bits of group 70. */
const POLYLINE_IS_CLOSED = 1;
const POLYLINE_IS_3D = 8;
const POLYLINE_IS_MESH = 16 | 64;
const VERTEX_IS_SPLINE_CONTROL_POINT = 16;

/** A smaller bulge is rounding error on a straight segment. */
const MIN_BULGE = 1e-6;

/** A polyline whose segments so far are the pending path of a `PathBuffer`. */
export interface PendingPolyline {
  readonly flags: number;
  readonly matrix: Matrix4 | null;
  firstVertex: PolylineVertex | null;
  /** The start of the next segment. It is overwritten by each vertex. */
  readonly lastVertex: PolylineVertex;
}

interface PolylineVertex {
  x: number;
  y: number;
  z: number;
  /** The tangent of a quarter of the counter-clockwise sweep of the arc to the next vertex. */
  bulge: number;
}

function startPolyline(flags: number, matrix: Matrix4 | null): PendingPolyline {
  return { flags, matrix, firstVertex: null, lastVertex: { x: 0, y: 0, z: 0, bulge: 0 } };
}

export function addLightweightPolyline(paths: PathBuffer, record: RecordReader): void {
  const matrix = readObjectMatrix(record, record.getNumber(38, 0));
  const polyline = startPolyline(record.getNumber(70, 0), matrix);
  const { sequence, sequenceLength } = record;
  // Group 10 starts a vertex, and so completes the one before it.
  let x: number | null = null;
  let y = 0;
  let bulge = 0;
  for (let offset = 0; offset < sequenceLength; offset += 2) {
    const code = sequence[offset];
    if (code === 10) {
      if (x !== null) extendPolyline(paths, polyline, x, y, 0, bulge);
      x = sequence[offset + 1];
      y = bulge = 0;
    } else if (code === 20) y = sequence[offset + 1];
    else if (code === 42) bulge = sequence[offset + 1];
  }
  if (x !== null) extendPolyline(paths, polyline, x, y, 0, bulge);
  finishPolyline(paths, polyline);
}

/** Reads a POLYLINE record, whose vertices follow as records. Returns null for a mesh. */
export function readPolylineHeader(record: RecordReader): PendingPolyline | null {
  const flags = record.getNumber(70, 0);
  if (flags & POLYLINE_IS_MESH) return null;
  const matrix = flags & POLYLINE_IS_3D ? null : readObjectMatrix(record, record.getNumber(30, 0));
  return startPolyline(flags, matrix);
}

export function addPolylineVertex(
  paths: PathBuffer,
  polyline: PendingPolyline,
  record: RecordReader,
): void {
  if (record.getNumber(70, 0) & VERTEX_IS_SPLINE_CONTROL_POINT) return;
  const x = record.getNumber(10, 0);
  const y = record.getNumber(20, 0);
  const z = polyline.flags & POLYLINE_IS_3D ? record.getNumber(30, 0) : 0;
  extendPolyline(paths, polyline, x, y, z, record.getNumber(42, 0));
}

/** Call it after the last vertex. */
export function finishPolyline(paths: PathBuffer, polyline: PendingPolyline): void {
  const { flags, matrix, firstVertex, lastVertex } = polyline;
  if (!firstVertex || !paths.hasPendingPath()) return;
  if (flags & POLYLINE_IS_CLOSED) {
    extendPolyline(paths, polyline, firstVertex.x, firstVertex.y, firstVertex.z, 0);
  }
  paths.addVertex(lastVertex.x, lastVertex.y, lastVertex.z, VERTEX_IS_CORNER);
  if (matrix) paths.transformPendingPath(matrix);
}

/** Leaves out a segment of zero length. `bulge` is that of the next segment. */
function extendPolyline(
  paths: PathBuffer,
  polyline: PendingPolyline,
  x: number,
  y: number,
  z: number,
  bulge: number,
): void {
  const vertex = polyline.lastVertex;
  if (!polyline.firstVertex) {
    polyline.firstVertex = { x, y, z, bulge };
  } else if (x !== vertex.x || y !== vertex.y || z !== vertex.z) {
    const isStraight = vertex.bulge > -MIN_BULGE && vertex.bulge < MIN_BULGE;
    const flags = isStraight ? STRAIGHT_SEGMENT_FLAGS : VERTEX_IS_CORNER;
    paths.addVertex(vertex.x, vertex.y, vertex.z, flags);
    if (!isStraight) addBulgeSamples(paths, vertex, x, y);
  }
  vertex.x = x;
  vertex.y = y;
  vertex.z = z;
  vertex.bulge = bulge;
}

function addBulgeSamples(
  paths: PathBuffer,
  start: PolylineVertex,
  endX: number,
  endY: number,
): void {
  // The distance from the chord's midpoint to the centre, in chord lengths, to the left.
  const centerOffset = (1 / start.bulge - start.bulge) / 4;
  const centerX = (start.x + endX) / 2 - (endY - start.y) * centerOffset;
  const centerY = (start.y + endY) / 2 + (endX - start.x) * centerOffset;
  paths.addArcSamples(centerX, centerY, 4 * Math.atan(start.bulge));
}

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

interface PolylineVertex {
  x: number;
  y: number;
  z: number;
  /** The tangent of a quarter of the counter-clockwise sweep of the arc to the next vertex. */
  bulge: number;
}

export interface PolylineEntity {
  readonly vertices: PolylineVertex[];
  readonly flags: number;
  readonly matrix: Matrix4 | null;
}

export function addLightweightPolyline(paths: PathBuffer, record: RecordReader): void {
  const { sequence, sequenceLength } = record;
  const vertices: PolylineVertex[] = [];
  let vertex: PolylineVertex | null = null;
  for (let offset = 0; offset < sequenceLength; offset += 2) {
    const code = sequence[offset];
    const value = sequence[offset + 1];
    if (code === 10) {
      vertex = { x: value, y: 0, z: 0, bulge: 0 };
      vertices.push(vertex);
    } else if (vertex && code === 20) vertex.y = value;
    else if (vertex && code === 42) vertex.bulge = value;
  }
  const matrix = readObjectMatrix(record, record.getNumber(38, 0));
  addPolyline(paths, { vertices, flags: record.getNumber(70, 0), matrix });
}

/** Reads a POLYLINE record, whose vertices follow as records. Returns null for a mesh. */
export function readPolylineHeader(record: RecordReader): PolylineEntity | null {
  const flags = record.getNumber(70, 0);
  if (flags & POLYLINE_IS_MESH) return null;
  const matrix = flags & POLYLINE_IS_3D ? null : readObjectMatrix(record, record.getNumber(30, 0));
  return { vertices: [], flags, matrix };
}

export function addPolylineVertex(polyline: PolylineEntity, record: RecordReader): void {
  if (record.getNumber(70, 0) & VERTEX_IS_SPLINE_CONTROL_POINT) return;
  polyline.vertices.push({
    x: record.getNumber(10, 0),
    y: record.getNumber(20, 0),
    z: polyline.flags & POLYLINE_IS_3D ? record.getNumber(30, 0) : 0,
    bulge: record.getNumber(42, 0),
  });
}

/** Leaves out segments of zero length. */
export function addPolyline(paths: PathBuffer, { vertices, flags, matrix }: PolylineEntity): void {
  const vertexCount = vertices.length;
  const segmentCount = flags & POLYLINE_IS_CLOSED ? vertexCount : vertexCount - 1;
  let lastVertex: PolylineVertex | null = null;
  for (let index = 0; index < segmentCount; index++) {
    const start = vertices[index];
    const end = vertices[(index + 1) % vertexCount];
    if (start.x === end.x && start.y === end.y && start.z === end.z) continue;
    const isStraight = start.bulge > -MIN_BULGE && start.bulge < MIN_BULGE;
    paths.addVertex(
      start.x,
      start.y,
      start.z,
      isStraight ? STRAIGHT_SEGMENT_FLAGS : VERTEX_IS_CORNER,
    );
    if (!isStraight) addBulgeSamples(paths, start, end);
    lastVertex = end;
  }
  if (!lastVertex) return;
  paths.addVertex(lastVertex.x, lastVertex.y, lastVertex.z, VERTEX_IS_CORNER);
  if (matrix) paths.transformPendingPath(matrix);
}

function addBulgeSamples(paths: PathBuffer, start: PolylineVertex, end: PolylineVertex): void {
  // The distance from the chord's midpoint to the centre, in chord lengths, to the left.
  const centerOffset = (1 / start.bulge - start.bulge) / 4;
  const centerX = (start.x + end.x) / 2 - (end.y - start.y) * centerOffset;
  const centerY = (start.y + end.y) / 2 + (end.x - start.x) * centerOffset;
  paths.addArcSamples(centerX, centerY, 4 * Math.atan(start.bulge));
}

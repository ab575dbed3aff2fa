import Flatbush from "flatbush";

import { doBoundsIntersect } from "@/geometry/bounds";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Bounds, Point3 } from "@/geometry/types";
import { getCrossProduct3, readPoint3, subtractVectors3 } from "@/geometry/vector3";

import type { MeshProjection } from "./project-mesh";
import { getMaxKeptZ, OUTLINE_TOLERANCE } from "./view-space";

/** The function `value + slopeX × (x − originX) + slopeY × (y − originY)`. */
export interface LinearField {
  readonly originX: number;
  readonly originY: number;
  readonly value: number;
  readonly slopeX: number;
  readonly slopeY: number;
}

/** A triangle in view space that hides what is behind it. */
export interface OccludingFace extends Bounds {
  /** The distance inward from each of its three sides. */
  readonly sides: readonly LinearField[];
  readonly z: LinearField;
  /** The part of the face with a greater z is cut away. */
  readonly maxKeptZ: number;
}

type FaceSearch = (bounds: Bounds) => OccludingFace[];

/** Up to this many faces, a scan is faster than an index. */
const MAX_SCANNED_FACE_COUNT = 24;

/** Cut faces are placed this far in front of the cut plane, so they also hide what lies on it. */
const CUT_FACE_OFFSET_METERS = 1;

const searchByProjection = new WeakMap<MeshProjection, FaceSearch>();

export function evaluateField(field: LinearField, x: number, y: number): number {
  return field.value + field.slopeX * (x - field.originX) + field.slopeY * (y - field.originY);
}

export function subtractFields(a: LinearField, b: LinearField): LinearField {
  const { originX, originY } = a;
  const value = a.value - evaluateField(b, originX, originY);
  return { originX, originY, value, slopeX: a.slopeX - b.slopeX, slopeY: a.slopeY - b.slopeY };
}

function createSideField(start: Point3, end: Point3): LinearField {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  return {
    originX: start[0],
    originY: start[1],
    value: 0,
    slopeX: -deltaY / length,
    slopeY: deltaX / length,
  };
}

function createFace(a: Point3, b: Point3, c: Point3, maxKeptZ: number): OccludingFace {
  const normal = getCrossProduct3(subtractVectors3(b, a), subtractVectors3(c, a));
  const slopeX = -normal[0] / normal[2];
  const slopeY = -normal[1] / normal[2];
  return {
    minX: Math.min(a[0], b[0], c[0]) - OUTLINE_TOLERANCE,
    minY: Math.min(a[1], b[1], c[1]) - OUTLINE_TOLERANCE,
    maxX: Math.max(a[0], b[0], c[0]) + OUTLINE_TOLERANCE,
    maxY: Math.max(a[1], b[1], c[1]) + OUTLINE_TOLERANCE,
    sides: [createSideField(a, b), createSideField(b, c), createSideField(c, a)],
    z: { originX: a[0], originY: a[1], value: a[2], slopeX, slopeY },
    maxKeptZ,
  };
}

function createFaces({
  cutPolygons,
  frontTriangles,
  cutDistance,
}: MeshProjection): OccludingFace[] {
  const faces: OccludingFace[] = [];
  const cutZ = cutDistance + CUT_FACE_OFFSET_METERS;
  for (const polygon of cutPolygons) {
    const { coordinates, indices } = triangulatePolygon(polygon);
    const points = indices.map((index): Point3 => [
      coordinates[index * 2],
      coordinates[index * 2 + 1],
      cutZ,
    ]);
    for (let index = 0; index < points.length; index += 3) {
      faces.push(createFace(points[index], points[index + 1], points[index + 2], Infinity));
    }
  }
  const maxKeptZ = getMaxKeptZ(cutDistance);
  for (let index = 0; index < frontTriangles.length / 3; index += 3) {
    const a = readPoint3(frontTriangles, index);
    const b = readPoint3(frontTriangles, index + 1);
    const c = readPoint3(frontTriangles, index + 2);
    faces.push(createFace(a, b, c, maxKeptZ));
  }
  return faces;
}

function createFaceSearch(faces: readonly OccludingFace[]): FaceSearch {
  if (faces.length <= MAX_SCANNED_FACE_COUNT) {
    return (bounds) => faces.filter((face) => doBoundsIntersect(face, bounds));
  }
  const faceIndex = new Flatbush(faces.length);
  for (const face of faces) faceIndex.add(face.minX, face.minY, face.maxX, face.maxY);
  faceIndex.finish();
  return ({ minX, minY, maxX, maxY }) =>
    faceIndex.search(minX, minY, maxX, maxY).map((index) => faces[index]);
}

/** Returns the front and cut faces of `projection` near `bounds`. They are indexed on first use. */
export function findOccludingFaces(projection: MeshProjection, bounds: Bounds): OccludingFace[] {
  let search = searchByProjection.get(projection);
  if (!search) {
    search = createFaceSearch(createFaces(projection));
    searchByProjection.set(projection, search);
  }
  return search(bounds);
}

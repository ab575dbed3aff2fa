import { subtractIntervals } from "@/geometry/interval";
import { findOverlapIntervals, getFullInterval, getSubsegment } from "@/geometry/segment-intervals";
import { PARALLEL_TOLERANCE, PLANE_TOLERANCE, POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Segment } from "@/geometry/types";
import { arePointsEqual, interpolatePoints } from "@/geometry/vector2";

import type { ProjectedEdge } from "./coincident-edges";
import {
  evaluateField,
  findOccludingFaces,
  type LinearField,
  type OccludingFace,
  subtractFields,
} from "./occluding-faces";
import type { MeshProjection } from "./project-mesh";

/** The part of a line that lies in a triangle. */
interface Chord extends Segment {
  /** False when it only runs along the triangle's outline. */
  readonly isInterior: boolean;
}

/** Grows along the line where `gap` is zero. */
function getLinePosition(gap: LinearField, point: Point2): number {
  return (point[0] - gap.originX) * gap.slopeY - (point[1] - gap.originY) * gap.slopeX;
}

/** Returns where `gap` is zero in `face`, in the order of `getLinePosition`. */
function findChord({ sides }: OccludingFace, gap: LinearField): Chord | null {
  const values = sides.map(({ originX, originY }) => {
    const value = evaluateField(gap, originX, originY);
    return Math.abs(value) < POINT_TOLERANCE ? 0 : value;
  });
  if (values[0] * values[1] > 0 && values[0] * values[2] > 0) return null;
  const vertices = sides.map(({ originX, originY }): Point2 => [originX, originY]);
  const crossings = values.flatMap((value, index) => {
    const nextIndex = (index + 1) % 3;
    if (value * values[nextIndex] >= 0) return [];
    return [
      interpolatePoints(vertices[index], vertices[nextIndex], value / (value - values[nextIndex])),
    ];
  });
  const ends = crossings
    .concat(vertices.filter((_, index) => values[index] === 0))
    .sort((a, b) => getLinePosition(gap, a) - getLinePosition(gap, b));
  return ends.length === 2
    ? { start: ends[0], end: ends[1], isInterior: crossings.length > 0 }
    : null;
}

function intersectFaces(a: OccludingFace, b: OccludingFace): Chord | null {
  const gap = subtractFields(a.z, b.z);
  if (Math.abs(gap.slopeX) + Math.abs(gap.slopeY) < PARALLEL_TOLERANCE) return null;
  const first = findChord(a, gap);
  const second = first && findChord(b, gap);
  if (!second) return null;
  const isBefore = (point: Point2, other: Point2) =>
    getLinePosition(gap, point) < getLinePosition(gap, other);
  const start = isBefore(first.start, second.start) ? second.start : first.start;
  const end = isBefore(first.end, second.end) ? first.end : second.end;
  if (!isBefore(start, end) || arePointsEqual(start, end, PLANE_TOLERANCE)) return null;
  return { start, end, isInterior: first.isInterior && second.isInterior };
}

/** Returns the part of `segment`, which lies on `face`, that is behind the cut. */
function createEdges(segment: Segment, { z, maxKeptZ }: OccludingFace): ProjectedEdge[] {
  const [far, near] = [segment.start, segment.end]
    .map((point) => ({ point, z: evaluateField(z, point[0], point[1]) }))
    .sort((a, b) => a.z - b.z);
  if (far.z > maxKeptZ) return [];
  const fraction = near.z > maxKeptZ ? (maxKeptZ - far.z) / (near.z - far.z) : 1;
  const end = interpolatePoints(far.point, near.point, fraction);
  return [{ start: far.point, end, startZ: far.z, endZ: Math.min(near.z, maxKeptZ) }];
}

/** Returns the lines, which neither mesh has, along which the front faces of two bodies cross. */
export function findIntersectionEdges(a: MeshProjection, b: MeshProjection): ProjectedEdge[] {
  /** Where the bodies only touch, one of them already has an edge. */
  function removeExistingEdges(chord: Chord): Segment[] {
    if (chord.isInterior) return [chord];
    const overlaps = findOverlapIntervals(chord, a.edges.concat(b.edges), PLANE_TOLERANCE);
    return subtractIntervals(getFullInterval(chord), overlaps).map((interval) =>
      getSubsegment(chord, interval),
    );
  }

  const edges: ProjectedEdge[] = [];
  for (const face of findOccludingFaces(a, b.bounds)) {
    for (const otherFace of findOccludingFaces(b, face)) {
      const chord = intersectFaces(face, otherFace);
      if (!chord) continue;
      for (const segment of removeExistingEdges(chord)) edges.push(...createEdges(segment, face));
    }
  }
  return edges;
}

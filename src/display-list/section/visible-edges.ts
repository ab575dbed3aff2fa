import { doBoundsIntersect, expandBounds, getBounds, isPointInBounds } from "@/geometry/bounds";
import type { Interval } from "@/geometry/interval";
import { getSegmentBounds } from "@/geometry/segment";
import { chainSegments } from "@/geometry/segment-chaining";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Polyline } from "@/geometry/types";
import {
  addScaledVector,
  getDirection,
  getDistance,
  getMidpoint,
  getPerpendicular,
  interpolatePoints,
} from "@/geometry/vector2";

import type { ProjectedEdge } from "./coincident-edges";
import { evaluateField, findOccludingFaces, type OccludingFace } from "./occluding-faces";
import type { MeshProjection } from "./project-mesh";
import { OUTLINE_TOLERANCE } from "./view-space";

/** The part of an edge behind one face, as fractions of the edge's length. */
interface HiddenRange {
  from: number;
  to: number;
  /** When the edge runs along a side of the face: 1 if the face is to its left, −1 if to its right. */
  faceSide: number;
}

/** Narrows `range` to where a linear function along the edge is not negative. False when empty. */
function narrowRange(range: HiddenRange, startValue: number, endValue: number): boolean {
  if (startValue >= 0 && endValue >= 0) return true;
  if (startValue <= 0 && endValue <= 0) return false;
  const root = startValue / (startValue - endValue);
  if (startValue < 0 && root > range.from) range.from = root;
  if (endValue < 0 && root < range.to) range.to = root;
  return range.from < range.to;
}

function findHiddenRange(edge: ProjectedEdge, face: OccludingFace): HiddenRange | null {
  const startX = edge.start[0];
  const startY = edge.start[1];
  const endX = edge.end[0];
  const endY = edge.end[1];
  const faceStartZ = evaluateField(face.z, startX, startY);
  const faceEndZ = evaluateField(face.z, endX, endY);
  const startGap = faceStartZ - edge.startZ;
  const endGap = faceEndZ - edge.endZ;
  if (startGap <= PLANE_TOLERANCE && endGap <= PLANE_TOLERANCE) return null;

  const range = { from: 0, to: 1, faceSide: 0 };
  for (let index = 0; index < 3; index++) {
    const side = face.sides[index];
    const startDistance = evaluateField(side, startX, startY);
    const endDistance = evaluateField(side, endX, endY);
    if (startDistance > OUTLINE_TOLERANCE || endDistance > OUTLINE_TOLERANCE) {
      if (!narrowRange(range, startDistance, endDistance)) return null;
    } else if (startDistance < -OUTLINE_TOLERANCE || endDistance < -OUTLINE_TOLERANCE) {
      return null;
    } else {
      range.faceSide = (endX - startX) * side.slopeY > (endY - startY) * side.slopeX ? 1 : -1;
    }
  }
  const isHidden =
    narrowRange(range, startGap, endGap) &&
    narrowRange(range, face.maxKeptZ - faceStartZ, face.maxKeptZ - faceEndZ);
  return isHidden ? range : null;
}

function isPointCovered(projection: MeshProjection, point: Point2): boolean {
  return (
    isPointInBounds(point, projection.bounds) &&
    findOccludingFaces(projection, getBounds([point])).some((face) =>
      face.sides.every((side) => evaluateField(side, point[0], point[1]) >= 0),
    )
  );
}

/** True when `projection` lies on one `side` of `edge` only: 1 is its left, and −1 its right. */
function isBodyOnSide({ start, end }: ProjectedEdge, projection: MeshProjection, side: number) {
  const midpoint = getMidpoint(start, end);
  const left = getPerpendicular(getDirection(start, end));
  return (
    isPointCovered(projection, addScaledVector(midpoint, left, side * PLANE_TOLERANCE)) &&
    !isPointCovered(projection, addScaledVector(midpoint, left, -side * PLANE_TOLERANCE))
  );
}

/** Returns `intervals` without `range`, and without what is then no longer than `minLength`. */
function subtractRange(
  intervals: readonly Interval[],
  { from, to }: HiddenRange,
  minLength: number,
): Interval[] {
  const remainingIntervals: Interval[] = [];
  for (let index = 0; index < intervals.length; index++) {
    const min = intervals[index][0];
    const max = intervals[index][1];
    if (from - min > minLength) remainingIntervals.push([min, from < max ? from : max]);
    if (max - to > minLength) remainingIntervals.push([to > min ? to : min, max]);
  }
  return remainingIntervals;
}

/** Returns fractions of the edge's length. It stops at the face that hides the last of the edge. */
function findVisibleIntervals(
  edge: ProjectedEdge,
  projection: MeshProjection,
  occluders: readonly MeshProjection[],
): Interval[] {
  const minFraction = PLANE_TOLERANCE / getDistance(edge.start, edge.end);
  if (minFraction >= 1) return [];
  const bounds = expandBounds(getSegmentBounds(edge), OUTLINE_TOLERANCE);
  let intervals: Interval[] = [[0, 1]];
  for (let occluderIndex = 0; occluderIndex < occluders.length; occluderIndex++) {
    const occluder = occluders[occluderIndex];
    if (occluder.nearestZ <= edge.startZ + PLANE_TOLERANCE) continue;
    if (!doBoundsIntersect(bounds, occluder.bounds)) continue;
    const faces = findOccludingFaces(occluder, bounds);
    for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
      const range = findHiddenRange(edge, faces[faceIndex]);
      if (!range) continue;
      // A neighbour that only touches the outline from outside hides none of it.
      const isAlongNeighbor = range.faceSide !== 0 && occluder !== projection;
      if (isAlongNeighbor && isBodyOnSide(edge, projection, -range.faceSide)) continue;
      intervals = subtractRange(intervals, range, minFraction);
      if (intervals.length === 0) return intervals;
    }
  }
  return intervals;
}

/**
 * Returns the edges of `projection` that no nearer face hides, without those on its own cut
 * outline. `occluders` are the projections whose bounds overlap it, for the same plane and cut.
 * `extraEdges` are further lines on its surface.
 */
export function findVisibleParts(
  projection: MeshProjection,
  occluders: readonly MeshProjection[],
  extraEdges: readonly ProjectedEdge[] = [],
): ProjectedEdge[] {
  // A hidden edge needs no further test, so the cheapest occluders come first: a wall before the
  // sofa behind it, and of equal ones the mesh itself, which hides most of its own back edges.
  const orderedOccluders = (projection.isSelfOcclusionResolved ? [] : [projection])
    .concat(occluders.filter((other) => other !== projection))
    .sort((a, b) => a.frontTriangles.length - b.frontTriangles.length);

  const visibleParts: ProjectedEdge[] = [];
  for (const edge of projection.edges.concat(extraEdges)) {
    const { start, end, startZ, endZ } = edge;
    for (const interval of findVisibleIntervals(edge, projection, orderedOccluders)) {
      visibleParts.push({
        start: interpolatePoints(start, end, interval[0]),
        end: interval[1] === 1 ? end : interpolatePoints(start, end, interval[1]),
        startZ: startZ + (endZ - startZ) * interval[0],
        endZ: startZ + (endZ - startZ) * interval[1],
      });
    }
  }
  return visibleParts;
}

/** Returns the result of `findVisibleParts`, joined into polylines. */
export function findVisibleEdges(...parameters: Parameters<typeof findVisibleParts>): Polyline[] {
  return chainSegments(findVisibleParts(...parameters));
}

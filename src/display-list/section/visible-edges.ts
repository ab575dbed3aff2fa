import { doBoundsIntersect, expandBounds, getBounds } from "@/geometry/bounds";
import { getSegmentBounds } from "@/geometry/segment";
import { chainSegments } from "@/geometry/segment-chaining";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Polyline, Segment } from "@/geometry/types";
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
  return findOccludingFaces(projection, getBounds([point])).some((face) =>
    face.sides.every((side) => evaluateField(side, point[0], point[1]) >= 0),
  );
}

/** 1 when `projection` lies only to the left of `edge`, −1 when only to its right, otherwise 0. */
function getBodySide({ start, end }: ProjectedEdge, projection: MeshProjection): number {
  const midpoint = getMidpoint(start, end);
  const left = getPerpendicular(getDirection(start, end));
  const isOnLeft = isPointCovered(projection, addScaledVector(midpoint, left, PLANE_TOLERANCE));
  const isOnRight = isPointCovered(projection, addScaledVector(midpoint, left, -PLANE_TOLERANCE));
  return Number(isOnLeft) - Number(isOnRight);
}

function findHiddenRanges(
  edge: ProjectedEdge,
  projection: MeshProjection,
  occluders: readonly MeshProjection[],
): HiddenRange[] {
  const bounds = expandBounds(getSegmentBounds(edge), OUTLINE_TOLERANCE);
  const ranges: HiddenRange[] = [];
  let bodySide: number | undefined;
  for (let occluderIndex = 0; occluderIndex < occluders.length; occluderIndex++) {
    const occluder = occluders[occluderIndex];
    if (occluder.nearestZ <= edge.startZ + PLANE_TOLERANCE) continue;
    if (!doBoundsIntersect(bounds, occluder.bounds)) continue;
    const faces = findOccludingFaces(occluder, bounds);
    for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
      const range = findHiddenRange(edge, faces[faceIndex]);
      if (!range) continue;
      if (range.faceSide !== 0 && occluder !== projection) {
        // A neighbour that only touches the outline from outside hides none of it.
        bodySide ??= getBodySide(edge, projection);
        if (range.faceSide === -bodySide) continue;
      }
      if (range.from === 0 && range.to === 1) return [range];
      ranges.push(range);
    }
  }
  return ranges;
}

function appendVisibleParts(
  parts: Segment[],
  { start, end }: ProjectedEdge,
  hiddenRanges: HiddenRange[],
): void {
  const minFraction = PLANE_TOLERANCE / getDistance(start, end);
  let from = 0;
  for (const range of hiddenRanges.sort((a, b) => a.from - b.from)) {
    if (range.from - from > minFraction) {
      parts.push({
        start: interpolatePoints(start, end, from),
        end: interpolatePoints(start, end, range.from),
      });
    }
    from = Math.max(from, range.to);
  }
  if (1 - from > minFraction) parts.push({ start: interpolatePoints(start, end, from), end });
}

/**
 * Returns the edges of `projection` that no nearer face hides, without those on its own cut
 * outline. `occluders` are the projections whose bounds overlap it, for the same plane and cut.
 */
export function findVisibleEdges(
  projection: MeshProjection,
  occluders: readonly MeshProjection[],
): Polyline[] {
  // A hidden edge needs no further test, so the cheapest occluders come first: a wall before the
  // sofa behind it, and of equal ones the mesh itself, which hides most of its own back edges.
  const orderedOccluders = [projection]
    .concat(occluders.filter((other) => other !== projection))
    .sort((a, b) => a.frontTriangles.length - b.frontTriangles.length);

  const visibleParts: Segment[] = [];
  for (const edge of projection.edges) {
    appendVisibleParts(visibleParts, edge, findHiddenRanges(edge, projection, orderedOccluders));
  }
  return chainSegments(visibleParts);
}

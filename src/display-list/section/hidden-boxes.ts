import { getBounds, getBoundsCorners } from "@/geometry/bounds";
import { transformBounds3 } from "@/geometry/bounds3";
import { clipToHalfPlane } from "@/geometry/contour-clipping";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Bounds3, Contour, Plane, Point2 } from "@/geometry/types";

import { evaluateField, findOccludingFaces, type OccludingFace } from "./occluding-faces";
import type { MeshProjection } from "./project-mesh";
import { getViewMatrix, OUTLINE_TOLERANCE } from "./view-space";

/** A box in view space. */
export interface ViewBox {
  readonly bounds: Bounds;
  readonly nearestZ: number;
}

/** Beyond this many uncovered pieces, the test would cost more than it can save. */
const MAX_PIECE_COUNT = 64;

export function getViewBox(worldBounds: Bounds3, plane: Plane): ViewBox {
  const { min, max } = transformBounds3(getViewMatrix(plane), worldBounds);
  return { bounds: { minX: min[0], minY: min[1], maxX: max[0], maxY: max[1] }, nearestZ: max[2] };
}

/** Returns the convex pieces of the convex `contour`, which lies at `z`, that `face` leaves visible. */
function subtractFace(contour: Contour, z: number, face: OccludingFace): Contour[] {
  // The face hides the points at which none of these is negative.
  const conditions = [
    (point: Point2) => evaluateField(face.z, point[0], point[1]) - z - 2 * PLANE_TOLERANCE,
    (point: Point2) => face.maxKeptZ - evaluateField(face.z, point[0], point[1]),
    ...face.sides.map(
      (side) => (point: Point2) => evaluateField(side, point[0], point[1]) + OUTLINE_TOLERANCE,
    ),
  ];
  const pieces: Contour[] = [];
  let hiddenPart = contour;
  for (const getMargin of conditions) {
    pieces.push(clipToHalfPlane(hiddenPart, (point) => -getMargin(point)));
    hiddenPart = clipToHalfPlane(hiddenPart, getMargin);
    if (hiddenPart.length === 0) return [contour];
  }
  return pieces.filter((piece) => piece.length > 0);
}

/** True only when the faces of `occluders` together hide all of `box`. */
export function isBoxHidden(box: ViewBox, occluders: readonly MeshProjection[]): boolean {
  const nearerOccluders = occluders
    .filter((occluder) => occluder.nearestZ > box.nearestZ)
    .sort((a, b) => a.frontTriangles.length - b.frontTriangles.length);
  let pieces: Contour[] = [getBoundsCorners(box.bounds)];
  for (const occluder of nearerOccluders) {
    for (const face of findOccludingFaces(occluder, getBounds(pieces.flat()))) {
      pieces = pieces.flatMap((piece) => subtractFace(piece, box.nearestZ, face));
      if (pieces.length === 0) return true;
      if (pieces.length > MAX_PIECE_COUNT) return false;
    }
  }
  return false;
}

import { getBounds, getBoundsArea } from "@/geometry/bounds";
import { getConvexHull } from "@/geometry/convex-hull";
import { PLANE_TOLERANCE, POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Plane, Point2 } from "@/geometry/types";

import type { Envelope } from "../envelope";
import {
  findOccludingFaces,
  type LinearField,
  type OccludingFace,
  subtractFields,
} from "./occluding-faces";
import type { MeshProjection } from "./project-mesh";
import { OUTLINE_TOLERANCE } from "./view-space";

/** An envelope in the view space of an elevation. */
export interface ViewBox extends Bounds {
  /** The x and z of the envelope's points. */
  readonly points: readonly Point2[];
  readonly nearestZ: number;
  readonly farthestZ: number;
}

/** The x and y of each vertex of a convex polygon. */
type Fragment = readonly number[];

/** Beyond this many uncovered fragments, the test would cost more than it can save. */
const MAX_FRAGMENT_COUNT = 64;

export function getViewBox(envelope: Envelope, { origin, normal }: Plane): ViewBox {
  const points = envelope.points.map((point): Point2 => {
    const x = point[0] - origin[0];
    const y = point[1] - origin[1];
    return [y * normal[0] - x * normal[1], x * normal[0] + y * normal[1]];
  });
  const { minX, minY: farthestZ, maxX, maxY: nearestZ } = getBounds(points);
  const minY = envelope.bottom - origin[2];
  const maxY = envelope.top - origin[2];
  return { minX, minY, maxX, maxY, points, nearestZ, farthestZ };
}

/**
 * Returns the part of `fragment` where `field` is at least `threshold`, or null when there is none.
 * Appends the other part to `remainders`.
 */
function splitFragment(
  fragment: Fragment,
  field: LinearField,
  threshold: number,
  remainders: Fragment[],
): Fragment | null {
  const { originX, originY, slopeX, slopeY } = field;
  const value = field.value - threshold;
  const { length } = fragment;
  let insideCount = 0;
  for (let offset = 0; offset < length; offset += 2) {
    if (
      value + slopeX * (fragment[offset] - originX) + slopeY * (fragment[offset + 1] - originY) >=
      0
    )
      insideCount++;
  }
  if (insideCount === 0) return null;
  if (insideCount * 2 === length) return fragment;

  const inside: number[] = [];
  const outside: number[] = [];
  let previousX = fragment[length - 2];
  let previousY = fragment[length - 1];
  let previousMargin = value + slopeX * (previousX - originX) + slopeY * (previousY - originY);
  for (let offset = 0; offset < length; offset += 2) {
    const x = fragment[offset];
    const y = fragment[offset + 1];
    const margin = value + slopeX * (x - originX) + slopeY * (y - originY);
    if (margin >= 0 !== previousMargin >= 0) {
      const fraction = previousMargin / (previousMargin - margin);
      const crossingX = previousX + (x - previousX) * fraction;
      const crossingY = previousY + (y - previousY) * fraction;
      inside.push(crossingX, crossingY);
      outside.push(crossingX, crossingY);
    }
    (margin >= 0 ? inside : outside).push(x, y);
    previousX = x;
    previousY = y;
    previousMargin = margin;
  }
  remainders.push(outside);
  return inside;
}

/** Returns what `face` leaves visible of `fragments`, whose z is `depth`. */
function subtractFace(
  fragments: readonly Fragment[],
  depth: LinearField,
  face: OccludingFace,
): Fragment[] {
  const { originX, originY, value, slopeX, slopeY } = face.z;
  const gap = subtractFields(face.z, depth);
  const negatedZ = { originX, originY, value: -value, slopeX: -slopeX, slopeY: -slopeY };
  const remainders: Fragment[] = [];
  for (let index = 0; index < fragments.length; index++) {
    const remainderCount = remainders.length;
    let hiddenPart: Fragment | null = fragments[index];
    for (let sideIndex = 0; hiddenPart && sideIndex < 3; sideIndex++) {
      hiddenPart = splitFragment(hiddenPart, face.sides[sideIndex], -OUTLINE_TOLERANCE, remainders);
    }
    hiddenPart &&= splitFragment(hiddenPart, gap, 2 * PLANE_TOLERANCE, remainders);
    hiddenPart &&= splitFragment(hiddenPart, negatedZ, -face.maxKeptZ, remainders);
    if (hiddenPart) continue;
    // A fragment of which nothing is hidden stays whole.
    remainders.length = remainderCount;
    remainders.push(fragments[index]);
  }
  return remainders;
}

/** True when `occluders` hide the upright rectangle that fills `bounds` and whose z is `depth`. */
function isSideHidden(bounds: Bounds, depth: LinearField, occluders: readonly MeshProjection[]) {
  const { minX, minY, maxX, maxY } = bounds;
  let fragments: Fragment[] = [[minX, minY, maxX, minY, maxX, maxY, minX, maxY]];
  for (const occluder of occluders) {
    const faces = findOccludingFaces(occluder, bounds).sort(
      (a, b) => getBoundsArea(b) - getBoundsArea(a),
    );
    for (let index = 0; index < faces.length; index++) {
      fragments = subtractFace(fragments, depth, faces[index]);
      if (fragments.length === 0) return true;
      if (fragments.length > MAX_FRAGMENT_COUNT) return false;
    }
  }
  return false;
}

/** True only when the faces of `occluders` together hide all of `box`. */
export function isBoxHidden(box: ViewBox, occluders: readonly MeshProjection[]): boolean {
  const { minY, maxY } = box;
  if (occluders.length === 0 || box.maxX - box.minX < PLANE_TOLERANCE) return false;
  const orderedOccluders = occluders
    .slice()
    .sort((a, b) => a.frontTriangles.length - b.frontTriangles.length);
  const hull = getConvexHull(box.points.flatMap((point) => [point[0], point[1], 0]));
  // The hull is counter-clockwise, so its sides that face the viewer run from right to left.
  return hull.every((right, index) => {
    const left = hull[(index + 1) % hull.length];
    if (right[0] - left[0] < POINT_TOLERANCE) return true;
    const slopeX = (right[1] - left[1]) / (right[0] - left[0]);
    const depth = { originX: left[0], originY: 0, value: left[1], slopeX, slopeY: 0 };
    return isSideHidden({ minX: left[0], minY, maxX: right[0], maxY }, depth, orderedOccluders);
  });
}

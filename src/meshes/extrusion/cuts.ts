import { containsBounds, doBoundsIntersect, expandBounds, getBounds } from "@/geometry/bounds";
import { findContourContact } from "@/geometry/contour-intersection";
import { invertMatrix2, multiplyMatrices2, transformPoints2 } from "@/geometry/matrix2";
import { isPointInContour } from "@/geometry/polygon";
import { clampNumber } from "@/geometry/scalar";
import { clipSegmentToBounds } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { PLANE_TOLERANCE, POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Contour, Point2, Segment } from "@/geometry/types";

import {
  getSideFaceLayout,
  isSameFace,
  type Prism,
  type SideFace,
  type SideFaceLayout,
} from "./prism";

/** An opening from one side face through to the parallel face behind it. */
export interface SideCut extends SideFace {
  /**
   * Points of (distance from the segment's start, height above the profile's plane), in metres
   * after scaling. It may reach the bottom and the top of the face.
   */
  readonly contour: Contour;
}

export type CutFailure =
  "no-parallel-face" | "outside-face" | "outside-opposite-face" | "overlaps-cut";

export interface FittedCut extends SideCut {
  readonly layout: SideFaceLayout;
  /** Of `contour`. */
  readonly bounds: Bounds;
  /** The same opening on the parallel face, in that face's coordinates. */
  readonly opposite: SideCut;
  /** The distance between the two faces, in metres. */
  readonly depth: number;
  /** The rectangle of the profile that the cut passes through. */
  readonly footprint: Contour;
}

export type CutFit =
  | { readonly fits: true; readonly cut: FittedCut }
  | { readonly fits: false; readonly reason: CutFailure };

/** The part of a face behind a cut, as (distance along the cut's face, distance outward from it). */
interface FaceBehind extends SideFace, Segment {
  readonly minDepth: number;
  readonly maxDepth: number;
}

/** Returns the rectangle of the profile behind the part of a face from `start` to `end`. */
export function getFootprint(
  layout: SideFaceLayout,
  start: number,
  end: number,
  depth: number,
): Contour {
  return transformPoints2(layout.profileMatrix, createRectangle([start, 0], [end, -depth]));
}

/** Returns the parts of the prism's faces that lie behind `bounds` on a face, nearest first. */
function findFacesBehind(prism: Prism, layout: SideFaceLayout, bounds: Bounds): FaceBehind[] {
  const toFace = invertMatrix2(layout.profileMatrix);
  const minX = bounds.minX - POINT_TOLERANCE;
  const maxX = bounds.maxX + POINT_TOLERANCE;
  const sweptBounds = { minX, maxX, minY: -Infinity, maxY: -PLANE_TOLERANCE };
  const faces: FaceBehind[] = [];
  prism.rings.forEach((ring, ringIndex) => {
    const points = transformPoints2(toFace, ring.points);
    for (let segmentIndex = 0; segmentIndex < points.length; segmentIndex++) {
      const start = points[segmentIndex];
      const end = points[(segmentIndex + 1) % points.length];
      if ((start[0] < minX && end[0] < minX) || (start[0] > maxX && end[0] > maxX)) continue;
      const part = clipSegmentToBounds({ start, end }, sweptBounds);
      if (!part) continue;
      const minDepth = -Math.max(part.start[1], part.end[1]);
      const maxDepth = -Math.min(part.start[1], part.end[1]);
      faces.push({ ringIndex, segmentIndex, start: part.start, end: part.end, minDepth, maxDepth });
    }
  });
  return faces.sort((a, b) => a.minDepth - b.minDepth);
}

function fitCut(prism: Prism, cut: SideCut): FittedCut | CutFailure {
  const { ringIndex, segmentIndex } = cut;
  if (!prism.rings[ringIndex]?.points[segmentIndex]) return "outside-face";
  const layout = getSideFaceLayout(prism, cut);
  const faceBounds = { minX: 0, minY: prism.bottom, maxX: layout.length, maxY: prism.top };
  if (!containsBounds(expandBounds(faceBounds, PLANE_TOLERANCE), getBounds(cut.contour))) {
    return "outside-face";
  }
  const contour = cut.contour.map((point): Point2 => [
    clampNumber(point[0], 0, layout.length),
    clampNumber(point[1], prism.bottom, prism.top),
  ]);
  const bounds = getBounds(contour);

  const faces = findFacesBehind(prism, layout, bounds);
  const parallelFace = faces.find(
    (face) =>
      face.maxDepth - face.minDepth <= POINT_TOLERANCE &&
      Math.abs(face.end[0] - face.start[0]) > PLANE_TOLERANCE,
  );
  if (!parallelFace) return "no-parallel-face";
  const depth = (parallelFace.minDepth + parallelFace.maxDepth) / 2;
  const coveredWidth = Math.abs(parallelFace.end[0] - parallelFace.start[0]);
  const isObstructed = faces[0].minDepth < depth - PLANE_TOLERANCE;
  if (isObstructed || coveredWidth < bounds.maxX - bounds.minX) return "outside-opposite-face";

  const toOpposite = multiplyMatrices2(
    invertMatrix2(getSideFaceLayout(prism, parallelFace).profileMatrix),
    layout.profileMatrix,
  );
  const oppositeOffset = toOpposite[4] - toOpposite[2] * depth;
  const opposite = {
    ringIndex: parallelFace.ringIndex,
    segmentIndex: parallelFace.segmentIndex,
    contour: transformPoints2([toOpposite[0], 0, 0, 1, oppositeOffset, 0], contour),
  };
  const footprint = getFootprint(layout, bounds.minX, bounds.maxX, depth);
  return { ringIndex, segmentIndex, contour, layout, bounds, opposite, depth, footprint };
}

function doContoursMeet(a: Contour, b: Contour): boolean {
  if (!doBoundsIntersect(expandBounds(getBounds(a), POINT_TOLERANCE), getBounds(b))) return false;
  return (
    isPointInContour(a[0], b) || isPointInContour(b[0], a) || findContourContact(a, b) !== null
  );
}

function doCutsMeet(a: FittedCut, b: FittedCut): boolean {
  if (isSameFace(a, b)) return doContoursMeet(a.contour, b.contour);
  if (isSameFace(a, b.opposite)) return doContoursMeet(a.contour, b.opposite.contour);
  const doHeightsOverlap = a.bounds.minY <= b.bounds.maxY && b.bounds.minY <= a.bounds.maxY;
  return doHeightsOverlap && doContoursMeet(a.footprint, b.footprint);
}

/**
 * For each of `cuts`, finds the parallel face behind it or the reason that it does not fit. Of two
 * cuts that overlap or touch, the later one does not fit.
 */
export function fitCuts(prism: Prism, cuts: readonly SideCut[]): CutFit[] {
  const fittedCuts: FittedCut[] = [];
  return cuts.map((sideCut) => {
    const cut = fitCut(prism, sideCut);
    if (typeof cut === "string") return { fits: false, reason: cut };
    if (fittedCuts.some((other) => doCutsMeet(cut, other))) {
      return { fits: false, reason: "overlaps-cut" };
    }
    fittedCuts.push(cut);
    return { fits: true, cut };
  });
}

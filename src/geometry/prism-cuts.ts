import { containsBounds, doBoundsIntersect, expandBounds, getBounds } from "./bounds";
import { findContourContact } from "./contour-intersection";
import { invertMatrix2, multiplyMatrices2, transformPoint2, transformPoints2 } from "./matrix2";
import { isPointInContour } from "./polygon";
import {
  getSideFaceLayout,
  isSameFace,
  type Prism,
  type SideFace,
  type SideFaceLayout,
} from "./prism";
import { clampNumber } from "./scalar";
import { clipSegmentToBounds } from "./segment";
import { PLANE_TOLERANCE, POINT_TOLERANCE } from "./tolerances";
import type { Bounds, Contour, Matrix2, Point2 } from "./types";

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

export interface PlacedCut extends SideCut {
  readonly layout: SideFaceLayout;
}

export interface FittedCut extends PlacedCut {
  /** Of `contour`. */
  readonly bounds: Bounds;
  /** The same opening on the parallel face, in that face's coordinates. */
  readonly opposite: PlacedCut;
  /** The mean distance between the two faces, in metres. */
  readonly depth: number;
  /** The rectangle of the profile that the cut passes through. */
  readonly footprint: Contour;
  /** Of `footprint`, with a margin so that those of two touching cuts intersect. */
  readonly footprintBounds: Bounds;
}

type CutFit =
  | { readonly fits: true; readonly cut: FittedCut }
  | { readonly fits: false; readonly reason: CutFailure };

/** The profile in the axes of one face: (distance along the face, distance outward). */
interface FaceView {
  /** From the coordinates of the prism's rings. */
  readonly matrix: Matrix2;
  readonly rings: readonly Contour[];
}

/** The part of a face that lies behind a cut. Lengths are in the axes of the cut's own face. */
interface FaceBehind extends SideFace {
  readonly width: number;
  readonly minDepth: number;
  readonly maxDepth: number;
}

/** Faces count as parallel up to this slope, because a surveyed or rounded wall is not exact. */
const MAX_FACE_SLOPE = 0.01;

/** Returns the part of the profile that a cut passes through between two of its vertices. */
export function getFootprint(
  front: PlacedCut,
  back: PlacedCut,
  startIndex: number,
  endIndex: number,
): Contour {
  const getCorner = ({ layout, contour }: PlacedCut, index: number) =>
    transformPoint2(layout.profileMatrix, [contour[index][0], 0]);
  return [
    getCorner(front, startIndex),
    getCorner(front, endIndex),
    getCorner(back, endIndex),
    getCorner(back, startIndex),
  ];
}

/** The side faces of one prism. Each is worked out once, for all of the cuts on it. */
class PrismFaces {
  private readonly layoutsByRing: SideFaceLayout[][];
  private readonly viewsByRing: FaceView[][];

  constructor(readonly prism: Prism) {
    this.layoutsByRing = prism.rings.map(() => []);
    this.viewsByRing = prism.rings.map(() => []);
  }

  getLayout(face: SideFace): SideFaceLayout {
    const layouts = this.layoutsByRing[face.ringIndex];
    return (layouts[face.segmentIndex] ??= getSideFaceLayout(this.prism, face));
  }

  getView(face: SideFace): FaceView {
    return (this.viewsByRing[face.ringIndex][face.segmentIndex] ??= this.createView(face));
  }

  private createView(face: SideFace): FaceView {
    const matrix = invertMatrix2(this.getLayout(face).profileMatrix);
    return { matrix, rings: this.prism.rings.map((ring) => transformPoints2(matrix, ring.points)) };
  }
}

/** Projects `cut` along the normal of its own face on to `face`. */
function projectCut(prismFaces: PrismFaces, cut: PlacedCut, face: SideFace): PlacedCut {
  const layout = prismFaces.getLayout(face);
  const toCutFace = multiplyMatrices2(prismFaces.getView(cut).matrix, layout.profileMatrix);
  const contour = cut.contour.map((point): Point2 => [
    (point[0] - toCutFace[4]) / toCutFace[0],
    point[1],
  ]);
  return { ringIndex: face.ringIndex, segmentIndex: face.segmentIndex, contour, layout };
}

/** Returns the parts of the prism's faces that lie behind `bounds` on a face, nearest first. */
function findFacesBehind(view: FaceView, bounds: Bounds): FaceBehind[] {
  const minX = bounds.minX - POINT_TOLERANCE;
  const maxX = bounds.maxX + POINT_TOLERANCE;
  const sweptBounds = { minX, maxX, minY: -Infinity, maxY: -PLANE_TOLERANCE };
  const faces: FaceBehind[] = [];
  view.rings.forEach((points, ringIndex) => {
    for (let segmentIndex = 0; segmentIndex < points.length; segmentIndex++) {
      const start = points[segmentIndex];
      const end = points[(segmentIndex + 1) % points.length];
      if ((start[0] < minX && end[0] < minX) || (start[0] > maxX && end[0] > maxX)) continue;
      if (start[1] > sweptBounds.maxY && end[1] > sweptBounds.maxY) continue;
      const part = clipSegmentToBounds({ start, end }, sweptBounds);
      if (!part) continue;
      const minDepth = -Math.max(part.start[1], part.end[1]);
      const maxDepth = -Math.min(part.start[1], part.end[1]);
      faces.push({
        ringIndex,
        segmentIndex,
        width: Math.abs(part.end[0] - part.start[0]),
        minDepth,
        maxDepth,
      });
    }
  });
  return faces.sort((a, b) => a.minDepth - b.minDepth);
}

function fitCut(prismFaces: PrismFaces, cut: SideCut): FittedCut | CutFailure {
  const { prism } = prismFaces;
  const { ringIndex, segmentIndex } = cut;
  if (!prism.rings[ringIndex]?.points[segmentIndex]) return "outside-face";
  const layout = prismFaces.getLayout(cut);
  const faceBounds = { minX: 0, minY: prism.bottom, maxX: layout.length, maxY: prism.top };
  if (!containsBounds(expandBounds(faceBounds, PLANE_TOLERANCE), getBounds(cut.contour))) {
    return "outside-face";
  }
  const contour = cut.contour.map((point): Point2 => [
    clampNumber(point[0], 0, layout.length),
    clampNumber(point[1], prism.bottom, prism.top),
  ]);
  const bounds = getBounds(contour);

  const faces = findFacesBehind(prismFaces.getView(cut), bounds);
  const parallelFace = faces.find(
    (face) =>
      face.width > PLANE_TOLERANCE && face.maxDepth - face.minDepth <= MAX_FACE_SLOPE * face.width,
  );
  if (!parallelFace) return "no-parallel-face";
  const depth = (parallelFace.minDepth + parallelFace.maxDepth) / 2;
  const isObstructed = faces[0].minDepth < parallelFace.minDepth - PLANE_TOLERANCE;
  if (isObstructed || parallelFace.width < bounds.maxX - bounds.minX)
    return "outside-opposite-face";

  const front = { ringIndex, segmentIndex, contour, layout };
  const opposite = projectCut(prismFaces, front, parallelFace);
  const findVertexAt = (distance: number) => contour.findIndex((point) => point[0] === distance);
  const footprint = getFootprint(
    front,
    opposite,
    findVertexAt(bounds.minX),
    findVertexAt(bounds.maxX),
  );
  const footprintBounds = expandBounds(getBounds(footprint), POINT_TOLERANCE);
  return {
    ringIndex,
    segmentIndex,
    contour,
    layout,
    bounds,
    opposite,
    depth,
    footprint,
    footprintBounds,
  };
}

function doContoursMeet(a: Contour, b: Contour): boolean {
  return (
    isPointInContour(a[0], b) || isPointInContour(b[0], a) || findContourContact(a, b) !== null
  );
}

function doCutsMeet(a: FittedCut, b: FittedCut): boolean {
  if (!doBoundsIntersect(a.footprintBounds, b.footprintBounds)) return false;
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
  const prismFaces = new PrismFaces(prism);
  const fittedCuts: FittedCut[] = [];
  return cuts.map((sideCut) => {
    const cut = fitCut(prismFaces, sideCut);
    if (typeof cut === "string") return { fits: false, reason: cut };
    if (fittedCuts.some((other) => doCutsMeet(cut, other))) {
      return { fits: false, reason: "overlaps-cut" };
    }
    fittedCuts.push(cut);
    return { fits: true, cut };
  });
}

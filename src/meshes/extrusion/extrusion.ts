import { getBoundsCorners } from "@/geometry/bounds";
import { getPositionBounds } from "@/geometry/bounds3";
import { transformFramePoint } from "@/geometry/frame";
import { subtractInnerContours } from "@/geometry/inner-subtraction";
import { createBasisMatrix, getMatrixColumn, transformPoint3 } from "@/geometry/matrix4";
import { getPolygonContours } from "@/geometry/polygon";
import {
  createPrism,
  createRing,
  type ExtrusionShape,
  type Prism,
  type SideFace,
} from "@/geometry/prism";
import {
  fitCuts,
  type FittedCut,
  getFootprint,
  type PlacedCut,
  type SideCut,
} from "@/geometry/prism-cuts";
import { triangulateRectangleRow } from "@/geometry/rectangle-row";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import { triangulatePolygon, type Triangulation } from "@/geometry/triangulation";
import type { Bounds, Contour, Matrix2, Point3 } from "@/geometry/types";
import { getDotProduct3, scaleVector3, subtractVectors3 } from "@/geometry/vector3";

import { type EdgePath, flattenEdgePaths } from "../line-mesh";
import type { ElementMesh, Finish } from "../types";
import {
  createSideStrip,
  getSideUvMatrix,
  getTextureOrigin,
  type SideStrip,
  writeSideQuads,
} from "./side-strip";
import { createFlatPart, type FlatFace, type SurfacePart, writeSurfaces } from "./surface-writer";

interface SideFinish extends SideFace {
  readonly finish: Finish;
}

interface Extrusion extends ExtrusionShape {
  /** Of the two caps, the reveals, and every side face that is not in `sideFinishes`. */
  readonly finish: Finish;
  /** Replaces `finish` on the top cap. */
  readonly topFinish?: Finish;
  readonly sideFinishes?: readonly SideFinish[];
  /** A cut that does not fit is left out. `fitCuts` gives the reason. */
  readonly cuts?: readonly SideCut[];
}

/** The inputs that every face shares, and the output so far. */
interface ExtrusionBuild {
  readonly prism: Prism;
  /** One for each ring of `prism`. */
  readonly strips: readonly SideStrip[];
  readonly cuts: readonly FittedCut[];
  readonly finish: Finish;
  readonly sideFinishes: readonly SideFinish[];
  readonly textureOrigin: Point3;
  readonly parts: SurfacePart[];
  readonly edgePaths: EdgePath[];
}

function isSideAtHeight(contour: Contour, sideIndex: number, height: number): boolean {
  return (
    Math.abs(contour[sideIndex][1] - height) < POINT_TOLERANCE &&
    Math.abs(contour[(sideIndex + 1) % contour.length][1] - height) < POINT_TOLERANCE
  );
}

/** Returns the placement of the top cap when `facing` is 1, and of the bottom cap when it is −1. */
function getCapPlacement(
  { prism, textureOrigin }: ExtrusionBuild,
  height: number,
  facing: number,
): Omit<FlatFace, "triangulation"> {
  const xAxis = getMatrixColumn(prism.frame, 0);
  const yAxis = getMatrixColumn(prism.frame, 1);
  const outward = scaleVector3(getMatrixColumn(prism.frame, 2), facing);
  const origin = transformPoint3(prism.frame, [0, 0, height]);
  const frame = createBasisMatrix(xAxis, yAxis, outward, origin);
  const offset = subtractVectors3(origin, textureOrigin);
  const uvMatrix: Matrix2 = [
    facing,
    0,
    0,
    1,
    getDotProduct3(offset, xAxis) * facing,
    getDotProduct3(offset, yAxis),
  ];

  return { frame, uvMatrix };
}

/** Returns the rectangles of the cap at `height` that cuts remove, such as a door's threshold. */
function findCapGaps(cuts: readonly FittedCut[], height: number): Contour[] {
  const gaps: Contour[] = [];
  for (const cut of cuts) {
    const { contour, opposite } = cut;
    for (let index = 0; index < contour.length; index++) {
      if (!isSideAtHeight(contour, index, height)) continue;
      gaps.push(getFootprint(cut, opposite, index, (index + 1) % contour.length));
    }
  }
  return gaps;
}

function addCaps(build: ExtrusionBuild, topFinish = build.finish): void {
  const { prism, parts, edgePaths } = build;
  const contours = prism.rings.map((ring) => ring.points);
  const profile = { boundary: contours[0], holes: contours.slice(1) };
  let triangulation: Triangulation | undefined;
  for (const facing of [1, -1]) {
    const height = facing > 0 ? prism.top : prism.bottom;
    const finish = facing > 0 ? topFinish : build.finish;
    const { frame, uvMatrix } = getCapPlacement(build, height, facing);
    const gaps = findCapGaps(build.cuts, height);
    if (gaps.length === 0) {
      triangulation ??= triangulatePolygon(profile);
      parts.push(createFlatPart({ triangulation, frame, uvMatrix }, finish));
      for (const strip of build.strips)
        edgePaths.push(facing > 0 ? strip.topPoints : strip.bottomPoints);
      continue;
    }
    for (const piece of subtractInnerContours(profile, gaps)) {
      parts.push(
        createFlatPart({ triangulation: triangulatePolygon(piece), frame, uvMatrix }, finish),
      );
      for (const contour of getPolygonContours(piece)) {
        const points = contour.map((point) => transformFramePoint(frame, point));
        edgePaths.push(points.concat([points[0]]));
      }
    }
  }
}

function createQuadsPart(
  strip: SideStrip,
  segmentIndices: readonly number[],
  finish: Finish,
): SurfacePart {
  return {
    finish,
    maxVertexCount: segmentIndices.length * 4,
    maxIndexCount: segmentIndices.length * 6,
    write: (writer) => writeSideQuads(writer, strip, segmentIndices),
  };
}

function triangulateCutFace(bounds: Bounds, contours: readonly Contour[]): Triangulation[] {
  const rowTriangulation = triangulateRectangleRow(bounds, contours);
  if (rowTriangulation) return [rowTriangulation];
  const face = { boundary: getBoundsCorners(bounds), holes: [] };
  return subtractInnerContours(face, contours).map(triangulatePolygon);
}

/** Adds one side face less `faceCuts`, which all lie on it. */
function addCutFace(
  build: ExtrusionBuild,
  strip: SideStrip,
  faceCuts: readonly PlacedCut[],
  finish: Finish,
): void {
  const { bottom, top } = build.prism;
  const { length, frame } = faceCuts[0].layout;
  const uvMatrix = getSideUvMatrix(strip, faceCuts[0].segmentIndex, bottom);
  const bounds = { minX: 0, minY: bottom, maxX: length, maxY: top };
  const contours = faceCuts.map((cut) => cut.contour);
  for (const triangulation of triangulateCutFace(bounds, contours)) {
    build.parts.push(createFlatPart({ triangulation, frame, uvMatrix }, finish));
  }
}

function addSides(build: ExtrusionBuild, ringIndex: number): void {
  const strip = build.strips[ringIndex];
  const { bottomPoints, topPoints, cornerFlags } = strip;
  const isOnRing = (face: SideFace) => face.ringIndex === ringIndex;
  const cuts = build.cuts.flatMap((cut) => [cut, cut.opposite]).filter(isOnRing);
  const sideFinishes = build.sideFinishes.filter(isOnRing);
  const ownPartIndices = new Set([...cuts, ...sideFinishes].map((face) => face.segmentIndex));
  for (const index of ownPartIndices) {
    const isOnSegment = (face: SideFace) => face.segmentIndex === index;
    const faceCuts = cuts.filter(isOnSegment);
    const finish = sideFinishes.find(isOnSegment)?.finish ?? build.finish;
    if (faceCuts.length > 0) addCutFace(build, strip, faceCuts, finish);
    else build.parts.push(createQuadsPart(strip, [index], finish));
  }

  const plainIndices: number[] = [];
  for (let index = 0; index < cornerFlags.length; index++) {
    if (!ownPartIndices.has(index)) plainIndices.push(index);
    if (cornerFlags[index]) build.edgePaths.push([bottomPoints[index], topPoints[index]]);
  }
  build.parts.push(createQuadsPart(strip, plainIndices, build.finish));
}

/** The reveals are the sides of the cut's contour, extruded through the body and facing inward. */
function addReveals(build: ExtrusionBuild, cut: FittedCut): void {
  const { ringIndex, contour, layout, depth, opposite } = cut;
  const { prism, edgePaths } = build;
  // A face's frame is left-handed on a ring of negative winding, which swaps inside and outside.
  const ring = createRing(contour, prism.rings[ringIndex].winding > 0 ? "hole" : "boundary");
  const backPoints = opposite.contour.map((point) =>
    transformFramePoint(opposite.layout.frame, point),
  );
  const strip = createSideStrip(
    { frame: layout.frame, bottom: -depth, top: 0 },
    ring,
    build.textureOrigin,
  );
  // The opposite face may be slightly out of parallel, and the reveals have to end exactly on it.
  strip.bottomPoints = backPoints.concat([backPoints[0]]);
  const isOnCap = contour.map(
    (_, index) =>
      isSideAtHeight(contour, index, prism.bottom) || isSideAtHeight(contour, index, prism.top),
  );
  const revealIndices: number[] = [];
  for (let index = 0; index < contour.length; index++) {
    if (isOnCap[index]) continue;
    revealIndices.push(index);
    const backPoint = strip.bottomPoints[index];
    const frontPoint = strip.topPoints[index];
    edgePaths.push(
      [backPoint, strip.bottomPoints[index + 1]],
      [frontPoint, strip.topPoints[index + 1]],
    );
    const startsOnCap = isOnCap[(index + contour.length - 1) % contour.length];
    if (strip.cornerFlags[index] && !startsOnCap) edgePaths.push([backPoint, frontPoint]);
  }
  build.parts.push(createQuadsPart(strip, revealIndices, build.finish));
}

/**
 * Builds a closed mesh with one surface per finish. Texture coordinates are metres in each face's
 * own axes, and continue around each ring with one seam, at its first vertex.
 */
export function buildExtrusion(extrusion: Extrusion): ElementMesh {
  const prism = createPrism(extrusion);
  const textureOrigin = getTextureOrigin(prism);
  const build: ExtrusionBuild = {
    prism,
    strips: prism.rings.map((ring) => createSideStrip(prism, ring, textureOrigin)),
    cuts: fitCuts(prism, extrusion.cuts ?? []).flatMap((fit) => (fit.fits ? [fit.cut] : [])),
    finish: extrusion.finish,
    sideFinishes: extrusion.sideFinishes ?? [],
    textureOrigin,
    parts: [],
    edgePaths: [],
  };
  addCaps(build, extrusion.topFinish);
  prism.rings.forEach((_, ringIndex) => addSides(build, ringIndex));
  for (const cut of build.cuts) addReveals(build, cut);

  const edges = flattenEdgePaths(build.edgePaths);
  // Without cuts, the outer ring alone gives the bounds, from far fewer points than `edges`.
  const { bottomPoints, topPoints } = build.strips[0];
  return {
    surfaces: writeSurfaces(build.parts),
    edges,
    lines: [],
    bounds: getPositionBounds(
      build.cuts.length > 0 ? edges : flattenEdgePaths([bottomPoints, topPoints]),
    ),
  };
}

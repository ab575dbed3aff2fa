import { getPositionBounds } from "@/geometry/bounds3";
import { createBasisMatrix, getMatrixColumn, transformPoint3 } from "@/geometry/matrix4";
import { getPolygonContours } from "@/geometry/polygon";
import { subtractInnerContours } from "@/geometry/polygon-assembly";
import { getSegments } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Matrix2, Point3, Segment } from "@/geometry/types";
import {
  addScaledVector3,
  getDotProduct3,
  scaleVector3,
  subtractVectors3,
} from "@/geometry/vector3";

import type { ElementMesh, Finish } from "../types";
import { fitCuts, type FittedCut, getFootprint, type SideCut } from "./cuts";
import {
  createPrism,
  createRing,
  type ExtrusionShape,
  getSideFaceLayout,
  type Prism,
  type SideFace,
} from "./prism";
import {
  createSideStrip,
  getSideUvMatrix,
  getTextureOrigin,
  type SideStrip,
  writeSideQuads,
} from "./side-strip";
import { createFlatPart, type SurfacePart, writeSurfaces } from "./surface-writer";

export interface SideFinish extends SideFace {
  readonly finish: Finish;
}

export interface Extrusion extends ExtrusionShape {
  /** Of the two caps, the reveals, and every side face that is not in `sideFinishes`. */
  readonly finish: Finish;
  readonly sideFinishes?: readonly SideFinish[];
  /** A cut that does not fit is left out. `fitCuts` gives the reason. */
  readonly cuts?: readonly SideCut[];
}

/** The inputs that every face shares, and the output so far. */
interface ExtrusionBuild {
  readonly prism: Prism;
  readonly cuts: readonly FittedCut[];
  readonly finish: Finish;
  readonly sideFinishes: readonly SideFinish[];
  readonly textureOrigin: Point3;
  readonly parts: SurfacePart[];
  /** The start and the end of each edge. */
  readonly edgePoints: Point3[];
}

function isSegmentAtHeight({ start, end }: Segment, height: number): boolean {
  return (
    Math.abs(start[1] - height) < POINT_TOLERANCE && Math.abs(end[1] - height) < POINT_TOLERANCE
  );
}

/** Adds the top cap when `facing` is 1 and the bottom cap when it is −1. */
function addCap(build: ExtrusionBuild, facing: 1 | -1): void {
  const { prism, edgePoints } = build;
  const height = facing > 0 ? prism.top : prism.bottom;
  const xAxis = getMatrixColumn(prism.frame, 0);
  const yAxis = getMatrixColumn(prism.frame, 1);
  const outward = scaleVector3(getMatrixColumn(prism.frame, 2), facing);
  const origin = transformPoint3(prism.frame, [0, 0, height]);
  const frame = createBasisMatrix(xAxis, yAxis, outward, origin);
  const offset = subtractVectors3(origin, build.textureOrigin);
  const uvMatrix: Matrix2 = [
    facing,
    0,
    0,
    1,
    getDotProduct3(offset, xAxis) * facing,
    getDotProduct3(offset, yAxis),
  ];

  const contours = prism.rings.map((ring) => ring.points);
  const gaps = build.cuts.flatMap(({ contour, layout, depth }) =>
    getSegments({ points: contour, closed: true })
      .filter((segment) => isSegmentAtHeight(segment, height))
      .map(({ start, end }) => getFootprint(layout, start[0], end[0], depth)),
  );
  const profile = { boundary: contours[0], holes: contours.slice(1) };
  for (const polygon of subtractInnerContours(profile, gaps)) {
    const triangulation = triangulatePolygon(polygon);
    build.parts.push(createFlatPart({ triangulation, frame, uvMatrix }, build.finish));
    for (const contour of getPolygonContours(polygon)) {
      const points = contour.map((point) => transformPoint3(frame, [point[0], point[1], 0]));
      for (let index = 0; index < points.length; index++) {
        edgePoints.push(points[index], points[(index + 1) % points.length]);
      }
    }
  }
}

function getTopPoint(strip: SideStrip, vertexIndex: number): Point3 {
  return addScaledVector3(strip.bottomPoints[vertexIndex], strip.direction, strip.height);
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

/** Adds one side face less `faceCuts`, which all lie on it. */
function addCutFace(
  build: ExtrusionBuild,
  strip: SideStrip,
  faceCuts: readonly SideCut[],
  finish: Finish,
): void {
  const { bottom, top } = build.prism;
  const { length, frame } = getSideFaceLayout(build.prism, faceCuts[0]);
  const uvMatrix = getSideUvMatrix(strip, faceCuts[0].segmentIndex, bottom);
  const face = { boundary: createRectangle([0, bottom], [length, top]), holes: [] };
  const contours = faceCuts.map((cut) => cut.contour);
  for (const polygon of subtractInnerContours(face, contours)) {
    const triangulation = triangulatePolygon(polygon);
    build.parts.push(createFlatPart({ triangulation, frame, uvMatrix }, finish));
  }
}

/** Returns a sparse array of the `faces` of one ring, by segment index. */
function groupBySegment<Face extends SideFace>(
  faces: readonly Face[],
  ringIndex: number,
): (Face[] | undefined)[] {
  const groups: Face[][] = [];
  for (const face of faces) {
    if (face.ringIndex === ringIndex) (groups[face.segmentIndex] ??= []).push(face);
  }
  return groups;
}

function addSides(build: ExtrusionBuild, ringIndex: number): void {
  const strip = createSideStrip(build.prism, build.prism.rings[ringIndex], build.textureOrigin);
  const cutsBySegment = groupBySegment(
    build.cuts.flatMap((cut) => [cut, cut.opposite]),
    ringIndex,
  );
  const finishesBySegment = groupBySegment(build.sideFinishes, ringIndex);
  const plainIndices: number[] = [];
  for (let index = 0; index < strip.normals.length; index++) {
    const faceCuts = cutsBySegment[index];
    const ownFinish = finishesBySegment[index]?.[0].finish;
    if (faceCuts) addCutFace(build, strip, faceCuts, ownFinish ?? build.finish);
    else if (ownFinish) build.parts.push(createQuadsPart(strip, [index], ownFinish));
    else plainIndices.push(index);
    if (strip.cornerFlags[index]) {
      build.edgePoints.push(strip.bottomPoints[index], getTopPoint(strip, index));
    }
  }
  build.parts.push(createQuadsPart(strip, plainIndices, build.finish));
}

/** The reveals are the sides of the cut's contour, extruded through the body and facing inward. */
function addReveals(build: ExtrusionBuild, { contour, layout, depth }: FittedCut): void {
  const { prism, edgePoints } = build;
  const profile = { boundary: contour, holes: [] };
  const cutPrism = createPrism({ profile, height: -depth, frame: layout.frame });
  const ring = createRing(cutPrism.rings[0].points, "hole");
  const strip = createSideStrip(cutPrism, ring, build.textureOrigin);
  const isOnCap = getSegments({ points: contour, closed: true }).map(
    (segment) => isSegmentAtHeight(segment, prism.bottom) || isSegmentAtHeight(segment, prism.top),
  );
  const revealIndices: number[] = [];
  for (let index = 0; index < contour.length; index++) {
    if (isOnCap[index]) continue;
    revealIndices.push(index);
    const backPoint = strip.bottomPoints[index];
    const frontPoint = getTopPoint(strip, index);
    edgePoints.push(backPoint, strip.bottomPoints[index + 1]);
    edgePoints.push(frontPoint, getTopPoint(strip, index + 1));
    const startsOnCap = isOnCap[(index + contour.length - 1) % contour.length];
    if (strip.cornerFlags[index] && !startsOnCap) edgePoints.push(backPoint, frontPoint);
  }
  build.parts.push(createQuadsPart(strip, revealIndices, build.finish));
}

function flattenPoints(points: readonly Point3[]): Float64Array {
  const coordinates = new Float64Array(points.length * 3);
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    coordinates[index * 3] = point[0];
    coordinates[index * 3 + 1] = point[1];
    coordinates[index * 3 + 2] = point[2];
  }
  return coordinates;
}

/**
 * Builds a closed mesh with one surface per finish. Texture coordinates are metres in each face's
 * own axes, and continue around each ring with one seam, at its first vertex.
 */
export function buildExtrusion(extrusion: Extrusion): ElementMesh {
  const prism = createPrism(extrusion);
  const build: ExtrusionBuild = {
    prism,
    cuts: fitCuts(prism, extrusion.cuts ?? []).flatMap((fit) => (fit.fits ? [fit.cut] : [])),
    finish: extrusion.finish,
    sideFinishes: extrusion.sideFinishes ?? [],
    textureOrigin: getTextureOrigin(prism),
    parts: [],
    edgePoints: [],
  };
  addCap(build, 1);
  addCap(build, -1);
  prism.rings.forEach((_, ringIndex) => addSides(build, ringIndex));
  for (const cut of build.cuts) addReveals(build, cut);

  const edges = flattenPoints(build.edgePoints);
  return {
    surfaces: writeSurfaces(build.parts),
    edges,
    lines: [],
    bounds: getPositionBounds(edges),
  };
}

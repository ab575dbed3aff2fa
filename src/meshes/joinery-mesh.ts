import { getBounds } from "@/geometry/bounds";
import {
  createCenteredInterval,
  getIntervalCenter,
  getIntervalLength,
  insetInterval,
  type Interval,
} from "@/geometry/interval";
import { createBasisMatrix, createTranslation } from "@/geometry/matrix4";
import { offsetPolyline } from "@/geometry/offset";
import { subtractPolygons } from "@/geometry/polygon-boolean";
import { getSegments, intersectSegments } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Contour, Matrix4, Point2, Polygon, Segment } from "@/geometry/types";
import { X_AXIS, Y_AXIS } from "@/geometry/vector3";
import {
  ARCHITRAVE_MARGIN,
  DOOR_LEAF_THICKNESS,
  type DoorOperation,
  getFrameWidth,
  getWindowLayout,
} from "@/model/building/opening-shapes";
import { createCylinder } from "@/model/furniture/primitives";
import { memoizeByValue } from "@/model/memoize-by-value";

import { buildExtrusion } from "./extrusion/extrusion";
import { buildLoftMesh } from "./loft-mesh";
import { mergeShellMeshes, transformShellMesh } from "./mesh-assembly";
import type { ElementMesh, Surface } from "./types";

/** An opening's own coordinates have x along the wall, y up, and z out of the front face at 0. */
export interface Joinery {
  readonly contour: Contour;
  readonly wallThickness: number;
  /** Of the frame, leaf and sill. */
  readonly materialId: string;
}

const ARCHITRAVE_THICKNESS = 0.022;
const STILE_WIDTH = 0.11;
const PANEL_RECESS = 0.011;
const HANDLE_HEIGHT = 1;
const LEVER_LENGTH = 0.12;
const SASH_WIDTH = 0.035;
const SILL_THICKNESS = 0.022;
const GLASS_THICKNESS = 0.006;

/** `depth` is measured into the wall from its front face. */
function extrudePolygons(
  polygons: readonly Polygon[],
  depth: Interval,
  materialId: string,
): ElementMesh[] {
  const frame = createTranslation([0, 0, -depth[1]]);
  const height = getIntervalLength(depth);
  return polygons.map((profile) =>
    buildExtrusion({ profile, height, frame, finish: { kind: "material", materialId } }),
  );
}

/** A positive `distance` is outward. A polygon that is too small for an inset is left out. */
function offsetPolygons(polygons: readonly Polygon[], distance: number): Polygon[] {
  return polygons.flatMap((polygon) => {
    const boundary = offsetPolyline({ points: polygon.boundary, closed: true }, distance);
    return boundary ? [{ boundary, holes: [] }] : [];
  });
}

function createStrip(x: Interval, y: Interval): Polygon {
  return { boundary: createRectangle([x[0], y[0]], [x[1], y[1]]), holes: [] };
}

/** Offsets the sides and head of a doorway, and leaves a level threshold where it is. */
function offsetDoorway(contour: Contour, distance: number): Polygon[] {
  const { minX, maxX, minY } = getBounds(contour);
  const isOnThreshold = (point: Point2) => point[1] - minY < POINT_TOLERANCE;
  const boundary = contour.flatMap((point, index): Point2[] => {
    const next = contour[(index + 1) % contour.length];
    if (!isOnThreshold(point) || !isOnThreshold(next)) return [point];
    return [point, [point[0], minY - 1], [next[0], minY - 1]];
  });
  const belowThreshold = createStrip([minX - 1, maxX + 1], [minY - 2, minY]);
  return subtractPolygons(offsetPolygons([{ boundary, holes: [] }], distance), [belowThreshold]);
}

/** A lever on each face of the leaf. `leverLength` is negative for one that points toward −x. */
function buildHandles([x, y]: Point2, leafDepth: Interval, leverLength: number): ElementMesh {
  const parts = leafDepth.flatMap((depth, index) => {
    const getZ = (distance: number) => -depth + (index === 0 ? distance : -distance);
    return [
      createCylinder("brass", [x, y, getZ(0)], [x, y, getZ(0.008)], 0.026),
      createCylinder("brass", [x, y, getZ(0.008)], [x, y, getZ(0.058)], 0.01),
      createCylinder("brass", [x, y, getZ(0.048)], [x + leverLength, y, getZ(0.048)], 0.009),
    ];
  });
  return buildLoftMesh(parts.map((part) => ({ ...part, materialId: part.material })));
}

/** Wood grain follows `u`, which has to run up a door. */
function swapTextureAxes(surface: Surface): Surface {
  const uvs = surface.uvs.map((_, index) => surface.uvs[index % 2 === 0 ? index + 1 : index - 1]);
  return { ...surface, uvs };
}

const getLocalDoorMesh = memoizeByValue((door: Joinery & DoorOperation) => {
  const { contour, wallThickness, materialId, hingeSide, swing } = door;
  const { minX, maxX, minY, maxY } = getBounds(contour);
  const frameWidth = getFrameWidth(maxX - minX);
  const leaf = offsetDoorway(contour, -frameWidth);
  const lining = subtractPolygons([{ boundary: contour, holes: [] }], leaf);
  const architrave = subtractPolygons(
    offsetDoorway(contour, ARCHITRAVE_MARGIN),
    offsetDoorway(contour, -frameWidth / 2),
  );

  const handleY = minY + Math.min(HANDLE_HEIGHT, (maxY - minY) / 2);
  const lockRail = createStrip([minX, maxX], createCenteredInterval(STILE_WIDTH, handleY));
  const panels = subtractPolygons(offsetPolygons(leaf, -STILE_WIDTH), [lockRail]);
  const leafStart = swing === "front" ? 0 : wallThickness - DOOR_LEAF_THICKNESS;
  const leafDepth: Interval = [leafStart, leafStart + DOOR_LEAF_THICKNESS];

  const handleLine: Segment = { start: [minX, handleY], end: [maxX, handleY] };
  const leafEdges = leaf.flatMap(({ boundary }) => getSegments({ points: boundary, closed: true }));
  const leafSpan = getBounds(
    leafEdges.map((edge) => intersectSegments(edge, handleLine)).filter((point) => point !== null),
  );
  const stileCenters = insetInterval([leafSpan.minX, leafSpan.maxX], STILE_WIDTH / 2);
  const handle: Point2 = [stileCenters[hingeSide === "left" ? 1 : 0], handleY];
  const hasHandle = getIntervalLength(stileCenters) > LEVER_LENGTH;
  const leverLength = hingeSide === "left" ? -LEVER_LENGTH : LEVER_LENGTH;
  const mesh = mergeShellMeshes([
    ...extrudePolygons(lining, [0, wallThickness], materialId),
    ...extrudePolygons(architrave, [-ARCHITRAVE_THICKNESS, 0], materialId),
    ...extrudePolygons(
      architrave,
      [wallThickness, wallThickness + ARCHITRAVE_THICKNESS],
      materialId,
    ),
    ...extrudePolygons(subtractPolygons(leaf, panels), leafDepth, materialId),
    ...extrudePolygons(panels, insetInterval(leafDepth, PANEL_RECESS), materialId),
    ...(hasHandle ? [buildHandles(handle, leafDepth, leverLength)] : []),
  ]);
  return { ...mesh, surfaces: mesh.surfaces.map(swapTextureAxes) };
});

const getLocalWindowMesh = memoizeByValue(({ contour, wallThickness, materialId }: Joinery) => {
  const { minX, maxX, minY, maxY } = getBounds(contour);
  const { frameWidth, frameY, mullions, sill } = getWindowLayout({
    width: maxX - minX,
    wallThickness,
  });
  const opening = [{ boundary: contour, holes: [] }];
  const mullionStrips = mullions.map(([start, end]) =>
    createStrip([minX + start, minX + end], [minY, maxY]),
  );
  const sashes = subtractPolygons(offsetPolygons(opening, -frameWidth), mullionStrips);
  const panes = offsetPolygons(sashes, -SASH_WIDTH);
  const meshes = [
    ...extrudePolygons(subtractPolygons(opening, sashes), frameY, materialId),
    ...extrudePolygons(
      subtractPolygons(sashes, panes),
      insetInterval(frameY, getIntervalLength(frameY) / 5),
      materialId,
    ),
    ...extrudePolygons(
      panes,
      createCenteredInterval(GLASS_THICKNESS, getIntervalCenter(frameY)),
      "glass",
    ),
  ];

  const base = getBounds(contour.filter((point) => point[1] - minY < POINT_TOLERANCE));
  const hasLevelBase = base.maxX - base.minX > maxX - minX - POINT_TOLERANCE;
  if (hasLevelBase) {
    meshes.push(
      buildExtrusion({
        profile: { boundary: sill, holes: [] },
        height: SILL_THICKNESS,
        frame: createBasisMatrix(X_AXIS, [0, 0, -1], Y_AXIS, [minX, minY, 0]),
        finish: { kind: "material", materialId },
      }),
    );
  }
  return mergeShellMeshes(meshes);
});

/** Builds the lining, architraves, closed leaf and handles. `matrix` maps them to the world. */
export function buildDoorMesh(door: Joinery & DoorOperation, matrix: Matrix4): ElementMesh {
  const { contour, wallThickness, materialId, hingeSide, swing } = door;
  return transformShellMesh(
    matrix,
    getLocalDoorMesh({ contour, wallThickness, materialId, hingeSide, swing }),
  );
}

/** Builds the frame, mullions, sashes and glass, and a sill at the front of a level base. */
export function buildWindowMesh(
  { contour, wallThickness, materialId }: Joinery,
  matrix: Matrix4,
): ElementMesh {
  return transformShellMesh(matrix, getLocalWindowMesh({ contour, wallThickness, materialId }));
}

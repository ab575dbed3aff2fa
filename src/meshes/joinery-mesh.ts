import { getBounds, getBoundsSize } from "@/geometry/bounds";
import {
  createCenteredInterval,
  getIntervalCenter,
  getIntervalLength,
  insetInterval,
} from "@/geometry/interval";
import { createBasisMatrix } from "@/geometry/matrix4";
import { subtractPolygons } from "@/geometry/polygon-boolean";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Contour, Matrix4, Point2, Polygon } from "@/geometry/types";
import { X_AXIS, Y_AXIS } from "@/geometry/vector3";
import { type DoorOperation, getDoorLeaves } from "@/model/building/door-shapes";
import { ARCHITRAVE_MARGIN, getFrameWidth, getWindowLayout } from "@/model/building/opening-shapes";
import { memoizeByValue } from "@/model/memoize-by-value";

import { buildDoorLeaf } from "./door-leaf-mesh";
import { buildExtrusion } from "./extrusion/extrusion";
import { createStrip, extrudePolygons, offsetPolygons } from "./joinery-parts";
import { mergeShellMeshes, transformShellMesh } from "./mesh-assembly";
import type { ElementMesh, Surface } from "./types";

/** An opening's own coordinates have x along the wall, y up, and z out of the front face at 0. */
interface Joinery {
  readonly contour: Contour;
  readonly wallThickness: number;
  /** Of the frame, leaf and sill. */
  readonly materialId: string;
}

const ARCHITRAVE_THICKNESS = 0.022;
const SASH_WIDTH = 0.035;
const SILL_THICKNESS = 0.022;
const GLASS_THICKNESS = 0.006;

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

/** Wood grain follows `u`, which has to run up a door. */
function swapTextureAxes(surface: Surface): Surface {
  const uvs = surface.uvs.map((_, index) => surface.uvs[index % 2 === 0 ? index + 1 : index - 1]);
  return { ...surface, uvs };
}

const getLocalDoorMesh = memoizeByValue((door: Joinery & DoorOperation) => {
  const { contour, wallThickness, materialId } = door;
  const [width] = getBoundsSize(getBounds(contour));
  const frameWidth = getFrameWidth(width);
  const leaves = getDoorLeaves({ ...door, width });
  const clearOpening = offsetDoorway(contour, -frameWidth);
  const lining = subtractPolygons([{ boundary: contour, holes: [] }], clearOpening);
  const architrave = subtractPolygons(
    offsetDoorway(contour, ARCHITRAVE_MARGIN),
    offsetDoorway(contour, -frameWidth / 2),
  );

  const mesh = mergeShellMeshes([
    ...extrudePolygons(lining, [0, wallThickness], materialId),
    ...extrudePolygons(architrave, [-ARCHITRAVE_THICKNESS, 0], materialId),
    ...extrudePolygons(
      architrave,
      [wallThickness, wallThickness + ARCHITRAVE_THICKNESS],
      materialId,
    ),
    ...leaves.flatMap((leaf) => buildDoorLeaf(leaf, clearOpening, door)),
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

/** Builds the lining, architraves, closed leaves and handles. `matrix` maps them to the world. */
export function buildDoorMesh(door: Joinery & DoorOperation, matrix: Matrix4): ElementMesh {
  const { contour, wallThickness, materialId, doorStyle, hingeSide, swing } = door;
  return transformShellMesh(
    matrix,
    getLocalDoorMesh({ contour, wallThickness, materialId, doorStyle, hingeSide, swing }),
  );
}

/** Builds the frame, mullions, sashes and glass, and a sill at the front of a level base. */
export function buildWindowMesh(
  { contour, wallThickness, materialId }: Joinery,
  matrix: Matrix4,
): ElementMesh {
  return transformShellMesh(matrix, getLocalWindowMesh({ contour, wallThickness, materialId }));
}

import { getBounds, getBoundsSize } from "@/geometry/bounds";
import {
  composeMatrix2,
  IDENTITY_MATRIX2,
  invertMatrix2,
  multiplyMatrices2,
  transformPoints2,
} from "@/geometry/matrix2";
import {
  createBasisMatrix,
  createTranslation,
  getDeterminant4,
  invertMatrix4,
  multiplyMatrices4,
  transformPoint3,
} from "@/geometry/matrix4";
import { createPrism, type ExtrusionShape, getSideFaceLayout } from "@/geometry/prism";
import { getDistanceToSegment, getSegments } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { PARALLEL_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Matrix2, Matrix4, Point2, Point3 } from "@/geometry/types";
import { getAngle } from "@/geometry/vector2";
import { Z_AXIS } from "@/geometry/vector3";

import { memoizeByIdentity } from "../identity-cache";
import type { Opening } from "../schemas/building";
import type { Solid } from "../schemas/elements";
import type { Element } from "../schemas/project";
import { getSolidFrame, getSolidProfile } from "../solid";
import { getWallLength } from "./wall";
import type { ResolvedWall } from "./wall-seams";

export type OpeningHost = ResolvedWall | Solid;

type FaceReference = Opening["face"];

/** An upright face, whose coordinates are the `offset` and `sill` of the openings on it. */
export interface HostFace {
  /** To the world, with Z pointing out of the host. */
  readonly frame: Matrix4;
  /** To the coordinates in which the host's prism is cut. */
  readonly cutMatrix: Matrix2;
  readonly size: Point2;
}

export const WALL_FACE = { ringIndex: 0, segmentIndex: 0, rotation: 0 };

export function isOpeningHost<Item extends Element>(
  element: Item,
): element is Extract<Item, { elementType: "wall" | "solid" }> {
  return element.elementType === "wall" || element.elementType === "solid";
}

export function getHostShape(host: OpeningHost): ExtrusionShape {
  const { height } = host;
  if (host.elementType === "solid") {
    return { profile: getSolidProfile(host), height, frame: getSolidFrame(host) };
  }
  const profile = { boundary: host.footprint, holes: [] };
  return { profile, height, frame: createTranslation([0, 0, host.level]) };
}

export const getHostPrism = memoizeByIdentity((host: OpeningHost) =>
  createPrism(getHostShape(host)),
);

function createHostFace(cutFrame: Matrix4, cutMatrix: Matrix2, size: Point2): HostFace {
  const [a, b, c, d, e, f] = cutMatrix;
  const matrix = createBasisMatrix([a, b, 0], [c, d, 0], Z_AXIS, [e, f, 0]);
  return { frame: multiplyMatrices4(cutFrame, matrix), cutMatrix, size };
}

/** `axes` undoes the reflection that a prism applies to the profile of a mirrored solid. */
function getSolidSurface(solid: Solid, { ringIndex, segmentIndex }: FaceReference) {
  const prism = getHostPrism(solid);
  if (segmentIndex === null) {
    const axes: Matrix2 = [1, 0, 0, Math.sign(getDeterminant4(solid.transform)), 0, 0];
    const frame = multiplyMatrices4(prism.frame, createTranslation([0, 0, prism.top]));
    return { frame, axes, outline: prism.rings[0].points };
  }
  if (!prism.rings[ringIndex]?.points[segmentIndex]) return null;
  const { frame, length } = getSideFaceLayout(prism, { ringIndex, segmentIndex });
  const outline = createRectangle([0, prism.bottom], [length, prism.top]);
  return { frame, axes: IDENTITY_MATRIX2, outline };
}

/** Returns null when `host` has no such face. */
export function getHostFace(host: OpeningHost, face: FaceReference): HostFace | null {
  if (host.elementType === "wall") {
    return createHostFace(
      getSideFaceLayout(getHostPrism(host), WALL_FACE).frame,
      composeMatrix2([-host.faceIntervals.outer[0], 0]),
      [getWallLength(host), host.height],
    );
  }
  const surface = getSolidSurface(host, face);
  if (!surface) return null;
  const axes = multiplyMatrices2(surface.axes, composeMatrix2([0, 0], face.rotation));
  const bounds = getBounds(transformPoints2(invertMatrix2(axes), surface.outline));
  const cutMatrix = multiplyMatrices2(axes, composeMatrix2([bounds.minX, bounds.minY]));
  return createHostFace(surface.frame, cutMatrix, getBoundsSize(bounds));
}

function findNearestSolidFace(solid: Solid, worldPoint: Point3): FaceReference | null {
  const prism = getHostPrism(solid);
  const [x, y, z] = transformPoint3(invertMatrix4(prism.frame), worldPoint);
  const sides = prism.rings.flatMap(({ points }, ringIndex) =>
    getSegments({ points, closed: true }).map((segment, segmentIndex) => ({
      face: { ringIndex, segmentIndex, rotation: 0 },
      distance: getDistanceToSegment([x, y], segment),
    })),
  );
  const cap = {
    face: { ringIndex: 0, segmentIndex: null, rotation: 0 },
    distance: Math.min(Math.abs(z - prism.bottom), Math.abs(z - prism.top)),
  };
  for (const { face } of [cap, ...sides].sort((a, b) => a.distance - b.distance)) {
    const frame = getHostFace(solid, face)?.frame;
    if (!frame || Math.abs(frame[10]) > PARALLEL_TOLERANCE) continue;
    const upDirection: Point2 = [frame[2], frame[6]];
    return { ...face, rotation: roundCoordinate(getAngle(upDirection) - 90) };
  }
  return null;
}

/** Returns the upright face of `host` that is nearest to `worldPoint`, or null if it has none. */
export function findHostFace(
  host: OpeningHost,
  worldPoint: Point3,
): (HostFace & { readonly reference: FaceReference }) | null {
  const reference =
    host.elementType === "wall" ? WALL_FACE : findNearestSolidFace(host, worldPoint);
  const face = reference && getHostFace(host, reference);
  return reference && face && { ...face, reference };
}

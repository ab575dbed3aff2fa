import { transformPoints2 } from "./matrix2";
import { createBasisMatrix, getMatrixColumn, transformPoint3, transformVector3 } from "./matrix4";
import { getPolygonContours, getSignedArea } from "./polygon";
import type { Contour, Matrix2, Matrix4, Polygon } from "./types";
import { getDirection, getDistance } from "./vector2";
import {
  getCrossProduct3,
  getDotProduct3,
  getLength3,
  normalizeVector3,
  scaleVector3,
} from "./vector3";

export interface ExtrusionShape {
  readonly profile: Polygon;
  /** Along the Z axis of `frame`. It may be negative. */
  readonly height: number;
  /** From profile space to the world. It may scale, shear and mirror. */
  readonly frame: Matrix4;
}

/** The face swept by one segment of a profile. Ring 0 is the boundary and ring 1 the first hole. */
export interface SideFace {
  readonly ringIndex: number;
  /** The segment from the vertex at this index to the next. */
  readonly segmentIndex: number;
}

export interface PrismRing {
  /** In the order of the profile's contour. */
  readonly points: Contour;
  /** 1 when the body is to the left of each segment, and −1 when it is to the right. */
  readonly winding: 1 | -1;
}

/** An extrusion whose scale and mirroring are moved from its frame into its coordinates. */
export interface Prism {
  readonly rings: readonly PrismRing[];
  readonly bottom: number;
  readonly top: number;
  /** Right-handed with unit axes. X is perpendicular to Y; Z leans in a sheared extrusion. */
  readonly frame: Matrix4;
}

export function createRing(points: Contour, role: "boundary" | "hole"): PrismRing {
  return { points, winding: getSignedArea(points) > 0 === (role === "boundary") ? 1 : -1 };
}

export function createPrism({ profile, height, frame }: ExtrusionShape): Prism {
  const x = getMatrixColumn(frame, 0);
  const y = getMatrixColumn(frame, 1);
  const z = getMatrixColumn(frame, 2);
  const normal = getCrossProduct3(x, y);
  const topNormal = scaleVector3(normal, Math.sign(getDotProduct3(normal, z)));
  const xAxis = normalizeVector3(x);
  const yAxis = normalizeVector3(getCrossProduct3(topNormal, x));
  const toMeters: Matrix2 = [
    getLength3(x),
    0,
    getDotProduct3(y, xAxis),
    getDotProduct3(y, yAxis),
    0,
    0,
  ];
  const scaledHeight = height * getLength3(z);
  return {
    rings: getPolygonContours(profile).map((contour, ringIndex) =>
      createRing(transformPoints2(toMeters, contour), ringIndex === 0 ? "boundary" : "hole"),
    ),
    bottom: Math.min(0, scaledHeight),
    top: Math.max(0, scaledHeight),
    frame: createBasisMatrix(xAxis, yAxis, normalizeVector3(z), getMatrixColumn(frame, 3)),
  };
}

export interface SideFaceLayout {
  readonly length: number;
  /** From (distance along the face, distance outward) to the coordinates of the prism's rings. */
  readonly profileMatrix: Matrix2;
  /** From (distance along the face, height, distance outward) to the world, all in metres. */
  readonly frame: Matrix4;
}

export function getSideFaceLayout(prism: Prism, face: SideFace): SideFaceLayout {
  const { points, winding } = prism.rings[face.ringIndex];
  const start = points[face.segmentIndex];
  const end = points[(face.segmentIndex + 1) % points.length];
  const tangent = getDirection(start, end);
  const outwardX = tangent[1] * winding;
  const outwardY = -tangent[0] * winding;

  return {
    length: getDistance(start, end),
    profileMatrix: [tangent[0], tangent[1], outwardX, outwardY, start[0], start[1]],
    frame: createBasisMatrix(
      transformVector3(prism.frame, [tangent[0], tangent[1], 0]),
      getMatrixColumn(prism.frame, 2),
      transformVector3(prism.frame, [outwardX, outwardY, 0]),
      transformPoint3(prism.frame, [start[0], start[1], 0]),
    ),
  };
}

export function isSameFace(a: SideFace, b: SideFace): boolean {
  return a.ringIndex === b.ringIndex && a.segmentIndex === b.segmentIndex;
}

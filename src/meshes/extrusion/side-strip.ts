import { getMatrixColumn, transformPoint3 } from "@/geometry/matrix4";
import type { Prism, PrismRing } from "@/geometry/prism";
import { roundToStep } from "@/geometry/scalar";
import { detectEllipse, getCornerFlags } from "@/geometry/shapes";
import type { Contour, Matrix2, Point3 } from "@/geometry/types";
import {
  getCrossProduct3,
  getDistance3,
  getDotProduct3,
  subtractVectors3,
} from "@/geometry/vector3";

import type { SurfaceWriter } from "./surface-writer";

/** A multiple of the usual texture sizes, at which 32-bit floats still resolve 0.01 mm. */
export const TEXTURE_ORIGIN_STEP_METERS = 120;

/** The side faces of one ring, unrolled. Arrays of vertices repeat the first vertex at the end. */
export interface SideStrip {
  readonly winding: number;
  bottomPoints: readonly Point3[];
  readonly topPoints: readonly Point3[];
  readonly height: number;
  /** The texture coordinates of `bottomPoints`. */
  readonly us: readonly number[];
  readonly vs: readonly number[];
  /** The outward unit normal of each segment. */
  readonly normals: readonly Point3[];
  readonly cornerFlags: readonly boolean[];
}

/** Returns a world point near the prism from which its texture coordinates are measured. */
export function getTextureOrigin({ frame, rings }: Prism): Point3 {
  const vertex = rings[0].points[0];
  const point = transformPoint3(frame, [vertex[0], vertex[1], 0]);
  const step = TEXTURE_ORIGIN_STEP_METERS;
  return [roundToStep(point[0], step), roundToStep(point[1], step), roundToStep(point[2], step)];
}

/** The ends of a narrow ellipse turn as sharply as corners, but are samples of a curve. */
function getContourCornerFlags(points: Contour): boolean[] {
  const flags = getCornerFlags({ points, closed: true });
  return flags.includes(true) && detectEllipse(points) ? flags.fill(false) : flags;
}

export function createSideStrip(
  prism: Omit<Prism, "rings">,
  ring: PrismRing,
  textureOrigin: Point3,
): SideStrip {
  const { points, winding } = ring;
  const { frame, bottom, top } = prism;
  const direction = getMatrixColumn(frame, 2);
  const directionX = direction[0];
  const directionY = direction[1];
  const directionZ = direction[2];
  const count = points.length;
  const bottomPoints = new Array<Point3>(count + 1);
  const topPoints = new Array<Point3>(count + 1);
  for (let index = 0; index <= count; index++) {
    const point = points[index < count ? index : 0];
    const x = frame[0] * point[0] + frame[4] * point[1] + frame[12];
    const y = frame[1] * point[0] + frame[5] * point[1] + frame[13];
    const z = frame[2] * point[0] + frame[6] * point[1] + frame[14];
    bottomPoints[index] = [
      x + directionX * bottom,
      y + directionY * bottom,
      z + directionZ * bottom,
    ];
    topPoints[index] = [x + directionX * top, y + directionY * top, z + directionZ * top];
  }

  const firstOffset = subtractVectors3(bottomPoints[0], textureOrigin);
  const normals: Point3[] = [];
  const us: number[] = [];
  const vs = [getDotProduct3(firstOffset, direction)];
  for (let index = 0; index < points.length; index++) {
    const start = bottomPoints[index];
    const end = bottomPoints[index + 1];
    const deltaX = end[0] - start[0];
    const deltaY = end[1] - start[1];
    const deltaZ = end[2] - start[2];
    const normalX = deltaY * directionZ - deltaZ * directionY;
    const normalY = deltaZ * directionX - deltaX * directionZ;
    const normalZ = deltaX * directionY - deltaY * directionX;
    const width = Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
    const scale = width > 0 ? winding / width : 0;
    normals[index] = [normalX * scale, normalY * scale, normalZ * scale];
    if (index === 0) us[0] = getDotProduct3(firstOffset, getCrossProduct3(direction, normals[0]));
    us[index + 1] = us[index] + width * winding;
    vs[index + 1] = vs[index] + deltaX * directionX + deltaY * directionY + deltaZ * directionZ;
  }
  const cornerFlags = getContourCornerFlags(points);
  return { winding, bottomPoints, topPoints, height: top - bottom, us, vs, normals, cornerFlags };
}

/** Weighted by width, so that a long flat face stays flat where it runs into a curve. */
function blendNormals({ normals, us, winding }: SideStrip, a: number, b: number): Point3 {
  const weightA = (us[a + 1] - us[a]) * winding;
  const weightB = (us[b + 1] - us[b]) * winding;
  const normalA = normals[a];
  const normalB = normals[b];
  const x = normalA[0] * weightA + normalB[0] * weightB;
  const y = normalA[1] * weightA + normalB[1] * weightB;
  const z = normalA[2] * weightA + normalB[2] * weightB;
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

/** Writes a quad for each of the ascending `segmentIndices`. Quads on a curve share vertices. */
export function writeSideQuads(
  writer: SurfaceWriter,
  strip: SideStrip,
  segmentIndices: readonly number[],
): void {
  const { bottomPoints, topPoints, us, vs, height, normals, cornerFlags, winding } = strip;
  const addVertexPair = (index: number, normal: Point3) =>
    writer.addVertexPair(
      bottomPoints[index],
      topPoints[index],
      normal,
      us[index],
      vs[index],
      height,
    );
  const count = normals.length;
  let end = 0;
  for (let position = 0; position < segmentIndices.length; position++) {
    const index = segmentIndices[position];
    const nextIndex = (index + 1) % count;
    let start = end;
    if (cornerFlags[index]) {
      start = addVertexPair(index, normals[index]);
    } else if (position === 0 || segmentIndices[position - 1] !== index - 1) {
      const startNormal = blendNormals(strip, (index + count - 1) % count, index);
      start = addVertexPair(index, startNormal);
    }
    const endNormal = cornerFlags[nextIndex]
      ? normals[index]
      : blendNormals(strip, index, nextIndex);
    end = addVertexPair(index + 1, endNormal);
    if (winding > 0) writer.addQuad(start, end);
    else writer.addQuad(end, start);
  }
}

/** Maps (distance along a face, height) to the texture coordinates that its quad would have. */
export function getSideUvMatrix(strip: SideStrip, segmentIndex: number, bottom: number): Matrix2 {
  const { bottomPoints, us, vs } = strip;
  const length = getDistance3(bottomPoints[segmentIndex], bottomPoints[segmentIndex + 1]);
  const u = us[segmentIndex];
  const v = vs[segmentIndex];
  return [
    (us[segmentIndex + 1] - u) / length,
    (vs[segmentIndex + 1] - v) / length,
    0,
    1,
    u,
    v - bottom,
  ];
}

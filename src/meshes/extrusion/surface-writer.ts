import { getMatrixColumn } from "@/geometry/matrix4";
import type { Triangulation } from "@/geometry/triangulation";
import type { Matrix2, Matrix4, Point3 } from "@/geometry/types";
import {
  getCrossProduct3,
  getDotProduct3,
  normalizeVector3,
  scaleVector3,
} from "@/geometry/vector3";

import type { Finish, Surface, TriangleMesh } from "../types";

/** A flat face on the XY plane of `frame`, seen from the side that the frame's Z axis points to. */
export interface FlatFace {
  readonly triangulation: Triangulation;
  readonly frame: Matrix4;
  /** From the triangulation's coordinates to texture coordinates. */
  readonly uvMatrix: Matrix2;
}

/** Collects vertices and triangles in typed arrays of a fixed capacity. */
export class SurfaceWriter {
  private readonly positions: Float64Array;
  private readonly normals: Float32Array;
  private readonly uvs: Float32Array;
  private readonly indices: Uint32Array;
  private vertexCount = 0;
  private indexCount = 0;

  constructor(maxVertexCount: number, maxIndexCount: number) {
    this.positions = new Float64Array(maxVertexCount * 3);
    this.normals = new Float32Array(maxVertexCount * 3);
    this.uvs = new Float32Array(maxVertexCount * 2);
    this.indices = new Uint32Array(maxIndexCount);
  }

  /** Returns the index of the new vertex. */
  addVertex(point: Point3, normal: Point3, u: number, v: number): number {
    const { positions, normals, uvs } = this;
    const index = this.vertexCount++;
    const offset = index * 3;
    positions[offset] = point[0];
    positions[offset + 1] = point[1];
    positions[offset + 2] = point[2];
    normals[offset] = normal[0];
    normals[offset + 1] = normal[1];
    normals[offset + 2] = normal[2];
    uvs[index * 2] = u;
    uvs[index * 2 + 1] = v;
    return index;
  }

  /** A negative `winding` reverses the triangle. */
  addTriangle(a: number, b: number, c: number, winding: number): void {
    const { indices, indexCount } = this;
    indices[indexCount] = a;
    indices[indexCount + 1] = winding > 0 ? b : c;
    indices[indexCount + 2] = winding > 0 ? c : b;
    this.indexCount = indexCount + 3;
  }

  /** Adds `bottom`, and then `top` at `v + height`. Returns the index of `bottom`. */
  addVertexPair(
    bottom: Point3,
    top: Point3,
    normal: Point3,
    u: number,
    v: number,
    height: number,
  ): number {
    const { positions, normals, uvs, vertexCount } = this;
    const offset = vertexCount * 3;
    positions[offset] = bottom[0];
    positions[offset + 1] = bottom[1];
    positions[offset + 2] = bottom[2];
    positions[offset + 3] = top[0];
    positions[offset + 4] = top[1];
    positions[offset + 5] = top[2];
    normals[offset] = normals[offset + 3] = normal[0];
    normals[offset + 1] = normals[offset + 4] = normal[1];
    normals[offset + 2] = normals[offset + 5] = normal[2];
    const uvOffset = vertexCount * 2;
    uvs[uvOffset] = uvs[uvOffset + 2] = u;
    uvs[uvOffset + 1] = v;
    uvs[uvOffset + 3] = v + height;
    this.vertexCount = vertexCount + 2;
    return vertexCount;
  }

  /** Joins two vertex pairs, of which `left` is on the left when seen from outside. */
  addQuad(left: number, right: number): void {
    const { indices, indexCount } = this;
    indices[indexCount] = left;
    indices[indexCount + 1] = right;
    indices[indexCount + 2] = right + 1;
    indices[indexCount + 3] = left;
    indices[indexCount + 4] = right + 1;
    indices[indexCount + 5] = left + 1;
    this.indexCount = indexCount + 6;
  }

  addFlatFace({ triangulation, frame, uvMatrix }: FlatFace): void {
    const xyNormal = getCrossProduct3(getMatrixColumn(frame, 0), getMatrixColumn(frame, 1));
    const winding = Math.sign(getDotProduct3(xyNormal, getMatrixColumn(frame, 2)));
    const normal = scaleVector3(normalizeVector3(xyNormal), winding);
    const { positions, normals, uvs, indices, vertexCount, indexCount } = this;
    const { coordinates, indices: faceIndices } = triangulation;
    const {
      0: xx,
      1: xy,
      2: xz,
      4: yx,
      5: yy,
      6: yz,
      12: originX,
      13: originY,
      14: originZ,
    } = frame;
    for (let index = 0, count = coordinates.length / 2; index < count; index++) {
      const x = coordinates[index * 2];
      const y = coordinates[index * 2 + 1];
      const offset = (vertexCount + index) * 3;
      const uvOffset = (vertexCount + index) * 2;
      positions[offset] = xx * x + yx * y + originX;
      positions[offset + 1] = xy * x + yy * y + originY;
      positions[offset + 2] = xz * x + yz * y + originZ;
      normals[offset] = normal[0];
      normals[offset + 1] = normal[1];
      normals[offset + 2] = normal[2];
      uvs[uvOffset] = uvMatrix[0] * x + uvMatrix[2] * y + uvMatrix[4];
      uvs[uvOffset + 1] = uvMatrix[1] * x + uvMatrix[3] * y + uvMatrix[5];
    }
    // Reading the indices backward reverses every triangle.
    for (let index = 0, count = faceIndices.length; index < count; index++) {
      indices[indexCount + index] =
        vertexCount + faceIndices[winding > 0 ? index : count - 1 - index];
    }
    this.vertexCount += coordinates.length / 2;
    this.indexCount += faceIndices.length;
  }

  addMesh(mesh: TriangleMesh): void {
    const { indices, vertexCount, indexCount } = this;
    const meshIndices = mesh.indices;
    this.positions.set(mesh.positions, vertexCount * 3);
    this.normals.set(mesh.normals, vertexCount * 3);
    this.uvs.set(mesh.uvs, vertexCount * 2);
    for (let index = 0, count = meshIndices.length; index < count; index++) {
      indices[indexCount + index] = vertexCount + meshIndices[index];
    }
    this.vertexCount += mesh.positions.length / 3;
    this.indexCount += meshIndices.length;
  }

  getSurface(finish: Finish): Surface {
    return {
      positions: new Float64Array(this.positions.buffer, 0, this.vertexCount * 3),
      normals: new Float32Array(this.normals.buffer, 0, this.vertexCount * 3),
      uvs: new Float32Array(this.uvs.buffer, 0, this.vertexCount * 2),
      indices: new Uint32Array(this.indices.buffer, 0, this.indexCount),
      finish,
    };
  }
}

/** Some faces of a surface, with upper limits on their size so that arrays are allocated once. */
export interface SurfacePart {
  readonly finish: Finish;
  readonly maxVertexCount: number;
  readonly maxIndexCount: number;
  readonly write: (writer: SurfaceWriter) => void;
}

export function createFlatPart(face: FlatFace, finish: Finish): SurfacePart {
  return {
    finish,
    maxVertexCount: face.triangulation.coordinates.length / 2,
    maxIndexCount: face.triangulation.indices.length,
    write: (writer) => writer.addFlatFace(face),
  };
}

/** Equal for two finishes that are one object or that name one material. */
function getFinishKey(finish: Finish): Finish | string {
  return finish.kind === "material" ? finish.materialId : finish;
}

function writeSurface(parts: readonly SurfacePart[]): Surface {
  let maxVertexCount = 0;
  let maxIndexCount = 0;
  for (const part of parts) {
    maxVertexCount += part.maxVertexCount;
    maxIndexCount += part.maxIndexCount;
  }
  const writer = new SurfaceWriter(maxVertexCount, maxIndexCount);
  for (const part of parts) part.write(writer);
  return writer.getSurface(parts[0].finish);
}

/** Returns one surface for each distinct finish of `parts`. */
export function writeSurfaces(parts: readonly SurfacePart[]): Surface[] {
  const keys: (Finish | string)[] = [];
  const groups: SurfacePart[][] = [];
  for (const part of parts) {
    const key = getFinishKey(part.finish);
    if (!keys.includes(key)) keys.push(key);
    (groups[keys.indexOf(key)] ??= []).push(part);
  }
  return groups.map(writeSurface);
}

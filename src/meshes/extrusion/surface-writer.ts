import { getMatrixColumn } from "@/geometry/matrix4";
import type { Triangulation } from "@/geometry/triangulation";
import type { Matrix2, Matrix4 } from "@/geometry/types";
import { getCrossProduct3, getDotProduct3, normalizeVector3 } from "@/geometry/vector3";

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
  addVertex(
    x: number,
    y: number,
    z: number,
    normal: readonly number[],
    u: number,
    v: number,
  ): number {
    const { positions, normals, uvs } = this;
    const index = this.vertexCount++;
    const offset = index * 3;
    positions[offset] = x;
    positions[offset + 1] = y;
    positions[offset + 2] = z;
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

  addFlatFace({ triangulation: { coordinates, indices }, frame, uvMatrix }: FlatFace): void {
    const xyNormal = getCrossProduct3(getMatrixColumn(frame, 0), getMatrixColumn(frame, 1));
    const winding = Math.sign(getDotProduct3(xyNormal, getMatrixColumn(frame, 2)));
    const normal = normalizeVector3([
      xyNormal[0] * winding,
      xyNormal[1] * winding,
      xyNormal[2] * winding,
    ]);
    const first = this.vertexCount;
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      const x = coordinates[offset];
      const y = coordinates[offset + 1];
      this.addVertex(
        frame[0] * x + frame[4] * y + frame[12],
        frame[1] * x + frame[5] * y + frame[13],
        frame[2] * x + frame[6] * y + frame[14],
        normal,
        uvMatrix[0] * x + uvMatrix[2] * y + uvMatrix[4],
        uvMatrix[1] * x + uvMatrix[3] * y + uvMatrix[5],
      );
    }
    for (let offset = 0; offset < indices.length; offset += 3) {
      this.addTriangle(
        first + indices[offset],
        first + indices[offset + 1],
        first + indices[offset + 2],
        winding,
      );
    }
  }

  getMesh(): TriangleMesh {
    return {
      positions: this.positions.subarray(0, this.vertexCount * 3),
      normals: this.normals.subarray(0, this.vertexCount * 3),
      uvs: this.uvs.subarray(0, this.vertexCount * 2),
      indices: this.indices.subarray(0, this.indexCount),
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

/** Returns one surface for each distinct finish of `parts`. */
export function writeSurfaces(parts: readonly SurfacePart[]): Surface[] {
  const keys = new Set(parts.map((part) => getFinishKey(part.finish)));
  return Array.from(keys, (key) => {
    const group = parts.filter((part) => getFinishKey(part.finish) === key);
    const writer = new SurfaceWriter(
      group.reduce((sum, part) => sum + part.maxVertexCount, 0),
      group.reduce((sum, part) => sum + part.maxIndexCount, 0),
    );
    for (const part of group) part.write(writer);
    return { ...writer.getMesh(), finish: group[0].finish };
  });
}

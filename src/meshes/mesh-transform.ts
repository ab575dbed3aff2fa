import { getDeterminant4, invertMatrix4 } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";

import type { TriangleMesh } from "./types";

type SourceMesh = Omit<TriangleMesh, "positions"> & { readonly positions: ArrayLike<number> };

/** `positions` holds x, y, z triples. */
export function transformPositions(matrix: Matrix4, positions: ArrayLike<number>): Float64Array {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , originX, originY, originZ] = matrix;
  const result = new Float64Array(positions.length);
  for (let offset = 0, length = positions.length; offset < length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    result[offset] = xx * x + yx * y + zx * z + originX;
    result[offset + 1] = xy * x + yy * y + zy * z + originY;
    result[offset + 2] = xz * x + yz * y + zz * z + originZ;
  }
  return result;
}

/** Applies the inverse transpose, which keeps normals perpendicular under non-uniform scaling. */
function transformNormals(matrix: Matrix4, normals: Float32Array): Float32Array {
  const [xx, yx, zx, , xy, yy, zy, , xz, yz, zz] = invertMatrix4(matrix);
  const result = new Float32Array(normals.length);
  for (let offset = 0, length = normals.length; offset < length; offset += 3) {
    const sourceX = normals[offset];
    const sourceY = normals[offset + 1];
    const sourceZ = normals[offset + 2];
    const x = xx * sourceX + yx * sourceY + zx * sourceZ;
    const y = xy * sourceX + yy * sourceY + zy * sourceZ;
    const z = xz * sourceX + yz * sourceY + zz * sourceZ;
    const magnitude = Math.sqrt(x * x + y * y + z * z) || 1;
    result[offset] = x / magnitude;
    result[offset + 1] = y / magnitude;
    result[offset + 2] = z / magnitude;
  }
  return result;
}

/** Triangles stay counter-clockwise from outside when `matrix` mirrors. */
export function transformTriangleMesh(matrix: Matrix4, mesh: SourceMesh): TriangleMesh {
  return {
    positions: transformPositions(matrix, mesh.positions),
    normals: transformNormals(matrix, mesh.normals),
    uvs: mesh.uvs,
    indices: getDeterminant4(matrix) < 0 ? mesh.indices.slice().reverse() : mesh.indices,
  };
}

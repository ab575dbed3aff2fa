import { type Matrix3, Matrix4, Triangle, Vector3 } from "three";

import { transformTriangleMesh } from "@/meshes/mesh-transform";
import type { TriangleMesh } from "@/meshes/types";
import { MAX_COORDINATE } from "@/model/limits";

import type { MeshPart } from "./mesh-parts";
import { ModelError } from "./model-error";
import { type MeshGeometry, weldVertices } from "./weld-vertices";

/** Maps (x, y, z) to (x, -z, y). */
const Y_UP_TO_Z_UP = new Matrix4(1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, 0, 0, 1);

/** Returns zeros for an attribute that the geometry lacks. */
function getAttribute({ geometry, start, count }: MeshPart, name: string, itemSize: number) {
  const values = new Float32Array(count * itemSize);
  if (geometry.hasAttribute(name)) {
    const { array } = geometry.getAttribute(name);
    values.set(array.subarray(start * itemSize, (start + count) * itemSize));
  }
  return values;
}

/** Returns the triangles of `part` with one vertex for each corner. */
function readCorners(part: MeshPart): MeshGeometry {
  const { count, uvMatrix, uvAttributeName = "uv" } = part;
  const indices = new Uint32Array(count);
  for (let index = 0; index < count; index++) indices[index] = index;
  return {
    positions: getAttribute(part, "position", 3),
    normals: getAttribute(part, "normal", 3),
    uvs: uvMatrix ? getAttribute(part, uvAttributeName, 2) : new Float32Array(count * 2),
    indices,
  };
}

/** Also false for NaN, which the loaders give a missing vertex or normal. */
function areLengthsInRange(vectors: ArrayLike<number>, min: number, max: number): boolean {
  for (let offset = 0, length = vectors.length; offset < length; offset += 3) {
    const x = vectors[offset];
    const y = vectors[offset + 1];
    const z = vectors[offset + 2];
    const squaredLength = x * x + y * y + z * z;
    if (!(squaredLength >= min * min && squaredLength <= max * max)) return false;
  }
  return true;
}

/** Gives each corner whose normal is zero or NaN that of its triangle. No vertex may be shared. */
function fillMissingNormals({ positions, normals, indices }: TriangleMesh): void {
  const triangle = new Triangle();
  const faceNormal = new Vector3();
  for (let start = 0; start < indices.length; start += 3) {
    triangle.a.fromArray(positions, indices[start] * 3);
    triangle.b.fromArray(positions, indices[start + 1] * 3);
    triangle.c.fromArray(positions, indices[start + 2] * 3);
    triangle.getNormal(faceNormal);
    for (let corner = start; corner < start + 3; corner++) {
      const offset = indices[corner] * 3;
      const isPresent =
        normals[offset] ** 2 + normals[offset + 1] ** 2 + normals[offset + 2] ** 2 > 0;
      if (!isPresent) faceNormal.toArray(normals, offset);
    }
  }
}

function bakeUvs(uvs: Float32Array, matrix: Matrix3): void {
  const [uu, uv, , vu, vv, , tu, tv] = matrix.elements;
  for (let offset = 0, length = uvs.length; offset < length; offset += 2) {
    // The loaders give NaN for a missing coordinate.
    const u = uvs[offset] || 0;
    const v = uvs[offset + 1] || 0;
    uvs[offset] = uu * u + vu * v + tu;
    uvs[offset + 1] = uv * u + vv * v + tv;
  }
}

function transformToModel(geometry: MeshGeometry, part: MeshPart): TriangleMesh {
  const matrix = Y_UP_TO_Z_UP.clone().multiply(part.matrix).toArray();
  const mesh = transformTriangleMesh(matrix, geometry);
  if (part.isClockwise) mesh.indices.reverse();
  return mesh;
}

function bakeGeometry(part: MeshPart): MeshGeometry {
  const corners = readCorners(part);
  const mesh = transformToModel(weldVertices(corners), part);
  if (!areLengthsInRange(mesh.positions, 0, MAX_COORDINATE)) {
    throw new ModelError("model-invalid-coordinates");
  }
  if (areLengthsInRange(mesh.normals, 0.99, 1.01)) {
    return { ...mesh, positions: new Float32Array(mesh.positions) };
  }
  const unweldedMesh = transformToModel(corners, part);
  fillMissingNormals(unweldedMesh);
  return weldVertices(unweldedMesh);
}

/** Returns indexed triangles with the transforms of `part` applied, or throws a `ModelError`. */
export function bakeMeshPart(part: MeshPart): MeshGeometry {
  const geometry = bakeGeometry(part);
  if (part.uvMatrix) bakeUvs(geometry.uvs, part.uvMatrix);
  return geometry;
}

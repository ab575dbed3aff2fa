import { type BufferGeometry, type Matrix3, Matrix4, Triangle, Vector3 } from "three";

import { transformTriangleMesh } from "@/meshes/mesh-transform";
import type { TriangleMesh } from "@/meshes/types";
import { MAX_COORDINATE } from "@/model/limits";

import type { MeshPart } from "./mesh-parts";
import { ModelError } from "./model-error";
import { type MeshGeometry, type SourceGeometry, weldVertices } from "./weld-vertices";

/** Maps (x, y, z) to (x, -z, y). */
const Y_UP_TO_Z_UP = new Matrix4(1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, 0, 0, 1);

/** Returns zeros for an attribute that the geometry lacks. */
function getAttribute(geometry: BufferGeometry, name: string | null, itemSize: number) {
  if (name !== null && geometry.hasAttribute(name)) return geometry.getAttribute(name).array;
  return new Float32Array(geometry.getAttribute("position").count * itemSize);
}

function readGeometry(part: MeshPart): SourceGeometry {
  const { geometry, start, count, uvMatrix, uvAttributeName = "uv" } = part;
  const indices = new Uint32Array(count);
  if (geometry.index) indices.set(geometry.index.array.subarray(start, start + count));
  else for (let index = 0; index < count; index++) indices[index] = start + index;
  return {
    positions: getAttribute(geometry, "position", 3),
    normals: getAttribute(geometry, "normal", 3),
    uvs: getAttribute(geometry, uvMatrix ? uvAttributeName : null, 2),
    indices,
  };
}

/** Gives each corner a vertex of its own. */
function separateCorners({ positions, normals, uvs, indices }: TriangleMesh): MeshGeometry {
  function expandValues(values: ArrayLike<number>, itemSize: number): Float32Array {
    const expanded = new Float32Array(indices.length * itemSize);
    for (let corner = 0, offset = 0; corner < indices.length; corner++) {
      const start = indices[corner] * itemSize;
      for (let source = start; source < start + itemSize; source++)
        expanded[offset++] = values[source];
    }
    return expanded;
  }
  return {
    positions: expandValues(positions, 3),
    normals: expandValues(normals, 3),
    uvs: expandValues(uvs, 2),
    indices: indices.map((_, corner) => corner),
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
function fillMissingNormals({ positions, normals, indices }: MeshGeometry): void {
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

function bakeGeometry(part: MeshPart): MeshGeometry {
  const matrix = Y_UP_TO_Z_UP.clone().multiply(part.matrix).toArray();
  const mesh = transformTriangleMesh(matrix, weldVertices(readGeometry(part)));
  if (part.isClockwise) mesh.indices.reverse();
  if (!areLengthsInRange(mesh.positions, 0, MAX_COORDINATE)) {
    throw new ModelError("model-invalid-coordinates");
  }
  if (areLengthsInRange(mesh.normals, 0.99, 1.01)) {
    return { ...mesh, positions: new Float32Array(mesh.positions) };
  }
  const unweldedMesh = separateCorners(mesh);
  fillMissingNormals(unweldedMesh);
  return weldVertices(unweldedMesh);
}

/** Returns indexed triangles with the transforms of `part` applied, or throws a `ModelError`. */
export function bakeMeshPart(part: MeshPart): MeshGeometry {
  const geometry = bakeGeometry(part);
  if (part.uvMatrix) bakeUvs(geometry.uvs, part.uvMatrix);
  return geometry;
}

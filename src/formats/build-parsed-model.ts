import { Matrix3, Matrix4, Triangle, Vector3 } from "three";

import { EMPTY_BOUNDS3, getPositionBounds, mergeBounds3 } from "@/geometry/bounds3";
import { MAX_COORDINATE } from "@/model/limits";
import type { ModelMesh, ParsedModel } from "@/model/parsed-model";

import { countVertices, type MeshPart } from "./mesh-parts";
import { ModelError } from "./model-error";
import { assertTriangleCount } from "./model-limits";
import type { ModelResources } from "./model-resources";

/** Maps (x, y, z) to (x, -z, y). */
const Y_UP_TO_Z_UP = new Matrix4(1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, 0, 0, 1);

/** Returns zeros for an attribute that the geometry lacks. */
function copyAttribute(part: MeshPart, name: string, itemSize: number): Float32Array {
  const values = new Float32Array(countVertices(part.ranges) * itemSize);
  if (!part.geometry.hasAttribute(name)) return values;
  const source = part.geometry.getAttribute(name).array;
  let offset = 0;
  for (const { start, count } of part.ranges) {
    values.set(source.subarray(start * itemSize, (start + count) * itemSize), offset);
    offset += count * itemSize;
  }
  return values;
}

/** Transforms `positions` in place, and refuses one that is out of range. */
function bakePositions(positions: Float32Array, matrix: Matrix4): void {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , tx, ty, tz] = matrix.elements;
  for (let offset = 0, length = positions.length; offset < length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    const worldX = xx * x + yx * y + zx * z + tx;
    const worldY = xy * x + yy * y + zy * z + ty;
    const worldZ = xz * x + yz * y + zz * z + tz;
    const squaredDistance = worldX * worldX + worldY * worldY + worldZ * worldZ;
    // The negated comparison also catches NaN, which the loaders give a missing vertex.
    if (!(squaredDistance <= MAX_COORDINATE * MAX_COORDINATE)) {
      throw new ModelError("model-invalid-coordinates");
    }
    positions[offset] = worldX;
    positions[offset + 1] = worldY;
    positions[offset + 2] = worldZ;
  }
}

/** Transforms `normals` in place. One that is zero or NaN becomes the normal of its triangle. */
function bakeNormals(normals: Float32Array, matrix: Matrix4, positions: Float32Array): void {
  const [xx, xy, xz, yx, yy, yz, zx, zy, zz] = new Matrix3().getNormalMatrix(matrix).elements;
  const triangle = new Triangle();
  const faceNormal = new Vector3();
  const { sqrt } = Math;
  for (let offset = 0, length = normals.length; offset < length; offset += 3) {
    const x = normals[offset];
    const y = normals[offset + 1];
    const z = normals[offset + 2];
    const worldX = xx * x + yx * y + zx * z;
    const worldY = xy * x + yy * y + zy * z;
    const worldZ = xz * x + yz * y + zz * z;
    const magnitude = sqrt(worldX * worldX + worldY * worldY + worldZ * worldZ);
    if (magnitude > 0) {
      normals[offset] = worldX / magnitude;
      normals[offset + 1] = worldY / magnitude;
      normals[offset + 2] = worldZ / magnitude;
    } else {
      const triangleOffset = offset - (offset % 9);
      triangle.a.fromArray(positions, triangleOffset);
      triangle.b.fromArray(positions, triangleOffset + 3);
      triangle.c.fromArray(positions, triangleOffset + 6);
      triangle.getNormal(faceNormal).toArray(normals, offset);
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

/** Swaps the second and third corner of each triangle. */
function reverseWinding(values: Float32Array, itemSize: number): void {
  for (let start = itemSize; start < values.length; start += 3 * itemSize) {
    for (let offset = start; offset < start + itemSize; offset++) {
      const value = values[offset];
      values[offset] = values[offset + itemSize];
      values[offset + itemSize] = value;
    }
  }
}

function bakeMeshPart(part: MeshPart): ModelMesh {
  const { material, uvMatrix, uvAttributeName = "uv", isClockwise = false } = part;
  const vertexCount = countVertices(part.ranges);
  const positions = copyAttribute(part, "position", 3);
  const normals = copyAttribute(part, "normal", 3);
  const uvs = uvMatrix
    ? copyAttribute(part, uvAttributeName, 2)
    : new Float32Array(vertexCount * 2);

  const matrix = Y_UP_TO_Z_UP.clone().multiply(part.matrix);
  const isMirrored = matrix.determinant() < 0;
  if (isMirrored !== isClockwise) {
    reverseWinding(positions, 3);
    reverseWinding(normals, 3);
    reverseWinding(uvs, 2);
  }
  bakePositions(positions, matrix);
  bakeNormals(normals, matrix, positions);
  if (uvMatrix) bakeUvs(uvs, uvMatrix);

  const indices = new Uint32Array(vertexCount);
  for (let index = 0; index < vertexCount; index++) indices[index] = index;
  return { positions, normals, uvs, indices, material };
}

/** Bakes the transforms of `parts` into plain arrays, and enforces the limits on geometry. */
export function buildParsedModel(
  parts: readonly MeshPart[],
  resources: ModelResources,
  headerMetersPerUnit: number | null,
): ParsedModel {
  assertTriangleCount(countVertices(parts.flatMap((part) => part.ranges)) / 3);
  const meshes = parts.filter((part) => countVertices(part.ranges) > 0).map(bakeMeshPart);
  if (meshes.length === 0) throw new ModelError("model-empty");
  return {
    meshes,
    bounds: meshes
      .map((mesh) => getPositionBounds(mesh.positions))
      .reduce(mergeBounds3, EMPTY_BOUNDS3),
    headerMetersPerUnit,
    missingFileNames: [...resources.missingFileNames],
    textureErrors: resources.textureErrors,
  };
}

import { BufferAttribute, BufferGeometry, Color, Mesh } from "three";

import type { Point3 } from "@/geometry/types";
import { readPoint3 } from "@/geometry/vector3";
import type { Surface, TriangleMesh } from "@/meshes/types";

// GL holds 32-bit floats, so positions are stored relative to an `origin` near them.

/** Concatenates arrays of x, y, z triples. */
export function concatenatePositions(
  arrays: readonly Float64Array[],
  origin: Point3,
): Float32Array {
  const positions = new Float32Array(arrays.reduce((length, array) => length + array.length, 0));
  const [originX, originY, originZ] = origin;
  let offset = 0;
  for (const array of arrays) {
    for (let index = 0, length = array.length; index < length; index += 3) {
      positions[offset++] = array[index] - originX;
      positions[offset++] = array[index + 1] - originY;
      positions[offset++] = array[index + 2] - originZ;
    }
  }
  return positions;
}

export function createTriangleGeometry(
  meshes: readonly TriangleMesh[],
  origin: Point3,
): BufferGeometry {
  const positions = concatenatePositions(
    meshes.map((mesh) => mesh.positions),
    origin,
  );
  const normals = new Float32Array(positions.length);
  const uvs = new Float32Array((positions.length / 3) * 2);
  const indices = new Uint32Array(meshes.reduce((length, mesh) => length + mesh.indices.length, 0));
  let vertexOffset = 0;
  let indexOffset = 0;
  for (const mesh of meshes) {
    normals.set(mesh.normals, vertexOffset * 3);
    uvs.set(mesh.uvs, vertexOffset * 2);
    const meshIndices = mesh.indices;
    for (let index = 0, length = meshIndices.length; index < length; index++) {
      indices[indexOffset++] = meshIndices[index] + vertexOffset;
    }
    vertexOffset += mesh.positions.length / 3;
  }
  return new BufferGeometry()
    .setAttribute("position", new BufferAttribute(positions, 3))
    .setAttribute("normal", new BufferAttribute(normals, 3))
    .setAttribute("uv", new BufferAttribute(uvs, 2))
    .setIndex(new BufferAttribute(indices, 1));
}

/** Returns the vertex colours of surfaces that have a `color` finish. */
export function createColorAttribute(surfaces: readonly Surface[]): BufferAttribute {
  const vertexCount = surfaces.reduce((count, surface) => count + surface.uvs.length / 2, 0);
  const colors = new Float32Array(vertexCount * 3);
  const vertexColor = new Color();
  let offset = 0;
  for (const { finish, uvs } of surfaces) {
    if (finish.kind !== "color") continue;
    const startColor = new Color(finish.color);
    const endColor = new Color(finish.endColor ?? finish.color);
    for (let index = 0; index < uvs.length; index += 2, offset += 3) {
      vertexColor.lerpColors(startColor, endColor, uvs[index]).toArray(colors, offset);
    }
  }
  return new BufferAttribute(colors, 3);
}

export function createTriangleObject(meshes: readonly TriangleMesh[]): Mesh {
  const origin = readPoint3(meshes[0].positions, 0);
  const object = new Mesh(createTriangleGeometry(meshes, origin));
  object.position.fromArray(origin);
  return object;
}

import { BufferAttribute, BufferGeometry } from "three";

import type { Point3 } from "@/geometry/types";
import type { Surface } from "@/meshes/types";

export interface OffsetSurface {
  readonly surface: Surface;
  /** The distance to move the surface along its normals, in metres. */
  readonly normalOffset: number;
}

/**
 * Concatenates surfaces into one Y-up geometry relative to `origin`, a Z-up world point.
 * Unused vertices are left out. `uvScale` is null for a geometry that needs no texture coordinates.
 */
export function mergeSurfaces(
  surfaces: readonly OffsetSurface[],
  [originX, originY, originZ]: Point3,
  uvScale: number | null,
): BufferGeometry {
  const indexCount = surfaces.reduce((sum, { surface }) => sum + surface.indices.length, 0);
  const mergedPositions = new Float32Array(indexCount * 3);
  const mergedNormals = new Float32Array(indexCount * 3);
  const mergedUvs = new Float32Array(indexCount * 2);
  const mergedIndices = new Uint32Array(indexCount);

  let vertexCount = 0;
  let firstIndex = 0;
  for (const { surface, normalOffset } of surfaces) {
    const { positions, normals, uvs, indices } = surface;
    const mergedVertices = new Map<number, number>();
    for (let index = 0, length = indices.length; index < length; index++) {
      const vertex = indices[index];
      const mergedVertex = mergedVertices.get(vertex);
      mergedIndices[firstIndex + index] = mergedVertex ?? vertexCount;
      if (mergedVertex !== undefined) continue;

      const source = vertex * 3;
      const target = vertexCount * 3;
      const normalX = normals[source];
      const normalY = normals[source + 1];
      const normalZ = normals[source + 2];
      mergedPositions[target] = positions[source] + normalX * normalOffset - originX;
      mergedPositions[target + 1] = positions[source + 2] + normalZ * normalOffset - originZ;
      mergedPositions[target + 2] = originY - positions[source + 1] - normalY * normalOffset;
      mergedNormals[target] = normalX;
      mergedNormals[target + 1] = normalZ;
      mergedNormals[target + 2] = -normalY;
      mergedUvs[vertexCount * 2] = uvs[vertex * 2];
      mergedUvs[vertexCount * 2 + 1] = uvs[vertex * 2 + 1];
      mergedVertices.set(vertex, vertexCount++);
    }
    firstIndex += indices.length;
  }

  const createAttribute = (values: Float32Array, itemSize: number) =>
    new BufferAttribute(values.subarray(0, vertexCount * itemSize), itemSize);
  const geometry = new BufferGeometry()
    .setIndex(new BufferAttribute(mergedIndices, 1))
    .setAttribute("position", createAttribute(mergedPositions, 3))
    .setAttribute("normal", createAttribute(mergedNormals, 3));
  if (uvScale === null) return geometry;

  // Quick Look misapplies a texture transform, so tiling is baked in. USDZExporter writes 1 - v.
  for (let offset = 0, length = vertexCount * 2; offset < length; offset += 2) {
    mergedUvs[offset] *= uvScale;
    mergedUvs[offset + 1] = 1 - mergedUvs[offset + 1] * uvScale;
  }
  return geometry.setAttribute("uv", createAttribute(mergedUvs, 2));
}

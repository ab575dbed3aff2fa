import type { ModelMesh } from "@/model/parsed-model";

export type MeshGeometry = Omit<ModelMesh, "material">;

export type SourceGeometry = Readonly<Record<keyof MeshGeometry, ArrayLike<number>>>;

/**
 * Merges equal vertices, which leaves a sixth of those of a smooth surface. A hash collision only
 * keeps a duplicate. three's `mergeVertices` builds a string per vertex, which is slow on Hermes.
 */
export function weldVertices(source: SourceGeometry): MeshGeometry {
  const { positions: sourcePositions, normals: sourceNormals, uvs: sourceUvs } = source;
  const sourceIndices = source.indices;
  const cornerCount = sourceIndices.length;
  const positions = new Float32Array(cornerCount * 3);
  const normals = new Float32Array(cornerCount * 3);
  const uvs = new Float32Array(cornerCount * 2);
  const indices = new Uint32Array(cornerCount);
  const hashMask = 2 ** Math.ceil(Math.log2(cornerCount * 4)) - 1;
  /** One more than the last new corner with each hash, or 0. */
  const cornersByHash = new Uint32Array(hashMask + 1);

  let vertexCount = 0;
  for (let corner = 0; corner < cornerCount; corner++) {
    const vertex = sourceIndices[corner];
    const x = sourcePositions[vertex * 3];
    const y = sourcePositions[vertex * 3 + 1];
    const z = sourcePositions[vertex * 3 + 2];
    const normalX = sourceNormals[vertex * 3];
    const normalY = sourceNormals[vertex * 3 + 1];
    const normalZ = sourceNormals[vertex * 3 + 2];
    const u = sourceUvs[vertex * 2];
    const v = sourceUvs[vertex * 2 + 1];
    const hash =
      ((x + normalY) * 738_541 + (y + normalZ) * 1_934_969 + (z + normalX) * 834_929) & hashMask;

    const otherCorner = cornersByHash[hash] - 1;
    if (otherCorner >= 0) {
      const other = sourceIndices[otherCorner];
      const isEqual =
        sourcePositions[other * 3] === x &&
        sourcePositions[other * 3 + 1] === y &&
        sourcePositions[other * 3 + 2] === z &&
        sourceNormals[other * 3] === normalX &&
        sourceNormals[other * 3 + 1] === normalY &&
        sourceNormals[other * 3 + 2] === normalZ &&
        sourceUvs[other * 2] === u &&
        sourceUvs[other * 2 + 1] === v;
      if (isEqual) {
        indices[corner] = indices[otherCorner];
        continue;
      }
    }

    positions[vertexCount * 3] = x;
    positions[vertexCount * 3 + 1] = y;
    positions[vertexCount * 3 + 2] = z;
    normals[vertexCount * 3] = normalX;
    normals[vertexCount * 3 + 1] = normalY;
    normals[vertexCount * 3 + 2] = normalZ;
    uvs[vertexCount * 2] = u;
    uvs[vertexCount * 2 + 1] = v;
    cornersByHash[hash] = corner + 1;
    indices[corner] = vertexCount++;
  }
  return {
    positions: positions.slice(0, vertexCount * 3),
    normals: normals.slice(0, vertexCount * 3),
    uvs: uvs.slice(0, vertexCount * 2),
    indices,
  };
}

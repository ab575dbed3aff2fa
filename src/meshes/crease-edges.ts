import { PointWelder } from "@/geometry/point-welder";
import { toRadians } from "@/geometry/scalar";
import type { ModelMesh } from "@/model/parsed-model";

/** Faces that meet at less than 30° are parts of one curved surface. */
const SMOOTH_COSINE = Math.cos(toRadians(30));

type IndexedPositions = Pick<ModelMesh, "positions" | "indices">;

/** Returns a unit normal for each triangle, or NaN for one that has no area. */
function getTriangleNormals({ positions, indices }: IndexedPositions): Float64Array {
  const normals = new Float64Array(indices.length);
  for (let offset = 0, length = indices.length; offset < length; offset += 3) {
    const a = indices[offset] * 3;
    const b = indices[offset + 1] * 3;
    const c = indices[offset + 2] * 3;
    let squaredLength = 0;
    for (let axis = 0, u = 1, v = 2; axis < 3; u = v, v = axis++) {
      const component =
        (positions[b + u] - positions[a + u]) * (positions[c + v] - positions[a + v]) -
        (positions[b + v] - positions[a + v]) * (positions[c + u] - positions[a + u]);
      normals[offset + axis] = component;
      squaredLength += component * component;
    }
    const magnitude = Math.sqrt(squaredLength);
    for (let axis = 0; axis < 3; axis++) normals[offset + axis] /= magnitude;
  }
  return normals;
}

/** Returns the open and the sharply folded sides of `mesh`, as six numbers each. */
export function findCreaseEdges(mesh: IndexedPositions): number[] {
  const { positions, indices } = mesh;
  // A fold or a texture seam repeats vertices, so sides are matched by position.
  const welder = new PointWelder();
  const vertexCount = positions.length / 3;
  const ids = new Uint32Array(vertexCount).map((_, vertex) =>
    welder.getId(positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]),
  );

  // A side is named by its start: an offset into `indices`, in the first triangle that has it.
  const normals = getTriangleNormals(mesh);
  const sidesByKey = new Map<number, number>();
  const creaseFlags = new Uint8Array(indices.length);
  const getSideEnd = (side: number) => (side % 3 === 2 ? side - 2 : side + 1);
  for (let side = 0, sideCount = indices.length; side < sideCount; side++) {
    const offset = side - (side % 3);
    if (Number.isNaN(normals[offset])) continue;
    const startId = ids[indices[side]];
    const endId = ids[indices[getSideEnd(side)]];
    const key = startId < endId ? startId * vertexCount + endId : endId * vertexCount + startId;
    const firstSide = sidesByKey.get(key);
    if (firstSide === undefined) {
      sidesByKey.set(key, side);
      creaseFlags[side] = 1;
      continue;
    }
    const firstOffset = firstSide - (firstSide % 3);
    const cosine =
      normals[offset] * normals[firstOffset] +
      normals[offset + 1] * normals[firstOffset + 1] +
      normals[offset + 2] * normals[firstOffset + 2];
    if (cosine > SMOOTH_COSINE) creaseFlags[firstSide] = 0;
  }

  const segments: number[] = [];
  for (let side = creaseFlags.indexOf(1); side >= 0; side = creaseFlags.indexOf(1, side + 1)) {
    const start = indices[side] * 3;
    const end = indices[getSideEnd(side)] * 3;
    segments.push(positions[start], positions[start + 1], positions[start + 2]);
    segments.push(positions[end], positions[end + 1], positions[end + 2]);
  }
  return segments;
}

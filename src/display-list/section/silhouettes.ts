import { PointWelder } from "@/geometry/point-welder";
import type { TriangleMesh } from "@/meshes/types";

import { getFacing } from "./view-space";

function areNormalsEqual(normals: Float32Array, a: number, b: number): boolean {
  return (
    normals[a] === normals[b] &&
    normals[a + 1] === normals[b + 1] &&
    normals[a + 2] === normals[b + 2]
  );
}

/** True when the triangle at three offsets of `normals` is part of a smoothly shaded curve. */
export function isTriangleSmooth(normals: Float32Array, a: number, b: number, c: number): boolean {
  return !areNormalsEqual(normals, a, b) || !areNormalsEqual(normals, a, c);
}

/**
 * Returns each side between a triangle that faces the viewer and one that does not, as six numbers.
 * `positions` are in view space.
 */
export function findSilhouettes({
  positions,
  indices,
}: Pick<TriangleMesh, "positions" | "indices">): Float64Array {
  // A texture seam repeats vertices, so sides are matched by position.
  const welder = new PointWelder();
  const ids: number[] = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    ids.push(welder.getId(positions[offset], positions[offset + 1], positions[offset + 2]));
  }

  const isFrontBySide = new Map<number, boolean>();
  const segments: number[] = [];
  for (let offset = 0, length = indices.length; offset < length; offset += 3) {
    const isFront =
      getFacing(positions, indices[offset] * 3, indices[offset + 1] * 3, indices[offset + 2] * 3) >
      0;
    let start = indices[offset + 2];
    for (let corner = 0; corner < 3; corner++) {
      const end = indices[offset + corner];
      const isNeighborFront = isFrontBySide.get(ids[end] * ids.length + ids[start]);
      if (isNeighborFront === undefined) {
        isFrontBySide.set(ids[start] * ids.length + ids[end], isFront);
      } else if (isNeighborFront !== isFront) {
        segments.push(positions[start * 3], positions[start * 3 + 1], positions[start * 3 + 2]);
        segments.push(positions[end * 3], positions[end * 3 + 1], positions[end * 3 + 2]);
      }
      start = end;
    }
  }
  return new Float64Array(segments);
}

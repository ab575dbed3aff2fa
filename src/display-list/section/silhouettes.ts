import { PointWelder } from "@/geometry/point-welder";
import type { TriangleMesh } from "@/meshes/types";

import { getFacing } from "./view-space";

type IndexedPositions = Pick<TriangleMesh, "positions" | "indices">;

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

/** Returns four numbers for each side that two triangles share: their indices, then its vertices. */
function findSharedSides({ positions, indices }: IndexedPositions): Uint32Array {
  // A texture seam repeats vertices, so sides are matched by position.
  const welder = new PointWelder();
  const vertexCount = positions.length / 3;
  const ids = new Uint32Array(vertexCount);
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * 3;
    ids[index] = welder.getId(positions[offset], positions[offset + 1], positions[offset + 2]);
  }

  const trianglesBySide = new Map<number, number>();
  const sharedSides: number[] = [];
  for (let triangle = 0, triangleCount = indices.length / 3; triangle < triangleCount; triangle++) {
    let start = indices[triangle * 3 + 2];
    for (let corner = 0; corner < 3; corner++) {
      const end = indices[triangle * 3 + corner];
      const neighbor = trianglesBySide.get(ids[end] * vertexCount + ids[start]);
      if (neighbor === undefined)
        trianglesBySide.set(ids[start] * vertexCount + ids[end], triangle);
      else sharedSides.push(triangle, neighbor, start, end);
      start = end;
    }
  }
  return new Uint32Array(sharedSides);
}

/** A transformed mesh keeps its `indices`, so one entry serves every view and position of it. */
const sharedSidesByIndices = new WeakMap<Uint32Array, Uint32Array>();

/**
 * Returns each side between a triangle that faces the viewer and one that does not, as six numbers.
 * `mesh.positions` are in view space.
 */
export function findSilhouettes(mesh: IndexedPositions): Float64Array {
  const { positions, indices } = mesh;
  const sharedSides = sharedSidesByIndices.get(indices) ?? findSharedSides(mesh);
  sharedSidesByIndices.set(indices, sharedSides);

  const frontFlags = new Uint8Array(indices.length / 3);
  for (let offset = 0, length = indices.length; offset < length; offset += 3) {
    const a = indices[offset] * 3;
    const b = indices[offset + 1] * 3;
    const c = indices[offset + 2] * 3;
    if (getFacing(positions, a, b, c) > 0) frontFlags[offset / 3] = 1;
  }

  const segments: number[] = [];
  for (let offset = 0, length = sharedSides.length; offset < length; offset += 4) {
    if (frontFlags[sharedSides[offset]] === frontFlags[sharedSides[offset + 1]]) continue;
    const start = sharedSides[offset + 2] * 3;
    const end = sharedSides[offset + 3] * 3;
    segments.push(positions[start], positions[start + 1], positions[start + 2]);
    segments.push(positions[end], positions[end + 1], positions[end + 2]);
  }
  return new Float64Array(segments);
}

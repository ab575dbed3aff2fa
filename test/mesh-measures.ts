import type { Point2, Point3 } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";
import {
  getCrossProduct3,
  getDistance3,
  getDotProduct3,
  readPoint3,
  scaleVector3,
  subtractVectors3,
} from "@/geometry/vector3";
import type { ElementMesh } from "@/meshes/types";

/** Returns the positions, normals and texture coordinates of the corners of each triangle. */
export function getTriangles({ surfaces }: Pick<ElementMesh, "surfaces">) {
  return surfaces.flatMap(({ positions, normals, uvs, indices }) =>
    Array.from({ length: indices.length / 3 }, (_, triangleIndex) => {
      const corners = Array.from(indices.subarray(triangleIndex * 3, triangleIndex * 3 + 3));
      return {
        points: corners.map((index) => readPoint3(positions, index)),
        normals: corners.map((index) => readPoint3(normals, index)),
        uvs: corners.map((index): Point2 => [uvs[index * 2], uvs[index * 2 + 1]]),
      };
    }),
  );
}

/** Returns the normal that the winding of a triangle gives, with its area as the length. */
export function getAreaVector([a, b, c]: readonly Point3[]): Point3 {
  return scaleVector3(getCrossProduct3(subtractVectors3(b, a), subtractVectors3(c, a)), 0.5);
}

/** Positive for a closed mesh that is wound outward. */
export function getSignedVolume(mesh: ElementMesh): number {
  // The apex is near the mesh for precision, and off its faces so that a missing one shows.
  const apex = subtractVectors3(mesh.bounds.min, [0.3, 0.7, 1.1]);
  return getTriangles(mesh).reduce(
    (volume, { points }) =>
      volume + getDotProduct3(subtractVectors3(points[0], apex), getAreaVector(points)) / 3,
    0,
  );
}

export function getEdges({ edges }: ElementMesh) {
  return Array.from({ length: edges.length / 6 }, (_, index) => ({
    start: readPoint3(edges, index * 2),
    end: readPoint3(edges, index * 2 + 1),
  }));
}

/** Returns the largest relative difference between a side's length in texture space and in metres. */
export function getMaxTextureStretch(mesh: ElementMesh): number {
  const stretches = getTriangles(mesh).flatMap(({ points, uvs }) =>
    [0, 1, 2].map((index) => {
      const next = (index + 1) % 3;
      return Math.abs(
        getDistance(uvs[index], uvs[next]) / getDistance3(points[index], points[next]) - 1,
      );
    }),
  );
  return Math.max(...stretches);
}

import { EMPTY_BOUNDS3, getPositionBounds, mergeBounds3 } from "@/geometry/bounds3";
import type { Matrix4 } from "@/geometry/types";
import { readPoint3 } from "@/geometry/vector3";

import { type SurfacePart, type SurfaceWriter, writeSurfaces } from "./extrusion/surface-writer";
import { transformPositions, transformTriangleMesh } from "./mesh-transform";
import type { ElementMesh, Surface } from "./types";

/** The part of an `ElementMesh` that has no line work. */
type ShellMesh = Pick<ElementMesh, "surfaces" | "edges">;

export function createShellMesh(surfaces: readonly Surface[], edges: Float64Array): ElementMesh {
  const surfaceBounds = surfaces.map(({ positions }) => getPositionBounds(positions));
  return { surfaces, edges, lines: [], bounds: surfaceBounds.reduce(mergeBounds3, EMPTY_BOUNDS3) };
}

export function transformShellMesh(matrix: Matrix4, { surfaces, edges }: ShellMesh): ElementMesh {
  return createShellMesh(
    surfaces.map((surface) => ({ ...surface, ...transformTriangleMesh(matrix, surface) })),
    transformPositions(matrix, edges),
  );
}

function createCopyPart({ finish, positions, normals, uvs, indices }: Surface): SurfacePart {
  const vertexCount = positions.length / 3;
  return {
    finish,
    maxVertexCount: vertexCount,
    maxIndexCount: indices.length,
    write: (writer) => {
      const vertices = Array.from({ length: vertexCount }, (_, index) =>
        writer.addVertex(
          positions[index * 3],
          positions[index * 3 + 1],
          positions[index * 3 + 2],
          readPoint3(normals, index),
          uvs[index * 2],
          uvs[index * 2 + 1],
        ),
      );
      writeTriangles(writer, vertices, indices, 1);
    },
  };
}

/** `indices` refer to `vertices`, which holds results of `writer.addVertex`. */
export function writeTriangles(
  writer: SurfaceWriter,
  vertices: readonly number[],
  indices: ArrayLike<number>,
  winding: number,
): void {
  for (let offset = 0; offset < indices.length; offset += 3) {
    writer.addTriangle(
      vertices[indices[offset]],
      vertices[indices[offset + 1]],
      vertices[indices[offset + 2]],
      winding,
    );
  }
}

/** Joins `meshes` into one mesh with one surface per finish. */
export function mergeShellMeshes(meshes: readonly ShellMesh[]): ElementMesh {
  return createShellMesh(
    writeSurfaces(meshes.flatMap(({ surfaces }) => surfaces.map(createCopyPart))),
    new Float64Array(meshes.flatMap(({ edges }) => Array.from(edges))),
  );
}

import { EMPTY_BOUNDS3, getPositionBounds, mergeBounds3 } from "@/geometry/bounds3";
import { getFrameOrigin } from "@/geometry/frame";
import { removeTranslation } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";
import { areItemsIdentical, memoizeByIdentity } from "@/model/identity-cache";

import { type SurfacePart, writeSurfaces } from "./extrusion/surface-writer";
import { transformPositions, transformTriangleMesh } from "./mesh-transform";
import { translateShellMesh } from "./mesh-translation";
import type { ElementMesh, Surface } from "./types";

/** The part of an `ElementMesh` that has no line work. */
type ShellMesh = Pick<ElementMesh, "surfaces" | "edges">;

export function createShellMesh(surfaces: readonly Surface[], edges: Float64Array): ElementMesh {
  const surfaceBounds = surfaces.map(({ positions }) => getPositionBounds(positions));
  return { surfaces, edges, lines: [], bounds: surfaceBounds.reduce(mergeBounds3, EMPTY_BOUNDS3) };
}

/** The number of rotations and reflections of one shell that are kept. */
const MAX_ORIENTATION_COUNT = 16;

const getOrientations = memoizeByIdentity(
  (_shell: ShellMesh): { matrix: Matrix4; mesh: ElementMesh }[] => [],
);

function orientShellMesh(matrix: Matrix4, shell: ShellMesh): ElementMesh {
  const orientations = getOrientations(shell);
  const match = orientations.find((orientation) => areItemsIdentical(orientation.matrix, matrix));
  if (match) return match.mesh;
  const mesh = createShellMesh(
    shell.surfaces.map((surface) => ({
      ...transformTriangleMesh(matrix, surface),
      finish: surface.finish,
    })),
    transformPositions(matrix, shell.edges),
  );
  if (orientations.push({ matrix, mesh }) > MAX_ORIENTATION_COUNT) orientations.shift();
  return mesh;
}

/** Results for one `shell` share their arrays when their matrices differ only in translation. */
export function transformShellMesh(matrix: Matrix4, shell: ShellMesh): ElementMesh {
  const orientedMesh = orientShellMesh(removeTranslation(matrix), shell);
  return translateShellMesh(orientedMesh, getFrameOrigin(matrix));
}

function createCopyPart(surface: Surface): SurfacePart {
  return {
    finish: surface.finish,
    maxVertexCount: surface.positions.length / 3,
    maxIndexCount: surface.indices.length,
    write: (writer) => writer.addMesh(surface),
  };
}

/** Joins `meshes` into one mesh with one surface per finish. */
export function mergeShellMeshes(meshes: readonly ShellMesh[]): ElementMesh {
  const edges = new Float64Array(meshes.reduce((length, mesh) => length + mesh.edges.length, 0));
  let offset = 0;
  for (const mesh of meshes) {
    edges.set(mesh.edges, offset);
    offset += mesh.edges.length;
  }
  const parts = meshes.flatMap(({ surfaces }) => surfaces.map(createCopyPart));
  return createShellMesh(writeSurfaces(parts), edges);
}

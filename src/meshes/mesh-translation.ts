import { createTranslation } from "@/geometry/matrix4";
import type { Point3 } from "@/geometry/types";
import { addVectors3, WORLD_ORIGIN } from "@/geometry/vector3";

import { transformPositions } from "./mesh-transform";
import type { ElementMesh, Surface, TranslatedPositions, TriangleMesh } from "./types";

function applyTranslation({ positions, translation }: TranslatedPositions): Float64Array {
  return transformPositions(createTranslation(translation), positions);
}

function translateSurface(surface: Surface, translation: Point3): Surface {
  const positionSource = { positions: surface.positions, translation };
  let positions: Float64Array | undefined;
  return {
    finish: surface.finish,
    normals: surface.normals,
    uvs: surface.uvs,
    indices: surface.indices,
    positionSource,
    get positions() {
      return (positions ??= applyTranslation(positionSource));
    },
  };
}

/** The result shares the arrays of `shell`, and computes its own positions only if they are read. */
export function translateShellMesh(shell: ElementMesh, translation: Point3): ElementMesh {
  const { min, max } = shell.bounds;
  const edgeSource = { positions: shell.edges, translation };
  let edges: Float64Array | undefined;
  return {
    surfaces: shell.surfaces.map((surface) => translateSurface(surface, translation)),
    lines: [],
    bounds: { min: addVectors3(min, translation), max: addVectors3(max, translation) },
    edgeSource,
    get edges() {
      return (edges ??= applyTranslation(edgeSource));
    },
  };
}

export function fromWorldPositions(positions: Float64Array): TranslatedPositions {
  return { positions, translation: WORLD_ORIGIN };
}

/** Returns the equivalent of `mesh.positions` without computing them. */
export function getPositionSource(mesh: TriangleMesh): TranslatedPositions {
  return mesh.positionSource ?? fromWorldPositions(mesh.positions);
}

/** Returns the equivalent of `mesh.edges` without computing them. */
export function getEdgeSource(mesh: ElementMesh): TranslatedPositions {
  return mesh.edgeSource ?? fromWorldPositions(mesh.edges);
}

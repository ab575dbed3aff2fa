import { EMPTY_BOUNDS3, getPositionBounds, mergeBounds3 } from "@/geometry/bounds3";
import type { Matrix4 } from "@/geometry/types";
import type { ParsedModel } from "@/model/parsed-model";

import { transformTriangleMesh } from "./mesh-transform";
import type { ElementMesh, Surface } from "./types";

/** `matrix` maps the model's own units to the world. */
export function buildModelMesh(model: ParsedModel, matrix: Matrix4): ElementMesh {
  const surfaces = model.meshes.map((mesh): Surface => ({
    ...transformTriangleMesh(matrix, mesh),
    finish: { kind: "imported", material: mesh.material },
  }));
  const bounds = surfaces
    .map((surface) => getPositionBounds(surface.positions))
    .reduce(mergeBounds3, EMPTY_BOUNDS3);
  return { surfaces, edges: new Float64Array(0), lines: [], bounds };
}

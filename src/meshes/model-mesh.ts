import { getFrameOrigin } from "@/geometry/frame";
import type { Matrix4 } from "@/geometry/types";
import type { ParsedModel } from "@/model/parsed-model";

import { createShellMesh } from "./mesh-assembly";
import { transformTriangleMesh } from "./mesh-transform";
import { projectBoxUvs } from "./texture-coordinates";
import type { ElementMesh, Surface } from "./types";

/** `matrix` maps the model's own units to the world. `materialId` replaces its own materials. */
export function buildModelMesh(
  model: ParsedModel,
  matrix: Matrix4,
  materialId: string | null = null,
): ElementMesh {
  const surfaces = model.meshes.map((modelMesh): Surface => {
    const mesh = transformTriangleMesh(matrix, modelMesh);
    if (materialId === null)
      return { ...mesh, finish: { kind: "imported", material: modelMesh.material } };
    return {
      ...mesh,
      uvs: projectBoxUvs(mesh, getFrameOrigin(matrix)),
      finish: { kind: "material", materialId },
    };
  });
  return createShellMesh(surfaces, new Float64Array(0));
}

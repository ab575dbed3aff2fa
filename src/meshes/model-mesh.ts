import { getFrameOrigin } from "@/geometry/frame";
import { removeTranslation } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";
import { WORLD_ORIGIN } from "@/geometry/vector3";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ParsedModel } from "@/model/parsed-model";

import { createShellMesh } from "./mesh-assembly";
import { transformTriangleMesh } from "./mesh-transform";
import { translateShellMesh } from "./mesh-translation";
import { projectBoxUvs } from "./texture-coordinates";
import type { ElementMesh, Surface } from "./types";

/** A result is as large as its model, so only the last one is kept. A move or a copy reuses it. */
const getOrientedMesh = memoizeByIdentity(
  (model: ParsedModel, materialId: string | null, ...linearMatrix: [...Matrix4]) => {
    const surfaces = model.meshes.map((modelMesh): Surface => {
      const mesh = transformTriangleMesh(linearMatrix, modelMesh);
      if (materialId === null)
        return { ...mesh, finish: { kind: "imported", material: modelMesh.material } };
      const uvs = projectBoxUvs(mesh, WORLD_ORIGIN);
      return { ...mesh, uvs, finish: { kind: "material", materialId } };
    });
    return createShellMesh(surfaces, new Float64Array(0));
  },
);

/** `matrix` maps the model's own units to the world. `materialId` replaces its own materials. */
export function buildModelMesh(
  model: ParsedModel,
  matrix: Matrix4,
  materialId: string | null = null,
): ElementMesh {
  const orientedMesh = getOrientedMesh(model, materialId, ...removeTranslation(matrix));
  return translateShellMesh(orientedMesh, getFrameOrigin(matrix));
}

import { getHostPrism, getHostShape } from "@/model/building/host-faces";
import type { ResolvedSolid } from "@/model/building/opening-fit";

import { buildExtrusion } from "./extrusion/extrusion";
import { mergeShellMeshes } from "./mesh-assembly";
import type { ElementMesh, Finish } from "./types";

export function buildSolidMesh(solid: ResolvedSolid, cuts = solid.cuts): ElementMesh {
  const finish: Finish = { kind: "material", materialId: solid.materialId };
  if (!solid.cutProfiles) return buildExtrusion({ ...getHostShape(solid), finish, cuts });
  const { frame, bottom, top } = getHostPrism(solid);
  const height = bottom + top;
  return mergeShellMeshes(
    solid.cutProfiles.map((profile) => buildExtrusion({ profile, height, frame, finish })),
  );
}

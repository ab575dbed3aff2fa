import { getHostPrism, getHostShape } from "@/model/building/host-faces";
import type { ResolvedSolid } from "@/model/building/opening-fit";
import { getExtrusionDirection } from "@/model/solid";

import { buildExtrusion } from "./extrusion/extrusion";
import { mergeShellMeshes } from "./mesh-assembly";
import { turnSideUvs } from "./texture-coordinates";
import type { ElementMesh, Finish } from "./types";

function buildShells(solid: ResolvedSolid): ElementMesh {
  const finish: Finish = { kind: "material", materialId: solid.materialId };
  if (!solid.cutProfiles)
    return buildExtrusion({ ...getHostShape(solid), finish, cuts: solid.cuts });
  const { frame, bottom, top } = getHostPrism(solid);
  const height = bottom + top;
  return mergeShellMeshes(
    solid.cutProfiles.map((profile) => buildExtrusion({ profile, height, frame, finish })),
  );
}

/** The texture of a profile drawn on an elevation, such as a cornice, runs along its length. */
export function buildSolidMesh(solid: ResolvedSolid): ElementMesh {
  const mesh = buildShells(solid);
  if (solid.plane.kind === "ground") return mesh;
  const direction = getExtrusionDirection(solid);
  const surfaces = mesh.surfaces.map((surface) => ({
    ...surface,
    uvs: turnSideUvs(surface, direction),
  }));
  return { ...mesh, surfaces };
}

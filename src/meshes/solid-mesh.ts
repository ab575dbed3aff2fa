import { multiplyMatrices4 } from "@/geometry/matrix4";
import { getPlaneMatrix } from "@/geometry/plane";
import type { Solid } from "@/model/schemas/elements";

import type { SideCut } from "./extrusion/cuts";
import { buildExtrusion } from "./extrusion/extrusion";
import type { ExtrusionShape } from "./extrusion/prism";
import type { ElementMesh } from "./types";

export function getSolidShape(solid: Solid): ExtrusionShape {
  return {
    profile: { boundary: solid.profile, holes: solid.holes },
    height: solid.height,
    frame: multiplyMatrices4(solid.transform, getPlaneMatrix(solid.plane)),
  };
}

export function buildSolidMesh(solid: Solid, cuts: readonly SideCut[] = []): ElementMesh {
  return buildExtrusion({
    ...getSolidShape(solid),
    finish: { kind: "material", materialId: solid.materialId },
    cuts,
  });
}

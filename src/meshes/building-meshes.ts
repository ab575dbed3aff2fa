import { getBounds3 } from "@/geometry/bounds3";
import { composeMatrix2 } from "@/geometry/matrix2";
import {
  createAxisScale,
  createBasisMatrix,
  createTranslation,
  multiplyMatrices4,
} from "@/geometry/matrix4";
import { getPolygonSegments } from "@/geometry/polygon";
import { catchClippingError } from "@/geometry/polygon-boolean";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Point3, Polygon } from "@/geometry/types";
import { scaleVector } from "@/geometry/vector2";
import { X_AXIS, Y_AXIS, Z_AXIS } from "@/geometry/vector3";
import { getMoldingContour, type ResolvedMolding } from "@/model/building/molding";
import type { ResolvedOpening } from "@/model/building/opening-fit";
import type { ResolvedRoom } from "@/model/building/room";
import { getFloorFills } from "@/model/building/room-floor";

import { buildExtrusion } from "./extrusion/extrusion";
import { createFlatPart, writeSurfaces } from "./extrusion/surface-writer";
import { buildFillMesh } from "./fill-mesh";
import { buildDoorMesh, buildWindowMesh } from "./joinery-mesh";
import { createLineMesh, toWorldSegments } from "./line-mesh";
import { mergeShellMeshes } from "./mesh-assembly";
import { buildMoldingMesh } from "./molding-mesh";
import type { ElementMesh, Surface } from "./types";

/** Returns the volume that `opening` takes out of its host. */
export function buildOpeningVoid(opening: ResolvedOpening): ElementMesh {
  return buildExtrusion({
    profile: { boundary: opening.contour, holes: [] },
    height: -opening.depth,
    frame: opening.frame,
    finish: { kind: "material", materialId: opening.materialId },
  });
}

function buildJoinery(opening: ResolvedOpening): ElementMesh | null {
  const { frame, depth } = opening;
  const joinery = { ...opening, wallThickness: depth };
  switch (opening.kind) {
    case "door":
      return buildDoorMesh(joinery, frame);
    case "window": {
      const sillSign = opening.swing === "front" ? 1 : -1;
      const reflection = createAxisScale([0, 0, -depth / 2], Z_AXIS, sillSign);
      return buildWindowMesh(joinery, multiplyMatrices4(frame, reflection));
    }
    case "opening":
      return null;
  }
}

export function buildOpeningMesh(opening: ResolvedOpening): ElementMesh {
  const joinery = catchClippingError(() => buildJoinery(opening));
  return joinery ?? { ...createLineMesh([]), bounds: buildOpeningVoid(opening).bounds };
}

function buildCeiling(region: Polygon, level: number, materialId: string): Surface {
  const face = {
    triangulation: triangulatePolygon(region),
    frame: createBasisMatrix(X_AXIS, Y_AXIS, [0, 0, -1], [0, 0, level]),
    uvMatrix: composeMatrix2(scaleVector(region.boundary[0], -1)),
  };
  const [surface] = writeSurfaces([createFlatPart(face, { kind: "material", materialId })]);
  return { ...surface, isOneSided: true };
}

export function buildRoomMesh(room: ResolvedRoom): ElementMesh {
  const { region, level, ceilingMaterialId, isOnSlab } = room;
  // A floor is a decal only where it has to be, so that a fill can lie on it.
  const surfaces = getFloorFills(room)
    .flatMap((fill) => buildFillMesh(fill).surfaces)
    .map((surface): Surface => ({ ...surface, isDecal: isOnSlab, isOneSided: !isOnSlab }));
  const points = (region?.boundary ?? [room.position]).map(([x, y]): Point3 => [x, y, level]);
  if (region && ceilingMaterialId !== null) {
    const ceilingLevel = level + room.ceilingHeight;
    surfaces.push(buildCeiling(region, ceilingLevel, ceilingMaterialId));
    points.push([...room.position, ceilingLevel]);
  }
  return { ...createLineMesh([]), surfaces, bounds: getBounds3(points) };
}

export function getRoomWireframe({ region, level }: ResolvedRoom): Float64Array {
  const segments = region ? getPolygonSegments(region) : [];
  return toWorldSegments(createTranslation([0, 0, level]), segments);
}

export function buildMoldingRunsMesh(molding: ResolvedMolding): ElementMesh {
  const { baseLevel: level, materialId } = molding;
  const profile = getMoldingContour(molding);
  const meshes = molding.runs.map((run) =>
    buildMoldingMesh({ ...run, profile, level, materialId }),
  );
  return meshes.length === 1 ? meshes[0] : mergeShellMeshes(meshes);
}

import { IDENTITY_MATRIX4, multiplyMatrices4, transformVector3 } from "@/geometry/matrix4";
import { getPlaneMatrix } from "@/geometry/plane";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Contour, Matrix4, Plane, Point3, Polygon } from "@/geometry/types";
import { roundPoint } from "@/geometry/vector2";
import { getLength3, normalizeVector3 } from "@/geometry/vector3";

import type { ElementIdentity } from "./elements";
import { DEFAULT_MATERIAL } from "./materials";
import type { Solid } from "./schemas/elements";
import { assertValidHeight, assertValidHole } from "./validation";

export function createSolid(
  identity: ElementIdentity,
  plane: Plane,
  profile: Polygon,
  height: number,
): Solid {
  assertValidHeight(height);
  return {
    elementType: "solid",
    ...identity,
    plane,
    profile: profile.boundary,
    holes: profile.holes,
    height,
    materialId: DEFAULT_MATERIAL.id,
    transform: IDENTITY_MATRIX4,
  };
}

/** Returns the matrix from profile coordinates, with `height` along Z, to the world. */
export function getSolidFrame(solid: Solid): Matrix4 {
  return multiplyMatrices4(solid.transform, getPlaneMatrix(solid.plane));
}

export function getSolidProfile(solid: Solid): Polygon {
  return { boundary: solid.profile, holes: solid.holes };
}

export function getExtrusionDirection(solid: Solid): Point3 {
  return normalizeVector3(transformVector3(solid.transform, solid.plane.normal));
}

function getHeightScale(solid: Solid): number {
  return getLength3(transformVector3(solid.transform, solid.plane.normal));
}

/** Returns the signed height after scaling. */
export function getRealHeight(solid: Solid): number {
  return roundCoordinate(solid.height * getHeightScale(solid));
}

export function setRealHeight(solid: Solid, realHeight: number): Solid {
  assertValidHeight(realHeight);
  return { ...solid, height: roundCoordinate(realHeight / getHeightScale(solid)) };
}

/** `hole` is in profile coordinates. */
export function addHole(solid: Solid, hole: Contour): Solid {
  assertValidHole(hole, getSolidProfile(solid), getSolidFrame(solid));
  return { ...solid, holes: [...solid.holes, hole.map(roundPoint)] };
}

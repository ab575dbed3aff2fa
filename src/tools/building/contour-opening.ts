import { getBounds, getBoundsCenter } from "@/geometry/bounds";
import { getBounds3 } from "@/geometry/bounds3";
import { getPlaneMatrix, toWorldPoint } from "@/geometry/plane";
import { GAP_TOLERANCE, PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Contour, Plane } from "@/geometry/types";
import { addScaledVector3, areVectorsParallel3, scaleVector3 } from "@/geometry/vector3";
import { getElementMesh } from "@/meshes/element-mesh";
import { intersectRayWithMesh } from "@/meshes/ray-intersection";
import { findHostFace, isOpeningHost } from "@/model/building/host-faces";
import { createContourOpening } from "@/model/building/opening";
import { removeCuts } from "@/model/building/opening-fit";
import type { Opening } from "@/model/schemas/building";
import { assertValidContour } from "@/model/validation";

import { isSelectable } from "../hit-testing";
import type { ToolContext } from "../tool";

/**
 * Returns the opening that `contour` makes in the nearest face behind a vertical `plane`. Returns
 * null where there is no such face, and where the contour is an ordinary hole in a profile.
 */
export function findContourOpening(
  context: ToolContext,
  plane: Plane,
  contour: Contour,
): Opening | null {
  if (plane.kind !== "elevation") return null;
  const center = toWorldPoint(plane, getBoundsCenter(getBounds(contour)));
  const ray = {
    origin: addScaledVector3(center, plane.normal, GAP_TOLERANCE),
    direction: scaleVector3(plane.normal, -1),
  };
  const [hit] = context
    .getHostIndex()
    .findBodies(ray)
    .filter(isOpeningHost)
    .flatMap((host) => {
      const meshHit = intersectRayWithMesh(ray, getElementMesh(removeCuts(host)));
      return meshHit ? { ...meshHit, host } : [];
    })
    .sort((a, b) => a.distance - b.distance);
  if (!hit || !isSelectable(context, hit.host) || !areVectorsParallel3(hit.normal, plane.normal)) {
    return null;
  }
  const worldContour = contour.map((point) => toWorldPoint(plane, point));
  const isOnProfile = findHostFace(hit.host, hit.point)?.reference.segmentIndex === null;
  const sill = getBounds3(worldContour).min[2] - getElementMesh(hit.host).bounds.min[2];
  if (isOnProfile && Math.abs(sill) > PLANE_TOLERANCE) return null;
  assertValidContour(contour, getPlaneMatrix(plane));
  return createContourOpening(context.createIdentity(), hit.host, hit.point, worldContour);
}

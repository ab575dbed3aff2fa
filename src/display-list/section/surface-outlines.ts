import { getPositionBounds } from "@/geometry/bounds3";
import { getConvexHull } from "@/geometry/convex-hull";
import type { Contour, Plane } from "@/geometry/types";
import { transformPositions } from "@/meshes/mesh-transform";
import type { ElementMesh } from "@/meshes/types";

import { getMaxKeptZ, getViewMatrix } from "./view-space";

/**
 * Returns the convex hull of each surface in plane coordinates, farthest from the viewer first. A
 * surface that is wholly in front of the cut, or that is seen edge-on, is left out.
 */
export function getSurfaceOutlines(
  mesh: ElementMesh,
  plane: Plane,
  cutDistance: number,
): Contour[] {
  const viewMatrix = getViewMatrix(plane);
  const outlines: { hull: Contour; nearestZ: number }[] = [];
  for (const surface of mesh.surfaces) {
    const positions = transformPositions(viewMatrix, surface.positions);
    const { min, max } = getPositionBounds(positions);
    if (min[2] > getMaxKeptZ(cutDistance)) continue;
    const hull = getConvexHull(positions);
    if (hull.length >= 3) outlines.push({ hull, nearestZ: max[2] });
  }
  return outlines.sort((a, b) => a.nearestZ - b.nearestZ).map(({ hull }) => hull);
}

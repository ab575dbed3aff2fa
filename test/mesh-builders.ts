import { EMPTY_BOUNDS3, mergeBounds3 } from "@/geometry/bounds3";
import { createElevationPlane, createGroundPlane } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import type { Point3 } from "@/geometry/types";
import { buildSolidMesh } from "@/meshes/solid-mesh";
import type { ElementMesh } from "@/meshes/types";

import { buildSolid } from "./builders";

/** The plane y = 0, seen from negative y. Its coordinates are the world's x and z. */
export const FRONT_PLANE = createElevationPlane([0, 0, 0], [0, -1, 0]);

export function buildBoxMesh(min: Point3, max: Point3): ElementMesh {
  const profile = createRectangle([min[0], min[1]], [max[0], max[1]]);
  return buildSolidMesh(
    buildSolid({ plane: createGroundPlane(min[2]), profile, height: max[2] - min[2] }),
  );
}

/** Returns one mesh with the shells of all `meshes`. */
export function combineMeshes(meshes: readonly ElementMesh[]): ElementMesh {
  return {
    surfaces: meshes.flatMap((mesh) => mesh.surfaces),
    edges: new Float64Array(meshes.flatMap((mesh) => Array.from(mesh.edges))),
    lines: meshes.flatMap((mesh) => mesh.lines),
    bounds: meshes.map((mesh) => mesh.bounds).reduce(mergeBounds3, EMPTY_BOUNDS3),
  };
}

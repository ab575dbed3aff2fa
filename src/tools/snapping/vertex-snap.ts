import { getPositionBounds } from "@/geometry/bounds3";
import { clipConeToBounds, type Cone } from "@/geometry/cone";
import type { Point3, ScreenPoint } from "@/geometry/types";
import { getScreenDistance } from "@/geometry/vector2";
import { readPoint3 } from "@/geometry/vector3";
import { getElementWireframe } from "@/meshes/element-mesh";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import { getPickingCone, type Viewport } from "../viewport/viewport";

/** Returns at least the elements that have a vertex inside `cone`. */
export type ElementSearch = (cone: Cone) => readonly ResolvedElement[];

/** The search widens in these steps, so that a dense view costs little more than a sparse one. */
const TOLERANCE_FRACTIONS = [1 / 16, 1 / 4, 1];

const getWireframeBounds = memoizeByIdentity((element: ResolvedElement) =>
  getPositionBounds(getElementWireframe(element)),
);

function findVerticesInCone(element: ResolvedElement, cone: Cone): Point3[] {
  if (!clipConeToBounds(cone, getWireframeBounds(element))) return [];
  const wireframe = getElementWireframe(element);
  const [originX, originY, originZ] = cone.origin;
  const [directionX, directionY, directionZ] = cone.direction;
  const squaredSecant = 1 + (cone.slope ?? 0) ** 2;
  const vertices: Point3[] = [];
  for (let offset = 0, length = wireframe.length; offset < length; offset += 3) {
    const x = wireframe[offset] - originX;
    const y = wireframe[offset + 1] - originY;
    const z = wireframe[offset + 2] - originZ;
    const axialDistance = x * directionX + y * directionY + z * directionZ;
    if (x * x + y * y + z * z <= axialDistance * axialDistance * squaredSecant) {
      vertices.push(readPoint3(wireframe, offset / 3));
    }
  }
  return vertices;
}

/** Returns the vertex that a perspective `viewport` shows nearest to `point`, within `tolerance`. */
export function findNearestVertex(
  searchElements: ElementSearch,
  viewport: Viewport,
  point: ScreenPoint,
  tolerance: number,
): Point3 | null {
  for (const fraction of TOLERANCE_FRACTIONS) {
    let maxDistance = tolerance * fraction;
    let nearestVertex: Point3 | null = null;
    const cone = getPickingCone(viewport, point, maxDistance);
    for (const element of searchElements(cone)) {
      for (const vertex of findVerticesInCone(element, cone)) {
        const distance = getScreenDistance(point, viewport.toScreenPoint(vertex));
        if (distance > maxDistance) continue;
        maxDistance = distance;
        nearestVertex = vertex;
      }
    }
    if (nearestVertex) return nearestVertex;
  }
  return null;
}

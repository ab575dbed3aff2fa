import { projectRayOntoAxis } from "@/geometry/plane";
import { clampNumber } from "@/geometry/scalar";
import { getDistanceToSegment } from "@/geometry/segment";
import type { Point3, Ray, ScreenPoint } from "@/geometry/types";
import { toPoint2 } from "@/geometry/vector2";
import {
  addScaledVector3,
  getDistance3,
  getDotProduct3,
  normalizeVector3,
  readPoint3,
  subtractVectors3,
} from "@/geometry/vector3";
import { getElementWireframe } from "@/meshes/element-mesh";
import type { MeshHit } from "@/meshes/ray-intersection";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { Viewport } from "./viewport/viewport";

/** A line up to this many metres behind a face lies on it. */
const MAX_SURFACE_DEPTH = 0.005;

interface EdgeHit {
  readonly start: Point3;
  readonly end: Point3;
  /** In screen points. */
  readonly distance: number;
}

/** Returns the edge of the element's wireframe that `viewport` shows nearest to `point`. */
export function findNearestEdge(
  element: ResolvedElement,
  point: ScreenPoint,
  viewport: Viewport,
): EdgeHit | null {
  const wireframe = getElementWireframe(element);
  let nearestEdge: EdgeHit | null = null;
  for (let index = 0; index < wireframe.length / 3; index += 2) {
    const start = readPoint3(wireframe, index);
    const end = readPoint3(wireframe, index + 1);
    const ends = viewport.toScreenSegment(start, end);
    if (!ends) continue;
    const segment = { start: toPoint2(ends[0]), end: toPoint2(ends[1]) };
    const distance = getDistanceToSegment(toPoint2(point), segment);
    if (!nearestEdge || distance < nearestEdge.distance) nearestEdge = { start, end, distance };
  }
  return nearestEdge;
}

/** True when `ray` passes the edge only after it has crossed the plane of `face`. */
export function isEdgeBehindFace({ start, end }: EdgeHit, face: MeshHit, ray: Ray): boolean {
  const direction = normalizeVector3(subtractVectors3(end, start));
  const offset = projectRayOntoAxis(ray, { origin: start, direction }) ?? 0;
  const point = addScaledVector3(
    start,
    direction,
    clampNumber(offset, 0, getDistance3(start, end)),
  );
  const faceDistance = getDotProduct3(subtractVectors3(point, face.point), face.normal);
  const farSide = Math.sign(getDotProduct3(ray.direction, face.normal));
  return faceDistance * farSide > MAX_SURFACE_DEPTH;
}

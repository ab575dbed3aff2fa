import Flatbush from "flatbush";

import { containsBounds, doBoundsIntersect, expandBounds, getBounds } from "@/geometry/bounds";
import { getBounds3Corners, getPositionBounds } from "@/geometry/bounds3";
import type { Bounds, Point3, ScreenPoint } from "@/geometry/types";
import { getScreenDistance, toPoint2 } from "@/geometry/vector2";
import { readPoint3 } from "@/geometry/vector3";
import { getElementWireframe } from "@/meshes/element-mesh";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { Viewport } from "../viewport/viewport";

export type VertexFinder = (screenPoint: ScreenPoint) => Point3 | null;

interface VertexHit {
  readonly vertex: Point3;
  /** In screen points. */
  readonly distance: number;
}

/** In screen points. The viewport puts a point that is behind the camera outside these bounds. */
const PROJECTION_BOUNDS = expandBounds(getBounds([[0, 0]]), 50_000);

const getWireframeBounds = memoizeByIdentity((element: ResolvedElement) =>
  getPositionBounds(getElementWireframe(element)),
);

/** Returns bounds that contain the screen position of every vertex of `element`. */
function getScreenBounds(element: ResolvedElement, viewport: Viewport): Bounds {
  const corners = getBounds3Corners(getWireframeBounds(element));
  const bounds = getBounds(corners.map((corner) => toPoint2(viewport.toScreenPoint(corner))));
  const isPartlyBehindCamera =
    doBoundsIntersect(PROJECTION_BOUNDS, bounds) && !containsBounds(PROJECTION_BOUNDS, bounds);
  return isPartlyBehindCamera ? PROJECTION_BOUNDS : bounds;
}

function indexVertices(element: ResolvedElement, viewport: Viewport): Flatbush {
  const wireframe = getElementWireframe(element);
  const vertexIndex = new Flatbush(wireframe.length / 3);
  for (let index = 0; index < wireframe.length / 3; index++) {
    const { x, y } = viewport.toScreenPoint(readPoint3(wireframe, index));
    vertexIndex.add(x, y);
  }
  vertexIndex.finish();
  return vertexIndex;
}

/**
 * Finds vertices by their screen position, for 3D snapping during one drag. An element's vertices
 * are projected when the finger first comes near it.
 */
export function createVertexFinder(
  allElements: readonly ResolvedElement[],
  viewport: Viewport,
  tolerance: number,
): VertexFinder {
  const elements = allElements.filter((element) => getElementWireframe(element).length > 0);
  if (elements.length === 0) return () => null;

  const elementIndex = new Flatbush(elements.length);
  for (const element of elements) {
    const { minX, minY, maxX, maxY } = getScreenBounds(element, viewport);
    elementIndex.add(minX, minY, maxX, maxY);
  }
  elementIndex.finish();
  const getVertexIndex = memoizeByIdentity(indexVertices);

  function findVertexHits(element: ResolvedElement, point: ScreenPoint): VertexHit[] {
    return getVertexIndex(element, viewport)
      .neighbors(point.x, point.y, 1, tolerance)
      .map((index) => {
        const vertex = readPoint3(getElementWireframe(element), index);
        return { vertex, distance: getScreenDistance(point, viewport.toScreenPoint(vertex)) };
      });
  }

  return (point) =>
    elementIndex
      .neighbors(point.x, point.y, Infinity, tolerance)
      .flatMap((index) => findVertexHits(elements[index], point))
      .sort((a, b) => a.distance - b.distance)[0]?.vertex ?? null;
}

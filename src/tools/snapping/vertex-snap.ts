import Flatbush from "flatbush";

import type { Point3, ScreenPoint } from "@/geometry/types";
import { readPoint3 } from "@/geometry/vector3";
import { getElementWireframe } from "@/meshes/element-mesh";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { Viewport } from "../viewport/viewport";

export type VertexFinder = (screenPoint: ScreenPoint) => Point3 | null;

/** Indexes the vertices of `elements` by their screen position, for 3D snapping during one drag. */
export function createVertexFinder(
  elements: readonly ResolvedElement[],
  viewport: Viewport,
  tolerance: number,
): VertexFinder {
  const vertices: Point3[] = [];
  for (const element of elements) {
    const wireframe = getElementWireframe(element);
    for (let index = 0; index < wireframe.length / 3; index++) {
      vertices.push(readPoint3(wireframe, index));
    }
  }
  if (vertices.length === 0) return () => null;

  const screenIndex = new Flatbush(vertices.length);
  for (const vertex of vertices) {
    const { x, y } = viewport.toScreenPoint(vertex);
    screenIndex.add(x, y);
  }
  screenIndex.finish();
  return ({ x, y }) => vertices[screenIndex.neighbors(x, y, 1, tolerance)[0]] ?? null;
}

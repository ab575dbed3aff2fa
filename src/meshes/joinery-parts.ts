import { getIntervalLength, type Interval } from "@/geometry/interval";
import { createTranslation } from "@/geometry/matrix4";
import { offsetPolyline } from "@/geometry/offset";
import { createRectangle } from "@/geometry/shapes";
import type { Polygon } from "@/geometry/types";

import { buildExtrusion } from "./extrusion/extrusion";
import type { ElementMesh } from "./types";

/** `depth` is measured into the wall from its front face. */
export function extrudePolygons(
  polygons: readonly Polygon[],
  depth: Interval,
  materialId: string,
): ElementMesh[] {
  const frame = createTranslation([0, 0, -depth[1]]);
  const height = getIntervalLength(depth);
  return polygons.map((profile) =>
    buildExtrusion({ profile, height, frame, finish: { kind: "material", materialId } }),
  );
}

/** A positive `distance` is outward. A polygon that is too small for an inset is left out. */
export function offsetPolygons(polygons: readonly Polygon[], distance: number): Polygon[] {
  return polygons.flatMap((polygon) => {
    const boundary = offsetPolyline({ points: polygon.boundary, closed: true }, distance);
    return boundary ? [{ boundary, holes: [] }] : [];
  });
}

export function createStrip(x: Interval, y: Interval): Polygon {
  return { boundary: createRectangle([x[0], y[0]], [x[1], y[1]]), holes: [] };
}

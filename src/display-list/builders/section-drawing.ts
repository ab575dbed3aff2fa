import {
  getPerimeter,
  getPolygonArea,
  getPolygonContours,
  toClosedPolylines,
} from "@/geometry/polygon";
import type { Polygon } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import type { ResolvedElement } from "@/model/resolved-elements";

import { type MeshProjection, projectMesh } from "../section/project-mesh";
import type { DrawingView, ElementDrawing, ShapeItem } from "../types";

/** A cut thicker than this many metres is a mass: a tone, so that the plan under it stays legible. */
const MAX_OPAQUE_CUT_THICKNESS = 0.7;
const MASS_OPACITY = 0.3;
const FURNITURE_CUT_OPACITY = 0.15;

function buildCutItem(polygon: Polygon, isWall: boolean): ShapeItem {
  const perimeter = getPolygonContours(polygon).reduce((sum, ring) => sum + getPerimeter(ring), 0);
  const isMass = !isWall && (2 * getPolygonArea(polygon)) / perimeter > MAX_OPAQUE_CUT_THICKNESS;
  return {
    kind: "shape",
    pass: "cut",
    polygons: [polygon],
    fill: "layer",
    fillOpacity: isMass ? MASS_OPACITY : 1,
    stroke: "layer",
    strokeWidth: isMass ? 2 : 0.5,
  };
}

/** Draws an element as an architect's section: solid where it is cut, and outlined beyond. */
export function drawProjection(
  element: ResolvedElement,
  projection: MeshProjection,
  isRegionBoundary: boolean,
): ElementDrawing {
  return {
    element,
    bounds: projection.bounds,
    items: projection.cutPolygons.map((polygon) =>
      buildCutItem(polygon, element.elementType === "wall"),
    ),
    outlines: projection.cutPolygons.flatMap(toClosedPolylines),
    isRegionBoundary,
    areas: projection.cutPolygons,
    projection,
  };
}

export function buildSectionDrawing(element: ResolvedElement, view: DrawingView): ElementDrawing {
  const mesh = getElementMesh(element);
  const projection = projectMesh(mesh, view.plane, view.cutDistance);
  return drawProjection(element, projection, mesh.surfaces.length > 0);
}

/** Furniture is lighter than the building: outlined where it is cut, and no boundary of a region. */
export function buildFurnitureSection(element: ResolvedElement, view: DrawingView): ElementDrawing {
  const drawing = buildSectionDrawing(element, view);
  const cutItem: ShapeItem = {
    kind: "shape",
    pass: "line",
    polygons: drawing.areas,
    fill: "muted",
    fillOpacity: FURNITURE_CUT_OPACITY,
    stroke: "muted",
  };
  return { ...drawing, items: [cutItem], isRegionBoundary: false };
}

import { getPlaneMatrix } from "@/geometry/plane";
import type { Matrix2, Plane } from "@/geometry/types";
import type { ResolvedElement } from "@/model/resolved-elements";

import { buildAssetDrawing, buildImageDrawing } from "./builders/asset-drawings";
import { buildFurniturePlan, buildMoldingPlan, buildOpeningPlan } from "./builders/plan-symbols";
import {
  buildDimensionDrawing,
  buildFillDrawing,
  buildLabelDrawing,
  buildStrokeDrawing,
} from "./builders/planar-drawings";
import { buildRoomPlan } from "./builders/room-plan";
import { buildFurnitureSection, buildSectionDrawing } from "./builders/section-drawing";
import { addSurfaceTone } from "./builders/surface-tones";
import { buildSolidDrawing, buildWallDrawing } from "./builders/wall-drawings";
import { getFramePlacement } from "./drawing-view";
import type { DrawingView, ElementDrawing } from "./types";

/** Flat content is drawn when it lies on the view's plane, or between that and the cut. */
function buildWhenOnPlane<Planar extends { readonly plane: Plane }>(
  element: Planar,
  view: DrawingView,
  buildDrawing: (element: Planar, matrix: Matrix2) => ElementDrawing,
): ElementDrawing | null {
  const placement = getFramePlacement(getPlaneMatrix(element.plane), view);
  return placement && !placement.isBehindPlane ? buildDrawing(element, placement.matrix) : null;
}

function buildUntonedDrawing(element: ResolvedElement, view: DrawingView): ElementDrawing | null {
  const isPlan = view.plane.kind === "ground";
  switch (element.elementType) {
    case "stroke": {
      const drawing = buildWhenOnPlane(element, view, buildStrokeDrawing);
      // In an elevation, a plan's lines would only repeat the ground line.
      const isEdgeOnPlan = element.plane.kind === "ground" && view.plane.kind === "elevation";
      return drawing ?? (isEdgeOnPlan ? null : buildSectionDrawing(element, view));
    }
    case "fill":
      return buildWhenOnPlane(element, view, buildFillDrawing);
    case "dimension":
      return buildWhenOnPlane(element, view, buildDimensionDrawing);
    case "label":
      return buildWhenOnPlane(element, view, buildLabelDrawing);
    case "solid":
      return buildSolidDrawing(element, view);
    case "wall":
      return buildWallDrawing(element, view);
    case "opening":
      return (isPlan ? buildOpeningPlan : buildSectionDrawing)(element, view);
    case "room":
      return (isPlan ? buildRoomPlan : buildSectionDrawing)(element, view);
    case "molding":
      return (isPlan ? buildMoldingPlan : buildSectionDrawing)(element, view);
    case "furniture":
      return (isPlan ? buildFurniturePlan : buildFurnitureSection)(element, view);
    case "importedAsset":
      return buildAssetDrawing(element, view);
    case "referenceImage":
      return buildImageDrawing(element, view);
  }
}

/** Returns null for an element that the view does not show. */
export function buildElementDrawing(
  element: ResolvedElement,
  view: DrawingView,
): ElementDrawing | null {
  const drawing = buildUntonedDrawing(element, view);
  return drawing && view.plane.kind === "elevation" ? addSurfaceTone(drawing, view) : drawing;
}

import { getBounds, getBoundsCorners, mergeBounds, transformBounds } from "@/geometry/bounds";
import { getBounds3Corners } from "@/geometry/bounds3";
import { transformPoints2 } from "@/geometry/matrix2";
import { toPlanePoint } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { PLACEHOLDER_COLOR } from "@/meshes/asset-mesh";
import { getElementMesh } from "@/meshes/element-mesh";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import { getAssetMatrix, getLayerVisibility, type ResolvedAsset } from "@/model/resolved-elements";
import type { ReferenceImage } from "@/model/schemas/elements";

import { getFramePlacement } from "../drawing-view";
import type { DrawingView, ElementDrawing, ShapeItem } from "../types";
import { buildModelDrawing } from "./model-drawing";

function buildImportedDrawing(
  asset: ResolvedAsset,
  drawing: ParsedDrawing,
  view: DrawingView,
): ElementDrawing | null {
  const placement = getFramePlacement(getAssetMatrix(asset), view);
  if (!placement) return null;
  const { matrix, isBehindPlane } = placement;
  const layerVisibility = getLayerVisibility(asset, drawing);
  const showsFurtherLayers = drawing.layers.some(
    (layer, index) => layerVisibility[index] && !layer.visible,
  );
  const bounds =
    showsFurtherLayers && drawing.pathIndex
      ? mergeBounds(drawing.bounds, drawing.pathIndex)
      : drawing.bounds;
  return {
    element: asset,
    bounds: transformBounds(matrix, bounds),
    items: [{ kind: "imported-drawing", drawing, layerVisibility, matrix, isFaint: isBehindPlane }],
    isRegionBoundary: !isBehindPlane,
  };
}

/** A crossed-out box for an asset whose file is missing. */
function buildPlaceholderDrawing(asset: ResolvedAsset, view: DrawingView): ElementDrawing {
  const corners = getBounds3Corners(getElementMesh(asset).bounds);
  const bounds = getBounds(corners.map((corner) => toPlanePoint(view.plane, corner)));
  const boundary = getBoundsCorners(bounds);
  const areas = [{ boundary, holes: [] }];
  const item: ShapeItem = {
    kind: "shape",
    pass: "annotation",
    polygons: areas,
    polylines: [0, 1].map((index) => ({
      points: [boundary[index], boundary[index + 2]],
      closed: false,
    })),
    stroke: PLACEHOLDER_COLOR,
  };
  return { element: asset, bounds, items: [item], areas };
}

export function buildAssetDrawing(asset: ResolvedAsset, view: DrawingView): ElementDrawing | null {
  switch (asset.content.kind) {
    case "drawing":
      return buildImportedDrawing(asset, asset.content.drawing, view);
    case "model":
      return buildModelDrawing(asset, asset.content.model, view);
    case "missing":
      return buildPlaceholderDrawing(asset, view);
    case "loading":
      return null;
  }
}

export function buildImageDrawing(image: ReferenceImage, view: DrawingView): ElementDrawing | null {
  const matrix = getFramePlacement(image.transform, view)?.matrix;
  if (!matrix) return null;
  const boundary = transformPoints2(matrix, createRectangle([0, 0], [image.width, image.height]));
  return {
    element: image,
    bounds: getBounds(boundary),
    items: [{ kind: "image", image, matrix }],
    areas: [{ boundary, holes: [] }],
  };
}

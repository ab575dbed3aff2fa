import { getBounds, getBoundsCorners, mergeBounds, transformBounds } from "@/geometry/bounds";
import { getBounds3Corners } from "@/geometry/bounds3";
import { transformPoints2 } from "@/geometry/matrix2";
import { multiplyMatrices4 } from "@/geometry/matrix4";
import { toPlanePoint } from "@/geometry/plane";
import { toClosedPolylines } from "@/geometry/polygon";
import { createRectangle } from "@/geometry/shapes";
import { PLACEHOLDER_COLOR } from "@/meshes/asset-mesh";
import { getElementMesh } from "@/meshes/element-mesh";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import type { ParsedModel } from "@/model/parsed-model";
import { getAssetMatrix, getLayerVisibility, type ResolvedAsset } from "@/model/resolved-elements";
import type { ReferenceImage } from "@/model/schemas/elements";

import { getFramePlacement } from "../drawing-view";
import { getModelSection } from "../section/model-section";
import { getSurfaceOutlines } from "../section/surface-outlines";
import { getMaxKeptZ, getViewMatrix } from "../section/view-space";
import type { DrawingView, ElementDrawing, ShapeItem } from "../types";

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

/** A model too detailed for hidden-line removal shows the convex hull of each of its meshes. */
function buildModelDrawing(
  asset: ResolvedAsset,
  model: ParsedModel,
  view: DrawingView,
): ElementDrawing {
  const viewMatrix = multiplyMatrices4(getViewMatrix(view.plane), getAssetMatrix(asset));
  const { hulls, farthestZ, nearestZ } = getSurfaceOutlines(model, viewMatrix, view.cutDistance);
  const areas = hulls.map((boundary) => ({ boundary, holes: [] }));
  const section = getModelSection(model, viewMatrix, view.cutDistance);
  const cutPolygons = section?.cutPolygons ?? [];
  const outlines = section
    ? section.visibleEdges.concat(cutPolygons.flatMap(toClosedPolylines))
    : areas.flatMap(toClosedPolylines);
  const symbol = { kind: "shape", pass: "symbol" } as const;
  return {
    element: asset,
    bounds: getBounds(hulls.concat(outlines.map((outline) => outline.points)).flat()),
    items: [
      { ...symbol, polygons: areas, fill: "paper", fillOpacity: 0.85 },
      { ...symbol, polygons: cutPolygons, fill: "muted", fillOpacity: 0.45 },
      { ...symbol, polylines: outlines, stroke: "muted", strokeWidth: 1 },
    ],
    outlines,
    areas,
    // A cut model, such as a room scan, goes under the furniture that stands in it.
    stackingOrder: nearestZ > getMaxKeptZ(view.cutDistance) ? farthestZ : nearestZ,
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

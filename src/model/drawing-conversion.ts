import { composeMatrix2, transformPoint2 } from "@/geometry/matrix2";
import { GROUND_PLANE } from "@/geometry/plane";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Plane, Point2 } from "@/geometry/types";
import { arePointsEqual } from "@/geometry/vector2";

import { EditError } from "./edit-error";
import { createPlaneMapping } from "./element-transform";
import type { ElementIdentity } from "./elements";
import { ImportError } from "./import-error";
import { CAP_HEIGHT_RATIO, estimateTextWidth, LINE_HEIGHT_RATIO } from "./label";
import {
  type DrawingText,
  getDrawingPathPoints,
  isForegroundColor,
  muteDrawingColor,
  type ParsedDrawing,
} from "./parsed-drawing";
import { type IdFactory, LAYER_LINE_COLOR } from "./project";
import { getAssetMatrix, getLayerVisibility } from "./resolved-elements";
import type { ImportedAsset, Label, Stroke } from "./schemas/elements";
import { createStroke, type StrokeStyle } from "./stroke";

export const CONVERSION_LIMITS = { maxElementCount: 5000, maxPointCount: 100_000 };

/** In points. */
const CONVERTED_LINE_WIDTH = 1;

/** Measures the content of the drawing's layers that `asset` shows. */
export function measureConversion(asset: ImportedAsset, drawing: ParsedDrawing) {
  const { pathLayerIndices, pathOffsets } = drawing;
  const visibility = getLayerVisibility(asset, drawing);
  let elementCount = drawing.texts.filter((text) => visibility[text.layerIndex]).length;
  let pointCount = 0;
  for (let pathIndex = 0; pathIndex < pathLayerIndices.length; pathIndex++) {
    if (!visibility[pathLayerIndices[pathIndex]]) continue;
    elementCount++;
    pointCount += pathOffsets[pathIndex + 1] - pathOffsets[pathIndex];
  }
  const { maxElementCount, maxPointCount } = CONVERSION_LIMITS;
  return { elementCount, isTooLarge: elementCount > maxElementCount || pointCount > maxPointCount };
}

/** A closed path that crosses itself stays open, and a path with no length gives no stroke. */
function convertPath(
  identity: ElementIdentity,
  plane: Plane,
  points: readonly Point2[],
  style: StrokeStyle,
): Stroke[] {
  const openPolyline = { points, closed: false };
  const polylines = arePointsEqual(points[0], points[points.length - 1])
    ? [{ points: points.slice(0, -1), closed: true }, openPolyline]
    : [openPolyline];
  for (const polyline of polylines) {
    try {
      return [createStroke(identity, plane, polyline, style)];
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
    }
  }
  return [];
}

function getTextCenter(text: DrawingText): Point2 {
  const fontSize = text.height / CAP_HEIGHT_RATIO;
  const width = estimateTextWidth(text.text, fontSize);
  const height = text.height + (text.text.split("\n").length - 1) * fontSize * LINE_HEIGHT_RATIO;
  return transformPoint2(composeMatrix2(text.position, text.rotation), [
    { left: width / 2, center: 0, right: -width / 2 }[text.horizontalAlign],
    { top: -height / 2, middle: 0, baseline: height / 2 }[text.verticalAlign],
  ]);
}

/** Returns strokes and labels, on the asset's layer, for what `asset` shows of `drawing`. */
export function convertDrawing(
  asset: ImportedAsset,
  drawing: ParsedDrawing,
  createId: IdFactory,
): (Stroke | Label)[] {
  if (measureConversion(asset, drawing).isTooLarge) {
    throw new ImportError("import-conversion-too-large", CONVERSION_LIMITS);
  }
  const visibility = getLayerVisibility(asset, drawing);
  const mapping = createPlaneMapping(GROUND_PLANE, getAssetMatrix(asset));
  const createIdentity = () => ({ id: createId(), layerId: asset.layerId });
  const styles = drawing.colors.map((color): StrokeStyle => ({
    width: CONVERTED_LINE_WIDTH,
    color: isForegroundColor(color) ? LAYER_LINE_COLOR : muteDrawingColor(color),
    lineStyle: "solid",
  }));

  const strokes = Array.from(drawing.pathLayerIndices).flatMap((layerIndex, pathIndex) => {
    if (!visibility[layerIndex]) return [];
    const points = getDrawingPathPoints(drawing, pathIndex).map(mapping.mapPoint);
    const style = styles[drawing.pathColorIndices[pathIndex]];
    return convertPath(createIdentity(), mapping.plane, points, style);
  });
  const labels = drawing.texts
    .filter((text) => visibility[text.layerIndex])
    .map((text): Label => ({
      elementType: "label",
      ...createIdentity(),
      plane: mapping.plane,
      position: mapping.mapPoint(getTextCenter(text)),
      text: text.text,
      textHeight: roundCoordinate(text.height * mapping.scale),
      rotation: mapping.mapAngle(text.rotation),
    }))
    .filter((label) => label.textHeight > 0);
  return [...strokes, ...labels];
}

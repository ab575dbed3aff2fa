import { getMeanScale2, multiplyMatrices2 } from "@/geometry/matrix2";
import { IMPORTED_LINE_WIDTH } from "@/meshes/asset-mesh";
import { mixColors } from "@/model/color";

import { findVisiblePaths } from "../line-work";
import type { ImportedDrawingItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { getUnderlayColor } from "./palette";
import { getVisibleBounds, PathWriter } from "./path-writer";
import { layOutText } from "./text-layout";
import type { PaintedItem, PictureOptions } from "./types";

/** How far the colours of a drawing behind the plane move toward the paper's. */
const FAINT_FRACTION = 0.65;

/** In minimum feature sizes: just long enough for `PathWriter` to keep it. */
const DOT_LENGTH = 1.01;

type DrawingOptions = Omit<PictureOptions, "lengthFormat">;

/** True when every vertex of the range lies within `radius` of its first. */
function isWithinRadius(coordinates: Float64Array, start: number, end: number, radius: number) {
  for (let index = start + 1; index < end; index++) {
    const deltaX = coordinates[2 * index] - coordinates[2 * start];
    const deltaY = coordinates[2 * index + 1] - coordinates[2 * start + 1];
    if (deltaX * deltaX + deltaY * deltaY >= radius * radius) return false;
  }
  return true;
}

/**
 * Returns a writer for each colour. Paths too small to draw become one dot for each cell of a grid,
 * so that a curve made of many short lines stays visible.
 */
function writePaths(item: ImportedDrawingItem, options: DrawingOptions): PathWriter[] {
  const { colors, coordinates, pathOffsets, pathColorIndices } = item.drawing;
  const matrix = multiplyMatrices2(options.matrix, item.matrix);
  const writers = colors.map(() => new PathWriter(options, item.matrix));
  const fileBounds = getVisibleBounds(matrix, options.size);
  const featureSize = MEDIUM_LIMITS[options.medium].minFeatureSize / getMeanScale2(matrix);
  const cellSize = 2 * featureSize;
  const columnCount = Math.ceil((fileBounds.maxX - fileBounds.minX) / cellSize);
  const dottedCells = new Set<number>();
  for (const pathIndex of findVisiblePaths(item, fileBounds)) {
    const writer = writers[pathColorIndices[pathIndex]];
    const start = pathOffsets[pathIndex];
    const end = pathOffsets[pathIndex + 1];
    if (!isWithinRadius(coordinates, start, end, featureSize)) {
      writer.addVertexRange(coordinates, start, end);
      continue;
    }
    const x = coordinates[2 * start];
    const y = coordinates[2 * start + 1];
    const row = Math.floor((y - fileBounds.minY) / cellSize);
    const cellIndex = row * columnCount + Math.floor((x - fileBounds.minX) / cellSize);
    if (dottedCells.has(cellIndex)) continue;
    dottedCells.add(cellIndex);
    writer.addSegments([x, y, x + featureSize * DOT_LENGTH, y]);
  }
  return writers;
}

/** Gives one path for each of the drawing's colours. */
export function paintImportedDrawing(
  item: ImportedDrawingItem,
  options: DrawingOptions,
): Required<PaintedItem> {
  const { drawing, layerVisibility, isFaint } = item;
  const { palette } = options;
  const matrix = multiplyMatrices2(options.matrix, item.matrix);
  const colors = drawing.colors.map((color) =>
    mixColors(getUnderlayColor(color, palette), palette.paper, isFaint ? FAINT_FRACTION : 0),
  );

  const writers = writePaths(item, options);

  const { lineWidthScale, maxTextCount } = MEDIUM_LIMITS[options.medium];
  const strokeWidth = IMPORTED_LINE_WIDTH * lineWidthScale;
  const texts = maxTextCount > 0 ? drawing.texts : [];
  return {
    pass: isFaint ? "underlay" : "line",
    shapes: writers.map((writer, index) => ({
      kind: "path",
      pathData: writer.getPathData(),
      style: { stroke: colors[index], strokeWidth },
    })),
    texts: texts.flatMap((text) =>
      layerVisibility[text.layerIndex]
        ? layOutText(text, matrix, colors[text.colorIndex], options)
        : [],
    ),
  };
}

import { getMeanScale2, multiplyMatrices2 } from "@/geometry/matrix2";
import type { Matrix2 } from "@/geometry/types";
import { IMPORTED_LINE_WIDTH } from "@/meshes/asset-mesh";
import { mixColors } from "@/model/color";
import { CAP_HEIGHT_RATIO, LINE_HEIGHT_RATIO } from "@/model/label";
import type { DrawingText } from "@/model/parsed-drawing";

import { findVisiblePaths } from "../line-work";
import type { ImportedDrawingItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { getUnderlayColor } from "./palette";
import { getVisibleBounds, PathWriter } from "./path-writer";
import { layOutText } from "./text-layout";
import type { PaintedItem, PictureOptions } from "./types";

/** How far the colours of a drawing behind the plane move toward the paper's. */
const FAINT_FRACTION = 0.65;

/** In a picture with more paths than this, a path as large as a cell becomes a dot too. */
const MAX_DETAILED_PATH_COUNT = 50_000;

/** In minimum feature sizes: just long enough for `PathWriter` to keep it. */
const DOT_LENGTH = 1.01;

type DrawingOptions = Omit<PictureOptions, "lengthFormat">;

/**
 * Returns a writer for each colour. Paths too small to draw become one dot for each cell of a grid,
 * so that a curve made of many short lines stays visible.
 */
function writePaths(
  item: ImportedDrawingItem,
  matrix: Matrix2,
  options: DrawingOptions,
): PathWriter[] {
  const { drawing, layerVisibility } = item;
  const { coordinates, pathOffsets, pathLayerIndices, pathColorIndices, pathIndex } = drawing;
  if (!pathIndex) return [];
  const pathBounds = pathIndex.itemBounds;
  const writers = drawing.colors.map(() => new PathWriter(options, item.matrix));
  const fileBounds = getVisibleBounds(matrix, options.size);
  const indices = item.pathRange
    ? findVisiblePaths(item, fileBounds)
    : pathIndex.findItems(fileBounds);
  const pathCount = indices.length;
  const featureSize = MEDIUM_LIMITS[options.medium].minFeatureSize / getMeanScale2(matrix);
  const cellSize = 2 * featureSize;
  const maxDotSize = pathCount > MAX_DETAILED_PATH_COUNT ? cellSize : featureSize;
  const { minX, minY, maxX } = fileBounds;
  const columnCount = Math.ceil((maxX - minX) / cellSize);
  // A hash table, since a `Set` is several times slower on Hermes. A collision repeats a dot.
  const dottedCells = new Int32Array(2 ** Math.ceil(Math.log2(pathCount + 1))).fill(-1);
  const slotMask = dottedCells.length - 1;
  const dot = new Float64Array(4);
  for (let position = 0; position < pathCount; position++) {
    const index = indices[position];
    if (!layerVisibility[pathLayerIndices[index]]) continue;
    const width = pathBounds[4 * index + 2] - pathBounds[4 * index];
    const height = pathBounds[4 * index + 3] - pathBounds[4 * index + 1];
    const writer = writers[pathColorIndices[index]];
    const start = pathOffsets[index];
    if (width > maxDotSize || height > maxDotSize) {
      writer.addVertexRange(coordinates, start, pathOffsets[index + 1]);
      continue;
    }
    const x = coordinates[2 * start];
    const y = coordinates[2 * start + 1];
    const cellIndex = (((y - minY) / cellSize) | 0) * columnCount + (((x - minX) / cellSize) | 0);
    if (dottedCells[cellIndex & slotMask] === cellIndex) continue;
    dottedCells[cellIndex & slotMask] = cellIndex;
    dot[0] = x;
    dot[2] = x + featureSize * DOT_LENGTH;
    dot[1] = dot[3] = y;
    writer.addVertexRange(dot, 0, 2);
  }
  return writers;
}

/** Rejects hidden texts, and most illegible and distant ones at a fraction of the cost of a layout. */
function findCandidateTexts(
  item: ImportedDrawingItem,
  matrix: Matrix2,
  options: DrawingOptions,
): DrawingText[] {
  const { minFontSize, maxTextCount } = MEDIUM_LIMITS[options.medium];
  if (maxTextCount === 0) return [];
  const minHeight = (minFontSize * CAP_HEIGHT_RATIO) / getMeanScale2(matrix);
  const { minX, minY, maxX, maxY } = getVisibleBounds(matrix, options.size);
  return item.drawing.texts.filter((text) => {
    if (text.height < minHeight || !item.layerVisibility[text.layerIndex]) return false;
    // No character adds more than a line's height to the width or the height.
    const maxSize = (text.text.length * text.height * LINE_HEIGHT_RATIO) / CAP_HEIGHT_RATIO;
    const x = text.position[0];
    const y = text.position[1];
    return x >= minX - maxSize && x <= maxX + maxSize && y >= minY - maxSize && y <= maxY + maxSize;
  });
}

/** Gives one path for each of the drawing's colours. */
export function paintImportedDrawing(
  item: ImportedDrawingItem,
  options: DrawingOptions,
): Required<PaintedItem> {
  const { drawing, isFaint } = item;
  const { palette } = options;
  const matrix = multiplyMatrices2(options.matrix, item.matrix);
  const colors = drawing.colors.map((color) =>
    mixColors(getUnderlayColor(color, palette), palette.paper, isFaint ? FAINT_FRACTION : 0),
  );

  const writers = writePaths(item, matrix, options);

  const strokeWidth = IMPORTED_LINE_WIDTH * MEDIUM_LIMITS[options.medium].lineWidthScale;
  return {
    pass: isFaint ? "underlay" : "line",
    shapes: writers.map((writer, index) => ({
      kind: "path",
      pathData: writer.getPathData(),
      style: { stroke: colors[index], strokeWidth },
    })),
    texts: findCandidateTexts(item, matrix, options).flatMap((text) =>
      layOutText(text, matrix, colors[text.colorIndex], options),
    ),
  };
}

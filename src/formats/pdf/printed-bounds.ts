import { listVisiblePaths } from "@/display-list/line-work";
import type { ElementDrawing, ImportedDrawingItem } from "@/display-list/types";
import { EMPTY_BOUNDS, mergeBounds, transformBounds } from "@/geometry/bounds";
import { composeMatrix2, multiplyMatrices2 } from "@/geometry/matrix2";
import type { Bounds, Matrix2 } from "@/geometry/types";
import { CAP_HEIGHT_RATIO, estimateTextWidth, LINE_HEIGHT_RATIO } from "@/model/label";
import type { DrawingText } from "@/model/parsed-drawing";

/** The fraction of a text's size that lies left of, or below, its position. */
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1, baseline: 0, middle: 0.5, top: 1 };

function getTextBounds(text: DrawingText, matrix: Matrix2): Bounds {
  const fontSize = text.height / CAP_HEIGHT_RATIO;
  const width = estimateTextWidth(text.text, fontSize);
  const height = text.text.split("\n").length * fontSize * LINE_HEIGHT_RATIO;
  const minX = -width * ALIGNMENT_FRACTIONS[text.horizontalAlign];
  const minY = -height * ALIGNMENT_FRACTIONS[text.verticalAlign];
  const textMatrix = multiplyMatrices2(matrix, composeMatrix2(text.position, text.rotation));
  return transformBounds(textMatrix, { minX, minY, maxX: minX + width, maxY: minY + height });
}

function getPathBounds(item: ImportedDrawingItem): Bounds {
  const { matrix } = item;
  const { coordinates, pathOffsets } = item.drawing;
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  for (const pathIndex of listVisiblePaths(item)) {
    for (let index = pathOffsets[pathIndex]; index < pathOffsets[pathIndex + 1]; index++) {
      const fileX = coordinates[index * 2];
      const fileY = coordinates[index * 2 + 1];
      const x = matrix[0] * fileX + matrix[2] * fileY + matrix[4];
      const y = matrix[1] * fileX + matrix[3] * fileY + matrix[5];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  return { minX, minY, maxX, maxY };
}

/** Unlike `bounds`, it covers an imported drawing's dimensions and text, and no hidden layer. */
export function getPrintedBounds({ bounds, items }: ElementDrawing): Bounds {
  const item = items.find((candidate) => candidate.kind === "imported-drawing");
  if (!item) return bounds;
  return item.drawing.texts
    .filter((text) => item.layerVisibility[text.layerIndex])
    .map((text) => getTextBounds(text, item.matrix))
    .reduce(mergeBounds, getPathBounds(item));
}

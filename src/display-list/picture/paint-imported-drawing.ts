import { multiplyMatrices2 } from "@/geometry/matrix2";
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

/** Gives one path for each of the drawing's colours. */
export function paintImportedDrawing(
  item: ImportedDrawingItem,
  options: Omit<PictureOptions, "lengthFormat">,
): Required<PaintedItem> {
  const { drawing, layerVisibility, isFaint } = item;
  const { coordinates, pathOffsets, pathColorIndices } = drawing;
  const { palette } = options;
  const matrix = multiplyMatrices2(options.matrix, item.matrix);
  const colors = drawing.colors.map((color) =>
    mixColors(getUnderlayColor(color, palette), palette.paper, isFaint ? FAINT_FRACTION : 0),
  );

  const writers = colors.map(() => new PathWriter(options, item.matrix));
  const fileBounds = getVisibleBounds(matrix, options.size);
  for (const pathIndex of findVisiblePaths(item, fileBounds)) {
    const writer = writers[pathColorIndices[pathIndex]];
    writer.addVertexRange(coordinates, pathOffsets[pathIndex], pathOffsets[pathIndex + 1]);
  }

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

import { readFileSync, statSync } from "node:fs";

import { assertDxfFileSize } from "@/formats/dxf/limits";
import { parseDxf } from "@/formats/dxf/parse-dxf";
import { getBounds, mergeBounds } from "@/geometry/bounds";
import { getPolylineLength } from "@/geometry/segment";
import type { Point2 } from "@/geometry/types";
import { getDrawingPathPoints, type ParsedDrawing } from "@/model/parsed-drawing";
import { runToCompletion } from "@test/run-to-completion";

function summarizeEntityType(drawing: ParsedDrawing, entityTypeIndex: number): object {
  const paths: Point2[][] = [];
  drawing.pathEntityTypeIndices.forEach((index, pathIndex) => {
    if (index === entityTypeIndex) paths.push(getDrawingPathPoints(drawing, pathIndex));
  });
  const totalLength = paths
    .map((points) => getPolylineLength({ points, closed: false }))
    .reduce((sum, length) => sum + length, 0);
  const { minX, minY, maxX, maxY } = paths.map(getBounds).reduce(mergeBounds);
  return { totalLength, bounds: [minX, minY, maxX, maxY] };
}

/** Summarizes a DXF file over all layers, in its own units and coordinates. */
export function inspectDrawing(filePath: string): object {
  assertDxfFileSize(statSync(filePath).size);
  const drawing = runToCompletion(parseDxf(readFileSync(filePath)));
  return {
    geometryByType: Object.fromEntries(
      Array.from(new Set(drawing.pathEntityTypeIndices), (index) => [
        drawing.entityTypes[index],
        summarizeEntityType(drawing, index),
      ]),
    ),
    texts: drawing.texts.map(({ text }) => text),
    skippedCounts: drawing.skippedCounts,
  };
}

import { getGridSteps } from "@/geometry/grid";
import { getMeanScale2 } from "@/geometry/matrix2";

import { getVisibleBounds, PathWriter } from "./path-writer";
import type { PictureOptions, PicturePath } from "./types";

function buildGridPathData(step: number, options: PictureOptions): string {
  const visibleBounds = getVisibleBounds(options.matrix, options.size);
  const { minX, minY, maxX, maxY } = visibleBounds;
  const writer = new PathWriter(options);
  for (let index = Math.ceil(minX / step); index * step <= maxX; index++) {
    writer.addVertexRange([index * step, minY, index * step, maxY], 0, 2);
  }
  for (let index = Math.ceil(minY / step); index * step <= maxY; index++) {
    writer.addVertexRange([minX, index * step, maxX, index * step], 0, 2);
  }
  return writer.getPathData();
}

export function paintGrid(
  gridSpacing: number,
  colors: { readonly minorGridLine: string; readonly majorGridLine: string },
  options: PictureOptions,
): PicturePath[] {
  const { minorStep, majorStep } = getGridSteps(gridSpacing, getMeanScale2(options.matrix));
  const createPath = (step: number, stroke: string): PicturePath => ({
    kind: "path",
    pathData: buildGridPathData(step, options),
    style: { stroke, strokeWidth: 0.8 },
  });
  return [createPath(minorStep, colors.minorGridLine), createPath(majorStep, colors.majorGridLine)];
}

/** Paints the heavy line of an elevation at `groundHeight`, in plane coordinates. */
export function paintGroundLine(groundHeight: number, options: PictureOptions): PicturePath {
  const { minX, maxX } = getVisibleBounds(options.matrix, options.size);
  const writer = new PathWriter(options);
  writer.addVertexRange([minX, groundHeight, maxX, groundHeight], 0, 2);
  return {
    kind: "path",
    pathData: writer.getPathData(),
    style: { stroke: options.palette.ink, strokeWidth: 2 },
  };
}

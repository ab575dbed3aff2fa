import { getMeanScale2, transformPoint2 } from "@/geometry/matrix2";
import {
  buildFillHatch,
  getHatchSpacing,
  HATCH_WIDTH,
  MAX_HATCH_SEGMENT_COUNT,
} from "@/meshes/fill-hatch";
import { getGradientLine, getPatternBackground, getPatternTint } from "@/model/fill-colors";

import type { FillItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { getVisibleBounds, PathWriter } from "./path-writer";
import type { PictureOptions, PictureShape } from "./types";

/** Returns null for a pattern that is too dense to read. */
function buildHatchPathData({ fill, matrix }: FillItem, options: PictureOptions): string | null {
  const writer = new PathWriter(options, matrix);
  const spacing = getHatchSpacing(fill) * getMeanScale2(writer.matrix);
  if (spacing < MEDIUM_LIMITS[options.medium].minHatchSpacing) return null;
  const hatch = buildFillHatch(fill, {
    clipBounds: getVisibleBounds(writer.matrix, options.size),
    maxSegmentCount: MAX_HATCH_SEGMENT_COUNT,
  });
  if (!hatch) return null;
  writer.addSegments(hatch);
  return writer.getPathData();
}

export function paintFill(item: FillItem, options: PictureOptions): PictureShape[] {
  const { fill } = item;
  const writer = new PathWriter(options, item.matrix);
  writer.addPolygon(fill);
  const pathData = writer.getPathData();
  if (fill.mode === "solid") return [{ kind: "path", pathData, style: { fill: fill.colorA } }];
  if (fill.mode === "gradient") {
    const line = getGradientLine(fill);
    return [
      {
        kind: "gradient",
        pathData,
        start: transformPoint2(writer.matrix, line.start),
        end: transformPoint2(writer.matrix, line.end),
        startColor: fill.colorA,
        endColor: getPatternBackground(fill),
      },
    ];
  }
  const hatchPathData = buildHatchPathData(item, options);
  if (hatchPathData === null) {
    return [
      { kind: "path", pathData, style: { fill: getPatternTint(fill, options.palette.paper) } },
    ];
  }
  const strokeWidth = HATCH_WIDTH * MEDIUM_LIMITS[options.medium].lineWidthScale;
  return [
    { kind: "path", pathData, style: { fill: getPatternBackground(fill, options.palette.paper) } },
    { kind: "path", pathData: hatchPathData, style: { stroke: fill.colorA, strokeWidth } },
  ];
}

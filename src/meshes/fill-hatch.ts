import { buildHatch, type HatchOptions } from "@/geometry/hatch/build-hatch";
import { composeMatrix2 } from "@/geometry/matrix2";
import { getPattern } from "@/model/patterns/patterns";
import type { Fill } from "@/model/schemas/elements";

/** In points. */
export const HATCH_WIDTH = 0.7;

/** A pattern with more segments than this is drawn as a tint. */
export const MAX_HATCH_SEGMENT_COUNT = 10_000;

/**
 * Returns x1, y1, x2, y2 for each line of the fill's pattern, in its plane's coordinates, or null
 * when there would be more than `maxSegmentCount`.
 */
export function buildFillHatch(fill: Fill, options: HatchOptions): Float64Array | null {
  const patternMatrix = composeMatrix2(fill.patternOrigin, fill.rotation, fill.patternScale);
  return buildHatch(fill, getPattern(fill.patternId, fill.moduleSize), patternMatrix, options);
}

/** Returns the typical distance between the lines of the fill's pattern, in metres. */
export function getHatchSpacing(fill: Fill): number {
  return getPattern(fill.patternId, fill.moduleSize).spacing * fill.patternScale;
}

import { getBounds, getBoundsCenter } from "@/geometry/bounds";
import {
  composeMatrix2,
  invertMatrix2,
  transformPoint2,
  transformPoints2,
} from "@/geometry/matrix2";
import type { Segment } from "@/geometry/types";
import { roundPoint } from "@/geometry/vector2";

import { mixColors } from "./color";
import type { Fill } from "./schemas/elements";

const PAPER_COLOR = "#FFFFFF";

/** The shares of `colorA` in the default background, and in a hatch seen from far away. */
const BACKGROUND_FRACTION = 0.14;
const TINT_FRACTION = 0.3;

/** Returns the colour behind a pattern's lines, which is also the end of a gradient. */
export function getPatternBackground(
  fill: Pick<Fill, "colorA" | "colorB">,
  paperColor = PAPER_COLOR,
): string {
  return fill.colorB ?? mixColors(paperColor, fill.colorA, BACKGROUND_FRACTION);
}

/** Returns the flat colour that replaces a pattern too dense to draw. */
export function getPatternTint(
  fill: Pick<Fill, "colorA" | "colorB">,
  paperColor = PAPER_COLOR,
): string {
  return mixColors(getPatternBackground(fill, paperColor), fill.colorA, TINT_FRACTION);
}

/**
 * Returns the gradient's axis, which spans the boundary from `colorA` at its start to `colorB` at
 * its end. `gradientAngle` is its direction, counter-clockwise from the plane's `u` axis.
 */
export function getGradientLine(fill: Pick<Fill, "boundary" | "gradientAngle">): Segment {
  const matrix = composeMatrix2(getBoundsCenter(getBounds(fill.boundary)), fill.gradientAngle);
  const { minX, maxX } = getBounds(transformPoints2(invertMatrix2(matrix), fill.boundary));
  return {
    start: roundPoint(transformPoint2(matrix, [minX, 0])),
    end: roundPoint(transformPoint2(matrix, [maxX, 0])),
  };
}

import { composeMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { createRectangle } from "@/geometry/shapes";
import type { Contour } from "@/geometry/types";

import type { Label } from "./schemas/elements";

/** The metrics of the drawing typeface, as fractions of its font size. */
export const CAP_HEIGHT_RATIO = 0.73;
export const LINE_HEIGHT_RATIO = 1.2;
const LATIN_WIDTH_RATIO = 0.58;
const FIRST_WIDE_CHARACTER = "\u2E80";

/** Estimates the width of the longest line of `text`, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let maxWidth = 0;
  let lineWidth = 0;
  for (const character of text) {
    const characterWidth = character >= FIRST_WIDE_CHARACTER ? 1 : LATIN_WIDTH_RATIO;
    lineWidth = character === "\n" ? 0 : lineWidth + characterWidth;
    maxWidth = Math.max(maxWidth, lineWidth);
  }
  return maxWidth * fontSize;
}

/** Returns a rectangle around the label's text, on the label's plane. */
export function getLabelContour(label: Label): Contour {
  const fontSize = label.textHeight / CAP_HEIGHT_RATIO;
  const halfWidth = (estimateTextWidth(label.text, fontSize) + label.textHeight) / 2;
  const halfHeight = (label.text.split("\n").length * fontSize * LINE_HEIGHT_RATIO) / 2;
  return transformPoints2(
    composeMatrix2(label.position, label.rotation),
    createRectangle([-halfWidth, -halfHeight], [halfWidth, halfHeight]),
  );
}

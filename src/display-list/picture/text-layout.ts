import { expandBounds, isPointInBounds } from "@/geometry/bounds";
import { getMeanScale2, transformPoint2, transformVector2 } from "@/geometry/matrix2";
import type { Matrix2 } from "@/geometry/types";
import { addScaledVector, getAngle, getPerpendicular, getUnitVector } from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO, estimateTextWidth, LINE_HEIGHT_RATIO } from "@/model/label";
import type { DrawingText } from "@/model/parsed-drawing";

import { MEDIUM_LIMITS } from "./media";
import { getClipBounds } from "./path-writer";
import type { PictureOptions, PictureText } from "./types";

/** A letter larger than this many points is no longer read as text. */
const MAX_FONT_SIZE = 800;

const TEXT_ANCHORS = { left: "start", center: "middle", right: "end" } as const;

export type TextBlock = Omit<DrawingText, "layerIndex" | "colorIndex">;

/**
 * Splits text that has a real-world height into positioned lines. `matrix` maps its coordinates to
 * the picture. Text that is illegible or outside the picture gives no lines.
 */
export function layOutText(
  block: TextBlock,
  matrix: Matrix2,
  color: string,
  options: Pick<PictureOptions, "size" | "medium">,
): PictureText[] {
  const capHeight = block.height * getMeanScale2(matrix);
  const fontSize = capHeight / CAP_HEIGHT_RATIO;
  if (fontSize < MEDIUM_LIMITS[options.medium].minFontSize || fontSize > MAX_FONT_SIZE) return [];

  const origin = transformPoint2(matrix, block.position);
  const lines = block.text.split("\n");
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const reach = Math.max(estimateTextWidth(block.text, fontSize), lines.length * lineHeight);
  if (!isPointInBounds(origin, expandBounds(getClipBounds(options.size), reach))) return [];

  const rotation = getAngle(transformVector2(matrix, getUnitVector(block.rotation)));
  const downward = getPerpendicular(getUnitVector(rotation));
  const baselineSpan = (lines.length - 1) * lineHeight;
  const firstBaseline = {
    top: capHeight,
    middle: (capHeight - baselineSpan) / 2,
    baseline: -baselineSpan,
  }[block.verticalAlign];
  return lines
    .map((text, index) => ({
      text,
      position: addScaledVector(origin, downward, firstBaseline + index * lineHeight),
      anchor: TEXT_ANCHORS[block.horizontalAlign],
      rotation,
      fontSize,
      color,
    }))
    .filter((line) => line.text.trim() !== "");
}

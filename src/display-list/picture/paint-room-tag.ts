import { getBoundsCenter, getBoundsSize, transformBounds } from "@/geometry/bounds";
import { transformPoint2 } from "@/geometry/matrix2";
import { clampNumber } from "@/geometry/scalar";
import { mixColors } from "@/model/color";
import { CAP_HEIGHT_RATIO, estimateTextWidth, LINE_HEIGHT_RATIO } from "@/model/label";
import { formatArea } from "@/model/units";

import type { RoomTagItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import type { PictureOptions, PictureText } from "./types";

/** Fractions of the annotation font size. */
const MIN_FONT_SCALE = 0.7;
const AREA_FONT_SCALE = 0.9;
const WALL_MARGIN_SCALE = 0.3;

/**
 * The tag has a fixed size in the picture, so it is legible at every zoom, and it moves sideways to
 * clear a wall. In a room that is too small it shrinks a little, then loses its area, then its name.
 */
export function paintRoomTag(item: RoomTagItem, options: PictureOptions): PictureText[] {
  const { palette, matrix, lengthFormat } = options;
  const { annotationFontSize, isZoomable } = MEDIUM_LIMITS[options.medium];
  const roomBounds = transformBounds(matrix, item.clearBounds);
  const [roomWidth, roomHeight] = getBoundsSize(roomBounds);
  const lines = [{ text: item.name, scale: 1, color: palette.ink, isBold: true }];
  if (item.area !== null) {
    lines.push({
      text: formatArea(item.area, lengthFormat.decimalSeparator),
      scale: AREA_FONT_SCALE,
      color: mixColors(palette.ink, palette.muted, 0.6),
      isBold: false,
    });
  }

  const minFontSize = annotationFontSize * MIN_FONT_SCALE;
  const fittingLineCount = Math.floor(Math.min(roomWidth / 2, roomHeight / 1.5) / minFontSize);
  // On screen a line wider than its room would cover the walls, and zooming in shows it.
  const maxWidth = isZoomable ? roomWidth : Infinity;
  const shownLines = lines
    .slice(0, fittingLineCount)
    .filter(({ text, scale }) => estimateTextWidth(text, minFontSize * scale) <= maxWidth);
  const clearWidth = roomWidth - 2 * annotationFontSize * WALL_MARGIN_SCALE;
  const fittingSizes = shownLines.map(
    ({ text, scale }) => clearWidth / estimateTextWidth(text, scale),
  );
  const fontSize = Math.max(Math.min(annotationFontSize, ...fittingSizes), minFontSize);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const [centerX, y] = transformPoint2(matrix, item.center);
  const lineWidths = shownLines.map(({ text, scale }) => estimateTextWidth(text, fontSize * scale));
  const maxShift = Math.max(0, clearWidth - Math.max(...lineWidths)) / 2;
  const [middleX] = getBoundsCenter(roomBounds);
  const x = clampNumber(centerX, middleX - maxShift, middleX + maxShift);
  const firstBaseline =
    y + (fontSize * CAP_HEIGHT_RATIO - (shownLines.length - 1) * lineHeight) / 2;
  return shownLines.map(({ scale, ...line }, index) => ({
    ...line,
    position: [x, firstBaseline + index * lineHeight],
    anchor: "middle",
    rotation: 0,
    fontSize: fontSize * scale,
  }));
}

import { IDENTITY_MATRIX2, transformPoints2 } from "@/geometry/matrix2";
import type { Point2, Segment } from "@/geometry/types";
import {
  addScaledVector,
  getAngle,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  getPerpendicular,
  getUnitVector,
  scaleVector,
  subtractVectors,
} from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO, estimateTextWidth } from "@/model/label";
import { formatDimensionLength, type LengthFormat } from "@/model/units";

import type { DimensionItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { PathWriter } from "./path-writer";
import type { MovableText } from "./separate-texts";
import type { PaintedItem, PictureOptions, PicturePath, PictureText } from "./types";

const LINE_WIDTH = 0.75;
const TICK_WIDTH = 1.6;

/** In points. A dimension line with a smaller offset lies on its measured points. */
const MIN_OFFSET = 0.1;

// In points. A dimension below both has smaller ticks and no text on screen.
const FULL_SIZE_LENGTH = 24;
const FULL_SIZE_OFFSET = 5;

// As fractions of the font size.
export const TICK_HALF_LENGTH = 0.42;
export const OVERSHOOT = 0.45;
export const EXTENSION_GAP = 0.3;
export const TEXT_GAP = 0.4;

export function getDimensionText(
  length: number,
  textOverride: string | null,
  format: LengthFormat,
): string {
  return textOverride ?? formatDimensionLength(length, format);
}

/** Returns the angle from −90° up to 90° at which text along a picture line reads upright. */
function getUprightAngle(start: Point2, end: Point2): number {
  const angle = getAngle(getDirection(start, end));
  return angle - 180 * Math.floor((angle + 90.5) / 180);
}

/** Centres `text` above the line from `start` to `end`, in picture coordinates. */
export function layOutDimensionText<Style extends Pick<PictureText, "fontSize">>(
  start: Point2,
  end: Point2,
  style: Style,
): Style & Pick<PictureText, "position" | "rotation" | "anchor"> {
  const rotation = getUprightAngle(start, end);
  const downward = getPerpendicular(getUnitVector(rotation));
  const position = addScaledVector(getMidpoint(start, end), downward, -TEXT_GAP * style.fontSize);
  return { ...style, position, rotation, anchor: "middle" };
}

/**
 * Returns the dimension line between `ends`, the extension lines from `origins`, and the ticks, in
 * coordinates with Y down.
 */
export function layOutDimensionLines(
  origins: readonly Point2[],
  ends: readonly Point2[],
  fontSize: number,
): { lines: Segment[]; ticks: Segment[] } {
  const direction = getDirection(ends[0], ends[1]);
  const tickDirection = getUnitVector(getUprightAngle(ends[0], ends[1]) - 45);
  const moveAlong = (point: Point2, vector: Point2, fontSizeFraction: number) =>
    addScaledVector(point, vector, fontSizeFraction * fontSize);
  const dimensionLine = {
    start: moveAlong(ends[0], direction, -OVERSHOOT),
    end: moveAlong(ends[1], direction, OVERSHOOT),
  };
  const extensionLines = ends.map((end, index) => {
    const outward = getDirection(origins[index], end);
    return {
      start: moveAlong(origins[index], outward, EXTENSION_GAP),
      end: moveAlong(end, outward, OVERSHOOT),
    };
  });
  const ticks = ends.map((end) => ({
    start: moveAlong(end, tickDirection, -TICK_HALF_LENGTH),
    end: moveAlong(end, tickDirection, TICK_HALF_LENGTH),
  }));
  return { lines: [dimensionLine, ...extensionLines], ticks };
}

/**
 * Moves a text that would lie across what it measures to the far side of its line. A text that is
 * too long for its line must show on paper, whereas a screen can be zoomed.
 */
function fitText(
  centeredText: PictureText,
  origins: readonly Point2[],
  ends: readonly Point2[],
  medium: PictureOptions["medium"],
): (PictureText | MovableText)[] {
  const { text, fontSize, rotation } = centeredText;
  const lineLength = getDistance(ends[0], ends[1]);
  if (medium === "screen" && lineLength < estimateTextWidth(text.slice(0, 4), fontSize) / 3)
    return [];

  const downward = getPerpendicular(getUnitVector(rotation));
  const midpoint = getMidpoint(ends[0], ends[1]);
  const offsetBelow = getDotProduct(
    subtractVectors(midpoint, getMidpoint(origins[0], origins[1])),
    downward,
  );
  const isBelow = offsetBelow > MIN_OFFSET;
  if (MEDIUM_LIMITS[medium].isZoomable || lineLength > estimateTextWidth(text, fontSize)) {
    const textHeight = (TEXT_GAP + CAP_HEIGHT_RATIO) * fontSize;
    if (!isBelow || offsetBelow > textHeight) return [centeredText];
    return [{ ...centeredText, position: addScaledVector(midpoint, downward, textHeight) }];
  }

  // The text moves past the ends of the extension lines.
  const clearance = OVERSHOOT + EXTENSION_GAP;
  const baseline = isBelow ? clearance + CAP_HEIGHT_RATIO : -clearance;
  const position = addScaledVector(midpoint, downward, baseline * fontSize);
  return [
    { ...centeredText, position, step: scaleVector(downward, isBelow ? fontSize : -fontSize) },
  ];
}

/** Returns less than 1 for a dimension that is zoomed out until its marks would cover the plan. */
function getMarkScale(origins: readonly Point2[], ends: readonly Point2[]): number {
  const lengthRatio = getDistance(ends[0], ends[1]) / FULL_SIZE_LENGTH;
  const offsetRatio = getDistance(origins[0], ends[0]) / FULL_SIZE_OFFSET;
  return Math.min(1, Math.max(lengthRatio, offsetRatio));
}

/** Ticks and text have a fixed size in the picture, so they are legible at every zoom. */
export function paintDimension(
  { measuredSegment, dimensionLine, textOverride }: DimensionItem,
  color: string,
  options: PictureOptions,
): PaintedItem {
  const { annotationFontSize, lineWidthScale, isZoomable } = MEDIUM_LIMITS[options.medium];
  const origins = transformPoints2(options.matrix, [measuredSegment.start, measuredSegment.end]);
  const ends = transformPoints2(options.matrix, [dimensionLine.start, dimensionLine.end]);
  const markScale = isZoomable ? getMarkScale(origins, ends) : 1;
  const { lines, ticks } = layOutDimensionLines(origins, ends, annotationFontSize * markScale);

  const createTexts = () => {
    const length = getDistance(dimensionLine.start, dimensionLine.end);
    const text = getDimensionText(length, textOverride, options.lengthFormat);
    const style = { text, fontSize: annotationFontSize, color };
    return fitText(layOutDimensionText(ends[0], ends[1], style), origins, ends, options.medium);
  };
  const createPath = (segments: readonly Segment[], width: number): PicturePath => {
    const writer = new PathWriter({ ...options, matrix: IDENTITY_MATRIX2 });
    for (const { start, end } of segments)
      writer.addPolyline({ points: [start, end], closed: false });
    const style = { stroke: color, strokeWidth: width * lineWidthScale };
    return { kind: "path", pathData: writer.getPathData(), style };
  };
  return {
    pass: "annotation",
    shapes: [createPath(lines, LINE_WIDTH), createPath(ticks, TICK_WIDTH)],
    texts: markScale < 1 ? [] : createTexts(),
  };
}

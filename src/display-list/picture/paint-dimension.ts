import { IDENTITY_MATRIX2, transformPoints2 } from "@/geometry/matrix2";
import type { Point2 } from "@/geometry/types";
import {
  addScaledVector,
  getAngle,
  getDirection,
  getDistance,
  getMidpoint,
  getPerpendicular,
  getUnitVector,
} from "@/geometry/vector2";
import { estimateTextWidth } from "@/model/label";
import { formatDimensionLength, type LengthFormat } from "@/model/units";

import type { DimensionItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { PathWriter } from "./path-writer";
import type { PaintedItem, PictureOptions, PictureText } from "./types";

const LINE_WIDTH = 0.75;
const TICK_WIDTH = 1.6;

// As fractions of the font size.
const TICK_HALF_LENGTH = 0.42;
const OVERSHOOT = 0.45;
const EXTENSION_GAP = 0.3;
const TEXT_GAP = 0.4;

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
export function layOutDimensionText(
  start: Point2,
  end: Point2,
  style: Pick<PictureText, "text" | "fontSize" | "color">,
): PictureText {
  const rotation = getUprightAngle(start, end);
  const downward = getPerpendicular(getUnitVector(rotation));
  const position = addScaledVector(getMidpoint(start, end), downward, -TEXT_GAP * style.fontSize);
  return { ...style, position, rotation, anchor: "middle" };
}

/** Ticks and text have a fixed size in the picture, so they are legible at every zoom. */
export function paintDimension(
  { measuredSegment, dimensionLine, textOverride }: DimensionItem,
  color: string,
  options: PictureOptions,
): PaintedItem {
  const { annotationFontSize, lineWidthScale } = MEDIUM_LIMITS[options.medium];
  const origins = transformPoints2(options.matrix, [measuredSegment.start, measuredSegment.end]);
  const ends = transformPoints2(options.matrix, [dimensionLine.start, dimensionLine.end]);
  const direction = getDirection(ends[0], ends[1]);
  const tickDirection = getUnitVector(getUprightAngle(ends[0], ends[1]) - 45);
  const moveAlong = (point: Point2, vector: Point2, fontSizeFraction: number) =>
    addScaledVector(point, vector, fontSizeFraction * annotationFontSize);

  const lineWriter = new PathWriter({ ...options, matrix: IDENTITY_MATRIX2 });
  const tickWriter = new PathWriter({ ...options, matrix: IDENTITY_MATRIX2 });
  const addLine = (writer: PathWriter, start: Point2, end: Point2) =>
    writer.addPolyline({ points: [start, end], closed: false });
  addLine(
    lineWriter,
    moveAlong(ends[0], direction, -OVERSHOOT),
    moveAlong(ends[1], direction, OVERSHOOT),
  );
  ends.forEach((end, index) => {
    const outward = getDirection(origins[index], end);
    addLine(
      lineWriter,
      moveAlong(origins[index], outward, EXTENSION_GAP),
      moveAlong(end, outward, OVERSHOOT),
    );
    addLine(
      tickWriter,
      moveAlong(end, tickDirection, -TICK_HALF_LENGTH),
      moveAlong(end, tickDirection, TICK_HALF_LENGTH),
    );
  });

  const length = getDistance(dimensionLine.start, dimensionLine.end);
  const text = getDimensionText(length, textOverride, options.lengthFormat);
  // On screen, the text of a line much shorter than a number would collide with its neighbours'.
  const isCrowded =
    options.medium === "screen" &&
    getDistance(ends[0], ends[1]) < estimateTextWidth(text.slice(0, 4), annotationFontSize) / 3;
  const createPath = (writer: PathWriter, width: number) => ({
    kind: "path" as const,
    pathData: writer.getPathData(),
    style: { stroke: color, strokeWidth: width * lineWidthScale },
  });
  return {
    pass: "annotation",
    shapes: [createPath(lineWriter, LINE_WIDTH), createPath(tickWriter, TICK_WIDTH)],
    texts: isCrowded
      ? []
      : [layOutDimensionText(ends[0], ends[1], { text, fontSize: annotationFontSize, color })],
  };
}

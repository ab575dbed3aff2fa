import type { Picture } from "@/display-list/picture/types";
import { getBoundsCenter, getBoundsCorners } from "@/geometry/bounds";
import { composeMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { createCircle, createRectangle } from "@/geometry/shapes";
import type { Bounds, Point2, Size } from "@/geometry/types";
import { addScaledVector, addVectors, getUnitVector } from "@/geometry/vector2";
import { estimateTextWidth } from "@/model/label";
import { type DecimalSeparator, formatNumber, METERS_PER_UNIT } from "@/model/units";

import type { TitleBlockField } from "../export-source";
import { FramePainter } from "./frame-painter";
import { PAPER_PALETTE, POINTS_PER_MILLIMETER, toPointSize } from "./paper";

// In millimetres.
const PAGE_MARGIN = 10;
const ROW_HEIGHT = 11;
const CELL_PADDING = 3;
const MIN_TITLE_BLOCK_WIDTH = 165;
const LEGEND_WIDTH = 92;
const SCALE_BAR_INSET = 8;
const SCALE_BAR_STEP = 10;
const SCALE_BAR_HEIGHT = 1.6;
const NORTH_ARROW_INSET = 14;
const NORTH_ARROW_RADIUS = 5.5;
const NORTH_LABEL_DISTANCE = 7.8;

// In points.
const BORDER_WIDTH = 1;
const RULE_WIDTH = 0.4;
const CAPTION_FONT_SIZE = 5.5;
const SCALE_BAR_FONT_SIZE = 6.5;

const SCALE_BAR_STEP_COUNT = 5;

/** Bold capitals are this much wider than `estimateTextWidth` assumes. */
const TEXT_WIDTH_ALLOWANCE = 1.2;

/** From the right. The last column takes the remaining width. */
const TITLE_BLOCK_COLUMNS = [
  { fields: ["date", "page"], width: 32, fontSize: 9 },
  { fields: ["scale", "unit"], width: 36, fontSize: 9 },
  { fields: ["project", "drawing"], width: Infinity, fontSize: 12 },
] as const;

interface FrameContent {
  readonly values: Readonly<Record<TitleBlockField, string>>;
  readonly getCaption: (field: TitleBlockField) => string;
  readonly scale: number;
  readonly decimalSeparator: DecimalSeparator;
  /** Clockwise from the top of the page. Null for an elevation. */
  readonly northAngle: number | null;
}

type FrameLayout = Record<"border" | "drawingArea" | "legend" | "titleBlock", Bounds>;

/** In millimetres. The legend is beside the title block, or above it on narrow paper. */
export function layOutFrame({ width, height }: Size): FrameLayout {
  const border = {
    minX: PAGE_MARGIN,
    minY: PAGE_MARGIN,
    maxX: width - PAGE_MARGIN,
    maxY: height - PAGE_MARGIN,
  };
  const stripHeight = 2 * ROW_HEIGHT;
  const legendRight = border.minX + LEGEND_WIDTH;
  const isNarrow = border.maxX - legendRight < MIN_TITLE_BLOCK_WIDTH;
  const titleBlock = {
    ...border,
    minX: isNarrow ? border.minX : legendRight,
    minY: border.maxY - stripHeight,
  };
  const legendBottom = isNarrow ? titleBlock.minY : border.maxY;
  const legend = {
    minX: border.minX,
    minY: legendBottom - stripHeight,
    maxX: legendRight,
    maxY: legendBottom,
  };
  return { border, titleBlock, legend, drawingArea: { ...border, maxY: legend.minY } };
}

function paintTitleBlock(painter: FramePainter, area: Bounds, content: FrameContent): void {
  let right = area.maxX;
  for (const { fields, width, fontSize } of TITLE_BLOCK_COLUMNS) {
    const left = Math.max(area.minX, right - width);
    const textLeft = left + CELL_PADDING;
    const maxTextWidth = (right - CELL_PADDING - textLeft) * POINTS_PER_MILLIMETER;
    for (const [rowIndex, field] of fields.entries()) {
      const top = area.minY + rowIndex * ROW_HEIGHT;
      const value = content.values[field].replace(/\s+/g, " ");
      painter.addContour(createRectangle([left, top], [right, top + ROW_HEIGHT]), RULE_WIDTH);
      painter.addText(
        content.getCaption(field).toUpperCase(),
        [textLeft, top + 0.32 * ROW_HEIGHT],
        {
          fontSize: CAPTION_FONT_SIZE,
          color: PAPER_PALETTE.muted,
        },
      );
      painter.addText(value, [textLeft, top + 0.77 * ROW_HEIGHT], {
        fontSize: Math.min(fontSize, maxTextWidth / estimateTextWidth(value, TEXT_WIDTH_ALLOWANCE)),
        isBold: field === "project" || field === "scale",
      });
    }
    right = left;
  }
}

function paintScaleBar(painter: FramePainter, [left, top]: Point2, content: FrameContent): void {
  for (let step = 0; step <= SCALE_BAR_STEP_COUNT; step++) {
    const x = left + step * SCALE_BAR_STEP;
    const meters = step * SCALE_BAR_STEP * METERS_PER_UNIT.mm * content.scale;
    const number = formatNumber(meters, content.decimalSeparator, 2);
    const isEnd = step === SCALE_BAR_STEP_COUNT;
    painter.addText(isEnd ? `${number} m` : number, [x, top - SCALE_BAR_HEIGHT], {
      fontSize: SCALE_BAR_FONT_SIZE,
      anchor: "middle",
    });
    if (isEnd) return;
    const block = createRectangle([x, top], [x + SCALE_BAR_STEP, top + SCALE_BAR_HEIGHT]);
    painter.addContour(block, RULE_WIDTH, { isFilled: step % 2 === 0 });
  }
}

function paintNorthArrow(painter: FramePainter, center: Point2, northAngle: number): void {
  const matrix = composeMatrix2(center, northAngle, NORTH_ARROW_RADIUS);
  painter.addContour(createCircle(center, NORTH_ARROW_RADIUS), RULE_WIDTH);
  for (const side of [-1, 1]) {
    const half: Point2[] = [
      [0, -1],
      [0, 0.45],
      [0.45 * side, 0.89],
    ];
    painter.addContour(transformPoints2(matrix, half), RULE_WIDTH, { isFilled: side > 0 });
  }
  const labelCenter = addScaledVector(center, getUnitVector(northAngle - 90), NORTH_LABEL_DISTANCE);
  painter.addText("N", addVectors(labelCenter, [0, 1]), {
    fontSize: 8,
    anchor: "middle",
    isBold: true,
  });
}

/** `paperSize` is in millimetres. */
export function paintFrame(paperSize: Size, content: FrameContent): Picture {
  const { border, legend, titleBlock } = layOutFrame(paperSize);
  const painter = new FramePainter(toPointSize(paperSize));
  painter.addContour(getBoundsCorners(border), BORDER_WIDTH);
  painter.addContour(getBoundsCorners({ ...border, minY: titleBlock.minY }), BORDER_WIDTH);
  paintTitleBlock(painter, titleBlock, content);
  const legendY = getBoundsCenter(legend)[1] + SCALE_BAR_HEIGHT / 2;
  paintScaleBar(painter, [legend.minX + SCALE_BAR_INSET, legendY], content);
  if (content.northAngle !== null) {
    paintNorthArrow(painter, [legend.maxX - NORTH_ARROW_INSET, legendY], content.northAngle);
  }
  return painter.getPicture();
}

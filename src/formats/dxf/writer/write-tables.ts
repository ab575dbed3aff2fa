import {
  EXTENSION_GAP,
  OVERSHOOT,
  TEXT_GAP,
  TICK_HALF_LENGTH,
} from "@/display-list/picture/paint-dimension";
import { getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";
import { CAP_HEIGHT_RATIO } from "@/model/label";
import { METERS_PER_UNIT, type ProjectUnit } from "@/model/units";

import { findNearestColorIndex, INDEXED_COLORS } from "../color-index";
import { UNIT_CODES } from "../unit-codes";
import type { GroupWriter } from "./group-writer";

export const DEFAULT_LAYER_NAME = "0";
export const DASHED_LINE_TYPE = "DASHED";
export const DIMENSION_STYLE = "LINTEL";
const CONTINUOUS_LINE_TYPE = "CONTINUOUS";

const FOREGROUND_COLOR_INDEX = 7;
/** Black, charcoal and white, each of which is invisible on one of the usual CAD backgrounds. */
const NEUTRAL_COLOR_INDICES = [0, 250, 255];

const VIEWPORT_ASPECT_RATIO = 1.5;
const VIEWPORT_MARGIN_FACTOR = 1.2;

interface DocumentSettings {
  readonly unit: ProjectUnit;
  readonly bounds: Bounds;
  /** The font size of dimensions, in metres. */
  readonly fontSize: number;
  /** `#RRGGBB` by encoded layer name. */
  readonly layerColors: ReadonlyMap<string, string>;
}

/** Returns the AutoCAD Color Index nearest to a `#RRGGBB` colour. */
export function getColorIndex(color: string): number {
  const index = findNearestColorIndex(INDEXED_COLORS, parseInt(color.slice(1), 16));
  return NEUTRAL_COLOR_INDICES.includes(index) ? FOREGROUND_COLOR_INDEX : index;
}

export function writeHeader(writer: GroupWriter, { unit, bounds }: DocumentSettings): void {
  writer.beginSection("HEADER");
  writer.addString(9, "$ACADVER").addString(1, "AC1009");
  writer.addString(9, "$DWGCODEPAGE").addString(3, "ANSI_1252");
  writer.addString(9, "$INSUNITS").addNumber(70, UNIT_CODES[unit]);
  writer.addString(9, "$EXTMIN").addPoint(10, [bounds.minX, bounds.minY]);
  writer.addString(9, "$EXTMAX").addPoint(10, [bounds.maxX, bounds.maxY]);
  writer.endSection();
}

function beginTable(writer: GroupWriter, type: string, entryCount: number): void {
  writer.beginRecord("TABLE").addString(2, type).addNumber(70, entryCount);
}

function beginEntry(writer: GroupWriter, type: string, name: string): GroupWriter {
  return writer.beginRecord(type).addString(2, name).addNumber(70, 0);
}

/** Makes the file open with the whole drawing in view. */
function writeViewportTable(writer: GroupWriter, { bounds }: DocumentSettings): void {
  const [width, height] = getBoundsSize(bounds);
  beginTable(writer, "VPORT", 1);
  beginEntry(writer, "VPORT", "*ACTIVE")
    .addPoint2(10, [0, 0]) // The corners, as fractions of the window.
    .addNumber(11, 1)
    .addNumber(21, 1)
    .addPoint2(12, getBoundsCenter(bounds))
    .addPoint2(16, [0, 0]) // The view direction.
    .addNumber(36, 1)
    .addLength(40, Math.max(height, width / VIEWPORT_ASPECT_RATIO) * VIEWPORT_MARGIN_FACTOR)
    .addNumber(41, VIEWPORT_ASPECT_RATIO);
  writer.beginRecord("ENDTAB");
}

function writeLineTypeTable(writer: GroupWriter, { fontSize }: DocumentSettings): void {
  /** A negative length is a gap. */
  function writeLineType(name: string, dashLengths: readonly number[]) {
    const patternLength = dashLengths.reduce((sum, length) => sum + Math.abs(length), 0);
    beginEntry(writer, "LTYPE", name)
      .addString(3, name)
      .addNumber(72, 65) // The only alignment code.
      .addNumber(73, dashLengths.length)
      .addLength(40, patternLength);
    for (const length of dashLengths) writer.addLength(49, length);
  }
  beginTable(writer, "LTYPE", 2);
  writeLineType(CONTINUOUS_LINE_TYPE, []);
  writeLineType(DASHED_LINE_TYPE, [fontSize / 2, -fontSize / 4]);
  writer.beginRecord("ENDTAB");
}

function writeLayerTable(writer: GroupWriter, { layerColors }: DocumentSettings): void {
  const colorsByName = new Map([[DEFAULT_LAYER_NAME, "#000000"], ...layerColors]);
  beginTable(writer, "LAYER", colorsByName.size);
  for (const [name, color] of colorsByName) {
    beginEntry(writer, "LAYER", name)
      .addNumber(62, getColorIndex(color))
      .addString(6, CONTINUOUS_LINE_TYPE);
  }
  writer.beginRecord("ENDTAB");
}

function writeTextStyleTable(writer: GroupWriter): void {
  beginTable(writer, "STYLE", 1);
  beginEntry(writer, "STYLE", "STANDARD")
    .addNumber(40, 0) // No fixed height.
    .addNumber(41, 1) // The width factor.
    .addString(3, "arial.ttf");
  writer.beginRecord("ENDTAB");
}

/** Matches the graphics blocks, so that a dimension keeps its look when it is edited in CAD. */
function writeDimensionStyleTable(writer: GroupWriter, { fontSize }: DocumentSettings): void {
  beginTable(writer, "DIMSTYLE", 1);
  beginEntry(writer, "DIMSTYLE", DIMENSION_STYLE)
    .addNumber(40, 1) // DIMSCALE
    .addLength(41, TICK_HALF_LENGTH * fontSize) // DIMASZ
    .addLength(42, EXTENSION_GAP * fontSize) // DIMEXO
    .addLength(44, OVERSHOOT * fontSize) // DIMEXE
    .addLength(45, METERS_PER_UNIT.mm) // DIMRND
    .addLength(46, OVERSHOOT * fontSize) // DIMDLE
    .addLength(140, CAP_HEIGHT_RATIO * fontSize) // DIMTXT
    .addLength(142, TICK_HALF_LENGTH * fontSize * Math.SQRT1_2) // DIMTSZ
    .addLength(147, TEXT_GAP * fontSize) // DIMGAP
    .addNumber(73, 0) // DIMTIH and DIMTOH: the text follows the line.
    .addNumber(74, 0)
    .addNumber(77, 1) // DIMTAD: the text is above the line.
    .addNumber(78, 8); // DIMZIN: no trailing zeros.
  writer.beginRecord("ENDTAB");
}

export function writeTables(writer: GroupWriter, settings: DocumentSettings): void {
  writer.beginSection("TABLES");
  writeViewportTable(writer, settings);
  writeLineTypeTable(writer, settings);
  writeLayerTable(writer, settings);
  writeTextStyleTable(writer);
  writeDimensionStyleTable(writer, settings);
  writer.endSection();
}

import type { TextItem } from "@/display-list/types";
import { ELLIPSE_VERTEX_COUNT } from "@/geometry/shapes";
import type { Polyline } from "@/geometry/types";
import { addScaledVector, getPerpendicular, getUnitVector } from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO, LINE_HEIGHT_RATIO } from "@/model/label";

import { fitArcs } from "./arc-fitting";
import { encodeTextLines } from "./encode-strings";
import type { GroupWriter } from "./group-writer";
import { DASHED_LINE_TYPE } from "./write-tables";

const HORIZONTAL_CENTER = 1;
const VERTICAL_MIDDLE = 2;

/** In degrees per segment. Of what the user has drawn, only a circle is sampled this finely. */
const CIRCLE_SAMPLE_TURN = 360 / ELLIPSE_VERTEX_COUNT;
const MAX_SYMBOL_SAMPLE_TURN = 360 / 16;

export interface EntityStyle {
  readonly layerName: string;
  /** Without it, the entity has its layer's colour. */
  readonly colorIndex?: number;
  readonly isDashed?: boolean;
  /** True for the lines of furniture and openings, whose curves have few samples. */
  readonly isSymbol?: boolean;
}

export function beginEntity(writer: GroupWriter, type: string, style: EntityStyle): GroupWriter {
  writer.beginRecord(type).addString(8, style.layerName);
  if (style.isDashed) writer.addString(6, DASHED_LINE_TYPE);
  if (style.colorIndex !== undefined) writer.addNumber(62, style.colorIndex);
  return writer;
}

/** Writes a LINE for two points, and otherwise a POLYLINE, since R12 has no LWPOLYLINE. */
export function writePolyline(
  writer: GroupWriter,
  { points, closed }: Polyline,
  style: EntityStyle,
): void {
  if (points.length === 2) {
    beginEntity(writer, "LINE", style).addPoint(10, points[0]).addPoint(11, points[1]);
    return;
  }
  beginEntity(writer, "POLYLINE", style)
    .addNumber(66, 1) // Vertices follow.
    .addPoint(10, [0, 0])
    .addNumber(70, closed ? 1 : 0);
  const maxTurn = style.isSymbol ? MAX_SYMBOL_SAMPLE_TURN : CIRCLE_SAMPLE_TURN;
  for (const { point, bulge } of fitArcs({ points, closed }, maxTurn)) {
    writer.beginRecord("VERTEX").addString(8, style.layerName).addPoint(10, point);
    if (bulge !== 0) writer.addNumber(42, bulge);
  }
  writer.beginRecord("SEQEND").addString(8, style.layerName);
}

/** Writes one TEXT per line, since R12 has no MTEXT. */
export function writeText(
  writer: GroupWriter,
  { text, center, height, rotation }: Omit<TextItem, "kind">,
  style: EntityStyle,
): void {
  const lines = encodeTextLines(text);
  const upward = getPerpendicular(getUnitVector(rotation));
  const lineHeight = (height / CAP_HEIGHT_RATIO) * LINE_HEIGHT_RATIO;
  lines.forEach((line, index) => {
    if (line.trim() === "") return;
    const position = addScaledVector(center, upward, ((lines.length - 1) / 2 - index) * lineHeight);
    beginEntity(writer, "TEXT", style)
      .addPoint(10, position)
      .addLength(40, height)
      .addString(1, line)
      .addNumber(50, rotation)
      .addNumber(72, HORIZONTAL_CENTER)
      .addPoint(11, position)
      .addNumber(73, VERTICAL_MIDDLE);
  });
}

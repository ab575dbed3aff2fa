import {
  interpolatePoints3,
  addScaledVector3,
  getCrossProduct3,
  getDotProduct3,
  normalizeVector3,
  scaleVector3,
  subtractVectors3,
  WORLD_ORIGIN,
  Z_AXIS,
} from "@/geometry/vector3";
import { VERTEX_IS_CORNER } from "@/model/parsed-drawing";
import { formatNumber } from "@/model/units";

import type { DimensionLabel, TextEntity } from "../document";
import type { Style } from "../layer-table";
import type { PathBuffer } from "../path-buffer";
import type { RecordReader } from "../record-reader";
import { readObjectFrame } from "./object-coordinates";
import { STRAIGHT_SEGMENT_FLAGS } from "./shapes";
import { decodeMultilineText } from "./text-codes";

/** The low bits of group 70. */
const DIMENSION_TYPE_MASK = 15;
const ROTATED_DIMENSION = 0;
const ALIGNED_DIMENSION = 1;

const MEASUREMENT_PLACEHOLDER = "<>";
const MEASUREMENT_DECIMAL_COUNT = 2;
const LABEL_HEIGHT_PER_LENGTH = 1 / 25;

/**
 * Draws a DIMENSION that was saved without a graphics block, as one path through its extension
 * lines and dimension line. Returns null, and adds nothing, unless it measures a length.
 */
export function addLinearDimension(
  paths: PathBuffer,
  record: RecordReader,
  style: Style,
): DimensionLabel | null {
  const type = record.getNumber(70, 0) & DIMENSION_TYPE_MASK;
  if (type !== ROTATED_DIMENSION && type !== ALIGNED_DIMENSION) return null;
  const start = record.getPoint(13);
  const end = record.getPoint(14);
  const span = subtractVectors3(end, start);
  const axis =
    type === ALIGNED_DIMENSION
      ? normalizeVector3(span)
      : readObjectFrame(record, WORLD_ORIGIN, record.getNumber(50, 0)).xAxis;
  const signedLength = getDotProduct3(span, axis);
  if (signedLength === 0) return null;

  const linePoint = record.getPoint(10);
  const lineStart = addScaledVector3(
    linePoint,
    axis,
    getDotProduct3(subtractVectors3(start, linePoint), axis),
  );
  const lineEnd = addScaledVector3(lineStart, axis, signedLength);
  for (const point of [start, lineStart, lineEnd])
    paths.addVertex(...point, STRAIGHT_SEGMENT_FLAGS);
  paths.addVertex(...end, VERTEX_IS_CORNER);

  const length = Math.abs(signedLength);
  const measurement = formatNumber(length, ".", MEASUREMENT_DECIMAL_COUNT);
  const readsBackwards = axis[0] < 0 || (axis[0] === 0 && axis[1] < 0);
  return {
    text: decodeMultilineText(record.text || measurement).replace(
      MEASUREMENT_PLACEHOLDER,
      measurement,
    ),
    midpoint: interpolatePoints3(lineStart, lineEnd, 0.5),
    direction: readsBackwards ? scaleVector3(axis, -1) : axis,
    length,
    style,
  };
}

/**
 * Gives all labels one height, in proportion to the median length. A program that omits the
 * graphics leaves its dimension style at a default that ignores the drawing's scale.
 */
export function createDimensionTexts(labels: readonly DimensionLabel[]): TextEntity[] {
  const lengths = Float64Array.from(labels, (label) => label.length).sort();
  const height = lengths[lengths.length >> 1] * LABEL_HEIGHT_PER_LENGTH;
  return labels.map(({ text, midpoint, direction, style }) => {
    const heightVector = scaleVector3(getCrossProduct3(Z_AXIS, direction), height);
    const position = addScaledVector3(midpoint, heightVector, 0.5);
    return {
      text,
      position,
      direction,
      heightVector,
      style,
      horizontalAlign: "center",
      verticalAlign: "baseline",
    };
  });
}

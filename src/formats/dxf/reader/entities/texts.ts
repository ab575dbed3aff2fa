import { toDegrees } from "@/geometry/scalar";
import {
  addScaledVector3,
  getCrossProduct3,
  getLength3,
  interpolatePoints3,
  normalizeVector3,
  scaleVector3,
  WORLD_ORIGIN,
} from "@/geometry/vector3";

import type { TextEntity } from "../document";
import type { Style } from "../layer-table";
import type { RecordReader } from "../record-reader";
import { readNormal, readObjectFrame } from "./object-coordinates";
import { decodeMultilineText, decodeText, getInitialHeight } from "./text-codes";
import { wrapText } from "./text-wrapping";

/** Indexed by group 72: left, centre, right, aligned, middle, fit. */
const HORIZONTAL_ALIGNMENTS = ["left", "center", "right", "center", "center", "center"] as const;
const HORIZONTAL_ALIGNED = 3;
const HORIZONTAL_MIDDLE = 4;
const HORIZONTAL_FIT = 5;

/** Indexed by the vertical justification: baseline, bottom, middle, top. */
const VERTICAL_ALIGNMENTS = ["baseline", "baseline", "middle", "top"] as const;
const VERTICAL_BOTTOM = 1;

/** The rows of MTEXT's three-by-three grid of attachment points. */
const ATTACHMENT_ROWS = ["top", "middle", "baseline"] as const;

/** As a fraction of the height of a capital letter. */
const DESCENDER_DEPTH = 1 / 3;

/** AutoCAD's metric default, for a text that states no height. */
const DEFAULT_HEIGHT = 2.5;

export function readText(record: RecordReader, style: Style): TextEntity {
  return readSingleLineText(record, style, record.getNumber(73, 0));
}

export function readAttribute(record: RecordReader, style: Style): TextEntity {
  return readSingleLineText(record, style, record.getNumber(74, 0));
}

/** Unlike TEXT, MTEXT has its position and direction in the coordinates of its block. */
export function readMultilineText(record: RecordReader, style: Style): TextEntity {
  const source = record.additionalText + record.text;
  const height = getInitialHeight(source, readHeight(record));
  const givenDirection = record.getPoint(11);
  const direction =
    getLength3(givenDirection) > 0
      ? normalizeVector3(givenDirection)
      : readObjectFrame(record, WORLD_ORIGIN, record.getNumber(50, 0)).xAxis;
  const attachmentIndex = record.getNumber(71, 1) - 1;
  return {
    text: wrapText(decodeMultilineText(source), record.getNumber(41, 0) / height),
    horizontalAlign: HORIZONTAL_ALIGNMENTS[attachmentIndex % 3] ?? "left",
    verticalAlign: ATTACHMENT_ROWS[Math.floor(attachmentIndex / 3)] ?? "top",
    position: record.getPoint(10),
    direction,
    heightVector: scaleVector3(getCrossProduct3(readNormal(record), direction), height),
    style,
  };
}

function readHeight(record: RecordReader): number {
  return Math.abs(record.getNumber(40, 0)) || DEFAULT_HEIGHT;
}

function readSingleLineText(record: RecordReader, style: Style, verticalMode: number): TextEntity {
  const horizontalMode = record.getNumber(72, 0);
  let anchor = record.getPoint(10);
  let rotation = record.getNumber(50, 0);
  if ((horizontalMode !== 0 || verticalMode !== 0) && record.hasNumber(11)) {
    const end = record.getPoint(11);
    if (horizontalMode === HORIZONTAL_ALIGNED || horizontalMode === HORIZONTAL_FIT) {
      rotation = toDegrees(Math.atan2(end[1] - anchor[1], end[0] - anchor[0]));
      anchor = interpolatePoints3(anchor, end, 0.5);
    } else {
      anchor = end;
    }
  }
  const { origin, xAxis, yAxis } = readObjectFrame(record, anchor, rotation);
  const heightVector = scaleVector3(yAxis, readHeight(record));
  const isMiddle = horizontalMode === HORIZONTAL_MIDDLE;
  const isBottom = verticalMode === VERTICAL_BOTTOM;
  return {
    text: decodeText(record.text),
    horizontalAlign: HORIZONTAL_ALIGNMENTS[horizontalMode] ?? "left",
    verticalAlign: isMiddle ? "middle" : (VERTICAL_ALIGNMENTS[verticalMode] ?? "baseline"),
    position: isBottom ? addScaledVector3(origin, heightVector, DESCENDER_DEPTH) : origin,
    direction: xAxis,
    heightVector,
    style,
  };
}

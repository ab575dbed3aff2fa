import { createBasisMatrix } from "@/geometry/matrix4";
import { scaleVector3, WORLD_ORIGIN } from "@/geometry/vector3";

import type { BlockReference } from "../document";
import type { Style } from "../layer-table";
import type { RecordReader } from "../record-reader";
import { readObjectFrame } from "./object-coordinates";

export function readInsert(record: RecordReader, style: Style): BlockReference {
  const frame = readObjectFrame(record, record.getPoint(10), record.getNumber(50, 0));
  // AutoCAD reads a scale of 0 as 1.
  const matrix = createBasisMatrix(
    scaleVector3(frame.xAxis, record.getNumber(41, 1) || 1),
    scaleVector3(frame.yAxis, record.getNumber(42, 1) || 1),
    scaleVector3(frame.zAxis, record.getNumber(43, 1) || 1),
    frame.origin,
  );
  const columnCount = Math.max(1, Math.floor(record.getNumber(70, 1)));
  const rowCount = Math.max(1, Math.floor(record.getNumber(71, 1)));
  return {
    entityType: "INSERT",
    blockKey: record.name.toUpperCase(),
    matrix,
    columnCount,
    rowCount,
    columnStep: columnCount > 1 ? scaleVector3(frame.xAxis, record.getNumber(44, 0)) : WORLD_ORIGIN,
    rowStep: rowCount > 1 ? scaleVector3(frame.yAxis, record.getNumber(45, 0)) : WORLD_ORIGIN,
    style,
  };
}

export function readDimension(record: RecordReader, style: Style): BlockReference {
  const frame = readObjectFrame(record, record.getPoint(12), 0);
  return {
    entityType: "DIMENSION",
    blockKey: record.name.toUpperCase(),
    matrix: createBasisMatrix(frame.xAxis, frame.yAxis, frame.zAxis, frame.origin),
    columnCount: 1,
    rowCount: 1,
    columnStep: WORLD_ORIGIN,
    rowStep: WORLD_ORIGIN,
    style,
  };
}

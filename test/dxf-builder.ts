import { parseDxf } from "@/formats/dxf/parse-dxf";
import { runToCompletion } from "@/formats/time-slices";
import type { Point2, Point3 } from "@/geometry/types";
import { getDrawingPathPoints, type ParsedDrawing } from "@/model/parsed-drawing";

export type DxfGroup = readonly [code: number, value: string | number];
export type DxfRecord = readonly DxfGroup[];

/** Values by group code, such as `{ 8: "Walls", 62: 1 }`. A point is keyed by its x code. */
type DxfValues = Readonly<Record<number, string | number | Point2 | Point3>>;

export interface DxfContent {
  /** Such as `{ $INSUNITS: { 70: 4 } }`. */
  readonly header?: Readonly<Record<string, DxfValues>>;
  readonly layers?: readonly DxfRecord[];
  readonly blocks?: readonly DxfRecord[];
  readonly entities: readonly DxfRecord[];
}

function buildGroups(values: DxfValues): DxfGroup[] {
  return Object.entries(values).flatMap(([code, value]): DxfGroup[] =>
    typeof value === "object"
      ? value.map((coordinate, axis) => [Number(code) + 10 * axis, coordinate])
      : [[Number(code), value]],
  );
}

/** Pass several `valueSets` where a group code repeats. */
export function buildDxfRecord(type: string, ...valueSets: DxfValues[]): DxfRecord {
  return [[0, type], ...valueSets.flatMap(buildGroups)];
}

export function buildDxfLine(start: Point2, end: Point2, values: DxfValues = {}): DxfRecord {
  return buildDxfRecord("LINE", { 10: start, 11: end, ...values });
}

/** An LWPOLYLINE. `{ 70: 1 }` closes it. */
export function buildDxfPolyline(points: readonly Point2[], values: DxfValues = {}): DxfRecord {
  const vertices = points.map((point) => ({ 10: point }));
  return buildDxfRecord("LWPOLYLINE", { 90: points.length, ...values }, ...vertices);
}

export function buildDxfText(text: string, values: DxfValues = {}): DxfRecord {
  return buildDxfRecord("TEXT", { 1: text, 10: [0, 0], 40: 1, ...values });
}

export function buildDxfInsert(blockName: string, values: DxfValues = {}): DxfRecord {
  return buildDxfRecord("INSERT", { 2: blockName, 10: [0, 0], ...values });
}

export function buildDxfLayer(name: string, values: DxfValues = {}): DxfRecord {
  return buildDxfRecord("LAYER", { 2: name, 62: 7, 70: 0, ...values });
}

export function buildDxfBlock(
  name: string,
  entities: readonly DxfRecord[],
  values: DxfValues = {},
): DxfRecord {
  const header = buildDxfRecord("BLOCK", { 2: name, 10: [0, 0], ...values });
  return [header, ...entities, buildDxfRecord("ENDBLK")].flat();
}

function buildSection(name: string, records: readonly DxfRecord[]): DxfRecord {
  return [buildDxfRecord("SECTION", { 2: name }), ...records, buildDxfRecord("ENDSEC")].flat();
}

export function buildDxfGroups({
  header = {},
  layers = [],
  blocks = [],
  entities,
}: DxfContent): DxfGroup[] {
  const variables = Object.entries(header).map(([name, values]): DxfRecord => [
    [9, name],
    ...buildGroups(values),
  ]);
  const layerTable = [buildDxfRecord("TABLE", { 2: "LAYER" }), ...layers, buildDxfRecord("ENDTAB")];
  return [
    buildSection("HEADER", variables),
    buildSection("TABLES", layerTable),
    buildSection("BLOCKS", blocks),
    buildSection("ENTITIES", entities),
    buildDxfRecord("EOF"),
  ].flat();
}

export function buildDxfSource(content: DxfContent): string {
  return buildDxfGroups(content)
    .map(([code, value]) => `${code}\n${value}\n`)
    .join("");
}

/** Returns a text DXF file in UTF-8. */
export function buildDxfFile(content: DxfContent): Uint8Array {
  return new TextEncoder().encode(buildDxfSource(content));
}

export function parseDxfBytes(bytes: Uint8Array): ParsedDrawing {
  return runToCompletion(parseDxf(bytes));
}

export function parseDxfContent(content: DxfContent): ParsedDrawing {
  return parseDxfBytes(buildDxfFile(content));
}

export function parseDxfEntities(...entities: DxfRecord[]): ParsedDrawing {
  return parseDxfContent({ entities });
}

/** Returns each path as `"x,y x,y"` to three decimals, with only the vertices that have `flags`. */
export function formatDrawingPaths(drawing: ParsedDrawing, flags = 0): string[] {
  return Array.from(drawing.pathOffsets.subarray(0, -1), (offset, pathIndex) =>
    getDrawingPathPoints(drawing, pathIndex)
      .filter((_, index) => (drawing.vertexFlags[offset + index] & flags) === flags)
      .map((point) => point.map((coordinate) => Number(coordinate.toFixed(3))).join(","))
      .join(" "),
  );
}

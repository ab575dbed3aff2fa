import { parseDxf } from "@/formats/dxf/parse-dxf";
import type { Point2, Point3 } from "@/geometry/types";
import { getDrawingPathPoints, type ParsedDrawing } from "@/model/parsed-drawing";
import { runToCompletion } from "@test/run-to-completion";

type DxfGroup = readonly [code: number, value: string | number];
export type DxfRecord = readonly DxfGroup[];

/** Values by group code, such as `{ 8: "Walls", 62: 1 }`. A point is keyed by its x code. */
type DxfValues = Readonly<Record<number, string | number | Point2 | Point3>>;

interface DxfContent {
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

/** An LWPOLYLINE from x, y pairs. `{ 70: 1 }` closes it. */
export function buildDxfPolyline(
  coordinates: readonly number[],
  values: DxfValues = {},
): DxfRecord {
  const vertices = coordinates.map((value, index) => ({ [index % 2 === 0 ? 10 : 20]: value }));
  return buildDxfRecord("LWPOLYLINE", { 90: coordinates.length / 2, ...values }, ...vertices);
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

function buildDxfGroups({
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

function encodeBinaryValue([code, value]: DxfGroup): Uint8Array {
  if (typeof value === "string") return new TextEncoder().encode(`${value}\0`);
  if (code >= 60 && code <= 79) return new Uint8Array(Int16Array.of(value).buffer);
  if (code === 90 || code === 420) return new Uint8Array(Int32Array.of(value).buffer);
  return new Uint8Array(Float64Array.of(value).buffer);
}

/** `codeSize` is the bytes per group code: 1 in R12, and 2 in later versions. */
export function buildBinaryDxfFile(content: DxfContent, codeSize: number): Uint8Array {
  const groupBytes = buildDxfGroups(content).flatMap((group) => [
    ...[group[0] & 0xff, group[0] >> 8].slice(0, codeSize),
    ...encodeBinaryValue(group),
  ]);
  return Uint8Array.from([
    ...new TextEncoder().encode("AutoCAD Binary DXF\r\n\x1a\0"),
    ...groupBytes,
  ]);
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

/** One of each entity that the importer reads, and one that it skips. */
export const SAMPLE_DXF_CONTENT: DxfContent = {
  header: { $ACADVER: { 1: "AC1015" }, $DWGCODEPAGE: { 3: "ANSI_1252" }, $INSUNITS: { 70: 4 } },
  layers: [buildDxfLayer("Walls", { 62: 1 })],
  blocks: [
    buildDxfBlock("Door", [buildDxfRecord("ARC", { 40: 900, 50: 0, 51: 90 }), buildDxfText("D1")]),
  ],
  entities: [
    buildDxfLine([0, -0.25], [4000.5, 0], { 8: "Walls" }),
    buildDxfPolyline([0, 0, 4000.5, 0, 4000.5, 3000], { 70: 1 }),
    buildDxfRecord("POLYLINE", { 70: 0 }),
    buildDxfRecord("VERTEX", { 10: [0, 0], 42: 0.5 }),
    buildDxfRecord("VERTEX", { 10: [500, 0] }),
    buildDxfRecord("SEQEND"),
    buildDxfRecord("CIRCLE", { 10: [-900, 900], 40: 200, 210: [0, 0, -1] }),
    buildDxfRecord("ELLIPSE", { 10: [900, 900], 11: [300, 0], 40: 0.5 }),
    buildDxfRecord(
      "SPLINE",
      { 71: 1 },
      ...[0, 0, 1, 1].map((knot) => ({ 40: knot })),
      { 10: [0, 0] },
      { 10: [50, 50] },
    ),
    buildDxfRecord("SPLINE", { 11: [0, 0] }, { 11: [50, 50] }, { 11: [90, 0] }),
    buildDxfRecord("MTEXT", { 1: "{\\H2x;Living room}\\P\\U+5BA2", 40: 100, 41: 900, 71: 5 }),
    buildDxfInsert("Door", { 10: [3000, 1000], 41: -1, 44: 1000, 70: 2 }),
    buildDxfRecord("ATTRIB", { 1: "Oak", 40: 100 }),
    buildDxfRecord("SEQEND"),
    buildDxfRecord("HATCH"),
    buildDxfRecord("DIMENSION", { 10: [0, -500], 13: [0, 0], 14: [4000.5, 0], 70: 1 }),
  ],
};

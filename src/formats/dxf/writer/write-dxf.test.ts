import DxfParser from "dxf-parser";

import { getBounds } from "@/geometry/bounds";
import { createGroundPlane } from "@/geometry/plane";
import { createCircle, createRectangle } from "@/geometry/shapes";
import {
  buildDimension,
  buildFill,
  buildLabel,
  buildLayer,
  buildSolid,
  buildStroke,
} from "@test/builders";
import { buildOpening, buildRoomWalls, buildSampleFlat } from "@test/building-fixtures";
import { parseDxfBytes } from "@test/dxf-builder";
import { buildExportSource } from "@test/export-sources";
import { FRONT_PLANE } from "@test/mesh-builders";
import { runToCompletion } from "@test/run-to-completion";

import { suggestDrawingUnit } from "../drawing-units";
import { writeDxf } from "./write-dxf";

function writeBytes(project, includesOutlines = true) {
  return runToCompletion(writeDxf(buildExportSource(project), { includesOutlines }));
}

function writeText(project, includesOutlines = true) {
  return Buffer.from(writeBytes(project, includesOutlines)).toString();
}

/** Reads the file with an independent parser. */
function readEntities(project, includesOutlines = true) {
  return new DxfParser().parseSync(writeText(project, includesOutlines)).entities;
}

const getTypes = (entities) => entities.map((entity) => entity.type);
const getPoints = (entity) => entity.vertices.map(({ x, y }) => [x, y]);

test("writes a closed rectangle as an R12 POLYLINE, four VERTEX records and a SEQEND", () => {
  const text = writeText({ strokes: [buildStroke()] });

  expect(text.match(/AC\d+|\w*POLYLINE|VERTEX|SEQEND/g).join(" ")).toBe(
    "AC1009 POLYLINE VERTEX VERTEX VERTEX VERTEX SEQEND",
  );
});

test("writes coordinates in the project's unit", () => {
  const [polyline] = readEntities({ unit: "mm", strokes: [buildStroke()] });

  expect(getPoints(polyline).join(" ")).toBe("0,0 4000,0 4000,3000 0,3000");
});

test("writes a drawn circle as true arcs", () => {
  const [circle] = readEntities({ strokes: [buildStroke({ points: createCircle([0, 0], 2) })] });

  expect(circle.vertices.map((vertex) => vertex.bulge)).toEqual(new Array(4).fill(0.414214));
});

test("writes a stroke of two points as a LINE, exact far from the origin", () => {
  const points = [
    [0, 5_400_000.123],
    [4, 5_400_000.123],
  ];

  const [line] = readEntities({ unit: "mm", strokes: [buildStroke({ points, closed: false })] });

  expect(line).toMatchObject({ type: "LINE", vertices: [{ y: 5_400_000_123 }, { x: 4000 }] });
});

test.each([
  ["LAYER", "Layer_1"],
  ["LTYPE", "CONTINUOUS"],
  ["LTYPE", "DASHED"],
  ["STYLE", "STANDARD"],
  ["DIMSTYLE", "LINTEL"],
])("defines the %s %s that entities refer to", (type, name) => {
  const text = writeText({
    strokes: [buildStroke({ lineStyle: "dashed" })],
    dimensions: [buildDimension()],
  });

  expect(text).toContain(`\n${type}\r\n  2\r\n${name}\r\n`);
});

test("keeps a stroke's own colour and dashes", () => {
  const [polyline] = readEntities({
    strokes: [buildStroke({ color: "#FF0000", lineStyle: "dashed" })],
  });

  expect(polyline).toMatchObject({ colorIndex: 1, lineType: "DASHED" });
});

test("gives a graphite layer the colour that shows on black and on white", () => {
  const { tables } = new DxfParser().parseSync(writeText({ strokes: [buildStroke()] }));

  expect(tables.layer.layers.Layer_1.colorIndex).toBe(7);
});

test("writes a dimension with its measured points and its graphics block", () => {
  const { entities, blocks } = new DxfParser().parseSync(
    writeText({ dimensions: [buildDimension()] }),
  );

  expect(entities).toMatchObject([
    { type: "DIMENSION", linearOrAngularPoint1: { x: 0 }, linearOrAngularPoint2: { x: 4 } },
  ]);
  expect(blocks[entities[0].block].entities.at(-1).text).toBe("4.00");
});

test("escapes a dimension text that CAD programs would replace with the measurement", () => {
  const [dimension] = readEntities({ dimensions: [buildDimension({ textOverride: "A <> B" })] });

  expect(dimension.text).toBe("A \\U+003C> B");
});

test.each(["mm", "cm", "m"])("imports back at the same size from a project in %s", (unit) => {
  const drawing = parseDxfBytes(
    writeBytes({ unit, strokes: [buildStroke()], dimensions: [buildDimension()] }),
  );

  expect(suggestDrawingUnit(drawing).size).toEqual([4, 3]);
});

test.each(["Küche 厨房 12 m² 😀", "50%%d or 5%", "a^Jb", "C:\\U+0041"])(
  "imports the label %s back unchanged",
  (text) => {
    expect(parseDxfBytes(writeBytes({ labels: [buildLabel({ text })] })).texts[0].text).toBe(text);
  },
);

test("writes each line of a label as a TEXT, even one that reads like a record", () => {
  const entities = readEntities({ labels: [buildLabel({ text: "Hall\n0\nENDSEC" })] });

  expect(entities.map((entity) => entity.text)).toEqual(["Hall", "0", "ENDSEC"]);
});

test("leaves out a hidden layer, with its dimensions", () => {
  const entities = readEntities({
    layers: [buildLayer(), buildLayer({ id: "hidden", name: "Hidden", visible: false })],
    strokes: [buildStroke(), buildStroke({ layerId: "hidden" })],
    dimensions: [buildDimension({ layerId: "hidden" })],
  });

  expect(entities).toMatchObject([{ type: "POLYLINE", layer: "Layer_1" }]);
});

test("unites solids that meet into one closed outline", () => {
  const solids = [
    buildSolid({ profile: createRectangle([0, 0], [4, 0.2]) }),
    buildSolid({ profile: createRectangle([0, 0.2], [0.2, 3]) }),
  ];

  const entities = readEntities({ solids });

  expect(entities.map((entity) => [entity.shape, entity.vertices.length])).toEqual([[true, 6]]);
});

test("unites the walls of a flat into one outer outline and one for each room", () => {
  const { layers, walls } = buildSampleFlat();

  const entities = readEntities({ layers, walls });

  expect(entities.map((entity) => entity.vertices.length).sort()).toEqual([4, 4, 4, 6]);
});

test("writes a room's name and area as TEXT", () => {
  const { texts } = parseDxfBytes(writeBytes(buildSampleFlat()));

  expect(texts.map(({ text }) => text)).toEqual(expect.arrayContaining(["Bedroom", "14.80 m²"]));
});

test("writes a building element of an upper storey as it does one on the ground", () => {
  const flat = { ...buildSampleFlat(), dimensions: [] };
  const raiseElements = (elements) => elements.map((element) => ({ ...element, level: 3 }));
  const raisedFlat = {
    ...flat,
    walls: raiseElements(flat.walls),
    rooms: raiseElements(flat.rooms),
    moldings: raiseElements(flat.moldings),
    furniture: raiseElements(flat.furniture),
  };

  expect(getTypes(readEntities(raisedFlat)).sort()).toEqual(getTypes(readEntities(flat)).sort());
});

test("leaves out solids when outlines are off", () => {
  const entities = readEntities({ solids: [buildSolid()], labels: [buildLabel()] }, false);

  expect(getTypes(entities)).toEqual(["TEXT"]);
});

test.each([-0.2, 0.9])("writes content at level %d once, on the ground's plan", (level) => {
  const plane = createGroundPlane(level);

  const entities = readEntities({
    labels: [buildLabel(), buildLabel({ plane })],
    solids: [buildSolid({ plane })],
  });

  expect(getTypes(entities).sort()).toEqual(["POLYLINE", "TEXT", "TEXT"]);
});

test.each([-3, 3])("keeps the coordinates of the storey at level %d", (level) => {
  const entities = readEntities({
    strokes: [buildStroke({ plane: createGroundPlane(level) }), buildStroke()],
  });

  expect(entities.map((entity) => getPoints(entity).join(" "))).toEqual([
    "0,0 4,0 4,3 0,3",
    "0,0 4,0 4,3 0,3",
  ]);
});

test("writes a slab that hangs below an upper storey", () => {
  const entities = readEntities({
    labels: [buildLabel()],
    solids: [buildSolid({ plane: createGroundPlane(3), height: -0.2 })],
  });

  expect(getTypes(entities)).toContain("POLYLINE");
});

test("writes a high window when another plan lies below its sill", () => {
  const walls = buildRoomWalls();
  const entities = readEntities({
    layers: [buildLayer(), buildLayer({ id: "windows", name: "Windows" })],
    walls,
    openings: [
      buildOpening(walls[0].id, { kind: "window", sill: 1.5, height: 0.6, layerId: "windows" }),
    ],
    labels: [buildLabel({ plane: createGroundPlane(1.4) })],
  });

  expect(entities.map((entity) => entity.layer)).toContain("Windows");
});

test("lays an elevation out to the right of the plan", () => {
  const [plan, elevation] = readEntities({
    strokes: [buildStroke(), buildStroke({ plane: FRONT_PLANE })],
  });

  expect(getBounds(getPoints(plan))).toEqual({ minX: 0, minY: 0, maxX: 4, maxY: 3 });
  expect(getBounds(getPoints(elevation))).toEqual({ minX: 5, minY: 0, maxX: 9, maxY: 3 });
});

test("writes a title above an elevation", () => {
  const [, title] = readEntities({ strokes: [buildStroke({ plane: FRONT_PLANE })] });

  expect(title.text).toBe("Front elevation (0.00 m)");
  expect(title.startPoint.y).toBeGreaterThan(3);
});

test("refuses a project that has only fills", () => {
  expect(() => writeBytes({ fills: [buildFill()] })).toThrow("dxf-nothing-to-export");
});

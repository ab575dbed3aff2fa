import { VERTEX_IS_CORNER } from "@/model/parsed-drawing";
import {
  buildDxfBlock,
  buildDxfInsert,
  buildDxfLine,
  buildDxfRecord,
  buildDxfText,
  formatDrawingPaths,
  parseDxfContent,
  parseDxfEntities,
} from "@test/dxf-builder";

const unitLine = buildDxfLine([0, 0], [1, 0]);

function parseInsert(blockEntities, insertValues = {}, blockValues = {}) {
  return parseDxfContent({
    blocks: [buildDxfBlock("Part", blockEntities, blockValues)],
    entities: [buildDxfInsert("PART", insertValues)],
  });
}

describe("inserts", () => {
  test("keeps the swing of a door in a mirrored block", () => {
    const arc = buildDxfRecord("ARC", { 10: [0, 0], 40: 900, 50: 0, 51: 90 });

    const drawing = parseInsert([arc], { 10: [3000, 1000], 41: -1 });

    expect(formatDrawingPaths(drawing, VERTEX_IS_CORNER)).toEqual(["2100,1000 3000,1900"]);
    expect(formatDrawingPaths(drawing)[0]).toContain(" 2363.604,1636.396 ");
  });

  test("scales and rotates about the block's base point", () => {
    const drawing = parseInsert([unitLine], { 10: [10, 10], 41: 2, 50: 90 }, { 10: [1, 0] });

    expect(formatDrawingPaths(drawing)).toEqual(["10,8 10,10"]);
  });

  test("places an insert in its object coordinate system", () => {
    expect(formatDrawingPaths(parseInsert([unitLine], { 10: [5, 1], 230: -1 }))).toEqual([
      "-5,1 -6,1",
    ]);
  });

  test("uses the z coordinates of a block that is tilted", () => {
    const verticalLine = buildDxfRecord("LINE", { 10: [0, 0, 0], 11: [0, 0, 3] });

    expect(formatDrawingPaths(parseInsert([verticalLine], { 210: [1, 0, 0] }))).toEqual([
      "0,0 3,0",
    ]);
  });

  test("rotates an array's spacing without scaling it", () => {
    const drawing = parseInsert([unitLine], { 41: 2, 44: 10, 45: 5, 50: 90, 70: 2, 71: 2 });

    expect(formatDrawingPaths(drawing)).toEqual([
      "0,0 0,2",
      "0,10 0,12",
      "-5,0 -5,2",
      "-5,10 -5,12",
    ]);
  });

  test("composes the transforms of nested blocks", () => {
    const drawing = parseDxfContent({
      blocks: [
        buildDxfBlock("Outer", [buildDxfInsert("Inner", { 10: [1, 0], 50: 90 })]),
        buildDxfBlock("Inner", [unitLine]),
      ],
      entities: [buildDxfInsert("Outer", { 10: [10, 0], 41: -2, 42: 3 })],
    });

    expect(formatDrawingPaths(drawing)).toEqual(["8,0 8,3"]);
  });

  test("counts a block's unsupported entities once per instance", () => {
    const drawing = parseInsert([unitLine, buildDxfRecord("SOLID")], { 70: 3 });

    expect(drawing.skippedCounts).toEqual({ SOLID: 3 });
    expect(formatDrawingPaths(drawing)).toHaveLength(3);
  });

  test("counts inserts of missing blocks and external references", () => {
    const drawing = parseDxfContent({
      blocks: [buildDxfBlock("External", [], { 70: 4 })],
      entities: [unitLine, buildDxfInsert("External"), buildDxfInsert("Missing")],
    });

    expect(drawing.skippedCounts).toEqual({ INSERT: 2 });
  });

  test("scales and rotates a block's text", () => {
    const drawing = parseInsert([buildDxfText("D1")], { 10: [5, 6], 41: 2, 42: 2, 50: 90 });

    expect(drawing.texts).toMatchObject([{ position: [5, 6], height: 2, rotation: 90 }]);
  });

  test("keeps a mirrored block's text readable in the same rectangle", () => {
    const drawing = parseInsert([buildDxfText("D1")], { 41: -1 });

    expect(drawing.texts).toMatchObject([{ rotation: 0, horizontalAlign: "right" }]);
  });
});

describe("attributes", () => {
  function getTexts(blockEntities, attributes) {
    const drawing = parseDxfContent({
      blocks: [buildDxfBlock("Tag", [unitLine, ...blockEntities])],
      entities: [buildDxfInsert("Tag", { 66: 1 }), ...attributes, buildDxfRecord("SEQEND")],
    });
    return drawing.texts.map(({ text }) => text);
  }

  test("shows an attribute's value in place of its definition", () => {
    const definition = buildDxfRecord("ATTDEF", { 1: "Room name" });

    expect(getTexts([definition], [buildDxfRecord("ATTRIB", { 1: "Kitchen" })])).toEqual([
      "Kitchen",
    ]);
  });

  test("shows a constant attribute definition", () => {
    expect(getTexts([buildDxfRecord("ATTDEF", { 1: "m2", 70: 2 })], [])).toEqual(["m2"]);
  });

  test("leaves out an invisible attribute", () => {
    expect(getTexts([], [buildDxfRecord("ATTRIB", { 1: "Cost", 70: 1 })])).toEqual([]);
  });

  test("reads a multiline attribute from its embedded object", () => {
    const attribute = buildDxfRecord(
      "ATTRIB",
      { 1: "Bed", 101: "Embedded Object" },
      { 1: "Bed\\Proom" },
    );

    expect(getTexts([], [attribute])).toEqual(["Bed\nroom"]);
  });
});

describe("dimensions", () => {
  const arrowhead = buildDxfRecord("SOLID", { 10: [0, 0], 11: [2, 1], 12: [2, -1] });
  const content = {
    blocks: [buildDxfBlock("*D1", [unitLine, arrowhead, buildDxfRecord("POINT")])],
    entities: [buildDxfRecord("DIMENSION", { 2: "*D1", 10: [50, 50] })],
  };

  test("draws the graphics block in place, with its arrowheads", () => {
    expect(formatDrawingPaths(parseDxfContent(content))).toEqual(["0,0 1,0", "0,0 2,1 2,-1 0,0"]);
  });

  test("gives the graphics the type DIMENSION", () => {
    const { entityTypes, pathEntityTypeIndices } = parseDxfContent(content);

    expect(entityTypes[pathEntityTypeIndices[0]]).toBe("DIMENSION");
  });

  test("does not report definition points as skipped", () => {
    expect(parseDxfContent(content).skippedCounts).toEqual({});
  });

  test("draws a linear dimension that has no graphics block", () => {
    const dimension = buildDxfRecord("DIMENSION", {
      1: "<> clear",
      10: [4, 5],
      13: [0, 0],
      14: [4, 3],
    });

    const drawing = parseDxfEntities(dimension);

    expect(formatDrawingPaths(drawing)).toEqual(["0,0 0,5 4,5 4,3"]);
    expect(drawing.texts).toMatchObject([{ text: "4 clear" }]);
  });

  test("counts an angular dimension that has no graphics block", () => {
    const drawing = parseDxfEntities(unitLine, buildDxfRecord("DIMENSION", { 70: 34 }));

    expect(drawing.skippedCounts).toEqual({ DIMENSION: 1 });
  });
});

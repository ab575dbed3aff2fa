import fc from "fast-check";

import {
  buildBinaryDxfFile,
  buildDxfBlock,
  buildDxfFile,
  buildDxfInsert,
  buildDxfLine,
  buildDxfRecord,
  buildDxfSource,
  buildDxfText,
  formatDrawingPaths,
  parseDxfBytes,
  parseDxfContent,
  parseDxfEntities,
  SAMPLE_DXF_CONTENT,
} from "@test/dxf-builder";
import { createMutationArbitrary, getFuzzCaseCount } from "@test/fuzzing";

import { DxfError } from "./dxf-error";
import { assertDxfFileSize } from "./limits";
import { parseDxf } from "./parse-dxf";

const line = buildDxfLine([0, 0], [1, 0]);
const sampleSource = buildDxfSource(SAMPLE_DXF_CONTENT);

function expectRefusal(parse, code) {
  expect(parse).toThrow(expect.objectContaining({ code }));
}

/** Block `B0` holds a line, and each further level inserts the one below `insertCount` times. */
function buildNestedContent(depth, insertCount) {
  const blocks = Array.from({ length: depth }, (_, level) =>
    buildDxfBlock(
      `B${level}`,
      level === 0 ? [line] : new Array(insertCount).fill(buildDxfInsert(`B${level - 1}`)),
    ),
  );
  return { blocks, entities: [buildDxfInsert(`B${depth - 1}`)] };
}

describe("file forms", () => {
  test.each([
    ["CRLF line endings", sampleSource.replaceAll("\n", "\r\n")],
    ["CR line endings", sampleSource.replaceAll("\n", "\r")],
    ["a byte order mark", `\ufeff${sampleSource}`],
    ["padded group codes", sampleSource.replace(/(.*)\n(.*)\n/g, "  $1 \n$2\n")],
    ["padded numbers", sampleSource.replace(/^-?[\d.]+$/gm, "    $& ")],
    ["comments", sampleSource.replace(/.*\n.*\n/g, "999\nA comment\n$&")],
    ["blank lines at both ends", `\n\n${sampleSource}\n\n`],
    ["no EOF marker", sampleSource.replace("\n0\nEOF\n", "")],
    ["decimal commas", sampleSource.replace(/^(-?\d+)\.(\d+)$/gm, "$1,$2")],
    ["400 decimals", sampleSource.replaceAll("4000.5", `4000.5${"0".repeat(399)}`)],
    ["exponents", sampleSource.replaceAll("4000.5", "+4.0005E+03")],
  ])("gives the same drawing with %s", (_, source) => {
    expect(parseDxfBytes(Buffer.from(source))).toEqual(parseDxfContent(SAMPLE_DXF_CONTENT));
  });

  test.each([1, 2])("gives the same drawing from a binary file with %d-byte codes", (codeSize) => {
    const bytes = buildBinaryDxfFile(SAMPLE_DXF_CONTENT, codeSize);

    expect(parseDxfBytes(bytes)).toEqual(parseDxfContent(SAMPLE_DXF_CONTENT));
  });

  test.each(["", "A", "Ac", "AcD", "AcDb2dVertex"])("skips the subclass marker '%s'", (marker) => {
    const entity = buildDxfRecord("LINE", { 100: marker }, { 8: "Walls", 11: [4, 3] });

    expect(parseDxfEntities(entity).layers[0].name).toBe("Walls");
  });

  test("reads a number that has no digit before its period", () => {
    const entity = buildDxfRecord("LINE", { 11: ".5", 21: "-.25" });

    expect(formatDrawingPaths(parseDxfEntities(entity))).toEqual(["0,0 0.5,-0.25"]);
  });

  test("reads a file that has only an ENTITIES section", () => {
    const source = "0\nSECTION\n2\nENTITIES\n0\nLINE\n11\n4\n21\n3\n0\nENDSEC\n0\nEOF";

    expect(formatDrawingPaths(parseDxfBytes(Buffer.from(source)))).toEqual(["0,0 4,3"]);
  });
});

describe("refusals", () => {
  test("accepts a size of exactly 50 MB", () => {
    expect(() => assertDxfFileSize(52_428_800)).not.toThrow();
  });

  test("refuses a size of one byte over 50 MB", () => {
    expectRefusal(() => assertDxfFileSize(52_428_801), "dxf-too-large");
  });

  test.each([
    ["a DWG file", "AC1032\0\0\0\0\0", "dxf-is-dwg"],
    ["a PDF file", "%PDF-1.7\n1 0 obj\n", "dxf-unrecognized"],
    ["a file of no bytes", "", "dxf-unrecognized"],
    ["a file that ends inside its entities", sampleSource.slice(0, -30), "dxf-incomplete"],
    ["a file that ends inside its header", sampleSource.slice(0, 30), "dxf-incomplete"],
    ["a file that has lost a line", sampleSource.replace("0\nCIRCLE", "CIRCLE"), "dxf-malformed"],
    ["a file with no entities", buildDxfSource({ entities: [] }), "dxf-empty"],
  ])("refuses %s", (_, source, code) => {
    expectRefusal(() => parseDxfBytes(Buffer.from(source)), code);
  });

  test("refuses a binary file that ends inside its entities", () => {
    const bytes = buildBinaryDxfFile(SAMPLE_DXF_CONTENT, 2).subarray(0, -30);

    expectRefusal(() => parseDxfBytes(bytes), "dxf-incomplete");
  });

  test("refuses a file that has only unsupported entities", () => {
    expectRefusal(() => parseDxfEntities(buildDxfRecord("3DSOLID")), "dxf-entities-unsupported");
  });

  test.each(["NaN", "1.#INF", "-1e999", "1e20"])("refuses the coordinate %s", (value) => {
    const entity = buildDxfRecord("LINE", { 10: value, 11: [1, 1] });

    expectRefusal(() => parseDxfEntities(entity), "dxf-coordinate-invalid");
  });

  test("refuses a coordinate that an insert's scale makes enormous", () => {
    const content = {
      blocks: [buildDxfBlock("A", [line])],
      entities: [buildDxfInsert("A", { 41: 1e15 })],
    };

    expectRefusal(() => parseDxfContent(content), "dxf-coordinate-invalid");
  });

  test("refuses blocks that contain each other", () => {
    const blocks = [
      buildDxfBlock("A", [buildDxfInsert("B")]),
      buildDxfBlock("B", [buildDxfInsert("A")]),
    ];

    expectRefusal(
      () => parseDxfContent({ blocks, entities: [buildDxfInsert("A")] }),
      "dxf-block-self-reference",
    );
  });

  test("accepts blocks nested 32 levels deep", () => {
    expect(formatDrawingPaths(parseDxfContent(buildNestedContent(32, 1)))).toEqual(["0,0 1,0"]);
  });

  test("refuses blocks nested 33 levels deep", () => {
    expectRefusal(() => parseDxfContent(buildNestedContent(33, 1)), "dxf-block-nesting-too-deep");
  });

  test("refuses blocks that multiply at every level", () => {
    expectRefusal(() => parseDxfContent(buildNestedContent(20, 10)), "dxf-expansion-too-large");
  });

  test("refuses more than 300,000 texts", () => {
    const blocks = [buildDxfBlock("A", [buildDxfText("Seat")])];
    const entities = [buildDxfInsert("A", { 70: 1000, 71: 301 })];

    expectRefusal(() => parseDxfContent({ blocks, entities }), "dxf-expansion-too-large");
  });

  test("refuses an enormous array, even of an empty block", () => {
    const entities = [buildDxfInsert("A", { 70: 30_000, 71: 30_000 })];

    expectRefusal(
      () => parseDxfContent({ blocks: [buildDxfBlock("A", [])], entities }),
      "dxf-expansion-too-large",
    );
  });
});

describe("pausing", () => {
  test("pauses with rising progress while it reads 50,000 lines on five layers", () => {
    const entities = Array.from({ length: 50_000 }, (_, index) =>
      buildDxfLine([index, 0], [index, 1], { 8: `Layer ${index % 5}` }),
    );

    const fractions = Array.from(parseDxf(buildDxfFile({ entities })));

    expect(fractions.length).toBeGreaterThan(1000);
    expect(fractions).toEqual(fractions.slice().sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  const embeddedPicture = buildDxfRecord(
    "OLE2FRAME",
    ...new Array(5000).fill({ 310: "0F".repeat(32) }),
  );

  test("pauses inside an entity that holds much binary data", () => {
    const fractions = Array.from(parseDxf(buildDxfFile({ entities: [embeddedPicture, line] })));

    expect(fractions.filter((fraction) => fraction > 0.1 && fraction < 0.7)).toHaveLength(4);
  });

  test("counts an entity once although it pauses inside it", () => {
    expect(parseDxfEntities(embeddedPicture, line).skippedCounts).toEqual({ OLE2FRAME: 1 });
  });

  test("pauses while it expands one insert", () => {
    const bytes = buildDxfFile({
      blocks: [buildDxfBlock("A", [])],
      entities: [line, buildDxfInsert("A", { 70: 200, 71: 200 })],
    });

    expect(Array.from(parseDxf(bytes)).length).toBeGreaterThan(100);
  });
});

describe("mutated files", () => {
  const VALUES = [
    "",
    "0",
    "-1",
    "10",
    "70",
    "1e308",
    "1e-320",
    "NaN",
    "BLOCK",
    "ENDBLK",
    "INSERT",
    "VERTEX",
    "ENDSEC",
    "Door",
  ];

  function isParsedOrRefused(bytes) {
    try {
      return parseDxfBytes(bytes).coordinates.every(Number.isFinite);
    } catch (error) {
      return error instanceof DxfError;
    }
  }

  test("parses or refuses a text file with replaced lines", () => {
    const mutations = createMutationArbitrary(sampleSource.split("\n"), fc.constantFrom(...VALUES));

    fc.assert(
      fc.property(mutations, (lines) => isParsedOrRefused(Buffer.from(lines.join("\n")))),
      { numRuns: getFuzzCaseCount(1000) },
    );
  });

  test("parses or refuses a binary file with replaced bytes", () => {
    const mutations = createMutationArbitrary(
      [...buildBinaryDxfFile(SAMPLE_DXF_CONTENT, 2)],
      fc.nat(255),
    );

    fc.assert(
      fc.property(mutations, (bytes) => isParsedOrRefused(Uint8Array.from(bytes))),
      { numRuns: getFuzzCaseCount(500) },
    );
  });
});

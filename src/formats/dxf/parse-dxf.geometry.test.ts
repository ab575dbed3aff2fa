import { VERTEX_IS_CORNER, VERTEX_STARTS_STRAIGHT_SEGMENT } from "@/model/parsed-drawing";
import {
  buildDxfBlock,
  buildDxfInsert,
  buildDxfLayer,
  buildDxfLine,
  buildDxfPolyline,
  buildDxfRecord,
  buildDxfText,
  formatDrawingPaths,
  parseDxfContent,
  parseDxfEntities,
} from "@test/dxf-builder";

function getCorners(...entities) {
  return formatDrawingPaths(parseDxfEntities(...entities), VERTEX_IS_CORNER);
}

function getVertices(entity) {
  return formatDrawingPaths(parseDxfEntities(entity))[0].split(" ");
}

function buildPolylineRecords(values, ...vertices) {
  const vertexRecords = vertices.map((vertex) => buildDxfRecord("VERTEX", vertex));
  return [buildDxfRecord("POLYLINE", values), ...vertexRecords, buildDxfRecord("SEQEND")].flat();
}

function buildSpline(degree, knots, ...valueSets) {
  return buildDxfRecord(
    "SPLINE",
    { 71: degree },
    ...knots.map((knot) => ({ 40: knot })),
    ...valueSets,
  );
}

describe("lines and polylines", () => {
  test("keeps millimetre precision far from the origin", () => {
    const drawing = parseDxfEntities(buildDxfLine([0, 5400000.123], [4.5, 5400000.123]));

    expect(Array.from(drawing.coordinates)).toEqual([0, 5400000.123, 4.5, 5400000.123]);
  });

  test("repeats the first vertex of a closed polyline", () => {
    expect(getCorners(buildDxfPolyline([0, 0, 4, 0, 4, 3], { 70: 1 }))).toEqual([
      "0,0 4,0 4,3 0,0",
    ]);
  });

  test("leaves out segments of zero length", () => {
    const polyline = buildDxfPolyline([0, 0, 4, 0, 4, 0, 4, 3, 0, 0], { 70: 1 });

    expect(getCorners(polyline, buildDxfLine([9, 9], [9, 9]))).toEqual(["0,0 4,0 4,3 0,0"]);
  });

  test.each([
    [1, "1,-1"],
    [-1, "1,1"],
  ])("draws a bulge of %d as a semicircle through %s", (bulge, expected) => {
    const polyline = buildDxfRecord("LWPOLYLINE", { 10: [0, 0], 42: bulge }, { 10: [2, 0] });

    expect(getVertices(polyline)).toContain(expected);
  });

  test("marks only the segments without a bulge as straight", () => {
    const polyline = buildDxfRecord(
      "LWPOLYLINE",
      { 10: [0, 0], 42: 1 },
      { 10: [2, 0] },
      { 10: [2, 5] },
    );

    expect(formatDrawingPaths(parseDxfEntities(polyline), VERTEX_STARTS_STRAIGHT_SEGMENT)).toEqual([
      "2,0",
    ]);
  });

  test("draws the bulge of a POLYLINE's closing segment", () => {
    const polyline = buildPolylineRecords({ 70: 1 }, { 10: [0, 0] }, { 10: [2, 0], 42: 1 });

    expect(getVertices(polyline)).toContain("1,1");
  });

  test("leaves out the control frame of a spline-fit POLYLINE", () => {
    const polyline = buildPolylineRecords(
      { 70: 4 },
      { 10: [9, 9], 70: 16 },
      { 10: [0, 0], 70: 8 },
      { 10: [2, 0], 70: 8 },
    );

    expect(getVertices(polyline)).toEqual(["0,0", "2,0"]);
  });

  test("projects a 3D POLYLINE on to the plan, ignoring its extrusion direction", () => {
    const polyline = buildPolylineRecords({ 70: 8, 230: -1 }, { 10: [1, 2, 3] }, { 10: [4, 5, 6] });

    expect(getCorners(polyline)).toEqual(["1,2 4,5"]);
  });
});

describe("arcs, circles and ellipses", () => {
  test("has a corner at each quadrant of a circle and nowhere else", () => {
    expect(getCorners(buildDxfRecord("CIRCLE", { 10: [5, 5], 40: 2 }))).toEqual([
      "7,5 5,7 3,5 5,3 7,5",
    ]);
  });

  test("draws an arc counter-clockwise across 0°", () => {
    const arc = buildDxfRecord("ARC", { 10: [0, 0], 40: 2, 50: 270, 51: 90 });

    expect(getVertices(arc)).toContain("2,0");
  });

  test("mirrors an arc whose extrusion direction is −Z", () => {
    const arc = buildDxfRecord("ARC", { 10: [-3000, 1000], 40: 900, 50: 0, 51: 90, 230: -1 });

    expect(getCorners(arc)).toEqual(["2100,1000 3000,1900"]);
  });

  test("projects a polyline in a vertical plane at its elevation", () => {
    expect(getCorners(buildDxfPolyline([1, 0, 4, 3], { 38: 7, 210: [1, 0, 0] }))).toEqual([
      "7,1 7,4",
    ]);
  });

  test("draws an elliptical arc between its parameters", () => {
    const ellipse = buildDxfRecord("ELLIPSE", {
      10: [10, 0],
      11: [0, 4],
      40: 0.5,
      41: 0,
      42: Math.PI / 2,
    });

    expect(getCorners(ellipse)).toEqual(["10,4 8,0"]);
  });

  test("closes an ellipse whose end parameter is 2π rounded up", () => {
    const ellipse = buildDxfRecord("ELLIPSE", { 11: [4, 0], 40: 0.5, 41: 0, 42: 6.2832 });

    expect(getCorners(ellipse)).toEqual(["4,0 0,2 -4,0 0,-2 4,0"]);
  });
});

describe("splines", () => {
  const parabola = buildSpline(
    2,
    [0, 0, 0, 1, 1, 1],
    { 10: [0, 0] },
    { 10: [2, 4] },
    { 10: [4, 0] },
  );

  test("samples a spline from its control points", () => {
    expect(getVertices(parabola)).toContain("2,2");
  });

  test("has corners only at the ends of a smooth spline", () => {
    expect(getCorners(parabola)).toEqual(["0,0 4,0"]);
  });

  test("applies the weights of a rational spline", () => {
    const quarterCircle = buildSpline(
      2,
      [0, 0, 0, 1, 1, 1],
      { 10: [1, 0], 41: 1 },
      { 10: [1, 1], 41: Math.SQRT1_2 },
      { 10: [0, 1], 41: 1 },
    );

    expect(getVertices(quarterCircle)).toContain("0.707,0.707");
  });

  test("draws a natural cubic through fit points when there are no control points", () => {
    const spline = buildSpline(3, [], { 11: [0, 0] }, { 11: [16, 16] }, { 11: [32, 0] });

    expect(getVertices(spline)).toEqual(expect.arrayContaining(["8,11", "16,16", "24,11"]));
  });
});

describe("entities that are not imported", () => {
  const line = buildDxfLine([0, 0], [1, 0]);

  test("counts unsupported entities by type", () => {
    const entities = ["HATCH", "POINT", "HATCH"].map((type) => buildDxfRecord(type));

    expect(parseDxfEntities(line, ...entities).skippedCounts).toEqual({ HATCH: 2, POINT: 1 });
  });

  test("counts a polyface mesh once, without its vertices", () => {
    const mesh = buildPolylineRecords({ 70: 64 }, { 10: [0, 0] }, { 10: [1, 1] });

    expect(parseDxfEntities(line, mesh).skippedCounts).toEqual({ POLYLINE: 1 });
  });

  test("counts a spline with too few knots", () => {
    const spline = buildSpline(3, [0, 1], { 10: [0, 0] }, { 10: [1, 1] });

    expect(parseDxfEntities(line, spline).skippedCounts).toEqual({ SPLINE: 1 });
  });

  test.each([
    ["an invisible entity", { 60: 1 }],
    ["an entity in paper space", { 67: 1 }],
  ])("leaves out %s", (_, values) => {
    expect(getCorners(line, buildDxfLine([5, 5], [6, 6], values))).toEqual(["0,0 1,0"]);
  });
});

describe("bounds", () => {
  const content = {
    layers: [buildDxfLayer("Off", { 62: -1 })],
    entities: [
      buildDxfLine([0, 0], [4, 3]),
      buildDxfLine([8, 0], [9, 0], { 8: "Off" }),
      buildDxfText("Note", { 10: [0, 7] }),
    ],
  };

  test("measures the visible geometry", () => {
    expect(parseDxfContent(content).bounds).toEqual({ minX: 0, minY: 0, maxX: 4, maxY: 3 });
  });

  test("includes texts and hidden layers in the content bounds", () => {
    expect(parseDxfContent(content).contentBounds).toEqual({ minX: 0, minY: 0, maxX: 9, maxY: 7 });
  });

  test.each([0, 45])("measures a circle in a block that is rotated by %d°", (rotation) => {
    const { bounds } = parseDxfContent({
      blocks: [buildDxfBlock("Column", [buildDxfRecord("CIRCLE", { 10: [0, 0], 40: 2 })])],
      entities: [buildDxfInsert("Column", { 50: rotation })],
    });

    expect(bounds.maxX - bounds.minX).toBeCloseTo(4);
  });

  test("indexes each path by its bounds", () => {
    const bounds = { minX: 7, minY: -1, maxX: 10, maxY: 1 };

    expect(parseDxfContent(content).pathIndex.findItems(bounds)).toEqual(Uint32Array.of(1));
  });
});

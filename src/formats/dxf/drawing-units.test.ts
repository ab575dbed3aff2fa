import { buildDxfLine, buildDxfText, parseDxfContent } from "@test/dxf-builder";

import { assessDrawingUnit, suggestDrawingUnit } from "./drawing-units";

const UNIT_CODES = { none: 0, inches: 1, millimeters: 4, meters: 6, yards: 10 };

function parsePlan(size, unitCode, ...entities) {
  return parseDxfContent({
    header: { $INSUNITS: { 70: unitCode } },
    entities: [buildDxfLine([0, 0], size), ...entities],
  });
}

test("converts by the header's unit once", () => {
  expect(suggestDrawingUnit(parsePlan([100, 0], UNIT_CODES.inches))).toMatchObject({
    unit: "in",
    size: [2.54, 0],
  });
});

test("remarks that a flat in metres under an inches header is too small", () => {
  expect(suggestDrawingUnit(parsePlan([10, 8], UNIT_CODES.inches))).toMatchObject({
    size: [0.254, 0.2032],
    plausibility: "too-small",
    alternativeUnit: "m",
  });
});

test("remarks that a flat in millimetres under a metres header is too large", () => {
  expect(suggestDrawingUnit(parsePlan([10_000, 8000], UNIT_CODES.meters))).toMatchObject({
    plausibility: "too-large",
    alternativeUnit: "mm",
  });
});

test("makes no remark once the chosen unit gives a plausible size", () => {
  expect(assessDrawingUnit(parsePlan([866, 572], UNIT_CODES.millimeters), 0.0254)).toMatchObject({
    plausibility: "plausible",
    alternativeUnit: null,
  });
});

test.each([
  [0.5, "m"],
  [52, "m"],
  [1200, "cm"],
  [4000, "mm"],
  [9_000_000, "mm"],
])("reads a plan %d wide with no header in %s", (width, expected) => {
  expect(suggestDrawingUnit(parsePlan([width, 0], UNIT_CODES.none)).unit).toBe(expected);
});

test("prefers inches when a text is in feet and inches", () => {
  const drawing = parsePlan([1200, 0], UNIT_CODES.none, buildDxfText(`12'-6"`));

  expect(suggestDrawingUnit(drawing).unit).toBe("in");
});

test("keeps a header unit that the app does not offer", () => {
  expect(suggestDrawingUnit(parsePlan([10, 8], UNIT_CODES.yards))).toMatchObject({
    unit: null,
    metersPerUnit: 0.9144,
  });
});

test("offers metres for a survey in map coordinates under a millimetres header", () => {
  const survey = parseDxfContent({
    header: { $INSUNITS: { 70: UNIT_CODES.millimeters } },
    entities: [buildDxfLine([512_000, 5_400_000], [520_000, 5_403_000])],
  });

  expect(suggestDrawingUnit(survey)).toMatchObject({
    plausibility: "map-coordinates",
    alternativeUnit: "m",
  });
});

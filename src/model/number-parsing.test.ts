import fc from "fast-check";

import { getFuzzCaseCount } from "@test/fuzzing";

import { NumberError, parseLength, parseNumber } from "./number-parsing";
import { formatFieldLength, PROJECT_UNITS } from "./units";

const ENGLISH_METERS = { unit: "m", decimalSeparator: "." };
const GERMAN_METERS = { unit: "m", decimalSeparator: "," };

const hasCode = (code) => expect.objectContaining({ code });

test.each([
  ["2.8", 2.8],
  ["2,8", 2.8],
  [" .5 ", 0.5],
  ["3.847", 3.847],
  ["280 cm", 2.8],
  ["2800MM", 2.8],
  ["2 800 mm", 2.8],
  ["1,200.5 mm", 1.2005],
  ["1.200,5 mm", 1.2005],
  ["2.8 metres", 2.8],
  ["２．８米", 2.8],
  ["-1.2 m", -1.2],
  ["−1.2", -1.2],
  ["2 m 80 cm", 2.8],
  ["110 in", 2.794],
  [`9'2"`, 2.794],
  ["9’ 2”", 2.794],
  [`9'-2"`, 2.794],
  ["9'2", 2.794],
  ["9 ft 2 in", 2.794],
  [`-9'2"`, -2.794],
  [`9' 2 1/2"`, 2.8067],
  [`9'-2-1/2"`, 2.8067],
  [`2½"`, 0.0635],
  [`1/2"`, 0.0127],
  ["9 ft − 2 in", 2.6924],
  ["3.6 - 12cm", 3.48],
  ["0.1 + 0.2", 0.3],
  ["5/2", 2.5],
  ["5 m ÷ 2", 2.5],
  ["1 + 2 * 30cm", 1.6],
  ["3x60cm", 1.8],
])("parses %s as %d m", (text, expectedMeters) => {
  expect(parseLength(text, ENGLISH_METERS)).toBe(expectedMeters);
});

test("reads a number with no unit in the project's unit", () => {
  expect(parseLength("3847", { ...ENGLISH_METERS, unit: "mm" })).toBe(3.847);
});

test("reads three decimals after the language's own separator", () => {
  expect(parseLength("2,800", GERMAN_METERS)).toBe(2.8);
});

test("refuses three digits after a point in German as ambiguous", () => {
  expect(() => parseLength("2.800", GERMAN_METERS)).toThrow(hasCode("number-ambiguous"));
});

test("names both readings of an ambiguous number", () => {
  const parameters = { text: "2,800", integer: "2800", decimal: "2.800" };

  expect(() => parseLength("2,800", ENGLISH_METERS)).toThrow(
    expect.objectContaining({ parameters }),
  );
});

test.each([
  ["", "number-empty"],
  ["m", "number-invalid"],
  ["1.2.3", "number-invalid"],
  ["3 +", "number-invalid"],
  ["2 3", "number-invalid"],
  ["2 m 80", "number-invalid"],
  ["2 m * 3 m", "number-invalid"],
  ["3 yards", "number-unit-unknown"],
  ["5/0", "number-divided-by-zero"],
  ["999999999999", "number-too-large"],
])("refuses %p with %s", (text, expectedCode) => {
  expect(() => parseLength(text, ENGLISH_METERS)).toThrow(hasCode(expectedCode));
});

test("parses an angle with its degree sign", () => {
  expect(parseNumber("90° - 22,5°", ",")).toBe(67.5);
});

test("refuses a length unit in a plain number", () => {
  expect(() => parseNumber("2 cm", ".")).toThrow(hasCode("number-invalid"));
});

test("formatting then parsing returns the length in every unit and language", () => {
  const formats = fc.record({
    unit: fc.constantFrom(...PROJECT_UNITS),
    decimalSeparator: fc.constantFrom(".", ","),
  });
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), formats, (tenthMillimeters, format) => {
      const meters = tenthMillimeters / 10_000;
      expect(parseLength(formatFieldLength(meters, format), format)).toBe(meters);
    }),
    { numRuns: 500 },
  );
});

test("any text gives a finite length or a NumberError", () => {
  const tokens = fc.constantFrom(
    ..."0123456789.,+-*/ '\"½x()e",
    "mm",
    "cm",
    "m",
    "ft",
    "in",
    "000",
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: tokens, maxLength: 14 }), fc.string({ unit: "binary" })),
      (text) => {
        try {
          return Number.isFinite(parseLength(text, ENGLISH_METERS));
        } catch (error) {
          return error instanceof NumberError;
        }
      },
    ),
    { numRuns: getFuzzCaseCount(1000) },
  );
});

import { buildFill } from "@test/builders";

import { getGradientLine, getPatternBackground } from "./fill-colors";

test("a pattern's background is its second colour", () => {
  expect(getPatternBackground({ colorA: "#000000", colorB: "#123456" })).toBe("#123456");
});

test("a pattern with no second colour has a pale tint of the first as its background", () => {
  expect(getPatternBackground({ colorA: "#FF0000", colorB: null })).toBe("#FFDBDB");
});

test.each([
  [0, [0, 1.5], [4, 1.5]],
  [-90, [2, 3], [2, 0]],
  [45, [0.25, -0.25], [3.75, 3.25]],
])("a gradient at %d° spans a 4 × 3 m room", (gradientAngle, start, end) => {
  expect(getGradientLine(buildFill({ gradientAngle }))).toEqual({ start, end });
});

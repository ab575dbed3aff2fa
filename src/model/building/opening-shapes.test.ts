import { getBounds } from "@/geometry/bounds";
import { getSignedArea } from "@/geometry/polygon";

import { createOpeningContour, getDoorSymbol, getWindowSymbol } from "./opening-shapes";

test.each([
  ["rectangular", 2],
  ["arched", 1.893],
  ["round", 1.571],
] as const)("a 1 × 2 m %s contour encloses %d m²", (shape, expectedArea) => {
  expect(getSignedArea(createOpeningContour(shape, 1, 2))).toBeCloseTo(expectedArea, 2);
});

test("flattens an arch that is lower than half of its width", () => {
  expect(getBounds(createOpeningContour("arched", 2, 0.5))).toEqual({
    minX: 0,
    minY: 0,
    maxX: 2,
    maxY: 0.5,
  });
});

test.each([
  ["left", "front", 0.035, -0.83],
  ["right", "front", 0.865, -0.83],
  ["left", "back", 0.035, 1.03],
] as const)("a door hinged on the %s swings to the %s", (hingeSide, swing, x, y) => {
  const arc = getDoorSymbol({ width: 0.9, wallThickness: 0.2, hingeSide, swing }).at(-1);

  expect(arc?.points.at(-1)).toEqual([expect.closeTo(x, 6), expect.closeTo(y, 6)]);
});

test("a 2 m window has three lines of glass on the centre line of the wall", () => {
  const symbol = getWindowSymbol({ width: 2, wallThickness: 0.2 });

  expect(symbol.filter(({ points }) => points.every(([, y]) => y === 0.1))).toHaveLength(3);
});

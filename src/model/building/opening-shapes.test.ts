import { getBounds } from "@/geometry/bounds";
import { getSignedArea } from "@/geometry/polygon";

import { createOpeningContour, getWindowSymbol } from "./opening-shapes";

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

test("a 2 m window has three lines of glass on the centre line of the wall", () => {
  const symbol = getWindowSymbol({ width: 2, wallThickness: 0.2 });

  expect(symbol.filter(({ points }) => points.every(([, y]) => y === 0.1))).toHaveLength(3);
});

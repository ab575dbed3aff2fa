import { toPoints } from "@test/points";

import { composeMatrix2, transformPoints2 } from "./matrix2";
import {
  createCircle,
  createRectangle,
  detectEllipse,
  getCornerFlags,
  isRectangle,
} from "./shapes";

test("recognises a rotated rectangle", () => {
  expect(
    isRectangle(transformPoints2(composeMatrix2([5, 5], 33), createRectangle([0, 0], [4, 3]))),
  ).toBe(true);
});

test("a parallelogram is not a rectangle", () => {
  expect(isRectangle(toPoints(0, 0, 4, 0, 5, 3, 1, 3))).toBe(false);
});

test("recovers the centre of a transformed circle", () => {
  const contour = transformPoints2(composeMatrix2([5, 6], 33, 2), createCircle([0, 0], 1));

  expect(detectEllipse(contour)?.center).toEqual([5, 6]);
});

test("a circle has no corners", () => {
  expect(getCornerFlags({ points: createCircle([0, 0], 1), closed: true })).not.toContain(true);
});

test("a single shallow turn is a corner", () => {
  const points = toPoints(0, 0, 4, 0, 8, 0.3, 8, 3, 0, 3);

  expect(getCornerFlags({ points, closed: true })).not.toContain(false);
});

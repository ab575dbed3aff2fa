import fc from "fast-check";

import { composeMatrix2, transformPolygon } from "./matrix2";
import { getPolygonArea, getPolygonContours } from "./polygon";
import { subtractPolygons, unitePolygons } from "./polygon-boolean";
import { createRectangle } from "./shapes";

function buildBox(corner, oppositeCorner) {
  return { boundary: createRectangle(corner, oppositeCorner), holes: [] };
}

const ROOM = buildBox([0, 0], [4, 3]);

test("unites overlapping rectangles into one polygon", () => {
  expect(unitePolygons([ROOM, buildBox([3, 2], [5, 4])]).map(getPolygonArea)).toEqual([15]);
});

test("unites no polygons into none", () => {
  expect(unitePolygons([])).toEqual([]);
});

test("ignores a polygon whose vertices coincide", () => {
  expect(unitePolygons([ROOM, buildBox([1, 1], [1, 1])]).map(getPolygonArea)).toEqual([12]);
});

test("ignores a hole whose vertices coincide", () => {
  const polygon = { ...ROOM, holes: [createRectangle([1, 1], [1, 1])] };

  expect(subtractPolygons([polygon], []).map(getPolygonArea)).toEqual([12]);
});

test("subtracting an inner rectangle leaves a hole", () => {
  expect(subtractPolygons([ROOM], [buildBox([1, 1], [2, 2])])[0].holes).toHaveLength(1);
});

test("subtracting a strip across a rectangle leaves two polygons", () => {
  expect(subtractPolygons([ROOM], [buildBox([1, -1], [2, 4])]).map(getPolygonArea)).toEqual([3, 6]);
});

test.each([[[0, 0]], [[500_000, 5_400_000.123]]])(
  "unites walls at %j whose edges coincide up to rounding error, at any angle",
  (position) => {
    const walls = [
      buildBox([0, 0], [4, 0.2]),
      buildBox([0, 2.8], [4, 3]),
      buildBox([0, 0], [0.2, 3]),
      buildBox([3.8, 0], [4, 3]),
      buildBox([2, 0.2], [2.1, 2.8]),
    ];
    fc.assert(
      fc.property(fc.nat(359_999), (millidegrees) => {
        const matrix = composeMatrix2(position, millidegrees / 1000);

        const union = unitePolygons(walls.map((wall) => transformPolygon(matrix, wall)));

        expect(union.map(getPolygonArea)).toEqual([expect.closeTo(2.9, 4)]);
        expect(getPolygonContours(union[0]).map((contour) => contour.length)).toEqual([4, 4, 4]);
      }),
    );
  },
);

import fc from "fast-check";

import { parsePoints } from "@test/points";

import { getSignedArea } from "./polygon";
import { triangulateRectangleRow } from "./rectangle-row";
import { createRectangle } from "./shapes";

const FACE = { minX: 0, minY: 0, maxX: 20, maxY: 4 };

test("covers the face less its doors and windows with counter-clockwise triangles", () => {
  const heightPairs = fc.array(fc.uniqueArray(fc.nat(4), { minLength: 2, maxLength: 2 }), {
    maxLength: 9,
  });
  fc.assert(
    fc.property(heightPairs, (pairs) => {
      const contours = pairs.map(([a, b], index) =>
        createRectangle([18 - 2 * index, a], [19 - 2 * index, b]),
      );

      const { coordinates, indices } = triangulateRectangleRow(FACE, contours);

      const corners = indices.map((index) => [coordinates[index * 2], coordinates[index * 2 + 1]]);
      const areas = Array.from({ length: corners.length / 3 }, (_, index) =>
        getSignedArea(corners.slice(index * 3, index * 3 + 3)),
      );
      expect(areas.filter((area) => area <= 0)).toEqual([]);
      expect(areas.reduce((sum, area) => sum + area)).toBe(
        pairs.reduce((area, [a, b]) => area - Math.abs(a - b), 80),
      );
    }),
  );
});

test.each([
  ["a window above a door", [createRectangle([1, 0], [2, 2]), createRectangle([1, 3], [2, 3.5])]],
  ["a door at the end of the face", [createRectangle([19, 0], [20, 2])]],
  ["a window with a sloping head", [parsePoints("1,1 2,1 2,3 1,2")]],
])("returns null for %s", (_, contours) => {
  expect(triangulateRectangleRow(FACE, contours)).toBeNull();
});

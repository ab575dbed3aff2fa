import fc from "fast-check";

import { composeMatrix2, transformPolygon } from "@/geometry/matrix2";
import { toClosedPolylines } from "@/geometry/polygon";
import { unitePolygons } from "@/geometry/polygon-boolean";
import { getPolylineLength } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { runToCompletion } from "@test/run-to-completion";

import { uniteCuts } from "./unite-cuts";

const buildRectangle = (x, y, width, height) => ({
  boundary: createRectangle([x, y], [x + width, y + height]),
  holes: [],
});
const getOutlines = (polygons) => runToCompletion(uniteCuts(polygons));
const getTotalLength = (polylines) =>
  polylines.reduce((sum, polyline) => sum + getPolylineLength(polyline), 0);

const sizeArbitrary = fc.constantFrom(-3, -1, 1, 2, 4);
const rectanglesArbitrary = fc.array(
  fc
    .tuple(fc.nat(5), fc.nat(5), sizeArbitrary, sizeArbitrary)
    .map((values) => buildRectangle(...values)),
  { minLength: 1, maxLength: 8 },
);

function rotatePolygons(polygons, angle) {
  return polygons.map((polygon) => transformPolygon(composeMatrix2([100, 200], angle), polygon));
}

test("has the perimeter of the boolean union at any rotation", () => {
  fc.assert(
    fc.property(rectanglesArbitrary, fc.nat(359), (polygons, angle) => {
      const expectedLength = getTotalLength(unitePolygons(polygons).flatMap(toClosedPolylines));

      expect(getTotalLength(getOutlines(rotatePolygons(polygons, angle)))).toBeCloseTo(
        expectedLength,
      );
    }),
  );
});

test("gives closed outlines where polygons cross at any angle", () => {
  fc.assert(
    fc.property(rectanglesArbitrary, fc.nat(359), (polygons, angle) => {
      const outlines = getOutlines([0, angle].flatMap((turn) => rotatePolygons(polygons, turn)));

      expect(outlines.filter((outline) => !outline.closed)).toEqual([]);
    }),
  );
});

test("divides a hole that another polygon crosses", () => {
  const ring = { ...buildRectangle(0, 0, 7, 4), holes: [createRectangle([1, 1], [6, 3])] };

  const lengths = getOutlines([ring, buildRectangle(2, 1, 1, 2)]).map(getPolylineLength);

  expect(lengths.sort((a, b) => a - b)).toEqual([6, 10, 22]);
});

test("pauses after each polygon of a connected group", () => {
  const polygons = [0, 1, 2, 3].map((x) => buildRectangle(x, 0, 1, 1));

  expect(Array.from(uniteCuts(polygons))).toHaveLength(4);
});

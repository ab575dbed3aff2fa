import { createElevationPlane } from "@/geometry/plane";
import { getSegments } from "@/geometry/segment";
import { createCircle, createRectangle } from "@/geometry/shapes";
import { getDistance } from "@/geometry/vector2";
import { buildSolid } from "@test/builders";
import { toPoints } from "@test/points";

import { DrawingIndex } from "../drawing-index";

const FRONT_PLANE = createElevationPlane([0, -5, 0], [0, -1, 0]);
const box = buildSolid({ profile: createRectangle([0, 0], [6, 3]), height: 3 });

/** Returns the length of the upright lines that the front view draws at `x`. */
function measureUprightLines(solids, x) {
  const index = new DrawingIndex(FRONT_PLANE, solids);
  return index
    .findDrawings(index.getBounds())
    .flatMap((drawing) => drawing.outlines ?? [])
    .flatMap(getSegments)
    .filter(({ start, end }) => Math.abs(start[0] - x) + Math.abs(end[0] - x) < 1e-4)
    .reduce((sum, { start, end }) => sum + getDistance(start, end), 0);
}

test("draws a line where an oblique face enters a box", () => {
  const wedge = buildSolid({ profile: toPoints(1, 1, 3, -1, 5, 1), height: 2 });

  expect(measureUprightLines([box, wedge], 2)).toBeCloseTo(2);
});

test("draws a line between two cylinders that overlap", () => {
  const cylinders = [-0.6, 0.6].map((x) =>
    buildSolid({ profile: createCircle([x, 0], 1), height: 2 }),
  );

  expect(measureUprightLines(cylinders, 0)).toBeCloseTo(2);
});

test("draws no second line where a body only touches another", () => {
  const wedge = buildSolid({ profile: toPoints(2, 0, 3, -1, 4, 0), height: 2 });

  expect(measureUprightLines([box, wedge], 2)).toBeCloseTo(2);
});

test("a nearer body hides its part of an intersection", () => {
  const wedge = buildSolid({ profile: toPoints(1, 1, 3, -1, 5, 1), height: 2 });
  const screen = buildSolid({ profile: createRectangle([0, -3], [6, -2]), height: 1.5 });

  expect(measureUprightLines([box, wedge, screen], 2)).toBeCloseTo(0.5);
});

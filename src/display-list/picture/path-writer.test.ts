import { IDENTITY_MATRIX2 } from "@/geometry/matrix2";
import { getDistanceToSegment, getSegments } from "@/geometry/segment";
import { getUnitVector, scaleVector } from "@/geometry/vector2";
import { toPoints } from "@test/points";

import { PathWriter } from "./path-writer";

function createWriter(medium = "screen") {
  return new PathWriter({ matrix: IDENTITY_MATRIX2, size: { width: 100, height: 100 }, medium });
}

test("coordinates on paper are rounded to a hundredth of a point", () => {
  const writer = createWriter("paper");

  writer.addSegments([-1.234, 0.051, 9.999, 20.3]);

  expect(writer.getPathData()).toBe("M-1.23 0.05L10 20.3");
});

test("a long polygon that is thinner than a pixel keeps its width", () => {
  const writer = createWriter();

  writer.addPolygon({ boundary: toPoints(0, 0, 50, 0, 50, 0.2, 0, 0.2), holes: [] });

  expect(writer.getPathData()).toBe("M0 0L50 0L50 0.2L0 0.2Z");
});

test("a rounded corner that is smaller than a pixel keeps only its ends", () => {
  const writer = createWriter();

  writer.addPolygon({ boundary: toPoints(0, 0, 9.7, 0, 9.9, 0.1, 10, 0.3, 10, 10), holes: [] });

  expect(writer.getPathData()).toBe("M0 0L9.7 0L10 0.3L10 10Z");
});

describe("a densely sampled circle on paper", () => {
  function writeCircleSides() {
    const writer = createWriter("paper");
    const points = Array.from({ length: 360 }, (_, degrees) =>
      scaleVector(getUnitVector(degrees), 10),
    );
    writer.addPolyline({ points, closed: true });
    const coordinateTexts = writer.getPathData().match(/[-\d.]+/g);
    return getSegments({ points: toPoints(...coordinateTexts.map(Number)), closed: false });
  }

  test("keeps few vertices", () => {
    expect(writeCircleSides().length).toBeLessThan(60);
  });

  test("stays within 0.05 points", () => {
    const distances = writeCircleSides().map((side) => getDistanceToSegment([0, 0], side));

    expect(Math.min(...distances)).toBeGreaterThan(9.95);
  });
});

test("a line that doubles back keeps its tip", () => {
  const writer = createWriter("paper");

  writer.addPolyline({ points: toPoints(0, 0, 50, 0, 20, 0), closed: false });

  expect(writer.getPathData()).toBe("M0 0L50 0L20 0");
});

import fc from "fast-check";

import { getBounds } from "@/geometry/bounds";
import { getPolygonArea } from "@/geometry/polygon";
import { findEnclosingRegion } from "@/geometry/regions/find-enclosing-region";
import { createCircle, createRectangle } from "@/geometry/shapes";
import { getDistance, roundPoint } from "@/geometry/vector2";
import { PATTERN_IDS } from "@/model/patterns/patterns";
import { buildFill } from "@test/builders";
import { createSegmentSource } from "@test/segment-sources";

import { buildFillHatch, getHatchSpacing } from "./fill-hatch";

const SITE = createRectangle([-250, -250], [250, 250]);

function buildSegments(overrides, options = {}) {
  const hatch = buildFillHatch(buildFill(overrides), { maxSegmentCount: 10_000, ...options });
  if (!hatch) return null;
  return Array.from({ length: hatch.length / 4 }, (_, index) => ({
    start: roundPoint([hatch[4 * index], hatch[4 * index + 1]]),
    end: roundPoint([hatch[4 * index + 2], hatch[4 * index + 3]]),
  }));
}

function measureHatchLength(overrides, options = {}) {
  return buildSegments(overrides, options).reduce(
    (sum, { start, end }) => sum + getDistance(start, end),
    0,
  );
}

function findModule(point, overrides) {
  return findEnclosingRegion(point, createSegmentSource(buildSegments(overrides)));
}

describe("setting out", () => {
  const tiles = { patternId: "square-tile", moduleSize: [1.2, 0.6], patternOrigin: [1, 1] };

  test("starts a tile of the typed size at the pattern's origin", () => {
    expect(findModule([1.1, 1.1], tiles).boundary).toEqual(createRectangle([1, 1], [2.2, 1.6]));
  });

  test("scales the tiles about the origin", () => {
    const tile = findModule([1.1, 1.1], { ...tiles, patternScale: 2 });

    expect(tile.boundary).toEqual(createRectangle([1, 1], [3.4, 2.2]));
  });

  test("rotates the tiles about the origin", () => {
    const tile = findModule([1.1, 1.1], { ...tiles, rotation: 90 });

    expect(tile.boundary).toEqual(createRectangle([1, 1], [1.6, 2.2]));
  });

  test.each(["brick", "square-tile", "plank", "herringbone", "chevron"])(
    "a module of %s has the area of any typed size",
    (patternId) => {
      const size = fc.integer({ min: 100, max: 1200 }).map((millimeters) => millimeters / 1000);
      const boundary = createRectangle([-2.5, -2.5], [2.5, 2.5]);
      fc.assert(
        fc.property(size, size, fc.nat(359), (length, width, rotation) => {
          const fill = { patternId, boundary, rotation, moduleSize: [length, width] };

          expect(getPolygonArea(findModule([0.0123, 0.0371], fill))).toBeCloseTo(length * width, 6);
        }),
        { numRuns: 10 },
      );
    },
  );

  test("draws an unknown pattern as diagonal", () => {
    expect(buildSegments({ patternId: "constructor" })).toEqual(
      buildSegments({ patternId: "diagonal" }),
    );
  });

  test("gives the scaled shorter side of a module as the spacing", () => {
    expect(getHatchSpacing(buildFill({ ...tiles, patternScale: 0.5 }))).toBe(0.3);
  });
});

describe("clipping", () => {
  test.each(PATTERN_IDS)("a hole removes exactly its own part of %s", (patternId) => {
    const column = createCircle([2.01, 1.52], 0.9);
    const fill = { patternId, rotation: 17 };

    const holedLength = measureHatchLength({ ...fill, holes: [column] });
    const columnLength = measureHatchLength({ ...fill, boundary: column });

    expect(holedLength + columnLength).toBeCloseTo(measureHatchLength(fill), 5);
  });

  test("reaches the boundary and does not cross it", () => {
    const points = buildSegments({ patternId: "herringbone" }).flatMap(Object.values);

    expect(getBounds(points)).toEqual({ minX: 0, minY: 0, maxX: 4, maxY: 3 });
  });

  test("a 500 m fill clipped to a room has the lines of that room", () => {
    const fill = { patternId: "brick", rotation: 30 };
    const clipBounds = { minX: 0, minY: 0, maxX: 4, maxY: 3 };

    expect(measureHatchLength({ ...fill, boundary: SITE }, { clipBounds })).toBeCloseTo(
      measureHatchLength(fill),
      5,
    );
  });

  test("returns no segments for a fill outside the clip bounds", () => {
    expect(buildSegments({}, { clipBounds: { minX: 5, minY: 0, maxX: 9, maxY: 3 } })).toEqual([]);
  });
});

describe("segment limit", () => {
  test("returns null for 500 m of bricks", () => {
    expect(buildSegments({ patternId: "brick", boundary: SITE })).toBeNull();
  });

  test.each([1e-6, 1e-200])("returns null at a scale of %d", (patternScale) => {
    expect(buildSegments({ patternScale })).toBeNull();
  });

  test("hatches a thin wall whose bounds alone would exceed the limit", () => {
    const wall = {
      boundary: createRectangle([0, 0], [30, 20]),
      holes: [createRectangle([0.2, 0.2], [29.8, 19.8])],
    };

    expect(buildSegments({ patternId: "concrete", ...wall })).not.toBeNull();
  });
});

test("refuses to hatch a vast self-crossing boundary", () => {
  const boundary = [
    [0, 0],
    [2000, 2000],
    [2000, 0],
    [0, 2000.001],
  ];

  expect(
    buildFillHatch(buildFill({ boundary, patternId: "brick" }), { maxSegmentCount: 1e5 }),
  ).toBeNull();
});

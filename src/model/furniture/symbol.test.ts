import { getBounds, getBoundsSize } from "@/geometry/bounds";
import { getSegments, intersectSegments } from "@/geometry/segment";
import type { Segment } from "@/geometry/types";

import { CATALOG_IDS, type CatalogId, FURNITURE_CATALOG } from "./catalog";
import { getFurnitureSymbol } from "./symbol";

function getSymbol(catalogId: CatalogId, dimensions = {}) {
  return getFurnitureSymbol({
    catalogId,
    size: { ...FURNITURE_CATALOG[catalogId].defaultSize, ...dimensions },
  });
}

function countCrossings({ details }: ReturnType<typeof getSymbol>, line: Segment) {
  return details.flatMap(getSegments).filter((segment) => intersectSegments(segment, line)).length;
}

test.each(CATALOG_IDS)("the outline of %s spans its footprint", (catalogId) => {
  const { width, depth } = FURNITURE_CATALOG[catalogId].defaultSize;

  const size = getBoundsSize(getBounds(getSymbol(catalogId).outline.boundary));

  expect(size).toEqual([expect.closeTo(width, 4), expect.closeTo(depth, 4)]);
});

test("hides the legs under a table top", () => {
  expect(getSymbol("dining-table").details).toEqual([]);
});

test("draws only the rim between the middle of a bath and its end", () => {
  expect(countCrossings(getSymbol("bath"), { start: [0.2, -0.1], end: [1, -0.1] })).toBe(1);
});

test("shows the cut-out, bowl and drain of a sink through its worktop", () => {
  expect(countCrossings(getSymbol("sink"), { start: [0, -0.049], end: [1, -0.049] })).toBe(3);
});

test.each([
  [1.6, 2],
  [2.9, 4],
])("a sofa %d m wide has %d seat cushions", (width, cushionCount) => {
  expect(countCrossings(getSymbol("sofa", { width }), { start: [-2, -0.1], end: [2, -0.1] })).toBe(
    cushionCount + 1,
  );
});

test.each([
  [1.8, 10],
  [2.7, 15],
])("a stair %d m high has %d treads", (height, treadCount) => {
  expect(countCrossings(getSymbol("stair", { height }), { start: [0.2, -2], end: [0.2, 2] })).toBe(
    treadCount - 1,
  );
});

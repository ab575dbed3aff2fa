import { buildRectangle, createSegmentSource } from "@test/segment-sources";

import { findEnclosingRegion } from "./find-enclosing-region";

/** 2,000 lines within a millimetre of (`x`, `y`), each near enough to be bridged to every other. */
function buildDenseDetail(x, y) {
  return Array.from({ length: 2000 }, (_, index) => {
    const start = [x + (index % 50) * 2e-5, y + Math.floor(index / 50) * 2e-5];
    return { start, end: [start[0] + 1e-5, start[1] + 1e-5] };
  });
}

const ROOM = buildRectangle([0, 0], [1, 1]);

test("dense detail behind a wall does not affect the search", () => {
  const source = createSegmentSource(ROOM, buildDenseDetail(1.5, 0.5));

  expect(findEnclosingRegion([0.5, 0.5], source)?.boundary).toHaveLength(4);
});

test("the search gives up on a border with too much detail", () => {
  const source = createSegmentSource(ROOM, buildDenseDetail(0.999, 0.5));

  expect(findEnclosingRegion([0.5, 0.5], source)).toBeNull();
});

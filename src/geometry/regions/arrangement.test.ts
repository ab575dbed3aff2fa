import { buildDenseDetail, buildRectangle, createSegmentSource } from "@test/segment-sources";

import { findEnclosingRegion, searchRegion } from "./find-enclosing-region";

const ROOM = buildRectangle([0, 0], [1, 1]);

test("dense detail behind a wall does not affect the search", () => {
  const source = createSegmentSource(ROOM, buildDenseDetail(1.5, 0.5));

  expect(findEnclosingRegion([0.5, 0.5], source)?.boundary).toHaveLength(4);
});

test("the search gives up on a border with too much detail", () => {
  const source = createSegmentSource(ROOM, buildDenseDetail(0.999, 0.5));

  expect(searchRegion([0.5, 0.5], source)).toBe("too-complex");
});

import { toPoints } from "@test/points";

import { setSegmentLength } from "./contour-editing";

const room = { points: toPoints(0, 0, 4, 0, 4, 3, 0, 3), closed: true };

test("moving a segment's end keeps a room rectangular", () => {
  expect(setSegmentLength(room, 0, 5, "end").flat()).toEqual([0, 0, 5, 0, 5, 3, 0, 3]);
});

test("moving a segment's start keeps a room rectangular", () => {
  expect(setSegmentLength(room, 0, 5, "start").flat()).toEqual([-1, 0, 4, 0, 4, 3, -1, 3]);
});

test("a slanted neighbour keeps its far end", () => {
  const triangle = { points: toPoints(0, 0, 4, 0, 0, 3), closed: true };

  expect(setSegmentLength(triangle, 0, 5, "end").flat()).toEqual([0, 0, 5, 0, 0, 3]);
});

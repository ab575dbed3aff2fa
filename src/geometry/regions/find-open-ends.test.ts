import { buildPath, buildRectangle, createSegmentSource } from "@test/segment-sources";

import { findOpenEnds } from "./find-open-ends";

const GAP_START = [2, 0];
const GAP_END = [2.1, 0];
const OPEN_ROOM = buildPath(GAP_END, [4, 0], [4, 3], [0, 3], [0, 0], GAP_START);

function findEnds(...segmentGroups) {
  return findOpenEnds([1, 1], createSegmentSource(...segmentGroups));
}

test("finds both sides of a gap, the nearer first", () => {
  expect(findEnds(OPEN_ROOM)).toEqual([GAP_START, GAP_END]);
});

test("finds a line that stops short, and not the overshoots at the corners", () => {
  const lines = [
    buildPath([-0.2, 0], [4.2, 0]),
    buildPath([-0.2, 3], [4.2, 3]),
    buildPath([0, -0.2], [0, 3.2]),
    buildPath([4, -0.2], [4, 2.5]),
  ];

  expect(findEnds(...lines)).toEqual([[4, 2.5]]);
});

test("ignores dangling ends in a neighbouring closed room", () => {
  const neighbor = [buildRectangle([-3, 0], [0, 3]), buildPath([-3, 1], [-0.01, 1])];

  expect(findEnds(OPEN_ROOM, ...neighbor)).toEqual([GAP_START, GAP_END]);
});

test("ignores an end whose gap is bridged", () => {
  expect(findEnds(OPEN_ROOM, buildPath([3, 0.001], [3, 3.001]))).toEqual([GAP_START, GAP_END]);
});

test("finds the ends of a room that lacks a whole side", () => {
  const [start, end] = [
    [0, 0],
    [0, 3],
  ];

  expect(findEnds(buildPath(start, [4, 0], [4, 3], end))).toEqual([start, end]);
});

test("returns at most four ends", () => {
  const dashes = [0, 1, 2, 3].map((index) =>
    buildPath([0.5, 1.5 + index / 4], [1.5, 1.5 + index / 4]),
  );

  expect(findEnds(OPEN_ROOM, ...dashes)).toHaveLength(4);
});

test("returns nothing in an empty drawing", () => {
  expect(findEnds()).toEqual([]);
});

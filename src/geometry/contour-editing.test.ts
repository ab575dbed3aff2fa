import { toPoints } from "@test/points";

import { sampleArc } from "./arc-sampling";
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

describe("a room with a rounded end", () => {
  const buildRoundedRoom = (length, radius) => ({
    points: [
      [0, 0],
      ...sampleArc([length, radius], [radius, radius], [-90, 90], 48),
      [0, 2 * radius],
    ],
    closed: true,
  });
  const expectPoints = (points, expected) =>
    expect(points.flat()).toEqual(expected.points.flat().map((value) => expect.closeTo(value, 6)));

  test("keeps its arc when a side beside it is lengthened", () => {
    expectPoints(setSegmentLength(buildRoundedRoom(4, 1.5), 0, 5, "end"), buildRoundedRoom(5, 1.5));
  });

  test("gets a larger semicircle when it is widened", () => {
    expectPoints(
      setSegmentLength(buildRoundedRoom(4, 1.5), 50, 4, "start"),
      buildRoundedRoom(4, 2),
    );
  });
});

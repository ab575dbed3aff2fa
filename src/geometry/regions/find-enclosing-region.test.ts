import { buildPath, buildRectangle, buildRing, createSegmentSource } from "@test/segment-sources";

import { findContourContact } from "../contour-intersection";
import { getPolygonArea } from "../polygon";
import { createCircle, createRectangle } from "../shapes";
import { getUnitVector, scaleVector } from "../vector2";
import { findEnclosingRegion } from "./find-enclosing-region";

const ROOM = buildRectangle([0, 0], [4, 3]);
const ROOM_REGION = { boundary: createRectangle([0, 0], [4, 3]), holes: [] };

function findRegion(point, ...segmentGroups) {
  return findEnclosingRegion(point, createSegmentSource(...segmentGroups));
}

/** Counts the segments that a search reads from a grid of 100 × 100 rooms, each 3 m square. */
function countSegmentsRead(point, buildRoom = buildRectangle) {
  const rooms = Array.from({ length: 10_000 }, (_, index) => {
    const [x, y] = [3 * (index % 100), 3 * Math.floor(index / 100)];
    return buildRoom([x, y], [x + 3, y + 3]);
  });
  const source = createSegmentSource(rooms.flat());
  const findSegments = jest.spyOn(source, "findSegments");
  findEnclosingRegion(point, source);
  return findSegments.mock.results.flatMap((result) => result.value).length;
}

describe("outline", () => {
  test("finds a closed polyline", () => {
    expect(findRegion([1, 1], ROOM)).toEqual(ROOM_REGION);
  });

  test("finds the area between four crossing lines", () => {
    const lines = [
      buildPath([-1, 0], [5, 0]),
      buildPath([5, 3], [-1, 3]),
      buildPath([0, -1], [0, 4]),
      buildPath([4, 4], [4, -1]),
    ];

    expect(findRegion([1, 1], ...lines)).toEqual(ROOM_REGION);
  });

  test.each([2, 8])("finds 25 m² at x = %d beside a divider that ends on two edges", (x) => {
    const region = findRegion([x, 2], buildRectangle([0, 0], [10, 5]), buildPath([5, 0], [5, 5]));

    expect(getPolygonArea(region)).toBe(25);
  });

  test("finds a corridor with 24 edges", () => {
    const alcoves = [9, 7, 5, 3, 1].flatMap((x) => [
      [x + 1, 1],
      [x + 1, 2],
      [x, 2],
      [x, 1],
    ]);
    const corridor = [[0, 0], [11, 0], [11, 1], ...alcoves, [0, 1]];

    expect(findRegion([0.5, 0.5], buildRing(corridor)).boundary).toEqual(corridor);
  });

  test("merges duplicate, overlapping and zero-length segments", () => {
    const overlaps = buildPath([-1, 0], [3, 0], [1, 0], [1, 0], [6, 0]);

    expect(findRegion([1, 1], ROOM, ROOM, overlaps, buildPath([2, 1], [2, 1]))).toEqual(
      ROOM_REGION,
    );
  });

  test("ignores dangling and loose lines", () => {
    const danglingLine = buildPath([4, 1], [3, 1], [3, 2]);
    const looseLine = buildPath([2, 0.5], [2, 2.5]);

    expect(findRegion([1, 1], ROOM, danglingLine, looseLine)).toEqual(ROOM_REGION);
  });

  test("finds a triangle whose apex is level with the point", () => {
    const region = findRegion(
      [0.5, 1.5],
      ROOM,
      buildPath([0, 0], [4, 3]),
      buildPath([0, 3], [4, 0]),
    );

    expect(getPolygonArea(region)).toBe(3);
  });

  test("keeps every vertex of a curve with edges shorter than the gap tolerance", () => {
    const circle = createCircle([1 / 3, 1 / 7], 0.006);

    expect(new Set(findRegion([1 / 3, 1 / 7], buildRing(circle)).boundary)).toEqual(
      new Set(circle),
    );
  });

  test("finds an outline with 2,000 vertices", () => {
    const star = Array.from({ length: 2000 }, (_, index) =>
      scaleVector(getUnitVector(0.18 * index), 10 + (index % 2)),
    );

    expect(findRegion([0, 0], buildRing(star)).boundary).toHaveLength(2000);
  });

  test("is exact 5,400 km from the origin", () => {
    const walls = buildRectangle([500_000, 5_400_000.123], [500_010, 5_400_005.123]);
    const divider = buildPath([500_004.5, 5_399_999], [500_004.5, 5_400_007]);

    expect(findRegion([500_001, 5_400_001], walls, divider).boundary).toEqual(
      createRectangle([500_000, 5_400_000.123], [500_004.5, 5_400_005.123]),
    );
  });
});

describe("gaps", () => {
  test("bridges 2 mm between two ends", () => {
    const walls = buildPath([2.002, 0], [4, 0], [4, 3], [0, 3], [0, 0], [2, 0]);

    expect(findRegion([1, 1], walls)).toEqual(ROOM_REGION);
  });

  test("bridges 1 mm between an end and the middle of a line", () => {
    const divider = buildPath([4, 0.001], [4, 2.999]);

    expect(findRegion([1, 1], buildRectangle([0, 0], [9, 3]), divider)).toEqual(ROOM_REGION);
  });

  test("bridges 1 mm between a closed outline and a line", () => {
    const partition = buildRectangle([4, 0.001], [4.1, 2.999]);

    expect(findRegion([1, 1], buildRectangle([0, 0], [9, 3]), partition)).toEqual(ROOM_REGION);
  });

  test("leaves 5 mm open", () => {
    expect(findRegion([1, 1], buildPath([0.005, 0], [4, 0], [4, 3], [0, 3], [0, 0]))).toBeNull();
  });
});

describe("islands", () => {
  test("leaves a column out as a hole with its exact coordinates", () => {
    const column = createRectangle([7 / 3, 2 / 3], [3, 2]);

    const { holes } = findRegion([1, 1], ROOM, buildRing(column));

    expect(holes.map((hole) => new Set(hole))).toEqual([new Set(column)]);
  });

  test("finds the inside of an island", () => {
    expect(findRegion([1, 1], buildRectangle([-5, -5], [9, 9]), ROOM)).toEqual(ROOM_REGION);
  });

  test("finds a wall cavity without the contents of the room in it", () => {
    const region = findRegion(
      [-0.1, 1],
      buildRectangle([-0.25, -0.25], [4.25, 3.25]),
      ROOM,
      buildRectangle([1, 1], [2, 2]),
    );

    expect(getPolygonArea(region)).toBe(3.75);
  });

  test("unites overlapping islands", () => {
    const region = findRegion(
      [0.5, 0.5],
      ROOM,
      buildRectangle([1, 1], [2, 2]),
      buildRectangle([1.5, 1.5], [2.5, 2.5]),
    );

    expect(region.holes.map((hole) => hole.length)).toEqual([8]);
  });

  test("makes a hole of an island that a line joins to the outline", () => {
    const region = findRegion(
      [0.5, 0.5],
      ROOM,
      buildRectangle([1, 1], [2, 2]),
      buildPath([2, 1.5], [4, 1.5]),
    );

    expect([region.boundary, ...region.holes].map((ring) => ring.length)).toEqual([4, 4]);
  });

  test("separates a hole from the outline that it touches", () => {
    const region = findRegion([0.5, 0.5], ROOM, buildPath([2, 0], [3, 1], [1, 1], [2, 0]));

    expect(findContourContact(region.boundary, region.holes[0])).toBeNull();
  });
});

describe("open space", () => {
  test("returns null in an empty drawing", () => {
    expect(findRegion([1, 1])).toBeNull();
  });

  test("returns null beside a room", () => {
    expect(findRegion([-1, 1], ROOM)).toBeNull();
  });

  test("returns null between four separate rooms", () => {
    const rooms = [
      buildRectangle([2, -1], [4, 1]),
      buildRectangle([-4, -1], [-2, 1]),
      buildRectangle([-1, 2], [1, 4]),
      buildRectangle([-1, -4], [1, -2]),
    ];

    expect(findRegion([0, 0], ...rooms)).toBeNull();
  });
});

describe("in a plan of 10,000 rooms", () => {
  test("reads only the segments around the room", () => {
    expect(countSegmentsRead([151, 151])).toBeLessThan(200);
  });

  test("does not follow the plan's outline from a point beside it", () => {
    expect(countSegmentsRead([-10, 151])).toBeLessThan(200);
  });

  test("stops following walls once their doorways lead outside", () => {
    const buildOpenRoom = ([x, y]) => buildPath([x + 3, y], [x, y], [x, x === 0 ? y + 3 : y + 2]);

    expect(countSegmentsRead([151, 151], buildOpenRoom)).toBeLessThan(5000);
  });
});

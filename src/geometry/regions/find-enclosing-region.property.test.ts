import fc from "fast-check";

import { buildPath, buildRectangle, createSegmentSource } from "@test/segment-sources";

import { composeMatrix2, transformPoint2 } from "../matrix2";
import { getPolygonArea } from "../polygon";
import { getMidpoint } from "../vector2";
import { findEnclosingRegion } from "./find-enclosing-region";

const layoutArbitrary = fc.record({
  splits: fc.array(
    fc.record({
      roomIndex: fc.nat(),
      percentage: fc.integer({ min: 25, max: 75 }),
      isOutlined: fc.boolean(),
    }),
    { minLength: 1, maxLength: 12 },
  ),
  angle: fc.integer({ min: 0, max: 359_999 }).map((value) => value / 1000),
  position: fc.constantFrom([0, 0], [500_000.5, 5_400_000.123]),
});

/** Divides a 20 × 12 m rectangle, by single lines or by overlapping outlines, and finds each room. */
function findRooms({ splits, angle, position }) {
  const rooms = [{ min: [0, 0], max: [20, 12] }];
  const segments = buildRectangle([0, 0], [20, 12]);
  for (const { roomIndex, percentage, isOutlined } of splits) {
    const [{ min, max }] = rooms.splice(roomIndex % rooms.length, 1);
    const axis = max[0] - min[0] > max[1] - min[1] ? 0 : 1;
    const coordinate = min[axis] + ((max[axis] - min[axis]) * percentage) / 100;
    const [start, end] = [min.with(axis, coordinate), max.with(axis, coordinate)];
    rooms.push({ min, max: end }, { min: start, max });
    segments.push(...(isOutlined ? buildRectangle(min, end) : buildPath(start, end)));
  }
  const transformPoint = (point) => transformPoint2(composeMatrix2(position, angle), point);
  const source = createSegmentSource(
    segments.map(({ start, end }) => ({ start: transformPoint(start), end: transformPoint(end) })),
  );
  return rooms.map(({ min, max }) =>
    findEnclosingRegion(transformPoint(getMidpoint(min, max)), source),
  );
}

test("the areas of the regions in a subdivided, rotated rectangle sum to the whole", () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const totalArea = findRooms(layout).reduce((sum, room) => sum + getPolygonArea(room), 0);

      expect(totalArea).toBeCloseTo(240, 5);
    }),
  );
});

test("each region in a subdivided, rotated rectangle has four vertices", () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      for (const room of findRooms(layout)) expect(room.boundary).toHaveLength(4);
    }),
  );
});

import fc from "fast-check";

import { createFingerStrokeArbitrary } from "@test/finger-strokes";
import { parsePoints } from "@test/points";

import { offsetPolyline } from "./offset";
import { getDistanceToSegment, getSegments } from "./segment";
import { createCircle, detectEllipse } from "./shapes";

function offsetText(text, closed, distance) {
  return offsetPolyline({ points: parsePoints(text), closed }, distance)?.join(" ") ?? null;
}

test("grows a counter-clockwise contour", () => {
  expect(offsetText("0,0 4,0 4,3 0,3", true, 1)).toBe("-1,-1 5,-1 5,4 -1,4");
});

test("grows a clockwise contour", () => {
  expect(offsetText("0,0 0,3 4,3 4,0", true, 1)).toBe("-1,-1 -1,4 5,4 5,-1");
});

test("shrinks a contour by a negative distance", () => {
  expect(offsetText("0,0 2,0 4,0 4,3 0,3", true, -0.12)).toBe(
    "0.12,0.12 3.88,0.12 3.88,2.88 0.12,2.88",
  );
});

test("moves an open polyline to its left", () => {
  expect(offsetText("0,0 4,0 4,3", false, 1)).toBe("0,1 3,1 3,3");
});

test.each([-1.5, -1.8, -10])("returns null for a 4 × 3 m contour at distance %d", (distance) => {
  expect(offsetText("0,0 4,0 4,3 0,3", true, distance)).toBeNull();
});

test("returns null for the inside of a narrow open U", () => {
  expect(offsetText("0,3 0,0 1,0 1,3", false, 0.8)).toBeNull();
});

test("removes a chamfer that collapses", () => {
  expect(offsetText("0,0 4,0 4,2.8 3.8,3 0,3", true, -1)).toBe("1,1 3,1 3,2 1,2");
});

test("removes an end segment that collapses", () => {
  expect(offsetText("0,0 4,0 4,0.5", false, 1)).toBe("0,1 4,1");
});

test("closes a slot narrower than twice the distance", () => {
  expect(offsetText("0,0 5,0 5,3 3,3 3,1 2,1 2,3 0,3", true, 1)).toBe("-1,-1 6,-1 6,4 -1,4");
});

test("keeps the larger room when the corridor between two rooms closes", () => {
  const rooms = "0,0 6,0 6,2 8,2 8,0 12,0 12,5 8,5 8,3 6,3 6,5 0,5";

  expect(new Set(offsetText(rooms, true, -1).split(" "))).toEqual(
    new Set(["1,1", "5,1", "5,4", "1,4"]),
  );
});

test("squares off a corner past the mitre limit", () => {
  const points = offsetPolyline({ points: parsePoints("0,0 10,0 0,1"), closed: true }, 0.5);

  expect(Math.max(...points.map(([x]) => x))).toBeCloseTo(10.547, 3);
});

test("keeps a circle recognisable", () => {
  const points = offsetPolyline({ points: createCircle([0, 0], 2), closed: true }, -0.5);

  expect(detectEllipse(points).firstAxis[0]).toBeCloseTo(1.5, 3);
});

test("keeps every vertex at least the distance away from a freehand loop", () => {
  const strokeArbitrary = createFingerStrokeArbitrary({
    points: parsePoints("0,0 5,0 5,2 3,2 3,4 0,4"),
    closed: true,
  });
  fc.assert(
    fc.property(strokeArbitrary, fc.constantFrom(-1.2, -0.7, -0.2, 0.2, 1), (stroke, distance) => {
      const segments = getSegments(stroke);

      const gaps = offsetPolyline(stroke, distance).map((point) =>
        Math.min(...segments.map((segment) => getDistanceToSegment(point, segment))),
      );

      expect(Math.min(...gaps)).toBeCloseTo(Math.abs(distance), 3);
    }),
    { numRuns: 40 },
  );
});

import fc from "fast-check";

import { createCircle } from "@/geometry/shapes";
import { buildLayer, buildSolid, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

import { snapPoint } from "../point-input";

const buildLine = (...coordinates) =>
  buildStroke({ points: toPoints(...coordinates), closed: false });

/** At 100 points per metre, the tolerance is 0.12 m. */
function getSnap(cursor, project, { snaps, ...request } = {}) {
  const editor = createTestEditor(project);
  if (snaps) editor.enableOnlySnaps(snaps);
  editor.toolStore.setState({ isOrthogonal: request.anchor !== undefined });
  const { kind, point } = snapPoint(editor.context, cursor, request);
  return [kind, ...point];
}

test("an endpoint outranks a nearer midpoint", () => {
  expect(getSnap([0.11, 0], { strokes: [buildLine(0, 0, 0.24, 0)] })).toEqual(["endpoint", 0, 0]);
});

test("a midpoint outranks a nearer grid point", () => {
  expect(getSnap([1.1, 0], { strokes: [buildLine(0, 0, 2.06, 0)] })).toEqual(["midpoint", 1.03, 0]);
});

test("an endpoint beyond the tolerance does not snap", () => {
  const project = { strokes: [buildLine(0, 0, 2, 0)] };

  expect(getSnap([2.13, 0], project, { snaps: { endpoint: true } })).toEqual([null, 2.13, 0]);
});

test("the tolerance is in screen points", () => {
  expect(getSnap([2.5, 0], { strokes: [buildLine(0, 0, 2, 0)], pixelsPerMeter: 20 })).toEqual([
    "endpoint",
    2,
    0,
  ]);
});

test("the grid gives exact multiples of its spacing", () => {
  expect(getSnap([0.31, 0.68], {})).toEqual(["grid", 0.3, 0.7]);
});

test("snaps to the crossing of two lines", () => {
  const strokes = [buildLine(0, 0, 4, 4), buildLine(0, 2.5, 5, -2.5)];

  expect(getSnap([1.2, 1.3], { strokes })).toEqual(["intersection", 1.25, 1.25]);
});

test("snaps to the nearest point of a slanted edge", () => {
  expect(getSnap([1, 1.06], { strokes: [buildLine(0, 0, 4, 4)] })).toEqual(["edge", 1.03, 1.03]);
});

test("aligns with a point of the draft", () => {
  expect(getSnap([1.25, 2.02], {}, { draftPoints: [[1.234, 0]] })).toEqual(["alignment", 1.234, 2]);
});

test("a circle supplies its centre", () => {
  const strokes = [buildStroke({ points: createCircle([1.03, 1.04], 1) })];

  expect(getSnap([1, 1], { strokes })).toEqual(["midpoint", 1.03, 1.04]);
});

test("the samples of a circle are not endpoints", () => {
  expect(
    getSnap([0.71, 0.71], { strokes: [buildStroke({ points: createCircle([0, 0], 1) })] })[0],
  ).toBe("edge");
});

test("a solid supplies its corners", () => {
  expect(getSnap([4.05, 3.05], { solids: [buildSolid()] })).toEqual(["endpoint", 4, 3]);
});

test.each([
  [{ locked: true }, "endpoint"],
  [{ visible: false }, "grid"],
])("a line on a layer that is %o gives a snap to the %s", (changes, expectedKind) => {
  const project = { strokes: [buildLine(0, 0, 2, 0)], layers: [buildLayer(changes)] };

  expect(getSnap([2, 0], project)[0]).toBe(expectedKind);
});

test("snaps to the millimetre far from the origin", () => {
  const strokes = [buildLine(0, 5_400_000.123, 2, 5_400_000.123)];

  expect(getSnap([2.02, 5_400_000.1], { strokes })).toEqual(["endpoint", 2, 5_400_000.123]);
});

describe("with only wireframe snapping", () => {
  const options = { snaps: { wireframe: true } };

  test.each([
    ["corner", [4.05, 3.05], ["wireframe-point", 4, 3]],
    ["edge midpoint", [2.05, 0.05], ["wireframe-point", 2, 0]],
    ["centre", [2.05, 1.45], ["wireframe-point", 2, 1.5]],
    ["extended edge", [6.33, 3.05], ["wireframe-line", 6.33, 3]],
    ["centre line", [2.05, 5.33], ["wireframe-line", 2, 5.33]],
  ])("a rectangle supplies its %s", (_name, cursor, expectedSnap) => {
    expect(getSnap(cursor, { strokes: [buildStroke()] }, options)).toEqual(expectedSnap);
  });

  test("an extruded rectangle supplies nothing", () => {
    expect(getSnap([4.05, 3.05], { solids: [buildSolid()] }, options)[0]).toBeNull();
  });
});

describe("with the orthogonal lock", () => {
  const anchor = [0, 0.123];

  test("the grid applies only along the axis", () => {
    expect(getSnap([2.02, 0.9], {}, { anchor })).toEqual(["grid", 2, 0.123]);
  });

  test("the axis ends on an edge that it crosses", () => {
    expect(getSnap([2, 0.9], { strokes: [buildLine(2.047, -5, 2.047, 9)] }, { anchor })).toEqual([
      "intersection",
      2.047,
      0.123,
    ]);
  });

  test("an endpoint off the axis sets the distance along it", () => {
    expect(getSnap([2, 1], { strokes: [buildLine(2.047, 1, 5, 4)] }, { anchor })).toEqual([
      "alignment",
      2.047,
      0.123,
    ]);
  });
});

test("a new snap gives one haptic", () => {
  const editor = createTestEditor({ strokes: [buildLine(0, 0, 2, 0)] });
  const playFeedback = jest.spyOn(editor.services.haptics, "playFeedback");
  editor.activateTool("polyline");

  editor.holdPlane([2.05, 0], [2.02, 0.02]);

  expect(playFeedback.mock.calls).toEqual([["selection"]]);
});

test("the indexed snap equals a brute-force snap", () => {
  const coordinates = fc.integer({ min: 0, max: 1500 }).map((millimeters) => millimeters / 1000);
  const lines = fc.array(fc.tuple(coordinates, coordinates, coordinates, coordinates), {
    minLength: 20,
    maxLength: 40,
  });
  fc.assert(
    fc.property(lines, coordinates, coordinates, (lineCoordinates, x, y) => {
      const getDistance = (point) => Math.hypot(point[0] - x, point[1] - y);
      const getNearestDistance = (points) => Math.min(...points.map(getDistance));
      const endpointDistance = getNearestDistance(
        lineCoordinates.flatMap((line) => toPoints(...line)),
      );
      const midpointDistance = getNearestDistance(
        lineCoordinates.map(([a, b, c, d]) => [(a + c) / 2, (b + d) / 2]),
      );
      const [expectedKind, expectedDistance] = [
        ["endpoint", endpointDistance],
        ["midpoint", midpointDistance],
        [null, 0],
      ].find(([, distance]) => distance <= 0.12);

      const strokes = lineCoordinates.map((line) => buildLine(...line));
      const [kind, ...point] = getSnap(
        [x, y],
        { strokes },
        { snaps: { endpoint: true, midpoint: true } },
      );

      expect([kind, getDistance(point)]).toEqual([
        expectedKind,
        expect.closeTo(expectedDistance, 8),
      ]);
    }),
  );
});

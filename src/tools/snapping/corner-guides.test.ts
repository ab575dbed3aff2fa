import { createCircle } from "@/geometry/shapes";
import { buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

import { snapPoint } from "../point-input";

const buildLine = (...coordinates) =>
  buildStroke({ points: toPoints(...coordinates), closed: false });

/** It ends at (0.53, 1.07), off the grid. */
const DIAGONAL = buildLine(-9, -7, 0.53, 1.07);

/** At 100 points per metre, a guide attracts over 48 mm and reaches 3.2 m. */
function getSnap(cursor, strokes, request = {}) {
  const editor = createTestEditor({ strokes });
  editor.toolStore.setState({ isOrthogonal: request.anchor !== undefined });
  return snapPoint(editor.context, cursor, request);
}

test.each([
  ["level", [2.02, 1.1], [2, 1.07]],
  ["plumb", [0.5, 3.02], [0.53, 3]],
])("a point snaps %s with an existing corner", (_, cursor, expectedPoint) => {
  expect(getSnap(cursor, [DIAGONAL])).toEqual({
    kind: "alignment",
    point: expectedPoint,
    guides: [{ start: [0.53, 1.07], end: expectedPoint.map((value) => expect.closeTo(value, 9)) }],
  });
});

test("a point snaps in line with two corners at once", () => {
  expect(getSnap([2, 1.1], [DIAGONAL, buildLine(2.03, 3, 9, 9)]).point).toEqual([2.03, 1.07]);
});

test("a point on an edge snaps opposite a corner", () => {
  expect(getSnap([2.1, 1.1], [DIAGONAL, buildLine(2.03, -5, 2.03, 5)]).point).toEqual([2.03, 1.07]);
});

test("an orthogonal segment ends level with a corner", () => {
  expect(getSnap([2.3, 1.1], [DIAGONAL], { anchor: [2, -2] }).point).toEqual([2, 1.07]);
});

test("of several corners in one line, only the nearest shows a guide", () => {
  const { guides } = getSnap([2, 1.1], [buildLine(-9, 9, -0.5, 1.07), DIAGONAL]);

  expect(guides.map(({ start }) => start)).toEqual([[0.53, 1.07]]);
});

test("a corner's guide does not pull a point off a parallel edge", () => {
  expect(getSnap([2, 1.08], [DIAGONAL, buildLine(1.5, 1.15, 9, 1.15)]).point).toEqual([2, 1.15]);
});

test.each([
  ["a distant corner", [4, 1.1], [DIAGONAL], {}],
  ["a dragged element", [2, 1.1], [DIAGONAL], { excludedIds: new Set([DIAGONAL.id]) }],
  ["the samples of a curve", [2, 1.1], [buildStroke({ points: createCircle([0, 0.5], 1) })], {}],
])("no guide comes from %s", (_, cursor, strokes, request) => {
  expect(getSnap(cursor, strokes, request).kind).toBe("grid");
});

test("the guides toggle switches corner guides off", () => {
  const editor = createTestEditor({ strokes: [DIAGONAL] });
  editor.enableOnlySnaps({ endpoint: true });

  expect(snapPoint(editor.context, [2, 1.1]).kind).toBeNull();
});

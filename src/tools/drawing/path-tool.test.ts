import { buildLayer } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

function startPolyline(coordinates = [], project = {}) {
  const editor = createTestEditor(project);
  editor.activateTool("polyline");
  editor.tapPlane(...toPoints(...coordinates));
  const { polyline } = editor.tools;
  return { editor, polyline, getDraftCoordinates: () => polyline.store.getState().points.flat() };
}

test("one tap, three typed sides and Close give an exact room", () => {
  const { editor, polyline } = startPolyline([0.1, 0.2]);

  polyline.addSegment(3.847, 0);
  polyline.addSegment(2.915, 90);
  polyline.addSegment(3.847, 180);
  polyline.closePath();

  expect(editor.getStrokes()).toMatchObject([
    { closed: true, points: toPoints(0.1, 0.2, 3.947, 0.2, 3.947, 3.115, 0.1, 3.115) },
  ]);
});

test("a tap on the first point closes the polyline", () => {
  const { editor } = startPolyline([0, 0, 2, 0, 2, 2, 0.05, 0.05]);

  expect(editor.getStrokes()).toMatchObject([{ closed: true, points: toPoints(0, 0, 2, 0, 2, 2) }]);
});

test("a first drag places both of its ends", () => {
  const { editor, getDraftCoordinates } = startPolyline();

  editor.dragPlane([0, 0], [1.5, 1]);

  expect(getDraftCoordinates()).toEqual([0, 0, 1.5, 1]);
});

test("a later point is placed where the finger lifts", () => {
  const { editor, getDraftCoordinates } = startPolyline([0, 0]);

  editor.dragPlane([1, 2], [1.5, 1]);

  expect(getDraftCoordinates()).toEqual([0, 0, 1.5, 1]);
});

test("the orthogonal toggle locks a segment to an axis", () => {
  const { editor, getDraftCoordinates } = startPolyline([0, 0]);
  editor.toolStore.setState({ isOrthogonal: true });

  editor.tapPlane([0.5, 2]);

  expect(getDraftCoordinates()).toEqual([0, 0, 0, 2]);
});

test("undo removes the last placed point", () => {
  const { editor, getDraftCoordinates } = startPolyline([0, 0, 2, 0]);

  editor.undoStep();

  expect(getDraftCoordinates()).toEqual([0, 0]);
});

test("the readout gives the length and angle of the segment being drawn", () => {
  const { editor } = startPolyline([0, 0]);

  editor.holdPlane([0, 2]);

  expect(editor.getFeedback().readout).toEqual({ distance: 2, angle: 90, point: [0, 2, 0] });
});

test("a stroke takes the chosen style", () => {
  const { editor, polyline } = startPolyline([0, 0, 2, 0]);
  const strokeStyle = { width: 3, color: "#D70015", lineStyle: "dashed" };
  editor.toolStore.setState({ strokeStyle });

  polyline.finishPath();

  expect(editor.getStrokes()[0]).toMatchObject(strokeStyle);
});

test("changing the tool keeps what was drawn", () => {
  const { editor } = startPolyline([0, 0, 2, 0]);

  editor.activateTool("select");

  expect(editor.getStrokes()).toMatchObject([{ kind: "line" }]);
});

test("a polyline begun in Top continues in Perspective", () => {
  const { editor, getDraftCoordinates } = startPolyline([0, 0]);
  editor.viewController.setViewMode("perspective");

  editor.tapPlane([2, 1]);

  expect(getDraftCoordinates()).toEqual([0, 0, 2, 1]);
});

test("closing a crossed contour is refused at the crossing", () => {
  const { editor } = startPolyline([0, 0, 2, 2, 2, 0, 0, 2, 0, 0]);

  expect(editor.getFeedback().refusal).toMatchObject({
    code: "contour-self-intersects",
    location: { markers: [[1, 1, 0]] },
  });
});

test("a refused contour keeps its points", () => {
  const { getDraftCoordinates } = startPolyline([0, 0, 2, 2, 2, 0, 0, 2, 0, 0]);

  expect(getDraftCoordinates()).toEqual([0, 0, 2, 2, 2, 0, 0, 2]);
});

test.each([
  [{ locked: true }, "layer-locked"],
  [{ visible: false }, "layer-hidden"],
])("the first point on a layer that is %o is refused", (changes, expectedCode) => {
  const { editor } = startPolyline([0, 0], { layers: [buildLayer(changes)] });

  expect(editor.getRefusalCode()).toBe(expectedCode);
});

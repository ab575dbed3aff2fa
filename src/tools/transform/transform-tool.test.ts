import { getUnitVector, scaleVector } from "@/geometry/vector2";
import { roundPoint3 } from "@/geometry/vector3";
import { getWorldBounds } from "@/meshes/element-mesh";
import { buildSolid, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

function startTransform(toolId, otherStrokes = []) {
  const editor = createTestEditor({ strokes: [buildStroke({ id: "room" }), ...otherStrokes] });
  editor.selectElements("room");
  editor.activateTool(toolId);
  return {
    editor,
    tool: editor.tools[toolId],
    getCorner: (index) => editor.getStrokes()[0].points[index],
  };
}

test("moves a snapped corner exactly on to an endpoint", () => {
  const { editor, getCorner } = startTransform("move", [
    buildStroke({ points: toPoints(6.123, 5.456, 9, 9), closed: false }),
  ]);

  editor.dragPlane([0.03, 0.02], [6.1, 5.4]);

  expect(getCorner(0)).toEqual([6.123, 5.456]);
});

test("an orthogonal move follows one axis", () => {
  const { editor, getCorner } = startTransform("move");
  editor.toolStore.setState({ isOrthogonal: true });

  editor.dragPlane([1, 1], [1.5, 3]);

  expect(getCorner(0)).toEqual([0, 2]);
});

test("moves by a typed distance", () => {
  const { tool, getCorner } = startTransform("move");

  tool.moveSelection(0.847, 180);

  expect(getCorner(0)).toEqual([-0.847, 0]);
});

test("a typed move along the normal raises the selection", () => {
  const { editor, tool } = startTransform("move");

  tool.moveAlongNormal(2.7);

  expect(editor.getStrokes()[0].plane.origin).toEqual([0, 0, 2.7]);
});

test("Copy leaves the original", () => {
  const { editor, tool } = startTransform("move");
  tool.setCopy(true);

  tool.moveSelection(5, 0);

  expect(editor.getStrokes().map(({ points }) => points[0][0])).toEqual([0, 5]);
});

test("with nothing selected, a drag moves the element under the finger", () => {
  const { editor, getCorner } = startTransform("move");
  editor.selectElements();

  editor.dragPlane([1, 0], [1, -1]);

  expect(getCorner(0)).toEqual([0, -1]);
});

test.each([
  [32, 30],
  [37, 37],
])("a drag through %d° rotates by %d°", (draggedAngle, expectedAngle) => {
  const { editor } = startTransform("rotate");
  editor.tapPlane([0, 0]);

  editor.dragPlane([2, 0], scaleVector(getUnitVector(draggedAngle), 2));

  expect(editor.getFeedback().readout.angle).toBe(expectedAngle);
});

test("rotates by a typed angle about the tapped base point", () => {
  const { editor, tool, getCorner } = startTransform("rotate");
  editor.tapPlane([0.04, 0.03]);

  tool.rotateSelection(90);

  expect(getCorner(1)).toEqual([0, 4]);
});

test("a drag to twice the distance from the base point doubles the size", () => {
  const { editor, getCorner } = startTransform("scale");
  editor.tapPlane([0, 0]);

  editor.dragPlane([1, 1], [2, 2]);

  expect(getCorner(2)).toEqual([8, 6]);
});

test("a scale of zero is refused", () => {
  expect(() => startTransform("scale").tool.scaleSelection(0)).toThrow("scale-out-of-range");
});

describe("in Perspective", () => {
  function selectBox(toolId) {
    const plinth = buildSolid({ profile: toPoints(6, 0, 8, 0, 8, 2, 6, 2), height: 1.5 });
    const editor = createTestEditor({ solids: [buildSolid({ id: "box" }), plinth] });
    editor.viewController.setViewMode("perspective");
    editor.selectElements("box");
    editor.activateTool(toolId);
    return {
      editor,
      getMaxCorner: () => roundPoint3(getWorldBounds(editor.context.getSelectedElements()).max),
    };
  }

  test("the gizmo's Z arrow lifts the selection", () => {
    const { editor, getMaxCorner } = selectBox("move");

    editor.dragWorld([2, 1.5, 3], [2, 1.5, 4]);

    expect(getMaxCorner()).toEqual([4, 3, 3.8]);
  });

  test("a vertex snaps to another solid's vertex in space", () => {
    const { editor, getMaxCorner } = selectBox("move");

    editor.dragWorld([0, 0, 0], [8.02, 0, 1.52]);

    expect(getMaxCorner()).toEqual([12, 3, 4.3]);
  });

  test("the readout gives the distance in three dimensions", () => {
    const { editor } = selectBox("move");

    editor.dragWorld([0, 0, 0], [6, 2, 1.5]);

    expect(editor.getFeedback().readout.distance).toBe(6.5);
  });

  test("the gizmo's Z handle scales the height alone", () => {
    const { editor, getMaxCorner } = selectBox("scale");

    editor.dragWorld([2, 1.5, 3.4], [2, 1.5, 5.4]);

    expect(getMaxCorner()).toEqual([4, 3, 5.6]);
  });
});

import { buildSolid } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";

/** Draws a rectangle, and leaves a finger dragging its corner. */
function holdCorner() {
  const editor = createTestEditor();
  editor.activateTool("rectangleLasso");
  editor.dragPlane([0, 0], [1, 1]);
  editor.activateTool("select");
  editor.holdPlane([1, 1], [1.5, 1.5]);
  return editor;
}

test("an undo cancels the drag in progress", () => {
  const editor = holdCorner();

  editor.undoStep();
  editor.touchRouter.handleTouchesUp([{ id: 0, x: 350, y: 250 }]);

  expect(editor.documentStore.getState().redoStack).toHaveLength(1);
});

test("a change of view cancels the drag in progress", () => {
  const editor = holdCorner();

  editor.viewController.setViewMode("perspective");
  editor.touchRouter.handleTouchesUp([{ id: 0, x: 350, y: 250 }]);

  expect(editor.getStrokes()[0].points[2]).toEqual([1, 1]);
});

test("cancelling a second plane picker returns to the tool before the first", () => {
  const editor = createTestEditor();
  for (const toolId of ["polyline", "facePlane", "linePlane"]) editor.activateTool(toolId);

  editor.toolController.restorePreviousTool();

  expect(editor.toolStore.getState().activeToolId).toBe("polyline");
});

test("a plane along a line is refused in Elevation", () => {
  const editor = createTestEditor({ solids: [buildSolid()] });
  editor.activateTool("linePlane");
  editor.viewController.setViewMode("elevation");

  editor.tapPlane([2, 2.8]);

  expect(editor.getRefusalCode()).toBe("needs-level-plane");
});

import { getBounds } from "@/geometry/bounds";
import { createTestEditor } from "@test/editor-driver";

function createEditorWithTool(toolId) {
  const editor = createTestEditor();
  editor.activateTool(toolId);
  return editor;
}

const getStrokeBounds = (editor) => Object.values(getBounds(editor.getStrokes()[0].points));

test.each([
  ["rectangleLasso", [0, 0, 0.8, 0.6]],
  ["ellipseLasso", [0, 0, 0.8, 0.6]],
  ["circleLasso", [-1, -1, 1, 1]],
])("one drag of %s spans %j", (toolId, expectedBounds) => {
  const editor = createEditorWithTool(toolId);

  editor.dragPlane([0, 0], [0.8, 0.6]);

  expect(getStrokeBounds(editor)).toEqual(expectedBounds);
});

test.each(["top", "elevation", "perspective"])("two taps draw a rectangle in %s", (viewMode) => {
  const editor = createEditorWithTool("rectangleLasso");
  editor.viewController.setViewMode(viewMode);

  editor.tapPlane([0, 0], [2, 1]);

  expect(getStrokeBounds(editor)).toEqual([0, 0, 2, 1]);
});

test("a typed size is not snapped", () => {
  const editor = createEditorWithTool("rectangleLasso");
  editor.tapPlane([0, 0]);

  editor.tools.rectangleLasso.completeWithSize(3.847, 2.915);

  expect(getStrokeBounds(editor)).toEqual([0, 0, 3.847, 2.915]);
});

test("a rectangle with no depth is refused", () => {
  const editor = createEditorWithTool("rectangleLasso");

  editor.dragPlane([0, 0], [2, 0]);

  expect(editor.getRefusalCode()).toBe("contour-has-no-area");
});

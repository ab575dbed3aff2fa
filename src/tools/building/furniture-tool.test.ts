import { createTestEditor } from "@test/editor-driver";

test("the picker stays closed when the tool returns from picking a plane", () => {
  const editor = createTestEditor();
  editor.activateTool("furniture");
  editor.tools.furniture.setPickerOpen(false);
  editor.activateTool("linePlane");

  editor.toolController.restorePreviousTool();

  expect(editor.tools.furniture.store.getState().isPickerOpen).toBe(false);
});

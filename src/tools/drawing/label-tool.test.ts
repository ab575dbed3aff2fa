import { createTestEditor } from "@test/editor-driver";

function placeLabel() {
  const editor = createTestEditor({ pixelsPerMeter: 50 });
  editor.activateTool("label");
  editor.tapPlane([1, 2]);
  return editor;
}

test("a label is placed at the tap at a size that is legible at this zoom", () => {
  const editor = placeLabel();

  editor.tools.label.addLabel(" Kitchen ");

  expect(editor.getProject().labels).toMatchObject([
    { text: "Kitchen", position: [1, 2], textHeight: 0.2 },
  ]);
});

test("a blank label is refused", () => {
  expect(() => placeLabel().tools.label.addLabel(" ")).toThrow("text-empty");
});

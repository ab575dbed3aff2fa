import { buildOpening, buildRoomWalls } from "@test/building-fixtures";
import { createTestEditor } from "@test/editor-driver";

const walls = buildRoomWalls();

function startDoorTool(openings = []) {
  const editor = createTestEditor({ walls, openings });
  editor.activateTool("door");
  return editor;
}

test.each([
  ["double", 1.5],
  ["sliding", 1.6],
])("a %s door is placed %d m wide", (doorStyle, width) => {
  const editor = startDoorTool();

  editor.tools.door.setDoorStyle(doorStyle);
  editor.tapPlane([2, 0.05]);

  expect(editor.getProject().openings).toMatchObject([{ doorStyle, width }]);
});

test("a change of door style keeps a typed width", () => {
  const editor = startDoorTool();
  editor.tools.door.setStyle({ width: 1.34 });

  editor.tools.door.setDoorStyle("double");
  editor.tapPlane([2, 0.05]);

  expect(editor.getProject().openings[0].width).toBe(1.34);
});

test("a plain opening is filled with a door of the chosen style", () => {
  const editor = startDoorTool([buildOpening(walls[0].id, { kind: "opening" })]);
  editor.tools.door.setDoorStyle("sliding");

  editor.tapPlane([1.5, -0.1]);

  expect(editor.getProject().openings).toMatchObject([{ doorStyle: "sliding", width: 1.2 }]);
});

test.each([
  [1.2, "single"],
  [1.8, "double"],
  [2.6, "sliding"],
])("a plain opening %d m wide is filled with a %s door", (width, doorStyle) => {
  const editor = startDoorTool([buildOpening(walls[0].id, { kind: "opening", width })]);

  editor.tapPlane([1.5, -0.1]);

  expect(editor.getProject().openings).toMatchObject([{ kind: "door", doorStyle }]);
});

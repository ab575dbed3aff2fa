import { isRectangle } from "@/geometry/shapes";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

import { straightenSelection } from "../selection/selection-commands";

const WOBBLY_ROOM = [0, 0, 1, 0.03, 2.02, -0.02, 1.97, 1.52, 1, 1.47, -0.03, 1.5, 0.02, 0.06];

function sketchThrough(coordinates) {
  const editor = createTestEditor();
  editor.activateTool("freehand");
  editor.dragPlane(...toPoints(...coordinates));
  return editor;
}

test("a sketch starts where the finger landed", () => {
  expect(sketchThrough([0.13, 0.27, 1, 1, 2, 0]).getStrokes()[0].points[0]).toEqual([0.13, 0.27]);
});

test("a tap draws nothing", () => {
  expect(sketchThrough([1, 1]).getStrokes()).toEqual([]);
});

test("a loop that ends near its start is closed", () => {
  expect(sketchThrough(WOBBLY_ROOM).getStrokes()).toMatchObject([
    { kind: "freehand", closed: true },
  ]);
});

test("a closed figure of eight is refused", () => {
  expect(sketchThrough([0, 0, 2, 2, 2, 0, 0, 2, 0, 0.05]).getRefusalCode()).toBe(
    "contour-self-intersects",
  );
});

test("Straighten turns a sketched room into a rectangle", () => {
  const editor = sketchThrough(WOBBLY_ROOM);

  straightenSelection(editor.context);

  expect(isRectangle(editor.getStrokes()[0].points)).toBe(true);
});

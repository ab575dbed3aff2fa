import { createElevationPlane } from "@/geometry/plane";
import { resolveBuilding } from "@/model/building/building-index";
import { buildWalls } from "@test/building-fixtures";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

import { createDrawingView } from "../drawing-view";
import { buildElementDrawing } from "../element-drawing";

const FRONT_VIEW = createDrawingView(createElevationPlane([0, 1, 0], [0, -1, 0]));

function getSkirtingTones(roomPoints) {
  const editor = createTestEditor({ walls: buildWalls(roomPoints, {}, true) });
  editor.activateTool("molding");
  editor.tapPlane([1, 1]);
  const [skirting] = resolveBuilding(editor.getProject()).moldings;
  return buildElementDrawing(skirting, FRONT_VIEW).items.filter(({ pass }) => pass === "surface");
}

test("a skirting that faces the viewer on one wall has the tone of the paper", () => {
  expect(getSkirtingTones(toPoints(0, 0, 4, 0, 4, 3, 0, 3))).toMatchObject([{ fill: "paper" }]);
});

test("a skirting that faces the viewer at two depths has no tone", () => {
  expect(getSkirtingTones(toPoints(0, 0, 4, 0, 4, 2, 2, 2, 2, 4, 0, 4))).toEqual([]);
});

import { IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { getWorldBounds } from "@/meshes/element-mesh";
import { LAYER_ID } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { roundValues } from "@test/model-files";

import { ImageScaleTool } from "./image-scale-tool";

const IMAGE = {
  elementType: "referenceImage",
  id: "image",
  layerId: LAYER_ID,
  fileName: "sketch.jpg",
  storedPath: "assets/sketch.jpg",
  width: 3,
  height: 2,
  transform: IDENTITY_MATRIX4,
  opacity: 1,
  locked: false,
} as const;

function startScaling() {
  const editor = createTestEditor({ referenceImages: [IMAGE] });
  const tool = new ImageScaleTool(editor.context, IMAGE.id);
  editor.toolController.activateTemporaryTool(tool);
  return { editor, tool };
}

test("scales the image about the first point, without snapping to the grid", () => {
  const { editor, tool } = startScaling();
  editor.tapPlane([1, 1], [1.52, 1]);

  tool.applyDistance(1.04);

  const { min, max } = getWorldBounds(editor.context.getVisibleElements());
  expect(roundValues([...min, ...max])).toEqual([-1, -1, 0, 5, 3, 0]);
});

test("refuses a second point on the first", () => {
  const { editor } = startScaling();

  editor.tapPlane([1, 1], [1, 1]);

  expect(editor.getRefusalCode()).toBe("length-not-positive");
});

test("refuses a negative distance", () => {
  const { editor, tool } = startScaling();
  editor.dragPlane([0, 0], [1, 0]);

  expect(() => tool.applyDistance(-2)).toThrow("length-not-positive");
});

import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { MeshIndex } from "@/meshes/mesh-index";
import { createPerspectiveViewport } from "@/tools/viewport/perspective";
import { buildFill, buildLabel, buildSolid } from "@test/builders";
import { CANVAS_SIZE } from "@test/touch-driver";

import { findVisibleAnnotations } from "./annotation-tags";

const CAMERA = { target: [0, 0, 0], distance: 10, azimuth: 30, altitude: 30, fovDeg: 45 };
const VIEWPORT = createPerspectiveViewport(CAMERA, GROUND_PLANE, CANVAS_SIZE);
const LABEL = buildLabel({ text: "Hall", position: [0, 0] });
const SQUARE = createRectangle([-1, -1], [1, 1]);

function findVisibleTexts(elements) {
  const model = { meshIndex: new MeshIndex([elements]), materials: [] };
  const format = { unit: "m", decimalSeparator: "." };
  return findVisibleAnnotations(model, VIEWPORT, format).map(({ text }) => text);
}

test("leaves out a label behind a solid", () => {
  expect(findVisibleTexts([LABEL, buildSolid({ profile: SQUARE })])).toEqual([]);
});

test("keeps a label behind glass", () => {
  expect(findVisibleTexts([LABEL, buildSolid({ profile: SQUARE, materialId: "glass" })])).toEqual([
    "Hall",
  ]);
});

test("keeps a label that lies on a fill", () => {
  expect(findVisibleTexts([LABEL, buildFill({ boundary: SQUARE })])).toEqual(["Hall"]);
});

test("leaves out a label whose tag would cover another", () => {
  expect(findVisibleTexts([LABEL, buildLabel({ text: "Stair", position: [0, 0] })])).toEqual([
    "Hall",
  ]);
});

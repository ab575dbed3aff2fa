import { parseObj } from "@/formats/obj/parse-obj";
import { createTranslation } from "@/geometry/matrix4";
import { createElevationPlane, createGroundPlane } from "@/geometry/plane";
import { getPolylineLength } from "@/geometry/segment";
import { buildImportedAsset, buildSolid } from "@test/builders";
import { buildObjBox } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { DrawingIndex } from "../drawing-index";

const FRONT_PLANE = createElevationPlane([0, -5, 0], [0, -1, 0]);
const cubeModel = runToCompletion(parseObj(buildObjBox(1, 1, 1), []));
const solid = buildSolid({ height: 3 });

function placeModel(position, model = cubeModel) {
  const asset = buildImportedAsset({ type: "obj", transform: createTranslation(position) });
  return { ...asset, content: { kind: "model", model } };
}

function getVisibleLength(index, element) {
  const { outlines = [] } = index.getDrawing(element.id);
  return outlines.reduce((sum, outline) => sum + getPolylineLength(outline), 0);
}

test("an elevation draws nothing of a model behind a solid", () => {
  const cube = placeModel([1, 6, 0]);

  expect(new DrawingIndex(FRONT_PLANE, [solid, cube]).getDrawing(cube.id).items).toEqual([]);
});

test("an elevation draws the half of a model that a solid leaves visible", () => {
  const cube = placeModel([3.5, 6, 1]);

  expect(getVisibleLength(new DrawingIndex(FRONT_PLANE, [solid, cube]), cube)).toBeCloseTo(2);
});

test("a solid hides half the hull of a model that is too detailed for its own edges", () => {
  const detailedModel = { ...cubeModel, meshes: Array(900).fill(cubeModel.meshes[0]) };
  const cube = placeModel([3.5, 6, 1], detailedModel);

  expect(getVisibleLength(new DrawingIndex(FRONT_PLANE, [solid, cube]), cube)).toBeCloseTo(2);
});

test("a model that is added in front of a solid hides its edge", () => {
  const index = new DrawingIndex(FRONT_PLANE, [solid]);
  index.getDrawing(solid.id);

  index.setCollections([[solid, placeModel([3.5, -1, 1])]]);

  expect(getVisibleLength(index, solid)).toBeCloseTo(13);
});

test("an upper floor's plan leaves out the models of the floor below", () => {
  const cube = placeModel([0, 0, 0]);

  expect(new DrawingIndex(createGroundPlane(3), [cube]).getDrawing(cube.id)).toBeNull();
});

import { createTranslation } from "@/geometry/matrix4";
import {
  buildDimension,
  buildImportedAsset,
  buildLayer,
  buildProject,
  buildStroke,
  createSequentialIds,
} from "@test/builders";
import { createIdentity } from "@test/building-fixtures";

import { setElementContour } from "../element-shape";
import { addElements, copyElements, replaceElements, transformElements } from "./element-edits";
import { createFurniture, resizeFurniture } from "../furniture/placement";

const ONE_METER_RIGHT = createTranslation([1, 0, 0]);

function buildDimensionedRoom() {
  const stroke = buildStroke();
  const dimension = buildDimension({ endElementId: stroke.id });
  return {
    stroke,
    dimension,
    project: buildProject({ strokes: [stroke], dimensions: [dimension] }),
  };
}

test("an attached end follows its vertex and a free end stays", () => {
  const { stroke, project } = buildDimensionedRoom();

  const [dimension] = transformElements(project, [stroke], ONE_METER_RIGHT).dimensions;

  expect([dimension.start, dimension.end].flat()).toEqual([0, 0, 5, 0]);
});

test("a dimension that moves with its element moves only once", () => {
  const { stroke, dimension, project } = buildDimensionedRoom();

  expect(
    transformElements(project, [stroke, dimension], ONE_METER_RIGHT).dimensions[0].end,
  ).toEqual([5, 0]);
});

test("adding a vertex moves no attached end", () => {
  const { stroke, project } = buildDimensionedRoom();
  const points = stroke.points.toSpliced(1, 0, [2, 0]);

  expect(
    replaceElements(project, [setElementContour(stroke, 0, points)]).dimensions[0].end,
  ).toEqual([4, 0]);
});

test("an end attached to an imported drawing follows it", () => {
  const asset = buildImportedAsset();
  const project = buildProject({
    importedAssets: [asset],
    dimensions: [buildDimension({ endElementId: asset.id })],
  });

  expect(transformElements(project, [asset], ONE_METER_RIGHT).dimensions[0].end).toEqual([5, 0]);
});

test("an end attached to a corner of furniture follows a typed width", () => {
  const table = createFurniture(createIdentity(), "dining-table", 0, [0, 0]);
  const project = buildProject({
    furniture: [table],
    dimensions: [buildDimension({ end: [0.8, 0.45], endElementId: table.id })],
  });

  const { dimensions } = replaceElements(project, [resizeFurniture(table, "width", 2)]);

  expect(dimensions[0].end).toEqual([1, 0.45]);
});

test("a copied dimension is attached to the copy of its element", () => {
  const { stroke, dimension } = buildDimensionedRoom();

  const copies = copyElements([stroke, dimension], ONE_METER_RIGHT, createSequentialIds("copy"));

  expect(copies[1].endElementId).toBe("copy-1");
});

test("refuses to add to a locked layer", () => {
  const project = buildProject({ layers: [buildLayer({ locked: true })] });

  expect(() => addElements(project, [buildStroke()])).toThrow("layer-locked");
});

test("refuses an element that the project file could not hold", () => {
  const { stroke, project } = buildDimensionedRoom();

  expect(() => transformElements(project, [stroke], createTranslation([1e9, 0, 0]))).toThrow(
    "value-out-of-range",
  );
});

test("does not store the parsed content of a resolved asset", () => {
  const resolvedAsset = { ...buildImportedAsset(), content: { kind: "missing" } };

  expect(addElements(buildProject(), [resolvedAsset]).importedAssets[0]).not.toHaveProperty(
    "content",
  );
});

import { createTranslation } from "@/geometry/matrix4";
import { buildImportedAsset, createSequentialIds } from "@test/builders";
import { buildDxfLine, buildDxfPolyline, buildDxfText, parseDxfContent } from "@test/dxf-builder";

import { convertDrawing } from "./drawing-conversion";

function convertEntities(entities, assetFields = {}) {
  const drawing = parseDxfContent({ entities });
  return convertDrawing(buildImportedAsset(assetFields), drawing, createSequentialIds());
}

test("gives a closed stroke in metres where the drawing lies", () => {
  const [stroke] = convertEntities([buildDxfPolyline([0, 0, 4000, 0, 0, 3000], { 70: 1 })], {
    unitScale: 0.001,
    transform: createTranslation([10, 0, 0]),
  });

  expect([stroke.closed, stroke.points.flat()]).toEqual([true, [10, 0, 14, 0, 10, 3]]);
});

test("keeps every side of a closed path that crosses itself", () => {
  const [stroke] = convertEntities([buildDxfPolyline([0, 0, 2, 2, 2, 0, 0, 2], { 70: 1 })]);

  expect([stroke.closed, stroke.points.flat()]).toEqual([false, [0, 0, 2, 2, 2, 0, 0, 2, 0, 0]]);
});

test("gives a label of the text's height at the text's centre", () => {
  const text = buildDxfText("Kitchen", { 40: 200, 72: 1, 11: [2000, 1000] });

  expect(convertEntities([text], { unitScale: 0.001 })).toMatchObject([
    { elementType: "label", text: "Kitchen", textHeight: 0.2, position: [2, 1.1] },
  ]);
});

test("leaves out the layers that are switched off", () => {
  const entities = [buildDxfLine([0, 0], [1, 0]), buildDxfText("Draft", { 8: "Notes" })];

  expect(convertEntities(entities, { hiddenLayerNames: ["Notes"] })).toMatchObject([
    { elementType: "stroke" },
  ]);
});

test("refuses more than 5,000 lines", () => {
  const lines = Array.from({ length: 5001 }, (_, index) => buildDxfLine([index, 0], [index, 1]));

  expect(() => convertEntities(lines)).toThrow("import-conversion-too-large");
});

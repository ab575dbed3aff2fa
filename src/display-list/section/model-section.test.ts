import { parseObj } from "@/formats/obj/parse-obj";
import { getBounds } from "@/geometry/bounds";
import { createTranslation } from "@/geometry/matrix4";
import { getPolylineLength } from "@/geometry/segment";
import { buildObjBox } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { getModelSection } from "./model-section";

function drawBoxInPlan(height: number) {
  const model = runToCompletion(parseObj(buildObjBox(2, height, 1), []));
  return getModelSection(model, createTranslation([10, 20, 0]), 1.2);
}

test("outlines a low box without the diagonals of its triangles", () => {
  expect(drawBoxInPlan(0.8).visibleEdges.map(getPolylineLength)).toEqual([6]);
});

test("cuts a tall box where it stands", () => {
  const cutBounds = drawBoxInPlan(2).cutPolygons.map(({ boundary }) => getBounds(boundary));

  expect(cutBounds).toEqual([{ minX: 10, minY: 19, maxX: 12, maxY: 20 }]);
});

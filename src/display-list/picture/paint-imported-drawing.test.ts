import { IDENTITY_MATRIX2 } from "@/geometry/matrix2";
import { buildDxfLine, buildDxfText, parseDxfContent } from "@test/dxf-builder";

import { paintImportedDrawing } from "./paint-imported-drawing";

/** One unit of the file is one point of a picture of 10 × 10 points. */
function paintEntities(entities, layerVisibility = [true]) {
  const drawing = parseDxfContent({ entities });
  const matrix = IDENTITY_MATRIX2;
  const palette = { ink: "#000000", paper: "#FFFFFF", muted: "#808080" };
  return paintImportedDrawing(
    { kind: "imported-drawing", drawing, layerVisibility, matrix, isFaint: false },
    { matrix, size: { width: 10, height: 10 }, palette, medium: "screen" },
  );
}

const buildShortLine = (x, y) => buildDxfLine([x, y], [x + 1 / 8, y]);

test("draws a chain of sub-pixel lines as one dot for each point of its length", () => {
  const entities = Array.from({ length: 24 }, (_, index) => buildShortLine(index / 8, 0));

  expect(paintEntities(entities).shapes).toMatchObject([
    { pathData: "M0 0L0.5 0M1 0L1.5 0M2 0L2.5 0" },
  ]);
});

test("draws a dot for each of many sub-pixel lines that lie apart", () => {
  const entities = Array.from({ length: 25 }, (_, index) =>
    buildShortLine(2 * (index % 5), 2 * Math.floor(index / 5)),
  );

  expect(paintEntities(entities).shapes[0].pathData.match(/M/g)).toHaveLength(25);
});

test("draws nothing of a hidden layer", () => {
  const entities = [buildDxfLine([0, 0], [5, 0]), buildDxfText("Hall", { 40: 5 })];

  expect(paintEntities(entities, [false])).toMatchObject({ shapes: [{ pathData: "" }], texts: [] });
});

test("keeps a text that starts far outside the picture and reaches into it", () => {
  const entities = [buildDxfText("A long note on the wall", { 10: [-100, 5], 40: 10 })];

  expect(paintEntities(entities).texts).toHaveLength(1);
});

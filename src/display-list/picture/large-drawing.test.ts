import { GROUND_PLANE } from "@/geometry/plane";
import { buildImportedAsset, buildLayer } from "@test/builders";
import { buildDxfLine, buildDxfRecord, parseDxfContent } from "@test/dxf-builder";

import { DrawingIndex } from "../drawing-index";
import { PicturePainter } from "./picture-painter";

/** A grid of 250 × 200 cells of 1 m. Every 50th has a text, and the others a line in 255 colours. */
function buildEntity(index) {
  const x = index % 250;
  const y = Math.floor(index / 250);
  return index % 50 === 0
    ? buildDxfRecord("TEXT", { 1: String(index / 50), 10: [x, y], 40: 2 + index / 50_000 })
    : buildDxfLine([x, y], [x + 0.8, y], { 62: 1 + (index % 255) });
}

const drawing = parseDxfContent({
  entities: Array.from({ length: 50_000 }, (_, index) => buildEntity(index)),
});
const index = new DrawingIndex(GROUND_PLANE, [
  { ...buildImportedAsset(), content: { kind: "drawing", drawing } },
]);

function paintAtZoom(pointsPerMeter) {
  const painter = new PicturePainter({
    matrix: [pointsPerMeter, 0, 0, -pointsPerMeter, 0, 500],
    size: { width: 500, height: 500 },
    palette: { ink: "#1C1C1E", paper: "#FFFFFF", muted: "#6C6C70" },
    lengthFormat: { unit: "m", decimalSeparator: "." },
    medium: "screen",
  });
  return painter.paintDrawings(index.findDrawings(painter.visibleBounds), [buildLayer()]);
}

test.each([0.01, 2, 20, 2000])("has at most 100 paths at %d points per metre", (zoom) => {
  expect(paintAtZoom(zoom).shapes.length).toBeLessThanOrEqual(100);
});

test("keeps all 49,000 lines that are longer than a point", () => {
  const pathData = paintAtZoom(2).shapes.map((shape) => shape.pathData);

  expect(pathData.join("").match(/L/g)).toHaveLength(49_000);
});

test("shows the 300 largest of 1,000 legible texts", () => {
  const numbers = paintAtZoom(2).texts.map(({ text }) => Number(text));

  expect([numbers.length, Math.min(...numbers)]).toEqual([300, 700]);
});

test("shows no illegible text", () => {
  expect(paintAtZoom(0.5).texts).toEqual([]);
});

import { GROUND_PLANE } from "@/geometry/plane";
import { buildImportedAsset } from "@test/builders";
import { buildDxfBlock, buildDxfLine, buildDxfRecord, parseDxfContent } from "@test/dxf-builder";

import { DrawingIndex } from "./drawing-index";
import { createBoundarySource } from "./line-work";

test("finds the line of an imported dimension that lies outside the drawing's other lines", () => {
  const drawing = parseDxfContent({
    blocks: [buildDxfBlock("*D1", [buildDxfLine([0, 5], [4, 5])])],
    entities: [buildDxfLine([0, 0], [4, 3]), buildDxfRecord("DIMENSION", { 2: "*D1" })],
  });
  const asset = { ...buildImportedAsset(), content: { kind: "drawing", drawing } };
  const source = createBoundarySource(new DrawingIndex(GROUND_PLANE, [asset]));

  expect(source.findSegments({ minX: 1, minY: 4, maxX: 2, maxY: 6 })).toMatchObject([
    { start: [0, 5], end: [4, 5] },
  ]);
});

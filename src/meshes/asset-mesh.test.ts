import { buildImportedAsset } from "@test/builders";
import {
  buildDxfBlock,
  buildDxfInsert,
  buildDxfLine,
  buildDxfRecord,
  parseDxfContent,
} from "@test/dxf-builder";

import { buildAssetMesh } from "./asset-mesh";

/** Returns the number of segments of each copy of a block with a line and a circle. */
function countSegmentsPerCopy(copyCount) {
  const circle = buildDxfRecord("CIRCLE", { 40: 1 });
  const drawing = parseDxfContent({
    blocks: [buildDxfBlock("Column", [buildDxfLine([0, 0], [1, 0]), circle])],
    entities: [buildDxfInsert("Column", { 70: copyCount, 44: 3 })],
  });
  const mesh = buildAssetMesh({ ...buildImportedAsset(), content: { kind: "drawing", drawing } });
  return mesh.lines[0].segments.length / 6 / copyCount;
}

test("keeps every segment of an ordinary drawing", () => {
  expect(countSegmentsPerCopy(10)).toBe(97);
});

test("halves the samples of curves in a drawing of 600,000 vertices", () => {
  expect(countSegmentsPerCopy(6000)).toBe(49);
});

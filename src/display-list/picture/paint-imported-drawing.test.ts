import { IDENTITY_MATRIX2 } from "@/geometry/matrix2";
import { buildDxfLine, parseDxfContent } from "@test/dxf-builder";

import { paintImportedDrawing } from "./paint-imported-drawing";

test("draws a chain of sub-pixel lines as one dot for each point of its length", () => {
  const entities = Array.from({ length: 24 }, (_, index) =>
    buildDxfLine([index / 8, 0], [(index + 1) / 8, 0]),
  );
  const drawing = parseDxfContent({ entities });
  const matrix = IDENTITY_MATRIX2;
  const palette = { ink: "#000000", paper: "#FFFFFF", muted: "#808080" };

  const { shapes } = paintImportedDrawing(
    { kind: "imported-drawing", drawing, layerVisibility: [true], matrix, isFaint: false },
    { matrix, size: { width: 10, height: 10 }, palette, medium: "screen" },
  );

  expect(shapes).toMatchObject([{ pathData: "M0 0L0.5 0M1 0L1.5 0M2 0L2.5 0" }]);
});

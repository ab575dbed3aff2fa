import { IDENTITY_MATRIX2 } from "@/geometry/matrix2";
import { buildSolid } from "@test/builders";

import { paintSelection } from "./paint-selection";

test("a selected body with no visible edge shows its bounds", () => {
  const bounds = { minX: 10, minY: 10, maxX: 50, maxY: 40 };
  const drawing = { element: buildSolid(), bounds, items: [], outlines: [], areas: [] };
  const options = { matrix: IDENTITY_MATRIX2, size: { width: 100, height: 100 }, medium: "screen" };

  const { shapes } = paintSelection([drawing], "#007AFF", options);

  expect(shapes[1].pathData).toBe("M10 10L50 10L50 40L10 40L10 10");
});

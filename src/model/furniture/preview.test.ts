import { getBounds, getBoundsSize } from "@/geometry/bounds";
import { isPointInContour } from "@/geometry/polygon";

import { getLuminance } from "../color";
import { CATALOG_IDS } from "./catalog";
import { getFurniturePreview } from "./preview";

test.each(CATALOG_IDS)("the preview of %s fills its square", (catalogId) => {
  const bounds = getBounds(getFurniturePreview(catalogId).flatMap(({ points }) => points));

  expect(Math.max(...getBoundsSize(bounds))).toBeCloseTo(100, 6);
});

test("draws a marble table top over its walnut base", () => {
  const luminances = getFurniturePreview("round-table")
    .filter(({ points }) => isPointInContour([50, 35], points))
    .map(({ color }) => getLuminance(color));

  expect(luminances[0]).toBeLessThan(0.4);
  expect(luminances.at(-1)).toBeGreaterThan(0.8);
});

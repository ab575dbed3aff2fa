import { containsBounds, expandBounds, getBounds } from "@/geometry/bounds";
import { createElevationPlane } from "@/geometry/plane";
import { getElementMesh } from "@/meshes/element-mesh";
import { CATALOG_IDS } from "@/model/furniture/catalog";
import { createFurniture } from "@/model/furniture/placement";
import { resolveVisibleElements } from "@/model/resolved-elements";
import { buildSolid } from "@test/builders";
import { buildSampleFlat } from "@test/building-fixtures";

import { findBuildingBounds, getEnvelope } from "./envelope";

const TOLERANCE = 1e-6;

const buildPiece = (catalogId, position = [0, 0]) =>
  createFurniture({ id: catalogId, layerId: "layer" }, catalogId, 0, position);

function exceedsEnvelope(element) {
  const { points, bottom, top } = getEnvelope(element);
  const { min, max } = getElementMesh(element).bounds;
  const planBounds = expandBounds(getBounds(points), TOLERANCE);
  return (
    !containsBounds(planBounds, getBounds([min, max])) ||
    min[2] < bottom - TOLERANCE ||
    max[2] > top + TOLERANCE
  );
}

test.each([
  [
    "each body of the sample flat",
    resolveVisibleElements(buildSampleFlat(), new Map()).filter((element) => getEnvelope(element)),
  ],
  ["each piece of furniture", CATALOG_IDS.map((catalogId) => buildPiece(catalogId))],
  [
    "a solid drawn on an elevation",
    [buildSolid({ plane: createElevationPlane([1, 1, 0], [1, 2, 0]) })],
  ],
])("%s lies inside its envelope", (_, elements) => {
  expect(elements.filter(exceedsEnvelope)).toEqual([]);
});

test("the building's bounds include furniture that stands outside it", () => {
  const solid = buildSolid();
  const chair = { ...buildPiece("chair", [10, 1]), size: { width: 0.5, depth: 0.5, height: 0.9 } };

  expect(findBuildingBounds([solid, chair]).max[0]).toBeCloseTo(10.25);
});

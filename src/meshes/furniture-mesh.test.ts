import fc from "fast-check";

import { createTranslation, IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { getDotProduct3 } from "@/geometry/vector3";
import {
  CATALOG_IDS,
  type CatalogId,
  FURNITURE_CATALOG,
  getFurnitureExtents,
} from "@/model/furniture/catalog";
import { getAreaVector, getEdges, getSignedVolume, getTriangles } from "@test/mesh-measures";

import { buildFurnitureMesh } from "./furniture-mesh";
import { buildLoftMesh } from "./loft-mesh";

function buildPiece(
  catalogId: CatalogId,
  size = FURNITURE_CATALOG[catalogId].defaultSize,
  matrix = IDENTITY_MATRIX4,
) {
  return buildFurnitureMesh({ catalogId, size, materialId: "custom" }, matrix);
}

/** Half of the dimensions are at their minimum, where parts are most likely to collapse. */
function createSizeArbitrary(catalogId: CatalogId) {
  const { width, depth, height } = FURNITURE_CATALOG[catalogId].minSize;
  const createLength = (min: number) =>
    fc.oneof(fc.constant(0), fc.nat(250)).map((centimeters) => min + centimeters / 100);
  return fc.record({
    width: createLength(width),
    depth: createLength(depth),
    height: createLength(height),
  });
}

describe.each(CATALOG_IDS)("%s", (catalogId) => {
  const { createParts, minSize } = FURNITURE_CATALOG[catalogId];
  const sizes = [minSize, ...fc.sample(createSizeArbitrary(catalogId), 4)];

  test("has fewer than 1,500 triangles at its default size", () => {
    expect(getTriangles(buildPiece(catalogId)).length).toBeLessThan(1500);
  });

  test("has no inverted part at any size", () => {
    const parts = sizes.flatMap((size) => createParts(getFurnitureExtents(catalogId, size)));

    const invertedParts = parts.filter((part) => {
      const mesh = buildLoftMesh([{ ...part, materialId: "oak" }]);
      const hasInvertedTriangle = getTriangles(mesh).some(
        ({ points, normals }) => getDotProduct3(getAreaVector(points), normals[0]) <= 0,
      );
      return hasInvertedTriangle || getSignedVolume(mesh) <= 0;
    });

    expect(invertedParts).toEqual([]);
  });

  test("fills its typed width and depth", () => {
    for (const size of sizes) {
      const { min, max } = buildPiece(catalogId, size).bounds;

      expect(max[0] - min[0]).toBeCloseTo(size.width, 6);
      expect(max[1] - min[1]).toBeCloseTo(size.depth, 6);
    }
  });

  test("stands on its base at any size", () => {
    for (const size of sizes) expect(buildPiece(catalogId, size).bounds.min[2]).toBeCloseTo(0, 6);
  });
});

test("replaces the main material and keeps the others", () => {
  expect(buildPiece("sofa").surfaces.map(({ finish }) => finish)).toEqual([
    { kind: "material", materialId: "walnut" },
    { kind: "material", materialId: "custom" },
  ]);
});

test("draws no edge between the coplanar faces of a rug's border", () => {
  const diagonalEdges = getEdges(buildPiece("rug")).filter(
    ({ start, end }) => start[0] !== end[0] && start[1] !== end[1],
  );

  expect(diagonalEdges).toEqual([]);
});

test("places a piece by its matrix", () => {
  const mesh = buildPiece(
    "wardrobe",
    { width: 2, depth: 0.5, height: 2.25 },
    createTranslation([10, 20, 1]),
  );

  expect(mesh.bounds).toEqual({ min: [9, 19.75, 1], max: [11, 20.25, 3.25] });
});

test("raises a size below the minimum to the minimum", () => {
  const mesh = buildPiece("dining-table", { width: 0, depth: -1, height: 0.01 });

  expect(mesh.bounds.max).toEqual([0.2, 0.2, 0.3]);
});

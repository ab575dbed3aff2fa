import { createElevationPlane, createGroundPlane } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { buildFill } from "@test/builders";
import { roundValues } from "@test/model-files";

import { buildFillMesh } from "./fill-mesh";

const BLACK_ON_WHITE = { colorA: "#000000", colorB: "#FFFFFF" };

function buildMesh(overrides) {
  return buildFillMesh(buildFill({ ...BLACK_ON_WHITE, ...overrides }));
}

function getUvs(mesh) {
  return roundValues(mesh.surfaces[0].uvs);
}

test("a solid fill is one decal in its first colour", () => {
  expect(buildMesh({ mode: "solid" }).surfaces).toMatchObject([
    { isDecal: true, finish: { kind: "color", color: "#000000" } },
  ]);
});

test("a fill with a rectangular hole has eight triangles", () => {
  expect(buildMesh({ holes: [createRectangle([1, 1], [2, 2])] }).surfaces[0].indices).toHaveLength(
    24,
  );
});

test("a fill on an elevation stands upright", () => {
  const plane = createElevationPlane([0, 2, 0], [0, -1, 0]);

  expect(buildMesh({ plane }).bounds).toEqual({ min: [0, 2, 0], max: [4, 2, 3] });
});

test("a gradient at 90° runs from u = 0 at the bottom to u = 1 at the top", () => {
  const uvs = getUvs(buildMesh({ mode: "gradient", gradientAngle: 90 }));

  expect(uvs.filter((_, index) => index % 2 === 0)).toEqual([0, 0, 1, 1]);
});

test("a pattern's lines lie on the fill's plane", () => {
  const { lines } = buildMesh({
    mode: "pattern",
    patternId: "square-tile",
    moduleSize: [10, 10],
    patternOrigin: [-1, 1],
    plane: createGroundPlane(2),
  });

  expect(Array.from(lines[0].segments)).toEqual([0, 1, 2, 4, 1, 2]);
});

test("a pattern of more than 10,000 segments becomes a tint", () => {
  const mesh = buildMesh({ mode: "pattern", patternId: "brick", patternScale: 0.1 });

  expect(mesh).toMatchObject({ lines: [], surfaces: [{ finish: { color: "#B3B3B3" } }] });
});

test("a material replaces the pattern", () => {
  expect(buildMesh({ mode: "pattern", materialId: "oak" })).toMatchObject({
    lines: [],
    surfaces: [{ finish: { kind: "material", materialId: "oak" } }],
  });
});

test("a material's coordinates are metres along the rotated axes from the origin", () => {
  const mesh = buildMesh({ materialId: "oak", rotation: 90, patternOrigin: [4, 0] });

  expect(getUvs(mesh)).toEqual([0, 4, 0, 0, 3, 0, 3, 4]);
});

test("a material's coordinates keep millimetres 5,400 km from the origin", () => {
  const boundary = createRectangle([0, 5_400_000.123], [4, 5_400_003.123]);

  expect(getUvs(buildMesh({ materialId: "oak", boundary }))).toEqual([
    0, 0.123, 4, 0.123, 4, 3.123, 0, 3.123,
  ]);
});

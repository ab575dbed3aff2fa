import { createAxisScale, createRotation, multiplyMatrices4 } from "@/geometry/matrix4";
import { getDistance3, normalizeVector3, WORLD_ORIGIN, X_AXIS, Z_AXIS } from "@/geometry/vector3";
import { buildSolid } from "@test/builders";
import { getAreaVector, getSignedVolume, getTriangles } from "@test/mesh-measures";

import { buildModelMesh } from "./model-mesh";
import { buildSolidMesh } from "./solid-mesh";

const BOX_MODEL = {
  meshes: [{ ...buildSolidMesh(buildSolid({ height: 2 })).surfaces[0], material: { name: "Oak" } }],
};
const MIRRORING_SCALE = createAxisScale(WORLD_ORIGIN, X_AXIS, -2);

test("bounds the transformed model", () => {
  expect(buildModelMesh(BOX_MODEL, MIRRORING_SCALE).bounds).toEqual({
    min: [-8, 0, 0],
    max: [0, 3, 2],
  });
});

test("keeps a mirrored model wound outward", () => {
  expect(getSignedVolume(buildModelMesh(BOX_MODEL, MIRRORING_SCALE))).toBeCloseTo(48, 9);
});

test("keeps normals perpendicular to their faces under shear", () => {
  const matrix = multiplyMatrices4(MIRRORING_SCALE, createRotation(WORLD_ORIGIN, Z_AXIS, 30));

  const errors = getTriangles(buildModelMesh(BOX_MODEL, matrix)).map(({ points, normals }) =>
    getDistance3(normals[0], normalizeVector3(getAreaVector(points))),
  );

  expect(Math.max(...errors)).toBeLessThan(1e-6);
});

test("a chosen material replaces the model's own", () => {
  expect(buildModelMesh(BOX_MODEL, MIRRORING_SCALE, "oak").surfaces[0].finish.materialId).toBe(
    "oak",
  );
});

test("a chosen material is mapped in metres", () => {
  const [surface] = buildModelMesh(BOX_MODEL, MIRRORING_SCALE, "oak").surfaces;

  expect(Math.min(...surface.uvs)).toBe(-8);
});

import { IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { createRectangle } from "@/geometry/shapes";
import { buildSolidMesh } from "@/meshes/solid-mesh";
import { buildSolid } from "@test/builders";
import { buildBoxMesh, combineMeshes } from "@test/mesh-builders";

import { getSurfaceOutlines } from "./surface-outlines";

function getHulls({ surfaces }) {
  return getSurfaceOutlines({ meshes: surfaces }, IDENTITY_MATRIX4, 1.2).hulls;
}

test("outlines a notched surface with its convex hull", () => {
  const mesh = buildSolidMesh(
    buildSolid({ profile: [...createRectangle([0, 0], [4, 3]), [1, 1]] }),
  );

  expect(getHulls(mesh)).toEqual([createRectangle([0, 0], [4, 3])]);
});

test("lists the farthest surface first", () => {
  const mesh = combineMeshes([
    buildBoxMesh([0, 0, 0.7], [2, 2, 0.75]),
    buildBoxMesh([0, 0, 0], [1, 1, 0.7]),
  ]);

  expect(getHulls(mesh)).toEqual([
    createRectangle([0, 0], [1, 1]),
    createRectangle([0, 0], [2, 2]),
  ]);
});

test("leaves out a surface wholly in front of the cut", () => {
  expect(getHulls(buildBoxMesh([0, 0, 2], [1, 1, 3]))).toEqual([]);
});

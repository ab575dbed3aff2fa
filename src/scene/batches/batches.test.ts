import fc from "fast-check";
import { Matrix4, Vector3 } from "three";

import { createRectangle } from "@/geometry/shapes";
import { readPoint3 } from "@/geometry/vector3";
import { getEdgeSource, translateShellMesh } from "@/meshes/mesh-translation";
import { buildSolidMesh } from "@/meshes/solid-mesh";
import { buildSolid } from "@test/builders";

import { InstanceBatch } from "./instance-batch";
import { LineBatch } from "./line-batch";
import { TriangleBatch } from "./triangle-batch";

const SURVEY_NORTHING = 5_400_000.125;
const BOX = buildSolidMesh(buildSolid({ profile: createRectangle([0, 0], [1, 1]), height: 1 }));
const WEDGE = buildSolidMesh(
  buildSolid({ profile: createRectangle([0, 0], [2, 2]).slice(1), height: 2 }),
);
const MESHES = [BOX, WEDGE, BOX, WEDGE, BOX].map((mesh, index) =>
  translateShellMesh(mesh, [3 * index, SURVEY_NORTHING, 0]),
);
const BOUNDS = { min: MESHES[0].bounds.min, max: [15, SURVEY_NORTHING + 2, 2] };
const MESH_LISTS = fc.array(fc.shuffledSubarray(MESHES), { minLength: 1 });

function getTriangleCorners(surfaces) {
  return surfaces.flatMap(({ positions, indices }) =>
    Array.from(indices, (index) => readPoint3(positions, index)),
  );
}

function getDrawnCorners({ geometry, position }, instanceMatrix = new Matrix4()) {
  return Array.from(geometry.index.array, (index) =>
    new Vector3()
      .fromBufferAttribute(geometry.attributes.position, index)
      .applyMatrix4(instanceMatrix)
      .add(position)
      .toArray(),
  );
}

test("a triangle batch draws exactly the last of any sequence of surfaces", () => {
  fc.assert(
    fc.property(MESH_LISTS, (meshLists) => {
      const surfaceLists = meshLists.map((meshes) => meshes.flatMap((mesh) => mesh.surfaces));
      const batch = new TriangleBatch();

      for (const surfaces of surfaceLists) batch.setParts(surfaces, BOUNDS);

      expect(getDrawnCorners(batch.object)).toEqual(getTriangleCorners(surfaceLists.at(-1)));
    }),
  );
});

test("a triangle batch does not grow with the number of edits", () => {
  const batch = new TriangleBatch();

  for (let index = 0; index < 100; index++) {
    batch.setParts([BOX.surfaces[0], { ...BOX.surfaces[0] }], BOX.bounds);
  }

  expect(batch.object.geometry.attributes.position.count).toBeLessThanOrEqual(4 * 24);
});

test("a line batch draws exactly the last of any sequence of edges", () => {
  fc.assert(
    fc.property(MESH_LISTS, (meshLists) => {
      const batch = new LineBatch();

      for (const meshes of meshLists) batch.setParts(meshes.map(getEdgeSource), BOUNDS);

      const { geometry, position } = batch.object;
      const coordinates = Array.from(
        geometry.attributes.instanceStart.array,
        (value, index) => value + position.getComponent(index % 3),
      );
      expect(coordinates).toEqual(meshLists.at(-1).flatMap(({ edges }) => Array.from(edges)));
    }),
  );
});

test.each([
  ["far from the origin", BOX, SURVEY_NORTHING],
  ["of a model that was built far from the origin", MESHES[0], -SURVEY_NORTHING],
])("an instance batch draws an exact copy %s", (_, mesh, y) => {
  const copies = [0, 12].flatMap((x) => translateShellMesh(mesh, [x, y, 0]).surfaces);
  const batch = new InstanceBatch(copies[0]);

  batch.setParts(copies, BOUNDS);

  const matrix = new Matrix4();
  batch.object.getMatrixAt(1, matrix);
  expect(getDrawnCorners(batch.object, matrix)).toEqual(getTriangleCorners([copies[1]]));
});

import fc from "fast-check";

import { composeMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { resolveBuilding } from "@/model/building/building-index";
import { WALL_ALIGNMENTS } from "@/model/schemas/building";
import { buildProject } from "@test/builders";
import { buildOpening, buildRoomWalls, buildWalls } from "@test/building-fixtures";
import { getEdges, getSignedVolume } from "@test/mesh-measures";
import { parsePoints } from "@test/points";

import { buildWallMesh } from "./wall-mesh";

function buildMeshes(walls, openings = []) {
  return resolveBuilding(buildProject({ walls, openings })).walls.map(buildWallMesh);
}

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

test("a wall's volume equals its gross volume less its openings, at any rotation", () => {
  const openingSizes = fc.record({
    width: createRange(0.4, 1.6),
    height: createRange(0.4, 1.8),
    sill: fc.oneof(fc.constant(0), createRange(0.1, 0.9)),
  });
  const cases = fc.record({
    angle: createRange(-180, 180),
    thickness: createRange(0.05, 0.6),
    alignment: fc.constantFrom(...WALL_ALIGNMENTS),
    innerSide: fc.constantFrom("left", "right"),
    sizes: fc.array(openingSizes, { maxLength: 4 }),
  });

  fc.assert(
    fc.property(cases, ({ angle, thickness, alignment, innerSide, sizes }) => {
      const line = transformPoints2(composeMatrix2([12, -7], angle), parsePoints("0,0 8,0"));
      const wall = { ...buildWalls(line, { thickness, alignment })[0], innerSide };
      const openings = sizes.map((size, index) =>
        buildOpening(wall.id, { ...size, offset: 0.2 + 2 * index }),
      );
      const openingArea = sizes.reduce((sum, { width, height }) => sum + width * height, 0);

      const [mesh] = buildMeshes([wall], openings);

      expect(getSignedVolume(mesh)).toBeCloseTo((8 * 2.8 - openingArea) * thickness, 6);
    }),
  );
});

test("a room's mitred walls have their gross volume less a door each, at any rotation", () => {
  fc.assert(
    fc.property(createRange(-180, 180), (angle) => {
      const corners = transformPoints2(
        composeMatrix2([3, 5], angle),
        parsePoints("0,0 4,0 4,3 0,3"),
      );
      const walls = buildWalls(corners, {}, true);

      const meshes = buildMeshes(
        walls,
        walls.map(({ id }) => buildOpening(id)),
      );

      // (4.4 × 3.4 − 4 × 3) × 2.8 − 4 × 0.9 × 2.1 × 0.2
      expect(meshes.reduce((sum, mesh) => sum + getSignedVolume(mesh), 0)).toBeCloseTo(6.776, 6);
    }),
  );
});

test("leaves out the diagonal edges of mitres", () => {
  const edges = buildMeshes(buildRoomWalls()).flatMap(getEdges);

  const diagonals = edges.filter(
    ({ start, end }) => Math.abs((end[0] - start[0]) * (end[1] - start[1])) > 1e-9,
  );
  expect(diagonals).toEqual([]);
});

test("has no edge where two walls continue in a line", () => {
  const edges = buildMeshes(buildWalls(parsePoints("0,0 2,0 4,0"))).flatMap(getEdges);

  expect(edges.filter(({ start, end }) => start[0] === 2 && end[0] === 2)).toEqual([]);
});

test("gives the outer material to the outer face only", () => {
  const [wall] = buildWalls(parsePoints("0,0 4,0"));

  const [mesh] = buildMeshes([{ ...wall, outerMaterialId: "brick" }]);

  const { positions } = mesh.surfaces.find(({ finish }) => finish.materialId === "brick");
  expect(Array.from(positions.filter((_, index) => index % 3 === 1))).toEqual([
    -0.2, -0.2, -0.2, -0.2,
  ]);
});

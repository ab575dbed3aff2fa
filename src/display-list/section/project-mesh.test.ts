import polygonClipping from "polygon-clipping";

import { isBoundsEmpty } from "@/geometry/bounds";
import { GROUND_PLANE } from "@/geometry/plane";
import { getPolygonArea } from "@/geometry/polygon";
import { createRectangle } from "@/geometry/shapes";
import { roundCoordinate } from "@/geometry/tolerances";
import { buildSolidMesh } from "@/meshes/solid-mesh";
import { buildSolid } from "@test/builders";
import { buildBoxMesh, combineMeshes, FRONT_PLANE } from "@test/mesh-builders";

import { projectMesh } from "./project-mesh";

const BOX = buildBoxMesh([0, 0, 0], [4, 3, 2]);
const RING = buildSolidMesh(buildSolid({ holes: [createRectangle([1, 1], [3, 2])] }));

function summarizeCut(mesh, plane = GROUND_PLANE, cutDistance = 1.2) {
  return projectMesh(mesh, plane, cutDistance).cutPolygons.map((polygon) => ({
    area: roundCoordinate(getPolygonArea(polygon)),
    vertexCounts: [polygon.boundary, ...polygon.holes].map((contour) => contour.length),
  }));
}

test("cuts a box to a rectangle without vertices from triangle diagonals", () => {
  expect(summarizeCut(BOX)).toEqual([{ area: 12, vertexCounts: [4] }]);
});

test("nests a hole in its boundary", () => {
  expect(summarizeCut(RING)).toEqual([{ area: 10, vertexCounts: [4, 4] }]);
});

test("cuts a ring to two walls in elevation", () => {
  expect(summarizeCut(RING, FRONT_PLANE, -1.5).map(({ area }) => area)).toEqual([2.8, 2.8]);
});

test("unites overlapping shells that share a corner", () => {
  const mesh = combineMeshes([
    buildBoxMesh([0, 0, 0], [4, 1, 2]),
    buildBoxMesh([0, 0, 0], [1, 3, 2]),
  ]);

  expect(summarizeCut(mesh)).toEqual([{ area: 6, vertexCounts: [6] }]);
});

test("keeps the cut of overlapping shells that polygon-clipping cannot unite", () => {
  jest.spyOn(polygonClipping, "union").mockImplementationOnce(() => {
    throw new Error("Unable to find segment");
  });

  const cut = summarizeCut(combineMeshes([BOX, buildBoxMesh([3, 2, 0], [5, 4, 2])]));

  expect(cut.map(({ area }) => area)).toEqual([4, 12]);
});

test("joins a shell that is split over two surfaces", () => {
  const [surface] = BOX.surfaces;
  const surfaces = [surface.indices.slice(21), surface.indices.slice(0, 21)].map((indices) => ({
    ...surface,
    indices,
  }));

  expect(summarizeCut({ ...BOX, surfaces })).toEqual([{ area: 12, vertexCounts: [4] }]);
});

test("sees a face on the cut plane whose body is behind it", () => {
  expect(projectMesh(BOX, FRONT_PLANE, 0)).toMatchObject({
    cutPolygons: [],
    bounds: { minX: 0, minY: 0, maxX: 4, maxY: 2 },
  });
});

test("cuts a body that starts on the plane and extends toward the viewer", () => {
  const cornice = buildBoxMesh([0, -5, 2], [0.5, 0, 2.5]);

  expect(summarizeCut(cornice, FRONT_PLANE, 0)).toEqual([{ area: 0.25, vertexCounts: [4] }]);
});

test("has empty bounds for a mesh wholly in front of the cut", () => {
  expect(isBoundsEmpty(projectMesh(BOX, GROUND_PLANE, -1).bounds)).toBe(true);
});

import fc from "fast-check";

import { getBounds } from "@/geometry/bounds";
import { createRotation, multiplyMatrices4 } from "@/geometry/matrix4";
import { GROUND_PLANE, toPlanePoint } from "@/geometry/plane";
import { getDistanceToSegment, getPolylineLength, getSegments } from "@/geometry/segment";
import { createCircle, createRectangle } from "@/geometry/shapes";
import { addScaledVector3, interpolatePoints3, X_AXIS, Z_AXIS } from "@/geometry/vector3";
import { intersectRayWithMesh } from "@/meshes/ray-intersection";
import { buildSolidMesh } from "@/meshes/solid-mesh";
import { buildSolid } from "@test/builders";
import { buildBoxMesh, combineMeshes, FRONT_PLANE } from "@test/mesh-builders";
import { getEdges } from "@test/mesh-measures";

import { projectMesh } from "./project-mesh";
import { findVisibleEdges } from "./visible-edges";

const TOP_VIEW = [GROUND_PLANE, 1.2];
const FRONT_VIEW = [FRONT_PLANE, 0];
const TABLE = buildBoxMesh([1, 2, 0], [3, 3, 1]);

function findEdgesInView(view, mesh, otherMeshes = []) {
  const projections = [mesh, ...otherMeshes].map((each) => projectMesh(each, ...view));
  return findVisibleEdges(projections[0], projections);
}

function getTotalLength(polylines) {
  return polylines.reduce((sum, polyline) => sum + getPolylineLength(polyline), 0);
}

test("outlines a box below the cut with one closed rectangle", () => {
  const [outline, ...others] = findEdgesInView(TOP_VIEW, TABLE);

  expect(others).toEqual([]);
  expect(outline.closed).toBe(true);
  expect(new Set(outline.points)).toEqual(new Set(createRectangle([1, 2], [3, 3])));
});

test("drops the edges on a mesh's own cut outline", () => {
  const column = buildSolidMesh(buildSolid({ holes: [createCircle([2, 1.5], 1)] }));

  expect(findEdgesInView(TOP_VIEW, column)).toEqual([]);
});

test.each([
  ["none of a box behind a wall", buildBoxMesh([0, 0, 0], [4, 0.2, 3]), 0],
  ["none of a box behind a cut face", buildBoxMesh([0, -1, 0], [4, 1, 3]), 0],
  ["the half of a box that a wall leaves free", buildBoxMesh([0, 1, 0], [2, 1.2, 3]), 3],
  ["all of a box behind a wall that is cut away", buildBoxMesh([0, -2, 0], [4, -1, 3]), 6],
  ["all of a face that is coplanar with a larger one", buildBoxMesh([0, 2, -1], [4, 3, 3]), 6],
  ["all of a box that touches a deeper one", buildBoxMesh([3, 1, 0], [4, 3, 3]), 6],
])("shows %s", (_, otherMesh, expectedLength) => {
  expect(getTotalLength(findEdgesInView(FRONT_VIEW, TABLE, [otherMesh]))).toBeCloseTo(
    expectedLength,
    9,
  );
});

test("shows a box through a door", () => {
  const door = { ringIndex: 0, segmentIndex: 0, contour: createRectangle([1.5, 0], [2.5, 2]) };
  const wall = buildSolidMesh({
    ...buildSolid({ profile: createRectangle([0, 0], [4, 0.2]) }),
    cuts: [door],
  });

  expect(getTotalLength(findEdgesInView(FRONT_VIEW, TABLE, [wall]))).toBeCloseTo(2, 9);
});

test("outlines a cylinder in elevation with its silhouettes, one of them on the texture seam", () => {
  const column = buildSolidMesh(buildSolid({ profile: createCircle([0, 2], 0.5), height: 3 }));

  expect(getTotalLength(findEdgesInView(FRONT_VIEW, column))).toBeCloseTo(8, 6);
});

test("hides the part of a line that runs under a box", () => {
  const segments = new Float64Array([0, 2.5, 0, 2, 2.5, 0]);
  const stroke = { ...combineMeshes([]), lines: [{ segments, color: "layer", width: 1 }] };

  const [line] = findEdgesInView(TOP_VIEW, stroke, [TABLE]);

  expect(getBounds(line.points)).toEqual({ minX: 0, minY: 2.5, maxX: 1, maxY: 2.5 });
});

test("draws the section of a sheet as one line", () => {
  const [surface] = buildBoxMesh([0, -1, 0], [4, 1, 3]).surfaces;
  const sheet = {
    ...combineMeshes([]),
    surfaces: [{ ...surface, indices: surface.indices.slice(0, 6) }],
  };

  const points = findEdgesInView(FRONT_VIEW, sheet).flatMap((polyline) => polyline.points);

  expect(points.sort()).toEqual([
    [0, 3],
    [4, 3],
  ]);
});

test("shows a point of an edge exactly when a ray from it reaches the viewer", () => {
  const angleArbitrary = fc.integer({ min: 0, max: 359 }).map((degrees) => degrees + 0.37);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(angleArbitrary, angleArbitrary), { minLength: 3, maxLength: 3 }),
      (anglePairs) => {
        const meshes = anglePairs.map(([turn, tilt], index) => {
          const pivot = [1 + index * 0.61, 11, 1 + index * 0.23];
          const transform = multiplyMatrices4(
            createRotation(pivot, Z_AXIS, turn + index / 7),
            createRotation(pivot, X_AXIS, tilt),
          );
          return buildSolidMesh(
            buildSolid({ profile: createRectangle([index, 10], [index + 2.3, 12]), transform }),
          );
        });
        const segments = findEdgesInView(FRONT_VIEW, meshes[0], meshes.slice(1)).flatMap(
          getSegments,
        );
        const points = getEdges(meshes[0]).map(({ start, end }) =>
          interpolatePoints3(start, end, 0.41),
        );
        const direction = FRONT_PLANE.normal;

        const shownPoints = points.filter((point) =>
          segments.some(
            (segment) => getDistanceToSegment(toPlanePoint(FRONT_PLANE, point), segment) < 1e-7,
          ),
        );

        expect(shownPoints).toEqual(
          points.filter(
            (point) =>
              !intersectRayWithMesh(
                { origin: addScaledVector3(point, direction, 1e-6), direction },
                combineMeshes(meshes),
              ),
          ),
        );
      },
    ),
  );
});

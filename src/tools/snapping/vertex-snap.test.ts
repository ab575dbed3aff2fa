import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { MeshIndex } from "@/meshes/mesh-index";
import { buildSolid, buildStroke } from "@test/builders";
import { CANVAS_SIZE } from "@test/touch-driver";

import { findNearestVertex } from "./vertex-snap";
import { createPerspectiveViewport } from "../viewport/perspective";

const CAMERA = { target: [0, 0, 0], distance: 10, azimuth: 30, altitude: 30, fovDeg: 45 };
const VIEWPORT = createPerspectiveViewport(CAMERA, GROUND_PLANE, CANVAS_SIZE);

function findVertexBeside(elements, point, screenOffset) {
  const { x, y } = VIEWPORT.toScreenPoint(point);
  const meshIndex = new MeshIndex([elements]);
  const searchElements = (cone) => meshIndex.findElements(cone);
  return findNearestVertex(searchElements, VIEWPORT, { x: x + screenOffset, y }, 12);
}

test("finds the nearer of the corners of two solids", () => {
  const neighbor = buildSolid({ profile: createRectangle([-2, -2], [-0.05, -0.05]) });

  expect(findVertexBeside([neighbor, buildSolid()], [0, 0, 0], 0.5)).toEqual([0, 0, 0]);
});

test("finds the end of a dashed line that ends in a gap", () => {
  const points = [
    [-0.99, 0],
    [0, 0],
  ];
  const stroke = buildStroke({ points, closed: false, lineStyle: "dashed" });

  expect([-11, 11].map((offset) => findVertexBeside([stroke], [0, 0, 0], offset))).toEqual([
    [0, 0, 0],
    [0, 0, 0],
  ]);
});

test("finds nothing beyond the tolerance", () => {
  expect(findVertexBeside([buildSolid()], [0, 0, 0], 13)).toBeNull();
});

test.each([
  [100, 100],
  [100, -100],
  [-100, 100],
  [-100, -100],
])("finds the corner of a slab that may reach behind the camera, to (%d, %d)", (x, y) => {
  const slab = buildSolid({ profile: createRectangle([0, 0], [x, y]) });

  expect(findVertexBeside([slab], [0, 0, 0], 5)).toEqual([0, 0, 0]);
});

import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { buildSolid } from "@test/builders";
import { CANVAS_SIZE } from "@test/touch-driver";

import { createVertexFinder } from "./vertex-snap";
import { createPerspectiveViewport } from "../viewport/perspective";

const CAMERA = { target: [0, 0, 0], distance: 10, azimuth: 30, altitude: 30, fovDeg: 45 };
const VIEWPORT = createPerspectiveViewport(CAMERA, GROUND_PLANE, CANVAS_SIZE);

function findVertexBeside(solids, point, screenOffset) {
  const { x, y } = VIEWPORT.toScreenPoint(point);
  return createVertexFinder(solids, VIEWPORT, 12)({ x: x + screenOffset, y });
}

test("finds the nearer of the corners of two solids", () => {
  const neighbor = buildSolid({ profile: createRectangle([-2, -2], [-0.05, -0.05]) });

  expect(findVertexBeside([neighbor, buildSolid()], [0, 0, 0], 0.5)).toEqual([0, 0, 0]);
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

import { createCircle } from "@/geometry/shapes";
import { roundPoint3 } from "@/geometry/vector3";
import { buildSolid } from "@test/builders";

import { intersectRayWithMesh } from "./ray-intersection";
import { buildSolidMesh } from "./solid-mesh";

const BOX = buildSolidMesh(buildSolid({ height: 2 }));
const DOWNWARD_RAY = { origin: [2, 1.5, 10], direction: [0, 0, -1] };
const RAY_FROM_INSIDE = { origin: [1, 1, 1], direction: [1, 0, 0] };

test("hits the nearest face, also on the diagonal between its triangles", () => {
  expect(intersectRayWithMesh(DOWNWARD_RAY, BOX)).toMatchObject({
    distance: 8,
    point: [2, 1.5, 2],
  });
});

test("returns the outward normal of a face that is hit from behind", () => {
  expect(roundPoint3(intersectRayWithMesh(RAY_FROM_INSIDE, BOX).normal)).toEqual([1, 0, 0]);
});

test("passes through the back of a one-sided surface", () => {
  const mesh = { ...BOX, surfaces: [{ ...BOX.surfaces[0], isOneSided: true }] };

  expect(intersectRayWithMesh(RAY_FROM_INSIDE, mesh)).toBeNull();
});

test("passes through a hole", () => {
  const mesh = buildSolidMesh(buildSolid({ holes: [createCircle([2, 1.5], 0.5)] }));

  expect(intersectRayWithMesh(DOWNWARD_RAY, mesh)).toBeNull();
});

test("misses a mesh behind the ray's origin", () => {
  expect(intersectRayWithMesh({ ...DOWNWARD_RAY, direction: [0, 0, 1] }, BOX)).toBeNull();
});

test("returns the nearer of two surfaces", () => {
  const tallBox = buildSolidMesh(buildSolid({ height: 5 }));
  const mesh = { ...tallBox, surfaces: [BOX.surfaces[0], tallBox.surfaces[0]] };

  expect(intersectRayWithMesh(DOWNWARD_RAY, mesh).surface).toBe(tallBox.surfaces[0]);
});

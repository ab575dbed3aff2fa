import {
  createElevationPlane,
  createPlane,
  GROUND_PLANE,
  intersectRayWithPlane,
  projectRayOntoAxis,
  toWorldPoint,
} from "./plane";

test("the front elevation has +X to the right and +Z up", () => {
  expect(toWorldPoint(createElevationPlane([7, 2, 9], [0, -1, 0]), [3, 1])).toEqual([3, 2, 1]);
});

test("the right elevation has +Y to the right", () => {
  expect(toWorldPoint(createElevationPlane([4, 0, 0], [1, 0, 0]), [3, 1])).toEqual([4, 3, 1]);
});

test("a tilted normal gives no plane", () => {
  expect(createPlane([0, 0, 0], [0, 0.6, 0.8])).toBeNull();
});

test("a ray that points away from a plane misses it", () => {
  expect(
    intersectRayWithPlane({ origin: [0, 0, 1], direction: [0, 0, 1] }, GROUND_PLANE),
  ).toBeNull();
});

test("projects a ray on to the axis that it passes", () => {
  const ray = { origin: [5, 1, 2], direction: [-1, 0, 0] };

  expect(projectRayOntoAxis(ray, { origin: [0, 0, 0], direction: [0, 0, 1] })).toBe(2);
});

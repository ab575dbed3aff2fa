import { createAxisScale, IDENTITY_MATRIX4 } from "./matrix4";
import { createPrism } from "./prism";
import { fitCuts } from "./prism-cuts";
import { createCircle, createRectangle } from "./shapes";
import { WORLD_ORIGIN, Y_AXIS } from "./vector3";

const WALL_RING = {
  boundary: createRectangle([0, 0], [5, 4]),
  holes: [createRectangle([0.25, 0.25], [4.75, 3.75])],
};
const STRAIGHT_WALL = { boundary: createRectangle([0, 0], [5, 0.25]), holes: [] };

function createDoor(start, ringIndex = 0, segmentIndex = 0) {
  return { ringIndex, segmentIndex, contour: createRectangle([start, 0], [start + 1, 2]) };
}

function fitLastCut(profile, cuts, frame = IDENTITY_MATRIX4) {
  return fitCuts(createPrism({ profile, height: 2.8, frame }), cuts).at(-1);
}

test("finds the nearest parallel face behind a cut", () => {
  expect(fitLastCut(WALL_RING, [createDoor(1)]).cut).toMatchObject({
    depth: 0.25,
    opposite: { ringIndex: 1, segmentIndex: 0, contour: createRectangle([0.75, 0], [1.75, 2]) },
  });
});

test("measures the depth after scaling", () => {
  const frame = createAxisScale(WORLD_ORIGIN, Y_AXIS, -2);

  expect(fitLastCut(STRAIGHT_WALL, [createDoor(1)], frame).cut.depth).toBe(0.5);
});

test("accepts a door that starts in an inner corner", () => {
  expect(fitLastCut(WALL_RING, [createDoor(0, 1)]).fits).toBe(true);
});

test("accepts a round window above a door", () => {
  const window = { ringIndex: 0, segmentIndex: 0, contour: createCircle([1.5, 2.4], 0.3) };

  expect(fitLastCut(STRAIGHT_WALL, [createDoor(1), window]).fits).toBe(true);
});

test.each([
  ["past the end of its face", STRAIGHT_WALL, [createDoor(4.5)], "outside-face"],
  ["on a segment that the profile lacks", STRAIGHT_WALL, [createDoor(1, 0, 7)], "outside-face"],
  [
    "in a triangular prism",
    { boundary: WALL_RING.boundary.slice(0, 3), holes: [] },
    [createDoor(1)],
    "no-parallel-face",
  ],
  ["that runs into the corner of a ring", WALL_RING, [createDoor(0.1)], "outside-opposite-face"],
  ["that leaves no jamb at a wall's end", STRAIGHT_WALL, [createDoor(0)], "outside-opposite-face"],
  ["over another on its face", STRAIGHT_WALL, [createDoor(1), createDoor(1.5)], "overlaps-cut"],
  ["that touches another", STRAIGHT_WALL, [createDoor(1), createDoor(2)], "overlaps-cut"],
  ["over one from the opposite face", WALL_RING, [createDoor(1), createDoor(1, 1)], "overlaps-cut"],
  [
    "that crosses another inside a block",
    { ...WALL_RING, holes: [] },
    [createDoor(1), createDoor(1, 0, 1)],
    "overlaps-cut",
  ],
])("refuses a cut %s", (_, profile, cuts, reason) => {
  expect(fitLastCut(profile, cuts)).toEqual({ fits: false, reason });
});

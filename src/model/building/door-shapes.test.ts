import { roundPoint } from "@/geometry/vector2";

import { getDoorLeaves, getDoorSymbol } from "./door-shapes";

const DOOR = {
  width: 0.9,
  wallThickness: 0.2,
  doorStyle: "single",
  hingeSide: "left",
  swing: "front",
};

/** Returns the first and last point of each line that is not an outline. */
function getOpenLineEnds(overrides) {
  return getDoorSymbol({ ...DOOR, ...overrides })
    .filter(({ closed }) => !closed)
    .map(({ points }) => [points[0], points.at(-1)].flatMap(roundPoint));
}

test.each([
  ["left", "front", [0.865, 0, 0.035, -0.83]],
  ["right", "front", [0.035, 0, 0.865, -0.83]],
  ["left", "back", [0.865, 0.2, 0.035, 1.03]],
])("a door hinged on the %s swings to the %s", (hingeSide, swing, expectedEnds) => {
  expect(getOpenLineEnds({ hingeSide, swing })).toEqual([expectedEnds]);
});

test("a double door swings from its middle to both jambs", () => {
  expect(getOpenLineEnds({ doorStyle: "double", width: 1.5 })).toEqual([
    [0.748, 0, 0.035, -0.713],
    [0.752, 0, 1.465, -0.713],
  ]);
});

test("a sliding door's leaves overlap on separate tracks", () => {
  const leaves = getDoorLeaves({ ...DOOR, doorStyle: "sliding", width: 1.6 });

  expect(leaves.map(({ x, y }) => [x, y].flatMap(roundPoint))).toEqual([
    [0.035, 0.83, 0, 0.04],
    [0.77, 1.565, 0.044, 0.084],
  ]);
});

test.each([
  ["left", "front", [0.235, -0.14, 0.635, -0.14]],
  ["right", "back", [1.375, 0.34, 0.975, 0.34]],
])(
  "the arrow of a leaf that slides from the %s lies at the %s",
  (hingeSide, swing, expectedEnds) => {
    const [shaftEnds] = getOpenLineEnds({ doorStyle: "sliding", width: 1.61, hingeSide, swing });

    expect(shaftEnds).toEqual(expectedEnds);
  },
);

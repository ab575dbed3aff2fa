import fc from "fast-check";

import { sampleArc } from "@/geometry/arc-sampling";
import { findSelfIntersection } from "@/geometry/contour-intersection";
import { createRectangle } from "@/geometry/shapes";
import { MOLDING_PROFILE_IDS, MOLDING_PROFILES } from "@/model/building/molding-profiles";
import { getEdges, getSignedVolume, getTriangles } from "@test/mesh-measures";

import { buildMoldingMesh, type MoldingSweep } from "./molding-mesh";

const STRAIGHT_PATH = {
  points: [
    [0, 0],
    [2, 0],
  ],
  closed: false,
} as const;

/** The default profile is 1 m high, so a volume equals the area of a 0.1 m band in plan. */
function buildMolding(overrides: Partial<MoldingSweep> = {}) {
  return buildMoldingMesh({
    profile: createRectangle([0, 0], [0.1, 1]),
    path: { points: createRectangle([0, 0], [4, 3]), closed: true },
    level: 0,
    materialId: "oak",
    gaps: [],
    ...overrides,
  });
}

test("fills the band along either side of a regular polygon at any rotation, less a gap", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 24 }),
      fc.nat(359),
      fc.constantFrom(1, -1),
      (sideCount, angle, winding) => {
        const points = sampleArc([7, -2], [3, 3], [angle, angle + 360 * winding], sideCount);
        const side = 6 * Math.sin(Math.PI / sideCount);

        const mesh = buildMolding({
          path: { points, closed: true },
          gaps: [[side / 2 - 0.1, side / 2 + 0.1]],
        });

        const sideArea = 0.1 * side - winding * 0.01 * Math.tan(Math.PI / sideCount);
        expect(getSignedVolume(mesh)).toBeCloseTo(sideCount * sideArea - 0.02, 6);
      },
    ),
  );
});

test("is watertight along any path with any gaps", () => {
  const coordinate = fc.nat(40).map((value) => value / 10);
  const gap = fc
    .tuple(coordinate, coordinate)
    .map(([start, length]) => [start, start + length / 4 + 0.1] as const);
  const path = fc.record({
    points: fc.array(fc.tuple(coordinate, coordinate), { maxLength: 6 }),
    closed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.record({ path, gaps: fc.array(gap, { maxLength: 3 }) }), (sweep) => {
      const edges = getTriangles(buildMolding(sweep)).flatMap(({ points: [a, b, c] }) => [
        [a, b],
        [b, c],
        [c, a],
      ]);

      const reversedKeys = edges.map(([start, end]) => `${end} ${start}`).sort();
      expect(edges.map(([start, end]) => `${start} ${end}`).sort()).toEqual(reversedKeys);
    }),
  );
});

test("mitres all four corners of a room", () => {
  expect(getSignedVolume(buildMolding())).toBeCloseTo(1.36, 9);
});

test("accepts a clockwise profile", () => {
  expect(getSignedVolume(buildMolding({ profile: createRectangle([0.1, 0], [0, 1]) }))).toBeCloseTo(
    1.36,
    9,
  );
});

test("counts overlapping gaps once", () => {
  expect(
    getSignedVolume(
      buildMolding({
        gaps: [
          [1.5, 3],
          [1, 2],
        ],
      }),
    ),
  ).toBeCloseTo(1.16, 9);
});

test("wraps a gap around the start of a closed path", () => {
  expect(getSignedVolume(buildMolding({ gaps: [[-1, 1]] }))).toBeCloseTo(1.17, 9);
});

test("ends square at a corner when a gap leaves less than the mitre", () => {
  expect(getSignedVolume(buildMolding({ gaps: [[0.02, 1]] }))).toBeCloseTo(1.27, 9);
});

test("is empty when a gap covers the path", () => {
  expect(buildMolding({ gaps: [[0, 14]] }).surfaces).toEqual([]);
});

test("squares off a very sharp outside corner", () => {
  const mesh = buildMolding({
    path: {
      points: [
        [0, 0],
        [2, 0],
        [0, -0.01],
      ],
      closed: false,
    },
  });

  expect(mesh.bounds.max[0]).toBeCloseTo(2.1, 2);
});

test("continues the texture across a mitre", () => {
  const cornerValues = getTriangles(buildMolding()).flatMap(({ points, uvs }) =>
    uvs.filter((_, index) => points[index][0] > 3 && points[index][1] > 2).map(([u]) => u),
  );

  expect(new Set(cornerValues)).toEqual(new Set([7]));
});

test("draws no edge along the curve of an ogee", () => {
  const mesh = buildMolding({
    profile: MOLDING_PROFILES["ogee-cornice"].contour,
    path: STRAIGHT_PATH,
  });

  const lengthwiseEdges = getEdges(mesh).filter(({ start, end }) => start[0] !== end[0]);

  expect(lengthwiseEdges.filter(({ start }) => start[2] > 0.02 && start[2] < 0.1)).toEqual([]);
});

test.each(MOLDING_PROFILE_IDS)("the %s profile does not cross itself", (profileId) => {
  expect(
    findSelfIntersection({ points: MOLDING_PROFILES[profileId].contour, closed: true }),
  ).toBeNull();
});

test("a cornice 100 mm high rises from its level", () => {
  const mesh = buildMolding({
    profile: MOLDING_PROFILES["cove-cornice"].contour,
    level: 2.6,
  });

  expect(mesh.bounds.max[2]).toBeCloseTo(2.7, 9);
});

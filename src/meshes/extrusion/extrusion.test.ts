import fc from "fast-check";

import { projectMesh } from "@/display-list/section/project-mesh";
import { getPositionBounds } from "@/geometry/bounds3";
import { composeMatrix2, transformPoints2 } from "@/geometry/matrix2";
import {
  createAxisScale,
  createRotation,
  createTranslation,
  IDENTITY_MATRIX4,
  multiplyMatrices4,
} from "@/geometry/matrix4";
import { GROUND_PLANE } from "@/geometry/plane";
import { getPolygonArea, getSignedArea } from "@/geometry/polygon";
import { createCircle, createRectangle } from "@/geometry/shapes";
import { roundPoint } from "@/geometry/vector2";
import { WORLD_ORIGIN, X_AXIS, Z_AXIS } from "@/geometry/vector3";
import { getEdges, getMaxTextureStretch, getSignedVolume } from "@test/mesh-measures";
import { parsePoints } from "@test/points";

import { buildExtrusion } from "./extrusion";

const PLASTER = { kind: "material", materialId: "plaster" };
const WALL = {
  profile: { boundary: createRectangle([0, 0], [5, 0.2]), holes: [] },
  height: 3,
  frame: IDENTITY_MATRIX4,
  finish: PLASTER,
};

/** Each is 1 m wide at a height of 1.2 m. */
const OPENING_CONTOURS = {
  door: createRectangle([0, 0], [1, 2.1]),
  window: createRectangle([1, 0.9], [0, 2.1]),
  fullHeight: createRectangle([0, 0], [1, 3]),
  round: createCircle([0.5, 1.2], 0.5),
  archedDoor: [[0, 0], [1, 0], ...createCircle([0.5, 1.8], 0.5).slice(0, 49)],
};

function createCut(kind, start, ringIndex = 0, segmentIndex = 0) {
  return {
    ringIndex,
    segmentIndex,
    contour: transformPoints2(composeMatrix2([start, 0]), OPENING_CONTOURS[kind]),
  };
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

const openingArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(OPENING_CONTOURS)),
  ringIndex: fc.constantFrom(0, 1),
  shiftMillimeters: fc.integer({ min: 0, max: 500 }),
});

/** A 6 × 5 m ring of 0.2 m walls, 4.24 m² in plan, with up to two openings in each wall. */
const wallRingArbitrary = fc
  .record({
    openings: fc.array(openingArbitrary, { minLength: 1, maxLength: 8 }),
    profileAngle: fc.integer({ min: 0, max: 359 }),
    frameAngle: fc.integer({ min: 0, max: 359 }),
    mirrorFactor: fc.constantFrom(1, -1),
    position: fc.constantFrom(WORLD_ORIGIN, [512345.678, 5412345.678, 0]),
  })
  .map(({ openings, profileAngle, frameAngle, mirrorFactor, position }) => {
    const rotateContour = (contour) =>
      transformPoints2(composeMatrix2([0, 0], profileAngle), contour).map(roundPoint);
    return {
      ...WALL,
      profile: {
        boundary: rotateContour(createRectangle([0, 0], [6, 5])),
        holes: [rotateContour(createRectangle([0.2, 0.2], [5.8, 4.8]))],
      },
      frame: [
        createTranslation(position),
        createRotation(WORLD_ORIGIN, Z_AXIS, frameAngle),
        createAxisScale(WORLD_ORIGIN, X_AXIS, mirrorFactor),
      ].reduce(multiplyMatrices4),
      cuts: openings.map(({ kind, ringIndex, shiftMillimeters }, index) =>
        createCut(kind, (index < 4 ? 0.3 : 2.5) + shiftMillimeters / 1000, ringIndex, index % 4),
      ),
    };
  });

test("encloses the gross volume less the openings, at any rotation", () => {
  fc.assert(
    fc.property(wallRingArbitrary, (extrusion) => {
      const openingArea = sumValues(
        extrusion.cuts.map((cut) => Math.abs(getSignedArea(cut.contour))),
      );

      expect(getSignedVolume(buildExtrusion(extrusion))).toBeCloseTo(12.72 - openingArea * 0.2, 5);
    }),
  );
});

test("breaks the plan of a wall ring into one piece per opening", () => {
  fc.assert(
    fc.property(wallRingArbitrary, (extrusion) => {
      const { cutPolygons } = projectMesh(buildExtrusion(extrusion), GROUND_PLANE, 1.2);

      expect(cutPolygons).toHaveLength(extrusion.cuts.length);
      expect(sumValues(cutPolygons.map(getPolygonArea))).toBeCloseTo(
        4.24 - extrusion.cuts.length * 0.2,
        3,
      );
    }),
  );
});

test("keeps the texel density on cut faces and reveals", () => {
  const cuts = [createCut("archedDoor", 1), createCut("window", 3)];

  expect(getMaxTextureStretch(buildExtrusion({ ...WALL, cuts }))).toBeLessThan(0.01);
});

test("draws no edge across the threshold of a door", () => {
  const mesh = buildExtrusion({ ...WALL, cuts: [createCut("door", 2)] });

  const spanningEdges = getEdges(mesh).filter(
    ({ start, end }) => (start[0] - 2.5) * (end[0] - 2.5) < 0,
  );

  expect(spanningEdges.map(({ start }) => start[2]).sort()).toEqual([2.1, 2.1, 3, 3]);
});

test("cuts a door that starts in the inner corner of a mitred wall", () => {
  const boundary = parsePoints("0,0 5,0 5.2,0.2 -0.2,0.2");

  const mesh = buildExtrusion({
    ...WALL,
    profile: { boundary, holes: [] },
    cuts: [createCut("door", 0)],
  });

  expect(getSignedVolume(mesh)).toBeCloseTo(2.7, 9);
});

test("cuts a round opening that touches the floor at one point", () => {
  const cuts = [{ ringIndex: 0, segmentIndex: 0, contour: createCircle([2, 1], 1) }];

  expect(getSignedVolume(buildExtrusion({ ...WALL, cuts }))).toBeCloseTo(2.372, 3);
});

test("closes the section of a door in a wall whose faces are slightly out of parallel", () => {
  const profile = { boundary: parsePoints("0,0 5,0 5,0.22 0,0.2"), holes: [] };
  const mesh = buildExtrusion({ ...WALL, profile, cuts: [createCut("door", 2)] });

  const areas = projectMesh(mesh, GROUND_PLANE, 1.2).cutPolygons.map(getPolygonArea);

  expect(areas).toEqual([expect.closeTo(0.408, 9), expect.closeTo(0.432, 9)]);
});

test("leaves out a cut that does not fit", () => {
  expect(getSignedVolume(buildExtrusion({ ...WALL, cuts: [createCut("door", 4.5)] }))).toBeCloseTo(
    3,
    9,
  );
});

test.each([
  ["plain", []],
  ["cut", [createCut("door", 2)]],
])("gives a %s side face its own finish", (_, cuts) => {
  const finish = { kind: "material", materialId: "brick" };

  const { surfaces } = buildExtrusion({
    ...WALL,
    cuts,
    sideFinishes: [{ ringIndex: 0, segmentIndex: 2, finish }],
  });

  const { positions } = surfaces.find((surface) => surface.finish === finish);
  expect(getPositionBounds(positions)).toEqual({ min: [0, 0.2, 0], max: [5, 0.2, 3] });
});

test("puts faces of one material in one surface", () => {
  const sideFinishes = [{ ringIndex: 0, segmentIndex: 2, finish: { ...PLASTER } }];

  expect(buildExtrusion({ ...WALL, sideFinishes }).surfaces).toHaveLength(1);
});

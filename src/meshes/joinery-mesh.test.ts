import fc from "fast-check";

import { IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import {
  createOpeningContour,
  OPENING_SHAPES,
  type OpeningShape,
} from "@/model/building/opening-shapes";
import { getSignedVolume } from "@test/mesh-measures";

import { buildDoorMesh, buildWindowMesh } from "./joinery-mesh";
import { createShellMesh } from "./mesh-assembly";
import type { ElementMesh } from "./types";

function createJoinery(shape: OpeningShape, width: number, height: number) {
  const contour = createOpeningContour(shape, width, height);
  return {
    contour,
    wallThickness: 0.2,
    materialId: "oak",
    doorStyle: "single",
    hingeSide: "left",
    swing: "front",
  } as const;
}

function filterByMaterial({ surfaces, edges }: ElementMesh, materialId: string) {
  return createShellMesh(
    surfaces.filter(({ finish }) => finish.kind === "material" && finish.materialId === materialId),
    edges,
  );
}

test.each([
  ["door", buildDoorMesh],
  ["double door", (door, matrix) => buildDoorMesh({ ...door, doorStyle: "double" }, matrix)],
  ["sliding door", (door, matrix) => buildDoorMesh({ ...door, doorStyle: "sliding" }, matrix)],
  ["window", buildWindowMesh],
])("a %s of any shape and size is wound outward", (_, buildMesh) => {
  const length = fc.integer({ min: 5, max: 300 }).map((centimeters) => centimeters / 100);
  fc.assert(
    fc.property(fc.constantFrom(...OPENING_SHAPES), length, length, (shape, width, height) => {
      expect(
        getSignedVolume(buildMesh(createJoinery(shape, width, height), IDENTITY_MATRIX4)),
      ).toBeGreaterThan(0);
    }),
    { numRuns: 20 },
  );
});

describe("a door", () => {
  const door = createJoinery("rectangular", 0.9, 2.1);

  test("has an architrave at its sides and head, and nothing below the floor", () => {
    const { min, max } = buildDoorMesh(door, IDENTITY_MATRIX4).bounds;

    expect([min[0], min[1], max[0], max[1]]).toEqual([-0.05, 0, 0.95, 2.15]);
  });

  test.each([
    ["left", 0.69],
    ["right", 0.064],
  ] as const)("hinged on the %s has its handle at the other side", (hingeSide, expectedMinX) => {
    const handles = filterByMaterial(
      buildDoorMesh({ ...door, hingeSide }, IDENTITY_MATRIX4),
      "brass",
    );

    expect(handles.bounds.min[0]).toBeCloseTo(expectedMinX, 6);
  });

  test("that is round has a handle where the leaf narrows", () => {
    const mesh = buildDoorMesh(createJoinery("round", 3, 3), IDENTITY_MATRIX4);

    expect(filterByMaterial(mesh, "brass").surfaces).toHaveLength(1);
  });

  test("that swings to the back hangs at the back face", () => {
    const handles = filterByMaterial(
      buildDoorMesh({ ...door, swing: "back" }, IDENTITY_MATRIX4),
      "brass",
    );

    expect(handles.bounds.min[2]).toBeCloseTo(-0.258, 6);
  });
});

describe("a door of two leaves", () => {
  function getHandleBounds(doorStyle) {
    const door = { ...createJoinery("arched", 1.6, 2.1), doorStyle };
    return filterByMaterial(buildDoorMesh(door, IDENTITY_MATRIX4), "brass").bounds;
  }

  test("that swing has its levers where they meet", () => {
    const { min, max } = getHandleBounds("double");

    expect([min[0], max[0]]).toEqual([expect.closeTo(0.623, 6), expect.closeTo(0.977, 6)]);
  });

  test("that slide has its pulls by the jambs", () => {
    const { min, max } = getHandleBounds("sliding");

    expect([min[0], max[0]]).toEqual([expect.closeTo(0.072, 6), expect.closeTo(1.528, 6)]);
  });

  test("that slide has pulls that project by only 2 mm", () => {
    expect(getHandleBounds("sliding").max[2]).toBeCloseTo(0.002, 6);
  });
});

describe("a window", () => {
  test.each([
    [0.6, 0.46],
    [1.2, 0.955],
  ])("%d m wide has %d m of glass between its frame and mullions", (width, glassWidth) => {
    const mesh = buildWindowMesh(createJoinery("rectangular", width, 1.14), IDENTITY_MATRIX4);

    expect(getSignedVolume(filterByMaterial(mesh, "glass"))).toBeCloseTo(glassWidth * 0.006, 8);
  });

  test("has a sill that projects from the front face", () => {
    expect(
      buildWindowMesh(createJoinery("arched", 1, 1.4), IDENTITY_MATRIX4).bounds.max[2],
    ).toBeCloseTo(0.03, 6);
  });

  test("that is round has no sill", () => {
    expect(
      buildWindowMesh(createJoinery("round", 1, 1), IDENTITY_MATRIX4).bounds.max[2],
    ).toBeCloseTo(-0.065, 6);
  });
});

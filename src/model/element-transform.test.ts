import {
  createAxisScale,
  createRotation,
  createTranslation,
  createUniformScale,
} from "@/geometry/matrix4";
import { WORLD_ORIGIN, X_AXIS, Z_AXIS } from "@/geometry/vector3";
import { buildDimension, buildFill, buildLabel, buildSolid, buildStroke } from "@test/builders";
import { FRONT_PLANE } from "@test/mesh-builders";

import { getDimensionLine } from "./dimension";
import { getElementOrientation, transformElement } from "./element-transform";
import { getRealHeight, setRealHeight } from "./solid";

const QUARTER_TURN = createRotation(WORLD_ORIGIN, Z_AXIS, 90);
const MIRROR_X = createAxisScale(WORLD_ORIGIN, X_AXIS, -1);

test("a quarter turn leaves a stroke's points exact", () => {
  expect(transformElement(buildStroke(), QUARTER_TURN).points.flat()).toEqual([
    0, 0, 0, 4, -3, 4, -3, 0,
  ]);
});

test("lifting a stroke moves its plane", () => {
  expect(transformElement(buildStroke(), createTranslation([0, 0, 3])).plane.origin).toEqual([
    0, 0, 3,
  ]);
});

test("turning an elevation stroke about Z turns its plane", () => {
  expect(transformElement(buildStroke({ plane: FRONT_PLANE }), QUARTER_TURN).plane.normal).toEqual([
    1, 0, 0,
  ]);
});

test("a mirrored elevation stroke keeps facing the same way", () => {
  expect(transformElement(buildStroke({ plane: FRONT_PLANE }), MIRROR_X).plane.normal).toEqual([
    0, -1, 0,
  ]);
});

test("refuses to tilt a stroke", () => {
  expect(() => transformElement(buildStroke(), createRotation(WORLD_ORIGIN, X_AXIS, 30))).toThrow(
    "plane-tilted",
  );
});

test("a fill's pattern turns with it", () => {
  expect(transformElement(buildFill({ rotation: 15 }), QUARTER_TURN).rotation).toBe(105);
});

test("a mirrored dimension line stays on its side", () => {
  expect(getDimensionLine(transformElement(buildDimension(), MIRROR_X)).end).toEqual([-4, -0.4]);
});

test("a horizontal dimension becomes vertical after a quarter turn", () => {
  expect(
    transformElement(buildDimension({ orientation: "horizontal" }), QUARTER_TURN).orientation,
  ).toBe("vertical");
});

test("a mirrored label stays upright", () => {
  expect(transformElement(buildLabel(), MIRROR_X).rotation).toBe(0);
});

test("a solid's real height includes its scale", () => {
  expect(getRealHeight(transformElement(buildSolid(), createUniformScale(WORLD_ORIGIN, 2)))).toBe(
    5.6,
  );
});

test("a typed height is the real height of a scaled solid", () => {
  const solid = transformElement(buildSolid(), createUniformScale(WORLD_ORIGIN, 2));

  expect(setRealHeight(solid, 3).height).toBe(1.5);
});

test("refuses a scale that makes a solid higher than 1,000 m", () => {
  expect(() => transformElement(buildSolid(), createUniformScale(WORLD_ORIGIN, 400))).toThrow(
    "height-out-of-range",
  );
});

test("a stroke's rotation is the direction of its first segment", () => {
  expect(getElementOrientation(transformElement(buildStroke(), QUARTER_TURN)).rotation).toBe(90);
});

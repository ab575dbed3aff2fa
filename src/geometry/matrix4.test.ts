import fc from "fast-check";

import {
  createAxisScale,
  createRotation,
  invertMatrix4,
  multiplyMatrices4,
  transformPoint3,
} from "./matrix4";
import { getDistance3, roundPoint3, X_AXIS, Z_AXIS } from "./vector3";

test("rotates counter-clockwise about a pivot", () => {
  expect(roundPoint3(transformPoint3(createRotation([1, 1, 0], Z_AXIS, 90), [2, 1, 5]))).toEqual([
    1, 2, 5,
  ]);
});

test("mirrors about a pivot", () => {
  expect(transformPoint3(createAxisScale([1, 0, 0], X_AXIS, -1), [3, 2, 1])).toEqual([-1, 2, 1]);
});

test("the inverse undoes a transform", () => {
  const points = fc.tuple(fc.integer({ min: -50, max: 50 }), fc.nat(50), fc.nat(50));
  fc.assert(
    fc.property(
      points,
      points,
      fc.nat(360),
      fc.constantFrom(-2, 0.5, 3),
      (pivot, point, angle, factor) => {
        const matrix = multiplyMatrices4(
          createAxisScale(pivot, Z_AXIS, factor),
          createRotation(pivot, X_AXIS, angle),
        );
        const restoredPoint = transformPoint3(
          invertMatrix4(matrix),
          transformPoint3(matrix, point),
        );
        expect(getDistance3(restoredPoint, point)).toBeLessThan(1e-9);
      },
    ),
  );
});

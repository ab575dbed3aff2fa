import fc from "fast-check";

import { getBounds3 } from "./bounds3";
import { BoxTree, createBox } from "./box-tree";
import {
  getCrossProduct3,
  getDotProduct3,
  getLength3,
  normalizeVector3,
  subtractVectors3,
} from "./vector3";

function createPointTree(points) {
  const tree = new BoxTree();
  tree.addBoxes(points.map((point) => createBox(point, getBounds3([point]))));
  return tree;
}

function isPointInCone(point, { origin, direction, radius, slope }) {
  const offset = subtractVectors3(point, origin);
  const distance = getDotProduct3(offset, direction);
  return (
    distance >= 0 &&
    getLength3(getCrossProduct3(offset, direction)) <= radius + slope * distance + 1e-9
  );
}

test("finds every point inside a cone", () => {
  const coordinate = fc.integer({ min: -60, max: 60 });
  const point = fc.tuple(coordinate, coordinate, fc.integer({ min: 0, max: 6 }));
  const points = fc.uniqueArray(point, { minLength: 40, selector: String });
  const shape = fc.record({ radius: fc.constantFrom(0, 3), slope: fc.constantFrom(0, 0.02, 0.3) });
  fc.assert(
    fc.property(points, shape, ([origin, ...others], { radius, slope }) => {
      const direction = normalizeVector3(subtractVectors3(others[0], origin));
      const cone = { origin, direction, radius, slope };

      expect(createPointTree(others).findItems(cone)).toEqual(
        expect.arrayContaining(others.filter((other) => isPointInCone(other, cone))),
      );
    }),
  );
});

test("leaves out what lies beside a ray, above it or behind it", () => {
  const tree = createPointTree([
    [50, 50, 0],
    [50, 49, 0],
    [50, 50, 1],
    [-5, -5, 0],
  ]);

  expect(tree.findItems({ origin: [0, 0, 0], direction: normalizeVector3([1, 1, 0]) })).toEqual([
    [50, 50, 0],
  ]);
});

test("shrinks its bounds when a box is removed", () => {
  const tree = createPointTree([
    [0, 0, 0],
    [1, 2, 3],
  ]);
  const largeBox = createBox("large", { min: [-9, -9, 0], max: [9, 9, 9] });
  tree.addBoxes([largeBox]);

  tree.removeBox(largeBox);

  expect(tree.getBounds()).toEqual({ min: [0, 0, 0], max: [1, 2, 3] });
});

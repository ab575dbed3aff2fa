import fc from "fast-check";

import { SequenceIndex } from "./sequence-index";

const rectangleArbitrary = fc
  .tuple(fc.nat(100), fc.nat(100), fc.nat(30), fc.nat(30))
  .map(([x, y, width, height]) => [x, y, x + width, y + height]);

test("finds the same items as a linear scan", () => {
  const itemsArbitrary = fc.array(rectangleArbitrary, { minLength: 1, size: "large" });

  fc.assert(
    fc.property(itemsArbitrary, rectangleArbitrary, (items, [minX, minY, maxX, maxY]) => {
      const index = new SequenceIndex(Float64Array.from(items.flat()));
      const expectedIndices = items.flatMap((item, itemIndex) =>
        item[0] <= maxX && item[1] <= maxY && item[2] >= minX && item[3] >= minY ? [itemIndex] : [],
      );

      expect(Array.from(index.findItems({ minX, minY, maxX, maxY }).sort())).toEqual(
        expectedIndices,
      );
    }),
  );
});

test("leaves out the items that the filter rejects", () => {
  const index = new SequenceIndex(Float64Array.of(0, 0, 1, 1, 1, 0, 2, 1));

  expect(index.search(0, 0, 2, 1, (itemIndex) => itemIndex !== 0)).toEqual([1]);
});

test("has the bounds of all its items", () => {
  const index = new SequenceIndex(Float64Array.of(0, 2, 1, 3, 500, -4, 501, -3));

  expect(index).toMatchObject({ minX: 0, minY: -4, maxX: 501, maxY: 3 });
});

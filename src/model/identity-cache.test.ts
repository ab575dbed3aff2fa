import fc from "fast-check";

import { diffByIdentity, diffCollections, memoizeByIdentity } from "./identity-cache";

test("returns the cached value for identical arguments", () => {
  const build = memoizeByIdentity((key, dependency) => ({ key, dependency }));
  const key = {};

  expect(build(key, 1)).toBe(build(key, 1));
});

test("rebuilds the value when a dependency changes", () => {
  const build = memoizeByIdentity((_key, dependency) => dependency * 2);
  const key = {};
  build(key, 1);

  expect(build(key, 2)).toBe(4);
});

test("the difference of two lists equals their set difference", () => {
  const lists = fc.uniqueArray(fc.nat(12));
  fc.assert(
    fc.property(lists, lists, (previous, next) => {
      expect(diffByIdentity(previous, next)).toEqual({
        removed: previous.filter((item) => !next.includes(item)),
        added: next.filter((item) => !previous.includes(item)),
      });
    }),
  );
});

test("the difference of collections includes a list that only one side has", () => {
  expect(diffCollections([[1, 2]], [[2, 3], [4]])).toEqual({ removed: [1], added: [3, 4] });
});

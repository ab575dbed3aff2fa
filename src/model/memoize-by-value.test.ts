import { memoizeByValue } from "./memoize-by-value";

test("returns one result for arguments of equal value", () => {
  const copySize = memoizeByValue((size: object) => ({ ...size }));

  expect(copySize({ width: 1 })).toBe(copySize({ width: 1 }));
});

test("evicts a result after 256 others", () => {
  const wrapNumber = memoizeByValue((value: number) => ({ value }));
  const first = wrapNumber(0);

  for (let value = 1; value <= 256; value++) wrapNumber(value);

  expect(wrapNumber(0)).not.toBe(first);
});

test("keeps no more results than maxEntryCount", () => {
  const createResult = memoizeByValue((value) => ({ value }), 1);
  const result = createResult("a");

  createResult("b");

  expect(createResult("a")).not.toBe(result);
});

import fc from "fast-check";

/** The environment variable FUZZ_CASE_COUNT replaces `defaultCount` for a long run. */
export function getFuzzCaseCount(defaultCount: number): number {
  return Number(process.env.FUZZ_CASE_COUNT ?? defaultCount);
}

/** Generates copies of `items` with one to four of them replaced. */
export function createMutationArbitrary<Item>(
  items: readonly Item[],
  replacement: fc.Arbitrary<Item>,
) {
  const mutation = fc.tuple(fc.noBias(fc.nat(items.length - 1)), replacement);
  return fc.array(mutation, { minLength: 1, maxLength: 4 }).map((mutations) => {
    const mutatedItems = [...items];
    for (const [index, item] of mutations) mutatedItems[index] = item;
    return mutatedItems;
  });
}

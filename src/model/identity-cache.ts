interface MemoizedFunction<Key, Dependencies extends unknown[], Value> {
  (key: Key, ...dependencies: Dependencies): Value;
  /** Releases the result for a `key` that stays alive. */
  evictKey(key: Key): void;
}

/**
 * Caches the result of `build` for as long as its first argument lives, and rebuilds it when the
 * identity of any other argument changes.
 */
export function memoizeByIdentity<Key extends object, Dependencies extends unknown[], Value>(
  build: (key: Key, ...dependencies: Dependencies) => Value,
): MemoizedFunction<Key, Dependencies, Value> {
  const entries = new WeakMap<Key, { dependencies: Dependencies; value: Value }>();
  const getValue = (key: Key, ...dependencies: Dependencies) => {
    const entry = entries.get(key);
    if (entry && areItemsIdentical(entry.dependencies, dependencies)) return entry.value;
    const value = build(key, ...dependencies);
    entries.set(key, { dependencies, value });
    return value;
  };
  return Object.assign(getValue, { evictKey: (key: Key) => entries.delete(key) });
}

export function areItemsIdentical(a: readonly unknown[], b: readonly unknown[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) return false;
  }
  return true;
}

export interface Difference<Item> {
  readonly removed: Item[];
  readonly added: Item[];
}

/** Compares by identity. Items that keep their index from either end cost one comparison each. */
export function diffByIdentity<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): Difference<Item> {
  if (previous === next) return { removed: [], added: [] };
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (previousEnd > 0 && nextEnd > 0 && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd--;
    nextEnd--;
  }
  const removed = new Set<Item>();
  const candidates: Item[] = [];
  for (let index = 0, end = Math.max(previousEnd, nextEnd); index < end; index++) {
    if (previous[index] === next[index]) continue;
    if (index < previousEnd) removed.add(previous[index]);
    if (index < nextEnd) candidates.push(next[index]);
  }
  const added = candidates.filter((item) => !removed.delete(item));
  return { removed: Array.from(removed), added };
}

/** Compares the lists that have the same index. One that keeps its identity costs nothing. */
export function diffCollections<Item>(
  previous: readonly (readonly Item[])[],
  next: readonly (readonly Item[])[],
): Difference<Item> {
  const length = Math.max(previous.length, next.length);
  const differences = Array.from({ length }, (_, index) =>
    diffByIdentity(previous[index] ?? [], next[index] ?? []),
  );
  return {
    removed: differences.flatMap(({ removed }) => removed),
    added: differences.flatMap(({ added }) => added),
  };
}

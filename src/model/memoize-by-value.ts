const MAX_ENTRY_COUNT = 256;

/** Caches the most recently used results of `compute` by the JSON text of its arguments. */
export function memoizeByValue<Arguments extends unknown[], Result extends object>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    const result = results.get(key) ?? compute(...args);
    results.delete(key);
    results.set(key, result);
    if (results.size > MAX_ENTRY_COUNT) {
      const [oldestKey] = results.keys();
      results.delete(oldestKey);
    }
    return result;
  };
}

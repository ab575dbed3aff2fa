const DEFAULT_MAX_ENTRY_COUNT = 256;

/** Caches the most recently used results of `compute` by the JSON text of its arguments. */
export function memoizeByValue<Arguments extends unknown[], Result extends object>(
  compute: (...args: Arguments) => Result,
  maxEntryCount = DEFAULT_MAX_ENTRY_COUNT,
): (...args: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    const result = results.get(key) ?? compute(...args);
    results.delete(key);
    results.set(key, result);
    if (results.size > maxEntryCount) {
      const [oldestKey] = results.keys();
      results.delete(oldestKey);
    }
    return result;
  };
}

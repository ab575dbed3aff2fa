import type { KeyValueStore } from "@/services/services";

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => values.get(key) ?? null,
    setString: (key, value) => void values.set(key, value),
    deleteKey: (key) => void values.delete(key),
  };
}

import { MMKVLoader } from "react-native-mmkv-storage";

import type { KeyValueStore } from "../services";

export function createKeyValueStore(): KeyValueStore {
  const storage = new MMKVLoader().initialize();
  return {
    getString: (key) => storage.getString(key) ?? null,
    setString: (key, value) => void storage.setString(key, value),
    deleteKey: (key) => void storage.removeItem(key),
  };
}

import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { BACKGROUNDS } from "@/model/schemas/project";
import { PROJECT_UNITS } from "@/model/units";
import type { KeyValueStore } from "@/services/services";

/** In points. */
export const MIN_SNAP_TOLERANCE = 4;
export const MAX_SNAP_TOLERANCE = 28;

const SETTINGS_KEY = "settings";

/** A missing or invalid entry takes its default and leaves the others as they are. */
const settingsSchema = z.object({
  defaultUnit: z.enum(PROJECT_UNITS).catch("m"),
  background: z.enum(BACKGROUNDS).catch("light"),
  snapTolerance: z.number().min(MIN_SNAP_TOLERANCE).max(MAX_SNAP_TOLERANCE).catch(12),
  /** Null follows the device. */
  language: z.string().nullable().catch(null),
  /** Null until the first stylus touch has offered the choice. */
  isStylusOnly: z.boolean().nullable().catch(null),
  hasOfferedGuide: z.boolean().catch(false),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type SettingsStore = StoreApi<Settings>;

function readSettings(keyValueStore: KeyValueStore): Settings {
  try {
    return settingsSchema.parse(JSON.parse(keyValueStore.getString(SETTINGS_KEY) ?? "{}"));
  } catch {
    return settingsSchema.parse({});
  }
}

/** Every `setState` on the returned store is written to `keyValueStore`. */
export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const store = createStore<Settings>(() => readSettings(keyValueStore));
  store.subscribe((settings) => keyValueStore.setString(SETTINGS_KEY, JSON.stringify(settings)));
  return store;
}

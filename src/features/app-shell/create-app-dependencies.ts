import { createPersistence } from "@/persistence/persistence";
import type { Services } from "@/services/services";
import { createSettingsStore } from "@/store/settings-store";

import type { AppDependencies } from "./app-context";

/** Call once per launch. */
export function createAppDependencies(services: Services): AppDependencies {
  return {
    services,
    settingsStore: createSettingsStore(services.keyValueStore),
    ...createPersistence(services),
  };
}

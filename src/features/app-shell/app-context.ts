import { createContext, use } from "react";
import { useStore } from "zustand";

import type { Persistence } from "@/persistence/persistence";
import type { Services } from "@/services/services";
import type { Settings, SettingsStore } from "@/store/settings-store";

export interface AppDependencies extends Persistence {
  readonly services: Services;
  readonly settingsStore: SettingsStore;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useApp(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error("useApp was called outside an AppContext provider");
  return dependencies;
}

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useApp().settingsStore, selectValue);
}

import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";

import { AppContext } from "@/features/app-shell/app-context";
import { createAppDependencies } from "@/features/app-shell/create-app-dependencies";

import { createFakeServices } from "./fakes/fake-services";

/** Launches the app's real routes on fake services, and turns on Jest's fake timers. */
export function renderApp({ services = createFakeServices(), initialUrl = "/" } = {}) {
  const dependencies = createAppDependencies(services);

  function AppProvider({ children }: PropsWithChildren) {
    return <AppContext value={dependencies}>{children}</AppContext>;
  }

  const view = renderRouter("src/app", { initialUrl, wrapper: AppProvider });
  return Object.assign(view, dependencies, { services });
}

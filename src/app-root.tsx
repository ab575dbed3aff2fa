import { ExpoRoot } from "expo-router";
import { useState } from "react";

import { AppContext } from "@/features/app-shell/app-context";
import { createAppDependencies } from "@/features/app-shell/create-app-dependencies";
import type { Services } from "@/services/services";

const routeContext = require.context("./app", true, /\.tsx?$/);

export function AppRoot({ services }: { services: Services }) {
  const [dependencies] = useState(() => createAppDependencies(services));
  return (
    <AppContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppContext>
  );
}

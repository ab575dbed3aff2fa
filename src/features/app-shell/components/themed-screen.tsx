import type { ReactNode } from "react";

import { Screen } from "@/components/screen";

import { useSettings } from "../app-context";

/** A `Screen` in the background that Settings holds. */
export function ThemedScreen({ children }: { children: ReactNode }) {
  const background = useSettings((settings) => settings.background);
  return <Screen colorScheme={background}>{children}</Screen>;
}

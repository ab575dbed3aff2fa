import { createContext, use } from "react";

import { COLORS, type Colors, type ColorScheme } from "@/constants/colors";

const ColorSchemeContext = createContext<ColorScheme>("light");

export const ColorSchemeProvider = ColorSchemeContext.Provider;

export function useColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}

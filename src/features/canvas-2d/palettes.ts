import { useColorScheme } from "@/components/color-scheme";
import { COLORS, type ColorScheme } from "@/constants/colors";
import type { Palette } from "@/display-list/picture/types";

function createPalettes(
  paperToken: "canvasBackground" | "renderBackground",
): Record<ColorScheme, Palette> {
  const createPalette = (scheme: ColorScheme) => {
    const colors = COLORS[scheme];
    return { ink: colors.foreground, muted: colors.mutedForeground, paper: colors[paperToken] };
  };
  return { light: createPalette("light"), dark: createPalette("dark") };
}

export const CANVAS_PALETTES = createPalettes("canvasBackground");
export const RENDER_PALETTES = createPalettes("renderBackground");

export function useCanvasPalette(): Palette {
  return CANVAS_PALETTES[useColorScheme()];
}

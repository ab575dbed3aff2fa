import type { ViewStyle } from "react-native";

import { SHADOWS } from "@/constants/layout";

import { useColors } from "./color-scheme";

/** The background, outline and shadow of a surface that floats over other content. */
export function useFloatingStyle(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.surfaceBackground,
    boxShadow: `0px 0px 0px 1px ${colors.surfaceBorder}, ${SHADOWS.floating}`,
  };
}

import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";

import { SHADOWS, SHEET_RADIUS } from "@/constants/layout";

import { useColors } from "./color-scheme";
import { useSheetFrame } from "./use-sheet-frame";

/** Replaces the library's background, which screen readers announce as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { surfaceBackground: backgroundColor, surfaceBorder } = useColors();
  const { placement } = useSheetFrame();
  const boxShadow = `0px 0px 0px 1px ${surfaceBorder}, ${SHADOWS.sheet}`;
  return <View style={[style, styles[placement], { backgroundColor, boxShadow }]} />;
}

const styles = StyleSheet.create({
  bottom: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  // Fills the gap between a sheet of the maximum height and the top of its frame.
  docked: { top: -SHEET_RADIUS },
  floating: { borderRadius: SHEET_RADIUS },
});

import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useColors } from "./color-scheme";

/** Fills its parent with the graphite gradient of an active control. */
export function ActiveGradient({ borderRadius }: { borderRadius: number }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={colors.activeGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}

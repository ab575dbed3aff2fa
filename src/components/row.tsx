import { StyleSheet, View, type ViewProps } from "react-native";

/** Lays its children out side by side, 8 points apart. */
export function Row({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

/** Takes up the free width of a `Row`. */
export function Spacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  spacer: { flex: 1, pointerEvents: "none" },
});

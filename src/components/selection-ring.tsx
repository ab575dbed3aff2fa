import { StyleSheet, View } from "react-native";

import { useColors } from "./color-scheme";

const RING_OFFSET = 4;

/** Outlines its parent, a selected swatch whose corner radius is `borderRadius`. */
export function SelectionRing({ borderRadius }: { borderRadius: number }) {
  const borderColor = useColors().selectionOutline;
  return <View style={[styles.ring, { borderColor, borderRadius: borderRadius + RING_OFFSET }]} />;
}

const styles = StyleSheet.create({
  ring: { position: "absolute", inset: -RING_OFFSET, borderWidth: 2, pointerEvents: "none" },
});

import { Pressable, type PressableProps, StyleSheet } from "react-native";

/** Fills its parent, and keeps touches from whatever lies beneath it. */
export function Backdrop(props: Omit<PressableProps, "style">) {
  return <Pressable accessible={false} focusable={false} style={styles.backdrop} {...props} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler's hit test passes through a view whose background has an alpha of 0.
  backdrop: { position: "absolute", inset: 0, backgroundColor: "#00000001" },
});

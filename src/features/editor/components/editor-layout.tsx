import { StyleSheet, View } from "react-native";

import { Inspector } from "@/features/inspector/components/inspector";

import { CanvasControls } from "./canvas-controls";
import { EditorCanvas } from "./editor-canvas";
import { useRefusalToasts } from "../hooks/use-refusal-toasts";
import { EditorTopBar } from "./top-bar/editor-top-bar";

/** The canvas fills the window and never resizes. Everything else lies over it. */
export function EditorLayout() {
  useRefusalToasts();
  return (
    <>
      <EditorCanvas />
      <View style={styles.overlay}>
        <EditorTopBar />
        <CanvasControls />
      </View>
      <Inspector />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
});

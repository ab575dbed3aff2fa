import { StyleSheet, View } from "react-native";

import { Inspector } from "@/features/inspector/components/inspector";
import { RenderControls } from "@/features/render/components/render-controls";
import { useRenderState } from "@/features/render/hooks/use-render-state";

import { CanvasControls } from "./canvas-controls";
import { EditorCanvas } from "./editor-canvas";
import { useRefusalToasts } from "../hooks/use-refusal-toasts";
import { EditorTopBar } from "./top-bar/editor-top-bar";

function EditingControls() {
  return (
    <>
      <View style={styles.overlay}>
        <EditorTopBar />
        <CanvasControls />
      </View>
      <Inspector />
    </>
  );
}

/** The canvas fills the window and never resizes. Everything else lies over it. */
export function EditorLayout() {
  const isRendering = useRenderState((state) => state.isActive);
  useRefusalToasts();
  return (
    <>
      <EditorCanvas />
      {isRendering ? <RenderControls /> : <EditingControls />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
});

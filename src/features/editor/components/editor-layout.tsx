import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { Inspector } from "@/features/inspector/components/inspector";
import { RenderControls } from "@/features/render/components/render-controls";
import { useRenderState } from "@/features/render/hooks/use-render-state";

import { useEditor } from "../editor-context";
import { CanvasControls } from "./canvas-controls";
import { EditorCanvas } from "./editor-canvas";
import { useRefusalToasts } from "../hooks/use-refusal-toasts";
import { EditorTopBar } from "./top-bar/editor-top-bar";

function EditingControls() {
  return (
    <>
      <EditorTopBar />
      <CanvasControls />
      <Inspector />
    </>
  );
}

/** The canvas fills the window and never resizes. Everything else lies over it. */
export function EditorLayout() {
  const isRendering = useRenderState((state) => state.isActive);
  const { touchRouter } = useEditor();
  useRefusalToasts();

  /** On Android, gesture-handler also gives the canvas a touch in a control's `hitSlop`. */
  function cancelCanvasTouch({ nativeEvent }: GestureResponderEvent) {
    touchRouter.cancelTouchesAt({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  }

  return (
    <>
      <EditorCanvas />
      <View onTouchStart={cancelCanvasTouch} style={styles.overlay}>
        {isRendering ? <RenderControls /> : <EditingControls />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
});

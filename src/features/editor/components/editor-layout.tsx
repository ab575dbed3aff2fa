import { useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { SceneFailureView } from "@/features/canvas-3d/components/scene-failure-view";
import { Inspector } from "@/features/inspector/components/inspector";
import { RenderControls } from "@/features/render/components/render-controls";

import { useEditor, useRenderState, useViewState } from "../editor-context";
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
  const isPerspective = useViewState((state) => state.viewMode === "perspective");
  const { touchRouter, saveNow } = useEditor();
  const [hasSceneFailed, setHasSceneFailed] = useState(false);
  useRefusalToasts();

  /** On Android, gesture-handler also gives the canvas a touch in a control's `hitSlop`. */
  function cancelCanvasTouch({ nativeEvent }: GestureResponderEvent) {
    touchRouter.cancelTouchesAt({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  }

  function handleSceneError() {
    void saveNow();
    setHasSceneFailed(true);
  }

  function renderControls() {
    if (hasSceneFailed && (isPerspective || isRendering)) {
      return (
        <>
          <EditorTopBar />
          <SceneFailureView onRetry={() => setHasSceneFailed(false)} />
        </>
      );
    }
    return isRendering ? <RenderControls /> : <EditingControls />;
  }

  return (
    <>
      <EditorCanvas hasSceneFailed={hasSceneFailed} onSceneError={handleSceneError} />
      <View onTouchStart={cancelCanvasTouch} style={styles.overlay}>
        {renderControls()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
});

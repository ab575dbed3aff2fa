import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useColors } from "@/components/color-scheme";
import { ErrorBoundary } from "@/components/error-boundary";
import { DraftOverlay } from "@/features/canvas-2d/components/draft-overlay";
import { DrawingCanvas } from "@/features/canvas-2d/components/drawing-canvas";
import { AnnotationOverlay } from "@/features/canvas-3d/components/annotation-overlay";
import { SceneCanvas } from "@/features/canvas-3d/components/scene-canvas";
import { LightMarkers } from "@/features/render/components/light-markers";
import { SurfaceMarker } from "@/features/render/components/surface-marker";

import { useEditor, useRenderState, useViewState } from "../editor-context";
import { useCanvasGesture } from "../hooks/use-canvas-gesture";

function DrawingOverlays() {
  const viewMode = useViewState((state) => state.viewMode);
  const hasSize = useViewState((state) => state.canvasSize.width > 0);
  return (
    <>
      {viewMode === "perspective" ? (
        <AnnotationOverlay />
      ) : (
        hasSize && <DrawingCanvas key={viewMode} viewMode={viewMode} />
      )}
      <DraftOverlay />
    </>
  );
}

interface EditorCanvasProps {
  hasSceneFailed: boolean;
  onSceneError: () => void;
}

/** The drawing surface: the GL canvas, the SVG canvas over it, and the draft over both. */
export function EditorCanvas({ hasSceneFailed, onSceneError }: EditorCanvasProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { viewController } = useEditor();
  const isRendering = useRenderState((state) => state.isActive);
  const hasLightMarkers = useRenderState((state) => state.panel === "lights");
  const pickedPoint = useRenderState((state) => state.pickedSurface?.point);
  const gesture = useCanvasGesture();

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="canvas"
        accessible
        aria-label={t("editor.canvas")}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewController.setCanvasSize({ width: layout.width, height: layout.height })
        }
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvasBackground }]}
      >
        <View style={styles.content}>
          {!hasSceneFailed && (
            <ErrorBoundary onError={onSceneError}>
              <SceneCanvas />
            </ErrorBoundary>
          )}
          {!isRendering && <DrawingOverlays />}
          {isRendering && hasLightMarkers && <LightMarkers />}
          {pickedPoint && <SurfaceMarker point={pickedPoint} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: "hidden", pointerEvents: "none" },
});

import { Canvas } from "@react-three/fiber/native";
import { useIsFocused } from "expo-router";
import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useApp } from "@/features/app-shell/app-context";
import { useEditor } from "@/features/editor/editor-context";
import { useIsAppActive } from "@/features/editor/hooks/use-is-app-active";

import { useSceneCaptureRef } from "../scene-capture";
import { SceneRenderer } from "./scene-renderer";

const RENDERER_OPTIONS = { localClippingEnabled: true };

/** The app's one GL canvas. It stays mounted under the SVG canvas, so it can be captured from any view. */
export const SceneCanvas = memo(function SceneCanvas() {
  const editor = useEditor();
  const { services } = useApp();
  const viewRef = useRef<View>(null);
  const captureRef = useSceneCaptureRef();
  // On iOS, a GL call made while the app is inactive suspends the JavaScript thread.
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Canvas
        flat
        gl={RENDERER_OPTIONS}
        shadows="percentage"
        frameloop={isAppActive && isFocused ? "demand" : "never"}
      >
        <SceneRenderer
          editor={editor}
          services={services}
          viewRef={viewRef}
          captureRef={captureRef}
        />
      </Canvas>
    </View>
  );
});

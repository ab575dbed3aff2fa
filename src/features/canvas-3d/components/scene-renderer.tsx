import { useFrame, useThree } from "@react-three/fiber/native";
import { type RefObject, useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import type { View } from "react-native";
import { SRGBColorSpace, WebGLRenderTarget } from "three";

import type { Size } from "@/geometry/types";
import { ProjectScene, type SceneState } from "@/scene/project-scene";
import type { Services } from "@/services/services";
import { createTaskQueue } from "@/services/task-queue";
import type { EditorSession } from "@/store/editor-session";

import type { SceneCapture } from "../scene-capture";
import { getLiveSceneState } from "../scene-states";

interface SceneRendererProps {
  editor: EditorSession;
  services: Services;
  viewRef: RefObject<View | null>;
  captureRef: RefObject<SceneCapture | null>;
}

/** A priority above 0 tells react-three-fiber that the frame callback renders the frame. */
const RENDER_PRIORITY = 1;

/**
 * expo-gl resizes its buffers after the layout event. iOS then discards the frame, and Android draws
 * one more frame at the old size.
 */
const RESIZE_REDRAW_DELAY_MS = 250;
const RESIZE_FRAME_COUNT = 2;

/** Draws a frame whenever the stores change what the GL canvas shows. */
export function SceneRenderer({ editor, services, viewRef, captureRef }: SceneRendererProps) {
  const renderer = useThree((state) => state.gl);
  const invalidate = useThree((state) => state.invalidate);
  const frameloop = useThree((state) => state.frameloop);
  const size = useThree((state) => state.size);
  const getRootState = useThree((state) => state.get);
  const [initialSize] = useState(size);
  const isCapturing = useRef(false);
  const [enqueueTask] = useState(createTaskQueue);
  // An error that escapes a frame callback closes a release build, so the error boundary gets it.
  const [frameError, setFrameError] = useState<unknown>(null);
  if (frameError) throw frameError;

  const projectScene = useMemo(
    () =>
      new ProjectScene({
        readTextureBytes: editor.readFile,
        textureSource: services.textureSource,
        onTextureLoad: invalidate,
      }),
    [editor, services, invalidate],
  );
  useEffect(() => () => projectScene.dispose(), [projectScene]);

  useEffect(() => {
    invalidate();
    const subscriptions = [
      editor.documentStore.subscribe(() => invalidate()),
      editor.viewStore.subscribe(() => invalidate()),
      editor.renderStore.subscribe(() => invalidate()),
      editor.toolStore.subscribe(() => invalidate()),
      editor.feedbackStore.subscribe(({ draft }, { draft: previousDraft }) => {
        if (draft.previewElements || previousDraft.previewElements) invalidate();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [editor, invalidate, frameloop]);

  useEffect(() => {
    if (size === initialSize) return;
    const timeout = setTimeout(() => invalidate(RESIZE_FRAME_COUNT), RESIZE_REDRAW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [invalidate, size, initialSize]);

  function renderState(state: SceneState) {
    projectScene.update(state);
    renderer.render(projectScene.scene, projectScene.camera);
  }

  useFrame(() => {
    try {
      const state = isCapturing.current ? null : getLiveSceneState(editor);
      if (state) renderState(state);
    } catch (error) {
      setFrameError(error);
    }
  }, RENDER_PRIORITY);

  /** Suspends live frames while the textures of `state` load and `captureImage` runs. */
  async function runCapture(state: SceneState, captureImage: () => Promise<string>) {
    isCapturing.current = true;
    try {
      projectScene.update(state);
      await projectScene.materialCache.waitForTextures();
      // On iOS, a GL call made while the app is inactive suspends the JavaScript thread.
      if (getRootState().frameloop === "never")
        throw new Error("Cannot capture while frameloop is never");
      return await captureImage();
    } finally {
      isCapturing.current = false;
      invalidate();
    }
  }

  function captureCanvas(state: SceneState) {
    if (!viewRef.current) throw new Error("capturePng was called while the canvas is unmounted");
    return services.viewCapture.capturePng(viewRef.current, () => renderState(state), renderer);
  }

  async function renderOffscreen(state: SceneState, { width, height }: Size) {
    const { maxTextureSize } = renderer.capabilities;
    if (Math.max(width, height) > maxTextureSize) {
      throw new Error(`${width} × ${height} pixels exceed maxTextureSize ${maxTextureSize}`);
    }
    const target = new WebGLRenderTarget(width, height, { colorSpace: SRGBColorSpace });
    try {
      renderer.setRenderTarget(target);
      renderState(state);
      return await services.viewCapture.captureRenderTarget(renderer, target);
    } finally {
      renderer.setRenderTarget(null);
      target.dispose();
    }
  }

  useImperativeHandle(captureRef, () => ({
    capturePng: (state) => enqueueTask(() => runCapture(state, () => captureCanvas(state))),
    renderPng: (state, pixelSize) =>
      enqueueTask(() => runCapture(state, () => renderOffscreen(state, pixelSize))),
  }));

  return null;
}

import { useFrame, useThree } from "@react-three/fiber/native";
import { type RefObject, useEffect, useImperativeHandle, useMemo, useRef } from "react";
import type { View } from "react-native";

import { ProjectScene, type SceneState } from "@/scene/project-scene";
import type { Services } from "@/services/services";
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

/** Draws a frame whenever the stores change what the GL canvas shows. It holds no state of its own. */
export function SceneRenderer({ editor, services, viewRef, captureRef }: SceneRendererProps) {
  const renderer = useThree((state) => state.gl);
  const invalidate = useThree((state) => state.invalidate);
  const frameloop = useThree((state) => state.frameloop);
  const isCapturing = useRef(false);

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
      editor.feedbackStore.subscribe(({ draft }, { draft: previousDraft }) => {
        if (draft.previewElements || previousDraft.previewElements) invalidate();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [editor, invalidate, frameloop]);

  function renderState(state: SceneState) {
    projectScene.update(state);
    renderer.render(projectScene.scene, projectScene.camera);
  }

  useFrame(() => {
    const state = isCapturing.current ? null : getLiveSceneState(editor);
    if (state) renderState(state);
  }, RENDER_PRIORITY);

  useImperativeHandle(captureRef, () => ({
    async capturePng(state) {
      const view = viewRef.current;
      if (!view) throw new Error("capturePng was called while the canvas is unmounted");
      isCapturing.current = true;
      try {
        projectScene.update(state);
        await projectScene.materialCache.waitForTextures();
        return await services.viewCapture.capturePng(view, () => renderState(state));
      } finally {
        isCapturing.current = false;
        invalidate();
      }
    },
  }));

  return null;
}

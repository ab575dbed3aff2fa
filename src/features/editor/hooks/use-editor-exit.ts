import { router } from "expo-router";
import { useState } from "react";

import { useApp } from "@/features/app-shell/app-context";
import { useSceneCaptureRef } from "@/features/canvas-3d/scene-capture";
import { getThumbnailSceneState } from "@/features/canvas-3d/scene-states";

import { useEditor } from "../editor-context";

/** In pixels. */
const THUMBNAIL_SIDE = 600;

/** Returns a function that renders the project's thumbnail. A failure keeps the old one. */
export function useThumbnailUpdate(): () => Promise<void> {
  const editor = useEditor();
  const { services, projectFiles } = useApp();
  const captureRef = useSceneCaptureRef();

  async function renderThumbnail() {
    const state = getThumbnailSceneState(editor);
    if (!state || !captureRef.current) return;
    const captureUri = await captureRef.current.capturePng(state);
    const options = { maxSide: THUMBNAIL_SIDE, format: "png", cropToSquare: true } as const;
    const thumbnail = await services.imageResizer.resizeImage(captureUri, options);
    await services.fileSystem.delete(captureUri);
    await projectFiles.saveThumbnail(state.project.id, thumbnail.uri);
  }

  return () =>
    renderThumbnail().catch((error) => console.warn("The thumbnail was not updated", error));
}

/** Back saves, then renders the thumbnail, then navigates. A failed save asks first. */
export function useEditorExit() {
  const editor = useEditor();
  const { projectFiles } = useApp();
  const updateThumbnail = useThumbnailUpdate();
  const [exitState, setExitState] = useState<"idle" | "saving" | "unsaved">("idle");
  const discardAndExit = () => router.dismissTo("/");

  async function saveAndExit() {
    if (exitState === "saving") return;
    setExitState("saving");
    editor.toolController.activateTool("select");
    if (!(await editor.saveNow())) {
      setExitState("unsaved");
      return;
    }
    await updateThumbnail();
    // An asset that cannot be removed now is removed the next time.
    await projectFiles.removeUnusedAssets(editor.context.getProject().id).finally(discardAndExit);
  }

  return { exitState, saveAndExit, discardAndExit, cancelExit: () => setExitState("idle") };
}

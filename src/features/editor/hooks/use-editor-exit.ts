import { router } from "expo-router";
import { useState } from "react";

import { useApp } from "@/features/app-shell/app-context";
import { useThumbnailUpdate } from "@/features/canvas-3d/hooks/use-thumbnail-update";

import { useEditor } from "../editor-context";

/** Back saves, then renders the thumbnail, then navigates. A failed save asks first. */
export function useEditorExit() {
  const editor = useEditor();
  const { projectFiles } = useApp();
  const updateThumbnail = useThumbnailUpdate();
  const [exitState, setExitState] = useState<"idle" | "saving" | "unsaved">("idle");
  const exitEditor = () => router.dismissTo("/");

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
    await Promise.allSettled([projectFiles.removeUnusedAssets(editor.context.getProject().id)]);
    exitEditor();
  }

  return { exitState, saveAndExit, exitEditor, cancelExit: () => setExitState("idle") };
}

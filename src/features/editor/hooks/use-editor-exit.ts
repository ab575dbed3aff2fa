import { router } from "expo-router";
import { useState } from "react";

import { useApp } from "@/features/app-shell/app-context";
import { useThumbnailUpdate } from "@/features/canvas-3d/hooks/use-thumbnail-update";
import { finishPaths, type RefusedPath } from "@/tools/unfinished-paths";

import { useEditor } from "../editor-context";

/**
 * Back finishes the paths in progress, saves, renders the thumbnail, then navigates. A refused path
 * or a failed save asks first.
 */
export function useEditorExit() {
  const editor = useEditor();
  const { toolController } = editor;
  const { projectFiles } = useApp();
  const updateThumbnail = useThumbnailUpdate();
  const [exitState, setExitState] = useState<"idle" | "saving" | "unsaved">("idle");
  const [refusedPath, setRefusedPath] = useState<RefusedPath | null>(null);
  const exitEditor = () => router.dismissTo("/");

  async function saveAndExit() {
    if (exitState === "saving") return;
    const nextRefusedPath = finishPaths(toolController.tools);
    setRefusedPath(nextRefusedPath);
    if (nextRefusedPath) return;
    setExitState("saving");
    toolController.activateTool("select");
    if (!(await editor.saveNow())) {
      setExitState("unsaved");
      return;
    }
    await updateThumbnail();
    // An asset that cannot be removed now is removed the next time.
    await Promise.allSettled([projectFiles.removeUnusedAssets(editor.context.getProject().id)]);
    exitEditor();
  }

  const pathPrompt = refusedPath && {
    refusal: refusedPath.refusal,
    onContinue() {
      setRefusedPath(null);
      toolController.activateTool(refusedPath.toolId);
    },
    onKeep() {
      refusedPath.tool.finishAsLine();
      void saveAndExit();
    },
    onDiscard() {
      refusedPath.tool.discardPath();
      void saveAndExit();
    },
  };

  return { exitState, pathPrompt, saveAndExit, exitEditor, cancelExit: () => setExitState("idle") };
}

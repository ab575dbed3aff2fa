import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { type SceneCapture, useSceneCaptureRef } from "@/features/canvas-3d/scene-capture";
import { getRenderImageState } from "@/features/canvas-3d/scene-states";
import { useEditor } from "@/features/editor/editor-context";
import { isBounds3Empty } from "@/geometry/bounds3";
import { getBodyBounds } from "@/meshes/element-mesh";
import { RenderError } from "@/model/render-error";
import { copyVerifiedFile, deleteTemporaryEntry } from "@/persistence/file-operations";
import { createSharedFileUri } from "@/persistence/shared-files";

/** In pixels. iOS rounds a snapshot down to whole points, so each side is a multiple of 6. */
export const LARGE_IMAGE_SIZE = { width: 3000, height: 2250 };

/** Renders the project as Render Preview shows it, whichever view is open. */
export function useRenderImage() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { services } = useApp();
  const captureRef = useSceneCaptureRef();

  async function captureLargePng(capture: SceneCapture): Promise<string> {
    const state = getRenderImageState(editor, LARGE_IMAGE_SIZE.width / LARGE_IMAGE_SIZE.height);
    try {
      return await capture.renderPng(state, LARGE_IMAGE_SIZE);
    } catch {
      const uri = await capture.capturePng(getRenderImageState(editor));
      showToast(t("render.image.largeFailed"), "info");
      return uri;
    }
  }

  async function capturePng(isLarge: boolean): Promise<string> {
    const capture = captureRef.current;
    if (!capture) throw new Error("The canvas has no GL context");
    return isLarge ? captureLargePng(capture) : capture.capturePng(getRenderImageState(editor));
  }

  /** Resolves to the URI of a file for the share sheet or Photos, named after the project. */
  async function createPng({ isLarge }: { isLarge: boolean }): Promise<string> {
    const { getProject, getVisibleElements } = editor.context;
    if (isBounds3Empty(getBodyBounds(getVisibleElements()))) throw new RenderError("render-empty");
    const captureUri = await capturePng(isLarge).catch((cause) => {
      throw new RenderError("render-failed", {}, { cause });
    });
    const uri = createSharedFileUri(services, getProject().name, "png");
    try {
      await copyVerifiedFile(services.fileSystem, captureUri, uri);
    } finally {
      await deleteTemporaryEntry(services.fileSystem, captureUri);
    }
    return uri;
  }

  return { createPng };
}

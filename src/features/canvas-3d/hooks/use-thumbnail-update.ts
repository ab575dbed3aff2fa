import { useApp } from "@/features/app-shell/app-context";
import { useEditor } from "@/features/editor/editor-context";

import { useSceneCaptureRef } from "../scene-capture";
import { getThumbnailSceneState } from "../scene-states";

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

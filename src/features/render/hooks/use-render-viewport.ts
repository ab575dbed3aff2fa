import { useEditor, useRenderState, useViewState } from "@/features/editor/editor-context";
import { createRenderViewport } from "@/tools/render/render-camera";

/** Returns the canvas size and the projection of Render Preview, for markers that lie over it. */
export function useRenderViewport() {
  const { renderController } = useEditor();
  const size = useViewState((state) => state.canvasSize);
  const insets = useRenderState((state) => state.insets);
  const camera = useRenderState((state) => state.camera) ?? renderController.getCamera();
  return { size, toScreenPoint: createRenderViewport(camera, size, insets).toScreenPoint };
}

import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import type { Bounds3 } from "@/geometry/types";

/** Returns the bounds of what a render shows. */
export function useRenderedBounds(): Bounds3 {
  const { context } = useEditor();
  return useDocumentState(() => context.getMeshIndex().bodyBounds);
}

import { useDocumentState } from "@/features/editor/editor-context";
import type { Bounds3 } from "@/geometry/types";
import { getBodyBounds } from "@/meshes/element-mesh";
import { getVisibleElements } from "@/store/document-store";

/** Returns the bounds of what a render shows. */
export function useRenderedBounds(): Bounds3 {
  return useDocumentState((state) => getBodyBounds(getVisibleElements(state)));
}

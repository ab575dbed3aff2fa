import { useStore } from "zustand";

import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import type { Bounds3 } from "@/geometry/types";
import { getBodyBounds } from "@/meshes/element-mesh";
import { getVisibleElements } from "@/store/document-store";
import type { RenderState } from "@/store/render-store";

export function useRenderState<Value>(selectValue: (state: RenderState) => Value): Value {
  return useStore(useEditor().renderStore, selectValue);
}

/** Returns the bounds of what a render shows. */
export function useRenderedBounds(): Bounds3 {
  return useDocumentState((state) => getBodyBounds(getVisibleElements(state)));
}

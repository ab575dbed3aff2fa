import { useCallback, useReducer } from "react";

import type { DrawingIndex } from "@/display-list/drawing-index";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import type { PausableTask } from "@/formats/time-slices";
import type { Bounds, Plane } from "@/geometry/types";
import { getVisibleCollections } from "@/store/document-store";

/** Drawing more bodies than this in one render would block the screen for about half a second. */
const MAX_BLOCKING_BODY_COUNT = 400;

/** Returns the display list of `plane`, and renders again whenever it changes. */
export function useDrawingIndex(plane: Plane): DrawingIndex {
  useDocumentState(getVisibleCollections);
  return useEditor().viewController.getDrawingIndex(plane);
}

/**
 * Returns the drawings in `bounds`. When too many remain to be built, it returns those that are
 * ready, and a `buildRemainder` task for `<DrawingProgress>`, after which it renders again.
 */
export function useDrawings(index: DrawingIndex, bounds: Bounds) {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const buildRemainder = useCallback(
    function* (): PausableTask<void> {
      // An edit during a pause can add bodies.
      while (index.countUndrawnBodies(bounds) > 0) yield* index.prepareDrawings(bounds);
      requestRender();
    },
    [index, bounds],
  );
  return index.countUndrawnBodies(bounds) > MAX_BLOCKING_BODY_COUNT
    ? { drawings: index.findPreparedDrawings(bounds), buildRemainder }
    : { drawings: index.findDrawings(bounds), buildRemainder: null };
}

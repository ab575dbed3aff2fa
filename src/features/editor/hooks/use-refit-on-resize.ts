import { useEffect } from "react";

import { useEditor } from "../editor-context";

/** After a rotation, the bars report their new sizes over several frames. */
const REFIT_DELAY_MS = 150;

/** Frames the drawing again when the window changes its size, unless the user has moved the view. */
export function useRefitOnResize(): void {
  const { viewStore, viewController } = useEditor();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = viewStore.subscribe(({ canvasSize }, { canvasSize: previousSize }) => {
      if (canvasSize.width === previousSize.width || previousSize.width === 0) return;
      clearTimeout(timeout);
      timeout = setTimeout(() => viewController.refitUnmovedViews(), REFIT_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [viewStore, viewController]);
}

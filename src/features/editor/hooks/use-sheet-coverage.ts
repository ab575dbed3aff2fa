import type { SheetCoverage } from "@/components/sheet";
import { useUnmountEffect } from "@/components/use-unmount-effect";
import { NO_INSETS } from "@/tools/viewport/viewport";

import { useEditor } from "../editor-context";

/** For a sheet that leaves the canvas usable: returns the handler that reports what it covers. */
export function useSheetCoverage(): (coverage: SheetCoverage) => void {
  const { viewStore, viewController, touchRouter } = useEditor();
  useUnmountEffect(() => {
    viewStore.setState({ sheetInsets: NO_INSETS });
    if (!touchRouter.hasActiveTouch()) viewController.restoreZoom();
  });
  return (coverage) => viewStore.setState({ sheetInsets: { ...NO_INSETS, ...coverage } });
}

import { useEffect } from "react";

import type { SheetCoverage } from "@/components/sheet";
import { NO_INSETS } from "@/tools/viewport/viewport";

import { useEditor } from "../editor-context";

/** For a sheet that leaves the canvas usable: returns the handler that reports what it covers. */
export function useSheetCoverage(): (coverage: SheetCoverage) => void {
  const { viewStore } = useEditor();
  useEffect(() => () => viewStore.setState({ sheetInsets: NO_INSETS }), [viewStore]);
  return (coverage) => viewStore.setState({ sheetInsets: { ...NO_INSETS, ...coverage } });
}

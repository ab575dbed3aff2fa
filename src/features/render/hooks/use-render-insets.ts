import { useLayoutEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { SheetCoverage } from "@/components/sheet";
import { HEADER_HEIGHT } from "@/constants/layout";
import { useEditor } from "@/features/editor/editor-context";

/** Frames the picture clear of the header and a sheet. Until that is measured, the frame stays. */
export function useRenderInsets({ bottom, right }: SheetCoverage): void {
  const { renderStore } = useEditor();
  const { top, left } = useSafeAreaInsets();
  useLayoutEffect(() => {
    if (bottom === 0 && right === 0) return;
    renderStore.setState({ insets: { top: top + HEADER_HEIGHT, right, bottom, left } });
  }, [renderStore, top, right, bottom, left]);
}

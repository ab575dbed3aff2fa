import { useIsLandscapePhone } from "@/components/use-is-landscape-phone";

import { useViewState } from "../editor-context";

/** Returns true while a side panel leaves the canvas half of a phone in landscape. */
export function useIsBesidePanel(): boolean {
  const hasSidePanel = useViewState((state) => state.sheetInsets.right > 0);
  return useIsLandscapePhone() && hasSidePanel;
}

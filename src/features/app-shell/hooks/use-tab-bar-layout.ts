import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/layout";

export const TAB_BAR_HEIGHT = 56;

/** How far the active tab's bubble extends above the bar. */
export const TAB_BUBBLE_OVERHANG = 22;

interface TabBarLayout {
  /** From the bottom of the window to the bottom of the bar. */
  readonly bottomOffset: number;
  /** The padding that lets a tab's content scroll clear of the bar. */
  readonly contentPadding: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom + 4, GUTTER);
  return {
    bottomOffset,
    contentPadding: bottomOffset + TAB_BAR_HEIGHT + TAB_BUBBLE_OVERHANG + GUTTER,
  };
}

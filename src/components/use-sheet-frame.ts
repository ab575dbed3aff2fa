import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, HEADER_HEIGHT } from "@/constants/layout";

import { useIsLandscapePhone } from "./use-is-landscape-phone";
import { useIsWideLayout } from "./use-is-wide-layout";

const SIDE_PANEL_WIDTH = 380;
const FLOATING_MARGIN = 8;

/** Clears the tab bar, and the Editor's view bar and option bar. */
const BOTTOM_BARS_HEIGHT = 110;

/** The space that a sheet can take up, in points. */
interface SheetFrame {
  /** `docked` is at the right edge of a phone in landscape, and `floating` is a card on a tablet. */
  readonly placement: "bottom" | "docked" | "floating";
  /** Distances from the window's edges. */
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  /** Undefined for the width of the window. */
  readonly width?: number;
  /** The parts of the sheet that its content leaves free for the safe area. */
  readonly paddingRight: number;
  readonly paddingBottom: number;
  readonly isKeyboardVisible: boolean;
}

export function useSheetFrame(): SheetFrame {
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useIsLandscapePhone();
  const isWide = useIsWideLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isKeyboardVisible = keyboardHeight > 0;
  const frame: SheetFrame = {
    placement: "bottom",
    top: insets.top,
    right: 0,
    bottom: keyboardHeight,
    paddingRight: 0,
    paddingBottom: isKeyboardVisible ? GUTTER : Math.max(insets.bottom, GUTTER),
    isKeyboardVisible,
  };
  if (!isWide) return frame;
  if (isLandscapePhone) {
    const paddingRight = insets.right;
    return { ...frame, placement: "docked", width: SIDE_PANEL_WIDTH + paddingRight, paddingRight };
  }
  return {
    ...frame,
    placement: "floating",
    top: insets.top + HEADER_HEIGHT,
    right: insets.right + FLOATING_MARGIN,
    bottom: Math.max(keyboardHeight, insets.bottom + BOTTOM_BARS_HEIGHT) + FLOATING_MARGIN,
    width: SIDE_PANEL_WIDTH,
    paddingBottom: GUTTER,
  };
}

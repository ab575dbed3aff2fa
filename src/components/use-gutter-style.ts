import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/layout";

/** The side padding of a full-width view. It clears cut-outs and centres `maxContentWidth`. */
export function useGutterStyle(maxContentWidth = Infinity): { paddingHorizontal: number } {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    paddingHorizontal: Math.max(GUTTER, insets.left, insets.right, (width - maxContentWidth) / 2),
  };
}

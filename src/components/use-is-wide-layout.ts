import { useWindowDimensions } from "react-native";

import { WIDE_LAYOUT_MIN_WIDTH } from "@/constants/layout";

import { useIsLandscapePhone } from "./use-is-landscape-phone";

export function useIsWideLayout(): boolean {
  const isLandscapePhone = useIsLandscapePhone();
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH || isLandscapePhone;
}

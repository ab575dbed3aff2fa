import { useWindowDimensions } from "react-native";

const MIN_WIDTH = 640;
const MAX_HEIGHT = 500;

/** True where height is scarce and controls have the width to go side by side. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH && height <= MAX_HEIGHT;
}

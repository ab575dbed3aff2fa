import { useWindowDimensions } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/components/color-scheme";

/** In a shorter window the full size would push the actions under the tab bar. */
const FULL_SIZE_WINDOW_HEIGHT = 700;

/** The corner of a room whose floor outline is still being drawn. */
export function RoomIllustration() {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const size = height < FULL_SIZE_WINDOW_HEIGHT ? 140 : 180;
  return (
    <Svg width={size} height={size} viewBox="0 0 180 180">
      <Path d="M90 79 176 123 90 167 4 123Z" fill={colors.selectionBackground} />
      <G stroke={colors.selectionOutline} strokeWidth={2}>
        <Path d="M4 123 90 167 176 123M122 95.4 150 109.7" strokeDasharray="5 5" fill="none" />
        <Circle cx={90} cy={167} r={5.5} fill={colors.surfaceBackground} />
      </G>
      <G stroke={colors.foreground} strokeWidth={2} strokeLinejoin="round">
        <Path d="M4 47 90 3V79L4 123Z" fill={colors.surfaceBackground} />
        <Path
          d="M90 3 176 47V123L150 109.7V63.7L122 49.4V95.4L90 79Z"
          fill={colors.controlBackground}
        />
        <Path d="M26 55.5 68 34V63L26 84.5ZM47 44.8V73.8" fill="none" />
      </G>
    </Svg>
  );
}

import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const CELL_SIZE = 16;
const LINE_COUNT = 24;
const EXTENT = CELL_SIZE * LINE_COUNT;

const GRID_PATH = Array.from({ length: LINE_COUNT }, (_, index) => {
  const offset = (index + 1) * CELL_SIZE - 0.5;
  return `M${offset} 0V${EXTENT}M0 ${offset}H${EXTENT}`;
}).join("");

/** Fills its parent with grid lines. */
export function GridBackground({ color }: { color: string }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={GRID_PATH} stroke={color} strokeOpacity={0.7} fill="none" />
      </Svg>
    </View>
  );
}

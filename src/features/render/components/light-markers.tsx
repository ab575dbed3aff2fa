import { StyleSheet } from "react-native";
import Svg, { Circle, Ellipse, G, Line, Text } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { COLORS } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";

import { usePointLights } from "../hooks/use-point-lights";
import { useRenderViewport } from "../hooks/use-render-viewport";

const MARKER_RADIUS = 14;

/** Numbers each point light, with a line down to the ground that shows where it hangs. */
export function LightMarkers() {
  const colors = useColors();
  const { lights, selectedIndex } = usePointLights();
  const { size, toScreenPoint } = useRenderViewport();
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {lights.map(({ id, position, color }, index) => {
        const { x, y } = toScreenPoint(position);
        const base = toScreenPoint([position[0], position[1], 0]);
        const stroke = index === selectedIndex ? colors.selectionOutline : colors.mutedForeground;
        return (
          <G key={id}>
            <Ellipse cx={base.x} cy={base.y} rx={6} ry={3.5} fill={stroke} />
            <Line
              x1={x}
              y1={y}
              x2={base.x}
              y2={base.y}
              stroke={stroke}
              strokeWidth={1.5}
              strokeDasharray="3 3"
            />
            <Circle cx={x} cy={y} r={MARKER_RADIUS + 8} fill={color} fillOpacity={0.5} />
            <Circle
              cx={x}
              cy={y}
              r={MARKER_RADIUS}
              fill="white"
              stroke={stroke}
              strokeWidth={2.5}
            />
            <Text
              x={x}
              y={y + 4.5}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.bold}
              fontSize={13}
              fill={COLORS.light.foreground}
            >
              {index + 1}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}

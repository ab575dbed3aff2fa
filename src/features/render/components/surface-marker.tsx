import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import type { Point3 } from "@/geometry/types";

import { useRenderViewport } from "../hooks/use-render-viewport";

/** Marks the surface whose material is being chosen. A tint would falsify that material. */
export function SurfaceMarker({ point }: { point: Point3 }) {
  const { selectionOutline } = useColors();
  const { size, toScreenPoint } = useRenderViewport();
  const { x, y } = toScreenPoint(point);
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Circle cx={x} cy={y} r={7} fill={selectionOutline} stroke="white" strokeWidth={3} />
    </Svg>
  );
}

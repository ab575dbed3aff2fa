import { LinearGradient } from "expo-linear-gradient";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { PathWriter } from "@/display-list/picture/path-writer";
import { PathNode } from "@/features/canvas-2d/components/picture-content";
import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { buildFillHatch, getHatchSpacing } from "@/meshes/fill-hatch";
import { createFill, DEFAULT_FILL_STYLE, type FillStyle } from "@/model/fill";
import { getPatternBackground } from "@/model/fill-colors";

/** A swatch is about this many of its pattern's line spacings wide. */
const SPACINGS_PER_SWATCH = 7;
const MAX_SEGMENT_COUNT = 2000;

function buildSwatchPathData(patternId: string, size: number): string {
  const createSample = (side: number) =>
    createFill(
      { id: "swatch", layerId: "swatch" },
      GROUND_PLANE,
      { boundary: createRectangle([0, 0], [side, side]), holes: [] },
      { ...DEFAULT_FILL_STYLE, patternId },
    );
  const side = getHatchSpacing(createSample(1)) * SPACINGS_PER_SWATCH;
  const hatch = buildFillHatch(createSample(side), { maxSegmentCount: MAX_SEGMENT_COUNT });
  const writer = new PathWriter({
    matrix: [size / side, 0, 0, -size / side, 0, size],
    size: { width: size, height: size },
    medium: "screen",
  });
  if (hatch) writer.addSegments(hatch);
  return writer.getPathData();
}

function PatternLines({
  patternId,
  color,
  size,
}: {
  patternId: string;
  color: string;
  size: number;
}) {
  const pathData = useMemo(() => buildSwatchPathData(patternId, size), [patternId, size]);
  return (
    <Svg width={size} height={size}>
      <PathNode pathData={pathData} style={{ stroke: color, strokeWidth: 1 }} />
    </Svg>
  );
}

export function FillSwatch({ fillStyle, size }: { fillStyle: FillStyle; size: number }) {
  const { mode, patternId, colorA } = fillStyle;
  const secondColor = getPatternBackground(fillStyle);
  const backgroundColor = mode === "pattern" ? secondColor : colorA;
  return (
    <View
      style={[
        styles.swatch,
        { width: size, height: size, borderRadius: size * 0.24, backgroundColor },
      ]}
    >
      {mode === "pattern" && <PatternLines patternId={patternId} color={colorA} size={size} />}
      {mode === "gradient" && (
        <LinearGradient
          colors={[colorA, secondColor]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: "hidden" },
});

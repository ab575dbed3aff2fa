import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { FONT_FAMILIES } from "@/constants/typography";

/** The grid runs past the 320-unit view box, so that it fills a card of any shape. */
const GRID_START = -240;
const GRID_LENGTH = 800;

interface Position {
  x: number;
  y: number;
}

function createGridPath(spacing: number): string {
  return Array.from({ length: GRID_LENGTH / spacing }, (_, index) => {
    const offset = GRID_START + index * spacing;
    return `M${offset} ${GRID_START}v${GRID_LENGTH}M${GRID_START} ${offset}h${GRID_LENGTH}`;
  }).join("");
}

const MINOR_GRID_PATH = createGridPath(16);
const MAJOR_GRID_PATH = createGridPath(80);

/** Fills its parent with the drawing grid, and centres a 320 × 320 picture on it. */
export function IllustrationCanvas({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 320" style={StyleSheet.absoluteFill}>
      <Path d={MINOR_GRID_PATH} stroke={colors.minorGridLine} />
      <Path d={MAJOR_GRID_PATH} stroke={colors.majorGridLine} strokeWidth={0.6} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

function FadeGradient({ id, color }: { id: string; color: string }) {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0.6} stopColor={color} stopOpacity={1} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}

/** A fingertip that touches (`x`, `y`). At an `angle` of 0 degrees it points up. */
export function Finger({ x, y, angle }: Position & { angle: number }) {
  const colors = useColors();
  const id = useId();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <FadeGradient id={`${id}fill`} color={colors.controlBackground} />
      <FadeGradient id={`${id}outline`} color={colors.foreground} />
      <Circle r={30} fill={colors.selectionOutline} opacity={0.14} />
      <Circle r={22} fill={colors.selectionOutline} opacity={0.3} />
      <Path
        d="M-19 96C-18 60-17 30-15.5 4C-14.5-20 14.5-20 15.5 4C17 30 18 60 19 96"
        fill={`url(#${id}fill)`}
        stroke={`url(#${id}outline)`}
        strokeWidth={2}
      />
      <G stroke={colors.mutedForeground} strokeWidth={1.2}>
        <Path d="M-9 2C-8-11 8-11 9 2L8 13Q0 20-8 13Z" fill={colors.surfaceBackground} />
        <Path d="M-7 42Q0 39 7 42M-5 48Q0 46 5 48" opacity={0.6} />
      </G>
    </G>
  );
}

/** The head of an arrow whose tip is (`x`, `y`). At an `angle` of 0 degrees it points right. */
export function ArrowHead({ x, y, angle }: Position & { angle: number }) {
  return <Path d="M-7-7 0 0-7 7" transform={`translate(${x} ${y}) rotate(${angle})`} />;
}

interface CaptionProps extends Position {
  text: string;
  color: string;
  fontSize?: number;
}

/** A line of text centred on (`x`, `y`). */
export function Caption({ x, y, text, color, fontSize = 13 }: CaptionProps) {
  return (
    <Text
      x={x}
      y={y + fontSize * 0.36}
      fill={color}
      fontFamily={FONT_FAMILIES.semibold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

export function CaptionPill({
  width,
  fill,
  ...caption
}: CaptionProps & { width: number; fill: string }) {
  return (
    <>
      <Rect
        x={caption.x - width / 2}
        y={caption.y - 13}
        width={width}
        height={26}
        rx={13}
        fill={fill}
      />
      <Caption {...caption} />
    </>
  );
}

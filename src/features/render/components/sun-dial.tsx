import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line, Rect, Text } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { SHADOWS } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { clampNumber } from "@/geometry/scalar";
import type { ScreenPoint } from "@/geometry/types";
import { getAngle, getLength, getUnitVector } from "@/geometry/vector2";
import { MAX_SUN_ALTITUDE_DEG, type SunAngles } from "@/model/sun";

const SIZE = 152;
const CENTER = SIZE / 2;
const HORIZON_RADIUS = 58;
const NORTH_LETTER_RADIUS = 69;
const HANDLE_SIZE = 28;
/** Dragging past the rim leaves the sun just above the horizon, where it still casts light. */
const MIN_DIAL_ALTITUDE_DEG = 5;
const DAY_COLOR = "#FFB340";
const NIGHT_COLOR = "#5E6B94";

function toDialPoint(bearingDeg: number, radius: number): ScreenPoint {
  const [up, right] = getUnitVector(bearingDeg);
  return { x: CENTER + right * radius, y: CENTER - up * radius };
}

function toSunAngles({ x, y }: ScreenPoint): SunAngles {
  const offset = [CENTER - y, x - CENTER] as const;
  const altitudeDeg = 90 * (1 - getLength(offset) / HORIZON_RADIUS);
  return {
    azimuthDeg: (getAngle(offset) + 360) % 360,
    altitudeDeg: clampNumber(altitudeDeg, MIN_DIAL_ALTITUDE_DEG, MAX_SUN_ALTITUDE_DEG),
  };
}

interface SunDialProps {
  angles: SunAngles;
  northAngleDeg: number;
  /** `gestureKey` is the same object for every change of one drag. */
  onChange: (angles: SunAngles, gestureKey: object) => void;
}

/** The sky seen from above, turned as the plan is: the rim is the horizon, and the centre overhead. */
export function SunDial({ angles, northAngleDeg, onChange }: SunDialProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [gestureKey, setGestureKey] = useState({});
  const moveSun = (point: ScreenPoint) => onChange(toSunAngles(point), gestureKey);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(moveSun)
    .onUpdate(moveSun)
    .onFinalize(() => setGestureKey({}));
  const sun = toDialPoint(
    angles.azimuthDeg,
    HORIZON_RADIUS * (1 - Math.max(angles.altitudeDeg, 0) / 90),
  );
  const north = toDialPoint(northAngleDeg, NORTH_LETTER_RADIUS);
  const sunColor = angles.altitudeDeg > 0 ? DAY_COLOR : NIGHT_COLOR;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("render.sun.dial")}
        collapsable={false}
        style={styles.dial}
      >
        <Svg width={SIZE} height={SIZE}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={HORIZON_RADIUS}
            fill={colors.fieldBackground}
            stroke={colors.separator}
            strokeWidth={1.5}
          />
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={HORIZON_RADIUS / 2}
            fill="none"
            stroke={colors.separator}
          />
          <Line
            x1={CENTER}
            y1={CENTER}
            x2={sun.x}
            y2={sun.y}
            stroke={sunColor}
            strokeWidth={1.5}
            strokeDasharray="3 3"
          />
          <Rect
            x={CENTER - 8}
            y={CENTER - 11}
            width={16}
            height={22}
            rx={3}
            fill={colors.foreground}
          />
          <Text
            x={north.x}
            y={north.y + 4}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={12}
            fill={colors.mutedForeground}
          >
            {t("render.sun.northLetter")}
          </Text>
        </Svg>
        <View style={[styles.handle, { left: sun.x, top: sun.y, backgroundColor: sunColor }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, marginHorizontal: -10 },
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 3,
    borderColor: "white",
    boxShadow: SHADOWS.raised,
    pointerEvents: "none",
  },
});

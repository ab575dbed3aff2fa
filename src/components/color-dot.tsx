import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";

import { useColors } from "./color-scheme";
import { SelectionRing } from "./selection-ring";
import { Touchable } from "./touchable";

export const COLOR_DOT_SIZE = 36;

interface ColorDotProps {
  label: string;
  color: string;
  onPress: () => void;
  size?: number;
  isSelected?: boolean;
  /** Drawn over the colour. */
  children?: ReactNode;
}

/** A round swatch. Its outline keeps it visible on a surface of the same colour. */
export function ColorDot({
  label,
  color,
  onPress,
  size = COLOR_DOT_SIZE,
  isSelected,
  children,
}: ColorDotProps) {
  const boxShadow = `0px 0px 0px 1px ${useColors().swatchOutline}`;
  const borderRadius = size / 2;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-selected={isSelected}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      style={[
        styles.dot,
        { width: size, height: size, borderRadius, backgroundColor: color, boxShadow },
      ]}
    >
      {children}
      {isSelected && <SelectionRing borderRadius={borderRadius} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dot: { alignItems: "center", justifyContent: "center" },
});

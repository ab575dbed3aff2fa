import { StyleSheet, View } from "react-native";

import { TILE_RADIUS } from "@/constants/layout";

import { ActiveGradient } from "./active-gradient";
import { useColors } from "./color-scheme";
import { Icon, type IconName } from "./icon";
import { showTooltip } from "./toast";
import { Touchable } from "./touchable";
import { useFloatingStyle } from "./use-floating-style";

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `tile` is a grey square, `plain` has no background, and `floating` is a raised circle. */
  variant?: "tile" | "plain" | "floating";
  size?: number;
  color?: string;
  isActive?: boolean;
  isDisabled?: boolean;
  /** Shows the corner mark of a tile that opens a flyout. */
  hasFlyout?: boolean;
}

/** A long press shows the label. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = "tile",
  size = 40,
  color,
  isActive,
  isDisabled,
  hasFlyout,
}: IconButtonProps) {
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  const borderRadius = variant === "floating" ? size / 2 : TILE_RADIUS;
  const foreground = isActive ? colors.activeForeground : (color ?? colors.foreground);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={() => showTooltip(label, icon)}
      isDisabled={isDisabled}
      aria-selected={isActive}
      hitSlop={2}
      style={[
        styles.button,
        { width: size, height: size, borderRadius },
        variant === "tile" && { backgroundColor: colors.controlBackground },
        variant === "floating" && floatingStyle,
      ]}
    >
      {isActive && <ActiveGradient borderRadius={borderRadius} />}
      <Icon name={icon} color={foreground} />
      {hasFlyout && <View style={[styles.cornerMark, { borderBottomColor: foreground }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  cornerMark: {
    position: "absolute",
    right: 5,
    bottom: 5,
    borderLeftWidth: 4,
    borderBottomWidth: 4,
    borderLeftColor: "transparent",
    opacity: 0.55,
  },
});

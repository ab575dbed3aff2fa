import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { ActiveGradient } from "./active-gradient";
import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: "primary" | "secondary" | "destructive";
  /** The 38-point size for a bar. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  icon,
  variant = "primary",
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ActionButtonProps) {
  const colors = useColors();
  const foreground = variant === "secondary" ? colors.foreground : colors.activeForeground;
  const backgroundColor = {
    primary: undefined,
    secondary: colors.controlBackground,
    destructive: colors.statusNegative,
  }[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      hitSlop={isCompact ? 3 : 0}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor }, style]}
    >
      {variant === "primary" && <ActiveGradient borderRadius={25} />}
      {isBusy && <ActivityIndicator color={foreground} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? "chipStrong" : "button"}
        color={foreground}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 50,
    borderRadius: 25,
    paddingHorizontal: 18,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  compactButton: { height: 38, paddingHorizontal: 14, gap: 4 },
  label: { flexShrink: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActiveGradient } from "./active-gradient";
import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Icon, type IconName } from "./icon";
import { showTooltip } from "./toast";
import { Touchable } from "./touchable";
import { useFloatingStyle } from "./use-floating-style";

export interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown after a muted label, as in "Height 2.8 m". */
  value?: string;
  /** Shown before the label. */
  accessory?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The raised 40-point form that floats over the canvas. */
  isFloating?: boolean;
  /** Leaves `label` to screen readers and a long press. */
  isLabelHidden?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  value,
  accessory,
  isSelected,
  isDisabled,
  isFloating,
  isLabelHidden,
}: ChipProps) {
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  const foreground = isSelected ? colors.activeForeground : colors.foreground;
  const isLabelMuted = value !== undefined && !isSelected;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={icon && isLabelHidden ? () => showTooltip(label, icon) : undefined}
      isDisabled={isDisabled}
      aria-selected={isSelected}
      aria-valuetext={value}
      hitSlop={4}
      style={[
        styles.chip,
        { backgroundColor: colors.controlBackground },
        isFloating && [styles.floatingChip, floatingStyle],
      ]}
    >
      {isSelected && <ActiveGradient borderRadius={20} />}
      {accessory}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      {!isLabelHidden && (
        <AppText
          variant={isLabelMuted ? "caption" : "chip"}
          color={isLabelMuted ? colors.mutedForeground : foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {value !== undefined && (
        <AppText variant="chip" color={foreground} numberOfLines={1}>
          {value}
        </AppText>
      )}
    </Touchable>
  );
}

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A wrapping row of chips of which one is selected. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: 36,
    maxWidth: 280,
    borderRadius: 20,
    paddingHorizontal: 16,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  floatingChip: { height: 40, paddingHorizontal: 13 },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: 8 },
});

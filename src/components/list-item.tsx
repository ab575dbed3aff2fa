import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActiveGradient } from "./active-gradient";
import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface ListItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a sheet's menu: an icon tile, a label and an optional description. */
export function ListItem({
  label,
  icon,
  onPress,
  description,
  accessory,
  isSelected,
  isDestructive,
  isDisabled,
}: ListItemProps) {
  const colors = useColors();
  const foreground = isDestructive ? colors.statusNegative : colors.foreground;
  const tileSize = description === undefined ? 40 : 50;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      aria-selected={isSelected}
      accessibilityHint={description}
      style={[styles.row, isSelected && { backgroundColor: colors.selectionBackground }]}
    >
      <View
        style={[
          styles.tile,
          { width: tileSize, height: tileSize, backgroundColor: colors.controlBackground },
        ]}
      >
        {isSelected && <ActiveGradient borderRadius={14} />}
        <Icon name={icon} color={isSelected ? colors.activeForeground : foreground} />
      </View>
      <View style={styles.text}>
        <AppText variant="sectionTitle" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" isMuted numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -8,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
  tile: { borderRadius: 14, alignItems: "center", justifyContent: "center" },
  text: { flex: 1 },
});

import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Touchable } from "@/components/touchable";

interface PictureTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A picture on a rounded tile, over its name. */
export function PictureTile({ label, isSelected, onPress, style, children }: PictureTileProps) {
  const colors = useColors();
  const borderColor = isSelected ? colors.selectionOutline : colors.controlBackground;
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={style}>
      <View style={[styles.picture, { backgroundColor: colors.controlBackground, borderColor }]}>
        {children}
      </View>
      <AppText variant={isSelected ? "label" : "caption"} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: 8, borderRadius: 16, borderWidth: 2, alignItems: "center" },
  label: { marginTop: 5, textAlign: "center" },
});

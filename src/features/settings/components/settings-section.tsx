import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { SHADOWS, TILE_RADIUS } from "@/constants/layout";

export const ROW_PADDING = 18;
export const MAX_CONTENT_WIDTH = 640;

/** A title over a group of rows with separators between them. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      <View style={[styles.group, { backgroundColor: colors.surfaceBackground }]}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && { borderTopWidth: 1, borderColor: colors.separator }}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

interface SettingsRowProps {
  label: string;
  value?: string;
  onPress: () => void;
}

/** A row that opens a sheet or a screen. */
export function SettingsRow({ label, value, onPress }: SettingsRowProps) {
  const colors = useColors();
  return (
    <Touchable label={label} aria-valuetext={value} onPress={onPress} style={styles.row}>
      <AppText variant="row" style={styles.label}>
        {label}
      </AppText>
      <AppText isMuted numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-right" color={colors.mutedForeground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 22, gap: 12 },
  group: { borderRadius: TILE_RADIUS, boxShadow: SHADOWS.card },
  row: {
    minHeight: 54,
    paddingLeft: ROW_PADDING,
    paddingRight: 12,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  label: { flex: 1 },
  value: { maxWidth: "45%" },
});

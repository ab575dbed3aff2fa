import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { TILE_RADIUS } from "@/constants/layout";

const TONES = {
  information: { icon: "information-outline", colorName: "mutedForeground" },
  warning: { icon: "alert", colorName: "snapIndicator" },
  error: { icon: "alert-circle", colorName: "statusNegative" },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** Null shows nothing. */
  message: string | null;
}

export function Notice({ tone, message }: NoticeProps) {
  const colors = useColors();
  if (message === null) return null;
  const { icon, colorName } = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors.fieldBackground, borderColor: colors.separator },
      ]}
    >
      <Icon name={icon} size={20} color={colors[colorName]} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  message: { flex: 1 },
});

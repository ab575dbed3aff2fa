import { StyleSheet, View } from "react-native";

import { TILE_RADIUS } from "@/constants/layout";

import { AppText } from "./app-text";
import { Chip } from "./chip";
import { useColors } from "./color-scheme";
import { Icon } from "./icon";

const TONES = {
  information: { icon: "information-outline", colorName: "mutedForeground" },
  warning: { icon: "alert", colorName: "snapIndicator" },
  error: { icon: "alert-circle", colorName: "statusNegative" },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** Null shows nothing. */
  message: string | null;
  /** A one-tap remedy. */
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, action }: NoticeProps) {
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
      <View style={styles.content}>
        <AppText role="alert" variant="caption">
          {message}
        </AppText>
        {action && <Chip {...action} />}
      </View>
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
    gap: 10,
  },
  content: { flex: 1, alignItems: "flex-start", justifyContent: "center", gap: 8 },
});

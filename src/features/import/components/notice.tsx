import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { mixColors } from "@/model/color";

interface NoticeProps {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A remark that does not block the import, with an optional one-tap remedy. */
export function Notice({ text, action }: NoticeProps) {
  const colors = useColors();
  const backgroundColor = mixColors(colors.surfaceBackground, colors.snapIndicator, 0.12);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name="alert-circle-outline" size={20} color={colors.snapIndicator} />
      <View style={styles.content}>
        <AppText role="alert" variant="description">
          {text}
        </AppText>
        {action && <Chip isFloating {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: 16, flexDirection: "row", gap: 10 },
  content: { flex: 1, alignItems: "flex-start", gap: 10 },
});

import { StyleSheet, Switch, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";

import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Row } from "./row";

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <AppText variant="row">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.sheetHandle, true: colors.selectionOutline }}
        thumbColor={colors.overlayForeground}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});

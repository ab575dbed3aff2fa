import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { ProgressBar } from "./progress-bar";
import { Row } from "./row";

/** A progress bar under its label and percentage. `fraction` is null while it is unknown. */
export function LabeledProgress({ label, fraction }: { label: string; fraction: number | null }) {
  const colors = useColors();
  return (
    <View style={styles.progress}>
      <Row>
        <AppText variant="row" style={styles.label}>
          {label}
        </AppText>
        {fraction === null ? (
          <ActivityIndicator aria-hidden color={colors.mutedForeground} />
        ) : (
          <AppText variant="chip" isMuted>{`${Math.round(fraction * 100)}%`}</AppText>
        )}
      </Row>
      <ProgressBar label={label} fraction={fraction ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 12 },
  label: { flex: 1 },
});

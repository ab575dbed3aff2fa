import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { ProgressBar } from "@/components/progress-bar";
import { Row, Spacer } from "@/components/row";

interface ImportProgressProps {
  /** Null while the progress is unknown. */
  fraction: number | null;
  onCancel: () => void;
}

export function ImportProgress({ fraction, onCancel }: ImportProgressProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <View style={styles.progress}>
        <Row>
          <AppText variant="row">{t("importing.reading")}</AppText>
          <Spacer />
          {fraction === null ? (
            <ActivityIndicator aria-hidden color={colors.mutedForeground} />
          ) : (
            <AppText variant="chip" isMuted>{`${Math.round(fraction * 100)}%`}</AppText>
          )}
        </Row>
        <ProgressBar label={t("importing.reading")} fraction={fraction ?? 0} />
      </View>
      <ActionButton label={t("common.cancel")} variant="secondary" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: 16, gap: 12 },
});

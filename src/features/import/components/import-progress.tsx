import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { LabeledProgress } from "@/components/labeled-progress";

interface ImportProgressProps {
  /** Null while the progress is unknown. */
  fraction: number | null;
  onCancel: () => void;
}

export function ImportProgress({ fraction, onCancel }: ImportProgressProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.progress}>
        <LabeledProgress label={t("importing.reading")} fraction={fraction} />
      </View>
      <ActionButton label={t("common.cancel")} variant="secondary" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: 16, gap: 12 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { Row } from "@/components/row";
import { showToast } from "@/components/toast";
import { describeError } from "@/i18n/describe-error";

import { useEditor } from "../../editor-context";

export function SaveStatusLabel() {
  const { t } = useTranslation();
  const colors = useColors();
  const { state } = useStore(useEditor().saveStore);
  return (
    <AppText
      variant="caption"
      color={state === "failed" ? colors.statusNegative : colors.mutedForeground}
      style={styles.label}
    >
      {t(`editor.save.${state}`)}
    </AppText>
  );
}

/** Stays until a save succeeds. */
export function SaveFailureBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const { saveStore, saveNow } = useEditor();
  const status = useStore(saveStore);
  if (status.state !== "failed") return null;

  async function retrySave() {
    if (!(await saveNow())) showToast(t("editor.save.retryFailed"), "error");
  }

  return (
    <Row
      role="alert"
      style={[
        styles.banner,
        { backgroundColor: colors.surfaceBackground, borderColor: colors.statusNegative },
      ]}
    >
      <Icon name="content-save-alert-outline" color={colors.statusNegative} />
      <AppText variant="caption" style={styles.message}>
        {describeError(status.error, t)}
      </AppText>
      <Chip label={t("common.retry")} isSelected onPress={retrySave} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0 },
  banner: {
    marginTop: 4,
    padding: 8,
    paddingLeft: 12,
    borderRadius: 16,
    borderWidth: 1,
    gap: 10,
    flexWrap: "wrap",
    justifyContent: "flex-end",
  },
  message: { flexGrow: 1, flexBasis: 160 },
});

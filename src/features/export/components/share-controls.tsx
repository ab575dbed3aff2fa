import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { Notice } from "@/components/notice";
import { ProgressBar } from "@/components/progress-bar";
import { Row } from "@/components/row";
import { useDocumentState } from "@/features/editor/editor-context";
import { createFileName } from "@/persistence/shared-files";

import type { FileFormat } from "../create-export-file";
import type { FileSharing } from "../hooks/use-file-sharing";

interface ShareControlsProps {
  format: FileFormat;
  sharing: FileSharing;
  isDisabled: boolean;
  /** True while content that the file needs is being read. */
  isLoading: boolean;
}

/** The Share button, and the progress, warning or error that follows it. */
export function ShareControls({ format, sharing, isDisabled, isLoading }: ShareControlsProps) {
  const { t } = useTranslation();
  const projectName = useDocumentState((documentState) => documentState.project.name);
  const fileName = createFileName(projectName, format);
  const { state } = sharing;

  if (state.kind === "preparing") {
    const label = t("exporting.preparing", { fileName });
    return (
      <Row style={styles.progressRow}>
        <View style={styles.progress}>
          <AppText variant="chip" numberOfLines={1}>
            {label}
          </AppText>
          <ProgressBar label={label} fraction={state.fraction} />
        </View>
        <ActionButton
          label={t("common.cancel")}
          variant="secondary"
          onPress={sharing.cancelExport}
        />
      </Row>
    );
  }

  if (state.kind === "confirming") {
    return (
      <>
        <Notice tone="warning" message={state.file.warning} />
        <ActionButton
          label={t("exporting.shareAnyway")}
          icon="export-variant"
          onPress={() => sharing.shareFile(state.file)}
        />
      </>
    );
  }

  return (
    <>
      {state.kind === "failed" && <Notice tone="error" message={state.message} />}
      <ActionButton
        label={t("exporting.shareFile", { fileName })}
        icon="export-variant"
        isDisabled={isDisabled && !isLoading}
        isBusy={isLoading || state.kind === "sharing"}
        onPress={() => sharing.startExport(format)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { gap: 16 },
  progress: { flex: 1, gap: 8 },
});

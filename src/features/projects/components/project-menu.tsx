import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { ListItem } from "@/components/list-item";
import { Sheet } from "@/components/sheet";
import type { ProjectSummary } from "@/persistence/project-store";

import { getDisplayName } from "../project-names";
import { RenameProjectSheet } from "./rename-project-sheet";

type ProjectCommand = (summary: ProjectSummary) => void;

interface ProjectMenuProps {
  summary: ProjectSummary;
  onRenamed: () => Promise<void>;
  onDuplicate: ProjectCommand;
  onShare: ProjectCommand;
  onDelete: ProjectCommand;
  onClose: () => void;
}

/** A card's menu, and the two sheets that it leads to. */
export function ProjectMenu({
  summary,
  onRenamed,
  onDuplicate,
  onShare,
  onDelete,
  onClose,
}: ProjectMenuProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const name = getDisplayName(summary, t);

  function runCommand(command: ProjectCommand) {
    onClose();
    command(summary);
  }

  if (step === "rename") {
    return <RenameProjectSheet summary={summary} onRenamed={onRenamed} onClose={onClose} />;
  }
  if (step === "delete") {
    return (
      <ConfirmationSheet
        title={t("projects.deleteConfirmation.title")}
        message={t("projects.deleteConfirmation.message", { name })}
        confirmLabel={t("common.delete")}
        onConfirm={() => runCommand(onDelete)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {summary.isDamaged && (
        <AppText isMuted style={styles.notice}>
          {t("projects.damaged.description")}
        </AppText>
      )}
      <View>
        {!summary.isDamaged && (
          <>
            <ListItem
              label={t("common.rename")}
              icon="pencil-outline"
              onPress={() => setStep("rename")}
            />
            <ListItem
              label={t("common.duplicate")}
              icon="content-copy"
              onPress={() => runCommand(onDuplicate)}
            />
          </>
        )}
        <ListItem
          label={t("projects.sharePackage")}
          icon="export-variant"
          onPress={() => runCommand(onShare)}
        />
        <ListItem
          label={t("common.delete")}
          icon="trash-can-outline"
          isDestructive
          onPress={() => setStep("delete")}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { textAlign: "center" },
});

import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ActionButton } from "@/components/action-button";
import { Sheet } from "@/components/sheet";
import { StatusIcon, StatusView } from "@/components/status-view";
import { useApp } from "@/features/app-shell/app-context";

/** Says that a project was loaded from its backup. A toast would be lost under a later one. */
export function RecoverySheet() {
  const { t } = useTranslation();
  const { recoveryStore } = useApp();
  const { projectName } = useStore(recoveryStore);
  const isFocused = useIsFocused();
  if (projectName === null || !isFocused) return null;

  const closeSheet = () => recoveryStore.setState({ projectName: null });
  return (
    <Sheet title={projectName} onClose={closeSheet}>
      <StatusView
        picture={<StatusIcon name="backup-restore" />}
        title={t("projects.recovered.title")}
        description={t("projects.recovered.description")}
      >
        <ActionButton label={t("common.done")} onPress={closeSheet} />
      </StatusView>
    </Sheet>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { describeError } from "@/i18n/describe-error";
import { PACKAGE_MIME_TYPE } from "@/persistence/project-packages";
import type { ProjectSummary } from "@/persistence/project-store";

import { createCopyName, getDisplayName } from "../project-names";

/** The commands of a card's menu. Each shows `busyLabel` while it runs, and reports its failure. */
export function useProjectActions(reloadList: () => Promise<void>) {
  const { t } = useTranslation();
  const { services, projectStore, projectPackages } = useApp();
  const [busyLabel, setBusyLabel] = useState<string | null>(null);

  async function runAction(label: string, action: () => Promise<void>) {
    setBusyLabel(label);
    try {
      await action();
    } catch (error) {
      showToast(describeError(error, t), "error");
    }
    await reloadList();
    setBusyLabel(null);
  }

  function duplicateProject(summary: ProjectSummary) {
    return runAction(t("projects.progress.duplicating"), async () => {
      const existingNames = (await projectStore.list()).map(({ name }) => name);
      const name = createCopyName(summary.name, existingNames, t);
      await projectPackages.duplicateProject(summary.id, name);
      showToast(t("projects.duplicated", { name }), "success");
    });
  }

  async function createPackage({ id, isDamaged }: ProjectSummary) {
    if (isDamaged) return projectPackages.exportDamagedProject(id);
    const { project } = await projectStore.load(id);
    return projectPackages.exportPackage(project);
  }

  function shareProject(summary: ProjectSummary) {
    return runAction(t("projects.progress.packing"), async () => {
      const packageUri = await createPackage(summary);
      setBusyLabel(null);
      await services.shareSheet.shareFile(packageUri, PACKAGE_MIME_TYPE);
    });
  }

  function deleteProject(summary: ProjectSummary) {
    return runAction(t("projects.progress.deleting"), async () => {
      await projectStore.delete(summary.id);
      showToast(t("projects.deleted", { name: getDisplayName(summary, t) }), "success");
    });
  }

  return { busyLabel, duplicateProject, shareProject, deleteProject };
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { BusyOverlayProps } from "@/components/busy-overlay";
import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { TaskCancelledError, type TaskOptions, throwIfCancelled } from "@/formats/time-slices";
import { describeError } from "@/i18n/describe-error";
import { PACKAGE_MIME_TYPE } from "@/persistence/project-packages";
import type { ProjectSummary } from "@/persistence/project-store";

import { createCopyName, getDisplayName } from "../project-names";

/** The commands of a card's menu. Each sets `busyState` while it runs, and reports its failure. */
export function useProjectActions(reloadList: () => Promise<void>) {
  const { t } = useTranslation();
  const { services, projectStore, projectPackages } = useApp();
  const [busyState, setBusyState] = useState<BusyOverlayProps | null>(null);

  /** Cancel frees the screen at once, though the archiver can take longer to stop. */
  async function runAction(
    { label, isCancellable }: { label: string; isCancellable: boolean },
    action: (options: TaskOptions) => Promise<void>,
  ) {
    const controller = new AbortController();
    const { signal } = controller;
    const showState = (state: BusyOverlayProps | null) => {
      if (!signal.aborted) setBusyState(state);
    };
    const onCancel = () => {
      showState(null);
      controller.abort();
    };
    const onProgress = (fraction: number) => showState({ label, fraction, onCancel });

    showState(isCancellable ? { label, fraction: 0, onCancel } : { label });
    try {
      await action({ signal, onProgress });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) showToast(describeError(error, t), "error");
    }
    await reloadList();
    showState(null);
  }

  function duplicateProject(summary: ProjectSummary) {
    const label = t("projects.progress.duplicating");
    return runAction({ label, isCancellable: true }, async (options) => {
      const existingNames = (await projectStore.list()).map(({ name }) => name);
      const name = createCopyName(summary.name, existingNames, t);
      await projectPackages.duplicateProject(summary.id, name, options);
      showToast(t("projects.duplicated", { name }), "success");
    });
  }

  async function createPackage({ id, isDamaged }: ProjectSummary, options: TaskOptions) {
    if (isDamaged) return projectPackages.exportDamagedProject(id, options);
    const { project } = await projectStore.load(id);
    return projectPackages.exportPackage(project, options);
  }

  function shareProject(summary: ProjectSummary) {
    const label = t("projects.progress.packing");
    return runAction({ label, isCancellable: true }, async (options) => {
      const packageUri = await createPackage(summary, options);
      throwIfCancelled(options.signal);
      setBusyState(null);
      await services.shareSheet.shareFile(packageUri, PACKAGE_MIME_TYPE);
    });
  }

  function deleteProject(summary: ProjectSummary) {
    return runAction({ label: t("projects.progress.deleting"), isCancellable: false }, async () => {
      await projectStore.delete(summary.id);
      showToast(t("projects.deleted", { name: getDisplayName(summary, t) }), "success");
    });
  }

  return { busyState, duplicateProject, shareProject, deleteProject };
}

import { router, useSegments } from "expo-router";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { useImportFlow } from "@/features/import/hooks/use-import-flow";
import { useIncomingFiles } from "@/features/import/hooks/use-incoming-files";
import { queueImport } from "@/features/import/import-destination";
import type { ImportRequest } from "@/store/import-commands";

import { openProject } from "../open-project";

/** Imports on the Projects tab, which also takes other apps' files while no Editor is open. */
export function useFileImport(reloadList: () => Promise<void>) {
  const { t } = useTranslation();
  const app = useApp();
  const [routeGroup] = useSegments();

  const flow = useImportFlow(async ({ id, name }) => {
    await reloadList();
    showToast(t("projects.import.done", { name }), "success", {
      label: t("projects.open"),
      onPress: () => openProject(id),
    });
  });

  useIncomingFiles(routeGroup !== "editor" && flow.isIdle, (url) => {
    if (routeGroup !== "(tabs)") router.dismissTo("/");
    void flow.openIncomingFile(url);
  });

  /** A null `projectId` starts a new project. */
  function importRequest(request: ImportRequest, projectId: string | null) {
    return flow.runStoringTask(request.fileName, async () =>
      openProject(await queueImport(app, request, projectId, t)),
    );
  }

  return { flow, importRequest };
}

import type { TFunction } from "i18next";

import type { AppDependencies } from "@/features/app-shell/app-context";
import { getNewProjectSettings, saveNewProject } from "@/features/projects/new-project";
import { getNameFromFile } from "@/features/projects/project-names";
import type { ImportRequest } from "@/store/import-commands";

import { useImportQueue } from "./import-queue";

function createProjectForFile(app: AppDependencies, fileName: string, t: TFunction) {
  const settings = getNewProjectSettings(app.settingsStore.getState());
  const name = getNameFromFile(fileName) || t("importing.unnamedFile");
  return saveNewProject(app, { ...settings, name }, t);
}

/**
 * Leaves `request` for the Editor of a project to place when it opens, and resolves to that
 * project's id. A null `projectId` creates the project.
 */
export async function queueImport(
  app: AppDependencies,
  request: ImportRequest,
  projectId: string | null,
  t: TFunction,
): Promise<string> {
  const destinationId = projectId ?? (await createProjectForFile(app, request.fileName, t));
  useImportQueue.setState({ pendingImport: { projectId: destinationId, request } });
  return destinationId;
}

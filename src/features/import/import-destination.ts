import type { TFunction } from "i18next";

import type { AppDependencies } from "@/features/app-shell/app-context";
import { truncateText } from "@/features/projects/project-names";
import { removeExtension } from "@/formats/file-type";
import { MAX_NAME_LENGTH } from "@/model/limits";
import { createProject, DEFAULT_GRID_SPACING, DEFAULT_WALL_HEIGHT } from "@/model/project";
import type { ImportRequest } from "@/store/import-commands";

import { useImportQueue } from "./import-queue";

async function createProjectForFile(app: AppDependencies, fileName: string, t: TFunction) {
  const { defaultUnit, background } = app.settingsStore.getState();
  const name = truncateText(removeExtension(fileName).trim(), MAX_NAME_LENGTH);
  const project = createProject(
    {
      name: name || t("importing.unnamedFile"),
      unit: defaultUnit,
      gridSpacing: DEFAULT_GRID_SPACING,
      defaultHeight: DEFAULT_WALL_HEIGHT,
      background,
    },
    {
      layerName: t("common.layerName", { number: 1 }),
      createId: app.services.createId,
      createdAt: new Date(),
    },
  );
  await app.projectStore.save(project);
  return project.id;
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

import { router } from "expo-router";
import type { TFunction } from "i18next";

import type { AppDependencies } from "@/features/app-shell/app-context";
import { openProject } from "@/features/projects/open-project";
import { truncateText } from "@/features/projects/project-names";
import { removeExtension } from "@/formats/file-type";
import { MAX_NAME_LENGTH } from "@/model/limits";
import { createProject, DEFAULT_GRID_SPACING, DEFAULT_WALL_HEIGHT } from "@/model/project";
import type { ImportRequest } from "@/store/import-commands";

import { useImportQueue } from "./import-queue";

/** Closes any open Editor first, so that the stack never holds two. */
export function switchProject(projectId: string): void {
  if (router.canDismiss()) router.dismissAll();
  openProject(projectId);
}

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

/** Opens a project, whose Editor then places `request`. A null `projectId` creates the project. */
export async function openProjectWithImport(
  app: AppDependencies,
  request: ImportRequest,
  projectId: string | null,
  t: TFunction,
): Promise<void> {
  const destinationId = projectId ?? (await createProjectForFile(app, request.fileName, t));
  useImportQueue.setState({ pendingImport: { projectId: destinationId, request } });
  switchProject(destinationId);
}

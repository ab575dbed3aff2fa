import type { TFunction } from "i18next";

import type { AppDependencies } from "@/features/app-shell/app-context";
import { createProject, DEFAULT_GRID_SPACING, DEFAULT_WALL_HEIGHT } from "@/model/project";
import type { ProjectSettings } from "@/model/schemas/project";
import type { Settings } from "@/store/settings-store";

export function getNewProjectSettings(settings: Settings): Omit<ProjectSettings, "name"> {
  return {
    unit: settings.defaultUnit,
    gridSpacing: DEFAULT_GRID_SPACING,
    defaultHeight: DEFAULT_WALL_HEIGHT,
    background: settings.background,
  };
}

/** Stores an empty project, and resolves to its id. */
export async function saveNewProject(
  { services, projectStore }: AppDependencies,
  settings: ProjectSettings,
  t: TFunction,
): Promise<string> {
  const project = createProject(settings, {
    layerName: t("common.layerName", { number: 1 }),
    createId: services.createId,
    createdAt: new Date(),
  });
  await projectStore.save(project);
  return project.id;
}

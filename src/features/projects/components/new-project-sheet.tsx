import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/sheet";
import { useApp } from "@/features/app-shell/app-context";
import { createProject, DEFAULT_GRID_SPACING, DEFAULT_WALL_HEIGHT } from "@/model/project";
import type { ProjectSettings } from "@/model/schemas/project";

import { openProject } from "../open-project";
import { ProjectNameForm } from "./project-name-form";
import { ProjectSettingsFields } from "./project-settings-fields";

export function NewProjectSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { services, projectStore, settingsStore } = useApp();
  const [isEdited, setIsEdited] = useState(false);
  const [settings, setSettings] = useState<Omit<ProjectSettings, "name">>({
    unit: settingsStore.getState().defaultUnit,
    gridSpacing: DEFAULT_GRID_SPACING,
    defaultHeight: DEFAULT_WALL_HEIGHT,
    background: settingsStore.getState().background,
  });

  function changeSettings(changes: Partial<ProjectSettings>) {
    setSettings((previousSettings) => ({ ...previousSettings, ...changes }));
    setIsEdited(true);
  }

  async function saveAndOpenProject(name: string) {
    const project = createProject(
      { ...settings, name },
      {
        layerName: t("common.layerName", { number: 1 }),
        createId: services.createId,
        createdAt: new Date(),
      },
    );
    await projectStore.save(project);
    onClose();
    openProject(project.id);
  }

  return (
    <Sheet title={t("projects.newProject")} isDismissible={!isEdited} onClose={onClose}>
      <ProjectNameForm
        initialName=""
        submitLabel={t("projects.createProject")}
        onEdit={() => setIsEdited(true)}
        onSubmit={saveAndOpenProject}
      >
        <ProjectSettingsFields settings={settings} onChange={changeSettings} />
      </ProjectNameForm>
    </Sheet>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/sheet";
import { useApp } from "@/features/app-shell/app-context";
import type { ProjectSettings } from "@/model/schemas/project";

import { openProject } from "../open-project";
import { ProjectNameForm } from "./project-name-form";
import { ProjectSettingsFields } from "./project-settings-fields";
import { getNewProjectSettings, saveNewProject } from "../new-project";

export function NewProjectSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const [isEdited, setIsEdited] = useState(false);
  const [settings, setSettings] = useState(() =>
    getNewProjectSettings(app.settingsStore.getState()),
  );

  function changeSettings(changes: Partial<ProjectSettings>) {
    setSettings((previousSettings) => ({ ...previousSettings, ...changes }));
    setIsEdited(true);
  }

  async function saveAndOpenProject(name: string) {
    const projectId = await saveNewProject(app, { ...settings, name }, t);
    onClose();
    openProject(projectId);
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

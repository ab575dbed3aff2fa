import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { Sheet } from "@/components/sheet";
import { SwitchRow } from "@/components/switch-row";
import { CommittingTextField } from "@/components/text-field";
import { useApp, useSettings } from "@/features/app-shell/app-context";
import { ProjectSettingsFields } from "@/features/projects/components/project-settings-fields";
import { MAX_NAME_LENGTH } from "@/model/limits";
import type { ProjectSettings } from "@/model/schemas/project";
import { parseName } from "@/model/validation";

import { useDocumentState, useEditor } from "../../editor-context";

function ProjectSettingsForm() {
  const { t } = useTranslation();
  const { context } = useEditor();
  const { settingsStore } = useApp();
  const project = useDocumentState((state) => state.project);
  const isStylusOnly = useSettings((settings) => settings.isStylusOnly === true);
  const changeSettings = (changes: Partial<ProjectSettings>) =>
    context.applyEdit("settings", (currentProject) => ({ ...currentProject, ...changes }));
  return (
    <>
      <CommittingTextField
        label={t("common.name")}
        value={project.name}
        maxLength={MAX_NAME_LENGTH}
        onCommit={(name) => changeSettings({ name: parseName(name) })}
      />
      <ProjectSettingsFields settings={project} onChange={changeSettings} />
      <SwitchRow
        label={t("editor.stylusOnly")}
        description={t("editor.stylusOnlyDescription")}
        value={isStylusOnly}
        onChange={(value) => settingsStore.setState({ isStylusOnly: value })}
      />
    </>
  );
}

export function ProjectSettingsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t("editor.projectSettings")}
        icon="tune-variant"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t("editor.projectSettings")}
          closeButton="done"
          onClose={() => setIsOpen(false)}
        >
          <ProjectSettingsForm />
        </Sheet>
      )}
    </>
  );
}

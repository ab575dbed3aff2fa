import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/sheet";
import { useApp } from "@/features/app-shell/app-context";
import type { ProjectSummary } from "@/persistence/project-store";

import { ProjectNameForm } from "./project-name-form";

interface RenameProjectSheetProps {
  summary: ProjectSummary;
  onRenamed: () => Promise<void>;
  onClose: () => void;
}

export function RenameProjectSheet({ summary, onRenamed, onClose }: RenameProjectSheetProps) {
  const { t } = useTranslation();
  const { projectStore } = useApp();
  const [isEdited, setIsEdited] = useState(false);

  async function renameProject(name: string) {
    if (name !== summary.name) {
      const { project } = await projectStore.load(summary.id);
      await projectStore.save({ ...project, name, modifiedAt: new Date().toISOString() });
      await onRenamed();
    }
    onClose();
  }

  return (
    <Sheet title={t("projects.renameProject")} isDismissible={!isEdited} onClose={onClose}>
      <ProjectNameForm
        initialName={summary.name}
        submitLabel={t("common.save")}
        onEdit={() => setIsEdited(true)}
        onSubmit={renameProject}
      />
    </Sheet>
  );
}

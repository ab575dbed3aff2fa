import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { openProject } from "@/features/projects/open-project";
import { describeError } from "@/i18n/describe-error";
import { createSampleProject } from "@/model/sample/sample-project";

export function SampleFlatButton() {
  const { t } = useTranslation();
  const { services, projectStore, settingsStore } = useApp();
  const [isBusy, setIsBusy] = useState(false);

  async function createAndOpenSample() {
    setIsBusy(true);
    try {
      const { defaultUnit: unit, background } = settingsStore.getState();
      const project = createSampleProject(t("building.sample", { returnObjects: true }), {
        createId: services.createId,
        createdAt: new Date(),
        unit,
        background,
      });
      await projectStore.save(project);
      openProject(project.id);
    } catch (error) {
      showToast(describeError(error, t), "error");
    }
    setIsBusy(false);
  }

  return (
    <ActionButton
      label={t("building.openSample")}
      icon="floor-plan"
      variant="secondary"
      isBusy={isBusy}
      onPress={createAndOpenSample}
    />
  );
}

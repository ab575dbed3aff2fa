import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { useEditor } from "@/features/editor/editor-context";
import { useThumbnailUpdate } from "@/features/editor/hooks/use-editor-exit";
import { describeError } from "@/i18n/describe-error";
import { PACKAGE_MIME_TYPE } from "@/persistence/project-packages";

export function ExportButton() {
  const { t } = useTranslation();
  const { context, saveNow } = useEditor();
  const { services, projectPackages } = useApp();
  const updateThumbnail = useThumbnailUpdate();
  const [isBusy, setIsBusy] = useState(false);

  async function sharePackage() {
    setIsBusy(true);
    try {
      await saveNow();
      await updateThumbnail();
      await services.shareSheet.shareFile(
        await projectPackages.exportPackage(context.getProject()),
        PACKAGE_MIME_TYPE,
      );
    } catch (error) {
      showToast(describeError(error, t), "error");
    }
    setIsBusy(false);
  }

  return (
    <ActionButton label={t("common.export")} isCompact isBusy={isBusy} onPress={sharePackage} />
  );
}

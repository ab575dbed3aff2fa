import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useApp } from "@/features/app-shell/app-context";
import { useDocumentState } from "@/features/editor/editor-context";
import { getVisibleElements } from "@/store/document-store";

import { createExportSource, filterAssets } from "../create-export-source";
import { describeMissingFiles } from "../describe-warnings";

/** The source is the project in memory, so it has the latest edit even when saving has failed. */
export function useExportSource() {
  const { t, i18n } = useTranslation();
  const { services } = useApp();
  const project = useDocumentState((state) => state.project);
  const elements = useDocumentState(getVisibleElements);
  return useMemo(
    () => ({
      source: createExportSource(project, elements, i18n, services.getLanguageTags()),
      isLoadingAssets: filterAssets(elements, "loading").length > 0,
      missingFilesWarning: describeMissingFiles(elements, t),
    }),
    [project, elements, t, i18n, services],
  );
}

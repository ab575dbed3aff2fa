import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/shallow";

import { IconButton } from "@/components/icon-button";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { getActiveLayer } from "@/store/document-store";

import { ImportSheet } from "./import-sheet";
import { useEditorImport } from "../hooks/use-editor-import";

export function ImportButton() {
  const { t } = useTranslation();
  const { context, toolController } = useEditor();
  const { flow, importRequest } = useEditorImport();
  const openProject = useDocumentState(
    useShallow((state) => ({
      id: state.project.id,
      unit: state.project.unit,
      activeLayerName: getActiveLayer(state).name,
    })),
  );

  function openSheet() {
    if (toolController.runCommand(context.assertActiveLayerEditable)) flow.openSheet();
  }

  return (
    <>
      <IconButton label={t("common.import")} icon="tray-arrow-down" onPress={openSheet} />
      <ImportSheet flow={flow} openProject={openProject} onImport={importRequest} />
    </>
  );
}

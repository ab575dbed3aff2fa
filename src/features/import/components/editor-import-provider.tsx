import { createContext, type ReactNode } from "react";
import { useShallow } from "zustand/shallow";

import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { getActiveLayer } from "@/store/document-store";

import { ImportSheet } from "./import-sheet";
import { useEditorImport } from "../hooks/use-editor-import";

export const OpenImportSheetContext = createContext(() => {});

/** Hosts the Import sheet above the top bar, which a rotation or Render Preview unmounts. */
export function EditorImportProvider({ children }: { children: ReactNode }) {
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
    <OpenImportSheetContext value={openSheet}>
      {children}
      <ImportSheet flow={flow} openProject={openProject} onImport={importRequest} />
    </OpenImportSheetContext>
  );
}

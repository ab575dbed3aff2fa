import { useState } from "react";

import { useApp } from "@/features/app-shell/app-context";
import type { Project } from "@/model/schemas/project";
import { deleteTemporaryEntry } from "@/persistence/file-operations";
import type { PickedFile } from "@/services/services";

export type ImportState =
  | { readonly status: "idle" | "picking" | "importing" }
  | { readonly status: "failed"; readonly error: unknown; readonly fileName?: string };

/** Picks a file and stores it as a new project. */
export function useFileImport(onImported: (project: Project) => Promise<void>) {
  const { services, projectPackages } = useApp();
  const [importState, setImportState] = useState<ImportState>({ status: "idle" });
  const resetImport = () => setImportState({ status: "idle" });

  async function importFile(file: PickedFile) {
    setImportState({ status: "importing" });
    try {
      await onImported(await projectPackages.importPackage(file.uri));
      resetImport();
    } catch (error) {
      setImportState({ status: "failed", error, fileName: file.name });
    }
    await deleteTemporaryEntry(services.fileSystem, file.uri);
  }

  async function pickFile() {
    // The system picker throws when it is opened twice.
    if (importState.status === "picking") return;
    setImportState({ status: "picking" });
    try {
      const [file] = await services.documentPicker.pickFiles({ multiple: false });
      if (file) await importFile(file);
      else resetImport();
    } catch (error) {
      setImportState({ status: "failed", error });
    }
  }

  return { importState, pickFile, resetImport };
}

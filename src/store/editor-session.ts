import { createStore } from "zustand/vanilla";

import { TaskCancelledError } from "@/formats/time-slices";
import type { Project } from "@/model/schemas/project";
import { loadAssetContent } from "@/persistence/asset-loading";
import { createAutosave, type SaveStatus } from "@/persistence/autosave";
import type { Persistence } from "@/persistence/persistence";
import { includeUnfinishedPaths, subscribeToPaths } from "@/tools/unfinished-paths";

import { createEditor, type EditorDependencies } from "./editor";

/**
 * An editor whose project is saved as it changes, with the paths that are still being drawn, and
 * whose imported files load behind it.
 */
export function openEditorSession(
  project: Project,
  dependencies: EditorDependencies &
    Pick<Persistence, "projectStore" | "projectFiles" | "modelCache">,
) {
  const { projectStore, projectFiles } = dependencies;
  const editor = createEditor(project, dependencies);
  const { documentStore, viewController } = editor;
  const { tools } = editor.toolController;
  const saveStore = createStore<SaveStatus>(() => ({ state: "saved" }));
  const loadingStore = createStore(() => ({ fileName: "", fraction: 0 }));
  const abortController = new AbortController();
  const readFile = (path: string) => projectFiles.readFile(project.id, path);

  const autosave = createAutosave({
    save: (changedProject) =>
      projectStore.save({
        ...includeUnfinishedPaths(changedProject, tools),
        modifiedAt: new Date().toISOString(),
      }),
    onStatusChange: (status) => saveStore.setState(status, true),
    isBusy: () => editor.touchRouter.hasActiveTouch(),
  });
  const stopAutosaving = documentStore.subscribe((state, previousState) => {
    if (state.project !== previousState.project) autosave.scheduleSave(state.project);
  });
  // The autosave compares by identity, so a copy marks the project as changed.
  const stopAutosavingPaths = subscribeToPaths(tools, () =>
    autosave.scheduleSave({ ...documentStore.getState().project }),
  );

  async function loadAssets() {
    const { signal } = abortController;
    const assetsByPath = new Map(project.importedAssets.map((asset) => [asset.storedPath, asset]));
    for (const [storedPath, asset] of assetsByPath) {
      if (signal.aborted) return;
      const content = await loadAssetContent(dependencies, project.id, asset, {
        signal,
        onProgress: (fraction) => loadingStore.setState({ fileName: asset.fileName, fraction }),
      });
      documentStore.getState().setAssetContent(storedPath, content);
      if (!editor.touchRouter.hasReceivedTouch()) viewController.fitAllViews();
    }
  }

  return {
    ...editor,
    saveStore,
    /** The progress of the imported file that is being parsed. */
    loadingStore,
    readFile,
    /** Resolves once the files that the project held when it opened have been parsed. */
    assetsLoaded: loadAssets().catch((error) => {
      if (!(error instanceof TaskCancelledError)) throw error;
    }),
    /** Resolves to false when the save fails. */
    saveNow: autosave.flush,
    async closeSession() {
      abortController.abort();
      stopAutosaving();
      stopAutosavingPaths();
      await autosave.flush();
      autosave.dispose();
    },
  };
}

export type EditorSession = ReturnType<typeof openEditorSession>;

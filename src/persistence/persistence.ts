import { createStore, type StoreApi } from "zustand/vanilla";

import { createTaskQueue } from "@/services/task-queue";

import { createFileProjectStore } from "./file-project-store";
import { createModelCache, type ModelCache } from "./model-cache";
import { createProjectFiles, type ProjectFiles } from "./project-files";
import { createProjectIndex } from "./project-index";
import { createProjectPackages, type ProjectPackages } from "./project-packages";
import type { ProjectStore } from "./project-store";
import { deleteSharedFiles } from "./shared-files";
import { createStaging } from "./staging";
import type { StorageContext, StorageServices } from "./storage-context";

interface RecoveryState {
  /** Of a project that was loaded from its backup, until the user has been told. */
  readonly projectName: string | null;
}

export interface Persistence {
  readonly projectStore: ProjectStore;
  readonly projectFiles: ProjectFiles;
  readonly projectPackages: ProjectPackages;
  readonly modelCache: ModelCache;
  readonly recoveryStore: StoreApi<RecoveryState>;
}

/** Call once per launch: it deletes the temporary files of earlier launches. */
export function createPersistence(services: StorageServices): Persistence {
  void deleteSharedFiles(services.fileSystem);
  const modelCache = createModelCache(services.fileSystem);
  const context: StorageContext = {
    services,
    index: createProjectIndex(services),
    modelCache,
    enqueueTask: createTaskQueue(),
    runStaged: createStaging(services),
  };
  const recoveryStore = createStore<RecoveryState>(() => ({ projectName: null }));
  const projectStore = createFileProjectStore(context, ({ name }) =>
    recoveryStore.setState({ projectName: name }),
  );
  const projectFiles = createProjectFiles(context);
  const projectPackages = createProjectPackages(context, projectStore, projectFiles);
  return { projectStore, projectFiles, projectPackages, modelCache, recoveryStore };
}

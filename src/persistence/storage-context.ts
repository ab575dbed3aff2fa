import type { Services } from "@/services/services";
import type { EnqueueTask } from "@/services/task-queue";

import type { ModelCache } from "./model-cache";
import type { ProjectIndex } from "./project-index";
import type { RunStaged } from "./staging";

export type StorageServices = Pick<
  Services,
  "fileSystem" | "archiver" | "keyValueStore" | "bundledAssets" | "createId"
>;

/** What the project store, the project files and the packages of one launch share. */
export interface StorageContext {
  readonly services: StorageServices;
  readonly index: ProjectIndex;
  readonly modelCache: ModelCache;
  /** Serialises access to project.json and the index. A queued task must not await another. */
  readonly enqueueTask: EnqueueTask;
  readonly runStaged: RunStaged;
}

import { throwIfCancelled } from "@/formats/time-slices";
import { joinUri } from "@/services/file-uri";
import type { Services } from "@/services/services";

import { deleteTemporaryEntry } from "./file-operations";
import { toStorageError } from "./storage-error";

/**
 * Runs `task` with an empty directory, and deletes the directory afterwards. It is on the same
 * volume as the projects, so one rename publishes what the task has assembled in it. A failure
 * after `signal` was aborted rejects with a `TaskCancelledError`.
 */
export type RunStaged = <Result>(
  task: (stagingUri: string) => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Also deletes what an interrupted launch left in the staging directory. */
export function createStaging({
  fileSystem,
  createId,
}: Pick<Services, "fileSystem" | "createId">): RunStaged {
  const rootUri = joinUri(fileSystem.documentDirectory, "staging");
  const cleanup = deleteTemporaryEntry(fileSystem, rootUri);

  return async (task, signal) => {
    await cleanup;
    const stagingUri = joinUri(rootUri, createId());
    try {
      await fileSystem.createDirectory(stagingUri);
      return await task(stagingUri);
    } catch (cause) {
      throwIfCancelled(signal);
      throw await toStorageError(fileSystem, cause);
    } finally {
      await deleteTemporaryEntry(fileSystem, stagingUri);
    }
  };
}

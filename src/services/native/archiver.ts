import { cancel, listContents, subscribe, unzip, zip } from "react-native-zip-archive";

import type { ArchiveOptions, Archiver } from "../services";
import { createTaskQueue } from "../task-queue";

/** The library keeps its progress and cancellation state per module, not per operation. */
const enqueueTask = createTaskQueue();

/** The library removes `file://` itself, but does not percent-decode. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

/**
 * The library's own `signal` option rejects at once, while native code can still be writing. The
 * next operation would then clear the request to stop, and the output could not be deleted.
 */
function runOperation(start: () => Promise<unknown>, { onProgress, signal }: ArchiveOptions = {}) {
  return enqueueTask(async () => {
    if (signal?.aborted) throw new Error("The signal was aborted before the operation started");
    const requestStop = () => void cancel();
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    signal?.addEventListener("abort", requestStop);
    try {
      await start();
    } finally {
      signal?.removeEventListener("abort", requestStop);
      subscription.remove();
    }
  });
}

export const archiver: Archiver = {
  zipDirectory: (directoryUri, archiveUri, options) =>
    runOperation(() => zip(toFilePath(directoryUri), toFilePath(archiveUri)), options),

  listEntries: (archiveUri) => enqueueTask(() => listContents(toFilePath(archiveUri))),

  unzipArchive: (archiveUri, directoryUri, options) =>
    runOperation(() => unzip(toFilePath(archiveUri), toFilePath(directoryUri)), options),
};

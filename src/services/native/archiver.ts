import { listContents, unzip, zip } from "react-native-zip-archive";

import type { Archiver } from "../services";
import { createTaskQueue } from "../task-queue";

/** The library keeps its progress and cancellation state per module, not per operation. */
const enqueueTask = createTaskQueue();

/** The library removes `file://` itself, but does not percent-decode. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

export const archiver: Archiver = {
  async zipDirectory(directoryUri, archiveUri) {
    await enqueueTask(() => zip(toFilePath(directoryUri), toFilePath(archiveUri)));
  },

  listEntries: (archiveUri) => enqueueTask(() => listContents(toFilePath(archiveUri))),

  async unzipArchive(archiveUri, directoryUri) {
    await enqueueTask(() => unzip(toFilePath(archiveUri), toFilePath(directoryUri)));
  },
};

import type { ParsedModel } from "@/model/parsed-model";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

import { deleteTemporaryEntry, writeVerifiedFile } from "./file-operations";
import { decodeModel, encodeModel } from "./model-encoding";

/**
 * Parsed models in the cache directory, by the path of their file, whose content never changes.
 * No method rejects: without an entry, the file is parsed again.
 */
export interface ModelCache {
  readModel(projectId: string, storedPath: string): Promise<ParsedModel | null>;
  writeModel(projectId: string, storedPath: string, model: ParsedModel): Promise<void>;
  deleteModel(projectId: string, storedPath: string): Promise<void>;
  deleteProjectModels(projectId: string): Promise<void>;
}

export function createModelCache(fileSystem: FileSystem): ModelCache {
  const getDirectoryUri = (projectId: string) =>
    joinUri(fileSystem.cacheDirectory, `models/${projectId}`);
  const getEntryUri = (projectId: string, storedPath: string) =>
    joinUri(getDirectoryUri(projectId), `${storedPath}.parsed`);

  return {
    readModel: (projectId, storedPath) =>
      fileSystem
        .readBytes(getEntryUri(projectId, storedPath))
        .then(decodeModel)
        .catch(() => null),

    async writeModel(projectId, storedPath, model) {
      const uri = getEntryUri(projectId, storedPath);
      await Promise.allSettled([writeVerifiedFile(fileSystem, uri, encodeModel(model))]);
    },

    deleteModel: (projectId, storedPath) =>
      deleteTemporaryEntry(fileSystem, getEntryUri(projectId, storedPath)),
    deleteProjectModels: (projectId) =>
      deleteTemporaryEntry(fileSystem, getDirectoryUri(projectId)),
  };
}

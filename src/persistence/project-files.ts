import { getBundledTextureName } from "@/model/materials";
import { THUMBNAIL_PATH } from "@/model/project";
import { joinUri } from "@/services/file-uri";
import { listFilePaths } from "@/services/list-file-paths";

import { isFile, writeVerifiedFile } from "./file-operations";
import {
  ASSETS_PATH,
  BACKUP_JSON_PATH,
  getAssetPaths,
  getProjectUri,
  PROJECT_JSON_PATH,
  TEMPORARY_JSON_PATH,
} from "./project-paths";
import { readVersion } from "./project-versions";
import type { StorageContext } from "./storage-context";

/** The files beside a project's project.json. Paths are relative to the project's directory. */
export interface ProjectFiles {
  /** Stores `bytes` in `assets/` under a generated name, and resolves to that path. */
  addAsset(projectId: string, bytes: Uint8Array, extension: string): Promise<string>;
  /** A library texture comes from the app's bundle. Resolves to null when the file is missing. */
  readFile(projectId: string, path: string): Promise<Uint8Array | null>;
  /** Resolves to a URI for an image component, or to null when the file is missing. */
  getImageUri(projectId: string, path: string): Promise<string | null>;
  /** Moves the PNG at `pngUri` into the project, and updates the project's summary. */
  saveThumbnail(projectId: string, pngUri: string): Promise<void>;
  /**
   * Deletes the assets that neither the saved project nor its backup refers to. Call it only while
   * the project has no undo history.
   */
  removeUnusedAssets(projectId: string): Promise<void>;
}

/** Resolves to null for any other path, and for a library texture that this build lacks. */
async function readBundledTexture<Result>(
  path: string,
  readAsset: (name: string) => Promise<Result>,
): Promise<Result | null> {
  const name = getBundledTextureName(path);
  return name === null ? null : readAsset(name).catch(() => null);
}

export function createProjectFiles(context: StorageContext): ProjectFiles {
  const { index, modelCache, enqueueTask, runStaged } = context;
  const { fileSystem, bundledAssets, createId } = context.services;

  function getFileUri(projectId: string, path: string): string {
    return joinUri(getProjectUri(fileSystem, projectId), path);
  }

  /** Resolves to none while a saved version is unreadable, since it may refer to any asset. */
  async function findUnusedAssets(projectId: string): Promise<string[]> {
    const assetsUri = getFileUri(projectId, ASSETS_PATH);
    if (!(await fileSystem.getInfo(assetsUri))) return [];
    const names = await listFilePaths(fileSystem, assetsUri);
    let unusedPaths = names.map((name) => `${ASSETS_PATH}/${name}`);
    for (const versionPath of [PROJECT_JSON_PATH, TEMPORARY_JSON_PATH, BACKUP_JSON_PATH]) {
      const versionUri = getFileUri(projectId, versionPath);
      if (unusedPaths.length === 0 || !(await isFile(fileSystem, versionUri))) continue;
      const project = await readVersion(fileSystem, versionUri);
      if (!project) return [];
      // iOS can list a name with its accents decomposed.
      const usedPaths = new Set(Array.from(getAssetPaths(project), (path) => path.normalize()));
      unusedPaths = unusedPaths.filter((path) => !usedPaths.has(path.normalize()));
    }
    return unusedPaths;
  }

  return {
    addAsset: (projectId, bytes, extension) =>
      runStaged(async (stagingUri) => {
        const safeExtension = /^\w{1,16}$/.test(extension) ? extension.toLowerCase() : "bin";
        const path = `${ASSETS_PATH}/${createId()}.${safeExtension}`;
        await writeVerifiedFile(fileSystem, joinUri(stagingUri, path), bytes);
        await fileSystem.createDirectory(getFileUri(projectId, ASSETS_PATH));
        // Queued, so that a `removeUnusedAssets` in progress does not find the file.
        await enqueueTask(() =>
          fileSystem.move(joinUri(stagingUri, path), getFileUri(projectId, path)),
        );
        return path;
      }),

    async readFile(projectId, path) {
      const uri = getFileUri(projectId, path);
      if (await isFile(fileSystem, uri)) return fileSystem.readBytes(uri);
      return readBundledTexture(path, (name) => bundledAssets.readBytes(name));
    },

    async getImageUri(projectId, path) {
      const uri = getFileUri(projectId, path);
      if (await isFile(fileSystem, uri)) return fileSystem.getImageUri(uri);
      return readBundledTexture(path, (name) => bundledAssets.getFileUri(name));
    },

    saveThumbnail: (projectId, pngUri) =>
      enqueueTask(async () => {
        if (!(await fileSystem.getInfo(pngUri))?.size)
          throw new Error(`${pngUri} is missing or empty`);
        await index.updateThumbnail(projectId, async () => {
          await fileSystem.delete(getFileUri(projectId, THUMBNAIL_PATH));
          await fileSystem.move(pngUri, getFileUri(projectId, THUMBNAIL_PATH));
        });
      }),

    removeUnusedAssets: (projectId) =>
      enqueueTask(async () => {
        for (const path of await findUnusedAssets(projectId)) {
          await modelCache.deleteModel(projectId, path);
          await fileSystem.delete(getFileUri(projectId, path));
        }
      }),
  };
}

import {
  scaleTaskOptions,
  type TaskOptions,
  throwIfCancelled,
  yieldToEventLoop,
} from "@/formats/time-slices";
import { THUMBNAIL_PATH } from "@/model/project";
import type { Project } from "@/model/schemas/project";
import { getParentUri, joinUri } from "@/services/file-uri";
import type { Services } from "@/services/services";

import { copyVerifiedFile, isFile, writeVerifiedFile } from "./file-operations";
import { assignProjectId, publishProject } from "./file-project-store";
import { findPackageRoot, validateEntries } from "./package-entries";
import type { ProjectFiles } from "./project-files";
import { encodeProjectJson } from "./project-json";
import { getAssetPaths, getProjectUri, PROJECT_JSON_PATH } from "./project-paths";
import type { ProjectStore } from "./project-store";
import { createSharedFileUri } from "./shared-files";
import type { StorageContext } from "./storage-context";
import { unpackPackage } from "./unpack-package";

export const PACKAGE_EXTENSION = "rjproject";
export const PACKAGE_MIME_TYPE = "application/vnd.lintel.rjproject";

const STAGED_ARCHIVE_NAME = "package.zip";

/** A cancelled operation rejects with a `TaskCancelledError`, and leaves no files. */
export interface ProjectPackages {
  /** Zips `project`, as it is in memory, with its files. Resolves to a URI for the share sheet. */
  exportPackage(project: Project, options?: TaskOptions): Promise<string>;
  /** Zips the files of a project that cannot be loaded, as they are. Resolves like `exportPackage`. */
  exportDamagedProject(projectId: string, options?: TaskOptions): Promise<string>;
  /** Stores the package as a project with a new id. */
  importPackage(archiveUri: string, options?: TaskOptions): Promise<Project>;
  duplicateProject(projectId: string, name: string, options?: TaskOptions): Promise<Project>;
}

/** Tells a package from a USDZ, another zip or any other file by its entries, not by its name. */
export async function isProjectPackage(
  { archiver }: Pick<Services, "archiver">,
  uri: string,
): Promise<boolean> {
  return findPackageRoot(await archiver.listEntries(uri).catch(() => [])) !== null;
}

export function createProjectPackages(
  context: StorageContext,
  projectStore: ProjectStore,
  projectFiles: ProjectFiles,
): ProjectPackages {
  const { services, index, enqueueTask, runStaged } = context;
  const { fileSystem, archiver, createId } = services;

  /** Refuses an oversized project before any of it is copied or zipped. */
  async function assertPackageLimits(project: Project, json: Uint8Array): Promise<void> {
    const entries = [{ path: PROJECT_JSON_PATH, size: json.length, isDirectory: false }];
    for (const path of getAssetPaths(project)) {
      const info = await fileSystem.getInfo(joinUri(getProjectUri(fileSystem, project.id), path));
      if (info) entries.push({ ...info, path });
    }
    validateEntries(entries);
  }

  /** Copies the thumbnail and the assets in use, and resolves to the paths that are not stored. */
  async function copyStoredFiles(
    project: Project,
    outputUri: string,
    { onProgress, signal }: TaskOptions,
  ): Promise<string[]> {
    const missingPaths: string[] = [];
    const paths = Array.from(getAssetPaths(project).add(THUMBNAIL_PATH));
    for (const [pathIndex, path] of paths.entries()) {
      const sourceUri = joinUri(getProjectUri(fileSystem, project.id), path);
      if (await isFile(fileSystem, sourceUri)) {
        await copyVerifiedFile(fileSystem, sourceUri, joinUri(outputUri, path));
      } else {
        missingPaths.push(path);
      }
      onProgress?.((pathIndex + 1) / paths.length);
      throwIfCancelled(signal);
    }
    return missingPaths;
  }

  async function moveToSharedFile(archiveUri: string, projectName: string): Promise<string> {
    const sharedUri = createSharedFileUri(services, projectName, PACKAGE_EXTENSION);
    await fileSystem.createDirectory(getParentUri(sharedUri));
    await fileSystem.move(archiveUri, sharedUri);
    return sharedUri;
  }

  async function publishWithNewId(directoryUri: string, source: Project): Promise<Project> {
    const project = assignProjectId(source, createId());
    await enqueueTask(() => publishProject(context, directoryUri, project));
    return project;
  }

  /** Resolves to the URI of the archive, which is in `stagingUri`. */
  async function zipDirectory(directoryUri: string, stagingUri: string, options: TaskOptions) {
    const archiveUri = joinUri(stagingUri, STAGED_ARCHIVE_NAME);
    await archiver.zipDirectory(directoryUri, archiveUri, options);
    throwIfCancelled(options.signal);
    return archiveUri;
  }

  return {
    exportPackage: (project, options = {}) =>
      runStaged(async (stagingUri) => {
        const contentUri = joinUri(stagingUri, "content");
        const json = encodeProjectJson(project);
        await assertPackageLimits(project, json);
        await writeVerifiedFile(fileSystem, joinUri(contentUri, PROJECT_JSON_PATH), json);
        const copyOptions = scaleTaskOptions(options, 0, 0.2);
        for (const path of await copyStoredFiles(project, contentUri, copyOptions)) {
          const bundledBytes = await projectFiles.readFile(project.id, path);
          if (bundledBytes)
            await writeVerifiedFile(fileSystem, joinUri(contentUri, path), bundledBytes);
        }

        const zipOptions = scaleTaskOptions(options, 0.2, 1);
        const archiveUri = await zipDirectory(contentUri, stagingUri, zipOptions);
        // A package that import would refuse must not be mistaken for a backup.
        validateEntries(await archiver.listEntries(archiveUri));
        return moveToSharedFile(archiveUri, project.name);
      }, options.signal),

    exportDamagedProject: (projectId, options = {}) =>
      runStaged(async (stagingUri) => {
        const { name } = await enqueueTask(() => index.getSummary(projectId));
        const projectUri = getProjectUri(fileSystem, projectId);
        return moveToSharedFile(await zipDirectory(projectUri, stagingUri, options), name);
      }, options.signal),

    importPackage: (archiveUri, options = {}) =>
      runStaged(async (stagingUri) => {
        const { project, directoryUri } = await unpackPackage(
          services,
          archiveUri,
          stagingUri,
          options,
        );
        // Receives a Cancel that was pressed while project.json was being parsed.
        await yieldToEventLoop(options.signal);
        return publishWithNewId(directoryUri, project);
      }, options.signal),

    duplicateProject: (projectId, name, options = {}) =>
      runStaged(async (stagingUri) => {
        const { project } = await projectStore.load(projectId);
        await copyStoredFiles(project, stagingUri, options);
        const createdAt = new Date().toISOString();
        return publishWithNewId(stagingUri, { ...project, name, createdAt, modifiedAt: createdAt });
      }, options.signal),
  };
}

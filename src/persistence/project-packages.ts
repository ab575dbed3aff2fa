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

export interface ProjectPackages {
  /** Zips `project`, as it is in memory, with its files. Resolves to a URI for the share sheet. */
  exportPackage(project: Project): Promise<string>;
  /** Zips the files of a project that cannot be loaded, as they are. Resolves like `exportPackage`. */
  exportDamagedProject(projectId: string): Promise<string>;
  /** Stores the package as a project with a new id. */
  importPackage(archiveUri: string): Promise<Project>;
  duplicateProject(projectId: string, name: string): Promise<Project>;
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

  /** Copies the thumbnail and the assets in use, and resolves to the paths that are not stored. */
  async function copyStoredFiles(project: Project, outputUri: string): Promise<string[]> {
    const missingPaths: string[] = [];
    for (const path of getAssetPaths(project).add(THUMBNAIL_PATH)) {
      const sourceUri = joinUri(getProjectUri(fileSystem, project.id), path);
      if (await isFile(fileSystem, sourceUri)) {
        await copyVerifiedFile(fileSystem, sourceUri, joinUri(outputUri, path));
      } else {
        missingPaths.push(path);
      }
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

  return {
    exportPackage: (project) =>
      runStaged(async (stagingUri) => {
        const contentUri = joinUri(stagingUri, "content");
        const jsonUri = joinUri(contentUri, PROJECT_JSON_PATH);
        await writeVerifiedFile(fileSystem, jsonUri, encodeProjectJson(project));
        for (const path of await copyStoredFiles(project, contentUri)) {
          const bundledBytes = await projectFiles.readFile(project.id, path);
          if (bundledBytes)
            await writeVerifiedFile(fileSystem, joinUri(contentUri, path), bundledBytes);
        }

        const archiveUri = joinUri(stagingUri, STAGED_ARCHIVE_NAME);
        await archiver.zipDirectory(contentUri, archiveUri);
        // A package that import would refuse must not be mistaken for a backup.
        validateEntries(await archiver.listEntries(archiveUri));
        return moveToSharedFile(archiveUri, project.name);
      }),

    exportDamagedProject: (projectId) =>
      runStaged(async (stagingUri) => {
        const { name } = await enqueueTask(() => index.getSummary(projectId));
        const archiveUri = joinUri(stagingUri, STAGED_ARCHIVE_NAME);
        await archiver.zipDirectory(getProjectUri(fileSystem, projectId), archiveUri);
        return moveToSharedFile(archiveUri, name);
      }),

    importPackage: (archiveUri) =>
      runStaged(async (stagingUri) => {
        const { project, directoryUri } = await unpackPackage(services, archiveUri, stagingUri);
        return publishWithNewId(directoryUri, project);
      }),

    duplicateProject: (projectId, name) =>
      runStaged(async (stagingUri) => {
        const { project } = await projectStore.load(projectId);
        await copyStoredFiles(project, stagingUri);
        const createdAt = new Date().toISOString();
        return publishWithNewId(stagingUri, { ...project, name, createdAt, modifiedAt: createdAt });
      }),
  };
}

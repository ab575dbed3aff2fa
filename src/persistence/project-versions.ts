import type { Project } from "@/model/schemas/project";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

import {
  deleteTemporaryEntry,
  isFile,
  moveFileIfPresent,
  writeVerifiedFile,
} from "./file-operations";
import { encodeProjectJson, parseProjectJson } from "./project-json";
import {
  BACKUP_JSON_PATH,
  DAMAGED_JSON_PATH,
  PROJECT_JSON_PATH,
  TEMPORARY_JSON_PATH,
} from "./project-paths";
import type { LoadedProject } from "./project-store";
import { StorageError } from "./storage-error";

function getVersionUris(directoryUri: string) {
  return {
    currentUri: joinUri(directoryUri, PROJECT_JSON_PATH),
    temporaryUri: joinUri(directoryUri, TEMPORARY_JSON_PATH),
    backupUri: joinUri(directoryUri, BACKUP_JSON_PATH),
  };
}

/**
 * Resolves to null for a missing or invalid file. A failed read or a newer format rejects, because
 * opening an older version instead would overwrite a good file.
 */
export async function readVersion(fileSystem: FileSystem, uri: string): Promise<Project | null> {
  if (!(await isFile(fileSystem, uri))) return null;
  const text = await fileSystem.readText(uri);
  try {
    return parseProjectJson(text);
  } catch (error) {
    if (error instanceof StorageError && error.code === "package-too-new") throw error;
    return null;
  }
}

/** Reads the first valid one of the current, temporary and backup files. */
export async function readLatestVersion(
  fileSystem: FileSystem,
  directoryUri: string,
): Promise<LoadedProject> {
  const { currentUri, temporaryUri, backupUri } = getVersionUris(directoryUri);

  const currentProject = await readVersion(fileSystem, currentUri);
  if (currentProject) {
    await deleteTemporaryEntry(fileSystem, temporaryUri);
    return { project: currentProject, isRecovered: false };
  }

  const temporaryProject = await readVersion(fileSystem, temporaryUri);
  if (temporaryProject) {
    // Completes the interrupted save, because the next one truncates the temporary file.
    await moveFileIfPresent(fileSystem, temporaryUri, currentUri);
    return { project: temporaryProject, isRecovered: false };
  }

  const backupProject = await readVersion(fileSystem, backupUri);
  if (!backupProject) throw new StorageError("project-damaged", { directoryUri });
  // The next save would otherwise replace the only valid file with the invalid one.
  await moveFileIfPresent(fileSystem, currentUri, joinUri(directoryUri, DAMAGED_JSON_PATH));
  return { project: backupProject, isRecovered: true };
}

/** There is no atomic replace, so these steps are ordered to leave a valid file after each. */
export async function writeVersion(
  fileSystem: FileSystem,
  directoryUri: string,
  project: Project,
): Promise<void> {
  const { currentUri, temporaryUri, backupUri } = getVersionUris(directoryUri);
  await writeVerifiedFile(fileSystem, temporaryUri, encodeProjectJson(project));
  await moveFileIfPresent(fileSystem, currentUri, backupUri);
  await fileSystem.move(temporaryUri, currentUri);
}

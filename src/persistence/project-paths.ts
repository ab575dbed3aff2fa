import { listElements } from "@/model/elements";
import type { Project } from "@/model/schemas/project";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

import { StorageError } from "./storage-error";

export const PROJECT_JSON_PATH = "project.json";
export const TEMPORARY_JSON_PATH = "project.json.tmp";
export const BACKUP_JSON_PATH = "project.json.bak";
export const DAMAGED_JSON_PATH = "project.json.damaged";
export const ASSETS_PATH = "assets";

export function getProjectsUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectory, "projects");
}

/** An id can come from a link, so it is restricted to a plain directory name. */
export function isProjectId(text: string): boolean {
  return /^[\w-]+$/.test(text);
}

export function getProjectUri(fileSystem: FileSystem, projectId: string): string {
  if (!isProjectId(projectId)) throw new StorageError("project-not-found", { projectId });
  return joinUri(getProjectsUri(fileSystem), projectId);
}

/** Returns the path of every imported file and texture that `project` refers to. */
export function getAssetPaths(project: Project): Set<string> {
  const paths = new Set<string>();
  for (const element of listElements(project)) {
    if ("storedPath" in element) paths.add(element.storedPath);
    if ("companionFiles" in element) {
      for (const file of element.companionFiles) paths.add(file.storedPath);
    }
  }
  for (const { texturePath } of project.materials) {
    if (texturePath !== null) paths.add(texturePath);
  }
  return paths;
}

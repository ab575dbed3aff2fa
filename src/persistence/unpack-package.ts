import type { TaskOptions } from "@/formats/time-slices";
import { THUMBNAIL_PATH } from "@/model/project";
import type { Project } from "@/model/schemas/project";
import { joinUri } from "@/services/file-uri";

import { extractArchive, throwUnreadable } from "./extract-archive";
import { moveFileIfPresent } from "./file-operations";
import { validateProjectJsonSize } from "./package-entries";
import { parseProjectJson } from "./project-json";
import { ASSETS_PATH, getAssetPaths, PROJECT_JSON_PATH } from "./project-paths";
import type { StorageServices } from "./storage-context";
import { StorageError } from "./storage-error";

/** JSON can hold one, and a URI cannot. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/**
 * Validates a package inside `stagingUri`. Resolves to its project and to a directory that holds
 * its thumbnail and the assets that it refers to. A missing asset is not an error.
 */
export async function unpackPackage(
  services: StorageServices,
  archiveUri: string,
  stagingUri: string,
  options: TaskOptions,
): Promise<{ project: Project; directoryUri: string }> {
  const { fileSystem } = services;
  const extractedUri = joinUri(stagingUri, "extracted");
  const directoryUri = joinUri(stagingUri, "project");
  const root = await extractArchive(services, archiveUri, extractedUri, options);

  const jsonUri = joinUri(extractedUri, root + PROJECT_JSON_PATH);
  // The size in the archive's header can be false.
  validateProjectJsonSize((await fileSystem.getInfo(jsonUri))?.size ?? 0);
  const project = parseProjectJson(await fileSystem.readText(jsonUri).catch(throwUnreadable));

  function keepFile(packagePath: string, storedPath: string) {
    if (LONE_SURROGATE.test(packagePath)) throw new StorageError("package-unreadable");
    const sourceUri = joinUri(extractedUri, root + packagePath);
    return moveFileIfPresent(fileSystem, sourceUri, joinUri(directoryUri, storedPath));
  }

  for (const path of getAssetPaths(project)) {
    if (!path.startsWith(`${ASSETS_PATH}/`)) throw new StorageError("package-unreadable", { path });
    await keepFile(path, path);
  }
  await keepFile(project.thumbnailPath, THUMBNAIL_PATH);
  return { project: { ...project, thumbnailPath: THUMBNAIL_PATH }, directoryUri };
}

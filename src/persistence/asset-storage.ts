import { getExtension } from "@/formats/file-type";
import type { ImportedAsset } from "@/model/schemas/elements";
import type { Project } from "@/model/schemas/project";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

import type { ImportSource } from "./import-source";
import type { ProjectFiles } from "./project-files";
import { getAssetPaths, getProjectUri } from "./project-paths";

export interface AssetStorage {
  readonly services: { readonly fileSystem: FileSystem };
  readonly projectFiles: ProjectFiles;
}

export type StoredSource = Pick<ImportedAsset, "storedPath" | "companionFiles">;

async function hasContent(fileSystem: FileSystem, uri: string, bytes: Uint8Array) {
  if ((await fileSystem.getInfo(uri))?.size !== bytes.length) return false;
  const storedBytes = await fileSystem.readBytes(uri);
  for (let index = 0; index < bytes.length; index++) {
    if (storedBytes[index] !== bytes[index]) return false;
  }
  return true;
}

function getCompanionKey(companionFiles: StoredSource["companionFiles"]): string {
  return JSON.stringify(companionFiles.map((file) => [file.fileName, file.storedPath]).sort());
}

/** Stores the files of `source`, and reuses each one whose content `project` already holds. */
export async function storeImportSource(
  { services: { fileSystem }, projectFiles }: AssetStorage,
  project: Project,
  source: ImportSource,
): Promise<StoredSource> {
  async function storeFile(bytes: Uint8Array, extension: string, reusablePaths: Set<string>) {
    const projectUri = getProjectUri(fileSystem, project.id);
    for (const path of reusablePaths) {
      if (await hasContent(fileSystem, joinUri(projectUri, path), bytes)) return path;
    }
    return projectFiles.addAsset(project.id, bytes, extension);
  }

  const assetPaths = getAssetPaths(project);
  const companionFiles = [];
  for (const { fileName, bytes } of source.kind === "model" ? source.companions : []) {
    const storedPath = await storeFile(bytes, getExtension(fileName), assetPaths);
    companionFiles.push({ fileName, storedPath });
  }

  // Parsed content is cached by `storedPath`, so an OBJ with other companions needs its own path.
  const companionKey = getCompanionKey(companionFiles);
  for (const asset of project.importedAssets) {
    if (getCompanionKey(asset.companionFiles) !== companionKey) assetPaths.delete(asset.storedPath);
  }
  return { storedPath: await storeFile(source.bytes, source.type, assetPaths), companionFiles };
}

import { getExtension } from "@/formats/file-type";
import { type PausableTask, runInTimeSlices } from "@/formats/time-slices";
import type { ImportedAsset } from "@/model/schemas/elements";
import type { Project } from "@/model/schemas/project";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

import type { ImportSource } from "./import-source";
import type { ModelCache } from "./model-cache";
import type { ProjectFiles } from "./project-files";
import { getAssetPaths, getProjectUri } from "./project-paths";

export interface AssetStorage {
  readonly services: { readonly fileSystem: FileSystem };
  readonly projectFiles: ProjectFiles;
  readonly modelCache: ModelCache;
}

export type StoredSource = Pick<ImportedAsset, "storedPath" | "companionFiles">;

const BYTES_PER_STEP = 262_144;

function* areBytesEqual(a: Uint8Array, b: Uint8Array): PausableTask<boolean> {
  for (let start = 0; start < a.length; start += BYTES_PER_STEP) {
    for (
      let index = start, end = Math.min(start + BYTES_PER_STEP, a.length);
      index < end;
      index++
    ) {
      if (a[index] !== b[index]) return false;
    }
    yield start / a.length;
  }
  return true;
}

async function hasContent(fileSystem: FileSystem, uri: string, bytes: Uint8Array) {
  if ((await fileSystem.getInfo(uri))?.size !== bytes.length) return false;
  return runInTimeSlices(areBytesEqual(bytes, await fileSystem.readBytes(uri)));
}

function getCompanionKey(companionFiles: StoredSource["companionFiles"]): string {
  return JSON.stringify(companionFiles.map((file) => [file.fileName, file.storedPath]).sort());
}

/** Stores the files of `source`, and reuses each one whose content `project` already holds. */
export async function storeImportSource(
  { services: { fileSystem }, projectFiles, modelCache }: AssetStorage,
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
  const storedPath = await storeFile(source.bytes, source.type, assetPaths);
  if (source.kind === "model") await modelCache.writeModel(project.id, storedPath, source.model);
  return { storedPath, companionFiles };
}

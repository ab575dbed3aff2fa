import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  createExportFile,
  DEFAULT_EXPORT_OPTIONS,
  EXCHANGE_FORMATS,
  type FileFormat,
} from "@/features/export/create-export-file";
import { createExportSource } from "@/features/export/create-export-source";
import {
  describeCropping,
  describeMissingCharacters,
  describeMissingFiles,
} from "@/features/export/describe-warnings";
import { createI18n } from "@/i18n/create-i18n";
import { describeError } from "@/i18n/describe-error";
import { ExpectedError } from "@/model/expected-error";
import { type AssetContent, resolveVisibleElements } from "@/model/resolved-elements";
import type { Project } from "@/model/schemas/project";
import { loadAssetContent } from "@/persistence/asset-loading";
import { createPersistence } from "@/persistence/persistence";
import { joinUri } from "@/services/file-uri";

import { createFflateArchiver } from "../services/fflate-archiver";
import { createMemoryFileSystem } from "../services/memory-file-system";
import { createMemoryKeyValueStore } from "../services/memory-key-value-store";
import { nodeBundledAssets } from "../services/node-bundled-assets";

const i18n = createI18n("en");
const { t } = i18n;
const fileSystem = createMemoryFileSystem();
const persistence = createPersistence({
  fileSystem,
  archiver: createFflateArchiver(fileSystem),
  keyValueStore: createMemoryKeyValueStore(),
  bundledAssets: nodeBundledAssets,
  createId: randomUUID,
});
const { projectFiles, projectPackages } = persistence;

const OUTPUT_FORMATS = ["rjproject", ...EXCHANGE_FORMATS] as const;

/** Prints the warnings that the Export sheet would show. */
async function exportProject(project: Project, format: FileFormat): Promise<Uint8Array> {
  if (format === "rjproject")
    return fileSystem.readBytes(await projectPackages.exportPackage(project));

  const readProjectFile = (filePath: string) => projectFiles.readFile(project.id, filePath);
  const assetContents = new Map<string, AssetContent>();
  for (const asset of project.importedAssets) {
    if (assetContents.has(asset.storedPath)) continue;
    assetContents.set(asset.storedPath, await loadAssetContent(persistence, project.id, asset));
  }
  const elements = resolveVisibleElements(project, assetContents);
  const source = createExportSource(project, elements, i18n, ["en-GB"]);
  const context = { bundledAssets: nodeBundledAssets, readFile: readProjectFile };
  const file = await createExportFile(format, source, DEFAULT_EXPORT_OPTIONS, context);
  const warnings = [
    describeMissingFiles(elements, t),
    describeMissingCharacters(file.missingCharacters, t),
    describeCropping(file.layout, t),
  ];
  for (const warning of warnings) if (warning) console.warn(warning);
  return file.bytes;
}

async function convertProject(inputPath = "", outputPath = ""): Promise<void> {
  const extension = path.extname(outputPath).toLowerCase();
  const format = OUTPUT_FORMATS.find((candidate) => `.${candidate}` === extension);
  if (!format) {
    throw new Error(
      `Usage: npm run convert:project -- INPUT.rjproject OUTPUT.{${OUTPUT_FORMATS.join()}}`,
    );
  }
  const archiveUri = joinUri(fileSystem.cacheDirectory, "input.rjproject");
  await fileSystem.writeBytes(archiveUri, await readFile(inputPath));
  const project = await projectPackages.importPackage(archiveUri);
  await writeFile(outputPath, await exportProject(project, format));
}

convertProject(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error instanceof ExpectedError ? describeError(error, t) : error.message);
  if (error.cause instanceof Error) console.error(`Cause: ${error.cause.message}`);
  process.exitCode = 1;
});

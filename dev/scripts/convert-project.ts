import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { createI18n } from "@/i18n/create-i18n";
import { describeError } from "@/i18n/describe-error";
import { ExpectedError } from "@/model/expected-error";
import type { Project } from "@/model/schemas/project";
import { createPersistence } from "@/persistence/persistence";
import { joinUri } from "@/services/file-uri";

import { createFflateArchiver } from "../services/fflate-archiver";
import { createMemoryFileSystem } from "../services/memory-file-system";
import { createMemoryKeyValueStore } from "../services/memory-key-value-store";
import { nodeBundledAssets } from "../services/node-bundled-assets";

const { t } = createI18n("en");
const fileSystem = createMemoryFileSystem();
const { projectPackages } = createPersistence({
  fileSystem,
  archiver: createFflateArchiver(fileSystem),
  keyValueStore: createMemoryKeyValueStore(),
  bundledAssets: nodeBundledAssets,
  createId: randomUUID,
});

const EXPORTERS_BY_EXTENSION: Record<string, (project: Project) => Promise<Uint8Array>> = {
  ".rjproject": async (project) =>
    fileSystem.readBytes(await projectPackages.exportPackage(project)),
};

async function convertProject(inputPath = "", outputPath = ""): Promise<void> {
  const exportProject = EXPORTERS_BY_EXTENSION[path.extname(outputPath).toLowerCase()];
  if (!exportProject) {
    const extensions = Object.keys(EXPORTERS_BY_EXTENSION).join(", ");
    throw new Error(`Usage: npm run convert:project -- INPUT.rjproject OUTPUT (${extensions})`);
  }
  const archiveUri = joinUri(fileSystem.cacheDirectory, "input.rjproject");
  await fileSystem.writeBytes(archiveUri, await readFile(inputPath));
  await writeFile(outputPath, await exportProject(await projectPackages.importPackage(archiveUri)));
}

convertProject(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error instanceof ExpectedError ? describeError(error, t) : error.message);
  if (error.cause instanceof Error) console.error(`Cause: ${error.cause.message}`);
  process.exitCode = 1;
});

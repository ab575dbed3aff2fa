import { unzipSync, type Zippable, zipSync } from "fflate";

import type { FileSystem } from "@/services/file-system";
import { getParentUri, joinUri } from "@/services/file-uri";
import { listFilePaths } from "@/services/list-file-paths";
import type { ArchiveEntry, ArchiveOptions, Archiver } from "@/services/services";

/** Like the phone's archiver, it reports progress and stops only between two entries. */
async function forEachEntry(
  paths: string[],
  { onProgress, signal }: ArchiveOptions,
  processEntry: (path: string) => Promise<void>,
) {
  for (const [index, path] of paths.entries()) {
    if (signal?.aborted) throw new Error("Operation cancelled");
    await processEntry(path);
    onProgress?.((index + 1) / paths.length);
  }
}

/** The archiver of the preview, the scripts and the tests. */
export function createFflateArchiver(fileSystem: FileSystem): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri, options = {}) {
      const files: Zippable = {};
      await forEachEntry(await listFilePaths(fileSystem, directoryUri), options, async (path) => {
        files[path] = await fileSystem.readBytes(joinUri(directoryUri, path));
      });
      await fileSystem.writeBytes(archiveUri, zipSync(files));
    },

    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize, isDirectory: name.endsWith("/") });
          return false;
        },
      });
      return entries;
    },

    async unzipArchive(archiveUri, directoryUri, options = {}) {
      const files = unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name }) => !name.endsWith("/"),
      });
      await forEachEntry(Object.keys(files), options, async (path) => {
        const uri = joinUri(directoryUri, path.replace(/^\.\//, ""));
        await fileSystem.createDirectory(getParentUri(uri));
        await fileSystem.writeBytes(uri, files[path]);
      });
    },
  };
}

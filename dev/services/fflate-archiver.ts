import { unzipSync, type Zippable, zipSync } from "fflate";

import type { FileSystem } from "@/services/file-system";
import { getParentUri, joinUri } from "@/services/file-uri";
import { listFilePaths } from "@/services/list-file-paths";
import type { ArchiveEntry, Archiver } from "@/services/services";

/** The archiver of the preview, the scripts and the tests. */
export function createFflateArchiver(fileSystem: FileSystem): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri) {
      const files: Zippable = {};
      for (const path of await listFilePaths(fileSystem, directoryUri)) {
        files[path] = await fileSystem.readBytes(joinUri(directoryUri, path));
      }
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

    async unzipArchive(archiveUri, directoryUri) {
      const files = unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name }) => !name.endsWith("/"),
      });
      for (const [path, bytes] of Object.entries(files)) {
        const uri = joinUri(directoryUri, path.replace(/^\.\//, ""));
        await fileSystem.createDirectory(getParentUri(uri));
        await fileSystem.writeBytes(uri, bytes);
      }
    },
  };
}

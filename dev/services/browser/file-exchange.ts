import type { FileSystem } from "@/services/file-system";
import { getFileName } from "@/services/file-uri";
import type { DocumentPicker, PhotoLibrary, ShareSheet } from "@/services/services";

import { createBlob, writeCacheFile } from "./blobs";

function openFileDialog(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function downloadFile(fileSystem: FileSystem, uri: string, mimeType: string) {
  const href = URL.createObjectURL(createBlob(await fileSystem.readBytes(uri), mimeType));
  Object.assign(document.createElement("a"), { href, download: getFileName(uri) }).click();
  URL.revokeObjectURL(href);
}

export function createDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  async function copyToCache(file: File) {
    return { name: file.name, size: file.size, uri: await writeCacheFile(fileSystem, file, "tmp") };
  }

  return {
    pickFiles: async ({ multiple }) =>
      Promise.all((await openFileDialog(multiple)).map(copyToCache)),
  };
}

export function createShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      if (!uri.startsWith(fileSystem.cacheDirectory)) {
        throw new Error(`Android shares only from the cache directory, received ${uri}`);
      }
      await downloadFile(fileSystem, uri, mimeType);
      return "shared";
    },
  };
}

export function createPhotoLibrary(fileSystem: FileSystem): PhotoLibrary {
  return {
    async saveImage(uri) {
      await downloadFile(fileSystem, uri, "image/png");
      return "saved";
    },
  };
}

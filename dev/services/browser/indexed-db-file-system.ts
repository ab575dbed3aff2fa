import { createStore, entries as readEntries, promisifyRequest } from "idb-keyval";

import type { FileSystem } from "@/services/file-system";

import { createMemoryFileSystem, type FileEntry } from "../memory-file-system";
import { createBlob } from "./blobs";

/** The document directory is written through to IndexedDB. A reload purges the cache directory. */
export async function createIndexedDbFileSystem(): Promise<FileSystem> {
  const runTransaction = createStore("lintel", "files");
  const entries = new Map(await readEntries<string, FileEntry>(runTransaction));
  const fileSystem = createMemoryFileSystem(entries, persistEntries);
  const objectUrls = new WeakMap<Uint8Array, string>();

  function persistEntries(uris: readonly string[]): Promise<void> {
    return runTransaction("readwrite", (store) => {
      for (const uri of uris.filter((uri) => uri.startsWith(fileSystem.documentDirectory))) {
        if (entries.has(uri)) store.put(entries.get(uri), uri);
        else store.delete(uri);
      }
      return promisifyRequest(store.transaction);
    });
  }

  return {
    ...fileSystem,

    async getFreeSpace() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async getImageUri(uri) {
      const bytes = entries.get(uri)?.bytes;
      if (!bytes) throw new Error(`No file exists at ${uri}`);
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}

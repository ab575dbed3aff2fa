import type { FileSystem } from "@/services/file-system";
import { getFileName, getParentUri } from "@/services/file-uri";

export interface FileEntry {
  /** Null for a directory. */
  readonly bytes: Uint8Array | null;
  readonly modificationTime: number;
}

const ROOT_URI = "file:///device";
const DOCUMENT_DIRECTORY = `${ROOT_URI}/documents`;
const CACHE_DIRECTORY = `${ROOT_URI}/cache`;

/**
 * A file system over `entries`, keyed by URI, that rejects wherever the phone's does. Each change
 * awaits `onChange` with the URIs that it wrote or deleted.
 */
export function createMemoryFileSystem(
  entries: Map<string, FileEntry> = new Map(),
  onChange?: (uris: readonly string[]) => Promise<void>,
): FileSystem {
  let lastModificationTime = 0;

  function setEntry(uri: string, bytes: Uint8Array | null) {
    // Strictly increasing, because writes to memory can share a millisecond.
    lastModificationTime = Math.max(Date.now(), lastModificationTime + 1);
    entries.set(uri, { bytes, modificationTime: lastModificationTime });
  }

  function getBytes(uri: string): Uint8Array {
    const bytes = entries.get(uri)?.bytes;
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  function assertDirectory(uri: string) {
    if (entries.get(uri)?.bytes !== null) throw new Error(`No directory exists at ${uri}`);
  }

  function assertNewEntry(uri: string) {
    assertDirectory(getParentUri(uri));
    if (entries.has(uri)) throw new Error(`${uri} already exists`);
  }

  /** Removes and returns the entry at `rootUri` and everything under it. */
  function removeTree(rootUri: string): [string, FileEntry][] {
    const prefix = `${rootUri}/`;
    const tree = [...entries].filter(([uri]) => uri === rootUri || uri.startsWith(prefix));
    for (const [uri] of tree) entries.delete(uri);
    return tree;
  }

  async function writeBytes(uri: string, bytes: Uint8Array) {
    if (!entries.get(uri)?.bytes) assertNewEntry(uri);
    setEntry(uri, new Uint8Array(bytes));
    await onChange?.([uri]);
  }

  async function createDirectory(uri: string) {
    if (!uri.startsWith(`${ROOT_URI}/`)) throw new Error(`${uri} is outside the app's storage`);
    if (!entries.has(uri)) await createDirectory(getParentUri(uri));
    if (entries.has(uri)) return assertDirectory(uri);
    setEntry(uri, null);
    await onChange?.([uri]);
  }

  setEntry(DOCUMENT_DIRECTORY, null);
  setEntry(CACHE_DIRECTORY, null);

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    readBytes: async (uri) => getBytes(uri).slice(),
    readText: async (uri) => new TextDecoder("utf-8", { ignoreBOM: true }).decode(getBytes(uri)),
    writeBytes,
    createDirectory,
    getFreeSpace: async () => Infinity,
    getImageUri: async (uri) => uri,

    async getInfo(uri) {
      const entry = entries.get(uri);
      if (!entry) return null;
      const { bytes, modificationTime } = entry;
      return { isDirectory: bytes === null, size: bytes?.length ?? 0, modificationTime };
    },

    async listDirectory(directoryUri) {
      assertDirectory(directoryUri);
      return [...entries.keys()]
        .filter((uri) => getParentUri(uri) === directoryUri)
        .map(getFileName);
    },

    async move(sourceUri, destinationUri) {
      if (!entries.has(sourceUri)) throw new Error(`Nothing exists at ${sourceUri}`);
      assertNewEntry(destinationUri);
      const changedUris: string[] = [];
      for (const [uri, entry] of removeTree(sourceUri)) {
        const movedUri = destinationUri + uri.slice(sourceUri.length);
        entries.set(movedUri, entry);
        changedUris.push(uri, movedUri);
      }
      await onChange?.(changedUris);
    },

    async copyFile(sourceUri, destinationUri) {
      assertNewEntry(destinationUri);
      await writeBytes(destinationUri, getBytes(sourceUri));
    },

    async delete(rootUri) {
      if (!entries.has(rootUri)) return;
      const deletedUris = removeTree(rootUri).map(([uri]) => uri);
      await onChange?.(deletedUris);
    },
  };
}

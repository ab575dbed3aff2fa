import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { Directory, File, Paths } from "expo-file-system";

import type { FileSystem } from "../file-system";

/** `Paths.info` would be one call, but on Android it throws for a `content://` URI. */
function findEntry(uri: string): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, "");
}

export const fileSystem: FileSystem = {
  documentDirectory: removeTrailingSlash(Paths.document.uri),
  cacheDirectory: removeTrailingSlash(Paths.cache.uri),

  async getInfo(uri) {
    const entry = findEntry(uri);
    if (entry instanceof File) {
      return {
        isDirectory: false,
        size: entry.size ?? 0,
        modificationTime: entry.lastModified ?? 0,
      };
    }
    return entry && { isDirectory: true, size: 0, modificationTime: 0 };
  },

  readBytes: async (uri) => new File(uri).bytes(),
  // `File.text` guesses the encoding on iOS, and throws for a truncated character.
  readText: async (uri) => utf8toStringLoose(await new File(uri).bytes()),
  writeBytes: async (uri, bytes) => new File(uri).write(bytes),
  listDirectory: async (uri) => new Directory(uri).list().map((entry) => entry.name),
  createDirectory: async (uri) =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),

  async move(sourceUri, destinationUri) {
    const source = findEntry(sourceUri);
    if (!source) throw new Error(`Nothing exists at ${sourceUri}`);
    // The library would nest a directory inside an existing one.
    if (findEntry(destinationUri)) throw new Error(`${destinationUri} already exists`);
    await source.move(
      source instanceof File ? new File(destinationUri) : new Directory(destinationUri),
    );
  },

  async copyFile(sourceUri, destinationUri) {
    const source = new File(sourceUri);
    const destination = new File(destinationUri);
    await source.copy(destination);
    // Copying a content:// URI that is served through a pipe succeeds with an empty file.
    if (!destination.size) await destination.write(await source.bytes());
  },

  delete: async (uri) => findEntry(uri)?.delete(),
  getFreeSpace: async () => Paths.availableDiskSpace,
  getImageUri: async (uri) => uri,
};

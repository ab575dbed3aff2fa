import type { FileSystem } from "@/services/file-system";
import { getParentUri } from "@/services/file-uri";

import { toStorageError } from "./storage-error";

/** A write to a full disk can end early without an exception. */
async function assertFileSize(fileSystem: FileSystem, uri: string, expectedSize?: number) {
  const size = (await fileSystem.getInfo(uri))?.size;
  if (size !== expectedSize) throw new Error(`${uri} has ${size} bytes, expected ${expectedSize}`);
}

/** Creates the file's directory too. A failure leaves no partial file. */
export async function writeVerifiedFile(
  fileSystem: FileSystem,
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await fileSystem.createDirectory(getParentUri(uri));
    await fileSystem.writeBytes(uri, bytes);
    await assertFileSize(fileSystem, uri, bytes.length);
  } catch (cause) {
    const error = await toStorageError(fileSystem, cause);
    await deleteTemporaryEntry(fileSystem, uri);
    throw error;
  }
}

/** Creates the destination's directory too. */
export async function copyVerifiedFile(
  fileSystem: FileSystem,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  await fileSystem.createDirectory(getParentUri(destinationUri));
  await fileSystem.copyFile(sourceUri, destinationUri);
  await assertFileSize(fileSystem, destinationUri, (await fileSystem.getInfo(sourceUri))?.size);
}

export async function isFile(fileSystem: FileSystem, uri: string): Promise<boolean> {
  return (await fileSystem.getInfo(uri))?.isDirectory === false;
}

/** Replaces the destination, and creates its directory. Does nothing without a source file. */
export async function moveFileIfPresent(
  fileSystem: FileSystem,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  if (!(await isFile(fileSystem, sourceUri))) return;
  await fileSystem.createDirectory(getParentUri(destinationUri));
  await fileSystem.delete(destinationUri);
  await fileSystem.move(sourceUri, destinationUri);
}

/** Never rejects: whatever remains at `uri` is deleted on the next launch. */
export async function deleteTemporaryEntry(fileSystem: FileSystem, uri: string): Promise<void> {
  await Promise.allSettled([fileSystem.delete(uri)]);
}

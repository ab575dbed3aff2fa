import { ExpectedError } from "@/model/expected-error";
import { BYTES_PER_MEGABYTE } from "@/model/limits";
import type { FileSystem } from "@/services/file-system";

export type StorageErrorCode =
  | "package-too-new"
  | "package-unreadable"
  | "package-too-large"
  | "package-too-many-files"
  | "package-drawing-too-large"
  | "project-not-found"
  | "project-damaged"
  | "project-invalid"
  | "storage-full"
  | "storage-write-failed";

export class StorageError extends ExpectedError<StorageErrorCode> {}

/** Android counts reserved blocks as free, so a full disk can report up to this many bytes. */
const FULL_DISK_FREE_BYTES = 256 * BYTES_PER_MEGABYTE;

/**
 * Classifies a failed file operation. A full disk has no error of its own, so the free space
 * chooses between `storage-full` and `defaultCode`.
 */
export async function toStorageError(
  fileSystem: FileSystem,
  cause: unknown,
  defaultCode: StorageErrorCode = "storage-write-failed",
): Promise<ExpectedError> {
  if (cause instanceof ExpectedError) return cause;
  const freeBytes = await fileSystem.getFreeSpace().catch(() => Infinity);
  const code = freeBytes < FULL_DISK_FREE_BYTES ? "storage-full" : defaultCode;
  return new StorageError(code, {}, { cause });
}

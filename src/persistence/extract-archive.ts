import { type TaskOptions, throwIfCancelled } from "@/formats/time-slices";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

import { moveFileIfPresent } from "./file-operations";
import { getUnpackedSize, normalizeEntryPath, validateEntries } from "./package-entries";
import type { StorageServices } from "./storage-context";
import { StorageError, toStorageError } from "./storage-error";

const SIZE_CHECK_INTERVAL_MS = 500;

export function throwUnreadable(cause: unknown): never {
  throw new StorageError("package-unreadable", {}, { cause });
}

/** In bytes, for a file or for everything in a directory. */
async function getTotalSize(fileSystem: FileSystem, uri: string): Promise<number> {
  const info = await fileSystem.getInfo(uri);
  if (!info?.isDirectory) return info?.size ?? 0;
  let size = 0;
  for (const name of await fileSystem.listDirectory(uri)) {
    size += await getTotalSize(fileSystem, joinUri(uri, name));
  }
  return size;
}

/** The archiver has no size limit and the headers can be false, so its output is measured. */
async function unzipWithinSize(
  { fileSystem, archiver }: StorageServices,
  archiveUri: string,
  outputUri: string,
  maxSize: number,
  { onProgress, signal }: TaskOptions,
): Promise<void> {
  const controller = new AbortController();
  const stopUnzipping = () => controller.abort();

  async function assertOutputSize() {
    const size = await getTotalSize(fileSystem, outputUri);
    if (size <= maxSize) return;
    stopUnzipping();
    throw new Error(`The archive unpacks to at least ${size} bytes, and states ${maxSize}`);
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleSizeCheck() {
    if (controller.signal.aborted) return;
    // A check that fails is repeated after the archiver has stopped, and reported then.
    const checkSize = () => Promise.allSettled([assertOutputSize()]).then(scheduleSizeCheck);
    timer = setTimeout(checkSize, SIZE_CHECK_INTERVAL_MS);
  }

  throwIfCancelled(signal);
  signal?.addEventListener("abort", stopUnzipping);
  scheduleSizeCheck();
  try {
    await archiver
      .unzipArchive(archiveUri, outputUri, { onProgress, signal: controller.signal })
      .finally(assertOutputSize);
  } catch (cause) {
    throw await toStorageError(fileSystem, cause, "package-unreadable");
  } finally {
    controller.abort();
    clearTimeout(timer);
    signal?.removeEventListener("abort", stopUnzipping);
  }
}

/** Checks the limits, unpacks a package, and resolves to the prefix of its paths in `outputUri`. */
export async function extractArchive(
  services: StorageServices,
  archiveUri: string,
  outputUri: string,
  options: TaskOptions,
): Promise<string> {
  const { fileSystem, archiver } = services;
  const entries = await archiver.listEntries(archiveUri).catch(throwUnreadable);
  const root = validateEntries(entries);
  const statedSize = getUnpackedSize(entries);
  if (statedSize > (await fileSystem.getFreeSpace())) throw new StorageError("storage-full");

  await unzipWithinSize(services, archiveUri, outputUri, statedSize, options);
  // Android extracts a path with backslashes as one file name.
  for (const { path } of entries.filter((entry) => /\\[^\\]+$/.test(entry.path))) {
    const destinationUri = joinUri(outputUri, normalizeEntryPath(path));
    await moveFileIfPresent(fileSystem, joinUri(outputUri, path), destinationUri);
  }
  return root;
}

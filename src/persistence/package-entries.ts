import { BYTES_PER_MEGABYTE } from "@/model/limits";
import type { ArchiveEntry } from "@/services/services";

import { PROJECT_JSON_PATH } from "./project-paths";
import { StorageError } from "./storage-error";

const MAX_UNPACKED_MEGABYTES = 1000;
const MAX_PROJECT_JSON_MEGABYTES = 50;
const MAX_ENTRY_COUNT = 10_000;

/** Matches an absolute path and one with a `..` segment. */
const ESCAPING_PATH = /^[/\\]|^[a-z]:[/\\]|(^|[/\\])\.\.([/\\]|$)/i;

/** Archivers differ: some write `./` before each path, and some separate with backslashes. */
export function normalizeEntryPath(path: string): string {
  return path.replace(/\\/g, "/").replace(/^\.\//, "");
}

/**
 * Returns the prefix of the package's paths: empty, or an enclosing directory with its trailing
 * slash. Returns null for an archive without a project.json.
 */
export function findPackageRoot(entries: readonly ArchiveEntry[]): string | null {
  const roots = entries
    .map((entry) => normalizeEntryPath(entry.path))
    .filter((path) => `/${path}`.endsWith(`/${PROJECT_JSON_PATH}`))
    .map((path) => path.slice(0, -PROJECT_JSON_PATH.length));
  return roots.sort((a, b) => a.length - b.length).at(0) ?? null;
}

export function getUnpackedSize(entries: readonly ArchiveEntry[]): number {
  return entries.reduce((size, entry) => size + entry.size, 0);
}

export function validateProjectJsonSize(size: number): void {
  if (size > MAX_PROJECT_JSON_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new StorageError("package-drawing-too-large", { megabytes: MAX_PROJECT_JSON_MEGABYTES });
  }
}

/** Checks an archive's headers before anything is unpacked, and returns the package's root. */
export function validateEntries(entries: readonly ArchiveEntry[]): string {
  const root = findPackageRoot(entries);
  if (root === null || entries.some((entry) => ESCAPING_PATH.test(entry.path))) {
    throw new StorageError("package-unreadable");
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new StorageError("package-too-many-files", { limit: MAX_ENTRY_COUNT });
  }
  if (getUnpackedSize(entries) > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new StorageError("package-too-large", { megabytes: MAX_UNPACKED_MEGABYTES });
  }
  for (const { path, size } of entries) {
    if (normalizeEntryPath(path) === root + PROJECT_JSON_PATH) validateProjectJsonSize(size);
  }
  return root;
}

import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";
import type { Services } from "@/services/services";

import { deleteTemporaryEntry, writeVerifiedFile } from "./file-operations";

type SharedFileServices = Pick<Services, "fileSystem" | "createId">;

const DEFAULT_BASE_NAME = "Lintel";

/** What file systems or URIs reserve, control and direction characters, and lone surrogates. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#\0-\x1f\x7f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a name that is legal on iOS, Android, Windows and macOS. */
export function createFileName(projectName: string, extension: string): string {
  const baseName = projectName
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(WINDOWS_DEVICE_NAME, "$1_");
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}

function getSharedFilesUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.cacheDirectory, "shared");
}

/** Each file has a directory of its own, because a recipient may still be reading the last one. */
export function createSharedFileUri(
  { fileSystem, createId }: SharedFileServices,
  projectName: string,
  extension: string,
): string {
  const path = `${createId()}/${createFileName(projectName, extension)}`;
  return joinUri(getSharedFilesUri(fileSystem), path);
}

/** Resolves to the URI of a cache file for the share sheet, named after the project. */
export async function writeSharedFile(
  services: SharedFileServices,
  projectName: string,
  extension: string,
  bytes: Uint8Array,
): Promise<string> {
  const uri = createSharedFileUri(services, projectName, extension);
  await writeVerifiedFile(services.fileSystem, uri, bytes);
  return uri;
}

/** Call at launch only: a recipient can read its file long after the share sheet has closed. */
export function deleteSharedFiles(fileSystem: FileSystem): Promise<void> {
  return deleteTemporaryEntry(fileSystem, getSharedFilesUri(fileSystem));
}

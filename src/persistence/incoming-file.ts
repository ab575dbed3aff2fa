import { getExtension } from "@/formats/file-type";
import { ImportError } from "@/model/import-error";
import { getFileName, getParentUri, joinUri } from "@/services/file-uri";
import type { PickedFile, Services } from "@/services/services";

import { deleteTemporaryEntry } from "./file-operations";

/** An Android document id ends in a path, as in `primary:Download/plan.dxf`, or is only a number. */
function getIncomingName(url: string): string | null {
  const name = getFileName(url.replace(/[?#].*/, "")).replace(/.*[:/]/, "");
  return getExtension(name) === "" ? null : name;
}

/** iOS copies an opened file into the app's inbox, and names it through the `/private` link. */
function isInboxCopy(url: string, documentDirectory: string): boolean {
  const normalizeUri = (uri: string) => uri.replace("file:///private/", "file:///");
  return normalizeUri(getParentUri(url)) === normalizeUri(joinUri(documentDirectory, "Inbox"));
}

/** Copies the file that another app opened at `url` to the cache, as the document picker does. */
export async function receiveIncomingFile(
  { fileSystem, createId }: Pick<Services, "fileSystem" | "createId">,
  url: string,
  defaultName: string,
): Promise<PickedFile> {
  const uri = joinUri(fileSystem.cacheDirectory, createId());
  try {
    await fileSystem.copyFile(url, uri);
    const size = (await fileSystem.getInfo(uri))?.size ?? 0;
    return { name: getIncomingName(url) ?? defaultName, uri, size };
  } catch (cause) {
    await deleteTemporaryEntry(fileSystem, uri);
    throw new ImportError("import-file-unreadable", {}, { cause });
  } finally {
    if (isInboxCopy(url, fileSystem.documentDirectory)) await deleteTemporaryEntry(fileSystem, url);
  }
}

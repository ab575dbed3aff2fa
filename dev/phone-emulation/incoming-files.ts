import { redirectSystemPath } from "@/features/import/import-queue";
import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

/** A file dropped on the window arrives as one that another app opens on iOS: through the inbox. */
export function installIncomingFiles(fileSystem: FileSystem): void {
  const inboxUri = joinUri(fileSystem.documentDirectory, "Inbox");

  async function openFile(file: File) {
    const uri = joinUri(inboxUri, file.name);
    await fileSystem.createDirectory(inboxUri);
    await fileSystem.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
    redirectSystemPath({ path: uri, initial: false });
  }

  window.addEventListener("dragover", (event) => event.preventDefault());
  window.addEventListener("drop", (event) => {
    event.preventDefault();
    for (const file of Array.from(event.dataTransfer?.files ?? [])) void openFile(file);
  });
}

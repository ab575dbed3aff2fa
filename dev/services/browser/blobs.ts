import type { FileSystem } from "@/services/file-system";
import { joinUri } from "@/services/file-uri";

export function createBlob(bytes: Uint8Array, mimeType?: string): Blob {
  return new Blob([bytes.slice()], { type: mimeType });
}

/** Resolves to the URI of a copy of `blob` under a generated name. */
export async function writeCacheFile(
  fileSystem: FileSystem,
  blob: Blob,
  extension: string,
): Promise<string> {
  const uri = joinUri(fileSystem.cacheDirectory, `${crypto.randomUUID()}.${extension}`);
  await fileSystem.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}

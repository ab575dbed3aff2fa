import type { FileSystem } from "./file-system";
import { joinUri } from "./file-uri";

/** Resolves to the relative path of every file under `directoryUri`, at any depth. */
export async function listFilePaths(
  fileSystem: FileSystem,
  directoryUri: string,
): Promise<string[]> {
  const paths: string[] = [];
  for (const name of await fileSystem.listDirectory(directoryUri)) {
    const uri = joinUri(directoryUri, name);
    if ((await fileSystem.getInfo(uri))?.isDirectory) {
      for (const path of await listFilePaths(fileSystem, uri)) paths.push(`${name}/${path}`);
    } else {
      paths.push(name);
    }
  }
  return paths;
}

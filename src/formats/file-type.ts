import { isDwgFile, isDxfFile } from "./dxf/file-detection";
import { isImageFile } from "./image-info";
import { isObjFile } from "./obj/parse-obj";
import { isUsdzFile } from "./usdz/parse-usdz";

/** The parser that reads a file, or that explains why it cannot. */
export type FileType = "dxf" | "obj" | "usdz" | "image";

const EXTENSION = /\.([a-z\d]{0,4}[a-z][a-z\d]{0,8})$/i;

const TYPES_BY_EXTENSION = new Map<string, FileType>([
  ["dxf", "dxf"],
  ["obj", "obj"],
  ["usdz", "usdz"],
  ["png", "image"],
  ["jpg", "image"],
  ["jpeg", "image"],
]);

/** Returns the extension in lower case without its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[1].toLowerCase() ?? "";
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION, "");
}

/** The content decides. `fileName` only assigns a damaged file to the parser that reports it. */
export function detectFileType(bytes: Uint8Array, fileName: string): FileType | null {
  if (isUsdzFile(bytes)) return "usdz";
  if (isDwgFile(bytes) || isDxfFile(bytes)) return "dxf";
  if (isImageFile(bytes)) return "image";
  if (isObjFile(bytes)) return "obj";
  return TYPES_BY_EXTENSION.get(getExtension(fileName)) ?? null;
}

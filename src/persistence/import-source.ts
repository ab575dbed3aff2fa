import { assertDxfFileSize } from "@/formats/dxf/limits";
import { parseDxf } from "@/formats/dxf/parse-dxf";
import { detectFileType, type FileType, getExtension } from "@/formats/file-type";
import { ImageError, readImageInfo } from "@/formats/image-info";
import { assertModelFileSize } from "@/formats/model-limits";
import type { CompanionFile } from "@/formats/obj/mtl-materials";
import { parseObj } from "@/formats/obj/parse-obj";
import { runInTimeSlices, type TaskOptions, yieldToEventLoop } from "@/formats/time-slices";
import { parseUsdz } from "@/formats/usdz/parse-usdz";
import type { Size } from "@/geometry/types";
import { ImportError } from "@/model/import-error";
import { BYTES_PER_MEGABYTE } from "@/model/limits";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import type { ParsedModel } from "@/model/parsed-model";
import type { PickedFile, Services } from "@/services/services";

import { isProjectPackage, PACKAGE_EXTENSION } from "./project-packages";

const MAX_FILE_MEGABYTES = 50;
const MAX_SELECTION_MEGABYTES = 150;

/** In pixels. */
const MAX_STORED_IMAGE_SIDE = 4096;

type SourceServices = Pick<Services, "fileSystem" | "imageResizer">;

interface SourceFile {
  readonly fileName: string;
  /** What the project stores. */
  readonly bytes: Uint8Array;
}

export interface DrawingSource extends SourceFile {
  readonly kind: "drawing";
  readonly type: "dxf";
  readonly drawing: ParsedDrawing;
}

export interface ModelSource extends SourceFile {
  readonly kind: "model";
  readonly type: "obj" | "usdz";
  readonly companions: readonly CompanionFile[];
  readonly model: ParsedModel;
}

export interface ImageSource extends SourceFile {
  readonly kind: "image";
  readonly type: "png" | "jpeg";
  /** In pixels, upright. */
  readonly size: Size;
  /** A copy of `bytes` in the cache directory, which the receiver deletes. */
  readonly cacheUri: string;
  /** For an image component. Valid until `cacheUri` is deleted. */
  readonly previewUri: string;
}

/** A file that has been read and can be placed in a project. */
export type ImportSource = DrawingSource | ModelSource | ImageSource;

interface DetectedFile extends SourceFile {
  readonly uri: string;
  readonly type: FileType | null;
}

/** A damaged package is recognised by its name, so that it is refused as a package. */
export async function isPackageSelection(
  services: Pick<Services, "archiver">,
  files: readonly PickedFile[],
): Promise<boolean> {
  if (files.length !== 1) return false;
  const [{ name, uri }] = files;
  return getExtension(name) === PACKAGE_EXTENSION || isProjectPackage(services, uri);
}

function assertSize(size: number, maxMegabytes: number): void {
  if (size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError("import-too-large", { maxMegabytes });
  }
}

/** No content has been read yet, so the extension selects the message. */
function assertSelectionSize(files: readonly PickedFile[]): void {
  for (const { name, size } of files) {
    const extension = getExtension(name);
    if (extension === "dxf") assertDxfFileSize(size);
    if (extension === "obj" || extension === "usdz") assertModelFileSize(size);
    assertSize(size, MAX_FILE_MEGABYTES);
  }
  const totalSize = files.reduce((sum, file) => sum + file.size, 0);
  if (totalSize === 0) throw new ImportError("import-file-empty");
  assertSize(totalSize, MAX_SELECTION_MEGABYTES);
}

/** Returns the one OBJ file among its companions, or else the only file. */
function findMainFile(files: readonly DetectedFile[]): DetectedFile {
  const mainFiles = files.filter(({ type }) => type !== null && type !== "image");
  if (mainFiles.length === 1 && mainFiles[0].type === "obj") return mainFiles[0];
  if (mainFiles.length === 0 && files.some((file) => getExtension(file.fileName) === "mtl")) {
    throw new ImportError("import-obj-missing");
  }
  if (files.length > 1) throw new ImportError("import-several-files");
  return files[0];
}

async function readImageSource(
  { fileSystem, imageResizer }: SourceServices,
  file: DetectedFile,
): Promise<ImageSource> {
  const format = readImageInfo(file.bytes).mimeType === "image/png" ? "png" : "jpeg";
  const { uri, width, height } = await imageResizer
    .resizeImage(file.uri, { maxSide: MAX_STORED_IMAGE_SIDE, format })
    .catch((cause: unknown) => {
      throw new ImageError("image-unreadable", {}, { cause });
    });
  return {
    kind: "image",
    type: format,
    fileName: file.fileName,
    bytes: await fileSystem.readBytes(uri),
    size: { width, height },
    cacheUri: uri,
    previewUri: await fileSystem.getImageUri(uri),
  };
}

/** Reads one drawing, model or image from `pickedFiles`. Every refusal is an `ExpectedError`. */
export async function readImportSource(
  services: SourceServices,
  pickedFiles: readonly PickedFile[],
  options: TaskOptions = {},
): Promise<ImportSource> {
  assertSelectionSize(pickedFiles);
  const files = await Promise.all(
    pickedFiles.map(async ({ name: fileName, uri }) => {
      const bytes = await services.fileSystem.readBytes(uri);
      return { fileName, uri, bytes, type: detectFileType(bytes, fileName) };
    }),
  );
  const mainFile = findMainFile(files);
  const { type, fileName, bytes } = mainFile;
  await yieldToEventLoop(options.signal);

  switch (type) {
    case "dxf": {
      const drawing = await runInTimeSlices(parseDxf(bytes), options);
      return { kind: "drawing", type, fileName, bytes, drawing };
    }
    case "obj":
    case "usdz": {
      const companions = files.filter((file) => file !== mainFile);
      const task = type === "obj" ? parseObj(bytes, companions) : parseUsdz(bytes);
      const model = await runInTimeSlices(task, options);
      return { kind: "model", type, fileName, bytes, companions, model };
    }
    case "image":
      return readImageSource(services, mainFile);
    case null: {
      const extension = getExtension(fileName);
      if (extension === "") throw new ImportError("import-type-unknown");
      throw new ImportError("import-type-unsupported", { type: extension.toUpperCase() });
    }
  }
}

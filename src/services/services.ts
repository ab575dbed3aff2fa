import type { Texture, WebGLRenderer, WebGLRenderTarget } from "three";

import type { Size } from "@/geometry/types";

import type { FileSystem } from "./file-system";

export interface ArchiveEntry {
  readonly path: string;
  /** The unpacked size in bytes, as the archive's header states it. */
  readonly size: number;
  readonly isDirectory: boolean;
}

export interface ArchiveOptions {
  /** Called after each entry, with a fraction from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
  /** Asks the operation to stop. It settles once it no longer writes, and may still succeed. */
  readonly signal?: AbortSignal;
}

export interface Archiver {
  /** Entry paths are relative to `directoryUri`. */
  zipDirectory(directoryUri: string, archiveUri: string, options?: ArchiveOptions): Promise<void>;
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  unzipArchive(archiveUri: string, directoryUri: string, options?: ArchiveOptions): Promise<void>;
}

export interface KeyValueStore {
  getString(key: string): string | null;
  setString(key: string, value: string): void;
  deleteKey(key: string): void;
}

export interface PickedFile {
  /** The name that the user knows the file by. */
  readonly name: string;
  /** A copy in the cache directory, which the receiver deletes. */
  readonly uri: string;
  /** In bytes. */
  readonly size: number;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
}

export interface ShareSheet {
  /** `uri` is in the cache directory and ends in the name that the recipient sees. */
  shareFile(uri: string, mimeType: string): Promise<"shared" | "cancelled">;
}

export interface PhotoLibrary {
  /** Requests add-only permission first. `uri` ends in `.png`. */
  saveImage(uri: string): Promise<"saved" | "denied">;
}

export interface ViewCapture {
  /**
   * Calls `renderFrame`, captures `view`, which holds the canvas of `renderer`, and resolves to the
   * URI of a PNG in the cache directory.
   */
  capturePng(view: object, renderFrame: () => void, renderer: WebGLRenderer): Promise<string>;
  /** Resolves to the URI of a PNG in the cache directory that holds what `renderer` drew to `target`. */
  captureRenderTarget(renderer: WebGLRenderer, target: WebGLRenderTarget): Promise<string>;
}

export interface TextureSource {
  /** Decodes a PNG or JPEG into a repeating sRGB texture whose `v` = 0 is the image's bottom. */
  createTexture(imageBytes: Uint8Array): Promise<Texture>;
}

export interface ResizeOptions {
  /** In pixels. A smaller image keeps its size. */
  readonly maxSide: number;
  readonly format: "png" | "jpeg";
  /** Keeps only the largest central square. */
  readonly cropToSquare?: boolean;
}

export interface ImageResizer {
  /** Writes a copy to the cache directory, upright whatever its EXIF orientation. */
  resizeImage(uri: string, options: ResizeOptions): Promise<Size & { uri: string }>;
}

export interface BundledAssets {
  /** `name` is a path such as `textures/oak.jpg`. */
  readBytes(name: string): Promise<Uint8Array>;
  /** Resolves to a URI from which an image component can load the asset. */
  getFileUri(name: string): Promise<string>;
}

export interface Haptics {
  playFeedback(kind: "selection" | "warning"): void;
}

/** Everything that the app needs from the device. An entry point hands these to `<AppRoot>`. */
export interface Services {
  readonly fileSystem: FileSystem;
  readonly archiver: Archiver;
  readonly keyValueStore: KeyValueStore;
  readonly documentPicker: DocumentPicker;
  readonly shareSheet: ShareSheet;
  readonly photoLibrary: PhotoLibrary;
  readonly viewCapture: ViewCapture;
  readonly textureSource: TextureSource;
  readonly imageResizer: ImageResizer;
  readonly bundledAssets: BundledAssets;
  readonly haptics: Haptics;
  /** Returns a random UUID. */
  readonly createId: () => string;
  /** Returns the device's BCP 47 language tags, most preferred first. */
  readonly getLanguageTags: () => readonly string[];
}

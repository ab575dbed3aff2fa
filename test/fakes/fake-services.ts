import { imageSize } from "image-size";
import { Texture } from "three";

import { configureTexture } from "@/services/configure-texture";
import { getFileName, joinUri } from "@/services/file-uri";
import { getResizeLayout } from "@/services/image-layout";
import type { ResizeOptions, Services } from "@/services/services";
import { createSequentialIds } from "@test/builders";

import { createFakeFileSystem, type FakeFileSystem } from "./fake-file-system";
import { createFflateArchiver } from "../../dev/services/fflate-archiver";
import { createMemoryKeyValueStore } from "../../dev/services/memory-key-value-store";
import { nodeBundledAssets } from "../../dev/services/node-bundled-assets";

export interface NamedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A PNG of one pixel. */
export const PNG_BYTES = new Uint8Array(
  Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
  ),
);

const createCacheName = createSequentialIds("cache");

function addCacheFile(fileSystem: FakeFileSystem, bytes: Uint8Array, extension: string) {
  const uri = joinUri(fileSystem.cacheDirectory, `${createCacheName()}.${extension}`);
  fileSystem.addFile(uri, bytes);
  return uri;
}

async function readNamedFile(fileSystem: FakeFileSystem, uri: string): Promise<NamedFile> {
  return { name: getFileName(uri), bytes: await fileSystem.readBytes(uri) };
}

function createFakeDocumentPicker(fileSystem: FakeFileSystem) {
  const selections: NamedFile[][] = [];
  return {
    /** Sets what the user picks next. With nothing queued, the user cancels. */
    queueFiles(...files: NamedFile[]) {
      selections.push(files);
    },
    async pickFiles({ multiple }: { multiple: boolean }) {
      const files = selections.shift() ?? [];
      return (multiple ? files : files.slice(0, 1)).map(({ name, bytes }) => ({
        name,
        uri: addCacheFile(fileSystem, bytes, "tmp"),
        size: bytes.length,
      }));
    },
  };
}

function createFakeShareSheet(fileSystem: FakeFileSystem) {
  const shareSheet = {
    result: "shared" as "shared" | "cancelled",
    sharedFiles: [] as (NamedFile & { mimeType: string })[],
    async shareFile(uri: string, mimeType: string) {
      if (!uri.startsWith(fileSystem.cacheDirectory)) throw new Error(`${uri} is not a cache file`);
      const file = await readNamedFile(fileSystem, uri);
      if (shareSheet.result === "shared") shareSheet.sharedFiles.push({ ...file, mimeType });
      return shareSheet.result;
    },
  };
  return shareSheet;
}

function createFakePhotoLibrary(fileSystem: FakeFileSystem) {
  const photoLibrary = {
    result: "saved" as "saved" | "denied",
    savedImages: [] as NamedFile[],
    async saveImage(uri: string) {
      const file = await readNamedFile(fileSystem, uri);
      if (photoLibrary.result === "saved") photoLibrary.savedImages.push(file);
      return photoLibrary.result;
    },
  };
  return photoLibrary;
}

function createFakeImageServices(fileSystem: FakeFileSystem) {
  return {
    viewCapture: {
      async capturePng(_view: object, renderFrame: () => void) {
        renderFrame();
        return addCacheFile(fileSystem, PNG_BYTES, "png");
      },
      captureRenderTarget: async () => addCacheFile(fileSystem, PNG_BYTES, "png"),
    },
    textureSource: {
      async createTexture(imageBytes: Uint8Array) {
        const { width, height } = imageSize(imageBytes);
        return configureTexture(new Texture({ width, height }));
      },
    },
    imageResizer: {
      /** Reports the resized dimensions, and copies the bytes as they are. */
      async resizeImage(uri: string, options: ResizeOptions) {
        const bytes = await fileSystem.readBytes(uri);
        const { outputSize } = getResizeLayout(imageSize(bytes), options);
        return { ...outputSize, uri: addCacheFile(fileSystem, bytes, options.format) };
      },
    },
  };
}

/** One device. Handing the same services to a second app or persistence simulates a restart. */
export function createFakeServices() {
  const fileSystem = createFakeFileSystem();
  const values = new Map<string, string>();
  const playedFeedback: string[] = [];
  const services = {
    fileSystem,
    archiver: createFflateArchiver(fileSystem),
    keyValueStore: { ...createMemoryKeyValueStore(values), values },
    documentPicker: createFakeDocumentPicker(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    photoLibrary: createFakePhotoLibrary(fileSystem),
    ...createFakeImageServices(fileSystem),
    bundledAssets: nodeBundledAssets,
    haptics: { playedFeedback, playFeedback: (kind: string) => void playedFeedback.push(kind) },
    createId: createSequentialIds("uuid"),
    getLanguageTags: (): readonly string[] => ["en-GB"],
  };
  return services satisfies Services;
}

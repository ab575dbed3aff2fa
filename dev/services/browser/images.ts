import { Texture } from "three";

import type { Size } from "@/geometry/types";
import { configureTexture } from "@/services/configure-texture";
import type { FileSystem } from "@/services/file-system";
import { getResizeLayout } from "@/services/image-layout";
import type { ImageResizer, TextureSource, ViewCapture } from "@/services/services";

import { createBlob, writeCacheFile } from "./blobs";

function drawToCanvas(image: CanvasImageSource, { width, height }: Size): OffscreenCanvas {
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error(`Cannot create a 2D canvas of ${width} × ${height} pixels`);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  return context.canvas;
}

export function createViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async capturePng(view, renderFrame) {
      const glCanvas = view instanceof Element ? view.querySelector("canvas") : null;
      if (!glCanvas) throw new Error("view holds no canvas element");
      // The drawing buffer is not preserved, so it is read in the task that renders it.
      renderFrame();
      const canvas = drawToCanvas(glCanvas, glCanvas);
      return writeCacheFile(fileSystem, await canvas.convertToBlob(), "png");
    },

    async captureRenderTarget(renderer, target) {
      const { width, height } = target;
      const image = new ImageData(width, height);
      renderer.readRenderTargetPixels(target, 0, 0, width, height, image.data);
      const bitmap = await createImageBitmap(image, { imageOrientation: "flipY" });
      return writeCacheFile(fileSystem, await drawToCanvas(bitmap, bitmap).convertToBlob(), "png");
    },
  };
}

export const textureSource: TextureSource = {
  async createTexture(imageBytes) {
    const bitmap = await createImageBitmap(createBlob(imageBytes));
    // WebGL ignores flipY for an ImageBitmap, and applies it to a canvas.
    return configureTexture(new Texture(drawToCanvas(bitmap, bitmap)));
  },
};

export function createImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async resizeImage(uri, options) {
      const bitmap = await createImageBitmap(createBlob(await fileSystem.readBytes(uri)));
      const { crop, outputSize } = getResizeLayout(bitmap, options);
      const { originX, originY, width, height } = crop;
      const croppedBitmap = await createImageBitmap(bitmap, originX, originY, width, height);
      const canvas = drawToCanvas(croppedBitmap, outputSize);
      const blob = await canvas.convertToBlob({ type: `image/${options.format}` });
      return { ...outputSize, uri: await writeCacheFile(fileSystem, blob, options.format) };
    },
  };
}

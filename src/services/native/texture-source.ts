import { imageSize } from "image-size";
import { DataTexture } from "three";

import { configureTexture } from "../configure-texture";
import { joinUri } from "../file-uri";
import type { Services, TextureSource } from "../services";

/** In pixels. */
const MAX_TEXTURE_SIDE = 4096;

/**
 * expo-gl uploads an image only from a file, and reads that file again for each new context. The
 * files therefore stay for the whole launch, and those of earlier launches are deleted here.
 */
export function createTextureSource({
  fileSystem,
  imageResizer,
  createId,
}: Pick<Services, "fileSystem" | "imageResizer" | "createId">): TextureSource {
  const directoryUri = joinUri(fileSystem.cacheDirectory, "textures");
  const cleanup = Promise.allSettled([fileSystem.delete(directoryUri)]);

  return {
    async createTexture(imageBytes) {
      const format = imageSize(imageBytes).type === "jpg" ? "jpeg" : "png";
      const localUri = joinUri(directoryUri, `${createId()}.${format}`);
      await cleanup;
      await fileSystem.createDirectory(directoryUri);
      await fileSystem.writeBytes(localUri, imageBytes);

      // expo-gl dereferences a null pointer for an image that it cannot decode. The system's
      // decoder rejects such an image, and re-encodes any other in a form that expo-gl reads.
      const image = await imageResizer.resizeImage(localUri, { maxSide: MAX_TEXTURE_SIDE, format });
      await fileSystem.delete(localUri);
      await fileSystem.move(image.uri, localUri);

      const texture = new DataTexture(null, image.width, image.height);
      Object.assign(texture.image, { data: { localUri } });
      return configureTexture(texture);
    },
  };
}

import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { getResizeLayout } from "../image-layout";
import type { ImageResizer } from "../services";

const SAVE_OPTIONS = {
  png: { format: SaveFormat.PNG },
  jpeg: { format: SaveFormat.JPEG, compress: 0.9 },
};

export const imageResizer: ImageResizer = {
  async resizeImage(sourceUri, options) {
    const context = ImageManipulator.manipulate(sourceUri);
    let sourceImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      sourceImage = await context.renderAsync();
      const { crop, outputSize } = getResizeLayout(sourceImage, options);
      resizedImage = await context.crop(crop).resize(outputSize).renderAsync();
      const { uri, width, height } = await resizedImage.saveAsync(SAVE_OPTIONS[options.format]);
      return { uri, width, height };
    } finally {
      // A decoded photograph holds tens of megabytes until it is released.
      for (const nativeObject of [resizedImage, sourceImage, context]) nativeObject?.release();
    }
  },
};

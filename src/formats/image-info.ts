import { imageSize } from "image-size";

import { ExpectedError } from "@/model/expected-error";
import type { ModelTexture } from "@/model/parsed-model";

export type ImageErrorCode = "image-unreadable" | "image-type-unsupported" | "image-too-large";

export class ImageError extends ExpectedError<ImageErrorCode> {}

interface ImageInfo {
  readonly mimeType: ModelTexture["mimeType"];
  /** In pixels as stored, before any EXIF rotation. */
  readonly width: number;
  readonly height: number;
}

/** In pixels. expo-gl decodes a texture at full size. */
const MAX_IMAGE_SIDE = 8192;

/** The types that expo-gl decodes, by image-size's name. */
const MIME_TYPES: Partial<Record<string, ImageInfo["mimeType"]>> = {
  png: "image/png",
  jpg: "image/jpeg",
};

function readImageHeader(bytes: Uint8Array) {
  try {
    return imageSize(bytes);
  } catch (cause) {
    throw new ImageError("image-unreadable", {}, { cause });
  }
}

/** True for an image of any known type, supported or not. */
export function isImageFile(bytes: Uint8Array): boolean {
  try {
    return readImageHeader(bytes).width > 0;
  } catch {
    return false;
  }
}

/** Reads the header of a PNG or JPEG, and throws an `ImageError` for any other content. */
export function readImageInfo(bytes: Uint8Array): ImageInfo {
  const { type, width, height } = readImageHeader(bytes);
  if (!type || !(width > 0 && height > 0)) throw new ImageError("image-unreadable");
  const mimeType = MIME_TYPES[type];
  if (!mimeType) throw new ImageError("image-type-unsupported", { type: type.toUpperCase() });
  return { mimeType, width, height };
}

export function assertImageSize({ width, height }: ImageInfo): void {
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    throw new ImageError("image-too-large", { width, height, maxSide: MAX_IMAGE_SIDE });
  }
}

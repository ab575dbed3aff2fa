import { BYTES_PER_MEGABYTE } from "@/model/limits";

import { ModelError } from "./model-error";

const MAX_FILE_MEGABYTES = 50;
const MAX_UNPACKED_MEGABYTES = 150;
const MAX_TRIANGLE_COUNT = 250_000;
const MAX_OBJECT_COUNT = 20_000;
/** A face is triangulated without a pause, in up to quadratic time. */
const MAX_FACE_CORNER_COUNT = 10_000;

/** `size` is in bytes. Call this before reading the file. */
export function assertModelFileSize(size: number): void {
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ModelError("model-file-too-large", { maxMegabytes: MAX_FILE_MEGABYTES });
  }
}

export function assertUnpackedModelSize(size: number): void {
  if (size > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ModelError("model-unpacked-too-large", { maxMegabytes: MAX_UNPACKED_MEGABYTES });
  }
}

export function assertObjectCount(objectCount: number): void {
  if (objectCount > MAX_OBJECT_COUNT) {
    throw new ModelError("model-too-many-objects", { maxCount: MAX_OBJECT_COUNT });
  }
}

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount > MAX_TRIANGLE_COUNT) {
    throw new ModelError("model-too-many-triangles", { maxCount: MAX_TRIANGLE_COUNT });
  }
}

export function assertFaceCornerCount(cornerCount: number): void {
  if (cornerCount > MAX_FACE_CORNER_COUNT) {
    throw new ModelError("model-face-too-detailed", { maxCount: MAX_FACE_CORNER_COUNT });
  }
}

import { BYTES_PER_MEGABYTE, MAX_COORDINATE } from "@/model/limits";
import { METERS_PER_UNIT } from "@/model/units";

import { DxfError } from "./dxf-error";

const MAX_FILE_MEGABYTES = 50;

/** In drawing units: the largest project coordinate, expressed in the smallest unit. */
export const MAX_DRAWING_COORDINATE = MAX_COORDINATE / METERS_PER_UNIT.mm;

export const MAX_BLOCK_DEPTH = 32;

/** With curves sampled and blocks expanded. */
export const MAX_VERTEX_COUNT = 4_000_000;

/** With blocks expanded. */
export const MAX_TEXT_COUNT = 300_000;

/** The sum of paths, texts and block instances, with blocks expanded. */
export const MAX_ITEM_COUNT = 1_000_000;

/** Call it with the size in bytes before reading the file. */
export function assertDxfFileSize(size: number): void {
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new DxfError("dxf-too-large", { maxMegabytes: MAX_FILE_MEGABYTES });
  }
}

import { crc32 } from "@exodus/bytes/crc.js";
import { strToU8, zlibSync } from "three/examples/jsm/libs/fflate.module.js";

import { mixColors, parseChannels } from "@/model/color";

const IMAGE_WIDTH = 256;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** 8 bits per channel, RGB, deflate, adaptive filtering, no interlace. */
const PNG_FORMAT = [8, 2, 0, 0, 0];
const PNG_NO_FILTER = 0;

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, data: readonly number[]): number[] {
  const body = [...strToU8(type), ...data];
  return [...encodeUint32(data.length), ...body, ...encodeUint32(crc32(Uint8Array.from(body)))];
}

/** Returns a one-row PNG that runs from `startColor` on the left to `endColor` on the right. */
export function createGradientImage(startColor: string, endColor: string): Uint8Array {
  const pixels = Array.from({ length: IMAGE_WIDTH }, (_, x) =>
    parseChannels(mixColors(startColor, endColor, x / (IMAGE_WIDTH - 1))),
  );
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...encodeChunk("IHDR", [...encodeUint32(IMAGE_WIDTH), ...encodeUint32(1), ...PNG_FORMAT]),
    ...encodeChunk("IDAT", [...zlibSync(Uint8Array.from([PNG_NO_FILTER, ...pixels.flat()]))]),
    ...encodeChunk("IEND", []),
  ]);
}

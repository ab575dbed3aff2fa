import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import type { PausableTask } from "./time-slices";

/** In bytes. */
const BLOCK_LENGTH = 65_536;

/** Decodes UTF-8, or the encoding of the byte order mark. A block can end inside a line. */
export function* decodeInBlocks(
  bytes: Uint8Array,
  onBlock: (text: string) => void,
): PausableTask<void> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");
  for (let start = 0; start < bytes.length; start += BLOCK_LENGTH) {
    const end = start + BLOCK_LENGTH;
    onBlock(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    yield start / bytes.length;
  }
}

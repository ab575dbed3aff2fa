import { BINARY_SENTINEL, BinaryGroupReader } from "./binary-group-reader";
import type { GroupReader } from "./group-reader";
import { TextGroupReader } from "./text-group-reader";

export function createGroupReader(bytes: Uint8Array): GroupReader {
  const prefix = String.fromCharCode(...bytes.subarray(0, BINARY_SENTINEL.length));
  return prefix === BINARY_SENTINEL ? new BinaryGroupReader(bytes) : new TextGroupReader(bytes);
}

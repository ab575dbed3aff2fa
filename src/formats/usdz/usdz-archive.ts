import { crc32 } from "@exodus/bytes/crc.js";
import { unzipSync } from "three/examples/jsm/libs/fflate.module.js";

import { assertUnpackedModelSize } from "../model-limits";

export const LAYER_EXTENSION = /\.usd[ac]?$/i;

/** The fixed length and field offsets of two zip records, in bytes. */
const END_RECORD = { length: 22, entryCount: 10, directoryOffset: 16 };
const DIRECTORY_ENTRY = { length: 46, checksum: 16, variableLengths: [28, 30, 32] };
const END_RECORD_SIGNATURE = 0x06054b50;

/** Reads the archive's directory and unpacks nothing. */
function getUnpackedSize(bytes: Uint8Array): number {
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      unpackedSize += Math.max(entry.size, entry.originalSize);
      return false;
    },
  });
  return unpackedSize;
}

/** Returns the CRC-32 values in the archive's directory, which fflate does not expose. */
function readChecksums(bytes: Uint8Array): Set<number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let endOffset = bytes.length - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset--;

  const checksums = new Set<number>();
  const entryCount = view.getUint16(endOffset + END_RECORD.entryCount, true);
  let entryOffset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  for (let index = 0; index < entryCount; index++) {
    checksums.add(view.getUint32(entryOffset + DIRECTORY_ENTRY.checksum, true));
    entryOffset += DIRECTORY_ENTRY.variableLengths.reduce(
      (length, fieldOffset) => length + view.getUint16(entryOffset + fieldOffset, true),
      DIRECTORY_ENTRY.length,
    );
  }
  return checksums;
}

/** Throws for an oversized or damaged archive. One wrong byte can make USDLoader exhaust memory. */
export function validateArchive(bytes: Uint8Array): void {
  assertUnpackedModelSize(getUnpackedSize(bytes));
  const checksums = readChecksums(bytes);
  const layers = unzipSync(bytes, { filter: ({ name }) => LAYER_EXTENSION.test(name) });
  for (const [name, layerBytes] of Object.entries(layers)) {
    if (!checksums.has(crc32(layerBytes))) throw new Error(`CRC-32 mismatch in entry ${name}`);
  }
}

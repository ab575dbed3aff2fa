import { crc32 } from "@exodus/bytes/crc.js";
import { strFromU8 } from "three/examples/jsm/libs/fflate.module.js";

import type { PausableTask } from "../time-slices";

/** The fixed length and field offsets of three zip records. */
const LOCAL_HEADER = { length: 30, entryFields: 4 };
const DIRECTORY_HEADER = { length: 46, entryFields: 6, commentLength: 32, localOffset: 42 };
const END_RECORD = { signature: 0x06054b50, length: 22, entryCount: 10, directoryOffset: 16 };

/** The offsets of the fields that both headers have, from their `entryFields`. */
const FIELDS = {
  method: 4,
  checksum: 10,
  storedSize: 14,
  unpackedSize: 18,
  nameLength: 22,
  extraLength: 24,
};

const CHECKSUM_BLOCK_LENGTH = 131_072;

export interface ZipEntry {
  readonly name: string;
  /** As the archive stores it. */
  readonly data: Uint8Array;
  readonly isCompressed: boolean;
  /** The size and CRC-32 of the unpacked data, as the archive's directory states them. */
  readonly unpackedSize: number;
  readonly checksum: number;
}

export function* computeChecksum(bytes: Uint8Array): PausableTask<number> {
  const firstLength = bytes.length % CHECKSUM_BLOCK_LENGTH;
  let checksum = crc32(bytes.subarray(0, firstLength));
  for (let start = firstLength; start < bytes.length; start += CHECKSUM_BLOCK_LENGTH) {
    // `crc32` takes no initial value. An XOR into the first four bytes has the same effect.
    const block = new Uint8Array(bytes.subarray(start, start + CHECKSUM_BLOCK_LENGTH));
    const view = new DataView(block.buffer);
    view.setUint32(0, view.getUint32(0, true) ^ checksum, true);
    checksum = crc32(block);
    yield start / bytes.length;
  }
  return checksum;
}

/** Reads the archive's directory, whose checksums fflate hides. Throws a RangeError if it is truncated. */
export function readZipEntries(archive: Uint8Array): ZipEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const read16 = (offset: number) => view.getUint16(offset, true);
  const read32 = (offset: number) => view.getUint32(offset, true);
  const readBytes = (offset: number, length: number) =>
    new Uint8Array(archive.buffer, archive.byteOffset + offset, length);
  const getVariableLength = (fields: number) =>
    read16(fields + FIELDS.nameLength) + read16(fields + FIELDS.extraLength);

  let endOffset = archive.length - END_RECORD.length;
  while (read32(endOffset) !== END_RECORD.signature) {
    // Only a comment, whose length has 16 bits, can follow the record.
    if (archive.length - --endOffset > 0x10000) throw new RangeError("No end record was found");
  }

  let header = read32(endOffset + END_RECORD.directoryOffset);
  return Array.from({ length: read16(endOffset + END_RECORD.entryCount) }, () => {
    const fields = header + DIRECTORY_HEADER.entryFields;
    const name = readBytes(header + DIRECTORY_HEADER.length, read16(fields + FIELDS.nameLength));
    const localHeader = read32(header + DIRECTORY_HEADER.localOffset);
    const dataOffset =
      localHeader + LOCAL_HEADER.length + getVariableLength(localHeader + LOCAL_HEADER.entryFields);
    const commentLength = read16(header + DIRECTORY_HEADER.commentLength);
    header += DIRECTORY_HEADER.length + getVariableLength(fields) + commentLength;
    return {
      name: strFromU8(name),
      data: readBytes(dataOffset, read32(fields + FIELDS.storedSize)),
      isCompressed: read16(fields + FIELDS.method) !== 0,
      unpackedSize: read32(fields + FIELDS.unpackedSize),
      checksum: read32(fields + FIELDS.checksum),
    };
  });
}

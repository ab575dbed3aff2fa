import { crc32 } from "@exodus/bytes/crc.js";
import { strFromU8, strToU8 } from "three/examples/jsm/libs/fflate.module.js";

import type { PausableTask } from "../time-slices";

// fflate hides the checksums that it reads, and cannot pause while it computes them for writing.

/** The signature, fixed length and field offsets of three zip records. */
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, entryFields: 4 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  entryFields: 6,
  commentLength: 32,
  localOffset: 42,
};
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directoryLength: 12,
  directoryOffset: 16,
};

/** The offsets of the fields that both headers have, from their `entryFields`. */
const FIELDS = {
  version: 0,
  method: 4,
  date: 8,
  checksum: 10,
  storedSize: 14,
  unpackedSize: 18,
  nameLength: 22,
  extraLength: 24,
};

const CHECKSUM_BLOCK_LENGTH = 131_072;
const ZIP_VERSION = 20;
/** 1 January 1980, the earliest date that the format holds. */
const ENTRY_DATE = 0x21;
/** USDZ starts the data of every entry at a multiple of this many bytes. */
const DATA_ALIGNMENT = 64;
/** An extra field, which has an id and a length before its content. */
const PADDING_FIELD = { id: 0x1986, headerLength: 4 };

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

/** Reads the archive's directory and unpacks nothing. Throws a RangeError if it is truncated. */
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

/** Writes uncompressed `entries`, aligned as USDZ requires. */
export function writeZipEntries(
  entries: readonly Pick<ZipEntry, "name" | "data" | "checksum">[],
): Uint8Array<ArrayBuffer> {
  let directoryOffset = 0;
  let directoryLength = 0;
  const records = entries.map((entry) => {
    const name = strToU8(entry.name);
    const localHeader = directoryOffset;
    const paddingOffset = localHeader + LOCAL_HEADER.length + name.length;
    const dataOffset =
      Math.ceil((paddingOffset + PADDING_FIELD.headerLength) / DATA_ALIGNMENT) * DATA_ALIGNMENT;
    directoryOffset = dataOffset + entry.data.length;
    directoryLength += DIRECTORY_HEADER.length + name.length;
    return { ...entry, name, localHeader, paddingOffset, dataOffset };
  });

  const archive = new Uint8Array(directoryOffset + directoryLength + END_RECORD.length);
  const view = new DataView(archive.buffer);
  const write16 = (offset: number, value: number) => view.setUint16(offset, value, true);
  const write32 = (offset: number, value: number) => view.setUint32(offset, value, true);

  let header = directoryOffset;
  for (const { name, data, checksum, localHeader, paddingOffset, dataOffset } of records) {
    const writeHeader = (offset: number, layout: typeof LOCAL_HEADER) => {
      const fields = offset + layout.entryFields;
      write32(offset, layout.signature);
      write16(fields + FIELDS.version, ZIP_VERSION);
      write16(fields + FIELDS.date, ENTRY_DATE);
      write32(fields + FIELDS.checksum, checksum);
      write32(fields + FIELDS.storedSize, data.length);
      write32(fields + FIELDS.unpackedSize, data.length);
      write16(fields + FIELDS.nameLength, name.length);
      archive.set(name, offset + layout.length);
    };
    const paddingLength = dataOffset - paddingOffset;
    writeHeader(localHeader, LOCAL_HEADER);
    write16(localHeader + LOCAL_HEADER.entryFields + FIELDS.extraLength, paddingLength);
    write16(paddingOffset, PADDING_FIELD.id);
    write16(paddingOffset + 2, paddingLength - PADDING_FIELD.headerLength);
    archive.set(data, dataOffset);

    writeHeader(header, DIRECTORY_HEADER);
    write32(header + DIRECTORY_HEADER.localOffset, localHeader);
    header += DIRECTORY_HEADER.length + name.length;
  }

  write32(header, END_RECORD.signature);
  write16(header + END_RECORD.diskEntryCount, entries.length);
  write16(header + END_RECORD.entryCount, entries.length);
  write32(header + END_RECORD.directoryLength, directoryLength);
  write32(header + END_RECORD.directoryOffset, directoryOffset);
  return archive;
}

import type { StringDecoder } from "./string-decoder";

/** Returned in place of a group code. */
export const END_OF_INPUT = -1;

export const BINARY_CHUNK_CODE = 310;
export const TRUE_COLOR_CODE = 420;

export const NUMERIC_GROUP = 1;
export const STRING_GROUP = 2;

/** The highest code in the DXF reference. */
export const MAX_CODE = 1071;

/** The kind of each group at which a record can end, by code, and 0 for the others. */
export const RECORD_GROUP_KINDS = new Uint8Array(MAX_CODE + 1);
for (const code of [0, 9, 101, BINARY_CHUNK_CODE]) RECORD_GROUP_KINDS[code] = STRING_GROUP;

/** The kind of each group that the importer uses. Comments and handles are among the rest. */
export const GROUP_KINDS = RECORD_GROUP_KINDS.slice().fill(NUMERIC_GROUP, 10, 80);
for (const code of [210, 220, 230, TRUE_COLOR_CODE]) GROUP_KINDS[code] = NUMERIC_GROUP;
for (const code of [1, 2, 3, 8]) GROUP_KINDS[code] = STRING_GROUP;

/** Receives the numeric groups of one record. */
export interface NumericGroups {
  /** The last value of each group. */
  readonly valuesByCode: Float64Array;
  /** True for a record whose codes repeat, which needs every value and not only the last. */
  readonly storesSequence: boolean;
  /** Equals a write to `valuesByCode` when `value` is finite and `storesSequence` is false. */
  addNumber(code: number, value: number): void;
}

/** Reads the groups (code and value pairs) of a file in one pass over its bytes. */
export interface GroupReader {
  readonly decoder: StringDecoder;
  readonly byteLength: number;
  /**
   * Advances to the value of the next string group, which the caller then reads, and returns its
   * code or `END_OF_INPUT`. On the way it adds the numeric groups to `numbers` and skips the
   * others. When `numbers` is null it stops only at those of `RECORD_GROUP_KINDS`.
   */
  readToNextString(numbers: NumericGroups | null): number;
  /** Reads the value of that group, with its spaces and escapes. */
  readString(): string;
  /** As `readString`, but trimmed, unescaped and cached, for entity types and other names. */
  readName(): string;
  skipValue(): void;
  /** Returns the number of bytes that have been read. */
  getByteOffset(): number;
}

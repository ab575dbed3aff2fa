import type { StringDecoder } from "./string-decoder";

/** Returned in place of a group code. It is outside the range of real codes. */
export const END_OF_INPUT = -1000;

/**
 * Reads the groups (code and value pairs) of a file in one pass. After `readCode`, call at most
 * one method that reads the value. A value that is not read is skipped without being decoded.
 */
export interface GroupReader {
  readonly decoder: StringDecoder;
  readCode(): number;
  /** Returns NaN when the value is not a number. */
  readNumber(): number;
  /** Returns the value with its spaces and escapes. */
  readString(): string;
  /** For values that repeat, such as entity types and layer names. Trimmed and unescaped. */
  readName(): string;
  /** Returns the fraction of the file that has been read. */
  getProgress(): number;
}

import type { NumericGroups } from "./numeric-groups";
import type { StringDecoder } from "./string-decoder";

/** Returned in place of a group code. */
export const END_OF_INPUT = -1;

export const TRUE_COLOR_CODE = 420;

export const NUMERIC_GROUP = 1;
export const STRING_GROUP = 2;

/** The kind of each group that the importer uses, by code. Comments and handles are among the rest. */
export const GROUP_KINDS = new Uint8Array(TRUE_COLOR_CODE + 1).fill(NUMERIC_GROUP, 10, 80);
for (const code of [210, 220, 230, TRUE_COLOR_CODE]) GROUP_KINDS[code] = NUMERIC_GROUP;
for (const code of [0, 1, 2, 3, 8, 9, 101]) GROUP_KINDS[code] = STRING_GROUP;

/** Reads the groups (code and value pairs) of a file in one pass over its bytes. */
export interface GroupReader {
  readonly decoder: StringDecoder;
  /**
   * Advances to the next string group and returns its code, or `END_OF_INPUT`. On the way it adds
   * the numeric groups to `numbers`, with NaN for an unreadable value, and skips the others.
   * When `numbers` is null it skips the numeric groups too.
   */
  readToNextString(numbers: NumericGroups | null): number;
  /** Decodes the value of that string group, with its spaces and escapes. */
  getString(): string;
  /** As `getString`, but trimmed, unescaped and cached, for entity types and other names. */
  getName(): string;
  /** Returns the fraction of the file that has been read. */
  getProgress(): number;
}

// The library loads an encoding's table on the first use of that encoding, not on import.
import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";

export const DEFAULT_ENCODING = "windows-1252";

/** The code pages whose encoding is not named `windows-<number>`. */
const ENCODINGS_BY_CODE_PAGE = new Map([
  ["932", "shift_jis"],
  ["936", "gbk"],
  ["949", "euc-kr"],
  ["950", "big5"],
  ["866", "ibm866"],
]);

/** Keyed by the digit `n` of a `\M+nXXXX` escape. */
const ESCAPE_CODE_PAGES: Record<string, string> = { 1: "932", 2: "950", 3: "949", 5: "936" };

const CHARACTER_ESCAPE = /\\(?:U\+|M\+([1235]))([0-9A-F]{4})/gi;

/** Maps a name such as `ANSI_1251`, `DOS932` or `ISO8859-2` to a `TextDecoder` label. */
export function getCodePageEncoding(codePage: string): string {
  const identifier = codePage.replace(/^(ANSI_|DOS)/i, "");
  const encoding =
    ENCODINGS_BY_CODE_PAGE.get(identifier) ??
    normalizeEncoding(`windows-${identifier}`) ??
    normalizeEncoding(identifier);
  // `TextDecoder` rejects the labels of the "replacement" encoding.
  return encoding === null || encoding === "replacement" ? DEFAULT_ENCODING : encoding;
}

/** Decodes `\U+XXXX` (a UTF-16 code unit) and `\M+nXXXX` (two bytes of an East Asian code page). */
export function decodeCharacterEscapes(text: string): string {
  if (!text.includes("\\")) return text;
  return text.replace(CHARACTER_ESCAPE, (_, codePageDigit: string | undefined, digits: string) => {
    const value = parseInt(digits, 16);
    if (!codePageDigit) return String.fromCharCode(value);
    const encoding = getCodePageEncoding(ESCAPE_CODE_PAGES[codePageDigit]);
    return new TextDecoder(encoding).decode(Uint8Array.of(value >> 8, value & 0xff));
  });
}

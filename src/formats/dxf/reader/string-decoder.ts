import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";

import { decodeCharacterEscapes, DEFAULT_ENCODING, getCodePageEncoding } from "./code-pages";

const FIRST_UTF8_VERSION = "AC1021";
const NAME_CACHE_SIZE = 1021;

interface CachedName {
  readonly start: number;
  readonly length: number;
  readonly name: string;
}

/** Decodes byte ranges of one file in the encoding that its header declares. */
export class StringDecoder {
  readonly hasByteOrderMark: boolean;
  private readonly bytes: Uint8Array;
  private readonly nameCache = new Array<CachedName | null>(NAME_CACHE_SIZE).fill(null);
  private isUtf8: boolean;
  private codePageDecoder = new TextDecoder(DEFAULT_ENCODING);

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.hasByteOrderMark = getBOMEncoding(bytes) === "utf-8";
    this.isUtf8 = this.hasByteOrderMark;
  }

  /** `version` is the value of `$ACADVER`. */
  setVersion(version: string): void {
    if (version >= FIRST_UTF8_VERSION) this.isUtf8 = true;
  }

  /** `codePage` is the value of `$DWGCODEPAGE`, which a UTF-8 file declares but does not use. */
  setCodePage(codePage: string): void {
    this.codePageDecoder = new TextDecoder(getCodePageEncoding(codePage));
  }

  decodeString(start: number, end: number): string {
    const bytes = this.bytes.subarray(start, end);
    return this.isUtf8 ? utf8toStringLoose(bytes) : this.codePageDecoder.decode(bytes);
  }

  /** Allocates nothing for a name that is in the cache. A hash collision replaces the entry. */
  decodeName(start: number, end: number): string {
    const bytes = this.bytes;
    const length = end - start;
    if (length === 0) return "";
    const hash =
      ((length * 31 + bytes[start]) * 31 + bytes[(start + end) >> 1]) * 31 + bytes[end - 1];
    const cached = this.nameCache[hash % NAME_CACHE_SIZE];
    if (cached !== null && cached.length === length) {
      const offset = cached.start - start;
      let position = start;
      while (position < end && bytes[position] === bytes[position + offset]) position++;
      if (position === end) return cached.name;
    }
    const name = decodeCharacterEscapes(this.decodeString(start, end)).trim();
    this.nameCache[hash % NAME_CACHE_SIZE] = { start, length, name };
    return name;
  }
}

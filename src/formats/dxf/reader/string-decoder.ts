import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";

import { DEFAULT_ENCODING, getCodePageEncoding } from "./code-pages";

const FIRST_UTF8_VERSION = "AC1021";

/** Decodes byte ranges of one file in the encoding that its header declares. */
export class StringDecoder {
  readonly hasByteOrderMark: boolean;
  private readonly bytes: Uint8Array;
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

  /** Returns the offset of the first `terminator` from `start` on, or the length of the file. */
  findTerminator(terminator: number, start: number): number {
    const offset = this.bytes.indexOf(terminator, start);
    return offset < 0 ? this.bytes.length : offset;
  }
}

import { DxfError } from "../dxf-error";
import { END_OF_INPUT, type GroupReader } from "./group-reader";
import { StringDecoder } from "./string-decoder";

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const MINUS = 45;
const PERIOD = 46;
const DIGIT_0 = 48;
const DIGIT_9 = 57;
const BYTE_ORDER_MARK_LENGTH = 3;
const LINE_ENDING_SAMPLE_LENGTH = 4096;

/** Reads text DXF, where a group is a line with its code and a line with its value. */
export class TextGroupReader implements GroupReader {
  readonly decoder: StringDecoder;
  private readonly bytes: Uint8Array;
  private readonly byteCount: number;
  private readonly lineTerminator: number;
  private position: number;
  private isValueUnread = false;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.byteCount = bytes.length;
    this.decoder = new StringDecoder(bytes);
    this.position = this.decoder.hasByteOrderMark ? BYTE_ORDER_MARK_LENGTH : 0;
    const hasLineFeed = bytes.subarray(0, LINE_ENDING_SAMPLE_LENGTH).includes(LINE_FEED);
    this.lineTerminator = hasLineFeed ? LINE_FEED : CARRIAGE_RETURN;
  }

  // An index past the end reads `undefined`, which fails every range comparison below.
  readCode(): number {
    const bytes = this.bytes;
    let position = this.isValueUnread ? this.findLineEnd(this.position) + 1 : this.position;
    let byte = bytes[position];
    while (byte <= SPACE) byte = bytes[++position];
    const isNegative = byte === MINUS;
    if (isNegative) byte = bytes[++position];
    let code = 0;
    while (byte >= DIGIT_0 && byte <= DIGIT_9) {
      code = code * 10 + byte - DIGIT_0;
      byte = bytes[++position];
    }
    const lineTerminator = this.lineTerminator;
    while (byte !== lineTerminator && byte <= SPACE) byte = bytes[++position];
    if (position >= this.byteCount) return END_OF_INPUT;
    if (byte !== lineTerminator) throw new DxfError("dxf-malformed", { byteOffset: position });
    this.position = position + 1;
    this.isValueUnread = true;
    return isNegative ? -code : code;
  }

  /** Converts plain decimals while scanning them, because a string per number dominates the time. */
  readNumber(): number {
    const bytes = this.bytes;
    let position = this.position;
    let byte = bytes[position];
    while (byte === SPACE) byte = bytes[++position];
    let divisor = 1;
    if (byte === MINUS) {
      divisor = -1;
      byte = bytes[++position];
    }
    let mantissa = 0;
    while (byte >= DIGIT_0 && byte <= DIGIT_9) {
      mantissa = mantissa * 10 + (byte - DIGIT_0);
      byte = bytes[++position];
    }
    if (byte === PERIOD) {
      byte = bytes[++position];
      while (byte >= DIGIT_0 && byte <= DIGIT_9) {
        mantissa = mantissa * 10 + (byte - DIGIT_0);
        divisor *= 10;
        byte = bytes[++position];
      }
    }
    const lineTerminator = this.lineTerminator;
    while (byte !== lineTerminator && byte <= SPACE) byte = bytes[++position];
    // What remains is an exponent, a plus sign, a locale's decimal comma or not a number.
    if (byte !== lineTerminator) return Number(this.readString().replace(",", "."));
    this.position = position + 1;
    this.isValueUnread = false;
    return mantissa / divisor;
  }

  readString(): string {
    const start = this.position;
    return this.decoder.decodeString(start, this.consumeValue());
  }

  readName(): string {
    const start = this.position;
    return this.decoder.decodeName(start, this.consumeValue());
  }

  getProgress(): number {
    return Math.min(this.position / this.byteCount, 1);
  }

  /** Moves to the next line and returns the offset at which the value ends. */
  private consumeValue(): number {
    const start = this.position;
    let end = this.findLineEnd(start);
    this.position = end + 1;
    this.isValueUnread = false;
    while (end > start && this.bytes[end - 1] === CARRIAGE_RETURN) end--;
    return end;
  }

  private findLineEnd(start: number): number {
    const bytes = this.bytes;
    const byteCount = this.byteCount;
    const lineTerminator = this.lineTerminator;
    let position = start;
    while (position < byteCount && bytes[position] !== lineTerminator) position++;
    return position;
  }
}

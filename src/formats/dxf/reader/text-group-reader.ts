import { DxfError } from "../dxf-error";
import {
  END_OF_INPUT,
  GROUP_KINDS,
  type GroupReader,
  NUMERIC_GROUP,
  type NumericGroups,
  RECORD_GROUP_KINDS,
} from "./group-reader";
import { NameReader } from "./name-reader";
import { StringDecoder } from "./string-decoder";

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const BYTE_ORDER_MARK_LENGTH = 3;
const LINE_ENDING_SAMPLE_LENGTH = 4096;

const MAX_FINITE_VALUE = Number.MAX_VALUE;
const POWERS_OF_TEN = Array.from({ length: 23 }, (_, exponent) => 10 ** exponent);

/** Reads text DXF, where a group is a line with its code and a line with its value. */
export class TextGroupReader implements GroupReader {
  readonly decoder: StringDecoder;
  readonly byteLength: number;
  private readonly bytes: Uint8Array;
  private readonly lineTerminator: number;
  private readonly nameReader: NameReader;
  /** The offset of the byte before the next unread line. */
  private lineEnd: number;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.byteLength = bytes.length;
    this.decoder = new StringDecoder(bytes);
    this.lineEnd = (this.decoder.hasByteOrderMark ? BYTE_ORDER_MARK_LENGTH : 0) - 1;
    const hasLineFeed = bytes.subarray(0, LINE_ENDING_SAMPLE_LENGTH).includes(LINE_FEED);
    this.lineTerminator = hasLineFeed ? LINE_FEED : CARRIAGE_RETURN;
    this.nameReader = new NameReader(bytes, this.lineTerminator, this.decoder);
  }

  /**
   * Converts plain decimals while it scans them: on Hermes, a call or a string per line costs more
   * than the scan. Hermes also needs far fewer instructions per byte for local constants and for
   * `do` loops. An index past the end of the file reads `undefined`, which ends every loop.
   */
  readToNextString(numbers: NumericGroups | null): number {
    const SPACE = 32;
    const MINUS = 45;
    const PERIOD = 46;
    // `byte ^ DIGIT_0` is the value of a digit, and above 9 for any other byte.
    const DIGIT_0 = 48;
    const DIGIT_9 = 57;
    const SUBCLASS_CODE = 100;
    const { bytes, lineTerminator } = this;
    const kinds = numbers ? GROUP_KINDS : RECORD_GROUP_KINDS;
    let position = this.lineEnd;
    for (;;) {
      // The code line, after any blank lines and padding.
      let byte: number;
      do {
        byte = bytes[++position];
      } while (byte <= SPACE);
      let digit = byte ^ DIGIT_0;
      if (digit > 9) return this.endInput(position);
      let code = 0;
      do {
        code = code * 10 + digit;
        byte = bytes[++position];
        digit = byte ^ DIGIT_0;
      } while (digit <= 9);
      while (byte !== lineTerminator) {
        if (!(byte <= SPACE)) return this.endInput(position);
        byte = bytes[++position];
      }

      const codeLineEnd = position;
      const kind = kinds[code];
      // Hermes would copy a variable that only one branch assigns at every pass of the loops.
      let sign = 1;
      let value = 0;
      let fraction = 0;
      let periodOffset = 0;
      let divisor = 1;
      if (!kind) {
        if (code === SUBCLASS_CODE) {
          // Its value is a word. A step of 3 cannot pass the next code and its two terminators.
          do {
            position += 3;
          } while (bytes[position] > DIGIT_9);
          position -= 3;
        }
        do {
          byte = bytes[++position];
        } while (byte > lineTerminator || byte < lineTerminator);
        continue;
      }
      if (kind !== NUMERIC_GROUP || !numbers) {
        this.lineEnd = codeLineEnd;
        return code;
      }

      // The value line of a numeric group.
      do {
        byte = bytes[++position];
      } while (byte === SPACE);
      if (byte === MINUS) {
        sign = -1;
        byte = bytes[++position];
      }
      digit = byte ^ DIGIT_0;
      if (digit > 9) {
        // As in ".5".
        digit = 0;
        position--;
      }
      do {
        value = value * 10 + digit;
        byte = bytes[++position];
        digit = byte ^ DIGIT_0;
      } while (digit <= 9);
      if (byte === PERIOD) {
        periodOffset = position;
        digit = 0;
        do {
          fraction = fraction * 10 + digit;
          byte = bytes[++position];
          digit = byte ^ DIGIT_0;
        } while (digit <= 9);
        divisor = POWERS_OF_TEN[position - periodOffset - 1];
        value = (value * divisor + fraction) / divisor;
      }
      while (byte !== lineTerminator && byte <= SPACE) byte = bytes[++position];

      // With more decimals than `POWERS_OF_TEN` covers, `value` is NaN.
      if (byte !== lineTerminator || !(value <= MAX_FINITE_VALUE)) {
        position = this.readOtherNumber(codeLineEnd, code, numbers);
      } else if (numbers.storesSequence) {
        numbers.addNumber(code, sign * value);
      } else {
        numbers.valuesByCode[code] = sign * value;
      }
    }
  }

  readString(): string {
    const start = this.lineEnd + 1;
    this.skipValue();
    let end = this.lineEnd;
    while (end > start && this.bytes[end - 1] === CARRIAGE_RETURN) end--;
    return this.decoder.decodeString(start, end);
  }

  readName(): string {
    const name = this.nameReader.readName(this.lineEnd + 1);
    this.lineEnd = this.nameReader.nameEnd;
    return name;
  }

  skipValue(): void {
    this.lineEnd = this.decoder.findTerminator(this.lineTerminator, this.lineEnd + 1);
  }

  getByteOffset(): number {
    return this.lineEnd;
  }

  /** `position` is that of an invalid byte in a code line, or past the end of the file. */
  private endInput(position: number): number {
    if (position >= this.bytes.length) return END_OF_INPUT;
    throw new DxfError("dxf-malformed", { byteOffset: position });
  }

  /**
   * Reads a value that has an exponent, a plus sign or a locale's decimal comma, or is not a
   * number. Returns the end of its line.
   */
  private readOtherNumber(codeLineEnd: number, code: number, numbers: NumericGroups): number {
    const lineEnd = this.decoder.findTerminator(this.lineTerminator, codeLineEnd + 1);
    const text = this.decoder.decodeString(codeLineEnd + 1, lineEnd);
    numbers.addNumber(code, Number(text.replace(",", ".")));
    return lineEnd;
  }
}

import { DxfError } from "../dxf-error";
import {
  END_OF_INPUT,
  GROUP_KINDS,
  type GroupReader,
  NUMERIC_GROUP,
  STRING_GROUP,
} from "./group-reader";
import type { NumericGroups } from "./numeric-groups";
import { StringDecoder } from "./string-decoder";

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const MINUS = 45;
const PERIOD = 46;
const DIGIT_0 = 48;
const BYTE_ORDER_MARK_LENGTH = 3;
const LINE_ENDING_SAMPLE_LENGTH = 4096;

/** Reads text DXF, where a group is a line with its code and a line with its value. */
export class TextGroupReader implements GroupReader {
  readonly decoder: StringDecoder;
  private readonly bytes: Uint8Array;
  private readonly lineTerminator: number;
  /** The offset of the byte before the next unread line. */
  private lineEnd: number;
  private valueStart = 0;
  private valueEnd = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.decoder = new StringDecoder(bytes);
    this.lineEnd = (this.decoder.hasByteOrderMark ? BYTE_ORDER_MARK_LENGTH : 0) - 1;
    const hasLineFeed = bytes.subarray(0, LINE_ENDING_SAMPLE_LENGTH).includes(LINE_FEED);
    this.lineTerminator = hasLineFeed ? LINE_FEED : CARRIAGE_RETURN;
  }

  /**
   * One loop over local variables, which converts plain decimals while it scans them: on Hermes,
   * a method call or a string per line costs more than the scan. An index past the end reads
   * `undefined`, which fails every range comparison.
   */
  readToNextString(numbers: NumericGroups | null): number {
    const { bytes, lineTerminator } = this;
    let position = this.lineEnd;
    for (;;) {
      // The code line, after any blank lines and padding.
      let digit: number;
      let code = 0;
      while ((digit = bytes[++position] - DIGIT_0) <= SPACE - DIGIT_0);
      for (; digit >= 0 && digit <= 9; digit = bytes[++position] - DIGIT_0) {
        code = code * 10 + digit;
      }
      if (digit + DIGIT_0 !== lineTerminator) {
        while (bytes[position] <= SPACE && bytes[++position] !== lineTerminator);
        if (position >= bytes.length) return END_OF_INPUT;
        if (bytes[position] !== lineTerminator) {
          throw new DxfError("dxf-malformed", { byteOffset: position });
        }
      }

      // The value line, where it is a plain decimal.
      const kind = GROUP_KINDS[code];
      const valueStart = position + 1;
      if (numbers && kind === NUMERIC_GROUP) {
        let mantissa = 0;
        let divisor = 1;
        let byte: number;
        while ((byte = bytes[++position]) === SPACE);
        if (byte === MINUS) divisor = -1;
        else position--;
        while ((digit = bytes[++position] - DIGIT_0) >= 0 && digit <= 9) {
          mantissa = mantissa * 10 + digit;
        }
        if (digit + DIGIT_0 === PERIOD) {
          while ((digit = bytes[++position] - DIGIT_0) >= 0 && digit <= 9) {
            mantissa = mantissa * 10 + digit;
            divisor *= 10;
          }
        }
        byte = digit + DIGIT_0;
        while (byte !== lineTerminator && byte <= SPACE) byte = bytes[++position];
        if (byte === lineTerminator) {
          numbers.addNumber(code, mantissa / divisor);
          continue;
        }
      }

      // Any other value line. The loop stops at the terminator or at the end of the file.
      do {
        while (bytes[++position] > lineTerminator);
      } while (bytes[position] < lineTerminator);
      if (!kind || (!numbers && kind === NUMERIC_GROUP)) continue;
      this.valueStart = valueStart;
      this.valueEnd = this.lineEnd = position;
      while (this.valueEnd > valueStart && bytes[this.valueEnd - 1] === CARRIAGE_RETURN) {
        this.valueEnd--;
      }
      if (kind === STRING_GROUP) return code;
      // The value has an exponent, a plus sign or a locale's decimal comma, or is not a number.
      numbers?.addNumber(code, Number(this.getString().replace(",", ".")));
    }
  }

  getString(): string {
    return this.decoder.decodeString(this.valueStart, this.valueEnd);
  }

  getName(): string {
    return this.decoder.decodeName(this.valueStart, this.valueEnd);
  }

  getProgress(): number {
    return Math.min(this.lineEnd / this.bytes.length, 1);
  }
}

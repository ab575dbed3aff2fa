import {
  END_OF_INPUT,
  GROUP_KINDS,
  type GroupReader,
  MAX_CODE,
  NUMERIC_GROUP,
  type NumericGroups,
  RECORD_GROUP_KINDS,
  STRING_GROUP,
} from "./group-reader";
import { NameReader } from "./name-reader";
import { StringDecoder } from "./string-decoder";

export const BINARY_SENTINEL = "AutoCAD Binary DXF\r\n\x1a\0";

type ValueType = "string" | "chunk" | "boolean" | "int16" | "int32" | "int64" | "float64";

/** A code outside these ranges has a null-terminated string. */
const VALUE_TYPE_RANGES: readonly [firstCode: number, lastCode: number, type: ValueType][] = [
  [10, 59, "float64"],
  [60, 79, "int16"],
  [90, 99, "int32"],
  [110, 149, "float64"],
  [160, 169, "int64"],
  [170, 179, "int16"],
  [210, 239, "float64"],
  [270, 289, "int16"],
  [290, 299, "boolean"],
  [310, 319, "chunk"],
  [370, 389, "int16"],
  [400, 409, "int16"],
  [420, 429, "int32"],
  [440, 459, "int32"],
  [460, 469, "float64"],
  [1004, 1004, "chunk"],
  [1010, 1059, "float64"],
  [1060, 1070, "int16"],
  [1071, 1071, "int32"],
];
const VALUE_TYPES_BY_CODE = new Array<ValueType>(MAX_CODE + 1).fill("string");
for (const [firstCode, lastCode, type] of VALUE_TYPE_RANGES) {
  VALUE_TYPES_BY_CODE.fill(type, firstCode, lastCode + 1);
}

const VALUE_SIZES = { boolean: 1, int16: 2, int32: 4, int64: 8, float64: 8 };

/** In a file with one-byte codes, this byte precedes a two-byte code. */
const EXTENDED_CODE_MARKER = 255;

export class BinaryGroupReader implements GroupReader {
  readonly decoder: StringDecoder;
  readonly byteLength: number;
  private readonly bytes: Uint8Array;
  private readonly view: DataView;
  private readonly nameReader: NameReader;
  private readonly hasTwoByteCodes: boolean;
  private valueType: ValueType = "string";
  private valueStart = 0;
  private valueEnd = BINARY_SENTINEL.length;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.byteLength = bytes.length;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.decoder = new StringDecoder(bytes);
    this.nameReader = new NameReader(bytes, 0, this.decoder);
    // The first code is 0. R12 writes it as one byte, and later versions as two.
    this.hasTwoByteCodes = bytes[BINARY_SENTINEL.length + 1] === 0;
  }

  readToNextString(numbers: NumericGroups | null): number {
    const kinds = numbers ? GROUP_KINDS : RECORD_GROUP_KINDS;
    for (;;) {
      const code = this.readGroup();
      if (code === END_OF_INPUT || kinds[code] === STRING_GROUP) return code;
      if (kinds[code] === NUMERIC_GROUP) numbers?.addNumber(code, this.getNumber());
    }
  }

  readString(): string {
    return this.decoder.decodeString(this.valueStart, this.valueEnd - 1);
  }

  readName(): string {
    return this.nameReader.readName(this.valueStart);
  }

  skipValue(): void {
    // `readGroup` has already found the end of the value.
  }

  getByteOffset(): number {
    return this.valueStart;
  }

  /** Moves past one group and returns its code. */
  private readGroup(): number {
    const bytes = this.bytes;
    let position = this.valueEnd;
    let code = bytes[position++];
    if (this.hasTwoByteCodes) {
      code |= bytes[position++] << 8;
    } else if (code === EXTENDED_CODE_MARKER) {
      code = bytes[position] | (bytes[position + 1] << 8);
      position += 2;
    }
    if (position >= bytes.length) return END_OF_INPUT;
    this.valueType = code <= MAX_CODE ? VALUE_TYPES_BY_CODE[code] : "string";
    this.valueStart = position;
    this.valueEnd = this.findValueEnd();
    return this.valueEnd > bytes.length ? END_OF_INPUT : code;
  }

  private getNumber(): number {
    if (this.valueType === "int16") return this.view.getInt16(this.valueStart, true);
    if (this.valueType === "int32") return this.view.getInt32(this.valueStart, true);
    return this.view.getFloat64(this.valueStart, true);
  }

  private findValueEnd(): number {
    const start = this.valueStart;
    if (this.valueType === "chunk") return start + 1 + this.bytes[start];
    if (this.valueType !== "string") return start + VALUE_SIZES[this.valueType];
    return this.decoder.findTerminator(0, start) + 1;
  }
}

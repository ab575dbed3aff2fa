import type { Point3 } from "@/geometry/types";

import { DxfError } from "../dxf-error";
import {
  BINARY_CHUNK_CODE,
  END_OF_INPUT,
  type GroupReader,
  type NumericGroups,
  TRUE_COLOR_CODE,
} from "./group-reader";

/** Marks a code that the record lacks. A value that is not finite is stored as NaN. */
export const ABSENT = -Infinity;

/** The type of the rest of a record that has much binary data, such as an embedded picture. */
export const CONTINUED_RECORD = "Continued Record";
const MAX_CHUNKS_PER_RECORD = 1000;

/**
 * A cursor over the records of a file: entities and table entries (group 0), header variables
 * (group 9) and embedded objects (group 101). It holds the groups of one record, in storage that
 * it reuses. It has no base class, because Hermes does not cache the lookup of inherited methods.
 */
export class RecordReader implements NumericGroups {
  /** The type of the record that `readRecord` reads. Null at the end of the file. */
  nextType: string | null = null;
  /** Group 2. */
  name = "";
  /** Group 8. */
  layerName = "0";
  /** Group 1. */
  text = "";
  /** All groups 3, joined. */
  additionalText = "";
  readonly valuesByCode = new Float64Array(TRUE_COLOR_CODE + 1);
  storesSequence = false;
  /** The first `sequenceLength` entries are code, value, code, value and so on, in file order. */
  readonly sequence: number[] = [];
  sequenceLength = 0;
  private readonly groups: GroupReader;

  constructor(groups: GroupReader) {
    this.groups = groups;
    this.skipRecord();
  }

  readRecord(): void {
    const groups = this.groups;
    this.name = this.text = this.additionalText = "";
    this.layerName = "0";
    this.valuesByCode.fill(ABSENT);
    this.sequenceLength = 0;
    this.storesSequence = this.nextType === "LWPOLYLINE" || this.nextType === "SPLINE";
    for (;;) {
      let code = groups.readToNextString(this);
      if (code === BINARY_CHUNK_CODE) code = this.skipBinaryChunks(this);
      if (code === 8) this.layerName = groups.readName() || "0";
      else if (code === 2) this.name = groups.readName();
      else if (code === 1) this.text = groups.readString();
      else if (code === 3) this.additionalText += groups.readString();
      else {
        this.endRecord(code);
        return;
      }
    }
  }

  /** Moves to the next record without decoding any value. */
  skipRecord(): void {
    const code = this.groups.readToNextString(null);
    this.endRecord(code === BINARY_CHUNK_CODE ? this.skipBinaryChunks(null) : code);
  }

  addNumber(code: number, value: number): void {
    this.valuesByCode[code] = value > ABSENT && value < Infinity ? value : NaN;
    if (!this.storesSequence) return;
    const offset = this.sequenceLength;
    this.sequence[offset] = code;
    this.sequence[offset + 1] = value;
    this.sequenceLength = offset + 2;
  }

  hasNumber(code: number): boolean {
    return this.valuesByCode[code] !== ABSENT;
  }

  /** Returns the last value of group `code`. Throws when it is not finite. */
  getNumber(code: number, defaultValue: number): number {
    const value = this.valuesByCode[code];
    if (value > ABSENT) return value;
    if (value === ABSENT) return defaultValue;
    throw new DxfError("dxf-coordinate-invalid", { groupCode: code });
  }

  /** Returns every value of group `code` in `sequence`. */
  getNumbers(code: number): number[] {
    const sequence = this.sequence;
    const numbers: number[] = [];
    for (let offset = 0; offset < this.sequenceLength; offset += 2) {
      if (sequence[offset] === code) numbers.push(sequence[offset + 1]);
    }
    return numbers;
  }

  /** The codes of y and z are 10 and 20 above `xCode`. */
  getPoint(xCode: number): Point3 {
    return [this.getNumber(xCode, 0), this.getNumber(xCode + 10, 0), this.getNumber(xCode + 20, 0)];
  }

  getPoints(xCode: number): Point3[] {
    const yValues = this.getNumbers(xCode + 10);
    const zValues = this.getNumbers(xCode + 20);
    return this.getNumbers(xCode).map((x, index) => [x, yValues[index] ?? 0, zValues[index] ?? 0]);
  }

  /** Returns the code of the next string group, which is a chunk if there are too many to skip. */
  private skipBinaryChunks(numbers: NumericGroups | null): number {
    let code = BINARY_CHUNK_CODE;
    for (let count = 0; code === BINARY_CHUNK_CODE && count < MAX_CHUNKS_PER_RECORD; count++) {
      this.groups.skipValue();
      code = this.groups.readToNextString(numbers);
    }
    return code;
  }

  private endRecord(code: number): void {
    if (code === END_OF_INPUT) {
      this.nextType = null;
    } else if (code === BINARY_CHUNK_CODE) {
      this.groups.skipValue();
      this.nextType = CONTINUED_RECORD;
    } else {
      this.nextType = this.groups.readName();
    }
  }
}

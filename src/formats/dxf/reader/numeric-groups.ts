import type { Point3 } from "@/geometry/types";

import { DxfError } from "../dxf-error";
import { GROUP_KINDS } from "./group-reader";

/** Marks a code that the record lacks. A value that is not finite is stored as NaN. */
const ABSENT = -Infinity;

/** The numeric groups of one record. The storage is reused for the next record. */
export class NumericGroups {
  /** The first `sequenceLength` entries are code, value, code, value and so on, in file order. */
  readonly sequence: number[] = [];
  sequenceLength = 0;
  private storesSequence = false;
  private readonly valuesByCode = new Float64Array(GROUP_KINDS.length);

  /** `storesSequence` is for a record whose codes repeat. Otherwise `sequence` stays empty. */
  clearNumbers(storesSequence: boolean): void {
    this.valuesByCode.fill(ABSENT);
    this.sequenceLength = 0;
    this.storesSequence = storesSequence;
  }

  addNumber(code: number, value: number): void {
    this.valuesByCode[code] = value > ABSENT && value < Infinity ? value : NaN;
    if (!this.storesSequence) return;
    this.sequence[this.sequenceLength++] = code;
    this.sequence[this.sequenceLength++] = value;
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
}

import type { Point3 } from "@/geometry/types";

import { DxfError } from "../dxf-error";
import { END_OF_INPUT, type GroupReader } from "./group-reader";

export const TRUE_COLOR_CODE = 420;

/**
 * A cursor over the records of a file: entities and table entries (group 0), header variables
 * (group 9) and embedded objects (group 101). It holds one record and reuses its storage.
 */
export class RecordReader {
  /** The type of the record that `readRecord` or `skipRecord` consumes. Null at the end. */
  nextType: string | null = null;
  /** Group 2. */
  name = "";
  /** Group 8. */
  layerName = "0";
  /** Group 1. */
  text = "";
  /** All groups 3, joined. */
  additionalText = "";
  /** The first `numberCount` entries of `codes` and `values` are the numeric groups, in order. */
  numberCount = 0;
  readonly codes: number[] = [];
  readonly values: number[] = [];
  /** An entry is current only if `codes` has its code at that index, so it is never cleared. */
  private readonly indicesByCode = new Array<number>(TRUE_COLOR_CODE + 1).fill(0);
  private readonly groups: GroupReader;

  constructor(groups: GroupReader) {
    this.groups = groups;
    this.skipRecord();
  }

  readRecord(): void {
    const groups = this.groups;
    const codes = this.codes;
    const values = this.values;
    const indicesByCode = this.indicesByCode;
    this.name = this.text = this.additionalText = "";
    this.layerName = "0";
    let numberCount = 0;
    for (;;) {
      const code = groups.readCode();
      if ((code >= 10 && code <= 79) || (code >= 210 && code <= 230) || code === TRUE_COLOR_CODE) {
        indicesByCode[code] = numberCount;
        codes[numberCount] = code;
        values[numberCount++] = groups.readNumber();
      } else if (code === 8) this.layerName = groups.readName() || "0";
      else if (code === 2) this.name = groups.readName();
      else if (code === 1) this.text = groups.readString();
      else if (code === 3) this.additionalText += groups.readString();
      else if (this.readBoundary(code)) break;
    }
    this.numberCount = numberCount;
  }

  skipRecord(): void {
    while (!this.readBoundary(this.groups.readCode()));
  }

  hasNumber(code: number): boolean {
    const index = this.indicesByCode[code];
    return index < this.numberCount && this.codes[index] === code;
  }

  /** Returns the last value of group `code`. Throws when it is not finite. */
  getNumber(code: number, defaultValue: number): number {
    const index = this.indicesByCode[code];
    if (index >= this.numberCount || this.codes[index] !== code) return defaultValue;
    const value = this.values[index];
    if (value > -Infinity && value < Infinity) return value;
    throw new DxfError("dxf-coordinate-invalid", { groupCode: code });
  }

  /** Returns every value of group `code`. */
  getNumbers(code: number): number[] {
    const numbers: number[] = [];
    for (let index = 0; index < this.numberCount; index++) {
      if (this.codes[index] === code) numbers.push(this.values[index]);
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

  /** Returns true, and sets `nextType`, when `code` ends the current record. */
  private readBoundary(code: number): boolean {
    if (code === 0 || code === 9 || code === 101) this.nextType = this.groups.readName();
    else if (code === END_OF_INPUT) this.nextType = null;
    else return false;
    return true;
  }
}

import type { Point2 } from "@/geometry/types";

/** Numbers are rounded to six decimals, above which JavaScript writes no exponent. */
const NUMBER_STEPS = 1e6;

/** Writes DXF groups as text. Lengths are given in metres, and written in the file's unit. */
export class GroupWriter {
  private readonly groups: string[] = [];

  constructor(private readonly metersPerUnit: number) {}

  getText(): string {
    return this.groups.join("");
  }

  /** `value` is printable ASCII. */
  addString(code: number, value: string): this {
    this.groups.push(`${String(code).padStart(3)}\r\n${value}\r\n`);
    return this;
  }

  addNumber(code: number, value: number): this {
    return this.addString(code, String(Math.round(value * NUMBER_STEPS) / NUMBER_STEPS));
  }

  addLength(code: number, meters: number): this {
    return this.addNumber(code, meters / this.metersPerUnit);
  }

  addPoint2(xCode: number, point: Point2): this {
    return this.addLength(xCode, point[0]).addLength(xCode + 10, point[1]);
  }

  /** Adds a 3D point with Z = 0. */
  addPoint(xCode: number, point: Point2): this {
    return this.addPoint2(xCode, point).addString(xCode + 20, "0");
  }

  beginRecord(type: string): this {
    return this.addString(0, type);
  }

  beginSection(name: string): this {
    return this.beginRecord("SECTION").addString(2, name);
  }

  endSection(): this {
    return this.beginRecord("ENDSEC");
  }
}

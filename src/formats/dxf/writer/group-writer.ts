import { concatBytes } from "@/formats/concat-bytes";
import type { Point2 } from "@/geometry/types";

/** Numbers have at most six decimals, and lengths are rounded to a micrometre. */
const NUMBER_STEPS = 1e6;

/** In characters. Encoding the whole file at once could not pause. */
const CHUNK_LENGTH = 16_384;

/** The line of each code that has up to three digits. */
const CODE_LINES = Array.from({ length: 1000 }, (_, code) => `${String(code).padStart(3)}\r\n`);

/** Writes no exponent. Hermes formats two integers several times faster than one fraction. */
function formatNumber(value: number): string {
  const stepCount = Math.round(Math.abs(value) * NUMBER_STEPS);
  const integer = Math.floor(stepCount / NUMBER_STEPS);
  const integerText = (value < 0 && stepCount > 0 ? "-" : "") + integer;
  const fraction = stepCount - integer * NUMBER_STEPS;
  if (fraction <= 0) return integerText;
  // The leading 1 keeps the zeros that follow the period.
  let digits = NUMBER_STEPS + fraction;
  while (digits % 10 === 0) digits /= 10;
  return integerText + "." + String(digits).slice(1);
}

/** Writes DXF groups as ASCII. Lengths are given in metres, and written in the file's unit. */
export class GroupWriter {
  private readonly chunks: Uint8Array[] = [];
  private pendingText = "";

  constructor(private readonly metersPerUnit: number) {}

  /** Returns the groups of all `writers`, in order. */
  static joinGroups(writers: readonly GroupWriter[]): Uint8Array {
    for (const writer of writers) writer.encodePendingText();
    return concatBytes(writers.flatMap((writer) => writer.chunks));
  }

  /** `value` is printable ASCII. */
  addString(code: number, value: string): this {
    this.pendingText += CODE_LINES[code] + value + "\r\n";
    return this;
  }

  addNumber(code: number, value: number): this {
    return this.addString(code, formatNumber(value));
  }

  addLength(code: number, meters: number): this {
    const roundedMeters = Math.round(meters * NUMBER_STEPS) / NUMBER_STEPS;
    return this.addNumber(code, roundedMeters / this.metersPerUnit);
  }

  addPoint2(xCode: number, point: Point2): this {
    return this.addLength(xCode, point[0]).addLength(xCode + 10, point[1]);
  }

  /** Adds a 3D point with Z = 0. */
  addPoint(xCode: number, point: Point2): this {
    return this.addPoint2(xCode, point).addString(xCode + 20, "0");
  }

  beginRecord(type: string): this {
    if (this.pendingText.length >= CHUNK_LENGTH) this.encodePendingText();
    return this.addString(0, type);
  }

  beginSection(name: string): this {
    return this.beginRecord("SECTION").addString(2, name);
  }

  endSection(): this {
    return this.beginRecord("ENDSEC");
  }

  private encodePendingText(): void {
    this.chunks.push(new TextEncoder().encode(this.pendingText));
    this.pendingText = "";
  }
}

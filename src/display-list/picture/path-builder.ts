import { memoizeByIdentity } from "@/model/identity-cache";

import type { MediumLimits } from "./media";

/** Returns the text of each fraction of a point, such as "", ".1" and ".2" for 10 steps. */
const getFractionTexts = memoizeByIdentity(({ stepsPerPoint }: MediumLimits) =>
  Array.from({ length: stepsPerPoint }, (_, step) => String(step / stepsPerPoint).slice(1)),
);

/** Hermes formats an integer several times faster than a fraction. */
function formatCoordinate(value: number, fractionTexts: readonly string[]): string {
  const stepsPerPoint = fractionTexts.length;
  if (value < 0) return String(Math.round(value * stepsPerPoint) / stepsPerPoint);
  const stepCount = (value * stepsPerPoint + 0.5) | 0;
  return ((stepCount / stepsPerPoint) | 0) + fractionTexts[stepCount % stepsPerPoint];
}

/** Builds SVG path data, without the vertices that move a line by less than `maxDeviation`. */
export class PathBuilder {
  private pathData = "";
  private readonly fractionTexts: readonly string[];
  private readonly maxDeviation: number;
  private writtenX = 0;
  private writtenY = 0;
  /** The last vertex is written only when the next one shows that it is needed. */
  private hasPendingVertex = false;
  private pendingX = 0;
  private pendingY = 0;
  /** Bounds the distance of the dropped vertices from the line to the pending vertex. */
  private deviation = 0;

  constructor(limits: MediumLimits) {
    this.fractionTexts = getFractionTexts(limits);
    this.maxDeviation = limits.maxDeviation;
  }

  getPathData(): string {
    this.writePendingVertex();
    return this.pathData;
  }

  clearPath(): void {
    this.pathData = "";
    this.hasPendingVertex = false;
  }

  moveTo(x: number, y: number): void {
    this.writePendingVertex();
    this.writeCommand("M", x, y);
  }

  lineTo(x: number, y: number): void {
    if (this.maxDeviation === 0) return this.writeCommand("L", x, y);
    if (this.hasPendingVertex) {
      this.deviation += this.measureDeviation(x, y);
      if (this.deviation > this.maxDeviation) this.writePendingVertex();
    }
    this.hasPendingVertex = true;
    this.pendingX = x;
    this.pendingY = y;
  }

  /** Keeps the last vertex, whatever follows it. */
  writePendingVertex(): void {
    if (this.hasPendingVertex) this.writeCommand("L", this.pendingX, this.pendingY);
  }

  closePath(): void {
    this.writePendingVertex();
    this.pathData += "Z";
  }

  /** Returns how far the pending vertex is from a line to `x`, `y`, or Infinity at a sharp turn. */
  private measureDeviation(x: number, y: number): number {
    const { pendingX, pendingY } = this;
    const firstX = pendingX - this.writtenX;
    const firstY = pendingY - this.writtenY;
    const secondX = x - pendingX;
    const secondY = y - pendingY;
    if (firstX * secondX + firstY * secondY <= 0) return Infinity;
    const chordX = firstX + secondX;
    const chordY = firstY + secondY;
    const doubledArea = firstX * secondY - firstY * secondX;
    return Math.sqrt((doubledArea * doubledArea) / (chordX * chordX + chordY * chordY));
  }

  private writeCommand(command: "M" | "L", x: number, y: number): void {
    const { fractionTexts } = this;
    this.pathData +=
      command + formatCoordinate(x, fractionTexts) + " " + formatCoordinate(y, fractionTexts);
    this.writtenX = x;
    this.writtenY = y;
    this.hasPendingVertex = false;
    this.deviation = 0;
  }
}

import type { Point2, Segment } from "../types";

/** Unbroken parallel lines, one of which passes through the pattern's origin. */
export interface LineFamily {
  readonly angleDegrees: number;
  readonly spacing: number;
}

/** Segments that repeat on a rectangular grid. They may extend beyond their own cell. */
export interface Motif {
  readonly cellSize: Point2;
  readonly segments: readonly Segment[];
}

export interface HatchPattern {
  readonly lineFamilies?: readonly LineFamily[];
  readonly motif?: Motif;
}

/** Receives one segment in pattern coordinates. */
export type SegmentWriter = (x1: number, y1: number, x2: number, y2: number) => void;

import type { Bounds, Segment } from "../types";

/** A spatial index of the lines that can bound a region. */
export interface SegmentSource {
  /** Contains every segment. */
  readonly bounds: Bounds;
  /**
   * Returns every segment whose bounds intersect `bounds`. The objects may be new on each call,
   * and may include duplicates and segments of zero length.
   */
  findSegments(bounds: Bounds): readonly Segment[];
}

import Flatbush from "flatbush";

import { EMPTY_BOUNDS } from "@/geometry/bounds";
import type { SegmentSource } from "@/geometry/regions/segment-source";
import { getSegmentBounds, getSegments } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import type { Point2, Segment } from "@/geometry/types";

export function buildPath(...points: Point2[]): Segment[] {
  return getSegments({ points, closed: false });
}

export function buildRing(points: readonly Point2[]): Segment[] {
  return getSegments({ points, closed: true });
}

export function buildRectangle(corner: Point2, oppositeCorner: Point2): Segment[] {
  return buildRing(createRectangle(corner, oppositeCorner));
}

/** Like the app's index, it returns new segment objects from every query. */
export function createSegmentSource(...segmentGroups: (readonly Segment[])[]): SegmentSource {
  const segments = segmentGroups.flat();
  if (segments.length === 0) return { bounds: EMPTY_BOUNDS, findSegments: () => [] };
  const index = new Flatbush(segments.length);
  for (const { minX, minY, maxX, maxY } of segments.map(getSegmentBounds)) {
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return {
    bounds: index,
    findSegments: ({ minX, minY, maxX, maxY }) =>
      index.search(minX, minY, maxX, maxY).map((segmentIndex) => ({ ...segments[segmentIndex] })),
  };
}

/** 2,000 lines within a millimetre of (`x`, `y`), each near enough to be bridged to every other. */
export function buildDenseDetail(x: number, y: number): Segment[] {
  return Array.from({ length: 2000 }, (_, index) => {
    const start: Point2 = [x + (index % 50) * 2e-5, y + Math.floor(index / 50) * 2e-5];
    return { start, end: [start[0] + 1e-5, start[1] + 1e-5] };
  });
}

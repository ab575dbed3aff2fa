import Flatbush from "flatbush";

import { findSharedPoint, getSegmentBounds, getSegments } from "./segment";
import { POINT_TOLERANCE } from "./tolerances";
import type { Contour, Point2, Polyline, Segment } from "./types";

interface SegmentContact {
  readonly point: Point2;
  readonly firstSegmentIndex: number;
  readonly secondSegmentIndex: number;
}

function findFirstContact(
  firstSegments: readonly Segment[],
  secondSegments: readonly Segment[],
  isPairTested: (firstIndex: number, secondIndex: number) => boolean,
): SegmentContact | null {
  if (secondSegments.length === 0) return null;
  const segmentIndex = new Flatbush(secondSegments.length);
  for (const segment of secondSegments) {
    const { minX, minY, maxX, maxY } = getSegmentBounds(segment);
    const margin = POINT_TOLERANCE;
    segmentIndex.add(minX - margin, minY - margin, maxX + margin, maxY + margin);
  }
  segmentIndex.finish();

  for (let firstSegmentIndex = 0; firstSegmentIndex < firstSegments.length; firstSegmentIndex++) {
    const segment = firstSegments[firstSegmentIndex];
    const { minX, minY, maxX, maxY } = getSegmentBounds(segment);
    for (const secondSegmentIndex of segmentIndex.search(minX, minY, maxX, maxY)) {
      if (!isPairTested(firstSegmentIndex, secondSegmentIndex)) continue;
      const point = findSharedPoint(segment, secondSegments[secondSegmentIndex]);
      if (point) return { point, firstSegmentIndex, secondSegmentIndex };
    }
  }
  return null;
}

/** Finds the earliest segment that crosses or touches a later, non-adjacent one. */
export function findSelfIntersection(polyline: Polyline): SegmentContact | null {
  const segments = getSegments(polyline);
  return findFirstContact(segments, segments, (firstIndex, secondIndex) => {
    const isClosingPair =
      polyline.closed && firstIndex === 0 && secondIndex === segments.length - 1;
    return secondIndex > firstIndex + 1 && !isClosingPair;
  });
}

/** Returns a point where two contours cross or touch, or null. */
export function findContourContact(a: Contour, b: Contour): Point2 | null {
  const contact = findFirstContact(
    getSegments({ points: a, closed: true }),
    getSegments({ points: b, closed: true }),
    () => true,
  );
  return contact?.point ?? null;
}

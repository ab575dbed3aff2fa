import { findOutlineSegments } from "@/display-list/line-work";
import { getBounds, isPointInBounds } from "@/geometry/bounds";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Point2 } from "@/geometry/types";
import { addVectors, subtractVectors } from "@/geometry/vector2";

import { type CandidateQuery, findSnapDrawings } from "./snap-candidates";
import type { LineCandidate } from "./types";

/** 0 for a horizontal guide, and 1 for a vertical one. */
export type GuideAxis = 0 | 1;

/** In screen points. The search widens until it finds a corner, so a nearer corner wins. */
const REACHES = [80, 320];

/** Corners are many, so their guides attract over only this fraction of the snap tolerance. */
const TOLERANCE_RATIO = 0.4;

/** The search does not widen past this many lines, which bounds its cost in a dense drawing. */
const MAX_SEGMENT_COUNT = 48;

interface GuideQuery extends CandidateQuery {
  /** In screen points. */
  readonly tolerance: number;
  /** The length of a screen point on the plane. */
  readonly pixelSize: number;
}

function getBand(center: Point2, axis: GuideAxis, reach: number, halfWidth: number): Bounds {
  const halfSize: Point2 = axis === 0 ? [reach, halfWidth] : [halfWidth, reach];
  return getBounds([subtractVectors(center, halfSize), addVectors(center, halfSize)]);
}

function findCorners(query: CandidateQuery, band: Bounds) {
  const corners: Point2[] = [];
  let segmentCount = 0;
  for (const drawing of findSnapDrawings(query, band)) {
    // Door leaves and furniture would put a guide on nearly every line of a room.
    const { elementType } = drawing.element;
    if (elementType === "opening" || elementType === "furniture") continue;
    for (const segment of findOutlineSegments(drawing, band)) {
      segmentCount++;
      if (segment.isStartCorner && isPointInBounds(segment.start, band))
        corners.push(segment.start);
      if (segment.isEndCorner && isPointInBounds(segment.end, band)) corners.push(segment.end);
    }
  }
  return { corners, segmentCount };
}

/** Returns the guide along `axis` from the existing corner that `cursor` is best in line with. */
export function findCornerGuide(
  cursor: Point2,
  axis: GuideAxis,
  query: GuideQuery,
): LineCandidate | undefined {
  const { tolerance, pixelSize } = query;
  const getOffset = (corner: Point2) => Math.abs(corner[1 - axis] - cursor[1 - axis]);
  const getReach = (corner: Point2) => Math.abs(corner[axis] - cursor[axis]);
  const chooseCorner = (a: Point2, b: Point2) => {
    const difference = getOffset(a) - getOffset(b);
    const order = Math.abs(difference) > POINT_TOLERANCE ? difference : getReach(a) - getReach(b);
    return order <= 0 ? a : b;
  };

  for (const reach of REACHES) {
    const band = getBand(cursor, axis, reach * pixelSize, TOLERANCE_RATIO * tolerance * pixelSize);
    const { corners, segmentCount } = findCorners(query, band);
    // A corner under the finger is an endpoint snap, which has its own toggle.
    const sources = corners.filter((corner) => getReach(corner) > tolerance * pixelSize);
    if (sources.length > 0) {
      const guideOrigin = sources.reduce(chooseCorner);
      const line = getBand(guideOrigin, axis, (reach + tolerance) * pixelSize, 0);
      return {
        kind: "alignment",
        guideOrigin,
        start: [line.minX, line.minY],
        end: [line.maxX, line.maxY],
      };
    }
    if (segmentCount > MAX_SEGMENT_COUNT) break;
  }
  return undefined;
}

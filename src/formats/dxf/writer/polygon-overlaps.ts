import Flatbush from "flatbush";

import { expandBounds, getBounds } from "@/geometry/bounds";
import { getPolygonContours } from "@/geometry/polygon";
import { GRID_STEP } from "@/geometry/tolerances";
import type { Bounds, Contour, Point2, Polygon, Segment } from "@/geometry/types";
import { getDistance, interpolatePoints } from "@/geometry/vector2";

/** Outlines that are at most this many metres apart coincide. */
const CONTACT_TOLERANCE = GRID_STEP;
const SIDE_POINT_DISTANCE = 2 * CONTACT_TOLERANCE;

/** A part of a segment that no outline crosses, with a point just beside its middle on each side. */
export interface SegmentPart extends Segment {
  readonly leftPoint: Point2;
  readonly rightPoint: Point2;
}

interface Split {
  readonly point: Point2;
  /** From the start of the segment. */
  readonly distance: number;
}

/** Returns a function that finds the indices of the `polygons` whose bounds touch its argument. */
export function createPolygonSearch(polygons: readonly Polygon[]): (bounds: Bounds) => number[] {
  if (polygons.length === 0) return () => [];
  const tree = new Flatbush(polygons.length);
  for (const { boundary } of polygons) {
    const { minX, minY, maxX, maxY } = expandBounds(getBounds(boundary), SIDE_POINT_DISTANCE);
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();
  return ({ minX, minY, maxX, maxY }) => tree.search(minX, minY, maxX, maxY);
}

/** Returns where `contours` cross or touch the line through `start` along a unit vector. */
function findSplits(start: Point2, unitX: number, unitY: number, contours: readonly Contour[]) {
  const startX = start[0];
  const startY = start[1];
  const splits: Split[] = [];
  const addSplit = (point: Point2) =>
    splits.push({ point, distance: (point[0] - startX) * unitX + (point[1] - startY) * unitY });
  for (const contour of contours) {
    let previous = contour[contour.length - 1];
    let previousOffset = (previous[1] - startY) * unitX - (previous[0] - startX) * unitY;
    for (let index = 0; index < contour.length; index++) {
      const point = contour[index];
      // The signed distance from the line.
      const offset = (point[1] - startY) * unitX - (point[0] - startX) * unitY;
      if (offset >= -CONTACT_TOLERANCE && offset <= CONTACT_TOLERANCE) {
        addSplit(point);
      } else if (offset * previousOffset < 0 && Math.abs(previousOffset) > CONTACT_TOLERANCE) {
        addSplit(interpolatePoints(previous, point, previousOffset / (previousOffset - offset)));
      }
      previous = point;
      previousOffset = offset;
    }
  }
  return splits;
}

/** Splits `segments` so that each part is inside, outside or on the outline of each polygon. */
export function splitSegments(
  segments: readonly Segment[],
  polygons: readonly Polygon[],
): SegmentPart[] {
  const contours = polygons.flatMap(getPolygonContours);
  const parts: SegmentPart[] = [];
  for (const segment of segments) {
    const length = getDistance(segment.start, segment.end);
    if (length === 0) continue;
    const unitX = (segment.end[0] - segment.start[0]) / length;
    const unitY = (segment.end[1] - segment.start[1]) / length;
    const leftX = -unitY * SIDE_POINT_DISTANCE;
    const leftY = unitX * SIDE_POINT_DISTANCE;
    const splits = findSplits(segment.start, unitX, unitY, contours)
      .filter(({ distance }) => distance > 0 && distance < length - CONTACT_TOLERANCE)
      .sort((a, b) => a.distance - b.distance);
    splits.push({ point: segment.end, distance: Infinity });

    let start = segment.start;
    let startDistance = 0;
    for (const { point: end, distance } of splits) {
      if (distance - startDistance <= CONTACT_TOLERANCE) continue;
      const x = (start[0] + end[0]) / 2;
      const y = (start[1] + end[1]) / 2;
      const leftPoint: Point2 = [x + leftX, y + leftY];
      parts.push({ start, end, leftPoint, rightPoint: [x - leftX, y - leftY] });
      start = end;
      startDistance = distance;
    }
  }
  return parts;
}

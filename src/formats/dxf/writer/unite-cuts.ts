import type { PausableTask } from "@/formats/time-slices";
import { getBounds } from "@/geometry/bounds";
import {
  getPolygonSegments,
  isPointInPolygon,
  orientContour,
  toClosedPolylines,
} from "@/geometry/polygon";
import { chainSegments } from "@/geometry/segment-chaining";
import type { Polygon, Polyline, Segment } from "@/geometry/types";

import { createPolygonSearch, type SegmentPart, splitSegments } from "./polygon-overlaps";

/** Returns the parts of the outline of the polygon at `index` that are on that of the union. */
function findOuterParts(
  polygons: readonly Polygon[],
  index: number,
  neighborIndices: readonly number[],
): Segment[] {
  // The interior is on the left of each segment.
  const segments = getPolygonSegments({
    boundary: orientContour(polygons[index].boundary, "counter-clockwise"),
    holes: polygons[index].holes.map((hole) => orientContour(hole, "clockwise")),
  });
  // Of two outlines that coincide and face the same way, that of the earlier polygon is kept.
  const isCovered = ({ leftPoint, rightPoint }: SegmentPart) =>
    neighborIndices.some(
      (otherIndex) =>
        isPointInPolygon(rightPoint, polygons[otherIndex]) ||
        (otherIndex < index && isPointInPolygon(leftPoint, polygons[otherIndex])),
    );
  const neighbors = neighborIndices.map((otherIndex) => polygons[otherIndex]);
  return splitSegments(segments, neighbors).filter((part) => !isCovered(part));
}

/**
 * Returns the outlines of the union of cut faces, so that no line crosses a junction of walls.
 * Unlike a boolean operation on all the walls of a building, it can pause after each polygon.
 */
export function* uniteCuts(polygons: readonly Polygon[]): PausableTask<Polyline[]> {
  const findPolygons = createPolygonSearch(polygons);
  const outlines: Polyline[][] = [];
  const remainingIndices = new Set(polygons.keys());
  for (const firstIndex of remainingIndices) {
    // A breadth-first search of the polygons whose bounds touch.
    remainingIndices.delete(firstIndex);
    const queue = [firstIndex];
    const outerParts: Segment[][] = [];
    for (const index of queue) {
      const nearIndices = findPolygons(getBounds(polygons[index].boundary));
      const neighborIndices = nearIndices.filter((otherIndex) => otherIndex !== index);
      for (const otherIndex of neighborIndices) {
        if (remainingIndices.delete(otherIndex)) queue.push(otherIndex);
      }
      if (neighborIndices.length === 0) outlines.push(toClosedPolylines(polygons[index]));
      else outerParts.push(findOuterParts(polygons, index, neighborIndices));
      yield 1 - remainingIndices.size / polygons.length;
    }
    outlines.push(chainSegments(outerParts.flat()));
  }
  return outlines.flat();
}

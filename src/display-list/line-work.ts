import { doBoundsIntersect, transformBounds } from "@/geometry/bounds";
import { invertMatrix2, transformPoint2 } from "@/geometry/matrix2";
import type { SegmentSource } from "@/geometry/regions/segment-source";
import { getSegmentBounds } from "@/geometry/segment";
import { getCornerFlags } from "@/geometry/shapes";
import type { Bounds, Polyline, Segment } from "@/geometry/types";
import { memoizeByIdentity } from "@/model/identity-cache";
import { VERTEX_IS_CORNER, VERTEX_STARTS_STRAIGHT_SEGMENT } from "@/model/parsed-drawing";

import type { DrawingIndex } from "./drawing-index";
import type { ElementDrawing, ImportedDrawingItem } from "./types";

interface OutlineSegment extends Segment {
  /** False for an end that only samples a curve. */
  readonly isStartCorner: boolean;
  readonly isEndCorner: boolean;
  /** False for a chord of a curve. */
  readonly isStraight: boolean;
}

const getPolylineSegments = memoizeByIdentity((polyline: Polyline): (OutlineSegment & Bounds)[] => {
  const { points, closed } = polyline;
  const cornerFlags = getCornerFlags(polyline);
  return points.slice(0, closed ? undefined : -1).map((start, index) => {
    const endIndex = (index + 1) % points.length;
    const end = points[endIndex];
    const isStartCorner = cornerFlags[index];
    const isEndCorner = cornerFlags[endIndex];
    const isStraight = isStartCorner && isEndCorner;
    const { minX, minY, maxX, maxY } = getSegmentBounds({ start, end });
    return { start, end, isStartCorner, isEndCorner, isStraight, minX, minY, maxX, maxY };
  });
});

/** Returns the indices of the item's paths on visible layers. */
export function listVisiblePaths({
  drawing,
  layerVisibility,
  pathRange,
}: ImportedDrawingItem): number[] {
  const { pathLayerIndices } = drawing;
  const { start = 0, end = pathLayerIndices.length } = pathRange ?? {};
  const indices: number[] = [];
  for (let index = start; index < end; index++) {
    if (layerVisibility[pathLayerIndices[index]]) indices.push(index);
  }
  return indices;
}

/** Like `listVisiblePaths`, but of a whole drawing only those whose bounds meet `fileBounds`. */
export function findVisiblePaths(item: ImportedDrawingItem, fileBounds: Bounds): number[] {
  if (item.pathRange) return listVisiblePaths(item);
  const { pathIndex, pathLayerIndices } = item.drawing;
  const { minX, minY, maxX, maxY } = fileBounds;
  const isVisible = (index: number) => item.layerVisibility[pathLayerIndices[index]];
  return pathIndex?.search(minX, minY, maxX, maxY, isVisible) ?? [];
}

function collectImportedSegments(
  item: ImportedDrawingItem,
  bounds: Bounds,
  segments: OutlineSegment[],
): void {
  const { coordinates, vertexFlags, pathOffsets } = item.drawing;
  const fileBounds = transformBounds(invertMatrix2(item.matrix), bounds);
  const { minX, minY, maxX, maxY } = fileBounds;
  for (const pathIndex of findVisiblePaths(item, fileBounds)) {
    for (let index = pathOffsets[pathIndex]; index < pathOffsets[pathIndex + 1] - 1; index++) {
      const startX = coordinates[index * 2];
      const startY = coordinates[index * 2 + 1];
      const endX = coordinates[index * 2 + 2];
      const endY = coordinates[index * 2 + 3];
      if ((startX < minX && endX < minX) || (startX > maxX && endX > maxX)) continue;
      if ((startY < minY && endY < minY) || (startY > maxY && endY > maxY)) continue;
      segments.push({
        start: transformPoint2(item.matrix, [startX, startY]),
        end: transformPoint2(item.matrix, [endX, endY]),
        isStartCorner: (vertexFlags[index] & VERTEX_IS_CORNER) !== 0,
        isEndCorner: (vertexFlags[index + 1] & VERTEX_IS_CORNER) !== 0,
        isStraight: (vertexFlags[index] & VERTEX_STARTS_STRAIGHT_SEGMENT) !== 0,
      });
    }
  }
}

/** Returns the segments of the drawing's line work whose bounds meet `bounds`. */
export function findOutlineSegments(drawing: ElementDrawing, bounds: Bounds): OutlineSegment[] {
  const segments: OutlineSegment[] = [];
  for (const outline of drawing.outlines ?? []) {
    for (const segment of getPolylineSegments(outline)) {
      if (doBoundsIntersect(segment, bounds)) segments.push(segment);
    }
  }
  for (const item of drawing.items) {
    if (item.kind === "imported-drawing") collectImportedSegments(item, bounds, segments);
  }
  return segments;
}

/** Supplies the region search with the boundaries in `index` that `isIncluded` accepts. */
export function createBoundarySource(
  index: DrawingIndex,
  isIncluded: (drawing: ElementDrawing) => boolean = () => true,
): SegmentSource {
  return {
    bounds: index.getBounds(),
    findSegments: (bounds) =>
      index
        .findDrawings(bounds)
        .filter((drawing) => drawing.isRegionBoundary && isIncluded(drawing))
        .flatMap((drawing) => findOutlineSegments(drawing, bounds)),
  };
}

import { getBounds, getBoundsCenter } from "../bounds";
import { getPolygonSegments } from "../polygon";
import { indexPolygon, type ScanlineIndex } from "../scanline-index";
import { clipSegmentToBounds, getOrientation, getSegmentBounds } from "../segment";
import type { Bounds, Point2, Polygon, Segment } from "../types";
import { addVectors } from "../vector2";
import type { Motif, SegmentWriter } from "./types";

interface MotifGrid {
  readonly cellSize: Point2;
  /** The bounds of the motif in column 0 of row 0. */
  readonly motifBounds: Bounds;
}

/** Pieces shorter than this fraction of a motif's segment are rounding error. */
const MIN_PIECE_FRACTION = 1e-9;

function createMotifGrid({ cellSize, segments }: Motif): MotifGrid {
  return { cellSize, motifBounds: getBounds(segments.flatMap(({ start, end }) => [start, end])) };
}

/** Returns the inclusive range of the columns (x) and rows (y) whose motif reaches `bounds`. */
function getCellRange({ cellSize, motifBounds }: MotifGrid, bounds: Bounds): Bounds {
  return {
    minX: Math.ceil((bounds.minX - motifBounds.maxX) / cellSize[0]),
    minY: Math.ceil((bounds.minY - motifBounds.maxY) / cellSize[1]),
    maxX: Math.floor((bounds.maxX - motifBounds.minX) / cellSize[0]),
    maxY: Math.floor((bounds.maxY - motifBounds.minY) / cellSize[1]),
  };
}

/** Returns, for each row of `range`, the polygon's edges that reach each column's motif. */
function groupEdgesByCell(
  grid: MotifGrid,
  range: Bounds,
  polygon: Polygon,
): Map<number, Segment[]>[] {
  const rows = Array.from(
    { length: range.maxY - range.minY + 1 },
    () => new Map<number, Segment[]>(),
  );
  for (const edge of getPolygonSegments(polygon)) {
    const edgeRange = getCellRange(grid, getSegmentBounds(edge));
    const lastRow = Math.min(edgeRange.maxY, range.maxY);
    for (let row = Math.max(edgeRange.minY, range.minY); row <= lastRow; row++) {
      const part = clipSegmentToBounds(edge, {
        minX: -Infinity,
        minY: row * grid.cellSize[1] + grid.motifBounds.minY,
        maxX: Infinity,
        maxY: row * grid.cellSize[1] + grid.motifBounds.maxY,
      });
      if (!part) continue;
      const edgesByColumn = rows[row - range.minY];
      const partRange = getCellRange(grid, getSegmentBounds(part));
      const lastColumn = Math.min(partRange.maxX, range.maxX);
      for (let column = Math.max(partRange.minX, range.minX); column <= lastColumn; column++) {
        const cellEdges = edgesByColumn.get(column);
        if (cellEdges) cellEdges.push(edge);
        else edgesByColumn.set(column, [edge]);
      }
    }
  }
  return rows;
}

/** Splits `segment` where it crosses `edges`, and writes the pieces that lie in `interior`. */
function writeInteriorPieces(
  segment: Segment,
  edges: readonly Segment[],
  interior: ScanlineIndex,
  writeSegment: SegmentWriter,
): void {
  const fractions = [0, 1];
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const startSide = getOrientation(edge, segment.start);
    const endSide = getOrientation(edge, segment.end);
    if (startSide * endSide >= 0) continue;
    if (getOrientation(segment, edge.start) * getOrientation(segment, edge.end) > 0) continue;
    fractions.push(startSide / (startSide - endSide));
  }
  if (fractions.length > 2) fractions.sort((a, b) => a - b);

  const x = segment.start[0];
  const y = segment.start[1];
  const deltaX = segment.end[0] - x;
  const deltaY = segment.end[1] - y;
  for (let index = 1; index < fractions.length; index++) {
    const from = fractions[index - 1];
    const to = fractions[index];
    const middle = (from + to) / 2;
    if (to - from < MIN_PIECE_FRACTION) continue;
    if (!interior.containsPoint(x + deltaX * middle, y + deltaY * middle)) continue;
    writeSegment(x + deltaX * from, y + deltaY * from, x + deltaX * to, y + deltaY * to);
  }
}

/**
 * Estimates the segments that cover `area` within `bounds`. A sliver has no area but still crosses
 * rows or columns, so their number is the minimum.
 */
export function estimateMotifSegmentCount(motif: Motif, bounds: Bounds, area: number): number {
  const range = getCellRange(createMotifGrid(motif), bounds);
  const cellCount = area / (motif.cellSize[0] * motif.cellSize[1]);
  return Math.max(
    cellCount * motif.segments.length,
    range.maxX - range.minX,
    range.maxY - range.minY,
  );
}

/**
 * Writes the copies of `motif` that reach `bounds`, clipped to `polygon`. Only the copies that an
 * edge reaches are clipped, and those outside the polygon are never visited.
 */
export function repeatMotif(
  motif: Motif,
  polygon: Polygon,
  bounds: Bounds,
  writeSegment: SegmentWriter,
): void {
  const { cellSize, segments } = motif;
  const grid = createMotifGrid(motif);
  const range = getCellRange(grid, bounds);
  const center = getBoundsCenter(grid.motifBounds);
  const interior = indexPolygon(polygon);

  groupEdgesByCell(grid, range, polygon).forEach((edgesByColumn, rowIndex) => {
    const y = (range.minY + rowIndex) * cellSize[1];
    edgesByColumn.forEach((edges, column) => {
      const offset: Point2 = [column * cellSize[0], y];
      for (let index = 0; index < segments.length; index++) {
        const start = addVectors(segments[index].start, offset);
        const end = addVectors(segments[index].end, offset);
        writeInteriorPieces({ start, end }, edges, interior, writeSegment);
      }
    });

    const intervals = interior.findIntervals(y + center[1]);
    for (let offset = 0; offset < intervals.length; offset += 2) {
      const firstColumn = Math.max(
        range.minX,
        Math.ceil((intervals[offset] - center[0]) / cellSize[0]),
      );
      const lastColumn = Math.min(range.maxX, (intervals[offset + 1] - center[0]) / cellSize[0]);
      for (let column = firstColumn; column <= lastColumn; column++) {
        if (edgesByColumn.has(column)) continue;
        const x = column * cellSize[0];
        for (let index = 0; index < segments.length; index++) {
          const { start, end } = segments[index];
          writeSegment(x + start[0], y + start[1], x + end[0], y + end[1]);
        }
      }
    }
  });
}

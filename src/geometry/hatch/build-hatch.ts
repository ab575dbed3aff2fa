import { doBoundsIntersect, getBounds, getBoundsArea, transformBounds } from "../bounds";
import {
  composeMatrix2,
  getDeterminant2,
  invertMatrix2,
  multiplyMatrices2,
  transformPolygon,
} from "../matrix2";
import { getPolygonArea } from "../polygon";
import { clampNumber } from "../scalar";
import { indexPolygon } from "../scanline-index";
import { clipSegmentToBounds } from "../segment";
import type { Bounds, Matrix2, Polygon } from "../types";
import { estimateMotifSegmentCount, repeatMotif } from "./repeat-motif";
import type { HatchPattern, LineFamily, Motif, SegmentWriter } from "./types";

export interface HatchOptions {
  readonly clipBounds?: Bounds;
  readonly maxSegmentCount: number;
}

/** One line family or motif. Its functions take arguments in the coordinates that `matrix` maps. */
interface HatchPass {
  readonly matrix: Matrix2;
  estimateSegmentCount(bounds: Bounds, area: number): number;
  writeSegments(polygon: Polygon, bounds: Bounds, writeSegment: SegmentWriter): void;
}

/** The pass's lines are horizontal in its own coordinates. */
function createLinePass({ angleDegrees, spacing }: LineFamily, patternMatrix: Matrix2): HatchPass {
  return {
    matrix: multiplyMatrices2(patternMatrix, composeMatrix2([0, 0], angleDegrees)),
    estimateSegmentCount: (bounds) => Math.floor((bounds.maxY - bounds.minY) / spacing),
    writeSegments(polygon, bounds, writeSegment) {
      const interior = indexPolygon(polygon);
      for (let row = Math.ceil(bounds.minY / spacing); row * spacing <= bounds.maxY; row++) {
        const y = row * spacing;
        const intervals = interior.findIntervals(y);
        for (let offset = 0; offset < intervals.length; offset += 2) {
          writeSegment(intervals[offset], y, intervals[offset + 1], y);
        }
      }
    },
  };
}

function createMotifPass(motif: Motif, matrix: Matrix2): HatchPass {
  return {
    matrix,
    estimateSegmentCount: (bounds, area) => estimateMotifSegmentCount(motif, bounds, area),
    writeSegments: (polygon, bounds, writeSegment) =>
      repeatMotif(motif, polygon, bounds, writeSegment),
  };
}

/** Returns a writer that applies `matrix`, clips to `bounds` and appends to `coordinates`. */
function createSegmentWriter(
  coordinates: number[],
  matrix: Matrix2,
  bounds: Bounds,
): SegmentWriter {
  const [a, b, c, d, e, f] = matrix;
  const { minX, minY, maxX, maxY } = bounds;
  return (startX, startY, endX, endY) => {
    const x1 = a * startX + c * startY + e;
    const y1 = b * startX + d * startY + f;
    const x2 = a * endX + c * endY + e;
    const y2 = b * endX + d * endY + f;
    const isStartInside = x1 >= minX && x1 <= maxX && y1 >= minY && y1 <= maxY;
    if (isStartInside && x2 >= minX && x2 <= maxX && y2 >= minY && y2 <= maxY) {
      coordinates.push(x1, y1, x2, y2);
      return;
    }
    const part = clipSegmentToBounds({ start: [x1, y1], end: [x2, y2] }, bounds);
    if (part) coordinates.push(part.start[0], part.start[1], part.end[0], part.end[1]);
  };
}

/** The lobes of a self-crossing contour cancel in its area, so the estimate has this lower bound. */
const MIN_COVERAGE = 0.02;

/**
 * Returns x1, y1, x2, y2 for each segment of `pattern`, placed by `patternMatrix` and clipped to
 * `polygon` and `clipBounds`. Returns null for more than `maxSegmentCount` segments; an estimate
 * from the pattern's density refuses a dense hatch before any segment is generated.
 */
export function buildHatch(
  polygon: Polygon,
  { lineFamilies = [], motif }: HatchPattern,
  patternMatrix: Matrix2,
  options: HatchOptions,
): Float64Array | null {
  const polygonBounds = getBounds(polygon.boundary);
  const { clipBounds = polygonBounds, maxSegmentCount } = options;
  if (!doBoundsIntersect(polygonBounds, clipBounds)) return new Float64Array(0);
  const bounds = {
    minX: Math.max(polygonBounds.minX, clipBounds.minX),
    minY: Math.max(polygonBounds.minY, clipBounds.minY),
    maxX: Math.min(polygonBounds.maxX, clipBounds.maxX),
    maxY: Math.min(polygonBounds.maxY, clipBounds.maxY),
  };
  const passes = lineFamilies.map((family) => createLinePass(family, patternMatrix));
  if (motif) passes.push(createMotifPass(motif, patternMatrix));

  const boundsArea = getBoundsArea(bounds);
  const coveredArea = clampNumber(getPolygonArea(polygon), boundsArea * MIN_COVERAGE, boundsArea);
  const area = coveredArea / getDeterminant2(patternMatrix);
  if (area === 0) return new Float64Array(0);
  let estimatedCount = 0;
  for (const pass of passes) {
    estimatedCount += pass.estimateSegmentCount(
      transformBounds(invertMatrix2(pass.matrix), bounds),
      area,
    );
  }
  if (!Number.isFinite(estimatedCount) || estimatedCount > maxSegmentCount) return null;

  const coordinates: number[] = [];
  for (const pass of passes) {
    const inverse = invertMatrix2(pass.matrix);
    pass.writeSegments(
      transformPolygon(inverse, polygon),
      transformBounds(inverse, bounds),
      createSegmentWriter(coordinates, pass.matrix, bounds),
    );
  }
  return coordinates.length / 4 > maxSegmentCount ? null : new Float64Array(coordinates);
}

import { doBoundsIntersect, expandBounds, getBounds } from "@/geometry/bounds";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Point2 } from "@/geometry/types";

import type { ElementDrawing } from "../types";

/** The grid has about one cell for each this many drawings. */
const DRAWINGS_PER_CELL = 2;

interface GridEntry {
  readonly bounds: Bounds;
  readonly level: number;
}

/**
 * Returns a level for each drawing. One with a `stackingOrder` gets a level above all those that it
 * overlaps and whose order is lower. A grid finds these several times faster than a tree.
 */
export function getStackingLevels(drawings: readonly ElementDrawing[]): Uint32Array {
  const indicesByOrder = new Map<number, number[]>();
  const corners: Point2[] = [];
  drawings.forEach(({ stackingOrder, bounds }, index) => {
    if (stackingOrder === undefined) return;
    const indices = indicesByOrder.get(stackingOrder);
    if (indices) indices.push(index);
    else indicesByOrder.set(stackingOrder, [index]);
    corners.push([bounds.minX, bounds.minY]);
  });

  const grid = getBounds(corners);
  const columnCount = Math.ceil(Math.sqrt(corners.length / DRAWINGS_PER_CELL));
  const cells = Array.from({ length: columnCount ** 2 }, (): GridEntry[] => []);

  function getCellIndex(value: number, min: number, max: number): number {
    if (value <= min) return 0;
    return value >= max ? columnCount - 1 : (((value - min) / (max - min)) * (columnCount - 1)) | 0;
  }

  /** Returns the level of `bounds`: one above the highest that it overlaps. */
  function insertBounds(bounds: Bounds): number {
    const { minX, minY, maxX, maxY } = bounds;
    const interior = expandBounds(bounds, -PLANE_TOLERANCE);
    const entry = { bounds, level: 0 };
    const firstColumn = getCellIndex(minX, grid.minX, grid.maxX);
    const lastColumn = getCellIndex(maxX, grid.minX, grid.maxX);
    const lastRow = getCellIndex(maxY, grid.minY, grid.maxY);
    for (let row = getCellIndex(minY, grid.minY, grid.maxY); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const cell = cells[row * columnCount + column];
        for (let index = cell.length - 1; index >= 0; index--) {
          const other = cell[index];
          if (other.level >= entry.level && doBoundsIntersect(other.bounds, interior))
            entry.level = other.level + 1;
        }
        cell.push(entry);
      }
    }
    return entry.level;
  }

  const levels = new Uint32Array(drawings.length);
  for (const [, indices] of Array.from(indicesByOrder).sort((a, b) => a[0] - b[0])) {
    // The order of `drawings` depends on the edit history, so it must not decide a tie.
    indices.sort((a, b) => (drawings[a].element.id < drawings[b].element.id ? -1 : 1));
    for (const index of indices) levels[index] = insertBounds(drawings[index].bounds);
  }
  return levels;
}

import { getBounds } from "./bounds";
import { isUprightRectangle } from "./shapes";
import { POINT_TOLERANCE } from "./tolerances";
import type { Triangulation } from "./triangulation";
import type { Bounds, Contour } from "./types";

// Each rectangle has four consecutive vertices, in this order.
const BOTTOM_LEFT = 0;
const TOP_LEFT = 1;
const BOTTOM_RIGHT = 2;
const TOP_RIGHT = 3;

/** Returns null unless `contour` is an upright rectangle. */
function toRectangle(contour: Contour, face: Bounds): Bounds | null {
  if (contour.length !== 4 || !isUprightRectangle(contour)) return null;
  const { minX, minY, maxX, maxY } = getBounds(contour);
  return {
    minX,
    minY: minY - face.minY < POINT_TOLERANCE ? face.minY : minY,
    maxX,
    maxY: face.maxY - maxY < POINT_TOLERANCE ? face.maxY : maxY,
  };
}

/** Returns `contours` from left to right, or null unless each has a pier on both sides. */
function toRectangleRow(face: Bounds, contours: readonly Contour[]): Bounds[] | null {
  const row = contours.map((contour) => toRectangle(contour, face));
  if (!row.every((rectangle) => rectangle !== null)) return null;
  let pierStart = face.minX;
  for (const { minX, maxX } of row.sort((a, b) => a.minX - b.minX)) {
    if (minX - pierStart < POINT_TOLERANCE) return null;
    pierStart = maxX;
  }
  return face.maxX - pierStart < POINT_TOLERANCE ? null : row;
}

/** Fills the area to the left of `chain`, which is monotone in x, up to the line between its ends. */
function addChainTriangles(
  indices: number[],
  coordinates: Float64Array,
  chain: readonly number[],
): void {
  const stack: number[] = [];
  let depth = 0;
  for (const c of chain) {
    for (; depth >= 2; depth--) {
      const a = stack[depth - 2];
      const b = stack[depth - 1];
      const x = coordinates[a * 2];
      const y = coordinates[a * 2 + 1];
      const leftTurn =
        (coordinates[b * 2] - x) * (coordinates[c * 2 + 1] - y) -
        (coordinates[b * 2 + 1] - y) * (coordinates[c * 2] - x);
      if (leftTurn <= 0) break;
      indices.push(a, b, c);
    }
    stack[depth++] = c;
  }
}

/**
 * Triangulates `face` less `contours` when they are rectangles side by side, as the doors and
 * windows of most walls are. Returns null for any other contours.
 */
export function triangulateRectangleRow(
  face: Bounds,
  contours: readonly Contour[],
): Triangulation | null {
  const row = toRectangleRow(face, contours);
  if (!row) return null;
  const coordinates = new Float64Array((row.length + 1) * 8);
  [face].concat(row).forEach(({ minX, minY, maxX, maxY }, index) => {
    coordinates.set([minX, minY, minX, maxY, maxX, minY, maxX, maxY], index * 8);
  });

  const bottoms = [BOTTOM_LEFT];
  const tops = [TOP_LEFT];
  for (let first = 4; first <= row.length * 4; first += 4) {
    bottoms.push(first + BOTTOM_LEFT, first + BOTTOM_RIGHT);
    tops.push(first + TOP_LEFT, first + TOP_RIGHT);
  }
  bottoms.push(BOTTOM_RIGHT);
  tops.push(TOP_RIGHT);

  // The piers come first, then the wall above them, and then the wall below them.
  const indices: number[] = [];
  for (let left = 0, right = 1; right < tops.length; left += 2, right += 2) {
    indices.push(
      bottoms[left],
      bottoms[right],
      tops[right],
      bottoms[left],
      tops[right],
      tops[left],
    );
  }
  addChainTriangles(indices, coordinates, tops);
  addChainTriangles(indices, coordinates, bottoms.reverse());
  return { coordinates, indices };
}

import { removeCollinearPoints } from "./collinear-points";
import type { Contour, Point2 } from "./types";

/** Returns the counter-clockwise convex hull of the x, y of x, y, z triples (Quickhull). */
export function getConvexHull(positions: ArrayLike<number>): Contour {
  if (positions.length === 0) return [];
  const hull: Point2[] = [];

  /** Appends `start` and the hull's vertices to the right of the line from it to `end`. */
  function appendChain(start: number, end: number, offsets: readonly number[]): void {
    const startX = positions[start];
    const startY = positions[start + 1];
    const deltaX = positions[end] - startX;
    const deltaY = positions[end + 1] - startY;
    const outsideOffsets: number[] = [];
    let farthest = -1;
    let maxDistance = 0;
    for (let index = 0, count = offsets.length; index < count; index++) {
      const offset = offsets[index];
      const distance =
        (positions[offset] - startX) * deltaY - (positions[offset + 1] - startY) * deltaX;
      if (distance <= 0) continue;
      outsideOffsets.push(offset);
      if (distance > maxDistance) {
        maxDistance = distance;
        farthest = offset;
      }
    }
    if (farthest < 0) {
      hull.push([startX, startY]);
      return;
    }
    appendChain(start, farthest, outsideOffsets);
    appendChain(farthest, end, outsideOffsets);
  }

  const offsets: number[] = [];
  let left = 0;
  let right = 0;
  for (let offset = 0, length = positions.length; offset < length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    if ((x - positions[left] || y - positions[left + 1]) < 0) left = offset;
    if ((x - positions[right] || y - positions[right + 1]) > 0) right = offset;
    offsets.push(offset);
  }
  appendChain(left, right, offsets);
  appendChain(right, left, offsets);
  return removeCollinearPoints({ points: hull, closed: true });
}

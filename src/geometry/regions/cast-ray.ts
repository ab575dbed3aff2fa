import { getBoundsCorners, isBoundsEmpty } from "../bounds";
import { GRID_STEPS_PER_METER } from "../tolerances";
import type { Point2 } from "../types";
import { addScaledVector, getDotProduct, subtractVectors } from "../vector2";
import type { Arrangement } from "./arrangement";
import type { GridEdge } from "./grid-edge";
import { getGridContour, type Loop } from "./trace-loop";

export const AXIS_DIRECTIONS: readonly Point2[] = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

const FIRST_PROBE_STEPS = 2 * GRID_STEPS_PER_METER;

function findFarthestPoint(points: readonly Point2[], direction: Point2): Point2 {
  return points.reduce((farthest, point) =>
    getDotProduct(point, direction) > getDotProduct(farthest, direction) ? point : farthest,
  );
}

/**
 * Searches from `gridPoint` along one of AXIS_DIRECTIONS with probes of doubling length. Returns
 * the first probe that meets an edge, or null when the ray leaves the drawing.
 */
export function castRay(
  arrangement: Arrangement,
  gridPoint: Point2,
  direction: Point2,
): GridEdge | null {
  const { bounds } = arrangement.source;
  if (isBoundsEmpty(bounds)) return null;
  // Half a step off the grid, a ray passes through no vertex and runs along no edge.
  const origin: Point2 = [Math.round(gridPoint[0]) + 0.5, Math.round(gridPoint[1]) + 0.5];
  const limit = arrangement.toGridPoint(findFarthestPoint(getBoundsCorners(bounds), direction));
  const maxDistance = getDotProduct(subtractVectors(limit, origin), direction);

  let distance = 0;
  while (distance < maxDistance) {
    const start = addScaledVector(origin, direction, distance);
    distance = 2 * distance + FIRST_PROBE_STEPS;
    const probe = arrangement.createProbe(start, addScaledVector(origin, direction, distance));
    if (arrangement.getJunctions(probe).length > 0) return probe;
  }
  return null;
}

/** Continues a ray from the far side of `island`, which is in the same face. */
export function castRayPastIsland(
  arrangement: Arrangement,
  island: Loop,
  direction: Point2,
): GridEdge | null {
  const farthestPoint = findFarthestPoint(getGridContour(island), direction);
  return castRay(arrangement, addScaledVector(farthestPoint, direction, 1), direction);
}

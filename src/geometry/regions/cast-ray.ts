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

/** In radians. Lines drawn over each other turn by less than this once rounded. */
const MIN_RIGHT_TURN = 0.01;

function findFarthestPoint(points: readonly Point2[], direction: Point2): Point2 {
  return points.reduce((farthest, point) =>
    getDotProduct(point, direction) > getDotProduct(farthest, direction) ? point : farthest,
  );
}

/** Half a step off the grid, a ray passes through no vertex and runs along no edge. */
function getRayOrigin(gridPoint: Point2): Point2 {
  return [Math.round(gridPoint[0]) + 0.5, Math.round(gridPoint[1]) + 0.5];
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
  const origin = getRayOrigin(gridPoint);
  const limit = arrangement.toGridPoint(findFarthestPoint(getBoundsCorners(bounds), direction));
  const maxDistance = getDotProduct(subtractVectors(limit, origin), direction);

  let distance = 0;
  while (distance < maxDistance) {
    const start = addScaledVector(origin, direction, distance);
    const createProbe = (length: number) =>
      arrangement.createProbe(start, addScaledVector(start, direction, length));
    // The probe stops at the first edge, because bridging the gaps in the detail behind it is slow.
    const maxLength = distance + FIRST_PROBE_STEPS;
    const length = Math.ceil(maxLength * arrangement.findClearFraction(createProbe(maxLength))) + 1;
    const probe = createProbe(length);
    distance += length;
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

/**
 * True when a ray leaves the drawing from an extreme corner of an unfinished loop. Where the loop
 * turns right at such a corner, its face lies beyond that corner.
 */
export function reachesOpenSpace(arrangement: Arrangement, loop: Loop): boolean {
  const points = getGridContour(loop);
  return AXIS_DIRECTIONS.some((direction) => {
    const corner = findFarthestPoint(points, direction);
    const index = points.indexOf(corner);
    if (index === 0 || index === points.length - 1) return false;
    if (loop.corners[index].turn > -MIN_RIGHT_TURN) return false;
    const rayStart = addScaledVector(corner, direction, 1);
    const connector = arrangement.createProbe(corner, getRayOrigin(rayStart));
    const isRayInFace = arrangement.getJunctions(connector).length === 1;
    return isRayInFace && castRay(arrangement, rayStart, direction) === null;
  });
}

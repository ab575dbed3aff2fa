/** Two points closer than this many metres are the same point. */
export const POINT_TOLERANCE = 1e-6;

/** Content within this many metres of a plane lies on it. */
export const PLANE_TOLERANCE = 1e-4;

/** Two unit vectors are parallel when the length of their cross product is below this. */
export const PARALLEL_TOLERANCE = 1e-6;

/** Stored coordinates are rounded to a nanometre, so that 0.1 + 0.2 is stored as 0.3. */
const COORDINATE_STEPS_PER_METER = 1e9;

/** Removes floating-point residue and negative zero from a coordinate in metres. */
export function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_STEPS_PER_METER) / COORDINATE_STEPS_PER_METER + 0;
}

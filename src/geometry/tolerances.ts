/** Two points closer than this many metres are the same point. */
export const POINT_TOLERANCE = 1e-6;

/** Content within this many metres of a plane lies on it. */
export const PLANE_TOLERANCE = 1e-4;

/** Two unit vectors are parallel when the length of their cross product is below this. */
export const PARALLEL_TOLERANCE = 1e-6;

/** Region search treats lines that miss each other by at most this many metres as joined. */
export const GAP_TOLERANCE = 0.002;

/** Boolean operations and region search round their input to a grid of 0.01 mm. */
export const GRID_STEPS_PER_METER = 1e5;
export const GRID_STEP = 1 / GRID_STEPS_PER_METER;

/** Stored coordinates are rounded to a nanometre, so that 0.1 + 0.2 is stored as 0.3. */
const COORDINATE_STEPS_PER_METER = 1e9;

/** Removes floating-point residue and negative zero from a coordinate in metres. */
export function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_STEPS_PER_METER) / COORDINATE_STEPS_PER_METER + 0;
}

import { toDegrees, toRadians } from "./scalar";
import type { Size } from "./types";

export interface Lens {
  /** The field of view along the canvas's longer side, so that rotating the device keeps it. */
  readonly fovDeg: number;
}

/** Returns the distance from the eye to the screen, in points. */
export function getFocalLength({ fovDeg }: Lens, { width, height }: Size): number {
  return Math.max(width, height) / 2 / Math.tan(toRadians(fovDeg / 2));
}

/** Returns the angle that `length` points span at `focalLength` points from the eye, in degrees. */
export function getViewAngle(length: number, focalLength: number): number {
  return 2 * toDegrees(Math.atan(length / 2 / focalLength));
}

/** The inverse of `getFocalLength`. */
export function getFieldOfView({ width, height }: Size, focalLength: number): number {
  return getViewAngle(Math.max(width, height), focalLength);
}

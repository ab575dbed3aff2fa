import type { PerspectiveCamera } from "three";

import { getBounds3Corners, isBounds3Empty } from "@/geometry/bounds3";
import { getFocalLength, getViewAngle, type Lens } from "@/geometry/lens";
import type { Bounds3, Point3, ScreenPoint, Size } from "@/geometry/types";
import {
  getDistance3,
  getDotProduct3,
  normalizeVector3,
  subtractVectors3,
} from "@/geometry/vector3";

export interface CameraPose extends Lens {
  readonly position: Point3;
  readonly target: Point3;
  /** Moves the picture on the canvas, in points, without turning the camera. */
  readonly lensShift?: ScreenPoint;
}

// The depth range always holds the grid. Both are multiples of the distance to the target.
const MAX_NEAR_RATIO = 0.3;
const MIN_FAR_RATIO = 2;

/** Android guarantees only 16 depth bits, so `near` stays above this fraction of that distance. */
const MIN_NEAR_RATIO = 0.03;

/** Positions `camera` relative to `origin`, and fits its depth range to `bounds`. */
export function applyCameraPose(
  camera: PerspectiveCamera,
  { position, target, fovDeg, lensShift = { x: 0, y: 0 } }: CameraPose,
  { origin, bounds, size }: { origin: Point3; bounds: Bounds3; size: Size },
): void {
  const distance = getDistance3(position, target);
  const forward = normalizeVector3(subtractVectors3(target, position));
  const corners = isBounds3Empty(bounds) ? [] : getBounds3Corners(bounds);
  const depths = corners.map((corner) =>
    getDotProduct3(subtractVectors3(corner, position), forward),
  );
  camera.near = Math.max(
    0.9 * Math.min(distance * MAX_NEAR_RATIO, ...depths),
    distance * MIN_NEAR_RATIO,
  );
  camera.far = 1.1 * Math.max(distance * MIN_FAR_RATIO, ...depths);
  camera.fov = getViewAngle(size.height, getFocalLength({ fovDeg }, size));
  camera.up.set(0, 0, 1);
  camera.position.fromArray(subtractVectors3(position, origin));
  camera.lookAt(...subtractVectors3(target, origin));
  const { width, height } = size;
  camera.setViewOffset(width, height, -lensShift.x, -lensShift.y, width, height);
}

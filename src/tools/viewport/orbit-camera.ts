import { getBounds3Center, getBounds3Corners } from "@/geometry/bounds3";
import { getFocalLength, type Lens } from "@/geometry/lens";
import { clampNumber } from "@/geometry/scalar";
import type { Bounds3, Point3, ScreenPoint, Size } from "@/geometry/types";
import { getUnitVector } from "@/geometry/vector2";
import {
  addScaledVector3,
  getCrossProduct3,
  getDotProduct3,
  subtractVectors3,
} from "@/geometry/vector3";

import { getClearArea, type Insets, type NavigationStep } from "./viewport";

export interface OrbitCamera extends Lens {
  readonly target: Point3;
  readonly distance: number;
  /** The direction from `target` to the camera, in degrees counter-clockwise from +X. */
  readonly azimuth: number;
  /** In degrees above the horizon. */
  readonly altitude: number;
}

/** What a two-finger drag does in Perspective. */
export type NavigationMode = "orbit" | "pan";

const MIN_DISTANCE = 0.05;
const MAX_DISTANCE = 500_000;
const MIN_ALTITUDE = -80;
const MAX_ALTITUDE = 89.5;
const ORBIT_DEGREES_PER_PIXEL = 0.4;

export const STANDARD_VIEWS = {
  corner: { azimuth: -60, altitude: 35 },
  above: { azimuth: -90, altitude: MAX_ALTITUDE },
  front: { azimuth: -90, altitude: 8 },
  back: { azimuth: 90, altitude: 8 },
  left: { azimuth: 180, altitude: 8 },
  right: { azimuth: 0, altitude: 8 },
};

export const DEFAULT_ORBIT_CAMERA: OrbitCamera = {
  target: [1.5, 1, 0],
  distance: 22,
  ...STANDARD_VIEWS.corner,
  fovDeg: 40,
};

/** Returns the camera's position and unit axes. `backward` points from the target to the camera. */
export function getCameraBasis({ target, distance, azimuth, altitude }: OrbitCamera) {
  const [headingX, headingY] = getUnitVector(azimuth);
  const [horizontalPart, verticalPart] = getUnitVector(altitude);
  const backward: Point3 = [headingX * horizontalPart, headingY * horizontalPart, verticalPart];
  const right: Point3 = [-headingY, headingX, 0];
  const up = getCrossProduct3(backward, right);
  return { position: addScaledVector3(target, backward, distance), right, up, backward };
}

/** Moves the camera so that what lay at `from`, at the target's depth, lies at `to`. */
function panCamera(
  camera: OrbitCamera,
  from: ScreenPoint,
  to: ScreenPoint,
  size: Size,
): OrbitCamera {
  const { right, up } = getCameraBasis(camera);
  const metersPerPixel = camera.distance / getFocalLength(camera, size);
  const shiftedTarget = addScaledVector3(camera.target, right, (from.x - to.x) * metersPerPixel);
  return {
    ...camera,
    target: addScaledVector3(shiftedTarget, up, (to.y - from.y) * metersPerPixel),
  };
}

function getCanvasCenter(size: Size): ScreenPoint {
  return { x: size.width / 2, y: size.height / 2 };
}

function zoomCamera(
  camera: OrbitCamera,
  anchor: ScreenPoint,
  scale: number,
  size: Size,
): OrbitCamera {
  const centeredCamera = panCamera(camera, anchor, getCanvasCenter(size), size);
  const distance = clampNumber(camera.distance / scale, MIN_DISTANCE, MAX_DISTANCE);
  return panCamera({ ...centeredCamera, distance }, getCanvasCenter(size), anchor, size);
}

export function navigateOrbitCamera(
  camera: OrbitCamera,
  { previousCenter, center, scale, rotation }: NavigationStep,
  mode: NavigationMode,
  size: Size,
): OrbitCamera {
  const zoomedCamera = zoomCamera(camera, previousCenter, scale, size);
  if (mode === "pan") return panCamera(zoomedCamera, previousCenter, center, size);
  const altitude = camera.altitude + (center.y - previousCenter.y) * ORBIT_DEGREES_PER_PIXEL;
  return {
    ...zoomedCamera,
    azimuth: camera.azimuth - (center.x - previousCenter.x) * ORBIT_DEGREES_PER_PIXEL + rotation,
    altitude: clampNumber(altitude, MIN_ALTITUDE, MAX_ALTITUDE),
  };
}

/** Keeps the camera's direction and frames `bounds`. */
export function fitOrbitCamera(
  camera: OrbitCamera,
  bounds: Bounds3,
  size: Size,
  insets: Insets,
  minDistance = MIN_DISTANCE,
): OrbitCamera {
  const area = getClearArea(size, insets);
  const { right, up, backward } = getCameraBasis(camera);
  const focalLength = getFocalLength(camera, size);
  const target = getBounds3Center(bounds);
  const distances = getBounds3Corners(bounds).map((corner) => {
    const offset = subtractVectors3(corner, target);
    const widthRatio = Math.abs(getDotProduct3(offset, right)) / (area.width / 2);
    const heightRatio = Math.abs(getDotProduct3(offset, up)) / (area.height / 2);
    return getDotProduct3(offset, backward) + focalLength * Math.max(widthRatio, heightRatio);
  });
  const distance = clampNumber(Math.max(...distances), minDistance, MAX_DISTANCE);
  return panCamera({ ...camera, target, distance }, getCanvasCenter(size), area.center, size);
}

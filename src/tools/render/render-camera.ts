import { getFocalLength } from "@/geometry/lens";
import { GROUND_PLANE } from "@/geometry/plane";
import { normalizeDegrees, toDegrees, toRadians } from "@/geometry/scalar";
import type { Bounds3, Point3, ScreenPoint, Size } from "@/geometry/types";
import { getAngle } from "@/geometry/vector2";
import {
  getDistance3,
  interpolatePoints3,
  roundPoint3,
  subtractVectors3,
} from "@/geometry/vector3";
import type { CameraView } from "@/model/schemas/presentation";
import type { CameraPose } from "@/scene/camera-pose";

import {
  DEFAULT_ORBIT_CAMERA,
  fitOrbitCamera,
  getCameraBasis,
  type OrbitCamera,
} from "../viewport/orbit-camera";
import { createPerspectiveViewport } from "../viewport/perspective";
import { getClearArea, type Insets } from "../viewport/viewport";

export interface RenderCamera extends OrbitCamera {
  /** At eye level the camera stays horizontal, and `altitude` shifts its lens instead. */
  readonly isEyeLevel: boolean;
}

type StoredCamera = Pick<CameraView, "position" | "target" | "fovDeg" | "isEyeLevel">;

export const DEFAULT_RENDER_CAMERA: RenderCamera = {
  ...DEFAULT_ORBIT_CAMERA,
  altitude: 48,
  isEyeLevel: false,
};

/** The fraction of the frame's width and height that a fitted model fills. */
const FIT_FRACTION = 0.94;
const MIN_FIT_DISTANCE = 1;

/** Aims at the centre of `bounds`, which then fits a `frameSize` at the centre of the canvas. */
export function fitRenderCamera(
  camera: OrbitCamera,
  bounds: Bounds3,
  canvasSize: Size,
  frameSize: Size,
): RenderCamera {
  const left = (canvasSize.width - frameSize.width * FIT_FRACTION) / 2;
  const top = (canvasSize.height - frameSize.height * FIT_FRACTION) / 2;
  const insets = { left, right: left, top, bottom: top };
  return {
    ...fitOrbitCamera(camera, bounds, canvasSize, insets, MIN_FIT_DISTANCE),
    isEyeLevel: false,
  };
}

/** Turns the shorter way round. */
export function interpolateCameras(
  start: RenderCamera,
  end: RenderCamera,
  fraction: number,
): RenderCamera {
  const interpolateField = (key: "distance" | "altitude" | "fovDeg") =>
    start[key] + (end[key] - start[key]) * fraction;
  return {
    target: interpolatePoints3(start.target, end.target, fraction),
    azimuth: start.azimuth + normalizeDegrees(end.azimuth - start.azimuth) * fraction,
    distance: interpolateField("distance"),
    altitude: interpolateField("altitude"),
    fovDeg: interpolateField("fovDeg"),
    isEyeLevel: start.isEyeLevel && end.isEyeLevel,
  };
}

export function toStoredCamera(camera: RenderCamera): StoredCamera {
  return {
    position: roundPoint3(getCameraBasis(camera).position),
    target: roundPoint3(camera.target),
    fovDeg: camera.fovDeg,
    isEyeLevel: camera.isEyeLevel,
  };
}

export function toRenderCamera({
  position,
  target,
  fovDeg,
  isEyeLevel,
}: StoredCamera): RenderCamera {
  const [x, y, z] = subtractVectors3(position, target);
  return {
    target,
    distance: getDistance3(position, target) || MIN_FIT_DISTANCE,
    azimuth: getAngle([x, y]),
    altitude: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    fovDeg,
    isEyeLevel,
  };
}

/** Returns the camera at the same position that looks horizontally. */
function getLevelCamera(camera: OrbitCamera): OrbitCamera {
  const { position } = getCameraBasis(camera);
  const target: Point3 = [camera.target[0], camera.target[1], position[2]];
  return { ...camera, target, distance: getDistance3(position, target), altitude: 0 };
}

/** Shifts the lens so that the camera's target appears at the centre of what `insets` leave clear. */
export function createRenderViewport(camera: RenderCamera, size: Size, insets: Insets) {
  const lens = camera.isEyeLevel ? getLevelCamera(camera) : camera;
  const tiltShift =
    getFocalLength(camera, size) * Math.tan(toRadians(lens.altitude - camera.altitude));
  const { center } = getClearArea(size, insets);
  const lensShift = { x: center.x - size.width / 2, y: center.y - size.height / 2 + tiltShift };
  const viewport = createPerspectiveViewport(lens, GROUND_PLANE, size);
  const { position } = getCameraBasis(lens);
  const pose: CameraPose = { position, target: lens.target, fovDeg: lens.fovDeg, lensShift };
  const removeLensShift = ({ x, y }: ScreenPoint) => ({ x: x - lensShift.x, y: y - lensShift.y });
  return {
    pose,
    removeLensShift,
    getRay: (screenPoint: ScreenPoint) => viewport.getRay(removeLensShift(screenPoint)),
    toScreenPoint(point: Point3): ScreenPoint {
      const { x, y } = viewport.toScreenPoint(point);
      return { x: x + lensShift.x, y: y + lensShift.y };
    },
  };
}

export type RenderViewport = ReturnType<typeof createRenderViewport>;

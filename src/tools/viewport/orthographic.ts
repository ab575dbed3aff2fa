import { createDrawingView } from "@/display-list/drawing-view";
import { getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import { toPlanePoint, toWorldPoint } from "@/geometry/plane";
import { clampNumber } from "@/geometry/scalar";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Matrix2, Plane, Point2, Point3, ScreenPoint, Size } from "@/geometry/types";
import { addScaledVector3, scaleVector3 } from "@/geometry/vector3";

import { getClearArea, type Insets, type NavigationStep, type Viewport } from "./viewport";

export interface OrthographicCamera {
  /** The plane point at the centre of the canvas. */
  readonly center: Point2;
  readonly pixelsPerMeter: number;
}

const MIN_PIXELS_PER_METER = 0.002;
const MAX_PIXELS_PER_METER = 30_000;

export const DEFAULT_ORTHOGRAPHIC_CAMERA: OrthographicCamera = {
  center: [1.5, 1],
  pixelsPerMeter: 50,
};

/** Returns the matrix from the plane to a canvas of `size`. */
export function getScreenMatrix(
  { center, pixelsPerMeter }: OrthographicCamera,
  size: Size,
): Matrix2 {
  const offsetX = size.width / 2 - center[0] * pixelsPerMeter;
  const offsetY = size.height / 2 + center[1] * pixelsPerMeter;
  return [pixelsPerMeter, 0, 0, -pixelsPerMeter, offsetX, offsetY];
}

function unprojectPoint(camera: OrthographicCamera, size: Size, { x, y }: ScreenPoint): Point2 {
  return [
    camera.center[0] + (x - size.width / 2) / camera.pixelsPerMeter,
    camera.center[1] - (y - size.height / 2) / camera.pixelsPerMeter,
  ];
}

/** Returns the camera that shows `point` at `screenPoint`. */
function createAnchoredCamera(
  point: Point2,
  screenPoint: ScreenPoint,
  requestedPixelsPerMeter: number,
  size: Size,
): OrthographicCamera {
  const pixelsPerMeter = clampNumber(
    requestedPixelsPerMeter,
    MIN_PIXELS_PER_METER,
    MAX_PIXELS_PER_METER,
  );
  const mirroredPoint = { x: size.width - screenPoint.x, y: size.height - screenPoint.y };
  const center = unprojectPoint({ center: point, pixelsPerMeter }, size, mirroredPoint);
  return { center, pixelsPerMeter };
}

export function navigateOrthographicCamera(
  camera: OrthographicCamera,
  step: NavigationStep,
  size: Size,
): OrthographicCamera {
  const point = unprojectPoint(camera, size, step.previousCenter);
  return createAnchoredCamera(point, step.center, camera.pixelsPerMeter * step.scale, size);
}

export function fitOrthographicCamera(
  bounds: Bounds,
  size: Size,
  insets: Insets,
  maxPixelsPerMeter = MAX_PIXELS_PER_METER,
): OrthographicCamera {
  const area = getClearArea(size, insets);
  const [width, height] = getBoundsSize(bounds);
  const pixelsPerMeter = Math.min(area.width / width, area.height / height, maxPixelsPerMeter);
  return createAnchoredCamera(getBoundsCenter(bounds), area.center, pixelsPerMeter, size);
}

export function createOrthographicViewport(
  camera: OrthographicCamera,
  plane: Plane,
  size: Size,
): Viewport {
  const rayOffset = createDrawingView(plane).cutDistance + PLANE_TOLERANCE;

  function toScreenPoint(point: Point3): ScreenPoint {
    const planePoint = toPlanePoint(plane, point);
    return {
      x: size.width / 2 + (planePoint[0] - camera.center[0]) * camera.pixelsPerMeter,
      y: size.height / 2 - (planePoint[1] - camera.center[1]) * camera.pixelsPerMeter,
    };
  }

  return {
    isPerspective: false,
    plane,
    size,
    toPlanePoint: (screenPoint) => unprojectPoint(camera, size, screenPoint),
    toScreenPoint,
    toScreenSegment: (start, end) => [toScreenPoint(start), toScreenPoint(end)],
    getRay(screenPoint) {
      const point = toWorldPoint(plane, unprojectPoint(camera, size, screenPoint));
      return {
        origin: addScaledVector3(point, plane.normal, rayOffset),
        direction: scaleVector3(plane.normal, -1),
      };
    },
    getPixelsPerMeter: () => camera.pixelsPerMeter,
  };
}

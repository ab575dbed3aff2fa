import { getFocalLength } from "@/geometry/lens";
import { intersectRayWithPlane, toPlanePoint } from "@/geometry/plane";
import type { Plane, Point3, Ray, ScreenPoint, Size } from "@/geometry/types";
import {
  addScaledVector3,
  getDistance3,
  interpolatePoints3,
  normalizeVector3,
  scaleVector3,
} from "@/geometry/vector3";

import { getCameraBasis, type OrbitCamera } from "./orbit-camera";
import type { Viewport } from "./viewport";

// Both are multiples of the camera's distance from its target.
const MIN_DEPTH_RATIO = 0.01;
const MAX_REACH_RATIO = 10;

const OFF_SCREEN_POINT: ScreenPoint = { x: -1e5, y: -1e5 };

export function createPerspectiveViewport(camera: OrbitCamera, plane: Plane, size: Size): Viewport {
  const { position, right, up, backward } = getCameraBasis(camera);
  const focalLength = getFocalLength(camera, size);
  const minDepth = camera.distance * MIN_DEPTH_RATIO;
  const maxReach = camera.distance * MAX_REACH_RATIO;

  const measureAlong = (axis: Point3, point: Point3) =>
    (point[0] - position[0]) * axis[0] +
    (point[1] - position[1]) * axis[1] +
    (point[2] - position[2]) * axis[2];
  const getDepth = (point: Point3) => -measureAlong(backward, point);

  function projectPoint(point: Point3): ScreenPoint {
    const scale = focalLength / getDepth(point);
    return {
      x: size.width / 2 + measureAlong(right, point) * scale,
      y: size.height / 2 - measureAlong(up, point) * scale,
    };
  }

  function getRay({ x, y }: ScreenPoint): Ray {
    const forward = scaleVector3(backward, -focalLength);
    const sideways = addScaledVector3(forward, right, x - size.width / 2);
    const direction = normalizeVector3(addScaledVector3(sideways, up, size.height / 2 - y));
    return { origin: position, direction };
  }

  return {
    isPerspective: true,
    plane,
    size,
    getRay,
    toPlanePoint(screenPoint) {
      const ray = getRay(screenPoint);
      const hit = intersectRayWithPlane(ray, plane);
      const isInReach = hit !== null && getDistance3(position, hit) <= maxReach;
      return toPlanePoint(
        plane,
        isInReach ? hit : addScaledVector3(position, ray.direction, maxReach),
      );
    },
    toScreenPoint: (point) => (getDepth(point) < minDepth ? OFF_SCREEN_POINT : projectPoint(point)),
    toScreenSegment(start, end) {
      const startDepth = getDepth(start);
      const endDepth = getDepth(end);
      if (startDepth < minDepth && endDepth < minDepth) return null;
      const getNearPoint = () =>
        interpolatePoints3(start, end, (minDepth - startDepth) / (endDepth - startDepth));
      return [
        projectPoint(startDepth < minDepth ? getNearPoint() : start),
        projectPoint(endDepth < minDepth ? getNearPoint() : end),
      ];
    },
    getPixelsPerMeter: (point) => focalLength / Math.max(getDepth(point), minDepth),
  };
}

import { getBounds3Center, getBounds3Size } from "@/geometry/bounds3";
import { getFieldOfView, getFocalLength } from "@/geometry/lens";
import { clampNumber, toDegrees } from "@/geometry/scalar";
import type { Point3, ScreenPoint, Size } from "@/geometry/types";
import {
  addScaledVector3,
  getCrossProduct3,
  getDistance3,
  getLength3,
  interpolatePoints3,
  readPoint3,
  subtractVectors3,
  Z_AXIS,
} from "@/geometry/vector3";
import { getElementMesh } from "@/meshes/element-mesh";
import type { MeshIndex } from "@/meshes/mesh-index";
import type { Surface } from "@/meshes/types";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import { DEFAULT_RENDER_CAMERA, type RenderCamera, toRenderCamera } from "./render-camera";
import { getCameraBasis } from "../viewport/orbit-camera";

type Triangle = readonly [Point3, Point3, Point3];

// In metres. The distance to the target sets the camera's near plane.
const EYE_HEIGHT = 1.6;
const TARGET_DISTANCE = 5;

/** A fraction of the canvas's shorter side, which then spans about 61°. */
const FOCAL_LENGTH_RATIO = 0.85;
const INITIAL_ALTITUDE = 9;
const MAX_ALTITUDE = 40;
/** How far from a corner of the floor towards the opposite side the walk starts. */
const CORNER_CLEARANCE_FRACTION = 0.3;

/** In square metres. */
const MIN_FLOOR_AREA = 1;

/** Negative for a triangle that faces down. */
function getPlanArea([a, b, c]: Triangle): number {
  return getCrossProduct3(subtractVectors3(b, a), subtractVectors3(c, a))[2] / 2;
}

function getTriangles({ positions, indices }: Surface): Triangle[] {
  return Array.from({ length: indices.length / 3 }, (_, index) => [
    readPoint3(positions, indices[index * 3]),
    readPoint3(positions, indices[index * 3 + 1]),
    readPoint3(positions, indices[index * 3 + 2]),
  ]);
}

/** Returns null when none reaches `MIN_FLOOR_AREA`. */
function findLargestTriangle(triangles: readonly Triangle[]): Triangle | null {
  let largestTriangle: Triangle | null = null;
  let maxArea = 0;
  for (const triangle of triangles) {
    const area = getPlanArea(triangle);
    if (area <= maxArea) continue;
    largestTriangle = triangle;
    maxArea = area;
  }
  return maxArea >= MIN_FLOOR_AREA ? largestTriangle : null;
}

/** A triangle lies wholly inside its floor, whatever the floor's shape. */
const findLargestFloorTriangle = memoizeByIdentity((elements: readonly ResolvedElement[]) =>
  findLargestTriangle(
    elements
      .filter(({ elementType }) => elementType === "room" || elementType === "fill")
      .flatMap((element) => getElementMesh(element).surfaces)
      .flatMap(getTriangles),
  ),
);

/** Returns the floor point to stand on and the one to face. */
function findStandpoint({ collections, bodyBounds }: MeshIndex): readonly [Point3, Point3] {
  const triangles = collections.map((elements) => findLargestFloorTriangle(elements));
  const triangle = findLargestTriangle(triangles.filter((candidate) => candidate !== null));
  if (triangle) {
    const medians = triangle.map((corner, index) => ({
      corner,
      end: interpolatePoints3(triangle[(index + 1) % 3], triangle[(index + 2) % 3], 0.5),
    }));
    const [{ corner, end }] = medians.sort(
      (a, b) => getDistance3(b.corner, b.end) - getDistance3(a.corner, a.end),
    );
    return [interpolatePoints3(corner, end, CORNER_CLEARANCE_FRACTION), end];
  }
  const [x, y] = getBounds3Center(bodyBounds);
  const { backward } = getCameraBasis({ ...DEFAULT_RENDER_CAMERA, altitude: 0 });
  const distance = getLength3(getBounds3Size(bodyBounds)) + EYE_HEIGHT;
  return [addScaledVector3([x, y, 0], backward, distance), [x, y, 0]];
}

function moveCameraTo(camera: RenderCamera, position: Point3): RenderCamera {
  const { backward } = getCameraBasis(camera);
  return { ...camera, target: addScaledVector3(position, backward, -camera.distance) };
}

/** Stands on the largest floor or, where there is none, in front of the model. */
export function createEyeLevelCamera(meshIndex: MeshIndex, size: Size): RenderCamera {
  const [position, target] = findStandpoint(meshIndex);
  const fovDeg = getFieldOfView(size, FOCAL_LENGTH_RATIO * Math.min(size.width, size.height));
  const camera = toRenderCamera({ position, target, fovDeg, isEyeLevel: true });
  return moveCameraTo(
    { ...camera, distance: TARGET_DISTANCE, altitude: INITIAL_ALTITUDE },
    addScaledVector3(position, Z_AXIS, EYE_HEIGHT),
  );
}

/** Turns the camera on the spot, so that the picture follows a finger from `start` to `end`. */
export function turnCamera(
  camera: RenderCamera,
  start: ScreenPoint,
  end: ScreenPoint,
  size: Size,
): RenderCamera {
  const degreesPerPoint = toDegrees(1 / getFocalLength(camera, size));
  const altitude = camera.altitude - (end.y - start.y) * degreesPerPoint;
  const turnedCamera = {
    ...camera,
    azimuth: camera.azimuth + (end.x - start.x) * degreesPerPoint,
    altitude: clampNumber(altitude, -MAX_ALTITUDE, MAX_ALTITUDE),
  };
  return moveCameraTo(turnedCamera, getCameraBasis(camera).position);
}

/** Moves the camera horizontally. Both distances are in metres. */
export function walkCamera(
  camera: RenderCamera,
  forwardDistance: number,
  rightDistance = 0,
): RenderCamera {
  const { backward, right } = getCameraBasis({ ...camera, altitude: 0 });
  const target = addScaledVector3(camera.target, backward, -forwardDistance);
  return { ...camera, target: addScaledVector3(target, right, rightDistance) };
}

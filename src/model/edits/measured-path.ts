import { getBounds, expandBounds } from "@/geometry/bounds";
import { getSignedArea } from "@/geometry/polygon";
import { GAP_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Point2 } from "@/geometry/types";
import {
  addScaledVector,
  getDirection,
  getDotProduct,
  getPerpendicular,
  roundPoint,
  scaleVector,
} from "@/geometry/vector2";

import { ANGLE_TOLERANCE } from "./joined-walls";
import { findWalls } from "../building/building-index";
import {
  getFaceClearance,
  getFaceNormal,
  isBetweenFaces,
  toWallPoint,
  type WallSide,
} from "../building/wall";
import type { JoinedWall } from "../building/wall-joins";
import type { Project } from "../schemas/project";

function isPointInWall(wall: JoinedWall, point: Point2): boolean {
  const [distance] = toWallPoint(wall, point);
  const isAlongside = Object.values(wall.faceIntervals).some(
    ([min, max]) => distance >= min - GAP_TOLERANCE && distance <= max + GAP_TOLERANCE,
  );
  return isAlongside && isBetweenFaces(wall, point);
}

/** Returns the side of `wall` that faces the room in `points`, or null while that is undecided. */
function findRoomSide(wall: JoinedWall, points: readonly Point2[]): WallSide | null {
  const normal = getFaceNormal(wall, "inner");
  const firstDirection = getDirection(points[0], points[1]);
  const closingDirection = getDirection(points[points.length - 1], points[0]);
  const directionAlongWall = [firstDirection, closingDirection].find(
    (direction) => Math.abs(getDotProduct(direction, normal)) < ANGLE_TOLERANCE,
  );
  const winding = Math.sign(roundCoordinate(getSignedArea(points)));
  const roomDirection = directionAlongWall
    ? scaleVector(getPerpendicular(directionAlongWall), winding)
    : firstDirection;
  const alignment = getDotProduct(roomDirection, normal);
  if (alignment === 0) return null;
  return alignment > 0 ? "inner" : "outer";
}

/**
 * Moves a path of inner lengths that starts in a wall on to the face that looks into its room. The
 * two faces are a few screen points apart, and the wrong one would shorten the room by a thickness.
 */
export function moveToRoomFaces(
  project: Project,
  points: readonly Point2[],
  level: number,
): readonly Point2[] {
  const bounds = expandBounds(getBounds([points[0]]), GAP_TOLERANCE);
  return findWalls(project, bounds, level).reduce((path, wall) => {
    const side = isPointInWall(wall, path[0]) && findRoomSide(wall, path);
    if (!side) return path;
    const normal = getFaceNormal(wall, side);
    const depth = -getFaceClearance(wall, side, path[0]);
    return path.map((point) => roundPoint(addScaledVector(point, normal, depth)));
  }, points);
}

import { GAP_TOLERANCE, POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Point2 } from "@/geometry/types";
import {
  addVectors,
  arePointsEqual,
  getDistance,
  getUnitVector,
  roundPoint,
  scaleVector,
  subtractVectors,
} from "@/geometry/vector2";

import type { WallChange } from "./joined-walls";
import {
  areLevelsEqual,
  getFaceClearance,
  getFaceNormal,
  getFaceSegment,
  getNearestSide,
  getWallLength,
  toWallPoint,
} from "../building/wall";
import type { Furniture, Wall } from "../schemas/building";

function isBackAgainstWall({ level, position, rotation, size }: Furniture, wall: Wall): boolean {
  // Many pieces can be tested against many walls, so a cheap test comes first.
  const reach = getWallLength(wall) + wall.thickness + size.depth;
  if (getDistance(wall.start, position) > reach) return false;
  const side = getNearestSide(wall, position);
  const [distance] = toWallPoint(wall, position);
  return (
    areLevelsEqual(level, wall.level) &&
    distance >= 0 &&
    distance <= getWallLength(wall) &&
    Math.abs(getFaceClearance(wall, side, position) - size.depth / 2) <= GAP_TOLERANCE &&
    arePointsEqual(getUnitVector(rotation - 90), getFaceNormal(wall, side))
  );
}

/** A wall that turns or changes its level leaves `position` behind. */
function getFaceDisplacement(position: Point2, { before, after }: WallChange): Point2 {
  const side = getNearestSide(before, position);
  const normal = getFaceNormal(before, side);
  const isParallel = arePointsEqual(normal, getFaceNormal(after, side));
  if (!isParallel || !areLevelsEqual(before.level, after.level)) return [0, 0];
  if (Math.abs(getWallLength(after) - getWallLength(before)) <= POINT_TOLERANCE) {
    return subtractVectors(getFaceSegment(after, side).start, getFaceSegment(before, side).start);
  }
  const clearances = [before, after].map((wall) => getFaceClearance(wall, side, position));
  return scaleVector(normal, clearances[0] - clearances[1]);
}

/** Keeps the back of `piece` against a wall that has moved. Returns any other piece itself. */
export function followMovedWall(piece: Furniture, changes: readonly WallChange[]): Furniture {
  const change = changes.find(({ before }) => isBackAgainstWall(piece, before));
  if (!change) return piece;
  const position = addVectors(piece.position, getFaceDisplacement(piece.position, change));
  return arePointsEqual(position, piece.position)
    ? piece
    : { ...piece, position: roundPoint(position) };
}

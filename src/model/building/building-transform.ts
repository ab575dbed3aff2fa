import { getBounds, getBoundsSize } from "@/geometry/bounds";
import { getDeterminant2, transformPoint2, transformVector2 } from "@/geometry/matrix2";
import {
  getMatrixColumn,
  invertMatrix4,
  multiplyMatrices4,
  transformPoint3,
  transformVector3,
} from "@/geometry/matrix4";
import { getProjectionMatrix, GROUND_PLANE } from "@/geometry/plane";
import { PARALLEL_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Matrix4, Point2 } from "@/geometry/types";
import { getAngle, getLength, getUnitVector, roundPoint, scaleVector } from "@/geometry/vector2";
import { getLength3 } from "@/geometry/vector3";

import { EditError } from "../edit-error";
import { isResolvedMolding } from "./molding";
import type { ResolvedOpening } from "./opening-fit";
import { getFaceNormal, MIN_STOREY_HEIGHT } from "./wall";
import type { Furniture, Molding, Opening, Room, Wall } from "../schemas/building";
import type { Element } from "../schemas/project";

/** How a world transform acts on upright content. It refuses one that would tilt or invert it. */
function createUprightMapping(matrix: Matrix4) {
  const tilts = [matrix[2], matrix[6], matrix[8], matrix[9]];
  if (matrix[10] <= 0 || tilts.some((tilt) => Math.abs(tilt) > PARALLEL_TOLERANCE)) {
    throw new EditError("must-stay-upright");
  }
  const planMatrix = getProjectionMatrix(matrix, GROUND_PLANE);
  const mapVector = (vector: Point2) => transformVector2(planMatrix, vector);
  return {
    isMirror: getDeterminant2(planMatrix) < 0,
    mapVector,
    mapPoint: (point: Point2) => roundPoint(transformPoint2(planMatrix, point)),
    mapLevel: (level: number) => roundCoordinate(level * matrix[10] + matrix[14]),
    mapHeight: (height: number) => roundCoordinate(height * matrix[10]),
    mapLength: (length: number, direction: Point2) =>
      roundCoordinate(length * getLength(mapVector(direction))),
  };
}

export function transformWall(wall: Wall, matrix: Matrix4): Wall {
  const { isMirror, mapPoint, mapLevel, mapHeight, mapLength } = createUprightMapping(matrix);
  return {
    ...wall,
    level: mapLevel(wall.level),
    start: mapPoint(wall.start),
    end: mapPoint(wall.end),
    thickness: mapLength(wall.thickness, getFaceNormal(wall, "inner")),
    height: mapHeight(wall.height),
    innerSide: (wall.innerSide === "left") === isMirror ? "right" : "left",
  };
}

export function transformRoom(room: Room, matrix: Matrix4): Room {
  const { mapPoint, mapVector, mapLevel } = createUprightMapping(matrix);
  return {
    ...room,
    level: mapLevel(room.level),
    position: mapPoint(room.position),
    boundary: room.boundary?.map(mapPoint) ?? null,
    holes: room.holes.map((hole) => hole.map(mapPoint)),
    floorRotation: roundCoordinate(getAngle(mapVector(getUnitVector(room.floorRotation)))),
  };
}

/** The profile keeps its real size. A molding around a room has no position of its own. */
export function transformMolding(molding: Molding, matrix: Matrix4): Molding {
  if (molding.hostId !== null) return molding;
  const { isMirror, mapPoint, mapLevel, mapHeight } = createUprightMapping(matrix);
  const points = molding.points.map(mapPoint);
  return {
    ...molding,
    level: mapLevel(molding.level),
    elevation: molding.elevation === null ? null : mapHeight(molding.elevation),
    points: isMirror ? points.reverse() : points,
  };
}

export function transformFurniture(furniture: Furniture, matrix: Matrix4): Furniture {
  const mapping = createUprightMapping(matrix);
  const { size, rotation } = furniture;
  const widthAxis = getUnitVector(rotation);
  const newWidthAxis = scaleVector(mapping.mapVector(widthAxis), mapping.isMirror ? -1 : 1);
  return {
    ...furniture,
    level: mapping.mapLevel(furniture.level),
    position: mapping.mapPoint(furniture.position),
    rotation: roundCoordinate(getAngle(roundPoint(newWidthAxis))),
    isMirrored: furniture.isMirrored !== mapping.isMirror,
    elevation: mapping.mapHeight(furniture.elevation),
    size: {
      width: mapping.mapLength(size.width, widthAxis),
      depth: mapping.mapLength(size.depth, getUnitVector(rotation + 90)),
      height: mapping.mapHeight(size.height),
    },
  };
}

/** Turns a rise of less than a storey into height above the floor, so the plan still shows it. */
export function keepFloorLevel(before: Element, after: Element): Element {
  if (!("level" in before) || !("elevation" in after)) return after;
  const { level } = before;
  const rise = after.level - level;
  if (rise === 0 || Math.abs(rise) >= MIN_STOREY_HEIGHT) return after;
  const elevation = after.elevation ?? (isResolvedMolding(before) ? before.baseLevel - level : 0);
  return { ...after, level, elevation: roundCoordinate(elevation + rise) };
}

/** An opening whose host is transformed too changes only where the host is scaled. */
export function transformOpeningWithHost(opening: ResolvedOpening, matrix: Matrix4): Opening {
  const [widthScale, heightScale] = ([0, 1] as const).map((columnIndex) =>
    getLength3(transformVector3(matrix, getMatrixColumn(opening.frame, columnIndex))),
  );
  return {
    ...opening,
    offset: roundCoordinate(opening.offset * widthScale),
    width: roundCoordinate(opening.width * widthScale),
    sill: roundCoordinate(opening.sill * heightScale),
    height: roundCoordinate(opening.height * heightScale),
  };
}

export function flipHinge(opening: Opening): Opening {
  return { ...opening, hingeSide: opening.hingeSide === "left" ? "right" : "left" };
}

export function flipSwing(opening: Opening): Opening {
  return { ...opening, swing: opening.swing === "front" ? "back" : "front" };
}

/** Applies the part of `matrix` that keeps the opening on its face. A mirror turns its door. */
export function transformOpeningOnHost(opening: ResolvedOpening, matrix: Matrix4): Opening {
  const { frame, shape } = opening;
  const faceMatrix = multiplyMatrices4(invertMatrix4(frame), multiplyMatrices4(matrix, frame));
  const turns = [faceMatrix[1], faceMatrix[2], faceMatrix[4], faceMatrix[6]];
  if (turns.some((turn) => Math.abs(turn) > PARALLEL_TOLERANCE)) {
    throw new EditError("opening-turned");
  }
  const corners = [0, 1].map((fraction): Point2 => {
    const [x, y] = transformPoint3(faceMatrix, [
      opening.width * fraction,
      opening.height * fraction,
      0,
    ]);
    return [x, y];
  });
  const bounds = getBounds(corners);
  const [width, height] = roundPoint(getBoundsSize(bounds));
  const [offset, sill] = roundPoint([opening.offset + bounds.minX, opening.sill + bounds.minY]);
  let result: Opening = { ...opening, offset, sill, width, height };
  if (faceMatrix[0] < 0) {
    const mirroredShape =
      typeof shape === "string" ? shape : shape.map(([x, y]) => roundPoint([1 - x, y])).reverse();
    result = flipHinge({ ...result, shape: mirroredShape });
  }
  return faceMatrix[10] < 0 ? flipSwing(result) : result;
}

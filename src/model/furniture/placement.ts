import { expandBounds, getBounds } from "@/geometry/bounds";
import { createBasisMatrix } from "@/geometry/matrix4";
import { normalizeDegrees } from "@/geometry/scalar";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Matrix4, Point2 } from "@/geometry/types";
import { addScaledVector, getAngle, getUnitVector, roundPoint } from "@/geometry/vector2";
import { Z_AXIS } from "@/geometry/vector3";

import { findCeilingHeight, findWalls } from "../building/building-index";
import {
  fromWallPoint,
  getFaceClearance,
  getFaceNormal,
  getFaceOffset,
  getNearestSide,
  toWallPoint,
} from "../building/wall";
import { getClearInterval, type ResolvedWall } from "../building/wall-seams";
import { EditError } from "../edit-error";
import type { ElementIdentity } from "../elements";
import { MAX_FURNITURE_SIZE } from "../limits";
import { type CatalogId, FURNITURE_CATALOG } from "./catalog";
import type { FurnitureSize } from "./types";
import type { Furniture } from "../schemas/building";
import type { Project } from "../schemas/project";

/** A piece whose back or side comes within this many metres of a wall moves against it. */
const WALL_REACH = 0.25;

/** In a corner, another wall has to be this many metres nearer before the piece turns to it. */
const TURN_THRESHOLD = 0.05;

export function createFurniture(
  identity: ElementIdentity,
  catalogId: CatalogId,
  level: number,
  position: Point2,
): Furniture {
  const { defaultSize, defaultElevation, defaultMaterialId } = FURNITURE_CATALOG[catalogId];
  return {
    elementType: "furniture",
    ...identity,
    catalogId,
    level,
    position,
    rotation: 0,
    isMirrored: false,
    size: defaultSize,
    elevation: defaultElevation,
    materialId: defaultMaterialId,
  };
}

/** Returns the matrix from the piece's own coordinates to the world. */
export function getFurnitureMatrix(furniture: Furniture, elevation = furniture.elevation): Matrix4 {
  const [cosine, sine] = getUnitVector(furniture.rotation);
  const sign = furniture.isMirrored ? -1 : 1;
  return createBasisMatrix([cosine * sign, sine * sign, 0], [-sine, cosine, 0], Z_AXIS, [
    ...furniture.position,
    furniture.level + elevation,
  ]);
}

function isLamp({ catalogId }: Furniture): boolean {
  return FURNITURE_CATALOG[catalogId].lightPosition !== undefined;
}

/** The back of a piece stays against its wall, and the top of a lamp against its ceiling. */
export function resizeFurniture(
  furniture: Furniture,
  dimension: keyof FurnitureSize,
  length: number,
): Furniture {
  const { minSize, isWallAligned } = FURNITURE_CATALOG[furniture.catalogId];
  if (length < minSize[dimension] || length > MAX_FURNITURE_SIZE) {
    const minMillimeters = Math.round(minSize[dimension] * 1000);
    throw new EditError("furniture-size-out-of-range", { minMillimeters });
  }
  const size = { ...furniture.size, [dimension]: length };
  const shift = isWallAligned ? (size.depth - furniture.size.depth) / 2 : 0;
  const drop = isLamp(furniture) ? size.height - furniture.size.height : 0;
  const forward = getUnitVector(furniture.rotation - 90);
  return {
    ...furniture,
    size,
    position: roundPoint(addScaledVector(furniture.position, forward, shift)),
    elevation: roundCoordinate(furniture.elevation - drop),
  };
}

function alignWithWall(furniture: Furniture, wall: ResolvedWall) {
  const { position, size } = furniture;
  const side = getNearestSide(wall, position);
  const clearance = getFaceClearance(wall, side, position);
  let [distance] = toWallPoint(wall, position);
  const [start, end] = getClearInterval(wall, [side], distance);
  if (clearance > size.depth / 2 + WALL_REACH || distance < start || distance > end) return [];

  const startGap = distance - size.width / 2 - start;
  const endGap = end - distance - size.width / 2;
  if (Math.min(startGap, endGap) < WALL_REACH) distance += startGap < endGap ? -startGap : endGap;
  const normal = getFaceNormal(wall, side);
  const backCenter = fromWallPoint(wall, [distance, getFaceOffset(wall, side)]);
  const rotation = roundCoordinate(normalizeDegrees(getAngle(normal) + 90));
  const isTurned = Math.abs(normalizeDegrees(rotation - furniture.rotation)) > 1;
  return {
    position: roundPoint(addScaledVector(backCenter, normal, size.depth / 2)),
    rotation,
    gap:
      clearance -
      (isTurned ? Math.min(size.width, size.depth) / 2 - TURN_THRESHOLD : size.depth / 2),
  };
}

/** Turns the back of a piece that stands by a wall to that wall. Returns any other unchanged. */
export function alignFurniture(project: Project, furniture: Furniture): Furniture {
  if (!FURNITURE_CATALOG[furniture.catalogId].isWallAligned) return furniture;
  const bounds = expandBounds(getBounds([furniture.position]), furniture.size.depth + WALL_REACH);
  const [nearest] = findWalls(project, bounds, furniture.level)
    .flatMap((wall) => alignWithWall(furniture, wall))
    .sort((a, b) => a.gap - b.gap);
  if (!nearest) return furniture;
  return { ...furniture, position: nearest.position, rotation: nearest.rotation };
}

/** Raises a lamp to the ceiling over it. Returns any other piece unchanged. */
export function hangFurniture(project: Project, furniture: Furniture): Furniture {
  if (!isLamp(furniture)) return furniture;
  const ceilingHeight = findCeilingHeight(project, furniture.position, furniture.level);
  return { ...furniture, elevation: roundCoordinate(ceilingHeight - furniture.size.height) };
}

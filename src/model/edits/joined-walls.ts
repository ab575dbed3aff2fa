import { doBoundsIntersect, getBounds } from "@/geometry/bounds";
import { SEGMENT_ENDS } from "@/geometry/contour-editing";
import { intersectLines } from "@/geometry/segment";
import { GAP_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Point2 } from "@/geometry/types";
import {
  addScaledVector,
  addVectors,
  arePointsEqual,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  roundPoint,
  subtractVectors,
} from "@/geometry/vector2";

import { findRoomRegion, findWalls } from "../building/building-index";
import { getRegionCenter, type ResolvedRoom } from "../building/room";
import {
  getFaceClearance,
  getFaceNormal,
  getFaceSegment,
  getJoinBounds,
  getNearestSide,
  getWallLength,
  isBetweenFaces,
  toWallPoint,
} from "../building/wall";
import {
  findAbuttedWall,
  findCornerEnds,
  getEndDirection,
  type WallEnd,
  type WallSearch,
} from "../building/wall-joins";
import { EditError } from "../edit-error";
import { getLayer } from "../layers";
import { MIN_WALL_LENGTH } from "../limits";
import type { ElementChange } from "./attached-dimensions";
import type { Opening, Wall } from "../schemas/building";
import type { Project } from "../schemas/project";

export interface WallChange {
  readonly before: Wall;
  readonly after: Wall;
}

/** Two directions are parallel, or perpendicular, within this sine of their angle. */
export const ANGLE_TOLERANCE = 1e-3;

export function isWallChange(change: ElementChange): change is WallChange {
  return change.after.elementType === "wall";
}

export function createWallSearch(project: Project, level: number): WallSearch {
  return (bounds) => findWalls(project, bounds, level);
}

/** Where several walls meet, a wall that slides leaves the others straight if it can. */
function chooseSlidingEnds(ends: readonly WallEnd[], displacement: Point2): readonly WallEnd[] {
  const direction = normalizeVector(displacement);
  const parallelEnds = ends.filter(
    (end) => Math.abs(getCrossProduct(getEndDirection(end), direction)) < ANGLE_TOLERANCE,
  );
  if (parallelEnds.length === 0 || parallelEnds.length === ends.length) return ends;
  const slidesAlongWall = parallelEnds.some(
    (end) => getDotProduct(getEndDirection(end), direction) > 0,
  );
  return slidesAlongWall ? [] : parallelEnds;
}

/** Returns where the line of `wallEnd` reaches the near face of `abuttedWall`. */
function extendToWall(wallEnd: WallEnd, abuttedWall: Wall): Point2 | null {
  const normal = getFaceNormal(abuttedWall, "inner");
  const side = getDotProduct(getEndDirection(wallEnd), normal) > 0 ? "inner" : "outer";
  return intersectLines(wallEnd.wall, getFaceSegment(abuttedWall, side));
}

/** Returns the walls that have to stretch to stay joined to those in `changes`. */
export function stretchJoinedWalls(project: Project, changes: readonly WallChange[]): WallChange[] {
  if (changes.length === project.walls.length) return [];
  const changedIds = new Set(changes.map(({ before }) => before.id));
  const canStretch = (wall: Wall) =>
    !changedIds.has(wall.id) && !getLayer(project, wall.layerId).locked;
  const stretches = new Map<string, WallChange>();

  /** `point` is left as it is when it still touches `joinedWall`. */
  function moveEnd({ wall, end }: WallEnd, point: Point2, joinedWall: Wall) {
    const target = isBetweenFaces(joinedWall, point)
      ? point
      : (extendToWall({ wall, end }, joinedWall) ?? point);
    if (arePointsEqual(target, wall[end])) return;
    const after = { ...(stretches.get(wall.id)?.after ?? wall), [end]: roundPoint(target) };
    stretches.set(wall.id, { before: wall, after });
  }

  for (const { before, after } of changes) {
    const searchWalls = createWallSearch(project, before.level);
    const neighbors = searchWalls(getJoinBounds(before)).filter(canStretch);
    if (neighbors.length === 0) continue;
    const displacements = SEGMENT_ENDS.map((end) => subtractVectors(after[end], before[end]));
    const isSlide =
      arePointsEqual(displacements[0], displacements[1]) &&
      !arePointsEqual(before.start, after.start);
    SEGMENT_ENDS.forEach((end, index) => {
      const displacement = displacements[index];
      const ends = findCornerEnds({ wall: before, end }, searchWalls).filter(({ wall }) =>
        canStretch(wall),
      );
      for (const other of isSlide ? chooseSlidingEnds(ends, displacement) : ends) {
        moveEnd(other, addVectors(other.wall[other.end], displacement), after);
      }
    });
    for (const wallEnd of neighbors.flatMap((wall) => SEGMENT_ENDS.map((end) => ({ wall, end })))) {
      if (findAbuttedWall(wallEnd, () => [before])) {
        moveEnd(wallEnd, wallEnd.wall[wallEnd.end], after);
      }
    }
  }
  return Array.from(stretches.values());
}

/** Returns the stretched walls, and their openings with offsets that keep them where they were. */
export function getStretchedElements(
  project: Project,
  stretches: readonly WallChange[],
): (Wall | Opening)[] {
  const shiftsById = new Map<string, number>();
  for (const { before, after } of stretches) {
    if (getWallLength(after) < MIN_WALL_LENGTH) throw new EditError("wall-too-short");
    const hasOnlyStartMoved = arePointsEqual(before.end, after.end);
    const shift = hasOnlyStartMoved
      ? getWallLength(after) - getWallLength(before)
      : toWallPoint(after, before.start)[0];
    shiftsById.set(after.id, roundCoordinate(shift));
  }
  const openings = project.openings.flatMap((opening) => {
    const shift = shiftsById.get(opening.hostId);
    return shift ? { ...opening, offset: roundCoordinate(opening.offset + shift) } : [];
  });
  return [stretches.map(({ after }) => after), openings].flat();
}

/** Returns a new position for `room` when one of its walls has moved over its name, else null. */
export function findDisplacedRoomPosition(
  project: Project,
  { position, region, level, boundary }: ResolvedRoom,
  changes: readonly WallChange[],
): Point2 | null {
  if (!region || boundary) return null;
  const roomBounds = getBounds(region.boundary);
  for (const { before, after } of changes) {
    if (before.level !== level || !doBoundsIntersect(getJoinBounds(before), roomBounds)) continue;
    const side = getNearestSide(before, position);
    const clearance = getFaceClearance(after, side, position);
    const [distance] = toWallPoint(after, position);
    const isPassed = clearance <= 0 && distance >= 0 && distance <= getWallLength(after);
    if (!isPassed || before.innerSide !== after.innerSide) continue;
    const normal = getFaceNormal(after, side);
    const probe = addScaledVector(position, normal, 2 * GAP_TOLERANCE - clearance);
    const newRegion = findRoomRegion(project, probe, level);
    if (newRegion) return getRegionCenter(newRegion);
  }
  return null;
}

import type { SegmentEnd } from "@/geometry/contour-editing";
import { getIntervalLength, type Interval, subtractIntervals } from "@/geometry/interval";
import { getSignedArea, removeRepeatedPoints } from "@/geometry/polygon";
import { getSegmentBounds, getSegments } from "@/geometry/segment";
import { findOverlapIntervals, getFullInterval, getSubsegment } from "@/geometry/segment-intervals";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Polyline, Segment } from "@/geometry/types";
import { addScaledVector, getDotProduct, roundPoint } from "@/geometry/vector2";

import { findWalls } from "../building/building-index";
import { getWallDirection, getWallLength, isBetweenFaces } from "../building/wall";
import { findCornerEnds, getEndDirection, type WallEnd } from "../building/wall-joins";
import { EditError } from "../edit-error";
import type { ElementIdentity } from "../elements";
import { MIN_WALL_LENGTH } from "../limits";
import { DEFAULT_MATERIAL } from "../materials";
import { addElements, replaceElements } from "./element-edits";
import {
  ANGLE_TOLERANCE,
  createWallSearch,
  getStretchedElements,
  stretchJoinedWalls,
} from "./joined-walls";
import type { Wall } from "../schemas/building";
import type { Project } from "../schemas/project";

export type WallStyle = Pick<Wall, "thickness" | "height" | "alignment">;

export interface WallPath extends Polyline {
  readonly level: number;
  /** True puts the inner faces on the outside of the path's bend, or to the right of a line. */
  readonly isFlipped?: boolean;
}

/** Returns one wall for each segment of `path`. Their inner faces look into its bend. */
export function createWalls(
  path: WallPath,
  style: WallStyle,
  createIdentity: () => ElementIdentity,
): Wall[] {
  const points = removeRepeatedPoints(path).map(roundPoint);
  const isClockwise = points.length > 2 && getSignedArea(points) < -POINT_TOLERANCE;
  const innerSide = isClockwise === (path.isFlipped ?? false) ? "left" : "right";
  return getSegments({ points, closed: path.closed })
    .map(({ start, end }): Wall => ({
      elementType: "wall",
      ...createIdentity(),
      ...style,
      level: path.level,
      start,
      end,
      innerSide,
      innerMaterialId: DEFAULT_MATERIAL.id,
      outerMaterialId: DEFAULT_MATERIAL.id,
    }))
    .filter((wall) => getWallLength(wall) >= MIN_WALL_LENGTH);
}

/** Returns the parts of the line of `wall` that run along no existing wall of its height. */
export function findUnbuiltSegments(project: Project, wall: Wall): Segment[] {
  const sharedWalls = findWalls(project, getSegmentBounds(wall), wall.level).filter(
    (other) =>
      other.height === wall.height &&
      isBetweenFaces(other, wall.start) &&
      isBetweenFaces(other, wall.end),
  );
  const builtIntervals: Interval[] = findOverlapIntervals(wall, sharedWalls, Infinity);
  return subtractIntervals(getFullInterval(wall), builtIntervals)
    .filter((interval) => getIntervalLength(interval) >= MIN_WALL_LENGTH)
    .map((interval) => getSubsegment(wall, interval));
}

/** Builds walls along `paths`. Where one follows an existing wall, the two rooms share that wall. */
export function addWalls(
  project: Project,
  paths: readonly WallPath[],
  style: WallStyle,
  createIdentity: () => ElementIdentity,
): Project {
  const runs = paths.map((path) => createWalls(path, style, createIdentity));
  if (runs.every((run) => run.length === 0)) throw new EditError("wall-too-short");
  let result = project;
  for (const run of runs) {
    const walls = run.flatMap((wall) =>
      findUnbuiltSegments(result, wall).map(({ start, end }, index) => ({
        ...wall,
        ...(index > 0 && createIdentity()),
        start: roundPoint(start),
        end: roundPoint(end),
      })),
    );
    result = addElements(result, walls);
  }
  if (result.walls === project.walls) throw new EditError("wall-exists");
  return result;
}

/** Replaces `walls`. Walls that are joined to them stay joined, and openings stay where they are. */
export function reshapeWalls(project: Project, walls: readonly Wall[]): Project {
  const wallsById = new Map(walls.map((wall) => [wall.id, wall]));
  const changes = project.walls
    .filter(({ id }) => wallsById.has(id))
    .map((before) => ({ before, after: wallsById.get(before.id) ?? before }));
  const stretches = changes.concat(stretchJoinedWalls(project, changes));
  return replaceElements(project, getStretchedElements(project, stretches));
}

/** The walls that meet `movingEnd` at a right angle move with it, so a room stays rectangular. */
export function setWallLength(
  project: Project,
  wall: Wall,
  length: number,
  movingEnd: SegmentEnd,
): Project {
  const direction = getEndDirection({ wall, end: movingEnd });
  const movePoint = (point: Point2) =>
    roundPoint(addScaledVector(point, direction, getWallLength(wall) - length));
  const searchWalls = createWallSearch(project, wall.level);
  const lockedLayerIds = project.layers.filter(({ locked }) => locked).map(({ id }) => id);
  const movedWalls = new Map([[wall.id, { ...wall, [movingEnd]: movePoint(wall[movingEnd]) }]]);
  const pendingEnds: WallEnd[] = [{ wall, end: movingEnd }];
  for (const pendingEnd of pendingEnds) {
    for (const { wall: other, end } of findCornerEnds(pendingEnd, searchWalls)) {
      const isSquare =
        Math.abs(getDotProduct(getWallDirection(other), direction)) < ANGLE_TOLERANCE;
      if (!isSquare || movedWalls.has(other.id) || lockedLayerIds.includes(other.layerId)) continue;
      movedWalls.set(other.id, {
        ...other,
        start: movePoint(other.start),
        end: movePoint(other.end),
      });
      pendingEnds.push({ wall: other, end: end === "start" ? "end" : "start" });
    }
  }
  return reshapeWalls(project, Array.from(movedWalls.values()));
}

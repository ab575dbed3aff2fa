import { getBounds } from "@/geometry/bounds";
import { getIntervalCenter, getIntervalLength, subtractIntervals } from "@/geometry/interval";
import { toWorldPoint } from "@/geometry/plane";
import { isPointInPolygon } from "@/geometry/polygon";
import { GAP_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Plane, Point2, Polygon } from "@/geometry/types";
import { addScaledVector, getMidpoint, roundPoint } from "@/geometry/vector2";

import { assertOpeningsFit } from "./hosted-elements";
import { findRoomRegion, findWalls } from "../building/building-index";
import {
  fromWallPoint,
  getFaceNormal,
  getFaceSegment,
  getWallLength,
  toWallPoint,
  WALL_SIDES,
  type WallSide,
} from "../building/wall";
import type { ResolvedWall } from "../building/wall-seams";
import { EditError } from "../edit-error";
import { assertLayerEditable, getLayer } from "../layers";
import { MIN_WALL_LENGTH } from "../limits";
import type { IdFactory } from "../project";
import { addElements, removeElements, replaceElements } from "./element-edits";
import type { Wall } from "../schemas/building";
import type { Project } from "../schemas/project";

/** Divides `wall` at `distances` along it. Openings and dimensions pass to the part they are on. */
export function splitWall(
  project: Project,
  wall: Wall,
  distances: readonly number[],
  createId: IdFactory,
): Project {
  const length = getWallLength(wall);
  const starts = [0];
  for (const distance of distances.slice().sort((a, b) => a - b)) {
    const partLength = Math.min(distance - starts[starts.length - 1], length - distance);
    if (partLength > MIN_WALL_LENGTH) starts.push(distance);
  }
  if (starts.length === 1) return project;

  const points = [...starts, length].map((start) => roundPoint(fromWallPoint(wall, [start, 0])));
  const parts = starts.map((_, index) => ({
    ...wall,
    id: index === 0 ? wall.id : createId(),
    start: points[index],
    end: points[index + 1],
  }));
  const findPartIndex = (distance: number) =>
    starts.filter((start, index) => index > 0 && start < distance).length;
  const openings = project.openings.map((opening) => {
    if (opening.hostId !== wall.id) return opening;
    const index = findPartIndex(opening.offset + opening.width / 2);
    const offset = roundCoordinate(opening.offset - starts[index]);
    return { ...opening, hostId: parts[index].id, offset };
  });
  const getAttachedId = (elementId: string | null, plane: Plane, point: Point2) => {
    if (elementId !== wall.id) return elementId;
    const [x, y] = toWorldPoint(plane, point);
    return parts[findPartIndex(toWallPoint(wall, [x, y])[0])].id;
  };
  const dimensions = project.dimensions
    .filter(({ startElementId, endElementId }) => [startElementId, endElementId].includes(wall.id))
    .map((dimension) => ({
      ...dimension,
      startElementId: getAttachedId(dimension.startElementId, dimension.plane, dimension.start),
      endElementId: getAttachedId(dimension.endElementId, dimension.plane, dimension.end),
    }));
  const result = { ...addElements(removeElements(project, [wall]), parts), openings };
  assertOpeningsFit(project, result);
  return replaceElements(result, dimensions);
}

/** Returns the stretches of a face between other walls, each with a point just in front of it. */
function getFaceStretches(wall: ResolvedWall, side: WallSide) {
  const junctions = wall.junctions.filter((junction) => junction.side === side);
  const junctionIntervals = junctions.map(({ interval }) => interval);
  return subtractIntervals(wall.faceIntervals[side], junctionIntervals)
    .filter((interval) => getIntervalLength(interval) > GAP_TOLERANCE)
    .map((interval) => {
      const { start, end } = getFaceSegment(wall, side, interval);
      const normal = getFaceNormal(wall, side);
      const probe = addScaledVector(getMidpoint(start, end), normal, 2 * GAP_TOLERANCE);
      return { interval, probe };
    });
}

/** Returns the room in front of the longest stretch of a face, or null for a face outdoors. */
export function findFacingRegion(
  project: Project,
  wall: ResolvedWall,
  side: WallSide,
): Polygon | null {
  const [longest] = getFaceStretches(wall, side).sort(
    (a, b) => getIntervalLength(b.interval) - getIntervalLength(a.interval),
  );
  return longest ? findRoomRegion(project, longest.probe, wall.level) : null;
}

/** Returns the wall faces that look into `region`. */
function findRegionFaces(project: Project, region: Polygon, level: number) {
  return findWalls(project, getBounds(region.boundary), level).flatMap((wall) =>
    WALL_SIDES.filter((side) =>
      getFaceStretches(wall, side).some(({ probe }) => isPointInPolygon(probe, region)),
    ).map((side) => ({ wall, side })),
  );
}

/** Returns the distances along `wall` at which one of its faces passes into or out of `region`. */
function findRegionLimits(wall: ResolvedWall, region: Polygon): number[] {
  return WALL_SIDES.flatMap((side) => {
    const stretches = getFaceStretches(wall, side);
    return stretches.slice(1).flatMap(({ interval, probe }, index) => {
      const previous = stretches[index];
      const isLimit = isPointInPolygon(probe, region) !== isPointInPolygon(previous.probe, region);
      return isLimit ? getIntervalCenter([previous.interval[1], interval[0]]) : [];
    });
  });
}

/** Gives `materialId` to the faces around `region`. A wall that runs on past it is divided. */
export function applyMaterialToRegion(
  project: Project,
  { region, level }: { readonly region: Polygon; readonly level: number },
  materialId: string,
  createId: IdFactory,
): Project {
  const walls = new Set(findRegionFaces(project, region, level).map(({ wall }) => wall));
  if (walls.size === 0) throw new EditError("no-wall-here");
  let result = project;
  for (const wall of walls) {
    assertLayerEditable(getLayer(project, wall.layerId));
    result = splitWall(result, wall, findRegionLimits(wall, region), createId);
  }
  const paintedWalls = new Map<string, Wall>();
  for (const { wall, side } of findRegionFaces(result, region, level)) {
    const paintedWall = paintedWalls.get(wall.id) ?? wall;
    paintedWalls.set(wall.id, { ...paintedWall, [`${side}MaterialId`]: materialId });
  }
  return replaceElements(result, Array.from(paintedWalls.values()));
}

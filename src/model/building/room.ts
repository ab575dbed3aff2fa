import polylabel from "polylabel";

import { expandBounds, getBounds } from "@/geometry/bounds";
import { getFrameOrigin } from "@/geometry/frame";
import { subtractIntervals } from "@/geometry/interval";
import {
  getPolygonArea,
  getPolygonContours,
  getPolygonSegments,
  isPointInPolygon,
} from "@/geometry/polygon";
import { findOverlapIntervals, getFullInterval, getSubsegment } from "@/geometry/segment-intervals";
import { GAP_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Contour, Point2, Polygon, Segment } from "@/geometry/types";
import { roundPoint } from "@/geometry/vector2";

import type { ElementIdentity } from "../elements";
import { getMaterial } from "../materials";
import { getOpeningFootprint, type ResolvedOpening, toPlanPoint } from "./opening-fit";
import {
  type BoundaryIndex,
  findBoundaries,
  findBoundedRegion,
  measureWallHeight,
} from "./room-boundaries";
import { areLevelsEqual } from "./wall";
import type { Room } from "../schemas/building";
import type { Material } from "../schemas/presentation";
import type { Project } from "../schemas/project";

export interface ResolvedRoom extends Room {
  /** To the inner faces. Null when the walls no longer enclose `position`. */
  readonly region: Polygon | null;
  /** Above the floor: the height of the highest wall around the room. */
  readonly ceilingHeight: number;
  /** The room's half of each doorway, which its floor also covers. */
  readonly thresholds: readonly Contour[];
  /** The parts of the outline that have no wall behind them. */
  readonly openSides: readonly Segment[];
  readonly floorMaterial: Material | null;
  /** True when the floor lies on the top of a solid. */
  readonly isOnSlab: boolean;
}

interface RoomSurroundings extends Pick<Project, "materials" | "defaultHeight"> {
  readonly boundaries: BoundaryIndex;
  readonly searchOpenings: (bounds: Bounds) => ResolvedOpening[];
}

export const DEFAULT_FLOOR_MATERIAL_ID = "oak-planks";
export const DEFAULT_CEILING_MATERIAL_ID = "paint-white";

/** In metres. */
const CENTER_PRECISION = 0.05;

/** Returns the point of `region` that is furthest from its outline. */
export function getRegionCenter(region: Polygon): Point2 {
  const rings = getPolygonContours(region).map((ring) => ring.map(([x, y]) => [x, y]));
  const [x, y] = polylabel(rings, CENTER_PRECISION);
  return roundPoint([x, y]);
}

export function createRoom(
  identity: ElementIdentity,
  fields: Pick<Room, "level" | "name" | "position">,
): Room {
  return {
    elementType: "room",
    ...identity,
    ...fields,
    boundary: null,
    holes: [],
    floorMaterialId: null,
    ceilingMaterialId: null,
    floorRotation: 0,
    hasDimensions: false,
  };
}

export function getRoomArea({ region }: ResolvedRoom): number | null {
  return region && getPolygonArea(region);
}

function findThresholds(region: Polygon, level: number, openings: readonly ResolvedOpening[]) {
  return openings
    .filter(({ frame }) => areLevelsEqual(getFrameOrigin(frame)[2], level))
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap((opening) => {
      const { width, depth } = opening;
      const isRoomAt = (probeDepth: number) =>
        isPointInPolygon(toPlanPoint(opening, [width / 2, probeDepth]), region);
      const minDepth = isRoomAt(-GAP_TOLERANCE) ? 0 : depth / 2;
      const maxDepth = isRoomAt(depth + GAP_TOLERANCE) ? depth : depth / 2;
      return minDepth < maxDepth ? [getOpeningFootprint(opening, [minDepth, maxDepth])] : [];
    });
}

function findOpenSides(region: Polygon, wallSegments: readonly Segment[]): Segment[] {
  return getPolygonSegments(region).flatMap((side) =>
    subtractIntervals(
      getFullInterval(side),
      findOverlapIntervals(side, wallSegments, GAP_TOLERANCE),
    )
      .filter(([min, max]) => max - min > 2 * GAP_TOLERANCE)
      .map((interval) => getSubsegment(side, interval)),
  );
}

export function resolveRoom(room: Room, surroundings: RoomSurroundings): ResolvedRoom {
  const { boundaries, searchOpenings, materials, defaultHeight } = surroundings;
  const { level, boundary, holes, floorMaterialId } = room;
  const region = boundary
    ? { boundary, holes }
    : findBoundedRegion(boundaries, room.position, level);
  const bounds = expandBounds(getBounds(region?.boundary ?? [room.position]), GAP_TOLERANCE);
  const wallSegments = findBoundaries(boundaries, bounds, level).flatMap(({ body, segments }) =>
    body ? segments : [],
  );
  return {
    ...room,
    region,
    ceilingHeight: measureWallHeight(boundaries, bounds, level) || defaultHeight,
    thresholds: region ? findThresholds(region, level, searchOpenings(bounds)) : [],
    openSides: region && !boundary ? findOpenSides(region, wallSegments) : [],
    isOnSlab: boundaries.search(bounds).some(({ body }) => body && areLevelsEqual(body.top, level)),
    floorMaterial: floorMaterialId === null ? null : getMaterial(materials, floorMaterialId),
  };
}

/** Returns `name`, with the lowest free number from 2 if one of `otherRooms` has it already. */
export function getUnusedRoomName(name: string, otherRooms: readonly Room[]): string {
  const usedNames = new Set(otherRooms.map((room) => room.name));
  let unusedName = name;
  for (let suffix = 2; usedNames.has(unusedName); suffix++) unusedName = `${name} ${suffix}`;
  return unusedName;
}

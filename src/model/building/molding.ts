import { expandBounds, getBounds } from "@/geometry/bounds";
import { clipContourToBounds } from "@/geometry/contour-clipping";
import { getFrameOrigin } from "@/geometry/frame";
import { getIntervalLength, type Interval, subtractIntervals } from "@/geometry/interval";
import { orientContour } from "@/geometry/polygon";
import { getPolylineLength, getSegments } from "@/geometry/segment";
import { findOverlapIntervals } from "@/geometry/segment-intervals";
import { PLANE_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Bounds, Contour, Polyline, Segment } from "@/geometry/types";
import { getDistance, roundPoint } from "@/geometry/vector2";

import type { ElementIdentity } from "../elements";
import { MOLDING_PROFILES, type MoldingProfileId } from "./molding-profiles";
import { type ResolvedOpening, toPlanPoint } from "./opening-fit";
import { ARCHITRAVE_MARGIN } from "./opening-shapes";
import type { ResolvedRoom } from "./room";
import type { Molding, Room } from "../schemas/building";
import type { Element } from "../schemas/project";

export type MoldingStyle = Pick<Molding, "profile" | "elevation">;

export interface ResolvedMolding extends Molding {
  /** The world Z of the profile's lowest point. */
  readonly baseLevel: number;
  /** `gaps` are distances along `path`. */
  readonly runs: readonly { readonly path: Polyline; readonly gaps: readonly Interval[] }[];
}

interface MoldingSurroundings {
  readonly room: ResolvedRoom | undefined;
  readonly searchOpenings: (bounds: Bounds) => ResolvedOpening[];
  /** Returns the height of the ceiling over `bounds`, for a molding that has no room. */
  readonly getCeilingHeight: (bounds: Bounds, level: number) => number;
}

/** An opening interrupts a path that passes within this many metres of its face. */
export const MOLDING_REACH = 0.03;

const DEFAULT_MATERIAL_ID = "paint-white";

export function isResolvedMolding(element: Element): element is ResolvedMolding {
  return element.elementType === "molding" && "runs" in element;
}

export function getBuiltInMoldingStyle(profile: MoldingProfileId): MoldingStyle {
  const { defaultLevel } = MOLDING_PROFILES[profile];
  return { profile, elevation: defaultLevel === "ceiling" ? null : defaultLevel };
}

/** `contour` was drawn in elevation. Its longer upright side goes against the wall. */
export function getDrawnMoldingProfile(contour: Contour): Contour {
  const { minX, maxX, minY } = getBounds(contour);
  const measureSide = (sideX: number) => {
    const side = getBounds(contour.filter(([x]) => Math.abs(x - sideX) < PLANE_TOLERANCE));
    return side.maxY - side.minY;
  };
  const wallX = measureSide(maxX) > measureSide(minX) ? maxX : minX;
  return contour.map(([x, y]) => roundPoint([Math.abs(x - wallX), y - minY]));
}

export function getMoldingContour({ profile }: Pick<Molding, "profile">): Contour {
  return typeof profile === "string" ? MOLDING_PROFILES[profile].contour : profile;
}

export function createPathMolding(
  identity: ElementIdentity,
  level: number,
  { points, closed }: Polyline,
  style: MoldingStyle,
): Molding {
  const path = { hostId: null, level, points, closed };
  return {
    elementType: "molding",
    ...identity,
    ...path,
    ...style,
    materialId: DEFAULT_MATERIAL_ID,
  };
}

export function createRoomMolding(
  identity: ElementIdentity,
  room: Room,
  style: MoldingStyle,
): Molding {
  const molding = createPathMolding(identity, room.level, { points: [], closed: true }, style);
  return { ...molding, hostId: room.id };
}

function getPaths(molding: Molding, room: ResolvedRoom | undefined): Polyline[] {
  const { hostId, points, closed } = molding;
  if (hostId === null) return points.length >= 2 ? [{ points, closed }] : [];
  if (!room?.region) return [];
  const { boundary, holes } = room.region;
  return [
    orientContour(boundary, "counter-clockwise"),
    ...holes.map((hole) => orientContour(hole, "clockwise")),
  ].map((contour) => ({ points: contour, closed: true }));
}

/** Returns the width of `opening` between two world heights, as a plan segment on each face. */
function getInterruptions(opening: ResolvedOpening, [bottom, top]: Interval): Segment[] {
  const margin = opening.kind === "door" ? ARCHITRAVE_MARGIN : 0;
  const sillLevel = getFrameOrigin(opening.frame)[2];
  const part = clipContourToBounds(opening.contour, {
    minX: 0,
    maxX: opening.width,
    minY: bottom - sillLevel - margin + PLANE_TOLERANCE,
    maxY: top - sillLevel - PLANE_TOLERANCE,
  });
  if (part.length === 0) return [];
  const { minX, maxX } = expandBounds(getBounds(part), margin);
  return [0, opening.depth].map((depth) => ({
    start: toPlanPoint(opening, [minX, depth]),
    end: toPlanPoint(opening, [maxX, depth]),
  }));
}

function findGaps(path: Polyline, interruptions: readonly Segment[]): Interval[] {
  const gaps: Interval[] = [];
  let distance = 0;
  for (const segment of getSegments(path)) {
    for (const [min, max] of findOverlapIntervals(segment, interruptions, MOLDING_REACH)) {
      gaps.push([roundCoordinate(distance + min), roundCoordinate(distance + max)]);
    }
    distance += getDistance(segment.start, segment.end);
  }
  return gaps.sort((a, b) => a[0] - b[0]);
}

export function resolveMolding(
  molding: Molding,
  { room, searchOpenings, getCeilingHeight }: MoldingSurroundings,
): ResolvedMolding {
  const level = room?.level ?? molding.level;
  const paths = getPaths(molding, room);
  if (paths.length === 0) return { ...molding, level, baseLevel: level, runs: [] };

  const bounds = expandBounds(getBounds(paths[0].points), MOLDING_REACH);
  const height = getBounds(getMoldingContour(molding)).maxY;
  const elevation =
    molding.elevation ?? (room?.ceilingHeight ?? getCeilingHeight(bounds, level)) - height;
  const baseLevel = roundCoordinate(level + elevation);
  const interruptions = searchOpenings(bounds)
    .flatMap((opening) => getInterruptions(opening, [baseLevel, baseLevel + height]))
    .concat(room?.openSides ?? []);
  const runs = paths.map((path) => ({ path, gaps: findGaps(path, interruptions) }));
  return { ...molding, level, baseLevel, runs };
}

/** Returns the length along the walls, less the gaps. */
export function getMoldingLength({ runs }: ResolvedMolding): number {
  return runs
    .flatMap(({ path, gaps }) => subtractIntervals([0, getPolylineLength(path)], gaps))
    .reduce((length, interval) => length + getIntervalLength(interval), 0);
}

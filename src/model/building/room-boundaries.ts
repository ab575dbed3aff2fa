import { getBounds, isBoundsEmpty } from "@/geometry/bounds";
import { getFrameOrigin, isFrameParallel } from "@/geometry/frame";
import type { Interval } from "@/geometry/interval";
import { transformPoints2, transformPolygon } from "@/geometry/matrix2";
import { transformPoint3 } from "@/geometry/matrix4";
import { getPlaneMatrix, getProjectionMatrix, GROUND_PLANE } from "@/geometry/plane";
import { getPolygonSegments, isPointInPolygon } from "@/geometry/polygon";
import { findEnclosingRegion } from "@/geometry/regions/find-enclosing-region";
import { getSegments } from "@/geometry/segment";
import { PLANE_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Bounds, Point2, Polygon, Segment } from "@/geometry/types";

import type { Solid, Stroke } from "../schemas/elements";
import { getSolidFrame, getSolidProfile } from "../solid";
import type { DerivedCollection } from "./derived-collection";
import type { JoinedWall } from "./wall-joins";

/** A plan is cut this many metres above its level, through doors and windows. */
export const PLAN_CUT_HEIGHT = 1.2;

export type BoundarySource = JoinedWall | Solid | Stroke;

/** What one element contributes to the outlines of rooms. */
export interface RoomBoundary {
  readonly segments: readonly Segment[];
  readonly bounds: Bounds;
  /** The floor levels of the rooms that it bounds. */
  readonly levels: Interval;
  /** Null for a line that divides a room. */
  readonly body: { readonly polygon: Polygon; readonly top: number } | null;
}

export type BoundaryIndex = DerivedCollection<BoundarySource, RoomBoundary>;

export function isDividingLine({ plane, closed, kind }: Stroke): boolean {
  return plane.kind === "ground" && !closed && kind !== "freehand";
}

export function isUprightSolid(solid: Solid): boolean {
  return isFrameParallel(getSolidFrame(solid), GROUND_PLANE);
}

function createBodyBoundary(polygon: Polygon, levels: Interval, top: number): RoomBoundary {
  const segments = getPolygonSegments(polygon);
  return { segments, bounds: getBounds(polygon.boundary), levels, body: { polygon, top } };
}

/** A solid bounds the rooms whose plan cuts it, so a column does and a slab does not. */
export function createRoomBoundary(source: BoundarySource): RoomBoundary {
  switch (source.elementType) {
    case "wall": {
      const top = source.level + source.height;
      const levels: Interval = [source.level, top - 2 * PLANE_TOLERANCE];
      return createBodyBoundary({ boundary: source.footprint, holes: [] }, levels, top);
    }
    case "solid": {
      const frame = getSolidFrame(source);
      const matrix = getProjectionMatrix(frame, GROUND_PLANE);
      const ends = [getFrameOrigin(frame)[2], transformPoint3(frame, [0, 0, source.height])[2]];
      const [bottom, top] = ends.sort((a, b) => a - b);
      const levels: Interval = [bottom - PLAN_CUT_HEIGHT, top - PLAN_CUT_HEIGHT];
      return createBodyBoundary(transformPolygon(matrix, getSolidProfile(source)), levels, top);
    }
    case "stroke": {
      const matrix = getProjectionMatrix(getPlaneMatrix(source.plane), GROUND_PLANE);
      const points = transformPoints2(matrix, source.points);
      const level = source.plane.origin[2];
      const segments = getSegments({ points, closed: false });
      return { segments, bounds: getBounds(points), levels: [level, level], body: null };
    }
  }
}

export function findBoundaries(index: BoundaryIndex, bounds: Bounds, level: number) {
  return index
    .search(bounds)
    .filter(
      ({ levels }) => level >= levels[0] - PLANE_TOLERANCE && level <= levels[1] + PLANE_TOLERANCE,
    );
}

/** Returns the region around `point`, with doorways closed. Null in open space or inside a wall. */
export function findBoundedRegion(
  index: BoundaryIndex,
  point: Point2,
  level: number,
): Polygon | null {
  const isInsideBody = findBoundaries(index, getBounds([point]), level).some(
    ({ body }) => body && isPointInPolygon(point, body.polygon),
  );
  if (isInsideBody || isBoundsEmpty(index.getBounds())) return null;
  return findEnclosingRegion(point, {
    bounds: index.getBounds(),
    findSegments: (bounds) =>
      findBoundaries(index, bounds, level).flatMap(({ segments }) => segments),
  });
}

/** Returns the height above `level` of the highest wall in `bounds`, or 0 if there is none. */
export function measureWallHeight(index: BoundaryIndex, bounds: Bounds, level: number): number {
  const top = findBoundaries(index, bounds, level).reduce(
    (maxTop, { body }) => Math.max(maxTop, body?.top ?? level),
    level,
  );
  return roundCoordinate(top - level);
}

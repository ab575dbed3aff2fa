import { expandBounds, getBounds } from "@/geometry/bounds";
import { getIntervalCenter } from "@/geometry/interval";
import { getDistanceToSegment, getSegments, intersectSegments } from "@/geometry/segment";
import { GAP_TOLERANCE } from "@/geometry/tolerances";
import { findWalls } from "@/model/building/building-index";
import { getWallLength } from "@/model/building/wall";
import type { ResolvedWall } from "@/model/building/wall-seams";
import { splitWall } from "@/model/edits/wall-splitting";

import type { ToolContext } from "../tool";

function doesEndTouch(wall: ResolvedWall, other: ResolvedWall): boolean {
  const sides = getSegments({ points: other.footprint, closed: true });
  return wall.footprint.some((vertex) =>
    sides.some((side) => getDistanceToSegment(vertex, side) <= GAP_TOLERANCE),
  );
}

/** Selects every wall that is joined to `walls`, directly or through others. */
export function selectJoinedWalls(context: ToolContext, walls: readonly ResolvedWall[]): void {
  const wallsById = new Map(walls.map((wall) => [wall.id, wall]));
  for (const wall of wallsById.values()) {
    const bounds = expandBounds(getBounds(wall.footprint), GAP_TOLERANCE);
    for (const other of findWalls(context.getProject(), bounds, wall.level)) {
      if (wallsById.has(other.id)) continue;
      if (
        doesEndTouch(wall, other) ||
        doesEndTouch(other, wall) ||
        intersectSegments(wall, other)
      ) {
        wallsById.set(other.id, other);
      }
    }
  }
  context.selectElements(Array.from(wallsById.keys()));
}

/** Divides `wall` where other walls meet it, or in the middle when none does. */
export function divideWall(context: ToolContext, wall: ResolvedWall): void {
  const length = getWallLength(wall);
  const junctionDistances = wall.junctions
    .filter(({ interval }) => interval[0] > GAP_TOLERANCE && interval[1] < length - GAP_TOLERANCE)
    .map(({ interval }) => getIntervalCenter(interval));
  const distances = junctionDistances.length > 0 ? junctionDistances : [length / 2];
  context.applyEdit("split", (project) => splitWall(project, wall, distances, context.createId));
}

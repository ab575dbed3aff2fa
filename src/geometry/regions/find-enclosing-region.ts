import type { Point2, Polygon } from "../types";
import { Arrangement, runLimitedSearch } from "./arrangement";
import { buildRegionPolygon } from "./build-region-polygon";
import { AXIS_DIRECTIONS, castRay, castRayPastIsland, reachesOpenSpace } from "./cast-ray";
import { findIslands } from "./find-islands";
import type { GridEdge } from "./grid-edge";
import type { SegmentSource } from "./segment-source";
import { type Loop, traceLoop } from "./trace-loop";

/** `too-complex` means that too many lines border the region, which may well be closed. */
export type RegionFailure = "open" | "too-complex";

const FIRST_JUNCTION_LIMIT = 256;

/** Returns null as soon as the face proves open, since its loop may follow a whole plan. */
function traceUnlessOpen(arrangement: Arrangement, probe: GridEdge): Loop | null {
  for (let junctionLimit = FIRST_JUNCTION_LIMIT; ; junctionLimit *= 4) {
    const loop = traceLoop(arrangement, probe, junctionLimit);
    if (loop.kind !== "unfinished") return loop;
    if (reachesOpenSpace(arrangement, loop)) return null;
  }
}

function traceRegion(point: Point2, source: SegmentSource): Polygon | null {
  const arrangement = new Arrangement(source, point);
  const gridPoint = arrangement.toGridPoint(point);
  const probes = AXIS_DIRECTIONS.map((direction) => castRay(arrangement, gridPoint, direction));
  if (probes.includes(null)) return null;

  let probe = probes[0];
  while (probe) {
    const loop = traceUnlessOpen(arrangement, probe);
    if (!loop) return null;
    if (loop.kind === "border") {
      return buildRegionPolygon(arrangement, [loop].concat(findIslands(arrangement, loop)));
    }
    probe = castRayPastIsland(arrangement, loop, AXIS_DIRECTIONS[0]);
  }
  return null;
}

/**
 * Returns the smallest closed region around `point`, or the reason that there is none. Dangling
 * lines are ignored, islands become holes, and gaps up to GAP_TOLERANCE are closed. The region is a
 * valid extrusion profile with a counter-clockwise boundary. Only the lines that border it are
 * intersected.
 */
export function searchRegion(point: Point2, source: SegmentSource): Polygon | RegionFailure {
  return runLimitedSearch<Polygon | RegionFailure>(
    () => traceRegion(point, source) ?? "open",
    "too-complex",
  );
}

export function isRegionFailure(result: object | RegionFailure): result is RegionFailure {
  return typeof result === "string";
}

/** Like `searchRegion`, for a caller that needs no reason. */
export function findEnclosingRegion(point: Point2, source: SegmentSource): Polygon | null {
  const result = searchRegion(point, source);
  return isRegionFailure(result) ? null : result;
}

import type { Point2, Polygon } from "../types";
import { Arrangement } from "./arrangement";
import { buildRegionPolygon } from "./build-region-polygon";
import { AXIS_DIRECTIONS, castRay, castRayPastIsland } from "./cast-ray";
import { findIslands } from "./find-islands";
import type { SegmentSource } from "./segment-source";
import { traceLoop } from "./trace-loop";

/**
 * Returns the smallest closed region around `point`, or null in open space. Dangling lines are
 * ignored, islands become holes, and gaps up to GAP_TOLERANCE are closed. The result is a valid
 * extrusion profile with a counter-clockwise boundary. Only the lines that border the region are
 * intersected.
 */
export function findEnclosingRegion(point: Point2, source: SegmentSource): Polygon | null {
  const arrangement = new Arrangement(source, point);
  const gridPoint = arrangement.toGridPoint(point);
  const probes = AXIS_DIRECTIONS.map((direction) => castRay(arrangement, gridPoint, direction));
  if (probes.includes(null)) return null;

  let probe = probes[0];
  while (probe) {
    const loop = traceLoop(arrangement, probe);
    if (loop.isEnclosing) {
      return buildRegionPolygon(arrangement, [loop].concat(findIslands(arrangement, loop)));
    }
    probe = castRayPastIsland(arrangement, loop, AXIS_DIRECTIONS[0]);
  }
  return null;
}

import { subtractIntervals } from "@/geometry/interval";
import { findOverlapIntervals, getFullInterval, getSubsegment } from "@/geometry/segment-intervals";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Segment } from "@/geometry/types";
import { arePointsEqual } from "@/geometry/vector2";
import { getHostShape } from "@/model/building/host-faces";
import { areLevelsEqual, MIN_STOREY_HEIGHT } from "@/model/building/wall";
import type { ResolvedWall } from "@/model/building/wall-seams";

import { buildExtrusion } from "./extrusion/extrusion";
import type { ElementMesh, Finish } from "./types";

/** The top of a wall that is high enough to carry a ceiling is drawn as a section. */
const SECTION_FINISH: Finish = { kind: "color", color: "#2E2E31" };

/** Returns the parts of an edge that no joined wall covers. `edge` is in plan, and starts at `z`. */
function getExposedParts(edge: Segment, z: number, wall: ResolvedWall): Segment[] {
  const { footprint, level, height, seams } = wall;
  if (arePointsEqual(edge.start, edge.end)) {
    return footprint.some((vertex) => arePointsEqual(vertex, edge.start)) ? [] : [edge];
  }
  if (!areLevelsEqual(z, level) && !areLevelsEqual(z, level + height)) return [edge];
  const coveredIntervals = findOverlapIntervals(edge, seams, PLANE_TOLERANCE);
  if (coveredIntervals.length === 0) return [edge];
  return subtractIntervals(getFullInterval(edge), coveredIntervals).map((interval) =>
    getSubsegment(edge, interval),
  );
}

/** Leaves out the edges between joined walls, so that they read as one body. */
function removeSeams(edges: Float64Array, wall: ResolvedWall): Float64Array {
  const keptEdges: number[] = [];
  for (const corner of wall.corners) {
    keptEdges.push(
      corner[0],
      corner[1],
      wall.level,
      corner[0],
      corner[1],
      wall.level + wall.height,
    );
  }
  for (let offset = 0, length = edges.length; offset < length; offset += 6) {
    const startZ = edges[offset + 2];
    const edge: Segment = {
      start: [edges[offset], edges[offset + 1]],
      end: [edges[offset + 3], edges[offset + 4]],
    };
    for (const { start, end } of getExposedParts(edge, startZ, wall)) {
      keptEdges.push(start[0], start[1], startZ, end[0], end[1], edges[offset + 5]);
    }
  }
  return new Float64Array(keptEdges);
}

/** Ends and reveals take the material of the inner face. */
export function buildWallMesh(wall: ResolvedWall): ElementMesh {
  const outerFinish: Finish = { kind: "material", materialId: wall.outerMaterialId };
  const mesh = buildExtrusion({
    ...getHostShape(wall),
    finish: { kind: "material", materialId: wall.innerMaterialId },
    topFinish: wall.height >= MIN_STOREY_HEIGHT ? SECTION_FINISH : undefined,
    sideFinishes: [{ ringIndex: 0, segmentIndex: 0, finish: outerFinish }],
    cuts: wall.cuts,
  });
  return { ...mesh, edges: removeSeams(mesh.edges, wall) };
}

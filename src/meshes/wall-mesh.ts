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

/** Leaves out the edges between joined walls, so that they read as one body. */
function removeSeams(edges: Float64Array, wall: ResolvedWall): Float64Array {
  const bottom = wall.level;
  const top = wall.level + wall.height;
  const keptEdges = wall.corners.flatMap(([x, y]) => [x, y, bottom, x, y, top]);
  for (let offset = 0; offset < edges.length; offset += 6) {
    const startZ = edges[offset + 2];
    const endZ = edges[offset + 5];
    const edge: Segment = {
      start: [edges[offset], edges[offset + 1]],
      end: [edges[offset + 3], edges[offset + 4]],
    };
    let parts = [edge];
    if (arePointsEqual(edge.start, edge.end)) {
      if (wall.footprint.some((vertex) => arePointsEqual(vertex, edge.start))) continue;
    } else if (areLevelsEqual(startZ, bottom) || areLevelsEqual(startZ, top)) {
      const seams = findOverlapIntervals(edge, wall.seams, PLANE_TOLERANCE);
      if (seams.length > 0) {
        const intervals = subtractIntervals(getFullInterval(edge), seams);
        parts = intervals.map((interval) => getSubsegment(edge, interval));
      }
    }
    for (const { start, end } of parts) {
      keptEdges.push(start[0], start[1], startZ, end[0], end[1], endZ);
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

import { PointWelder } from "@/geometry/point-welder";
import type { Contour, Segment } from "@/geometry/types";

/** A segment in plane coordinates, with the view-space z of its ends. `end` is the nearer. */
export interface ProjectedEdge extends Segment {
  readonly startZ: number;
  readonly endZ: number;
}

/** More than the number of points in any projection, so that two ids make one exact key. */
const ID_RANGE = 2 ** 26;

function getPairKey(a: number, b: number): number {
  return a < b ? a * ID_RANGE + b : b * ID_RANGE + a;
}

/**
 * Removes each edge that lies exactly behind another or behind a side of `cutContours`. For a prism
 * seen along its axis these are all the hidden edges, so it needs no test against its own faces.
 */
export function removeCoincidentEdges(
  edges: readonly ProjectedEdge[],
  cutContours: readonly Contour[],
): ProjectedEdge[] {
  const welder = new PointWelder();
  const cutKeys = new Set<number>();
  for (const contour of cutContours) {
    const ids = contour.map((point) => welder.getId(point[0], point[1]));
    ids.forEach((id, index) => cutKeys.add(getPairKey(id, ids[(index + 1) % ids.length])));
  }

  const keptEdges: ProjectedEdge[] = [];
  const keptIndexByKey = new Map<number, number>();
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const key = getPairKey(
      welder.getId(edge.start[0], edge.start[1]),
      welder.getId(edge.end[0], edge.end[1]),
    );
    if (cutKeys.has(key)) continue;
    const keptIndex = keptIndexByKey.get(key);
    if (keptIndex !== undefined && edge.startZ >= keptEdges[keptIndex].endZ) {
      keptEdges[keptIndex] = edge;
    } else if (keptIndex === undefined || edge.endZ > keptEdges[keptIndex].startZ) {
      keptIndexByKey.set(key, keptEdges.length);
      keptEdges.push(edge);
    }
  }
  return keptEdges;
}

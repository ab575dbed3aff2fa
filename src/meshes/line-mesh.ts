import {
  EMPTY_BOUNDS3,
  getBounds3Corners,
  getPositionBounds,
  mergeBounds3,
} from "@/geometry/bounds3";
import { transformFramePoint } from "@/geometry/frame";
import { transformPoint3 } from "@/geometry/matrix4";
import type { Bounds3, Matrix4, Point3, Segment } from "@/geometry/types";

import type { ElementMesh, LineSet } from "./types";

const NO_EDGES = new Float64Array(0);

/** Pairs of indices into `getBounds3Corners`. */
const BOX_EDGE_CORNERS = [0, 1, 1, 2, 2, 3, 3, 0, 4, 5, 5, 6, 6, 7, 7, 4, 0, 4, 1, 5, 2, 6, 3, 7];

/** Returns `segments`, which lie on the XY plane of `frame`, in the layout of a `LineSet`. */
export function toWorldSegments(frame: Matrix4, segments: readonly Segment[]): Float64Array {
  const positions = new Float64Array(segments.length * 6);
  segments.forEach(({ start, end }, index) => {
    positions.set(transformFramePoint(frame, start), index * 6);
    positions.set(transformFramePoint(frame, end), index * 6 + 3);
  });
  return positions;
}

/** An open polyline of edges. */
export type EdgePath = readonly Point3[];

/** Returns the edges of `paths` in the layout of a `LineSet`. */
export function flattenEdgePaths(paths: readonly EdgePath[]): Float64Array {
  const edges = new Float64Array(paths.reduce((sum, path) => sum + (path.length - 1) * 6, 0));
  let offset = 0;
  for (const path of paths) {
    for (let index = 1; index < path.length; index++, offset += 6) {
      const start = path[index - 1];
      const end = path[index];
      edges[offset] = start[0];
      edges[offset + 1] = start[1];
      edges[offset + 2] = start[2];
      edges[offset + 3] = end[0];
      edges[offset + 4] = end[1];
      edges[offset + 5] = end[2];
    }
  }
  return edges;
}

/** Returns the twelve edges of `bounds` after `matrix`, in the layout of a `LineSet`. */
export function getBoxEdges(bounds: Bounds3, matrix: Matrix4): Float64Array {
  const corners = getBounds3Corners(bounds).map((corner) => transformPoint3(matrix, corner));
  return Float64Array.from(BOX_EDGE_CORNERS.flatMap((cornerIndex) => corners[cornerIndex]));
}

export function createLineMesh(lines: readonly LineSet[]): ElementMesh {
  const bounds = lines
    .map((lineSet) => getPositionBounds(lineSet.segments))
    .reduce(mergeBounds3, EMPTY_BOUNDS3);
  return { surfaces: [], edges: NO_EDGES, lines, bounds };
}

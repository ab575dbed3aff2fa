import type { Point3 } from "@/geometry/types";
import type { Surface } from "@/meshes/types";

/** In metres. */
const RIBBON_WIDTH = 0.004;
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** Line work on one plane, such as the hatch of a fill. */
export interface PlanarLines {
  /** Six numbers per segment: the x, y, z of its start, then of its end. */
  readonly segments: Float64Array;
  /** `#RRGGBB`. */
  readonly color: string;
  /** The unit normal of the side from which the lines are seen. */
  readonly normal: Point3;
}

/** Returns one thin rectangle per segment, because USDZ viewers draw no lines. */
export function buildRibbonSurface({ segments, color, normal }: PlanarLines): Surface {
  const segmentCount = segments.length / 6;
  const positions = new Float64Array(segmentCount * 12);
  const normals = new Float32Array(segmentCount * 12);
  const indices = new Uint32Array(segmentCount * 6);
  const direction = [0, 0, 0];
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    const start = segmentIndex * 6;
    const end = start + 3;
    for (let axis = 0; axis < 3; axis++) {
      direction[axis] = segments[end + axis] - segments[start + axis];
    }
    const scale = RIBBON_WIDTH / 2 / (Math.hypot(direction[0], direction[1], direction[2]) || 1);
    for (let axis = 0; axis < 3; axis++) {
      // One component of normal × direction, which points to the left of the segment.
      const next = (axis + 1) % 3;
      const last = (axis + 2) % 3;
      const left = (normal[next] * direction[last] - normal[last] * direction[next]) * scale;
      const offset = segmentIndex * 12 + axis;
      positions[offset] = segments[start + axis] - left;
      positions[offset + 3] = segments[end + axis] - left;
      positions[offset + 6] = segments[end + axis] + left;
      positions[offset + 9] = segments[start + axis] + left;
    }
    for (let corner = 0; corner < 6; corner++) {
      indices[segmentIndex * 6 + corner] = segmentIndex * 4 + QUAD_INDICES[corner];
    }
  }
  for (let offset = 0; offset < normals.length; offset++) normals[offset] = normal[offset % 3];
  const uvs = new Float32Array(segmentCount * 8);
  return { positions, normals, uvs, indices, finish: { kind: "color", color } };
}

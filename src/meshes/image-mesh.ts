import { getPositionBounds } from "@/geometry/bounds3";
import { getFrameNormal, transformFramePoint } from "@/geometry/frame";
import { getSegments } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import type { ReferenceImage } from "@/model/schemas/elements";

import { toWorldSegments } from "./line-mesh";
import type { ElementMesh, Underlay } from "./types";

export function buildImageMesh(image: ReferenceImage): ElementMesh {
  const { transform, storedPath, opacity } = image;
  const corners = createRectangle([0, 0], [image.width, image.height]);
  const underlay: Underlay = {
    positions: Float64Array.from(
      corners.flatMap((corner) => transformFramePoint(transform, corner)),
    ),
    normals: Float32Array.from(corners.flatMap(() => getFrameNormal(transform))),
    uvs: Float32Array.of(0, 0, 1, 0, 1, 1, 0, 1),
    indices: Uint32Array.of(0, 1, 2, 0, 2, 3),
    storedPath,
    opacity,
  };
  return {
    surfaces: [],
    underlay,
    edges: toWorldSegments(transform, getSegments({ points: corners, closed: true })),
    lines: [],
    bounds: getPositionBounds(underlay.positions),
  };
}

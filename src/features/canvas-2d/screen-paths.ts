import { IDENTITY_MATRIX4, transformPoint3 } from "@/geometry/matrix4";
import type { Point3, ScreenPoint } from "@/geometry/types";
import { readPoint3 } from "@/geometry/vector3";
import { getElementWireframe, getWorldBounds } from "@/meshes/element-mesh";
import { getBoxEdges } from "@/meshes/line-mesh";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Viewport } from "@/tools/viewport/viewport";

/** A preview with more segments shows its bounding box, so that a drag stays smooth. */
const MAX_PREVIEW_SEGMENT_COUNT = 1500;

function formatPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns SVG path data for the part of `ring` that is in front of the camera. */
export function getRingPathData(
  ring: readonly Point3[],
  closed: boolean,
  viewport: Viewport,
): string {
  let pathData = "";
  let penPosition = "";
  for (let index = 0; index < ring.length - (closed ? 0 : 1); index++) {
    const ends = viewport.toScreenSegment(ring[index], ring[(index + 1) % ring.length]);
    if (!ends) continue;
    const start = formatPoint(ends[0]);
    if (start !== penPosition) pathData += `M${start}`;
    penPosition = formatPoint(ends[1]);
    pathData += `L${penPosition}`;
  }
  return pathData;
}

const getPreviewWireframes = memoizeByIdentity((elements: readonly ResolvedElement[]) => {
  const wireframes = elements.map((element) => getElementWireframe(element));
  const segmentCount = wireframes.reduce((count, wireframe) => count + wireframe.length / 6, 0);
  return segmentCount > MAX_PREVIEW_SEGMENT_COUNT
    ? [getBoxEdges(getWorldBounds(elements), IDENTITY_MATRIX4)]
    : wireframes;
});

export function getPreviewPathData(
  elements: readonly ResolvedElement[],
  viewport: Viewport,
  transform = IDENTITY_MATRIX4,
): string {
  let pathData = "";
  for (const wireframe of getPreviewWireframes(elements)) {
    for (let index = 0; index < wireframe.length / 3; index++) {
      const point = viewport.toScreenPoint(
        transformPoint3(transform, readPoint3(wireframe, index)),
      );
      pathData += (index % 2 === 0 ? "M" : "L") + formatPoint(point);
    }
  }
  return pathData;
}

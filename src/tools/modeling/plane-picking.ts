import { createElevationPlane, createPlane, toWorldPoint } from "@/geometry/plane";
import type { Plane } from "@/geometry/types";
import { getDirection, getDotProduct, getPerpendicular, subtractVectors } from "@/geometry/vector2";
import { getDotProduct3, scaleVector3 } from "@/geometry/vector3";
import { EditError } from "@/model/edit-error";

import { findSegmentHits, findSurfaceHits } from "../hit-testing";
import type { PointerInput, ToolContext } from "../tool";

/** Returns the vertical plane along the plan line under the finger, facing the tapped side. */
export function pickPlaneAlongLine(context: ToolContext, input: PointerInput): Plane {
  const { plane } = context.getViewport();
  if (plane.kind !== "ground") throw new EditError("needs-level-plane");
  const [hit] = findSegmentHits(context, input);
  if (!hit) throw new EditError("no-line-here");
  const { start, end } = hit.segment;
  const left = getPerpendicular(getDirection(start, end));
  const side = getDotProduct(left, subtractVectors(input.point, start)) > 0 ? 1 : -1;
  const point = toWorldPoint(plane, start);
  return createElevationPlane(point, [left[0] * side, left[1] * side, 0]);
}

/** Returns the plane of the horizontal or vertical face under the finger, facing the viewer. */
export function pickPlaneOfFace(context: ToolContext, input: PointerInput): Plane {
  const [hit] = findSurfaceHits(context, input);
  if (!hit) throw new EditError("no-face-here");
  const { direction } = context.getViewport().getRay(input.screenPoint);
  const side = getDotProduct3(hit.normal, direction) < 0 ? 1 : -1;
  const plane = createPlane(hit.point, scaleVector3(hit.normal, side));
  if (!plane) throw new EditError("no-face-here");
  return plane;
}

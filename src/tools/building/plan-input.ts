import { toWorldPoint } from "@/geometry/plane";
import type { Plane, Point2, Polyline } from "@/geometry/types";
import { EditError, type EditErrorCode } from "@/model/edit-error";

import { EMPTY_DRAFT } from "../draft";
import type { TouchStep } from "../tool";

/** Returns a step that shows nothing, and is refused with `code` when the finger lifts. */
export function createRefusalStep(code: EditErrorCode): TouchStep {
  return {
    draft: EMPTY_DRAFT,
    commit: () => {
      throw new EditError(code);
    },
  };
}

/** Returns the world X and Y of a point on `plane`. */
export function toWorldPlanPoint(plane: Plane, point: Point2): Point2 {
  const [x, y] = toWorldPoint(plane, point);
  return [x, y];
}

/** Returns a path in world X and Y with its level. It refuses one on a vertical plane. */
export function toLevelPath(plane: Plane, { points, closed }: Polyline) {
  if (plane.kind !== "ground") throw new EditError("needs-level-plane");
  const worldPoints = points.map((point) => toWorldPlanPoint(plane, point));
  return { level: plane.origin[2], points: worldPoints, closed };
}

import { getBounds, getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import { findContourContact } from "@/geometry/contour-intersection";
import { getFrameOrigin, isFrameParallel } from "@/geometry/frame";
import { invertMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { transformPoint3 } from "@/geometry/matrix4";
import { getProjectionMatrix, getSignedDistance, toWorldPoint } from "@/geometry/plane";
import { isPointInContour, removeRepeatedPoints } from "@/geometry/polygon";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Contour, Plane } from "@/geometry/types";
import { getLength } from "@/geometry/vector2";
import { scaleVector3 } from "@/geometry/vector3";
import { EditError } from "@/model/edit-error";
import { addElements, removeElements, replaceElements } from "@/model/edits/element-edits";
import { filterByType } from "@/model/elements";
import type { Solid, Stroke } from "@/model/schemas/elements";
import { addHole, getSolidFrame } from "@/model/solid";

import { findContourOpening } from "../building/contour-opening";
import { isSelectable } from "../hit-testing";
import type { ToolContext } from "../tool";

/** Returns 0 for a solid that touches or crosses `plane`. */
function getDistanceFromPlane(solid: Solid, plane: Plane): number {
  const frame = getSolidFrame(solid);
  const base = getSignedDistance(plane, getFrameOrigin(frame));
  const top = getSignedDistance(plane, transformPoint3(frame, [0, 0, solid.height]));
  const distance = Math.min(Math.abs(base), Math.abs(top));
  return base * top <= 0 || distance < PLANE_TOLERANCE ? 0 : distance;
}

/** Returns the solids that may lie behind `contour` or in front of it. */
function findSolidsAlongNormal(context: ToolContext, plane: Plane, contour: Contour) {
  const bounds = getBounds(contour);
  const origin = toWorldPoint(plane, getBoundsCenter(bounds));
  const radius = getLength(getBoundsSize(bounds)) / 2;
  const hostIndex = context.getHostIndex();
  const hosts = [-1, 1].flatMap((sign) =>
    hostIndex.findBodies({ origin, direction: scaleVector3(plane.normal, sign), radius }),
  );
  return filterByType(Array.from(new Set(hosts)), "solid");
}

/** Of the solids that `contour` overlaps, prefers a selected one, then the nearest. */
function findHoleTarget(context: ToolContext, plane: Plane, contour: Contour) {
  const selectedElements = context.getSelectedElements();
  const targets = findSolidsAlongNormal(context, plane, contour)
    .filter((solid) => isSelectable(context, solid) && isFrameParallel(getSolidFrame(solid), plane))
    .map((solid) => {
      const matrix = invertMatrix2(getProjectionMatrix(getSolidFrame(solid), plane));
      const hole = transformPoints2(matrix, contour);
      const crossesEdge = findContourContact(hole, solid.profile) !== null;
      return { solid, hole, crossesEdge };
    })
    .filter(
      ({ solid, hole, crossesEdge }) => crossesEdge || isPointInContour(hole[0], solid.profile),
    )
    .sort(
      (a, b) =>
        Number(selectedElements.includes(b.solid)) - Number(selectedElements.includes(a.solid)) ||
        getDistanceFromPlane(a.solid, plane) - getDistanceFromPlane(b.solid, plane) ||
        Number(a.crossesEdge) - Number(b.crossesEdge),
    );
  return targets.length > 0 ? targets[0] : null;
}

/**
 * Cuts `contour` through the solid under it, or makes an opening of it in the side face behind it.
 * `sourceStroke` is removed in the same undo step.
 */
export function cutHole(
  context: ToolContext,
  plane: Plane,
  contour: Contour,
  sourceStroke?: Stroke,
): void {
  const points = removeRepeatedPoints({ points: contour, closed: true });
  const sourceStrokes = sourceStroke ? [sourceStroke] : [];
  const opening = findContourOpening(context, plane, points);
  if (opening) {
    context.applyEdit("opening", (project) =>
      addElements(removeElements(project, sourceStrokes), [opening]),
    );
    context.selectElements([opening.id]);
    return;
  }
  const target = findHoleTarget(context, plane, points);
  if (!target) {
    const location = { contour: contour.map((point) => toWorldPoint(plane, point)) };
    throw new EditError("hole-without-solid", {}, location);
  }
  const solid = addHole(target.solid, target.hole);
  context.applyEdit("hole", (project) =>
    replaceElements(removeElements(project, sourceStrokes), [solid]),
  );
  context.selectElements([solid.id]);
}

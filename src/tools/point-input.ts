import { roundToStep } from "@/geometry/scalar";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Point2 } from "@/geometry/types";
import { getAngle, getDistance, getScreenDistance, subtractVectors } from "@/geometry/vector2";

import type { Readout } from "./draft";
import { findSnap, type SnapQuery } from "./snapping/find-snap";
import type { Snap } from "./snapping/types";
import type { PointerInput, ToolContext } from "./tool";

/** A first touch that travels less than this many points adjusts its point instead of dragging. */
const MIN_DRAG_DISTANCE = 20;

/** Dragged lengths are rounded to this many metres while grid snapping is off. */
const FREE_LENGTH_STEP = 0.001;

interface SnapRequest extends Pick<SnapQuery, "excludedIds" | "draftPoints"> {
  /** The previous point, from which the orthogonal constraint applies. */
  readonly anchor?: Point2;
  /** Further sources of alignment guides. */
  readonly alignmentPoints?: readonly Point2[];
}

/** Snaps `point` with the user's current settings. */
export function snapPoint(context: ToolContext, point: Point2, request: SnapRequest = {}): Snap {
  const { anchor, excludedIds, draftPoints = [], alignmentPoints = [] } = request;
  const { snapSettings, isOrthogonal } = context.getOptions();
  return findSnap(point, {
    index: context.getDrawingIndex(),
    viewport: context.getViewport(),
    settings: snapSettings,
    tolerance: context.getSnapTolerance(),
    gridSpacing: context.getProject().gridSpacing,
    orthogonalOrigin: isOrthogonal ? anchor : undefined,
    excludedIds,
    draftPoints,
    alignmentPoints: draftPoints.concat(alignmentPoints, context.getRecentSnapPoints()),
  });
}

/** Rounds a dragged length to the grid. */
export function snapLength(context: ToolContext, length: number): number {
  const { grid } = context.getOptions().snapSettings;
  return roundCoordinate(
    roundToStep(length, grid ? context.getProject().gridSpacing : FREE_LENGTH_STEP),
  );
}

/** True when a first touch has become a drag, which places a point at each of its ends. */
export function isDrag(start: PointerInput, input: PointerInput): boolean {
  return getScreenDistance(start.screenPoint, input.screenPoint) >= MIN_DRAG_DISTANCE;
}

export function getSegmentReadout(start: Point2, end: Point2): Readout {
  return { distance: getDistance(start, end), angle: getAngle(subtractVectors(end, start)) };
}

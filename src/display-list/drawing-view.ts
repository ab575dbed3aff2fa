import { getFrameOrigin, isFrameParallel } from "@/geometry/frame";
import { getProjectionMatrix, getSignedDistance } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Matrix2, Matrix4, Plane } from "@/geometry/types";
import { PLAN_CUT_HEIGHT } from "@/model/building/room-boundaries";

import type { DrawingView } from "./types";

export function createDrawingView(plane: Plane): DrawingView {
  return { plane, cutDistance: plane.kind === "ground" ? PLAN_CUT_HEIGHT : 0 };
}

interface FramePlacement {
  /** From the frame's XY plane to the view's plane. */
  readonly matrix: Matrix2;
  readonly isBehindPlane: boolean;
}

/** Returns null when `frame` is not parallel to the view's plane, or lies in front of its cut. */
export function getFramePlacement(frame: Matrix4, view: DrawingView): FramePlacement | null {
  const distance = getSignedDistance(view.plane, getFrameOrigin(frame));
  if (!isFrameParallel(frame, view.plane) || distance > view.cutDistance + PLANE_TOLERANCE) {
    return null;
  }
  return {
    matrix: getProjectionMatrix(frame, view.plane),
    isBehindPlane: distance < -PLANE_TOLERANCE,
  };
}

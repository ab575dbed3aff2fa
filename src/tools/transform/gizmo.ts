import { getDistanceToSegment } from "@/geometry/segment";
import { createCircle } from "@/geometry/shapes";
import type { Point3, ScreenPoint } from "@/geometry/types";
import { toPoint2 } from "@/geometry/vector2";
import { addScaledVector3, X_AXIS, Y_AXIS, Z_AXIS } from "@/geometry/vector3";

import type { ArrowShape, DraftShape } from "../draft";
import type { Viewport } from "../viewport/viewport";

export interface GizmoPart {
  readonly axis: Point3;
  readonly shape: DraftShape;
  /** The polyline that a finger can grab. */
  readonly grabPath: readonly Point3[];
}

// In screen points.
const ARROW_START = 14;
const ARROW_LENGTH = 76;
const RING_RADIUS = 72;
const GRAB_TOLERANCE = 20;

const AXES = [X_AXIS, Y_AXIS, Z_AXIS];
const AXIS_TONES = ["x-axis", "y-axis", "z-axis"] as const;

export function createArrowGizmo(
  center: Point3,
  head: ArrowShape["head"],
  viewport: Viewport,
): GizmoPart[] {
  const pixelsPerMeter = viewport.getPixelsPerMeter(center);
  return AXES.map((axis, index) => {
    const end = addScaledVector3(center, axis, ARROW_LENGTH / pixelsPerMeter);
    return {
      axis,
      shape: { kind: "arrow", start: center, end, head, tone: AXIS_TONES[index] },
      grabPath: [addScaledVector3(center, axis, ARROW_START / pixelsPerMeter), end],
    };
  });
}

export function createRingGizmo(center: Point3, viewport: Viewport): GizmoPart[] {
  const circle = createCircle([0, 0], RING_RADIUS / viewport.getPixelsPerMeter(center));
  return AXES.map((axis, index) => {
    const ring = circle.map(([x, y]) =>
      addScaledVector3(
        addScaledVector3(center, AXES[(index + 1) % 3], x),
        AXES[(index + 2) % 3],
        y,
      ),
    );
    return {
      axis,
      shape: { kind: "path", rings: [ring], closed: true, tone: AXIS_TONES[index] },
      grabPath: ring,
    };
  });
}

/** Returns the axis of the gizmo part nearest to `screenPoint`, or null when none is near. */
export function findGrabbedAxis(
  parts: readonly GizmoPart[],
  screenPoint: ScreenPoint,
  viewport: Viewport,
): Point3 | null {
  let nearestAxis: Point3 | null = null;
  let nearestDistance = GRAB_TOLERANCE;
  for (const { axis, grabPath } of parts) {
    const points = grabPath.map((point) => toPoint2(viewport.toScreenPoint(point)));
    for (let index = 1; index < points.length; index++) {
      const segment = { start: points[index - 1], end: points[index] };
      const distance = getDistanceToSegment(toPoint2(screenPoint), segment);
      if (distance >= nearestDistance) continue;
      nearestAxis = axis;
      nearestDistance = distance;
    }
  }
  return nearestAxis;
}

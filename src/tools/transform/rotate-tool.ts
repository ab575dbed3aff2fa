import { createRotation, transformPoint3 } from "@/geometry/matrix4";
import { getSignedDistance, intersectRayWithPlane, toWorldPoint } from "@/geometry/plane";
import { roundToStep, toDegrees } from "@/geometry/scalar";
import type { Point3 } from "@/geometry/types";
import {
  addScaledVector3,
  getCrossProduct3,
  getDotProduct3,
  subtractVectors3,
} from "@/geometry/vector3";

import type { PointerInput } from "../tool";
import { createRingGizmo, type GizmoPart } from "./gizmo";
import type { TransformTracker } from "./transform-commands";
import { type TransformDrag, TransformTool } from "./transform-tool";

// In degrees.
const DETENT_INTERVAL = 15;
const DETENT_TOLERANCE = 4;

function snapAngle(angle: number, isOrthogonal: boolean): number {
  if (isOrthogonal) return roundToStep(angle, 90);
  const detent = roundToStep(angle, DETENT_INTERVAL);
  return Math.abs(angle - detent) <= DETENT_TOLERANCE ? detent : Math.round(angle);
}

export class RotateTool extends TransformTool {
  /** Rotates the selection counter-clockwise on the working plane. */
  rotateSelection(angleDegrees: number): void {
    const { normal } = this.context.getViewport().plane;
    this.transformSelection((pivot) => createRotation(pivot, normal, angleDegrees));
  }

  protected createGizmo(pivot: Point3): GizmoPart[] {
    return createRingGizmo(pivot, this.context.getViewport());
  }

  protected trackDrag({ start, pivot, gizmoAxis }: TransformDrag): TransformTracker {
    const viewport = this.context.getViewport();
    const { plane } = viewport;
    const axis = gizmoAxis ?? plane.normal;
    const getArmEnd = ({ point, screenPoint }: PointerInput) =>
      viewport.isPerspective
        ? (intersectRayWithPlane(viewport.getRay(screenPoint), { origin: pivot, normal: axis }) ??
          pivot)
        : addScaledVector3(toWorldPoint(plane, point), axis, getSignedDistance(plane, pivot));
    const startPoint = getArmEnd(start);
    const startArm = subtractVectors3(startPoint, pivot);

    return (input) => {
      const arm = subtractVectors3(getArmEnd(input), pivot);
      const sine = getDotProduct3(getCrossProduct3(startArm, arm), axis);
      const rawAngle = toDegrees(Math.atan2(sine, getDotProduct3(startArm, arm)));
      const angle = snapAngle(rawAngle, this.context.getOptions().isOrthogonal);
      const matrix = createRotation(pivot, axis, angle);
      const arms = [startPoint, pivot, transformPoint3(matrix, startPoint)];
      return {
        matrix,
        draft: {
          shapes: [
            { kind: "path", rings: [arms], closed: false, tone: "snap", isDashed: true },
            { kind: "handle", point: pivot, style: "pivot" },
          ],
          readout: { angle },
        },
      };
    };
  }
}

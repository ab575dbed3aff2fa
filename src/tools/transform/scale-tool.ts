import { createAxisScale, createUniformScale } from "@/geometry/matrix4";
import { projectRayOntoAxis } from "@/geometry/plane";
import { clampNumber, roundToStep } from "@/geometry/scalar";
import type { Point3 } from "@/geometry/types";
import { getScreenDistance } from "@/geometry/vector2";
import { getWorldBounds } from "@/meshes/element-mesh";
import { MAX_SCALE_FACTOR } from "@/model/limits";
import type { ResolvedElement } from "@/model/resolved-elements";
import { assertValidScaleFactor } from "@/model/validation";

import type { PointerInput } from "../tool";
import { createArrowGizmo, type GizmoPart } from "./gizmo";
import type { TransformTracker } from "./transform-commands";
import { type TransformDrag, TransformTool } from "./transform-tool";

const FACTOR_STEP = 0.05;

/** A drag that starts nearer than this many points to the pivot scales as if from that distance. */
const MIN_REFERENCE_DISTANCE = 40;

export class ScaleTool extends TransformTool {
  scaleSelection(factor: number): void {
    assertValidScaleFactor(factor);
    const elements = this.context.getSelectedElements();
    this.transformSelection((pivot) =>
      createUniformScale(this.getFixedPoint(pivot, elements), factor),
    );
  }

  protected createGizmo(pivot: Point3): GizmoPart[] {
    return createArrowGizmo(pivot, "square", this.context.getViewport());
  }

  protected trackDrag({ elements, start, pivot, gizmoAxis }: TransformDrag): TransformTracker {
    const viewport = this.context.getViewport();
    const fixedPoint = this.getFixedPoint(pivot, elements);
    const measureDistance = ({ screenPoint }: PointerInput) => {
      if (!gizmoAxis) return getScreenDistance(viewport.toScreenPoint(pivot), screenPoint);
      const axis = { origin: pivot, direction: gizmoAxis };
      return (
        (projectRayOntoAxis(viewport.getRay(screenPoint), axis) ?? 0) *
        viewport.getPixelsPerMeter(pivot)
      );
    };
    const startDistance = measureDistance(start);

    return (input) => {
      const growth =
        (measureDistance(input) - startDistance) / Math.max(startDistance, MIN_REFERENCE_DISTANCE);
      const scale = clampNumber(
        roundToStep(1 + growth, FACTOR_STEP),
        FACTOR_STEP,
        MAX_SCALE_FACTOR,
      );
      return {
        matrix: gizmoAxis
          ? createAxisScale(fixedPoint, gizmoAxis, scale)
          : createUniformScale(fixedPoint, scale),
        draft: {
          shapes: [{ kind: "handle", point: fixedPoint, style: "pivot" }],
          readout: { scale },
        },
      };
    };
  }

  /** Without a tapped base point, the selection stays standing on its own base. */
  private getFixedPoint(pivot: Point3, elements: readonly ResolvedElement[]): Point3 {
    return this.state.basePoint ?? [pivot[0], pivot[1], getWorldBounds(elements).min[2]];
  }
}

import { createTranslation, transformVector3 } from "@/geometry/matrix4";
import { getPlaneMatrix, toPlanePoint } from "@/geometry/plane";
import type { Point3 } from "@/geometry/types";
import { addVectors, getUnitVector, scaleVector, subtractVectors } from "@/geometry/vector2";
import { roundPoint3 } from "@/geometry/vector3";
import { getWorldBounds } from "@/meshes/element-mesh";

import { createArrowGizmo, type GizmoPart } from "./gizmo";
import type { TransformTracker } from "./transform-commands";
import { type TransformDrag, TransformTool } from "./transform-tool";
import { trackAxisTranslation, trackSnappedTranslation } from "./translation-trackers";
import { trackElementDrag } from "../building/element-drags";

export class MoveTool extends TransformTool {
  /** Moves the selection on the working plane. */
  moveSelection(distance: number, angleDegrees: number): void {
    const [u, v] = scaleVector(getUnitVector(angleDegrees), distance);
    this.translateSelection([u, v, 0]);
  }

  moveAlongNormal(distance: number): void {
    this.translateSelection([0, 0, distance]);
  }

  private translateSelection(planeOffset: Point3): void {
    const offset = transformVector3(getPlaneMatrix(this.context.getViewport().plane), planeOffset);
    this.transformSelection(() => createTranslation(roundPoint3(offset)));
  }

  /** The base point stays behind when the selection moves. */
  protected override finishTransform(): void {
    this.deactivate();
  }

  protected createGizmo(pivot: Point3): GizmoPart[] {
    return createArrowGizmo(pivot, "triangle", this.context.getViewport());
  }

  protected trackDrag({ elements, start, pivot, gizmoAxis }: TransformDrag): TransformTracker {
    const { context } = this;
    if (gizmoAxis) {
      const axis = { origin: pivot, direction: gizmoAxis };
      return trackAxisTranslation(context, elements, start, axis, getWorldBounds(elements).min);
    }
    if (!this.state.basePoint) return trackElementDrag(context, elements, start);

    // A tapped base point follows a drag from anywhere, so the finger need not cover it.
    const base = toPlanePoint(context.getViewport().plane, pivot);
    const trackBase = trackSnappedTranslation(context, elements, base);
    return (input) =>
      trackBase({ ...input, point: addVectors(base, subtractVectors(input.point, start.point)) });
  }
}

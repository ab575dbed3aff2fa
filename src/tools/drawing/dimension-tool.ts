import { getBoundsCenter, isBoundsEmpty } from "@/geometry/bounds";
import { POINT_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Plane, Point2 } from "@/geometry/types";
import { getDimensionLine, getMeasuredLength, getOffsetThroughPoint } from "@/model/dimension";
import { EditError } from "@/model/edit-error";
import { addElements } from "@/model/edits/element-edits";
import { filterByType } from "@/model/elements";
import type { Dimension } from "@/model/schemas/elements";

import {
  addSnapFeedback,
  createHandleShape,
  createLengthShape,
  type Draft,
  EMPTY_DRAFT,
} from "../draft";
import { findElementsAt } from "../hit-testing";
import { isDrag, snapLength, snapPoint } from "../point-input";
import { dragDimensionOffset } from "./dimension-offset-drag";
import type { Snap } from "../snapping/types";
import {
  type PointerInput,
  Tool,
  type ToolContext,
  type TouchHandler,
  type TouchStep,
} from "../tool";
import { toPlaneDistance } from "../viewport/viewport";

interface DimensionOrigin {
  readonly plane: Plane;
  readonly snap: Snap;
  /** In a chain, a point on the previous dimension line. */
  readonly linePoint?: Point2;
}

interface DimensionState {
  readonly origin: DimensionOrigin | null;
  /** True when each dimension starts where the last one ended. */
  readonly isChained: boolean;
}

/** A new dimension line lies this many screen points from what it measures. */
const INITIAL_SCREEN_OFFSET = 30;

function getAttachedElementId(snap: Snap): string | null {
  return snap.kind === "endpoint" || snap.kind === "wireframe-point"
    ? (snap.elementId ?? null)
    : null;
}

export class DimensionTool extends Tool<DimensionState> {
  constructor(
    context: ToolContext,
    private readonly orientation: Dimension["orientation"],
  ) {
    super(context, { origin: null, isChained: false });
  }

  beginTouch(start: PointerInput): TouchHandler {
    const { context } = this;
    const { plane } = context.getViewport();
    const placedOrigin = this.state.origin?.plane === plane ? this.state.origin : null;
    const startSnap = snapPoint(context, start.point);
    const [touchedDimension] =
      startSnap.kind === "endpoint"
        ? []
        : filterByType(findElementsAt(context, start), "dimension");
    const dragOffset = touchedDimension && dragDimensionOffset(context, touchedDimension);

    return (input) => {
      if (dragOffset && input.hasMoved) return dragOffset(input);
      const origin = placedOrigin ?? (isDrag(start, input) ? { plane, snap: startSnap } : null);
      const snap = snapPoint(context, input.point, {
        alignmentPoints: origin ? [origin.snap.point] : [],
      });
      const step = origin
        ? this.previewDimension(origin, snap)
        : this.previewOrigin({ plane, snap });
      return { ...step, draft: addSnapFeedback(step.draft, plane, snap) };
    };
  }

  override getDraft(): Draft {
    const { origin } = this.state;
    return origin ? this.previewOrigin(origin).draft : EMPTY_DRAFT;
  }

  override deactivate(): void {
    this.store.setState({ origin: null });
  }

  override hasPendingInput(): boolean {
    return this.state.origin !== null;
  }

  override undoStep(): void {
    this.deactivate();
  }

  setChained(isChained: boolean): void {
    this.store.setState({ isChained });
  }

  private previewOrigin(origin: DimensionOrigin): TouchStep {
    return {
      draft: { shapes: [createHandleShape(origin.plane, origin.snap.point, "active")] },
      commit: () => {
        this.context.assertActiveLayerEditable();
        this.store.setState({ origin });
      },
    };
  }

  private previewDimension(origin: DimensionOrigin, endSnap: Snap): TouchStep {
    const { plane } = origin;
    const points = { start: origin.snap.point, end: endSnap.point, orientation: this.orientation };
    const dimension: Dimension = {
      elementType: "dimension",
      ...this.context.createIdentity(),
      ...points,
      plane,
      offset: this.chooseOffset(points, origin.linePoint),
      textOverride: null,
      startElementId: getAttachedElementId(origin.snap),
      endElementId: getAttachedElementId(endSnap),
    };
    const line = getDimensionLine(dimension);
    const distance = getMeasuredLength(dimension);
    const lengthShape =
      dimension.offset > 0
        ? createLengthShape(plane, line.end, line.start)
        : createLengthShape(plane, line.start, line.end);
    return {
      draft: {
        shapes: [createHandleShape(plane, points.start), lengthShape],
        previewElements: [dimension],
        readout: { distance },
      },
      commit: () => {
        if (distance <= POINT_TOLERANCE) throw new EditError("dimension-has-no-length");
        this.context.applyEdit("dimension", (project) => addElements(project, [dimension]));
        const nextOrigin = { plane, snap: endSnap, linePoint: line.end };
        this.store.setState({ origin: this.state.isChained ? nextOrigin : null });
      },
    };
  }

  /** A chain keeps its line. Otherwise the line lies beyond both points, away from the drawing. */
  private chooseOffset(
    points: Pick<Dimension, "start" | "end" | "orientation">,
    linePoint: Point2 | undefined,
  ): number {
    const { context } = this;
    const clearance = toPlaneDistance(context.getViewport(), points.start, INITIAL_SCREEN_OFFSET);
    const chainOffset = linePoint ? getOffsetThroughPoint(points, linePoint) : 0;
    if (Math.abs(chainOffset) > clearance / 4) return roundCoordinate(chainOffset);

    const bounds = context.getDrawingIndex().getBounds();
    const center = isBoundsEmpty(bounds) ? points.start : getBoundsCenter(bounds);
    const endOffset = getOffsetThroughPoint(points, points.end);
    const side = getOffsetThroughPoint(points, center) > endOffset / 2 + POINT_TOLERANCE ? -1 : 1;
    const distance = Math.max(0, side * endOffset) + (snapLength(context, clearance) || clearance);
    return roundCoordinate(side * distance);
  }
}

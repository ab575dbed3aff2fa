import { getBounds3Center } from "@/geometry/bounds3";
import { toWorldPoint } from "@/geometry/plane";
import type { Matrix4, Point3 } from "@/geometry/types";
import { getWorldBounds } from "@/meshes/element-mesh";
import { getElementIds } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";

import {
  addSnapFeedback,
  createHandleShape,
  type Draft,
  type DraftShape,
  EMPTY_DRAFT,
} from "../draft";
import { findElementsAt } from "../hit-testing";
import { snapPoint } from "../point-input";
import {
  type PointerInput,
  Tool,
  type ToolContext,
  type TouchHandler,
  type TouchStep,
} from "../tool";
import { findGrabbedAxis, type GizmoPart } from "./gizmo";
import { commitTransform, previewTransform, type TransformTracker } from "./transform-commands";

interface TransformState {
  /** The point that the user tapped. Null uses the centre of the selection. */
  readonly basePoint: Point3 | null;
  readonly isCopy: boolean;
}

export interface TransformDrag {
  readonly elements: readonly ResolvedElement[];
  readonly start: PointerInput;
  readonly pivot: Point3;
  /** The axis of the gizmo part that the drag began on. */
  readonly gizmoAxis: Point3 | null;
}

/** Move, Rotate and Scale: a tap selects or sets the base point, and a drag transforms. */
export abstract class TransformTool extends Tool<TransformState> {
  override readonly keepsReadout = true;

  constructor(context: ToolContext) {
    super(context, { basePoint: null, isCopy: false });
  }

  protected abstract createGizmo(pivot: Point3): GizmoPart[];

  protected abstract trackDrag(drag: TransformDrag): TransformTracker;

  beginTouch(start: PointerInput): TouchHandler {
    const { context } = this;
    const selectedElements = context.getSelectedElements();
    const touchedElements = findElementsAt(context, start);
    const elements = selectedElements.length > 0 ? selectedElements : touchedElements.slice(0, 1);
    if (elements.length === 0) return () => ({ draft: EMPTY_DRAFT });

    const gizmoAxis = findGrabbedAxis(this.getGizmo(), start.screenPoint, context.getViewport());
    let tracker: TransformTracker | undefined;
    return (input) => {
      if (!input.hasMoved) return this.previewTap(input, touchedElements);
      tracker ??= this.trackDrag({ elements, start, pivot: this.getPivot(elements), gizmoAxis });
      const step = previewTransform(context, elements, tracker(input), this.state.isCopy);
      return {
        draft: step.draft,
        commit: () => {
          step.commit?.();
          this.finishTransform();
        },
      };
    };
  }

  override getDraft(): Draft {
    const elements = this.context.getSelectedElements();
    if (elements.length === 0) return EMPTY_DRAFT;
    const pivotShape: DraftShape = {
      kind: "handle",
      point: this.getPivot(elements),
      style: "pivot",
    };
    return { shapes: [...this.getGizmo().map((part) => part.shape), pivotShape] };
  }

  override deactivate(): void {
    this.store.setState({ basePoint: null });
  }

  setCopy(isCopy: boolean): void {
    this.store.setState({ isCopy });
  }

  /** Applies a typed transform, which `createMatrix` builds about the pivot. */
  protected transformSelection(createMatrix: (pivot: Point3) => Matrix4): void {
    const elements = this.context.getSelectedElements();
    commitTransform(
      this.context,
      elements,
      createMatrix(this.getPivot(elements)),
      this.state.isCopy,
    );
    this.finishTransform();
  }

  /** Runs after each committed transform. */
  protected finishTransform(): void {}

  private getPivot(elements: readonly ResolvedElement[]): Point3 {
    return this.state.basePoint ?? getBounds3Center(getWorldBounds(elements));
  }

  private getGizmo(): GizmoPart[] {
    const elements = this.context.getSelectedElements();
    const hasGizmo = elements.length > 0 && this.context.getViewport().isPerspective;
    return hasGizmo ? this.createGizmo(this.getPivot(elements)) : [];
  }

  /** A tap on another element selects it, unless it snaps to one of that element's points. */
  private previewTap(input: PointerInput, touchedElements: readonly ResolvedElement[]): TouchStep {
    const { context } = this;
    const { plane } = context.getViewport();
    const selectedElements = context.getSelectedElements();
    const snap = snapPoint(context, input.point);
    const isOnOtherElement =
      touchedElements.length > 0 &&
      !touchedElements.some((element) => selectedElements.includes(element));
    if (selectedElements.length === 0 || (isOnOtherElement && !snap.elementId)) {
      return {
        draft: this.getDraft(),
        commit: () => {
          this.deactivate();
          context.selectElements(getElementIds(touchedElements.slice(0, 1)));
        },
      };
    }
    const shapes = [...this.getDraft().shapes, createHandleShape(plane, snap.point, "pivot")];
    return {
      draft: addSnapFeedback({ shapes }, plane, snap),
      commit: () => this.store.setState({ basePoint: toWorldPoint(plane, snap.point) }),
    };
  }
}

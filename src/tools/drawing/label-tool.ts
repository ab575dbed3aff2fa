import type { Plane, Point2 } from "@/geometry/types";
import { addElements } from "@/model/edits/element-edits";
import type { Label } from "@/model/schemas/elements";
import { parseLabelText } from "@/model/validation";

import { addSnapFeedback, createHandleShape, type Draft, EMPTY_DRAFT } from "../draft";
import { snapPoint } from "../point-input";
import { Tool, type ToolContext, type TouchHandler } from "../tool";
import { toPlaneDistance } from "../viewport/viewport";

interface LabelState {
  /** Where the label goes once the user has typed its text. */
  readonly target: { readonly plane: Plane; readonly position: Point2 } | null;
}

/** A new label's capitals are about this many points high at the current zoom. */
const INITIAL_SCREEN_HEIGHT = 10;

export class LabelTool extends Tool<LabelState> {
  constructor(context: ToolContext) {
    super(context, { target: null });
  }

  beginTouch(): TouchHandler {
    const { plane } = this.context.getViewport();
    return (input) => {
      const snap = snapPoint(this.context, input.point);
      return {
        draft: addSnapFeedback({ shapes: [createHandleShape(plane, snap.point)] }, plane, snap),
        commit: () => {
          this.context.assertActiveLayerEditable();
          this.store.setState({ target: { plane, position: snap.point } });
        },
      };
    };
  }

  override getDraft(): Draft {
    const { target } = this.state;
    return target ? { shapes: [createHandleShape(target.plane, target.position)] } : EMPTY_DRAFT;
  }

  override deactivate(): void {
    this.store.setState({ target: null });
  }

  addLabel(text: string): void {
    const { context } = this;
    const { target } = this.state;
    if (!target) return;
    const height = toPlaneDistance(context.getViewport(), target.position, INITIAL_SCREEN_HEIGHT);
    const label: Label = {
      elementType: "label",
      ...context.createIdentity(),
      ...target,
      text: parseLabelText(text),
      textHeight: Number(height.toPrecision(1)),
      rotation: 0,
    };
    context.applyEdit("label", (project) => addElements(project, [label]));
    this.deactivate();
  }
}

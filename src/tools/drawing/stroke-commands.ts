import type { Plane, Polyline } from "@/geometry/types";
import { addElements } from "@/model/edits/element-edits";
import type { Stroke } from "@/model/schemas/elements";
import { createStroke } from "@/model/stroke";

import type { ToolContext } from "../tool";

/** Adds a stroke and selects it, so that the option bar can offer the next action for it. */
export function commitStroke(
  context: ToolContext,
  plane: Plane,
  polyline: Polyline,
  overrides: Partial<Stroke> = {},
): void {
  const stroke = { ...createStroke(context.createIdentity(), plane, polyline), ...overrides };
  context.applyEdit("draw", (project) => addElements(project, [stroke]));
  const hasNextAction = stroke.closed || stroke.kind === "freehand";
  context.selectElements(hasNextAction ? [stroke.id] : []);
}

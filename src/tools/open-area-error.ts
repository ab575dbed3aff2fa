import { createBoundarySource } from "@/display-list/line-work";
import { toWorldPoint } from "@/geometry/plane";
import { findOpenEnds } from "@/geometry/regions/find-open-ends";
import type { Point2 } from "@/geometry/types";
import { EditError } from "@/model/edit-error";

import type { ToolContext } from "./tool";

/** Refuses a tap in open space, and marks the ends that most likely leave the gap. */
export function createOpenAreaError(context: ToolContext, point: Point2): EditError {
  const { plane } = context.getViewport();
  const openEnds = findOpenEnds(point, createBoundarySource(context.getDrawingIndex()));
  const markers = openEnds.map((openEnd) => toWorldPoint(plane, openEnd));
  return new EditError("no-closed-area", {}, { markers });
}

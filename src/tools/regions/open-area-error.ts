import { createBoundarySource } from "@/display-list/line-work";
import { toWorldPoint } from "@/geometry/plane";
import type { RegionFailure } from "@/geometry/regions/find-enclosing-region";
import { findOpenEnds } from "@/geometry/regions/find-open-ends";
import type { Point2 } from "@/geometry/types";
import { EditError } from "@/model/edit-error";

import type { ToolContext } from "../tool";

/** Refuses a tap that found no region, and marks the ends that most likely leave the gap. */
export function createOpenAreaError(
  context: ToolContext,
  point: Point2,
  failure: RegionFailure,
): EditError {
  if (failure === "too-complex") return new EditError("area-too-complex");
  const source = createBoundarySource(context.getDrawingIndex());
  const { plane } = context.getViewport();
  const markers = findOpenEnds(point, source).map((openEnd) => toWorldPoint(plane, openEnd));
  return new EditError("no-closed-area", {}, { markers });
}

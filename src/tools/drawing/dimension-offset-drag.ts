import { transformPoint2 } from "@/geometry/matrix2";
import { getPlaneMatrix, getProjectionMatrix } from "@/geometry/plane";
import { getOffsetThroughPoint } from "@/model/dimension";
import { replaceElements } from "@/model/edits/element-edits";
import type { Dimension } from "@/model/schemas/elements";

import { snapLength } from "../point-input";
import type { ToolContext, TouchHandler } from "../tool";

/** Drags a dimension line toward or away from the points that it measures. */
export function dragDimensionOffset(context: ToolContext, dimension: Dimension): TouchHandler {
  const matrix = getProjectionMatrix(getPlaneMatrix(context.getViewport().plane), dimension.plane);
  return (input) => {
    const point = transformPoint2(matrix, input.point);
    const offset = snapLength(context, getOffsetThroughPoint(dimension, point));
    const movedDimension = { ...dimension, offset };
    return {
      draft: {
        shapes: [],
        previewElements: [movedDimension],
        readout: { distance: Math.abs(offset) },
      },
      commit: () =>
        context.applyEdit("dimension-offset", (project) =>
          replaceElements(project, [movedDimension]),
        ),
    };
  };
}

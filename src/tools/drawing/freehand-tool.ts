import { closeFreehandLoop, smoothFreehandPoints } from "@/geometry/freehand/freehand";
import { toWorldPoint } from "@/geometry/plane";
import type { Point2, Point3 } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";

import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";
import { commitStroke } from "./stroke-commands";
import { toPlaneDistance } from "../viewport/viewport";

export class FreehandTool extends Tool {
  constructor(context: ToolContext) {
    super(context, {});
  }

  beginTouch(start: PointerInput): TouchHandler {
    const { plane } = this.context.getViewport();
    const samples: Point2[] = [];
    const ring: Point3[] = [];
    return (input) => {
      const point = toWorldPoint(plane, input.point);
      samples.push(input.point);
      ring.push(point);
      return {
        draft: {
          shapes: [{ kind: "path", rings: [ring], closed: false, tone: "selection" }],
          readout: { point, distance: getDistance(start.point, input.point) },
        },
        commit: () =>
          input.hasMoved ? this.commitSamples(samples) : this.context.selectElements([]),
      };
    };
  }

  private commitSamples(samples: readonly Point2[]): void {
    const { context } = this;
    const viewport = context.getViewport();
    const pixelSize = toPlaneDistance(viewport, samples[0], 1);
    const points = smoothFreehandPoints(samples, pixelSize);
    const loop = closeFreehandLoop(points, pixelSize * context.getSnapTolerance());
    const polyline = { points: loop ?? points, closed: loop !== null };
    const style = context.getOptions().strokeStyle;
    commitStroke(context, viewport.plane, polyline, { ...style, kind: "freehand" });
  }
}

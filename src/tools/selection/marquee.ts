import { toWorldPoint } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { toPoint2 } from "@/geometry/vector2";
import { addScaledVector3, getDistance3 } from "@/geometry/vector3";
import { getElementIds } from "@/model/elements";

import { findEnclosedElements } from "../hit-testing";
import type { PointerInput, ToolContext, TouchHandler } from "../tool";

/** Selects what a dragged rectangle encloses, together with the elements in `keptIds`. */
export function dragMarquee(
  context: ToolContext,
  start: PointerInput,
  keptIds: readonly string[],
): TouchHandler {
  const viewport = context.getViewport();
  const startRay = viewport.getRay(start.screenPoint);
  const depth = getDistance3(startRay.origin, toWorldPoint(viewport.plane, start.point));
  return (input) => {
    const ring = createRectangle(toPoint2(start.screenPoint), toPoint2(input.screenPoint)).map(
      ([x, y]) => {
        const ray = viewport.getRay({ x, y });
        return addScaledVector3(ray.origin, ray.direction, depth);
      },
    );
    return {
      draft: {
        shapes: [
          {
            kind: "path",
            rings: [ring],
            closed: true,
            tone: "selection",
            isFilled: true,
            isDashed: true,
          },
        ],
      },
      commit: () => {
        const enclosedIds = getElementIds(findEnclosedElements(context, start, input));
        context.selectElements(keptIds.concat(enclosedIds), { openInspector: true });
      },
    };
  };
}

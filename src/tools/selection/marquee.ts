import { containsBounds, getBounds, getBoundsCenter, isPointInBounds } from "@/geometry/bounds";
import { getBounds3Corners, isBounds3Empty } from "@/geometry/bounds3";
import { toWorldPoint } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { getScreenDistance, toPoint2 } from "@/geometry/vector2";
import { addScaledVector3, getDistance3 } from "@/geometry/vector3";
import { getElementMesh } from "@/meshes/element-mesh";
import { getElementIds } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";

import { isSelectable } from "../hit-testing";
import type { PointerInput, ToolContext, TouchHandler } from "../tool";
import { getPickingCone } from "../viewport/viewport";

/** Returns the selectable elements that lie wholly inside the rectangle between two touches. */
function findEnclosedElements(
  context: ToolContext,
  start: PointerInput,
  end: PointerInput,
): ResolvedElement[] {
  const viewport = context.getViewport();
  const screenBounds = getBounds([toPoint2(start.screenPoint), toPoint2(end.screenPoint)]);
  const planeBounds = getBounds([start.point, end.point]);
  const [x, y] = getBoundsCenter(screenBounds);
  const radius = getScreenDistance(start.screenPoint, end.screenPoint) / 2;
  const isEnclosedOnScreen = (element: ResolvedElement) => {
    const { bounds } = getElementMesh(element);
    return (
      !isBounds3Empty(bounds) &&
      getBounds3Corners(bounds).every((corner) =>
        isPointInBounds(toPoint2(viewport.toScreenPoint(corner)), screenBounds),
      )
    );
  };
  const elements = viewport.isPerspective
    ? context
        .getMeshIndex()
        .findElements(getPickingCone(viewport, { x, y }, radius))
        .filter(isEnclosedOnScreen)
    : context
        .getDrawingIndex()
        .findDrawings(planeBounds)
        .filter((drawing) => containsBounds(planeBounds, drawing.bounds))
        .map((drawing) => drawing.element);
  return elements.filter((element) => isSelectable(context, element));
}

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

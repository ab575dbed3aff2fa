import { getPlaneMatrix } from "@/geometry/plane";
import { removeRepeatedPoints } from "@/geometry/polygon";
import type { Plane, Polyline } from "@/geometry/types";
import { roundPoint } from "@/geometry/vector2";

import { EditError } from "./edit-error";
import type { ElementIdentity } from "./elements";
import { LAYER_LINE_COLOR } from "./project";
import type { Stroke } from "./schemas/elements";
import type { Element } from "./schemas/project";
import { assertValidContour } from "./validation";

export type StrokeStyle = Pick<Stroke, "width" | "color" | "lineStyle">;

export const DEFAULT_STROKE_STYLE: StrokeStyle = {
  width: 1.5,
  color: LAYER_LINE_COLOR,
  lineStyle: "solid",
};

/** Returns `#RRGGBB`, or `layer` for a stroke that follows the colour of its layer. */
export function getStrokePaint(stroke: StrokeStyle): string {
  return stroke.color === LAYER_LINE_COLOR ? "layer" : stroke.color;
}

export function filterClosedStrokes(elements: readonly Element[]): Stroke[] {
  return elements.filter(
    (element): element is Stroke => element.elementType === "stroke" && element.closed,
  );
}

/** Refuses a closed polyline that crosses itself. */
export function setStrokePolyline(
  stroke: Omit<Stroke, keyof Polyline>,
  polyline: Polyline,
): Stroke {
  const { closed } = polyline;
  const points = removeRepeatedPoints(polyline).map(roundPoint);
  if (points.length < 2) throw new EditError("too-few-points");
  if (closed) assertValidContour(points, getPlaneMatrix(stroke.plane));
  const straightKind = points.length === 2 ? "line" : "polyline";
  return {
    ...stroke,
    kind: stroke.kind === "freehand" ? "freehand" : straightKind,
    points,
    closed,
  };
}

export function createStroke(
  identity: ElementIdentity,
  plane: Plane,
  polyline: Polyline,
  style: StrokeStyle = DEFAULT_STROKE_STYLE,
): Stroke {
  return setStrokePolyline(
    { elementType: "stroke", ...identity, kind: "polyline", plane, ...style },
    polyline,
  );
}

import type { Point2, Segment } from "@/geometry/types";
import {
  addScaledVector,
  getDirection,
  getDotProduct,
  getPerpendicular,
  subtractVectors,
} from "@/geometry/vector2";

import type { Dimension } from "./schemas/elements";

type MeasuredPoints = Pick<Dimension, "start" | "end" | "orientation">;

/** Returns the unit vector along which the dimension measures. */
export function getMeasuredDirection({ start, end, orientation }: MeasuredPoints): Point2 {
  if (orientation === "aligned") return getDirection(start, end);
  return orientation === "horizontal" ? [1, 0] : [0, 1];
}

function getSignedMeasurement(dimension: MeasuredPoints): number {
  const span = subtractVectors(dimension.end, dimension.start);
  return getDotProduct(span, getMeasuredDirection(dimension));
}

export function getMeasuredLength(dimension: MeasuredPoints): number {
  return Math.abs(getSignedMeasurement(dimension));
}

/** Returns the line that carries the ticks and the text. */
export function getDimensionLine(dimension: MeasuredPoints & Pick<Dimension, "offset">): Segment {
  const direction = getMeasuredDirection(dimension);
  const start = addScaledVector(dimension.start, getPerpendicular(direction), dimension.offset);
  return { start, end: addScaledVector(start, direction, getSignedMeasurement(dimension)) };
}

/** Returns the `offset` that makes the dimension line pass through `point`. */
export function getOffsetThroughPoint(dimension: MeasuredPoints, point: Point2): number {
  const normal = getPerpendicular(getMeasuredDirection(dimension));
  return getDotProduct(subtractVectors(point, dimension.start), normal);
}

import type { Point2 } from "./types";
import { getUnitVector, roundPoint } from "./vector2";

/** Returns `segmentCount + 1` points of an axis-aligned elliptical arc, both ends included. */
export function sampleArc(
  center: Point2,
  radii: Point2,
  [startDegrees, endDegrees]: readonly [number, number],
  segmentCount: number,
): Point2[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const unit = getUnitVector(startDegrees + ((endDegrees - startDegrees) * index) / segmentCount);
    return roundPoint([center[0] + unit[0] * radii[0], center[1] + unit[1] * radii[1]]);
  });
}

import { type SegmentEnd, setSegmentLength } from "@/geometry/contour-editing";
import { roundToStep } from "@/geometry/scalar";
import { getSegments } from "@/geometry/segment";
import type { Polyline } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";

/** In metres. A typed length is a multiple of this step, and a sketched one hardly ever is. */
const TYPED_LENGTH_STEP = 1e-4;

/** In metres. It exceeds the rounding of stored coordinates. */
const LENGTH_TOLERANCE = 1e-8;

function getLengths(contour: Polyline): number[] {
  return getSegments(contour).map(({ start, end }) => getDistance(start, end));
}

function isExactLength(length: number): boolean {
  return Math.abs(length - roundToStep(length, TYPED_LENGTH_STEP)) < LENGTH_TOLERANCE;
}

/** Returns the end of a segment whose move changes fewer exact lengths, or else `defaultEnd`. */
export function chooseMovingEnd(
  contour: Polyline,
  segmentIndex: number,
  defaultEnd: SegmentEnd,
): SegmentEnd {
  const lengths = getLengths(contour);
  function countChangedLengths(end: SegmentEnd): number {
    const points = setSegmentLength(
      contour,
      segmentIndex,
      lengths[segmentIndex] + TYPED_LENGTH_STEP,
      end,
    );
    return getLengths({ ...contour, points }).filter(
      (length, index) =>
        isExactLength(lengths[index]) && Math.abs(length - lengths[index]) > LENGTH_TOLERANCE,
    ).length;
  }
  const otherEnd = defaultEnd === "start" ? "end" : "start";
  return countChangedLengths(otherEnd) < countChangedLengths(defaultEnd) ? otherEnd : defaultEnd;
}

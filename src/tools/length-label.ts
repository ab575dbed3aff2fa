import type { ScreenPoint } from "@/geometry/types";
import { getScreenDistance } from "@/geometry/vector2";

import type { LengthShape } from "./draft";
import type { Viewport } from "./viewport/viewport";

// In screen points.
const MIN_SEGMENT_LENGTH = 30;
const HORIZONTAL_OFFSET = 42;
const VERTICAL_OFFSET = 24;
const TOUCH_HALF_WIDTH = 33;
const TOUCH_HALF_HEIGHT = 18;
const TOOLBAR_CLEARANCE = 90;

/** How far above or below its segment a pill takes a touch. */
export const LENGTH_LABEL_REACH = VERTICAL_OFFSET + TOUCH_HALF_HEIGHT;

/** The pill lies to the right of the segment's direction if it fits. A short segment has none. */
export function getLengthLabelCenter(shape: LengthShape, viewport: Viewport): ScreenPoint | null {
  const [start, end] = viewport.toScreenSegment(shape.start, shape.end) ?? [];
  if (!start || !end) return null;
  const length = getScreenDistance(start, end);
  if (length < MIN_SEGMENT_LENGTH) return null;
  const getCenter = (side: number) => ({
    x: (start.x + end.x) / 2 - side * ((end.y - start.y) / length) * HORIZONTAL_OFFSET,
    y: (start.y + end.y) / 2 + side * ((end.x - start.x) / length) * VERTICAL_OFFSET,
  });
  const isInView = ({ x }: ScreenPoint) =>
    x >= TOOLBAR_CLEARANCE && x <= viewport.size.width - TOUCH_HALF_WIDTH;
  return getCenter(!isInView(getCenter(1)) && isInView(getCenter(-1)) ? -1 : 1);
}

export function isOnLengthLabel(
  point: ScreenPoint,
  shape: LengthShape,
  viewport: Viewport,
): boolean {
  const center = getLengthLabelCenter(shape, viewport);
  return (
    center !== null &&
    Math.abs(point.x - center.x) <= TOUCH_HALF_WIDTH &&
    Math.abs(point.y - center.y) <= TOUCH_HALF_HEIGHT
  );
}

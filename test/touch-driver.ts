import type { Point2, ScreenPoint } from "@/geometry/types";
import type { TouchRouter } from "@/tools/touch-router";

export const CANVAS_SIZE = { width: 390, height: 844 };

const DRAG_STEP_COUNT = 4;

type TouchReceiver = Pick<
  TouchRouter,
  "handleTouchesDown" | "handleTouchesMove" | "handleTouchesUp"
>;

function toTouches(points: readonly ScreenPoint[]) {
  return points.map((point, id) => ({ ...point, id }));
}

/** Sends raw touches to `receiver`. `toScreenPoint` locates a point of the working plane. */
export function createTouchDriver(
  receiver: TouchReceiver,
  toScreenPoint: (point: Point2) => ScreenPoint,
) {
  function moveFingers(starts: readonly ScreenPoint[], ends: readonly ScreenPoint[]) {
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const points = starts.map(({ x, y }, index) => ({
        x: x + (ends[index].x - x) * fraction,
        y: y + (ends[index].y - y) * fraction,
      }));
      receiver.handleTouchesMove(toTouches(points));
    }
  }

  /** Moves one finger through `points` and leaves it down. */
  function holdAlong(...points: ScreenPoint[]) {
    receiver.handleTouchesDown(toTouches(points.slice(0, 1)));
    points.slice(1).forEach((point, index) => moveFingers([points[index]], [point]));
  }

  function dragScreen(...points: ScreenPoint[]) {
    holdAlong(...points);
    receiver.handleTouchesUp(toTouches(points.slice(-1)));
  }

  return {
    dragScreen,
    dragPlane: (...points: Point2[]) => dragScreen(...points.map(toScreenPoint)),
    holdPlane: (...points: Point2[]) => holdAlong(...points.map(toScreenPoint)),
    tapPlane: (...points: Point2[]) => points.forEach((point) => dragScreen(toScreenPoint(point))),

    /** The first finger draws a little before the second lands, as real fingers do. */
    pinchScreen(starts: readonly ScreenPoint[], ends: readonly ScreenPoint[]) {
      holdAlong({ x: starts[0].x - 30, y: starts[0].y - 30 }, starts[0]);
      receiver.handleTouchesDown(toTouches(starts).slice(1));
      moveFingers(starts, ends);
      receiver.handleTouchesUp(toTouches(ends));
    },

    tapWithFingers(fingerCount: number) {
      const touches = toTouches(
        Array.from({ length: fingerCount }, (_, index) => ({ x: 150 + 50 * index, y: 400 })),
      );
      for (const touch of touches) receiver.handleTouchesDown([touch]);
      for (const touch of touches) receiver.handleTouchesUp([touch]);
    },
  };
}

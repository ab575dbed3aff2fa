import { sampleArc } from "@/geometry/arc-sampling";
import {
  createCenteredInterval,
  divideInterval,
  insetInterval,
  type Interval,
} from "@/geometry/interval";
import { removeRepeatedPoints } from "@/geometry/polygon";
import { createRectangle, sampleEllipse } from "@/geometry/shapes";
import type { Contour, Polyline } from "@/geometry/types";

export const OPENING_SHAPES = ["rectangular", "arched", "round"] as const;

export type OpeningShape = (typeof OPENING_SHAPES)[number];

/** Plan symbols have x from 0 to `width`, and y from the front face at 0 to `wallThickness`. */
export interface OpeningFootprint {
  readonly width: number;
  readonly wallThickness: number;
}

/** An architrave reaches this far beyond the opening, so skirting stops there. */
export const ARCHITRAVE_MARGIN = 0.05;
const FRAME_WIDTH = 0.035;
const WINDOW_FRAME_DEPTH = 0.07;
const SILL_PROJECTION = 0.03;
const TARGET_SASH_WIDTH = 0.65;
const ARCH_SEGMENT_COUNT = 24;

/**
 * Returns a counter-clockwise contour from (0, 0) to (`width`, `height`). An arch is a semicircle,
 * or half an ellipse where `height` is less than half of `width`.
 */
export function createOpeningContour(shape: OpeningShape, width: number, height: number): Contour {
  const radius = width / 2;
  switch (shape) {
    case "rectangular":
      return createRectangle([0, 0], [width, height]);
    case "round":
      return sampleEllipse({
        center: [radius, height / 2],
        firstAxis: [radius, 0],
        secondAxis: [0, height / 2],
      });
    case "arched": {
      const rise = Math.min(radius, height);
      const arch = sampleArc([radius, height - rise], [radius, rise], [0, 180], ARCH_SEGMENT_COUNT);
      return removeRepeatedPoints({ points: [[0, 0], [width, 0], ...arch], closed: true });
    }
  }
}

/** Returns the visible width of the frame and mullions, which is less in a very narrow opening. */
export function getFrameWidth(openingWidth: number): number {
  return Math.min(FRAME_WIDTH, openingWidth / 6);
}

/** Returns the parts of a window in the coordinates of its plan symbol. */
export function getWindowLayout({ width, wallThickness }: OpeningFootprint) {
  const frameWidth = getFrameWidth(width);
  const frameY = createCenteredInterval(
    Math.min(WINDOW_FRAME_DEPTH, wallThickness),
    wallThickness / 2,
  );
  const sashes = divideInterval(
    insetInterval([0, width], frameWidth),
    TARGET_SASH_WIDTH,
    frameWidth,
  );
  const mullions = sashes.slice(1).map(([start]): Interval => [start - frameWidth, start]);
  const sillX = insetInterval([0, width], -SILL_PROJECTION);
  const sill: Contour = [
    [0, frameY[0]],
    [0, 0],
    [sillX[0], 0],
    [sillX[0], -SILL_PROJECTION],
    [sillX[1], -SILL_PROJECTION],
    [sillX[1], 0],
    [width, 0],
    [width, frameY[0]],
  ];
  return { frameWidth, frameY, sashes, mullions, sill };
}

export function createOutline(x: Interval, y: Interval): Polyline {
  return { points: createRectangle([x[0], y[0]], [x[1], y[1]]), closed: true };
}

function createLine(x: Interval, y: number): Polyline {
  return { points: x.map((end) => [end, y]), closed: false };
}

export function createJambs(width: number, y: Interval): Polyline[] {
  const frameWidth = getFrameWidth(width);
  return [createOutline([0, frameWidth], y), createOutline([width - frameWidth, width], y)];
}

/** Returns the sill on the front face, the line of the back face, the frame and the glass. */
export function getWindowSymbol(footprint: OpeningFootprint): Polyline[] {
  const { width, wallThickness } = footprint;
  const { frameY, sashes, mullions, sill } = getWindowLayout(footprint);
  return [
    { points: sill.slice(1, -1), closed: false },
    createLine([0, width], wallThickness),
    ...createJambs(width, frameY),
    ...mullions.map((mullion) => createOutline(mullion, frameY)),
    ...sashes.flatMap((sash) => [...frameY, wallThickness / 2].map((y) => createLine(sash, y))),
  ];
}

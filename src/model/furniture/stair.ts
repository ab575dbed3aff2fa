import { divideInterval, insetInterval, type Interval } from "@/geometry/interval";
import type { Contour } from "@/geometry/types";

import { createBox, createMark, createSidePanel } from "./primitives";
import type { Extents, FurnitureDefinition, Part } from "./types";

const TARGET_RISE = 0.18;
const TREAD_THICKNESS = 0.035;
const RISER_THICKNESS = 0.018;
const STRINGER_THICKNESS = 0.04;
const NOSING_DEPTH = 0.02;

/** Rises toward the back. The last tread is level with the upper floor, at `height`. */
function createStairParts({ x, left, right, front, back, depth, height }: Extents): Part[] {
  const rises = divideInterval([0, height], TARGET_RISE);
  const rise = height / rises.length;
  const going = depth / rises.length;
  const nosing = Math.min(NOSING_DEPTH, going / 4);
  const riserThickness = Math.min(RISER_THICKNESS, going / 4);
  const treadX = insetInterval(x, STRINGER_THICKNESS);
  const steps = rises.flatMap(([bottom, top], index) => {
    const start = front + index * going;
    const riserY: Interval = [start + nosing, start + nosing + riserThickness];
    const treadY: Interval = [start, Math.min(back, riserY[1] + going)];
    return [
      createBox("paint-white", [treadX, riserY, [bottom, top - TREAD_THICKNESS]]),
      createBox("main", [treadX, treadY, [top - TREAD_THICKNESS, top]]),
    ];
  });
  const stringer: Contour = [
    [front, 0],
    [front + going * 0.7, 0],
    [back, height - rise * 0.7],
    [back, height],
    [back - going, height],
    [front, rise],
  ];
  return [
    ...steps,
    createSidePanel("paint-white", [left, treadX[0]], stringer),
    createSidePanel("paint-white", [treadX[1], right], stringer),
  ];
}

export const STAIR: FurnitureDefinition = {
  defaultSize: { width: 0.9, depth: 3.75, height: 2.7 },
  minSize: { width: 0.5, depth: 0.5, height: 0.3 },
  defaultElevation: 0,
  defaultMaterialId: "oak",
  isWallAligned: false,
  createParts: createStairParts,
  createPlanMarks: ({ front, back }) => {
    const tip = back - 0.06;
    return [
      createMark([0, front + 0.1], [0, tip]),
      createMark([-0.08, tip - 0.15], [0, tip], [0.08, tip - 0.15]),
    ];
  },
};

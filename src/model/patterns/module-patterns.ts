// Patterns of tiles, bricks and planks. Each takes the length and width of one module, in metres,
// and draws every joint once.

import type { HatchPattern } from "@/geometry/hatch/types";
import { getSegments } from "@/geometry/segment";
import type { Point2 } from "@/geometry/types";

export function createStackBond([length, width]: Point2): HatchPattern {
  return {
    lineFamilies: [
      { angleDegrees: 0, spacing: width },
      { angleDegrees: 90, spacing: length },
    ],
  };
}

/** `courseOffsets` shifts each successive course by a fraction of the module's length. */
export function createRunningBond(
  [length, width]: Point2,
  courseOffsets: readonly number[],
): HatchPattern {
  return {
    lineFamilies: [{ angleDegrees: 0, spacing: width }],
    motif: {
      cellSize: [length, width * courseOffsets.length],
      segments: courseOffsets.map((offset, courseIndex) => ({
        start: [offset * length, courseIndex * width],
        end: [offset * length, (courseIndex + 1) * width],
      })),
    },
  };
}

/** The length is measured between opposite corners, and the width between opposite sides. */
export function createHexagons([length, width]: Point2): HatchPattern {
  const x = length / 4;
  const y = width / 2;
  const createUpperSides = (left: number, middle: number) =>
    getSegments({
      points: [
        [left, middle],
        [left + x, middle + y],
        [left + 3 * x, middle + y],
        [left + length, middle],
      ],
      closed: false,
    });
  return {
    motif: {
      cellSize: [6 * x, width],
      segments: createUpperSides(0, 0).concat(createUpperSides(3 * x, y)),
    },
  };
}

/** Planks lie at 45°. Each joint runs along the side of one plank and the end of the next. */
export function createHerringbone([length, width]: Point2): HatchPattern {
  const lengthRun = length * Math.SQRT1_2;
  const widthRun = width * Math.SQRT1_2;
  const jointRun = lengthRun + widthRun;
  return {
    motif: {
      cellSize: [2 * lengthRun, 2 * widthRun],
      segments: [
        { start: [0, 0], end: [-jointRun, jointRun] },
        { start: [-widthRun, widthRun], end: [lengthRun, widthRun + jointRun] },
      ],
    },
  };
}

/** Planks lie at 45°, and their mitred ends meet on straight lines. */
export function createChevron([length, width]: Point2): HatchPattern {
  const run = length * Math.SQRT1_2;
  return {
    lineFamilies: [{ angleDegrees: 90, spacing: run }],
    motif: {
      cellSize: [2 * run, width * Math.SQRT2],
      segments: [
        { start: [0, 0], end: [run, run] },
        { start: [run, run], end: [2 * run, 0] },
      ],
    },
  };
}

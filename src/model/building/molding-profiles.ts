import { sampleArc } from "@/geometry/arc-sampling";
import { removeRepeatedPoints } from "@/geometry/polygon";
import type { Contour, Point2 } from "@/geometry/types";
import { roundPoint, scaleVector } from "@/geometry/vector2";

interface MoldingProfile {
  /** In metres: x out from the wall, and y up from the lowest point. */
  readonly contour: Contour;
  /** The height of the lowest point above the floor, or `ceiling` when the top touches that. */
  readonly defaultLevel: number | "ceiling";
}

/** Below `SMOOTH_TURN_DEGREES`, so that arcs are shaded as curves. */
const ARC_STEP_DEGREES = 15;

function createArc(center: Point2, radius: number, startDegrees: number, endDegrees: number) {
  const segmentCount = Math.abs(endDegrees - startDegrees) / ARC_STEP_DEGREES;
  return sampleArc(center, [radius, radius], [startDegrees, endDegrees], segmentCount);
}

function createContour(...millimeterPoints: Point2[]): Contour {
  const points = millimeterPoints.map((point) => roundPoint(scaleVector(point, 0.001)));
  return removeRepeatedPoints({ points, closed: true });
}

/** In display order. */
export const MOLDING_PROFILES = {
  skirting: {
    contour: createContour(
      [0, 0],
      [20, 0],
      [20, 94],
      [17, 94],
      ...createArc([12, 102], 5, 0, 90),
      ...createArc([12, 114], 7, 270, 180),
      [5, 120],
      [0, 120],
    ),
    defaultLevel: 0,
  },
  "dado-rail": {
    contour: createContour(
      [0, 0],
      [6, 0],
      ...createArc([18, 10], 12, 180, 90),
      [18, 27],
      ...createArc([15, 38], 11, -60, 90),
      [9, 49],
      [9, 60],
      [0, 60],
    ),
    defaultLevel: 0.9,
  },
  "cove-cornice": {
    contour: createContour(
      [0, 0],
      [10, 0],
      ...createArc([90, 10], 80, 180, 90),
      [100, 90],
      [100, 100],
      [0, 100],
    ),
    defaultLevel: "ceiling",
  },
  "ogee-cornice": {
    contour: createContour(
      [0, 0],
      [10, 0],
      [10, 16],
      ...createArc([18, 62], 46, -90, 0),
      ...createArc([110, 62], 46, 180, 90),
      [110, 116],
      [120, 116],
      [120, 130],
      [0, 130],
    ),
    defaultLevel: "ceiling",
  },
  "stepped-cornice": {
    contour: createContour(
      [0, 0],
      [20, 0],
      [20, 35],
      [50, 35],
      [50, 65],
      [90, 65],
      [90, 90],
      [0, 90],
    ),
    defaultLevel: "ceiling",
  },
} satisfies Record<string, MoldingProfile>;

export type MoldingProfileId = keyof typeof MOLDING_PROFILES;

export const MOLDING_PROFILE_IDS = Object.keys(MOLDING_PROFILES) as MoldingProfileId[];

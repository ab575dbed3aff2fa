import fc from "fast-check";

import { resamplePoints } from "@/geometry/polyline-sampling";
import type { Point2, Polyline } from "@/geometry/types";
import { addVectors, scaleVector } from "@/geometry/vector2";

const STEP_COUNT = 120;

/**
 * Generates `shape`, a few metres across, as a finger draws it: with rounded corners, a wobble of up
 * to 8 cm and, when it is closed, any starting point.
 */
export function createFingerStrokeArbitrary({ points, closed }: Polyline): fc.Arbitrary<Polyline> {
  const samples = closed
    ? resamplePoints([...points, points[0]], STEP_COUNT).slice(1)
    : resamplePoints(points, STEP_COUNT);
  const count = samples.length;
  return fc
    .record({
      startIndex: fc.nat(closed ? count - 1 : 0),
      roundingReach: fc.integer({ min: 0, max: 4 }),
      waveCount: fc.integer({ min: 3, max: 6 }),
      phase: fc.nat(100),
      isReversed: fc.boolean(),
    })
    .map(({ startIndex, roundingReach, waveCount, phase, isReversed }) => {
      const strokePoints = samples.map((_, index) => {
        const reach = closed ? roundingReach : Math.min(roundingReach, index, count - 1 - index);
        const neighbors = Array.from(
          { length: 2 * reach + 1 },
          (_, step) => samples[(startIndex + index + step - reach + count) % count],
        );
        const angle = (2 * Math.PI * waveCount * index) / count;
        const wobble: Point2 = [
          0.04 * Math.sin(angle + phase) + 0.02 * Math.sin(3 * angle),
          0.04 * Math.sin(angle + 2 * phase) + 0.02 * Math.cos(2 * angle),
        ];
        return addVectors(scaleVector(neighbors.reduce(addVectors), 1 / neighbors.length), wobble);
      });
      return { points: isReversed ? strokePoints.reverse() : strokePoints, closed };
    });
}

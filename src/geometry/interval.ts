import { clampNumber } from "./scalar";
import { POINT_TOLERANCE } from "./tolerances";

export type Interval = readonly [min: number, max: number];

/** Bounds the number of repeated parts, however long the interval is. */
const MAX_DIVISION_COUNT = 48;

export function createCenteredInterval(length: number, center = 0): Interval {
  return [center - length / 2, center + length / 2];
}

export function getIntervalLength([min, max]: Interval): number {
  return max - min;
}

export function getIntervalCenter([min, max]: Interval): number {
  return (min + max) / 2;
}

export function insetInterval([min, max]: Interval, margin: number): Interval {
  return [min + margin, max - margin];
}

/** Returns equal parts of about `targetLength`, with `gap` between neighbours. */
export function divideInterval([min, max]: Interval, targetLength: number, gap = 0): Interval[] {
  const count = clampNumber(Math.round((max - min) / targetLength), 1, MAX_DIVISION_COUNT);
  const step = (max - min + gap) / count;
  return Array.from({ length: count }, (_, index) => [
    min + index * step,
    min + (index + 1) * step - gap,
  ]);
}

/** Returns the rest of `minuend` in ascending order. `subtrahends` may overlap, in any order. */
export function subtractIntervals(minuend: Interval, subtrahends: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  let start = minuend[0];
  for (const [min, max] of [...subtrahends].sort((a, b) => a[0] - b[0])) {
    remainders.push([start, Math.min(min, minuend[1])]);
    start = Math.max(start, max);
  }
  remainders.push([start, minuend[1]]);
  return remainders.filter((remainder) => getIntervalLength(remainder) > POINT_TOLERANCE);
}

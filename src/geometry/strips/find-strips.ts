import { getIntervalLength, type Interval, subtractIntervals } from "../interval";
import { GAP_TOLERANCE } from "../tolerances";
import type { Point2, Segment } from "../types";
import {
  addScaledVector,
  getAngle,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  getPerpendicular,
  getUnitVector,
  scaleVector,
} from "../vector2";

/** The centre line of the band between two parallel lines. */
export interface Strip extends Segment {
  readonly thickness: number;
}

/** Collinear segments, in the coordinates of their direction. */
interface Line {
  readonly offset: number;
  readonly intervals: Interval[];
  /** The parts that are a side of a strip already. */
  readonly usedIntervals: Interval[];
}

const PARALLEL_TOLERANCE_DEGREES = 0.1;

/** In metres. */
const MIN_STRIP_LENGTH = 0.02;

const WHOLE_LINE: Interval = [-Infinity, Infinity];

/** Returns groups in ascending order, each within `tolerance` of its first value. */
function groupByValue<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  tolerance: number,
) {
  const entries = items.map((item) => ({ item, value: getValue(item) }));
  const groups: { value: number; items: Item[] }[] = [];
  for (const { item, value } of entries.sort((a, b) => a.value - b.value)) {
    const group = groups[groups.length - 1];
    if (group && value - group.value <= tolerance) group.items.push(item);
    else groups.push({ value, items: [item] });
  }
  return groups;
}

/** The range starts just below 0°, so that nearly level lines are not split between its ends. */
function getLineAngle({ start, end }: Segment): number {
  const margin = PARALLEL_TOLERANCE_DEGREES / 2;
  return ((getAngle(getDirection(start, end)) + 360 + margin) % 180) - margin;
}

function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

function createLines(segments: readonly Segment[], direction: Point2): Line[] {
  const getOffset = ({ start, end }: Segment) =>
    getCrossProduct(direction, getMidpoint(start, end));
  return groupByValue(segments, getOffset, GAP_TOLERANCE).map(({ value, items }) => ({
    offset: value,
    intervals: items.map(({ start, end }): Interval => {
      const distances = [getDotProduct(direction, start), getDotProduct(direction, end)];
      return [Math.min(...distances), Math.max(...distances)];
    }),
    usedIntervals: [],
  }));
}

/** Returns the intervals over which both lines are drawn and unused. */
function findSharedIntervals(lines: readonly Line[]): Interval[] {
  const excludedIntervals = lines.flatMap((line) =>
    subtractIntervals(WHOLE_LINE, line.intervals).concat(line.usedIntervals),
  );
  return subtractIntervals(WHOLE_LINE, excludedIntervals).filter(
    (interval) => getIntervalLength(interval) >= MIN_STRIP_LENGTH,
  );
}

/** The most slender pair comes first, so a wall takes its faces before the alcove beside it. */
function findLinePairs(lines: readonly Line[], [minThickness, maxThickness]: Interval) {
  const pairs = [];
  for (let first = 0; first < lines.length; first++) {
    for (let second = first + 1; second < lines.length; second++) {
      const thickness = lines[second].offset - lines[first].offset;
      if (thickness > maxThickness) break;
      if (thickness < minThickness) continue;
      const sides = [lines[first], lines[second]];
      const length = findSharedIntervals(sides).reduce(
        (sum, interval) => sum + getIntervalLength(interval),
        0,
      );
      if (length > 0) pairs.push({ sides, thickness, slenderness: length / thickness });
    }
  }
  return pairs.sort((a, b) => b.slenderness - a.slenderness);
}

function findParallelStrips(segments: readonly Segment[], thicknessRange: Interval): Strip[] {
  const longest = segments.reduce((a, b) => (getSegmentLength(b) > getSegmentLength(a) ? b : a));
  const direction = getUnitVector(getLineAngle(longest));
  const pairs = findLinePairs(createLines(segments, direction), thicknessRange);
  return pairs.flatMap(({ sides, thickness }) => {
    const origin = scaleVector(getPerpendicular(direction), sides[0].offset + thickness / 2);
    return findSharedIntervals(sides).map((interval) => {
      for (const side of sides) side.usedIntervals.push(interval);
      const [start, end] = interval.map((distance) => addScaledVector(origin, direction, distance));
      return { start, end, thickness };
    });
  });
}

/**
 * Pairs parallel segments whose distance is in `thicknessRange`. No part of a segment is a side of
 * two strips, and parallel strips run in the same direction.
 */
export function findStrips(segments: readonly Segment[], thicknessRange: Interval): Strip[] {
  const sides = segments.filter((segment) => getSegmentLength(segment) >= MIN_STRIP_LENGTH);
  return groupByValue(sides, getLineAngle, PARALLEL_TOLERANCE_DEGREES).flatMap(({ items }) =>
    findParallelStrips(items, thicknessRange),
  );
}

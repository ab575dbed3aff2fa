import { type Interval, subtractIntervals } from "@/geometry/interval";
import { removeRepeatedPoints } from "@/geometry/polygon";
import { getArcLengths } from "@/geometry/polyline-sampling";
import { toRadians } from "@/geometry/scalar";
import { getSegments } from "@/geometry/segment";
import { getCornerFlags } from "@/geometry/shapes";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Polyline } from "@/geometry/types";
import {
  addScaledVector,
  getAngle,
  getAngleBetween,
  getDirection,
  getDotProduct,
  getPerpendicular,
  getUnitVector,
  scaleVector,
} from "@/geometry/vector2";

/** A position on the path at which the profile is placed. */
export interface SweepSection {
  readonly point: Point2;
  /** The plan offset for one unit of the profile's x. It is longer than 1 at a mitre. */
  readonly offset: Point2;
  /** Along the path, in metres. */
  readonly distance: number;
  readonly isSharp: boolean;
}

/** An uninterrupted length of molding. When it is closed, the last section repeats the first. */
export interface SweepRun {
  readonly sections: readonly SweepSection[];
  readonly closed: boolean;
}

/** A straight part of the path, between two distances along it. */
interface Span {
  readonly start: Point2;
  readonly direction: Point2;
  readonly interval: Interval;
  readonly startsAtCorner: boolean;
}

/** The turns, in degrees to the left, beyond which one mitre would be a long spike. */
const MIN_MITER_TURN = -150;
const MAX_MITER_TURN = 175;

function getSpans(path: Polyline, gaps: readonly Interval[]): { spans: Span[]; length: number } {
  const segments = getSegments(path);
  const distances = getArcLengths([path.points[0], ...segments.map(({ end }) => end)]);
  const length = distances[segments.length];
  const cornerFlags = getCornerFlags(path);
  const shifts = path.closed ? [-length, 0, length] : [0];
  const wrappedGaps = shifts.flatMap((shift) =>
    gaps.map(([min, max]): Interval => [min + shift, max + shift]),
  );
  const spans = segments.flatMap(({ start, end }, index) => {
    const direction = getDirection(start, end);
    return subtractIntervals([distances[index], distances[index + 1]], wrappedGaps).map(
      (interval) => ({
        start: addScaledVector(start, direction, interval[0] - distances[index]),
        direction,
        interval,
        startsAtCorner: cornerFlags[index],
      }),
    );
  });
  return { spans, length };
}

function createEndSection({ start, direction, interval }: Span, distance: number): SweepSection {
  const point = addScaledVector(start, direction, distance - interval[0]);
  return { point, offset: getPerpendicular(direction), distance, isSharp: true };
}

/** Returns one mitre, or two that square off a very sharp corner. */
function createJointSections(previous: Span, next: Span): SweepSection[] {
  const turn = getAngleBetween(previous.direction, next.direction);
  const fractions = turn < MIN_MITER_TURN || turn > MAX_MITER_TURN ? [0.25, 0.75] : [0.5];
  const scale = 1 / Math.cos(toRadians(turn * fractions[0]));
  return fractions.map((fraction) => ({
    point: next.start,
    offset: scaleVector(getUnitVector(getAngle(previous.direction) + 90 + turn * fraction), scale),
    distance: next.interval[0],
    isSharp: next.startsAtCorner && Math.abs(turn) > POINT_TOLERANCE,
  }));
}

/** True when the mitre at `joint` would pass through the square end at the other end of `span`. */
function isShorterThanMiter(span: Span, joint: SweepSection, signedProjection: number): boolean {
  const setback = getDotProduct(joint.offset, span.direction) * signedProjection;
  return span.interval[1] - span.interval[0] < setback + POINT_TOLERANCE;
}

/** An end span that is too short for its mitre is left out, and the run ends at that corner. */
function createOpenRun(spans: readonly Span[], projection: number): SweepRun {
  const first = spans[0];
  const last = spans[spans.length - 1];
  const joints = spans.slice(1).flatMap((span, index) => createJointSections(spans[index], span));
  if (joints.length > 0 && isShorterThanMiter(first, joints[0], -projection)) {
    return createOpenRun(spans.slice(1), projection);
  }
  if (joints.length > 0 && isShorterThanMiter(last, joints[joints.length - 1], projection)) {
    return createOpenRun(spans.slice(0, -1), projection);
  }
  const sections = [
    createEndSection(first, first.interval[0]),
    ...joints,
    createEndSection(last, last.interval[1]),
  ];
  return { sections, closed: false };
}

function createClosedRun(spans: readonly Span[], length: number): SweepRun {
  const joints = spans.flatMap((span, index) =>
    createJointSections(spans[(index + spans.length - 1) % spans.length], span),
  );
  return { sections: [...joints, { ...joints[0], distance: length }], closed: true };
}

function isContinuedBy(group: readonly Span[], span: Span): boolean {
  return span.interval[0] - group[group.length - 1].interval[1] < POINT_TOLERANCE;
}

/** Splits `path` at `gaps`. `projection` is the largest x of the profile. */
export function getSweepRuns(
  path: Polyline,
  gaps: readonly Interval[],
  projection: number,
): SweepRun[] {
  const points = removeRepeatedPoints(path);
  if (points.length < 2) return [];
  const closed = path.closed && points.length > 2;
  const { spans, length } = getSpans({ points, closed }, gaps);

  const groups: Span[][] = [];
  for (const span of spans) {
    const group = groups.at(-1);
    if (group && isContinuedBy(group, span)) group.push(span);
    else groups.push([span]);
  }

  const lastGroup = groups.at(-1);
  if (closed && lastGroup) {
    const wrappedSpans = groups[0].map((span): Span => ({
      ...span,
      interval: [span.interval[0] + length, span.interval[1] + length],
    }));
    if (isContinuedBy(lastGroup, wrappedSpans[0])) {
      if (groups.length === 1) return [createClosedRun(spans, length)];
      groups[0] = [...lastGroup, ...wrappedSpans];
      groups.pop();
    }
  }
  return groups.map((group) => createOpenRun(group, projection));
}

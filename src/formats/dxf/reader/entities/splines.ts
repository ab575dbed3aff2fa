import { clampNumber } from "@/geometry/scalar";
import { VERTEX_IS_CORNER } from "@/model/parsed-drawing";

import type { PathBuffer } from "../path-buffer";
import type { RecordReader } from "../record-reader";
import { evaluateNurbs, interpolateFitPoints, isNurbsValid, type Nurbs } from "./nurbs";
import { STRAIGHT_SEGMENT_FLAGS } from "./shapes";

const SPLINE_IS_CLOSED = 1;

/** A spline with few spans gets more segments in each. */
const TARGET_SEGMENT_COUNT = 128;
const MIN_SEGMENTS_PER_SPAN = 6;
const MAX_SEGMENTS_PER_SPAN = 24;

/** About 10,000 control points. Sampling cannot pause inside one spline. */
const MAX_GROUP_COUNT = 50_000;

/** Returns false, and adds nothing, when the record defines no curve or is too large. */
export function addSpline(paths: PathBuffer, record: RecordReader): boolean {
  if (record.sequenceLength / 2 > MAX_GROUP_COUNT) return false;
  const curve = readControlPointCurve(record) ?? readFitPointCurve(record);
  if (curve) addCurveSamples(paths, curve);
  return curve !== null;
}

function readControlPointCurve(record: RecordReader): Nurbs | null {
  const controlPoints = record.getPoints(10);
  const weights = record.getNumbers(41);
  const curve = {
    degree: record.getNumber(71, 3),
    knots: record.getNumbers(40),
    controlPoints,
    weights: controlPoints.map((_, index) => (weights[index] > 0 ? weights[index] : 1)),
  };
  return isNurbsValid(curve) ? curve : null;
}

function readFitPointCurve(record: RecordReader): Nurbs | null {
  return interpolateFitPoints({
    points: record.getPoints(11),
    isClosed: (record.getNumber(70, 0) & SPLINE_IS_CLOSED) !== 0,
    startTangent: record.getPoint(12),
    endTangent: record.getPoint(13),
  });
}

function addCurveSamples(paths: PathBuffer, curve: Nurbs): void {
  const { degree, knots, controlPoints } = curve;
  const spanIndices: number[] = [];
  for (let index = degree; index < controlPoints.length; index++) {
    if (knots[index] < knots[index + 1]) spanIndices.push(index);
  }
  const targetCount = Math.ceil(TARGET_SEGMENT_COUNT / spanIndices.length);
  const segmentCount =
    degree === 1 ? 1 : clampNumber(targetCount, MIN_SEGMENTS_PER_SPAN, MAX_SEGMENTS_PER_SPAN);
  const cornerFlags = degree === 1 ? STRAIGHT_SEGMENT_FLAGS : VERTEX_IS_CORNER;

  const addSample = (spanIndex: number, fraction: number, flags: number) => {
    const parameter = knots[spanIndex] * (1 - fraction) + knots[spanIndex + 1] * fraction;
    const point = evaluateNurbs(curve, spanIndex, parameter);
    paths.addVertex(point[0], point[1], point[2], flags);
  };
  for (const spanIndex of spanIndices) {
    // The curve passes through a control point where a knot repeats `degree` times.
    const isCorner =
      spanIndex === spanIndices[0] || knots[spanIndex - degree + 1] === knots[spanIndex];
    addSample(spanIndex, 0, isCorner ? cornerFlags : 0);
    for (let step = 1; step < segmentCount; step++) addSample(spanIndex, step / segmentCount, 0);
  }
  addSample(spanIndices[spanIndices.length - 1], 1, VERTEX_IS_CORNER);
}

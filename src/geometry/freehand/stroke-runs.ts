import type { Circle } from "../circle";
import { resamplePoints } from "../polyline-sampling";
import { getDistanceToSegment, getSegments } from "../segment";
import type { Point2, Polyline } from "../types";
import { getAngleBetween, getMeanPoint, subtractVectors } from "../vector2";
import { createRunFitter } from "./run-fitter";

/** A part of a stroke. It shares its end samples with its neighbours. */
interface StrokeRun {
  readonly samples: readonly Point2[];
  /** Null for one or more straight sides. */
  readonly circle: Circle | null;
}

/** A run ends only at every second sample, which quarters the search. */
const BREAK_STEP = 2;

/** As a fraction of the stroke's size. A flatter arc is wobble, or a corner that the finger cut. */
const MIN_ARC_RISE = 0.06;

// What a run has to save in mean squared error, as fractions of the stroke's squared size.
const LINE_COST = 1.6e-5;
const ARC_COST = 2.8e-5;

/** A straight run of up to this fraction of an arc's length can be a part of that arc. */
const MAX_ARC_TAIL = 0.45;

/** The root mean square error of a merged arc, as a fraction of its radius. */
const MAX_ARC_WOBBLE = 0.02;

/** The standard deviation of the turns between an arc's steps, as a fraction of their mean. */
const MAX_TURN_VARIATION = 0.6;

/** The turns are measured at means of several samples, which smooths the finger's tremor. */
const TURN_POINT_COUNT = 11;
const SAMPLES_PER_TURN_POINT = 4;

/** This fraction of an arc at each end bends into a corner, and its turns are not measured. */
const CORNER_FRACTION = 0.04;

/** Divides `samples` into the lines and arcs with the least sum of errors and costs. */
function findCheapestRuns(samples: readonly Point2[], size: number): StrokeRun[] {
  const fitRun = createRunFitter(samples);
  const costScale = samples.length * size * size;
  const solutions = [{ cost: 0, first: 0, circle: null as Circle | null }];
  for (let last = BREAK_STEP; last < samples.length; last += BREAK_STEP) {
    let best = { ...solutions[0], cost: Infinity };
    for (let first = 0; first < last; first += BREAK_STEP) {
      const fit = fitRun(first, last);
      const earlierCost = solutions[first / BREAK_STEP].cost;
      const lineCost = earlierCost + fit.lineError + LINE_COST * costScale;
      if (lineCost < best.cost) best = { cost: lineCost, first, circle: null };
      const arcCost = earlierCost + fit.circleError + ARC_COST * costScale;
      if (arcCost < best.cost) {
        const chord = { start: samples[first], end: samples[last] };
        const rise = getDistanceToSegment(samples[(first + last) / 2], chord);
        if (rise >= MIN_ARC_RISE * size) best = { cost: arcCost, first, circle: fit.circle };
      }
    }
    solutions.push(best);
  }

  const runs: StrokeRun[] = [];
  for (let last = samples.length - 1; last > 0;) {
    const { first, circle } = solutions[last / BREAK_STEP];
    runs.unshift({ samples: samples.slice(first, last + 1), circle });
    last = first;
  }
  return runs;
}

function joinSamples(runs: readonly StrokeRun[]): Point2[] {
  return runs.flatMap(({ samples }, index) => (index === 0 ? samples : samples.slice(1)));
}

function rotateRuns(runs: readonly StrokeRun[], firstIndex: number): StrokeRun[] {
  return runs.slice(firstIndex).concat(runs.slice(0, firstIndex));
}

/** Returns one arc for both runs, when the other is only a wobbly continuation of an arc. */
function mergeIntoArc(first: StrokeRun, second: StrokeRun): StrokeRun | null {
  const [shorter, longer] = [first, second].sort((a, b) => a.samples.length - b.samples.length);
  const isSide = !shorter.circle && shorter.samples.length > MAX_ARC_TAIL * longer.samples.length;
  if (!longer.circle || isSide) return null;
  const samples = joinSamples([first, second]);
  const { circle, circleError } = createRunFitter(samples)(0, samples.length - 1);
  return Math.sqrt(circleError / samples.length) <= MAX_ARC_WOBBLE * circle.radius
    ? { samples, circle }
    : null;
}

/** An arc turns evenly, where a bay of straight sides turns only at its corners. */
function hasEvenTurns({ samples }: StrokeRun): boolean {
  const margin = Math.floor(samples.length * CORNER_FRACTION);
  const middle = samples.slice(margin, samples.length - margin);
  const finePoints = resamplePoints(middle, TURN_POINT_COUNT * SAMPLES_PER_TURN_POINT - 1);
  const points = Array.from({ length: TURN_POINT_COUNT }, (_, index) =>
    getMeanPoint(
      finePoints.slice(index * SAMPLES_PER_TURN_POINT, (index + 1) * SAMPLES_PER_TURN_POINT),
    ),
  );
  const steps = getSegments({ points, closed: false }).map(({ start, end }) =>
    subtractVectors(end, start),
  );
  const turns = steps.slice(1).map((step, index) => getAngleBetween(steps[index], step));
  const mean = turns.reduce((sum, turn) => sum + turn) / turns.length;
  const variance = turns.reduce((sum, turn) => sum + (turn - mean) ** 2, 0) / turns.length;
  return Math.sqrt(variance) <= MAX_TURN_VARIATION * Math.abs(mean);
}

function mergeStraightRuns(first: StrokeRun, second: StrokeRun): StrokeRun | null {
  return first.circle || second.circle
    ? null
    : { samples: joinSamples([first, second]), circle: null };
}

/** Replaces pairs of neighbouring runs for as long as `mergePair` returns a run for one. */
function mergeRuns(
  runs: readonly StrokeRun[],
  closed: boolean,
  mergePair: (first: StrokeRun, second: StrokeRun) => StrokeRun | null,
): readonly StrokeRun[] {
  const pairCount = closed && runs.length > 1 ? runs.length : runs.length - 1;
  for (let index = 0; index < pairCount; index++) {
    const [first, second] = [runs[index], runs[(index + 1) % runs.length]];
    const mergedRun = mergePair(first, second);
    if (!mergedRun) continue;
    const fewerRuns = runs
      .filter((run) => run !== second)
      .map((run) => (run === first ? mergedRun : run));
    return mergeRuns(fewerRuns, closed, mergePair);
  }
  return runs;
}

/** A loop can begin inside an arc, so it is divided again from a break far from its start. */
function findLoopRuns(samples: readonly Point2[], size: number): StrokeRun[] {
  const firstRuns = findCheapestRuns([...samples, samples[0]], size);
  const ring = joinSamples(rotateRuns(firstRuns, Math.floor(firstRuns.length / 2)));
  return findCheapestRuns(ring, size);
}

/**
 * Splits a stroke, whose bounds have the diagonal `size`, into its arcs and the straight parts
 * between them. Its points divide it into an even number of equal steps.
 */
export function findStrokeRuns({ points, closed }: Polyline, size: number): readonly StrokeRun[] {
  const cheapestRuns = closed ? findLoopRuns(points, size) : findCheapestRuns(points, size);
  const runs = mergeRuns(cheapestRuns, closed, mergeIntoArc);
  if (runs.length === 1) return runs;
  const checkedRuns = runs.map((run) =>
    run.circle && !hasEvenTurns(run) ? { ...run, circle: null } : run,
  );
  return mergeRuns(checkedRuns, closed, mergeStraightRuns);
}

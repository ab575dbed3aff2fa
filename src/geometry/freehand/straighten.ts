import { getBounds, getBoundsSize } from "../bounds";
import { type CurvedOutline, fitCurvedOutline } from "./curved-outline";
import { closeFreehandLoop } from "./freehand";
import { composeMatrix2, invertMatrix2, transformPoints2 } from "../matrix2";
import { getSignedArea, removeRepeatedPoints } from "../polygon";
import { resamplePoints } from "../polyline-sampling";
import { getDistanceToSegment, getSegments } from "../segment";
import { createCircle, createRectangle, detectEllipse, sampleEllipse } from "../shapes";
import {
  findGridAngle,
  findStraightSides,
  joinStraightSides,
  snapAngleToAxis,
} from "./straight-sides";
import { PLANE_TOLERANCE } from "../tolerances";
import type { Contour, Point2, Polyline, Segment } from "../types";
import {
  addScaledVector,
  addVectors,
  getAngle,
  getCrossProduct,
  getDotProduct,
  getLength,
  getPerpendicular,
  getUnitVector,
  roundPoint,
  scaleVector,
  subtractVectors,
} from "../vector2";

interface StraightenedStroke {
  /** `curved` has circular arcs, and any number of straight sides. */
  readonly shape: "line" | "polyline" | "curved" | "rectangle" | "circle" | "ellipse";
  readonly polyline: Polyline;
}

const SAMPLE_COUNT = 160;
const ERROR_SAMPLE_COUNT = 50;
const MAX_CIRCLE_ASPECT_RATIO = 1.22;

// Fractions of the stroke's size.
const MAX_CLOSING_GAP = 0.1;
const MAX_LINE_DEVIATION = 0.055;

/** Any stroke fits a polygon of enough vertices, so each one multiplies its error by this much more. */
const ERROR_WEIGHT_PER_VERTEX = 0.33;

/**
 * A curved outline replaces the best other shape when the ratio of their errors is below this. Arcs
 * that neither save a side nor round off a corner or an end are seldom meant.
 */
const MAX_CURVED_ERROR_RATIOS = { fewerParts: 1.7, tangentArcs: 0.95, other: 0.5 };

/** A loop narrower than this is more often a wall than an ellipse. */
const THIN_ASPECT_RATIO = 5;
const THIN_ELLIPSE_ERROR_WEIGHT = 3;

function createResult(
  shape: StraightenedStroke["shape"],
  points: readonly Point2[],
  closed: boolean,
): StraightenedStroke {
  return {
    shape,
    polyline: { points: removeRepeatedPoints({ points: points.map(roundPoint), closed }), closed },
  };
}

/** Keeps `start`, which the user may have snapped. */
function fitLine({ start, end }: Segment): StraightenedStroke {
  const chord = subtractVectors(end, start);
  const direction = getUnitVector(snapAngleToAxis(getAngle(chord)));
  return createResult(
    "line",
    [start, addScaledVector(start, direction, getDotProduct(chord, direction))],
    false,
  );
}

/** Puts each side at the median of the samples that are nearest to it. */
function fitRectangle(samples: Contour, angle: number): StraightenedStroke {
  const frame = composeMatrix2(samples[0], angle);
  const localSamples = transformPoints2(invertMatrix2(frame), samples);
  const { minX, minY, maxX, maxY } = getBounds(localSamples);
  const limits = [minX, minY, maxX, maxY];
  const coordinatesBySide = limits.map((limit) => [limit]);
  for (const sample of localSamples) {
    const distances = limits.map((limit, side) => Math.abs(sample[side % 2] - limit));
    const nearestSide = distances.indexOf(Math.min(...distances));
    coordinatesBySide[nearestSide].push(sample[nearestSide % 2]);
  }
  const [left, bottom, right, top] = coordinatesBySide.map(
    (coordinates) => coordinates.sort((a, b) => a - b)[Math.floor(coordinates.length / 2)],
  );
  return createResult(
    "rectangle",
    transformPoints2(frame, createRectangle([left, bottom], [right, top])),
    true,
  );
}

/** Returns the centroid and the covariance of the area inside `contour`. */
function getAreaMoments(contour: Contour) {
  const area = getSignedArea(contour);
  const points = contour.map((point) => subtractVectors(point, contour[0]));
  let [meanX, meanY, meanXX, meanYY, meanXY] = [0, 0, 0, 0, 0];
  for (const { start, end } of getSegments({ points, closed: true })) {
    const weight = getCrossProduct(start, end) / area;
    const [sumX, sumY] = addVectors(start, end);
    meanX += (weight * sumX) / 6;
    meanY += (weight * sumY) / 6;
    meanXX += (weight * (sumX * sumX - start[0] * end[0])) / 12;
    meanYY += (weight * (sumY * sumY - start[1] * end[1])) / 12;
    meanXY += (weight * (sumX * sumY + start[0] * start[1] + end[0] * end[1])) / 24;
  }
  return {
    centroid: addVectors(contour[0], [meanX, meanY]),
    varianceX: meanXX - meanX * meanX,
    varianceY: meanYY - meanY * meanY,
    covariance: meanXY - meanX * meanY,
  };
}

/** Returns the ellipse with the area moments of `samples`, or null when there is none. */
function fitEllipse(samples: Contour): StraightenedStroke | null {
  const { centroid, varianceX, varianceY, covariance } = getAreaMoments(samples);
  const anisotropy: Point2 = [(varianceX - varianceY) / 2, covariance];
  const meanVariance = (varianceX + varianceY) / 2;
  const majorRadius = 2 * Math.sqrt(meanVariance + getLength(anisotropy));
  const minorRadius = 2 * Math.sqrt(meanVariance - getLength(anisotropy));
  if (Number.isNaN(minorRadius) || minorRadius < PLANE_TOLERANCE) return null;
  if (majorRadius <= minorRadius * MAX_CIRCLE_ASPECT_RATIO) {
    return createResult(
      "circle",
      createCircle(centroid, Math.sqrt(majorRadius * minorRadius)),
      true,
    );
  }
  const direction = getUnitVector(snapAngleToAxis(getAngle(anisotropy) / 2));
  const firstAxis = scaleVector(direction, majorRadius);
  const secondAxis = scaleVector(getPerpendicular(direction), minorRadius);
  return createResult("ellipse", sampleEllipse({ center: centroid, firstAxis, secondAxis }), true);
}

function getErrorWeight({ shape, polyline }: StraightenedStroke): number {
  if (shape === "polyline") return polyline.points.length * ERROR_WEIGHT_PER_VERTEX;
  const ellipse = detectEllipse(polyline.points);
  const isThin =
    ellipse && getLength(ellipse.firstAxis) > THIN_ASPECT_RATIO * getLength(ellipse.secondAxis);
  return isThin ? THIN_ELLIPSE_ERROR_WEIGHT : 1;
}

/** Returns the root of the summed squared distances from `samples` to `polyline`. */
function getFitError(samples: Contour, polyline: Polyline): number {
  const segments = getSegments(polyline);
  const squaredError = samples.reduce((sum, sample) => {
    const distance = segments.reduce(
      (min, segment) => Math.min(min, getDistanceToSegment(sample, segment)),
      Infinity,
    );
    return sum + distance * distance;
  }, 0);
  return Math.sqrt(squaredError);
}

function getMaxErrorRatio(outline: CurvedOutline, { points }: Polyline): number {
  const { fewerParts, tangentArcs, other } = MAX_CURVED_ERROR_RATIOS;
  if (detectEllipse(points)) return other;
  if (outline.partCount < points.length) return fewerParts;
  return outline.areArcsTangent ? tangentArcs : other;
}

function straightenContour(contour: Contour, size: number): StraightenedStroke {
  const ring = contour.concat([contour[0]]);
  const samples = resamplePoints(ring, SAMPLE_COUNT).slice(0, -1);
  const errorSamples = resamplePoints(ring, ERROR_SAMPLE_COUNT);
  const sides = findStraightSides({ points: samples, closed: true }, size);
  const candidates = [
    fitRectangle(samples, findGridAngle(sides)),
    fitEllipse(samples),
    createResult("polyline", joinStraightSides(sides, true), true),
  ];
  let bestCandidate = createResult("polyline", contour, true);
  let minError = Infinity;
  for (const candidate of candidates) {
    if (!candidate || candidate.polyline.points.length < 3) continue;
    const error = getFitError(errorSamples, candidate.polyline) * getErrorWeight(candidate);
    if (error < minError) {
      minError = error;
      bestCandidate = candidate;
    }
  }
  const outline = fitCurvedOutline({ points: samples, closed: true }, size);
  if (!outline) return bestCandidate;
  const curved = createResult("curved", outline.points, true);
  const ratio =
    getFitError(errorSamples, curved.polyline) / getFitError(errorSamples, bestCandidate.polyline);
  return ratio < getMaxErrorRatio(outline, bestCandidate.polyline) ? curved : bestCandidate;
}

function straightenOpenStroke(points: readonly Point2[], size: number): StraightenedStroke {
  const chord = { start: points[0], end: points[points.length - 1] };
  if (points.every((point) => getDistanceToSegment(point, chord) <= MAX_LINE_DEVIATION * size)) {
    return fitLine(chord);
  }
  const stroke = { points: resamplePoints(points, SAMPLE_COUNT), closed: false };
  const outline = fitCurvedOutline(stroke, size);
  if (outline) return createResult("curved", outline.points, false);
  const sides = findStraightSides(stroke, size);
  return sides.length === 1
    ? fitLine(chord)
    : createResult("polyline", joinStraightSides(sides, false), false);
}

/**
 * Returns the precise shape that a finger-drawn stroke stands for. Directions near an axis snap to
 * it, and a stroke whose ends nearly meet is closed.
 */
export function straightenPolyline(polyline: Polyline): StraightenedStroke {
  const { points, closed } = polyline;
  const size = getLength(getBoundsSize(getBounds(points)));
  if (size < PLANE_TOLERANCE) return { shape: "polyline", polyline };
  const contour = closed ? points : closeFreehandLoop(points, MAX_CLOSING_GAP * size);
  return contour ? straightenContour(contour, size) : straightenOpenStroke(points, size);
}

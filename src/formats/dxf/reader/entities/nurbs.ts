import type { Point3 } from "@/geometry/types";
import {
  addScaledVector3,
  addVectors3,
  getDistance3,
  getLength3,
  normalizeVector3,
  scaleVector3,
  subtractVectors3,
} from "@/geometry/vector3";

/** The highest degree that AutoCAD creates. */
const MAX_DEGREE = 25;

export interface Nurbs {
  readonly degree: number;
  readonly knots: readonly number[];
  readonly controlPoints: readonly Point3[];
  readonly weights: readonly number[];
}

interface FitData {
  readonly points: readonly Point3[];
  readonly isClosed: boolean;
  /** A zero vector leaves that end free. */
  readonly startTangent: Point3;
  readonly endTangent: Point3;
}

/** One equation of a tridiagonal system: `lower`·x[i − 1] + `diagonal`·x[i] + `upper`·x[i + 1]. */
interface Equation {
  lower: number;
  diagonal: number;
  upper: number;
  value: Point3;
}

export function isNurbsValid({ degree, knots, controlPoints }: Nurbs): boolean {
  return (
    degree >= 1 &&
    degree <= MAX_DEGREE &&
    knots.length === controlPoints.length + degree + 1 &&
    knots.every((knot, index) => index === 0 || knot >= knots[index - 1]) &&
    knots[degree] < knots[controlPoints.length]
  );
}

/** `parameter` lies between `knots[spanIndex]` and the next knot, which differ. */
export function evaluateNurbs(curve: Nurbs, spanIndex: number, parameter: number): Point3 {
  const { degree, knots, controlPoints, weights } = curve;
  // The Cox-de Boor recurrence, for the basis functions that are not zero in this span.
  const basis = [1];
  for (let order = 1; order <= degree; order++) {
    let carry = 0;
    for (let index = 0; index < order; index++) {
      const right = knots[spanIndex + index + 1] - parameter;
      const left = parameter - knots[spanIndex + index + 1 - order];
      const factor = basis[index] / (left + right);
      basis[index] = carry + right * factor;
      carry = left * factor;
    }
    basis[order] = carry;
  }
  let x = 0;
  let y = 0;
  let z = 0;
  let totalWeight = 0;
  for (let index = 0; index <= degree; index++) {
    const point = controlPoints[spanIndex - degree + index];
    const weight = weights[spanIndex - degree + index] * basis[index];
    x += point[0] * weight;
    y += point[1] * weight;
    z += point[2] * weight;
    totalWeight += weight;
  }
  return [x / totalWeight, y / totalWeight, z / totalWeight];
}

/**
 * Returns the cubic spline through the fit points, parameterized by chord length, as a chain of
 * Bézier segments. Returns null for fewer than two distinct points.
 */
export function interpolateFitPoints(fitData: FitData): Nurbs | null {
  const points = fitData.points
    .concat(fitData.isClosed ? fitData.points.slice(0, 1) : [])
    .filter((point, index, all) => index === 0 || getDistance3(all[index - 1], point) !== 0);
  if (points.length < 2) return null;
  const chords = points.slice(1).map((point, index) => subtractVectors3(point, points[index]));
  const tangents = solveTridiagonalSystem(createTangentEquations(chords, fitData));
  const controlPoints = [points[0]];
  const knots = [0, 0, 0, 0];
  chords.forEach((chord, index) => {
    const handleLength = getLength3(chord) / 3;
    controlPoints.push(
      addScaledVector3(points[index], tangents[index], handleLength),
      addScaledVector3(points[index + 1], tangents[index + 1], -handleLength),
      points[index + 1],
    );
    knots.push(index + 1, index + 1, index + 1);
  });
  knots.push(chords.length);
  return { degree: 3, knots, controlPoints, weights: controlPoints.map(() => 1) };
}

/** The unknowns are the tangents at the fit points, and curvature is continuous between chords. */
function createTangentEquations(chords: readonly Point3[], fitData: FitData): Equation[] {
  const directions = chords.map(normalizeVector3);
  const firstDirection = directions[0];
  const lastDirection = directions[directions.length - 1];
  const createEndEquation = (givenTangent: Point3, direction: Point3): Equation => {
    const isSeam = fitData.isClosed && getLength3(givenTangent) === 0;
    const tangent = isSeam ? addVectors3(firstDirection, lastDirection) : givenTangent;
    return getLength3(tangent) > 0
      ? { lower: 0, diagonal: 1, upper: 0, value: normalizeVector3(tangent) }
      : { lower: 1, diagonal: 2, upper: 1, value: scaleVector3(direction, 3) };
  };
  const equations = [createEndEquation(fitData.startTangent, firstDirection)];
  for (let index = 1; index < chords.length; index++) {
    const lower = getLength3(chords[index]);
    const upper = getLength3(chords[index - 1]);
    const incoming = scaleVector3(directions[index - 1], 3 * lower);
    const value = addScaledVector3(incoming, directions[index], 3 * upper);
    equations.push({ lower, diagonal: 2 * (lower + upper), upper, value });
  }
  equations.push(createEndEquation(fitData.endTangent, lastDirection));
  return equations;
}

/** The Thomas algorithm. Overwrites `equations`. */
function solveTridiagonalSystem(equations: Equation[]): Point3[] {
  for (let index = 1; index < equations.length; index++) {
    const previous = equations[index - 1];
    const equation = equations[index];
    const factor = equation.lower / previous.diagonal;
    equation.diagonal -= factor * previous.upper;
    equation.value = addScaledVector3(equation.value, previous.value, -factor);
  }
  const solution: Point3[] = [];
  let next: Point3 = [0, 0, 0];
  for (const { diagonal, upper, value } of equations.reverse()) {
    next = scaleVector3(addScaledVector3(value, next, -upper), 1 / diagonal);
    solution.push(next);
  }
  return solution.reverse();
}

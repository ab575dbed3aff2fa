import type { Matrix2, Point2, Polygon, Polyline } from "./types";
import { getUnitVector } from "./vector2";

export const IDENTITY_MATRIX2: Matrix2 = [1, 0, 0, 1, 0, 0];

/** Scales, then rotates about the origin, then translates to `position`. */
export function composeMatrix2(position: Point2, angleDegrees = 0, scale = 1): Matrix2 {
  const direction = getUnitVector(angleDegrees);
  const cosine = direction[0] * scale;
  const sine = direction[1] * scale;
  return [cosine, sine, -sine, cosine, position[0], position[1]];
}

/** The result applies `inner` first, then `outer`. */
export function multiplyMatrices2(outer: Matrix2, inner: Matrix2): Matrix2 {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

export function getDeterminant2(matrix: Matrix2): number {
  return matrix[0] * matrix[3] - matrix[1] * matrix[2];
}

/** Returns the geometric mean of the two scale factors of `matrix`. */
export function getMeanScale2(matrix: Matrix2): number {
  return Math.sqrt(Math.abs(getDeterminant2(matrix)));
}

export function invertMatrix2(matrix: Matrix2): Matrix2 {
  const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f } = matrix;
  const determinant = getDeterminant2(matrix);
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint2(matrix: Matrix2, point: Point2): Point2 {
  return [
    matrix[0] * point[0] + matrix[2] * point[1] + matrix[4],
    matrix[1] * point[0] + matrix[3] * point[1] + matrix[5],
  ];
}

/** Applies `matrix` without its translation. */
export function transformVector2(matrix: Matrix2, vector: Point2): Point2 {
  return [
    matrix[0] * vector[0] + matrix[2] * vector[1],
    matrix[1] * vector[0] + matrix[3] * vector[1],
  ];
}

/** Returns `points` itself when `matrix` is the identity, so that callers share structure. */
export function transformPoints2(matrix: Matrix2, points: readonly Point2[]): readonly Point2[] {
  const isIdentity = matrix.every((value, index) => value === IDENTITY_MATRIX2[index]);
  return isIdentity ? points : points.map((point) => transformPoint2(matrix, point));
}

export function transformPolylines(matrix: Matrix2, polylines: readonly Polyline[]): Polyline[] {
  return polylines.map(({ points, closed }) => ({
    points: transformPoints2(matrix, points),
    closed,
  }));
}

export function transformPolygon(matrix: Matrix2, polygon: Polygon): Polygon {
  return {
    boundary: transformPoints2(matrix, polygon.boundary),
    holes: polygon.holes.map((hole) => transformPoints2(matrix, hole)),
  };
}

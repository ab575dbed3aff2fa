import { toRadians } from "./scalar";
import type { Matrix4, Point3 } from "./types";
import {
  addScaledVector3,
  getCrossProduct3,
  getDotProduct3,
  scaleVector3,
  subtractVectors3,
  WORLD_ORIGIN,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "./vector3";

export const IDENTITY_MATRIX4: Matrix4 = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/** Builds the matrix that maps the unit axes to `x`, `y` and `z`, and the origin to `origin`. */
export function createBasisMatrix(x: Point3, y: Point3, z: Point3, origin: Point3): Matrix4 {
  // prettier-ignore
  return [
    x[0], x[1], x[2], 0,
    y[0], y[1], y[2], 0,
    z[0], z[1], z[2], 0,
    origin[0], origin[1], origin[2], 1,
  ];
}

/** Columns 0 to 2 are the images of the unit axes, and column 3 is the translation. */
export function getMatrixColumn(matrix: Matrix4, columnIndex: 0 | 1 | 2 | 3): Point3 {
  const offset = columnIndex * 4;
  return [matrix[offset], matrix[offset + 1], matrix[offset + 2]];
}

export function createTranslation(offset: Point3): Matrix4 {
  return createBasisMatrix(X_AXIS, Y_AXIS, Z_AXIS, offset);
}

export function removeTranslation(matrix: Matrix4): Matrix4 {
  return createBasisMatrix(
    getMatrixColumn(matrix, 0),
    getMatrixColumn(matrix, 1),
    getMatrixColumn(matrix, 2),
    WORLD_ORIGIN,
  );
}

/** Builds the matrix of the linear function `mapVector`, applied about `pivot`. */
function createLinearTransform(pivot: Point3, mapVector: (vector: Point3) => Point3): Matrix4 {
  const translation = subtractVectors3(pivot, mapVector(pivot));
  return createBasisMatrix(mapVector(X_AXIS), mapVector(Y_AXIS), mapVector(Z_AXIS), translation);
}

/** Rotates counter-clockwise about the unit vector `axis` through `pivot`. */
export function createRotation(pivot: Point3, axis: Point3, angleDegrees: number): Matrix4 {
  const cosine = Math.cos(toRadians(angleDegrees));
  const sine = Math.sin(toRadians(angleDegrees));
  return createLinearTransform(pivot, (vector) => {
    const planarPart = addScaledVector3(
      scaleVector3(vector, cosine),
      getCrossProduct3(axis, vector),
      sine,
    );
    return addScaledVector3(planarPart, axis, getDotProduct3(axis, vector) * (1 - cosine));
  });
}

export function createUniformScale(pivot: Point3, factor: number): Matrix4 {
  return createLinearTransform(pivot, (vector) => scaleVector3(vector, factor));
}

/** Scales along the unit vector `axis` only. A `factor` of −1 mirrors. */
export function createAxisScale(pivot: Point3, axis: Point3, factor: number): Matrix4 {
  return createLinearTransform(pivot, (vector) =>
    addScaledVector3(vector, axis, getDotProduct3(axis, vector) * (factor - 1)),
  );
}

export function transformPoint3(matrix: Matrix4, point: Point3): Point3 {
  const x = point[0];
  const y = point[1];
  const z = point[2];
  return [
    matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12],
    matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13],
    matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14],
  ];
}

/** Applies `matrix` without its translation. */
export function transformVector3(matrix: Matrix4, vector: Point3): Point3 {
  const x = vector[0];
  const y = vector[1];
  const z = vector[2];
  return [
    matrix[0] * x + matrix[4] * y + matrix[8] * z,
    matrix[1] * x + matrix[5] * y + matrix[9] * z,
    matrix[2] * x + matrix[6] * y + matrix[10] * z,
  ];
}

/** The result applies `inner` first, then `outer`. */
export function multiplyMatrices4(outer: Matrix4, inner: Matrix4): Matrix4 {
  return createBasisMatrix(
    transformVector3(outer, getMatrixColumn(inner, 0)),
    transformVector3(outer, getMatrixColumn(inner, 1)),
    transformVector3(outer, getMatrixColumn(inner, 2)),
    transformPoint3(outer, getMatrixColumn(inner, 3)),
  );
}

/** Negative when `matrix` mirrors. */
export function getDeterminant4(matrix: Matrix4): number {
  const normal = getCrossProduct3(getMatrixColumn(matrix, 0), getMatrixColumn(matrix, 1));
  return getDotProduct3(normal, getMatrixColumn(matrix, 2));
}

export function invertMatrix4(matrix: Matrix4): Matrix4 {
  const x = getMatrixColumn(matrix, 0);
  const y = getMatrixColumn(matrix, 1);
  const z = getMatrixColumn(matrix, 2);
  const rows = [getCrossProduct3(y, z), getCrossProduct3(z, x), getCrossProduct3(x, y)];
  const determinant = getDeterminant4(matrix);
  const invertVector = (vector: Point3): Point3 => [
    getDotProduct3(rows[0], vector) / determinant,
    getDotProduct3(rows[1], vector) / determinant,
    getDotProduct3(rows[2], vector) / determinant,
  ];
  return createBasisMatrix(
    invertVector(X_AXIS),
    invertVector(Y_AXIS),
    invertVector(Z_AXIS),
    scaleVector3(invertVector(getMatrixColumn(matrix, 3)), -1),
  );
}

import { z } from "zod";

import { getDeterminant4 } from "@/geometry/matrix4";
import type { Matrix4, Plane, Point2, Point3 } from "@/geometry/types";
import { getLength3 } from "@/geometry/vector3";

import { MAX_COORDINATE, MAX_HEIGHT, MIN_HEIGHT } from "../limits";

/** Accepts a unit normal that another program wrote with four decimals. */
const NORMAL_TOLERANCE = 1e-3;

/** False for NaN and infinities too. */
export function isCoordinate(value: unknown): value is number {
  return typeof value === "number" && value >= -MAX_COORDINATE && value <= MAX_COORDINATE;
}

function isCoordinateArray(value: unknown, length: number): value is number[] {
  return Array.isArray(value) && value.length === length && value.every(isCoordinate);
}

function hasValidNormal({ kind, normal }: Plane): boolean {
  const expectedZ = kind === "ground" ? 1 : 0;
  return (
    Math.abs(getLength3(normal) - 1) < NORMAL_TOLERANCE &&
    Math.abs(normal[2] - expectedZ) < NORMAL_TOLERANCE
  );
}

/** True for a path with `/` separators that cannot leave the directory it is resolved against. */
function isContainedPath(path: string): boolean {
  return !/[\\:\0]/.test(path) && path.split("/").every((part) => !/^\.{0,2}$/.test(part));
}

export function isValidHeight(height: number): boolean {
  return Math.abs(height) >= MIN_HEIGHT && Math.abs(height) <= MAX_HEIGHT;
}

export const idSchema = z.string().min(1);
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const fractionSchema = z.number().min(0).max(1);
export const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
/** In degrees. It can exceed a full turn, as a typed angle can. */
export const angleSchema = coordinateSchema;
export const sizeSchema = z.number().positive().max(MAX_COORDINATE);
export const heightSchema = z.number().refine(isValidHeight);
export const relativePathSchema = z.string().refine(isContainedPath);

// On Hermes, z.custom checks coordinate arrays three times as fast as z.array of z.tuple.
export const point2Schema = z.custom<Point2>((value) => isCoordinateArray(value, 2));
export const point3Schema = z.custom<Point3>((value) => isCoordinateArray(value, 3));
export const transformSchema = z.custom<Matrix4>(
  (value) => isCoordinateArray(value, 16) && getDeterminant4(value) !== 0,
);

export function createPointsSchema(minPointCount: number) {
  return z.custom<readonly Point2[]>(
    (value) =>
      Array.isArray(value) &&
      value.length >= minPointCount &&
      value.every((point) => isCoordinateArray(point, 2)),
  );
}

export const contourSchema = createPointsSchema(3);

export const planeSchema: z.ZodType<Plane> = z
  .object({ kind: z.enum(["ground", "elevation"]), origin: point3Schema, normal: point3Schema })
  .refine(hasValidNormal);

/** The fields of every element. `elementType` discriminates the `Element` union. */
export function createElementFields<Type extends string>(elementType: Type) {
  return {
    elementType: z.literal(elementType).prefault(elementType),
    id: idSchema,
    layerId: idSchema,
  };
}

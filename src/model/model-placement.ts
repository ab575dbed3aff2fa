import { getBounds3Center, getBounds3Size, transformBounds3 } from "@/geometry/bounds3";
import {
  createBasisMatrix,
  createTranslation,
  IDENTITY_MATRIX4,
  multiplyMatrices4,
} from "@/geometry/matrix4";
import type { Matrix4, Point3 } from "@/geometry/types";
import { subtractVectors3, WORLD_ORIGIN, X_AXIS, Y_AXIS } from "@/geometry/vector3";

import type { ParsedModel } from "./parsed-model";
import { getAssetMatrix } from "./resolved-elements";
import type { ImportedAsset } from "./schemas/elements";
import { METERS_PER_UNIT } from "./units";

export type UpAxis = "y" | "z";

/** A parsed model has been turned from Y up, so a file that was Z up is turned back. */
export const UP_AXIS_MATRICES: Record<UpAxis, Matrix4> = {
  y: IDENTITY_MATRIX4,
  z: createBasisMatrix(X_AXIS, [0, 0, -1], Y_AXIS, WORLD_ORIGIN),
};

/** The longest side, in file units, of a house in metres and of furniture in centimetres. */
const MAX_SIDE_IN_METERS = 30;
const MAX_SIDE_IN_CENTIMETERS = 400;

/** Returns metres per unit: the file's own, or else the one that gives a likely size. */
export function suggestModelUnitScale(model: ParsedModel): number {
  if (model.headerMetersPerUnit !== null) return model.headerMetersPerUnit;
  const longestSide = Math.max(...getBounds3Size(model.bounds));
  if (longestSide <= MAX_SIDE_IN_METERS) return METERS_PER_UNIT.m;
  return longestSide <= MAX_SIDE_IN_CENTIMETERS ? METERS_PER_UNIT.cm : METERS_PER_UNIT.mm;
}

/** Returns the centre of the underside of the model's bounding box, in the world. */
export function getModelBase(asset: ImportedAsset, model: ParsedModel): Point3 {
  const bounds = transformBounds3(getAssetMatrix(asset), model.bounds);
  const [x, y] = getBounds3Center(bounds);
  return [x, y, bounds.min[2]];
}

/** Moves `asset` until `getModelBase` is `base`. */
export function setModelBase(
  asset: ImportedAsset,
  model: ParsedModel,
  base: Point3,
): ImportedAsset {
  const translation = createTranslation(subtractVectors3(base, getModelBase(asset, model)));
  return { ...asset, transform: multiplyMatrices4(translation, asset.transform) };
}

/** Turns the model a quarter about its own X axis, and keeps its base. */
export function tiltModel(asset: ImportedAsset, model: ParsedModel): ImportedAsset {
  const transform = multiplyMatrices4(asset.transform, UP_AXIS_MATRICES.z);
  return setModelBase({ ...asset, transform }, model, getModelBase(asset, model));
}

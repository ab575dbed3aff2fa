import type { Point3 } from "@/geometry/types";

import { type ErrorParameters, ExpectedError } from "./expected-error";

export type EditErrorCode =
  | "array-count-out-of-range"
  | "contour-has-no-area"
  | "contour-self-intersects"
  | "contours-do-not-overlap"
  | "contours-on-different-planes"
  | "dimension-has-no-length"
  | "furniture-size-out-of-range"
  | "height-out-of-range"
  | "hole-outside-profile"
  | "hole-touches-hole"
  | "hole-without-solid"
  | "last-layer"
  | "layer-hidden"
  | "layer-locked"
  | "length-not-positive"
  | "molding-follows-room"
  | "must-stay-upright"
  | "name-empty"
  | "needs-level-plane"
  | "no-closed-area"
  | "area-too-complex"
  | "no-contour-here"
  | "no-face-here"
  | "no-line-here"
  | "no-wall-here"
  | "nothing-left"
  | "opening-crosses-junction"
  | "opening-directions-differ"
  | "opening-outside-face"
  | "opening-overlaps-opening"
  | "opening-size-out-of-range"
  | "opening-turned"
  | "opening-without-parallel-face"
  | "plane-tilted"
  | "scale-out-of-range"
  | "text-empty"
  | "thickness-out-of-range"
  | "too-few-points"
  | "value-out-of-range"
  | "wall-exists"
  | "wall-too-short";

/** Where a refused edit went wrong, in world coordinates. */
export interface ErrorLocation {
  readonly contour: readonly Point3[];
  readonly markers: readonly Point3[];
}

/** A refused edit. The project is unchanged. */
export class EditError extends ExpectedError<EditErrorCode> {
  readonly location: ErrorLocation;

  constructor(
    code: EditErrorCode,
    parameters?: ErrorParameters,
    { contour = [], markers = [] }: Partial<ErrorLocation> = {},
  ) {
    super(code, parameters);
    this.location = { contour, markers };
  }
}

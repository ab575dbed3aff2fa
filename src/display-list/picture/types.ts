import type { Matrix2, Point2, Size } from "@/geometry/types";
import type { LengthFormat } from "@/model/units";

import type { Pass } from "../types";

export interface PathStyle {
  readonly fill?: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeOpacity?: number;
  readonly strokeWidth?: number;
  readonly dashArray?: readonly number[];
}

/** `pathData` is SVG path data of M, L and Z commands, filled by the non-zero rule. */
export interface PicturePath {
  readonly kind: "path";
  readonly pathData: string;
  readonly style: PathStyle;
}

export interface PictureGradient {
  readonly kind: "gradient";
  readonly pathData: string;
  readonly start: Point2;
  readonly end: Point2;
  readonly startColor: string;
  readonly endColor: string;
}

export interface PictureImage {
  readonly kind: "image";
  readonly storedPath: string;
  /** Maps the unit square, with (0, 0) at the image's top left, to the picture. */
  readonly matrix: Matrix2;
  readonly opacity: number;
}

export type PictureShape = PicturePath | PictureGradient | PictureImage;

/** One line of text. */
export interface PictureText {
  readonly text: string;
  /** On the baseline. */
  readonly position: Point2;
  readonly anchor: "start" | "middle" | "end";
  /** Clockwise about `position`, in degrees. */
  readonly rotation: number;
  readonly fontSize: number;
  readonly color: string;
  readonly isBold?: boolean;
}

/** A display list painted for a screen or a page: in points, with Y down, in drawing order. */
export interface Picture {
  readonly shapes: readonly PictureShape[];
  readonly texts: readonly PictureText[];
}

export interface Palette {
  readonly ink: string;
  readonly paper: string;
  readonly muted: string;
}

export interface PictureOptions {
  /** From the view's plane to the picture. */
  readonly matrix: Matrix2;
  readonly size: Size;
  readonly palette: Palette;
  readonly lengthFormat: LengthFormat;
  readonly medium: "screen" | "magnifier" | "miniature" | "paper" | "preview";
}

/** One display item after painting. */
export interface PaintedItem extends Partial<Picture> {
  readonly pass: Pass;
}

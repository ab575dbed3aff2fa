import type { Bounds, Matrix2, Plane, Point2, Polygon, Polyline, Segment } from "@/geometry/types";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Fill, ReferenceImage } from "@/model/schemas/elements";

import type { MeshProjection } from "./section/project-mesh";

/** A vector drawing of the model. All coordinates of its display list are on `plane`. */
export interface DrawingView {
  readonly plane: Plane;
  /** The model is cut this many metres in front of the plane. */
  readonly cutDistance: number;
}

/** In drawing order. Within a pass, layer order decides, but in `surface` depth does. */
export const PASSES = [
  "surface",
  "underlay",
  "fill",
  "symbol",
  "line",
  "cut",
  "annotation",
] as const;

export type Pass = (typeof PASSES)[number];

/** `#RRGGBB`, or one of `layer`, `paper` and `muted`, which the picture's palette resolves. */
export type Paint = string;

export interface ShapeItem {
  readonly kind: "shape";
  readonly pass: Pass;
  /** Stroked. */
  readonly polylines?: readonly Polyline[];
  /** Filled and stroked. */
  readonly polygons?: readonly Polygon[];
  readonly fill?: Paint;
  readonly fillOpacity?: number;
  /** The share of `fill` in an opaque mix with the paper. */
  readonly tintFraction?: number;
  readonly stroke?: Paint;
  /** In points. */
  readonly strokeWidth?: number;
  readonly isDashed?: boolean;
}

export interface FillItem {
  readonly kind: "fill";
  readonly fill: Fill;
  /** From the fill's plane to the view's. */
  readonly matrix: Matrix2;
  /** True for a floor, whose colour only tints the paper so that the plan on it stays legible. */
  readonly isTint?: boolean;
}

export interface ImportedDrawingItem {
  readonly kind: "imported-drawing";
  readonly drawing: ParsedDrawing;
  readonly layerVisibility: readonly boolean[];
  /** From the file's coordinates to the view's plane. */
  readonly matrix: Matrix2;
  /** True for a drawing behind the plane, such as the floor below. */
  readonly isFaint: boolean;
  /** Limits the item to the paths from `start` up to, but excluding, `end`. */
  readonly pathRange?: { readonly start: number; readonly end: number };
}

export interface ImageItem {
  readonly kind: "image";
  readonly image: ReferenceImage;
  /** From the image's metres to the view's plane. */
  readonly matrix: Matrix2;
}

export interface DimensionItem {
  readonly kind: "dimension";
  readonly measuredSegment: Segment;
  readonly dimensionLine: Segment;
  readonly textOverride: string | null;
}

export interface TextItem {
  readonly kind: "text";
  readonly text: string;
  readonly center: Point2;
  /** Of a capital letter, in metres. */
  readonly height: number;
  readonly rotation: number;
}

export interface RoomTagItem {
  readonly kind: "room-tag";
  readonly name: string;
  /** In square metres. Null for a room that is not enclosed. */
  readonly area: number | null;
  readonly center: Point2;
  /** The room's bounds, narrowed to the walls on the left and right of `center`. */
  readonly clearBounds: Bounds;
}

export type DisplayItem =
  ShapeItem | FillItem | ImportedDrawingItem | ImageItem | DimensionItem | TextItem | RoomTagItem;

/** What one element shows in one view, and what tools can find of it there. */
export interface ElementDrawing {
  readonly element: ResolvedElement;
  readonly bounds: Bounds;
  readonly items: readonly DisplayItem[];
  /** Line work that supplies snaps and that a tap selects. */
  readonly outlines?: readonly Polyline[];
  /** True when `outlines`, and an imported drawing's lines, enclose regions. */
  readonly isRegionBoundary?: boolean;
  /** A tap inside these selects the element. */
  readonly areas?: readonly Polygon[];
  /** Where filled items of one pass and layer overlap, the higher value is drawn on top. */
  readonly stackingOrder?: number;
  /** The element's edges that other elements can hide, and its faces that hide theirs. */
  readonly projection?: MeshProjection;
  /** True for a body that others hide completely. Its `bounds` are then those of its envelope. */
  readonly isHidden?: boolean;
}

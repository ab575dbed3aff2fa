import type { Point2, Segment } from "@/geometry/types";

export interface SnapSettings {
  readonly grid: boolean;
  readonly endpoint: boolean;
  readonly midpoint: boolean;
  readonly wireframe: boolean;
  /** Intersections, edges and alignment. */
  readonly guides: boolean;
}

export const DEFAULT_SNAP_SETTINGS: SnapSettings = {
  grid: true,
  endpoint: true,
  midpoint: true,
  wireframe: true,
  guides: true,
};

/** The snaps that fix a point completely, from the highest rank. */
export const POINT_SNAP_KINDS = ["endpoint", "midpoint", "wireframe-point"] as const;

export type PointSnapKind = (typeof POINT_SNAP_KINDS)[number];
type LineSnapKind = "wireframe-line" | "alignment" | "edge";
export type SnapKind = PointSnapKind | "intersection" | LineSnapKind | "grid";

export interface PointCandidate {
  readonly kind: PointSnapKind;
  readonly point: Point2;
  /** Null for a point of the draft. */
  readonly elementId: string | null;
}

export interface LineCandidate extends Segment {
  readonly kind: LineSnapKind;
  /** The point from which a guide is drawn. An edge has none. */
  readonly guideOrigin?: Point2;
}

export interface SnapCandidates {
  readonly points: PointCandidate[];
  readonly lines: LineCandidate[];
}

export interface Snap {
  readonly point: Point2;
  /** Null when nothing lay within the tolerance. */
  readonly kind: SnapKind | null;
  /** The element that owns the snapped point. */
  readonly elementId?: string | null;
  /** The lines that explain the snap. */
  readonly guides?: readonly Segment[];
}

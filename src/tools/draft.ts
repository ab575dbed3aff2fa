import { toWorldPoint } from "@/geometry/plane";
import { getPolygonContours } from "@/geometry/polygon";
import type { Matrix4, Plane, Point2, Point3, Polygon, Polyline } from "@/geometry/types";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { Snap, SnapKind } from "./snapping/types";

export type Tone = "selection" | "snap" | "error" | "x-axis" | "y-axis" | "z-axis";

export interface PathShape {
  readonly kind: "path";
  /** An outline, then its holes. */
  readonly rings: readonly (readonly Point3[])[];
  readonly closed: boolean;
  readonly tone: Tone;
  readonly isFilled?: boolean;
  readonly isDashed?: boolean;
}

export interface HandleShape {
  readonly kind: "handle";
  readonly point: Point3;
  readonly style: "vertex" | "active" | "add" | "pivot";
  readonly tone?: Tone;
}

export interface ArrowShape {
  readonly kind: "arrow";
  readonly start: Point3;
  readonly end: Point3;
  readonly head: "triangle" | "square";
  readonly tone: Tone;
}

/** A pill beside a segment that shows its length. */
export interface LengthShape {
  readonly kind: "length";
  readonly start: Point3;
  readonly end: Point3;
}

export type DraftShape = PathShape | HandleShape | ArrowShape | LengthShape;

export interface Readout {
  readonly point?: Point3;
  readonly distance?: number;
  /** In degrees. */
  readonly angle?: number;
  readonly scale?: number;
}

/** What a tool shows over the project, in world coordinates. It is never saved. */
export interface Draft {
  readonly shapes: readonly DraftShape[];
  /** The point that the finger is placing. It has a magnifier and a snap marker. */
  readonly cursor?: { readonly point: Point3; readonly snapKind: SnapKind | null };
  readonly readout?: Readout;
  /** Elements as they would be after the commit. */
  readonly previewElements?: readonly ResolvedElement[];
  /** Applied to `previewElements` as they are drawn, so that a drag rebuilds no geometry. */
  readonly previewTransform?: Matrix4;
}

export const EMPTY_DRAFT: Draft = { shapes: [] };

export function createPathShape(
  plane: Plane,
  { points, closed }: Polyline,
  style: Partial<Pick<PathShape, "tone" | "isDashed">> = {},
): PathShape {
  const ring = points.map((point) => toWorldPoint(plane, point));
  return { kind: "path", rings: [ring], closed, tone: "selection", ...style };
}

export function createAreaShape(plane: Plane, polygon: Polygon): PathShape {
  const rings = getPolygonContours(polygon).map((contour) =>
    contour.map((point) => toWorldPoint(plane, point)),
  );
  return { kind: "path", rings, closed: true, tone: "selection", isFilled: true };
}

export function createHandleShape(
  plane: Plane,
  point: Point2,
  style: HandleShape["style"] = "vertex",
): HandleShape {
  return { kind: "handle", point: toWorldPoint(plane, point), style };
}

export function createLengthShape(plane: Plane, start: Point2, end: Point2): LengthShape {
  return { kind: "length", start: toWorldPoint(plane, start), end: toWorldPoint(plane, end) };
}

/** Adds the cursor, guides and coordinates of `snap` to `draft`. */
export function addSnapFeedback(draft: Draft, plane: Plane, snap: Snap): Draft {
  const point = toWorldPoint(plane, snap.point);
  const guides = (snap.guides ?? []).map(({ start, end }) =>
    createPathShape(
      plane,
      { points: [start, end], closed: false },
      { tone: "snap", isDashed: true },
    ),
  );
  return {
    ...draft,
    shapes: [...guides, ...draft.shapes],
    cursor: { point, snapKind: snap.kind },
    readout: { ...draft.readout, point },
  };
}

import { doBoundsIntersect, getBounds } from "@/geometry/bounds";
import { getPositionBounds } from "@/geometry/bounds3";
import { getConvexHull } from "@/geometry/convex-hull";
import { type Interval, subtractIntervals } from "@/geometry/interval";
import { tryUnitePolygons } from "@/geometry/polygon-boolean";
import { getDistanceToSegment, getOrientation, getSegments } from "@/geometry/segment";
import { chainSegments } from "@/geometry/segment-chaining";
import { GAP_TOLERANCE, PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Contour, Polygon, Polyline, Segment } from "@/geometry/types";
import { getDistance, getMidpoint, interpolatePoints } from "@/geometry/vector2";

import { memoizeByValue } from "../memoize-by-value";
import {
  type CatalogId,
  FURNITURE_CATALOG,
  getFurnitureExtents,
  type SizedFurniture,
} from "./catalog";
import type { FurnitureSize, Part } from "./types";

interface FurnitureSymbol {
  readonly outline: Polygon;
  readonly details: readonly Polyline[];
}

/** A part seen from above. Its edges run counter-clockwise around convex areas. */
interface Footprint {
  readonly boundary: Contour;
  readonly bounds: Bounds;
  readonly edges: readonly Segment[];
  readonly openingEdges: readonly Segment[];
  readonly top: number;
}

/** In square metres. Makes a segment that lies on an edge count as inside it. */
const ORIENTATION_TOLERANCE = 1e-9;

function getFootprint({ rings, opening = [] }: Part): Footprint {
  const positions = rings.flat(2);
  const boundary = getConvexHull(positions);
  return {
    boundary,
    bounds: getBounds(boundary),
    edges: getSegments({ points: boundary, closed: true }),
    openingEdges: getSegments({ points: getConvexHull(opening.flat()), closed: true }),
    top: getPositionBounds(positions).max[2],
  };
}

/** Returns the fractions of `segment` that lie within the convex area of `edges`, or null. */
function clipToConvexArea(segment: Segment, edges: readonly Segment[]): Interval | null {
  let min = 0;
  let max = 1;
  for (const edge of edges) {
    const start = getOrientation(edge, segment.start) + ORIENTATION_TOLERANCE;
    const end = getOrientation(edge, segment.end) + ORIENTATION_TOLERANCE;
    if (start < 0 && end < 0) return null;
    if (start < 0) min = Math.max(min, start / (start - end));
    if (end < 0) max = Math.min(max, start / (start - end));
  }
  return edges.length > 0 && min < max ? [min, max] : null;
}

function getVisibleSegments(segment: Segment, occluders: readonly Footprint[]): Segment[] {
  const hiddenIntervals = occluders.flatMap(({ edges, openingEdges }) => {
    const covered = clipToConvexArea(segment, edges);
    if (!covered) return [];
    const exposed = clipToConvexArea(segment, openingEdges);
    return exposed ? subtractIntervals(covered, [exposed]) : [covered];
  });
  return subtractIntervals([0, 1], hiddenIntervals)
    .map(([min, max]) => ({
      start: interpolatePoints(segment.start, segment.end, min),
      end: interpolatePoints(segment.start, segment.end, max),
    }))
    .filter(({ start, end }) => getDistance(start, end) > GAP_TOLERANCE);
}

function isOnEdges({ start, end }: Segment, edges: readonly Segment[]): boolean {
  return [getMidpoint(start, end), start, end].every((point) =>
    edges.some((edge) => getDistanceToSegment(point, edge) < PLANE_TOLERANCE),
  );
}

const getCachedSymbol = memoizeByValue((catalogId: CatalogId, size: FurnitureSize) => {
  const { createParts, createPlanMarks } = FURNITURE_CATALOG[catalogId];
  const extents = getFurnitureExtents(catalogId, size);
  const footprints = createParts(extents)
    .map(getFootprint)
    .sort((a, b) => b.top - a.top);

  const visibleFootprints: Footprint[] = [];
  const segments = footprints.flatMap((footprint) => {
    const occluders = visibleFootprints.filter(({ bounds }) =>
      doBoundsIntersect(bounds, footprint.bounds),
    );
    const visibleSegments = [...footprint.edges, ...footprint.openingEdges].flatMap((edge) =>
      getVisibleSegments(edge, occluders),
    );
    if (visibleSegments.length > 0) visibleFootprints.push(footprint);
    return visibleSegments;
  });

  const [outline] = tryUnitePolygons(
    visibleFootprints.map(({ boundary }) => ({ boundary, holes: [] })),
  );
  const outlineEdges = getSegments({ points: outline.boundary, closed: true });
  const details = chainSegments(segments.filter((segment) => !isOnEdges(segment, outlineEdges)));
  return {
    outline: { boundary: outline.boundary, holes: [] },
    details: [...details, ...(createPlanMarks?.(extents) ?? [])],
  };
});

/** Returns the piece seen from above with hidden lines removed, in its own coordinates. */
export function getFurnitureSymbol({ catalogId, size }: SizedFurniture): FurnitureSymbol {
  return getCachedSymbol(catalogId, size);
}

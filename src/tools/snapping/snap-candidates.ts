import { type DrawingIndex, WIREFRAME_LINE_REACH } from "@/display-list/drawing-index";
import { findOutlineSegments } from "@/display-list/line-work";
import type { ElementDrawing } from "@/display-list/types";
import { doBoundsIntersect, isPointInBounds } from "@/geometry/bounds";
import { getSegmentBounds, getSegments } from "@/geometry/segment";
import { detectEllipse, getQuadrantPoints } from "@/geometry/shapes";
import type { Bounds, Point2, Polyline } from "@/geometry/types";
import { addScaledVector, getDirection, getMidpoint } from "@/geometry/vector2";
import { memoizeByIdentity } from "@/model/identity-cache";

import type { LineCandidate, PointSnapKind, SnapCandidates, SnapSettings } from "./types";

export interface CandidateQuery {
  readonly index: DrawingIndex;
  readonly settings: SnapSettings;
  /** The elements being dragged, which must not snap to themselves. */
  readonly excludedIds?: ReadonlySet<string>;
  /** Placed points that are not in the project yet. They are endpoints. */
  readonly draftPoints?: readonly Point2[];
  /** Each gives a horizontal and a vertical alignment guide. */
  readonly alignmentPoints?: readonly Point2[];
}

const getEllipse = memoizeByIdentity((polyline: Polyline) => detectEllipse(polyline.points));

const getWireframeSnaps = memoizeByIdentity((rectangle: Polyline) => {
  const edges = getSegments(rectangle);
  const midpoints = edges.map(({ start, end }) => getMidpoint(start, end));
  const centerLines = [0, 1].map((index) => ({
    start: midpoints[index],
    end: midpoints[index + 2],
  }));
  const lines = [...edges, ...centerLines].map(({ start, end }): LineCandidate & Bounds => {
    const direction = getDirection(start, end);
    const line = {
      start: addScaledVector(start, direction, -WIREFRAME_LINE_REACH),
      end: addScaledVector(end, direction, WIREFRAME_LINE_REACH),
    };
    const guideOrigin = getMidpoint(start, end);
    return { kind: "wireframe-line", guideOrigin, ...line, ...getSegmentBounds(line) };
  });
  const center = getMidpoint(midpoints[0], midpoints[2]);
  return { points: [...rectangle.points, ...midpoints, center], lines };
});

function getAlignmentLines(point: Point2, { minX, minY, maxX, maxY }: Bounds): LineCandidate[] {
  const [x, y] = point;
  const lines: LineCandidate[] = [];
  if (y >= minY && y <= maxY) {
    lines.push({ kind: "alignment", guideOrigin: point, start: [minX, y], end: [maxX, y] });
  }
  if (x >= minX && x <= maxX) {
    lines.push({ kind: "alignment", guideOrigin: point, start: [x, minY], end: [x, maxY] });
  }
  return lines;
}

/** Returns the drawings in `bounds` that can be snapped to. */
export function findSnapDrawings(
  { index, excludedIds }: CandidateQuery,
  bounds: Bounds,
): ElementDrawing[] {
  return index
    .findDrawings(bounds)
    .filter(({ element }) => element.elementType !== "dimension" && !excludedIds?.has(element.id));
}

/** Collects the enabled snap points and lines that meet `bounds`. */
export function collectSnapCandidates(query: CandidateQuery, bounds: Bounds): SnapCandidates {
  const { index, settings, excludedIds, draftPoints = [], alignmentPoints = [] } = query;
  const candidates: SnapCandidates = { points: [], lines: [] };
  const isIncluded = (drawing: ElementDrawing) => !excludedIds?.has(drawing.element.id);

  function addPoint(kind: PointSnapKind, point: Point2, elementId: string | null) {
    const isEnabled = kind === "wireframe-point" || settings[kind];
    if (isEnabled && isPointInBounds(point, bounds))
      candidates.points.push({ kind, point, elementId });
  }

  for (const drawing of findSnapDrawings(query, bounds)) {
    const { id } = drawing.element;
    for (const segment of findOutlineSegments(drawing, bounds)) {
      const { start, end } = segment;
      if (segment.isStartCorner) addPoint("endpoint", start, id);
      if (segment.isEndCorner) addPoint("endpoint", end, id);
      if (segment.isStraight) addPoint("midpoint", getMidpoint(start, end), id);
      if (settings.guides) candidates.lines.push({ kind: "edge", start, end });
    }
    for (const ellipse of drawing.outlines?.flatMap((outline) => getEllipse(outline) ?? []) ?? []) {
      addPoint("midpoint", ellipse.center, id);
      for (const point of getQuadrantPoints(ellipse)) addPoint("endpoint", point, id);
    }
  }

  const rectangles = settings.wireframe ? index.findWireframeRectangles(bounds) : [];
  for (const { element, outlines = [] } of rectangles.filter(isIncluded)) {
    const { points, lines } = getWireframeSnaps(outlines[0]);
    for (const point of points) addPoint("wireframe-point", point, element.id);
    for (const line of lines) if (doBoundsIntersect(line, bounds)) candidates.lines.push(line);
  }

  for (const point of draftPoints) addPoint("endpoint", point, null);
  for (const point of settings.guides ? alignmentPoints : []) {
    candidates.lines.push(...getAlignmentLines(point, bounds));
  }
  return candidates;
}

import { roundToStep } from "@/geometry/scalar";
import {
  getDistanceToSegment,
  getNearestPointOnSegment,
  intersectLines,
  intersectSegments,
} from "@/geometry/segment";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Segment } from "@/geometry/types";
import { arePointsEqual, getScreenDistance, roundPoint } from "@/geometry/vector2";

import { findCornerGuide, type GuideAxis } from "./corner-guides";
import { type CandidateQuery, collectSnapCandidates } from "./snap-candidates";
import { type LineCandidate, POINT_SNAP_KINDS, type PointCandidate, type Snap } from "./types";
import {
  getPlaneBounds,
  projectPlanePoint,
  toPlaneDistance,
  type Viewport,
} from "../viewport/viewport";

export interface SnapQuery extends CandidateQuery {
  readonly viewport: Viewport;
  /** In screen points. */
  readonly tolerance: number;
  readonly gridSpacing: number;
  /** Locks the result to the horizontal or vertical line through this point. */
  readonly orthogonalOrigin?: Point2;
}

/** Only this many of the nearest lines are intersected, because the cost is quadratic. */
const MAX_INTERSECTED_LINE_COUNT = 24;

const AXES = [0, 1] as const;

const CLOSE_TOLERANCE_RATIO = 1 / 8;

/** The candidates around one point, and the means to choose the nearest within the tolerance. */
function createNeighborhood(center: Point2, query: SnapQuery) {
  const { viewport, tolerance } = query;
  const screenCenter = projectPlanePoint(viewport, center);
  const measureDistance = (point: Point2) =>
    getScreenDistance(screenCenter, projectPlanePoint(viewport, point));

  function sortByDistance<Item extends { readonly point: Point2 }>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, distance: measureDistance(item.point) }))
      .filter(({ distance }) => distance <= tolerance)
      .sort((a, b) => a.distance - b.distance)
      .map(({ item }) => item);
  }

  const findNearest = (snaps: readonly Snap[]): Snap | undefined => sortByDistance(snaps)[0];

  function findRankedPoint(points: readonly PointCandidate[]): Snap | undefined {
    for (const kind of POINT_SNAP_KINDS) {
      const snap = findNearest(points.filter((candidate) => candidate.kind === kind));
      if (snap) return snap;
    }
  }

  const candidates = collectSnapCandidates(
    query,
    getPlaneBounds(viewport, screenCenter, tolerance),
  );

  /** Where the finger covers many lines, a corner's guide would not be legible. */
  function findCornerGuides(axes: readonly GuideAxis[]): LineCandidate[] {
    if (!query.settings.guides || candidates.lines.length > MAX_INTERSECTED_LINE_COUNT) return [];
    const guideQuery = { ...query, pixelSize: toPlaneDistance(viewport, center, 1) };
    return axes.flatMap((axis) => findCornerGuide(center, axis, guideQuery) ?? []);
  }

  return { ...candidates, findCornerGuides, sortByDistance, findNearest, findRankedPoint };
}

function getGuides(point: Point2, lines: readonly LineCandidate[]): Segment[] {
  return lines.flatMap(({ guideOrigin }) =>
    guideOrigin ? { start: guideOrigin, end: point } : [],
  );
}

function getGridPoint(point: Point2, gridSpacing: number): Point2 {
  return [roundToStep(point[0], gridSpacing), roundToStep(point[1], gridSpacing)];
}

function isLineEnd(point: Point2, { start, end }: Segment): boolean {
  return arePointsEqual(point, start) || arePointsEqual(point, end);
}

/** Two segments that only share an end, as along a curve, do not intersect. */
function getIntersections(lines: readonly LineCandidate[]): Snap[] {
  return lines.flatMap((line, index) =>
    lines.slice(index + 1).flatMap((otherLine): Snap | [] => {
      const point = intersectSegments(line, otherLine);
      if (!point || (isLineEnd(point, line) && isLineEnd(point, otherLine))) return [];
      return { kind: "intersection", point, guides: getGuides(point, [line, otherLine]) };
    }),
  );
}

function runsAlongAxis({ start, end }: Segment, axis: GuideAxis): boolean {
  return Math.abs(end[1 - axis] - start[1 - axis]) <= POINT_TOLERANCE;
}

function isAxisAligned(line: Segment): boolean {
  return AXES.some((axis) => runsAlongAxis(line, axis));
}

/**
 * An endpoint has the highest rank, so one that is close to the cursor is the result. This spares
 * the search of thousands of lines under the finger in a dense drawing.
 */
function findCloseEndpoint(cursor: Point2, query: SnapQuery): Snap | undefined {
  const { points, findNearest } = createNeighborhood(cursor, {
    ...query,
    tolerance: query.tolerance * CLOSE_TOLERANCE_RATIO,
    settings: { ...query.settings, midpoint: false, wireframe: false, guides: false },
  });
  return findNearest(points);
}

function findFreeSnap(cursor: Point2, query: SnapQuery): Snap | undefined {
  const { points, lines, sortByDistance, findNearest, findRankedPoint, findCornerGuides } =
    createNeighborhood(cursor, query);
  const pointSnap = findRankedPoint(points);
  if (pointSnap) return pointSnap;

  const nearLines = sortByDistance(
    lines.map((line) => ({ line, point: getNearestPointOnSegment(cursor, line) })),
  ).map(({ line }) => line);
  const intersection = findNearest(
    getIntersections(nearLines.slice(0, MAX_INTERSECTED_LINE_COUNT)),
  );
  if (intersection) return intersection;

  const nearLine = nearLines.find(({ kind }) => kind !== "edge") ?? nearLines.at(0);
  const cornerGuides = findCornerGuides(
    AXES.filter((axis) => !nearLine || !runsAlongAxis(nearLine, axis)),
  );
  const [line, ...crossingGuides] = nearLine ? [nearLine, ...cornerGuides] : cornerGuides;
  const guideCrossing = findNearest(
    crossingGuides.flatMap((guide) => getIntersections([line, guide])),
  );
  if (guideCrossing) return { ...guideCrossing, kind: "alignment" };

  const gridPoint = getGridPoint(cursor, query.gridSpacing);
  const gridSnap = query.settings.grid
    ? findNearest([{ kind: "grid", point: gridPoint }])
    : undefined;
  if (!line) return gridSnap;
  // Along a horizontal or vertical line, the grid still rounds the free coordinate.
  const point = getNearestPointOnSegment(
    gridSnap && isAxisAligned(line) ? gridPoint : cursor,
    line,
  );
  return { kind: line.kind, point, guides: getGuides(point, [line]) };
}

function findOrthogonalSnap(cursor: Point2, origin: Point2, query: SnapQuery): Snap {
  const isHorizontal = Math.abs(cursor[0] - origin[0]) >= Math.abs(cursor[1] - origin[1]);
  const lockPoint = (point: Point2): Point2 =>
    isHorizontal ? [point[0], origin[1]] : [origin[0], point[1]];
  const lockedAxis = isHorizontal ? 1 : 0;
  const isOnAxis = ({ point }: PointCandidate) =>
    Math.abs(point[lockedAxis] - origin[lockedAxis]) <= POINT_TOLERANCE;

  const lockedCursor = lockPoint(cursor);
  const { points, lines, findNearest, findRankedPoint, findCornerGuides } = createNeighborhood(
    lockedCursor,
    query,
  );
  const axis = { start: origin, end: lockPoint([origin[0] + 1, origin[1] + 1]) };
  const findCrossing = (line: LineCandidate): Snap | [] => {
    const point = intersectLines(axis, line);
    if (!point || getDistanceToSegment(point, line) > POINT_TOLERANCE) return [];
    const kind = line.kind === "edge" ? "intersection" : line.kind;
    return { kind, point, guides: getGuides(point, [line]) };
  };
  const crossings = lines.flatMap(findCrossing);

  function alignWithPointUnderCursor(): Snap | undefined {
    const neighborhood = createNeighborhood(cursor, query);
    const source = neighborhood.findRankedPoint(neighborhood.points)?.point;
    if (!source) return undefined;
    const point = lockPoint(source);
    return { kind: "alignment", point, guides: [{ start: source, end: point }] };
  }

  const gridSnap: Snap = {
    kind: "grid",
    point: lockPoint(getGridPoint(cursor, query.gridSpacing)),
  };
  return (
    findRankedPoint(points.filter(isOnAxis)) ??
    alignWithPointUnderCursor() ??
    findNearest(crossings.filter(({ kind }) => kind === "intersection")) ??
    findNearest(crossings) ??
    findNearest(findCornerGuides([lockedAxis]).flatMap(findCrossing)) ??
    findNearest(query.settings.grid ? [gridSnap] : []) ?? { kind: null, point: lockedCursor }
  );
}

/** Among the candidates within the tolerance, rank decides first and distance second. */
export function findSnap(cursor: Point2, query: SnapQuery): Snap {
  const snap = query.orthogonalOrigin
    ? findOrthogonalSnap(cursor, query.orthogonalOrigin, query)
    : (findCloseEndpoint(cursor, query) ??
      findFreeSnap(cursor, query) ?? { kind: null, point: cursor });
  return { ...snap, point: roundPoint(snap.point) };
}

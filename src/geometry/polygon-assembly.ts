import { containsBounds, expandBounds, getBounds } from "./bounds";
import { isPointBetween, removeCollinearPoints } from "./collinear-points";
import { PointWelder } from "./point-welder";
import { getSignedArea, isPointInContour, orientContour } from "./polygon";
import { getSegments } from "./segment";
import { POINT_TOLERANCE } from "./tolerances";
import type { Contour, Polygon, Segment } from "./types";
import { getDistance, getMidpoint } from "./vector2";

export interface PolygonAssembly {
  readonly polygons: Polygon[];
  /** The segments that are part of no loop. */
  readonly openSegments: Segment[];
}

/** Gives each clockwise loop to the smallest counter-clockwise loop around it, as a hole. */
function nestLoops(loops: readonly Contour[]): Polygon[] {
  if (loops.length === 1) return [{ boundary: loops[0], holes: [] }];
  const entries = loops
    .map((loop) => ({
      loop,
      area: getSignedArea(loop),
      bounds: getBounds(loop),
      holes: new Array<Contour>(),
    }))
    .sort((a, b) => Math.abs(a.area) - Math.abs(b.area));
  const outerEntries = entries.filter(({ area }) => area > 0);

  const polygons: Polygon[] = [];
  for (const { loop, area, bounds, holes } of entries) {
    const innerBounds = expandBounds(bounds, -POINT_TOLERANCE);
    const parent =
      area < 0 &&
      outerEntries.find(
        (outer) =>
          outer.area > -area + POINT_TOLERANCE ** 2 &&
          containsBounds(outer.bounds, innerBounds) &&
          isPointInContour(getMidpoint(loop[0], loop[1]), outer.loop),
      );
    if (parent) parent.holes.push(loop);
    else polygons.push({ boundary: loop, holes });
  }
  return polygons;
}

/**
 * Joins directed segments, each with the interior on its left, into polygons without collinear
 * vertices. Where several segments leave one point the earliest is taken, so outlines that touch
 * stay apart when `segments` lists them one after the other.
 */
export function assemblePolygons(segments: readonly Segment[]): PolygonAssembly {
  const welder = new PointWelder();
  const successorIds: number[][] = [];
  for (let index = 0; index < segments.length; index++) {
    const { start, end } = segments[index];
    const startId = welder.getId(start[0], start[1]);
    const endId = welder.getId(end[0], end[1]);
    successorIds[startId] ??= [];
    successorIds[endId] ??= [];
    if (startId !== endId) successorIds[startId].push(endId);
  }

  const loops: Contour[] = [];
  const openSegments: Segment[] = [];
  const getPoint = (id: number) => welder.getPoint2(id);
  const isOnPath = successorIds.map(() => false);
  for (let firstId = 0; firstId < successorIds.length; firstId++) {
    if (successorIds[firstId].length === 0) continue;
    const path = [firstId];
    while (path.length > 0) {
      const id = path[path.length - 1];
      const nextId = successorIds[id].shift();
      isOnPath[id] = nextId !== undefined;
      if (nextId === undefined) {
        path.pop();
        if (path.length === 0) break;
        openSegments.push({ start: getPoint(path[path.length - 1]), end: getPoint(id) });
        continue;
      }
      if (isOnPath[nextId]) {
        const loopIds = path.splice(path.lastIndexOf(nextId));
        for (const loopId of loopIds) isOnPath[loopId] = false;
        const loop = removeCollinearPoints({ points: loopIds.map(getPoint), closed: true });
        if (loop.length >= 3) loops.push(loop);
      }
      path.push(nextId);
    }
  }
  return { polygons: nestLoops(loops), openSegments };
}

function getHoleSegments(holes: readonly Contour[]): Segment[] {
  return holes.flatMap((hole) =>
    getSegments({ points: orientContour(hole, "clockwise"), closed: true }),
  );
}

/**
 * Subtracts disjoint `contours` that lie inside `polygon`. A contour with a side on the polygon's
 * outline makes a notch or splits it. Unlike `subtractPolygons`, this rounds no coordinate.
 */
export function subtractInnerContours(polygon: Polygon, contours: readonly Contour[]): Polygon[] {
  if (contours.length === 0) return [polygon];
  const boundary = orientContour(polygon.boundary, "counter-clockwise");
  const outline = getSegments({ points: boundary, closed: true }).concat(
    getHoleSegments(polygon.holes),
  );
  const keptSegments: Segment[] = [];
  let innerSegments = getHoleSegments(contours);
  for (const { start, end } of outline) {
    const overlaps = innerSegments
      .filter(
        (inner) => isPointBetween(inner.start, start, end) && isPointBetween(inner.end, start, end),
      )
      .sort((a, b) => getDistance(start, a.end) - getDistance(start, b.end));
    // An overlap runs against the outline, so the outline stops at its end and resumes at its start.
    let resumePoint = start;
    for (const overlap of overlaps) {
      keptSegments.push({ start: resumePoint, end: overlap.end });
      resumePoint = overlap.start;
    }
    keptSegments.push({ start: resumePoint, end });
    if (overlaps.length > 0)
      innerSegments = innerSegments.filter((inner) => !overlaps.includes(inner));
  }
  return assemblePolygons(keptSegments.concat(innerSegments)).polygons;
}

import { containsBounds, expandBounds, getBounds } from "./bounds";
import { removeCollinearPoints } from "./collinear-points";
import { PointWelder } from "./point-welder";
import { getSignedArea, isPointInContour } from "./polygon";
import { POINT_TOLERANCE } from "./tolerances";
import type { Contour, Polygon, Segment } from "./types";
import { getMidpoint } from "./vector2";

interface PolygonAssembly {
  readonly polygons: Polygon[];
  /** The segments that are part of no loop. */
  readonly openSegments: Segment[];
}

/** Gives each clockwise loop to the smallest counter-clockwise loop around it, as a hole. */
export function nestLoops(loops: readonly Contour[]): Polygon[] {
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

function traceLoops(segments: readonly Segment[]): { loops: Contour[]; openSegments: Segment[] } {
  const welder = new PointWelder();
  const successorIds: number[][] = [];
  let endId = 0;
  for (let index = 0; index < segments.length; index++) {
    const { start, end } = segments[index];
    const continuesPrevious = index > 0 && segments[index - 1].end === start;
    const startId = continuesPrevious ? endId : welder.getId(start[0], start[1]);
    endId = welder.getId(end[0], end[1]);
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
  return { loops, openSegments };
}

/**
 * Joins directed segments, each with the interior on its left, into polygons without collinear
 * vertices. Where several segments leave one point the earliest is taken, so outlines that touch
 * stay apart when `segments` lists them one after the other.
 */
export function assemblePolygons(segments: readonly Segment[]): PolygonAssembly {
  const { loops, openSegments } = traceLoops(segments);
  return { polygons: nestLoops(loops), openSegments };
}

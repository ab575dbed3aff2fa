import { isPointBetween, removeCollinearPoints } from "./collinear-points";
import { getSignedArea, orientContour } from "./polygon";
import { nestLoops } from "./polygon-assembly";
import type { Contour, Point2, Polygon } from "./types";
import { getDistance } from "./vector2";

/** A vertex of a loop that has the interior on its left. */
interface Vertex {
  readonly point: Point2;
  next: Vertex | null;
}

interface Side {
  readonly start: Vertex;
  readonly end: Vertex;
}

function createSides(contour: Contour): Side[] {
  const vertices = contour.map((point): Vertex => ({ point, next: null }));
  return vertices.map((start, index) => {
    const end = vertices[index + 1 < vertices.length ? index + 1 : 0];
    start.next = end;
    return { start, end };
  });
}

/** Returns the index of the side of `outline` that `side` lies on, or −1. */
function findContainingSide(outline: readonly Side[], side: Side): number {
  const { point } = side.start;
  for (let index = 0; index < outline.length; index++) {
    const { start, end } = outline[index];
    if (!isPointBetween(point, start.point, end.point)) continue;
    if (isPointBetween(side.end.point, start.point, end.point)) return index;
  }
  return -1;
}

/** Links the contour of each of `overlaps` into `side`. They lie on it in the opposite direction. */
function spliceOverlaps({ start, end }: Side, overlaps: Side[]): void {
  const measureOverlap = (overlap: Side) => getDistance(start.point, overlap.end.point);
  let vertex = start;
  for (const overlap of overlaps.sort((a, b) => measureOverlap(a) - measureOverlap(b))) {
    vertex.next = overlap.end;
    vertex = overlap.start;
  }
  vertex.next = end;
}

/** Unlinks the loop, so that it is not extracted again from another vertex. */
function extractLoop(firstVertex: Vertex): Contour {
  const points: Point2[] = [];
  let vertex = firstVertex;
  while (vertex.next) {
    const { point, next } = vertex;
    points.push(point);
    vertex.next = null;
    vertex = next;
  }
  return removeCollinearPoints({ points, closed: true });
}

/**
 * Subtracts disjoint `contours` that lie inside `polygon`. A contour with a side on the polygon's
 * outline makes a notch or splits it. Unlike `subtractPolygons`, this rounds no coordinate.
 */
export function subtractInnerContours(polygon: Polygon, contours: readonly Contour[]): Polygon[] {
  const outline = createSides(orientContour(polygon.boundary, "counter-clockwise")).concat(
    polygon.holes.flatMap((hole) => createSides(orientContour(hole, "clockwise"))),
  );
  const overlapsBySide: Side[][] = [];
  const loops: Contour[] = [];
  for (const contour of contours) {
    const hole = orientContour(contour, "clockwise");
    let touchesOutline = false;
    for (const side of createSides(hole)) {
      const index = findContainingSide(outline, side);
      if (index < 0) continue;
      (overlapsBySide[index] ??= []).push(side);
      touchesOutline = true;
    }
    if (!touchesOutline) loops.push(hole);
  }
  overlapsBySide.forEach((overlaps, index) => spliceOverlaps(outline[index], overlaps));

  for (const { start } of outline.concat(overlapsBySide.flat())) {
    const loop = start.next && extractLoop(start);
    if (loop && loop.length >= 3) loops.push(loop);
  }
  const boundaries = loops.filter((loop) => getSignedArea(loop) > 0);
  if (boundaries.length !== 1) return nestLoops(loops);
  return [{ boundary: boundaries[0], holes: loops.filter((loop) => loop !== boundaries[0]) }];
}

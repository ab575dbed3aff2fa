import RBush from "rbush";

import { expandBounds, getBounds } from "./bounds";
import { removeCollinearPoints } from "./collinear-points";
import { findSelfIntersection } from "./contour-intersection";
import { getSignedArea, removeRepeatedPoints } from "./polygon";
import { getDistanceToSegment, getSegmentBounds, getSegments, intersectLines } from "./segment";
import { PARALLEL_TOLERANCE, PLANE_TOLERANCE, POINT_TOLERANCE } from "./tolerances";
import type { Bounds, Point2, Polyline, Segment } from "./types";
import {
  addScaledVector,
  getCrossProduct,
  getDirection,
  getDotProduct,
  getPerpendicular,
  roundPoint,
  subtractVectors,
} from "./vector2";

/** A corner whose mitre would reach further than this multiple of the distance is squared off. */
const MITER_LIMIT = 4;
const MIN_MITER_TURN_COSINE = 2 / MITER_LIMIT ** 2 - 1;

/** A segment of the source, in a doubly linked list of those that have not collapsed. */
interface Side extends Segment {
  readonly direction: Point2;
  previous: Side | null;
  next: Side | null;
  /** The fraction of the distance at which its length reaches zero. Infinity when it does not. */
  collapseFraction: number;
}

function shiftSide({ start, end, direction }: Side, distance: number): Segment {
  const left = getPerpendicular(direction);
  return {
    start: addScaledVector(start, left, distance),
    end: addScaledVector(end, left, distance),
  };
}

/** Returns `side` moved `distance` to its left and mitred with its neighbours. */
function getMiteredSegment(side: Side, distance: number): Segment {
  const segment = shiftSide(side, distance);
  const getMiterPoint = (neighbor: Side | null) =>
    neighbor && intersectLines(segment, shiftSide(neighbor, distance));
  return {
    start: getMiterPoint(side.previous) ?? segment.start,
    end: getMiterPoint(side.next) ?? segment.end,
  };
}

/** Negative when the side's ends have passed each other. */
function getMiteredLength(side: Side, distance: number): number {
  const { start, end } = getMiteredSegment(side, distance);
  return getDotProduct(subtractVectors(end, start), side.direction);
}

function updateCollapseFraction(side: Side, distance: number): void {
  const finalLength = getMiteredLength(side, distance);
  if (finalLength > POINT_TOLERANCE) {
    side.collapseFraction = Infinity;
    return;
  }
  const initialLength = getMiteredLength(side, 0);
  side.collapseFraction =
    initialLength > POINT_TOLERANCE ? initialLength / (initialLength - finalLength) : 0;
}

function linkSides(polyline: Polyline): Side[] {
  const sides = getSegments(polyline).map(({ start, end }): Side => ({
    start,
    end,
    direction: getDirection(start, end),
    previous: null,
    next: null,
    collapseFraction: Infinity,
  }));
  for (let index = polyline.closed ? 0 : 1; index < sides.length; index++) {
    const previous = sides[(index + sides.length - 1) % sides.length];
    previous.next = sides[index];
    sides[index].previous = previous;
  }
  return sides;
}

/** Returns the sides that still have a length at `distance`, removing the others as they collapse. */
function removeCollapsedSides(allSides: readonly Side[], distance: number): readonly Side[] {
  let sides = allSides;
  function removeSide(side: Side): void {
    const { previous, next } = side;
    // Parallel sides cannot be mitred: they are a slot that has closed, or one straight line.
    const areNeighborsParallel =
      previous &&
      next &&
      previous !== next &&
      Math.abs(getCrossProduct(previous.direction, next.direction)) <= PARALLEL_TOLERANCE;
    const shorterNeighbor =
      areNeighborsParallel &&
      (getMiteredLength(previous, distance) < getMiteredLength(next, distance) ? previous : next);
    sides = sides.filter((other) => other !== side);
    if (previous) previous.next = next;
    if (next) next.previous = previous;
    if (previous) updateCollapseFraction(previous, distance);
    if (next) updateCollapseFraction(next, distance);
    if (shorterNeighbor) removeSide(shorterNeighbor);
  }

  for (const side of sides) updateCollapseFraction(side, distance);
  while (sides.length > 0) {
    const earliest = sides.reduce((a, b) => (b.collapseFraction < a.collapseFraction ? b : a));
    if (earliest.collapseFraction === Infinity) break;
    removeSide(earliest);
  }
  return sides;
}

/** Returns the vertices at the start of the moved `side`: its mitre, or two past the mitre limit. */
function getStartVertices(side: Side, distance: number): Point2[] {
  const { previous, direction } = side;
  const exceedsMiterLimit =
    previous &&
    getDotProduct(previous.direction, direction) < MIN_MITER_TURN_COSINE &&
    getCrossProduct(previous.direction, direction) * distance <= 0;
  if (!exceedsMiterLimit) return [getMiteredSegment(side, distance).start];
  return [
    addScaledVector(shiftSide(previous, distance).end, previous.direction, Math.abs(distance)),
    addScaledVector(shiftSide(side, distance).start, direction, -Math.abs(distance)),
  ];
}

/** Cuts out each loop. A closed contour keeps the part with the larger area in `winding`. */
function removeLoops({ points, closed }: Polyline, winding: number): Point2[] {
  const distinctPoints = removeRepeatedPoints({ points, closed });
  const contact = findSelfIntersection({ points: distinctPoints, closed });
  if (!contact) return removeCollinearPoints({ points: distinctPoints, closed });
  const loopStart = contact.firstSegmentIndex + 1;
  const loopEnd = contact.secondSegmentIndex + 1;
  const loop = [contact.point].concat(distinctPoints.slice(loopStart, loopEnd));
  const remainder = distinctPoints
    .slice(0, loopStart)
    .concat([contact.point], distinctPoints.slice(loopEnd));
  const keepsLoop = closed && getSignedArea(loop) * winding > getSignedArea(remainder) * winding;
  return removeLoops({ points: keepsLoop ? loop : remainder, closed }, winding);
}

/** Returns how many of `points` are at least `clearance` from `source`. */
function countClearPoints(points: readonly Point2[], source: Polyline, clearance: number): number {
  const segmentIndex = new RBush<Bounds & Segment>().load(
    getSegments(source).map((segment) => ({ ...segment, ...getSegmentBounds(segment) })),
  );
  return points.filter((point) =>
    segmentIndex
      .search(expandBounds(getBounds([point]), clearance))
      .every((segment) => getDistanceToSegment(point, segment) >= clearance),
  ).length;
}

/**
 * Returns the mitred parallel of `polyline`. A positive `distance` is outward for a closed contour
 * and to the left for an open one. Segments that collapse are removed, a contour that splits keeps
 * its largest part, and the result is null when nothing valid is left.
 */
export function offsetPolyline(polyline: Polyline, distance: number): Point2[] | null {
  const { closed } = polyline;

  const source = {
    points: removeCollinearPoints({ points: removeRepeatedPoints(polyline), closed }),
    closed,
  };
  const winding = getSignedArea(source.points) < 0 ? -1 : 1;
  const leftDistance = closed ? -distance * winding : distance;
  const sides = removeCollapsedSides(linkSides(source), leftDistance);
  if (sides.length < (closed ? 3 : 1)) return null;

  const vertices = sides.flatMap((side) => getStartVertices(side, leftDistance));
  if (!closed) vertices.push(shiftSide(sides[sides.length - 1], leftDistance).end);
  // The parallel of a stroke that crosses itself has to cross itself too.
  if (findSelfIntersection(source)) return vertices.map(roundPoint);

  const points = removeLoops({ points: vertices, closed }, winding).map(roundPoint);
  const clearPointCount = countClearPoints(points, source, Math.abs(distance) - PLANE_TOLERANCE);
  // The end of an open stroke may stop close to another part of it, as beside a doorway.
  const isValid = closed
    ? clearPointCount === points.length && getSignedArea(points) * winding > 0
    : clearPointCount > 0 && points.length >= 2;
  return isValid ? points : null;
}

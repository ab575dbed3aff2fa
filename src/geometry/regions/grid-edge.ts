import { getOrientation } from "../segment";
import type { Point2, Segment } from "../types";
import { compareFractions, createFraction, type Fraction } from "./fraction";

/**
 * A segment whose `start` and `end` are in whole grid steps. Cross products of integers are exact,
 * so edges agree on where and in which order they cross, and the traversal needs no tolerance.
 */
export interface GridEdge extends Segment {
  /** Decides between edges that overlap. */
  readonly id: number;
  /** The unrounded segment in metres, in the same direction. */
  readonly exactSegment: Segment;
  /** In radians. Identical for edges with the same direction. */
  readonly angle: number;
}

/** A point that an edge shares with `otherEdge`. */
interface Crossing {
  readonly fraction: Fraction;
  readonly otherEdge: GridEdge;
  readonly otherFraction: Fraction;
}

/** All crossings at one point of an edge. */
export interface Junction {
  readonly fraction: Fraction;
  readonly crossings: Crossing[];
}

export function createGridEdge(
  id: number,
  { start, end }: Segment,
  exactSegment: Segment,
): GridEdge {
  // Adding 0 removes negative zero, which would reverse a vertical edge.
  const deltaX = end[0] - start[0] + 0;
  const angle = Math.atan((end[1] - start[1]) / deltaX) + (deltaX < 0 ? Math.PI : 0);
  return { id, start, end, exactSegment, angle };
}

/** `point` is on the edge's line. Returns null when it is beyond either end. */
function locateCollinearPoint({ start, end }: GridEdge, point: Point2): Fraction | null {
  const axis = start[0] === end[0] ? 1 : 0;
  const offset = point[axis] - start[axis];
  if (offset * (point[axis] - end[axis]) > 0) return null;
  return createFraction(Math.abs(offset), Math.abs(end[axis] - start[axis]));
}

/** The arguments are the orientations of an edge's ends about a line that crosses it. */
function locateCrossing(startSide: number, endSide: number): Fraction {
  // Probes lie half a step off the grid, and doubling makes their orientations whole.
  return createFraction(2 * Math.abs(startSide), 2 * Math.abs(startSide - endSide));
}

function appendCollinearCrossings(
  crossings: Crossing[],
  edge: GridEdge,
  otherEdge: GridEdge,
): void {
  for (const point of [edge.start, edge.end, otherEdge.start, otherEdge.end]) {
    const fraction = locateCollinearPoint(edge, point);
    const otherFraction = locateCollinearPoint(otherEdge, point);
    if (fraction && otherFraction) crossings.push({ fraction, otherEdge, otherFraction });
  }
}

function appendCrossings(crossings: Crossing[], edge: GridEdge, otherEdge: GridEdge): void {
  const otherStartSide = getOrientation(edge, otherEdge.start);
  const otherEndSide = getOrientation(edge, otherEdge.end);
  if (otherStartSide * otherEndSide > 0) return;
  if (otherStartSide === otherEndSide) return appendCollinearCrossings(crossings, edge, otherEdge);

  const startSide = getOrientation(otherEdge, edge.start);
  const endSide = getOrientation(otherEdge, edge.end);
  if (startSide * endSide > 0) return;
  crossings.push({
    fraction: locateCrossing(startSide, endSide),
    otherEdge,
    otherFraction: locateCrossing(otherStartSide, otherEndSide),
  });
}

/** Returns the points that `edge` shares with `otherEdges`, from its start to its end. */
export function findJunctions(edge: GridEdge, otherEdges: ReadonlySet<GridEdge>): Junction[] {
  const crossings: Crossing[] = [];
  otherEdges.forEach((otherEdge) => appendCrossings(crossings, edge, otherEdge));
  crossings.sort((a, b) => compareFractions(a.fraction, b.fraction));

  const junctions: Junction[] = [];
  for (let index = 0; index < crossings.length; index++) {
    const crossing = crossings[index];
    if (index > 0 && compareFractions(crossing.fraction, crossings[index - 1].fraction) === 0) {
      junctions[junctions.length - 1].crossings.push(crossing);
    } else {
      junctions.push({ fraction: crossing.fraction, crossings: [crossing] });
    }
  }
  return junctions;
}

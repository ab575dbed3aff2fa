import { getOrientation, getProjectionFraction } from "../segment";
import type { Point2, Segment } from "../types";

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

/** A point that an edge shares with `otherEdge`. A fraction is 0 at a start and 1 at an end. */
interface Crossing {
  readonly fraction: number;
  readonly otherEdge: GridEdge;
  readonly otherFraction: number;
}

/** All crossings at one point of an edge. */
export interface Junction {
  readonly fraction: number;
  readonly crossings: Crossing[];
}

/** Absorbs the rounding of cross products above 2⁵³, between edges about a kilometre long. */
export const FRACTION_TOLERANCE = 1e-14;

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

function appendCollinearCrossings(
  crossings: Crossing[],
  edge: GridEdge,
  otherEdge: GridEdge,
): void {
  const points = [edge.start, edge.end, otherEdge.start, otherEdge.end];
  for (let index = 0; index < points.length; index++) {
    const fraction = getProjectionFraction(points[index], edge);
    if (fraction < 0 || fraction > 1) continue;
    const otherFraction = getProjectionFraction(points[index], otherEdge);
    if (otherFraction < 0 || otherFraction > 1) continue;
    crossings.push({ fraction, otherEdge, otherFraction });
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
    fraction: startSide / (startSide - endSide),
    otherEdge,
    otherFraction: otherStartSide / (otherStartSide - otherEndSide),
  });
}

/** Returns the points that `edge` shares with `otherEdges`, from its start to its end. */
export function findJunctions(edge: GridEdge, otherEdges: ReadonlySet<GridEdge>): Junction[] {
  const crossings: Crossing[] = [];
  otherEdges.forEach((otherEdge) => appendCrossings(crossings, edge, otherEdge));
  crossings.sort((a, b) => a.fraction - b.fraction);

  const junctions: Junction[] = [];
  for (let index = 0; index < crossings.length; index++) {
    const crossing = crossings[index];
    if (index > 0 && crossing.fraction - crossings[index - 1].fraction <= FRACTION_TOLERANCE) {
      junctions[junctions.length - 1].crossings.push(crossing);
    } else {
      junctions.push({ fraction: crossing.fraction, crossings: [crossing] });
    }
  }
  return junctions;
}

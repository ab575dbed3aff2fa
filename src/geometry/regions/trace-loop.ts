import type { Point2 } from "../types";
import { interpolatePoints } from "../vector2";
import type { Arrangement } from "./arrangement";
import { compareFractions, type Fraction } from "./fraction";
import type { GridEdge, Junction } from "./grid-edge";

/** A point where a traversal changes edge or reverses. */
export interface Corner {
  readonly gridPoint: Point2;
  readonly incomingEdge: GridEdge;
  readonly outgoingEdge: GridEdge;
  /** In radians, positive to the left. It is −π at a dangling end. */
  readonly turn: number;
}

/** One connected border of a face, with the face on its left. It follows dangling lines both ways. */
export interface Loop {
  readonly corners: readonly Corner[];
  /** The face's outer border, the outline of an island in it, or the first part of either. */
  readonly kind: "border" | "island" | "unfinished";
  readonly junctions: readonly Junction[];
}

/** A way to leave a junction, which lies at `fraction` of `edge`. */
interface Exit {
  readonly edge: GridEdge;
  readonly fraction: Fraction;
  readonly isForward: boolean;
  /** Radians clockwise from the way back: π is straight on, and 2π reverses. */
  readonly sweep: number;
}

const FULL_TURN = 2 * Math.PI;

function getHeading(edge: GridEdge, isForward: boolean): number {
  return isForward ? edge.angle : edge.angle + Math.PI;
}

function findLeftmostExit(incomingEdge: GridEdge, isForward: boolean, junction: Junction): Exit {
  const backHeading = getHeading(incomingEdge, !isForward);
  let leftmost: Exit = {
    edge: incomingEdge,
    fraction: junction.fraction,
    isForward: !isForward,
    sweep: FULL_TURN,
  };
  const testExit = (edge: GridEdge, fraction: Fraction, isExitForward: boolean) => {
    if (fraction.value === (isExitForward ? 1 : 0)) return;
    const sweep =
      (backHeading - getHeading(edge, isExitForward) + FULL_TURN) % FULL_TURN || FULL_TURN;
    if (sweep < leftmost.sweep || (sweep === leftmost.sweep && edge.id < leftmost.edge.id)) {
      leftmost = { edge, fraction, isForward: isExitForward, sweep };
    }
  };
  testExit(incomingEdge, junction.fraction, isForward);
  for (let index = 0; index < junction.crossings.length; index++) {
    const crossing = junction.crossings[index];
    testExit(crossing.otherEdge, crossing.otherFraction, true);
    testExit(crossing.otherEdge, crossing.otherFraction, false);
  }
  return leftmost;
}

function findNextJunction(junctions: readonly Junction[], exit: Exit): Junction {
  let lowIndex = 0;
  let highIndex = junctions.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const order = compareFractions(junctions[middleIndex].fraction, exit.fraction);
    if (order < 0 || (order === 0 && exit.isForward)) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return junctions[exit.isForward ? highIndex : lowIndex];
}

/**
 * Follows `probe` to its first junction, then takes the leftmost exit of every junction until the
 * path repeats. After `maxJunctionCount` junctions it returns the unfinished path.
 */
export function traceLoop(
  arrangement: Arrangement,
  probe: GridEdge,
  maxJunctionCount = Infinity,
): Loop {
  const forwardVisits = new Map<Junction, { cornerCount: number; totalTurn: number }>();
  const backwardVisits: typeof forwardVisits = new Map();
  const corners: Corner[] = [];
  const junctions: Junction[] = [];
  let edge = probe;
  let isForward = true;
  let junction = arrangement.getJunctions(probe)[0];
  let totalTurn = 0;

  while (junctions.length < maxJunctionCount) {
    const visits = isForward ? forwardVisits : backwardVisits;
    const firstVisit = visits.get(junction);
    if (firstVisit) {
      // The turns of an outer border sum to 2π, and those of an island's outline to −2π.
      const kind = totalTurn > firstVisit.totalTurn ? "border" : "island";
      return { corners: corners.slice(firstVisit.cornerCount), kind, junctions };
    }
    visits.set(junction, { cornerCount: corners.length, totalTurn });
    junctions.push(junction);

    const exit = findLeftmostExit(edge, isForward, junction);
    if (exit.edge !== edge || exit.isForward !== isForward) {
      const turn = Math.PI - exit.sweep;
      const gridPoint = interpolatePoints(edge.start, edge.end, junction.fraction.value);
      corners.push({ gridPoint, incomingEdge: edge, outgoingEdge: exit.edge, turn });
      totalTurn += turn;
    }
    edge = exit.edge;
    isForward = exit.isForward;
    junction = findNextJunction(arrangement.getJunctions(edge), exit);
  }
  return { corners, kind: "unfinished", junctions };
}

export function getGridContour(loop: Loop): Point2[] {
  return loop.corners.map((corner) => corner.gridPoint);
}

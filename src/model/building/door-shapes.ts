import { sampleArc } from "@/geometry/arc-sampling";
import { getIntervalLength, insetInterval, type Interval } from "@/geometry/interval";
import { transformPolylines } from "@/geometry/matrix2";
import type { Matrix2, Point2, Polyline } from "@/geometry/types";

import { createJambs, createOutline, getFrameWidth, type OpeningFootprint } from "./opening-shapes";

export const DOOR_STYLES = ["single", "double", "sliding"] as const;

export type DoorStyle = (typeof DOOR_STYLES)[number];

export interface DoorOperation {
  readonly doorStyle: DoorStyle;
  /** As seen from in front of the wall. A sliding door has its outer leaf on this side. */
  readonly hingeSide: "left" | "right";
  /** The face of the wall that the leaves open toward, or slide along. */
  readonly swing: "front" | "back";
}

type Door = OpeningFootprint & DoorOperation;

/** A closed leaf, in the coordinates of the plan symbol. */
export interface DoorLeaf {
  readonly x: Interval;
  readonly y: Interval;
  /** The jamb that it hangs on, or slides shut against. */
  readonly jamb: "left" | "right";
}

// In metres.
const LEAF_THICKNESS = 0.04;
const LEAF_GAP = 0.004;
const SLIDING_OVERLAP = 0.06;
const ARROW_DISTANCE = 0.14;

/** As a fraction of the arrow's length. */
const ARROW_HEAD_SIZE = 0.25;

const SWING_SEGMENT_COUNT = 18;

/** The leaves of a sliding door pass each other on two tracks, and the outer one comes first. */
export function getDoorLeaves({
  width,
  wallThickness,
  doorStyle,
  hingeSide,
  swing,
}: Door): DoorLeaf[] {
  const clearX = insetInterval([0, width], getFrameWidth(width));
  const clearWidth = getIntervalLength(clearX);
  const oppositeSide = hingeSide === "left" ? "right" : "left";

  function createLeaf(jamb: DoorLeaf["jamb"], leafWidth: number, recess = 0): DoorLeaf {
    const minX = jamb === "left" ? clearX[0] : clearX[1] - leafWidth;
    const minY = swing === "front" ? recess : wallThickness - recess - LEAF_THICKNESS;
    return { jamb, x: [minX, minX + leafWidth], y: [minY, minY + LEAF_THICKNESS] };
  }

  switch (doorStyle) {
    case "single":
      return [createLeaf(hingeSide, clearWidth)];
    case "double": {
      const leafWidth = (clearWidth - LEAF_GAP) / 2;
      return [createLeaf(hingeSide, leafWidth), createLeaf(oppositeSide, leafWidth)];
    }
    case "sliding": {
      const leafWidth = Math.min(clearWidth, (clearWidth + SLIDING_OVERLAP) / 2);
      const recess = LEAF_THICKNESS + LEAF_GAP;
      return [createLeaf(hingeSide, leafWidth), createLeaf(oppositeSide, leafWidth, recess)];
    }
  }
}

/** Maps x from the leaf's jamb along the leaf, and y out from the face that it opens toward. */
function getLeafMatrix({ x, jamb }: DoorLeaf, { swing, wallThickness }: Door): Matrix2 {
  const [scaleX, originX] = jamb === "left" ? [1, x[0]] : [-1, x[1]];
  const [scaleY, originY] = swing === "front" ? [-1, 0] : [1, wallThickness];
  return [scaleX, 0, 0, scaleY, originX, originY];
}

/** Returns the leaf open at a right angle, and the arc of its swing. */
function getSwingSymbol(leaf: DoorLeaf, door: Door): Polyline[] {
  const leafWidth = getIntervalLength(leaf.x);
  const arc = sampleArc([0, 0], [leafWidth, leafWidth], [0, 90], SWING_SEGMENT_COUNT);
  return transformPolylines(getLeafMatrix(leaf, door), [
    createOutline([0, LEAF_THICKNESS], [0, leafWidth]),
    { points: arc, closed: false },
  ]);
}

/** Returns an arrow beside the leaf, in the direction in which it slides open. */
function getSlideArrow(leaf: DoorLeaf, door: Door): Polyline[] {
  const length = getIntervalLength(leaf.x) / 2;
  const y = Math.min(ARROW_DISTANCE, length);
  const headSize = Math.min(ARROW_HEAD_SIZE * length, y);
  const tail: Point2 = [length / 2, y];
  const tip: Point2 = [tail[0] + length, y];
  const getBarb = (side: number): Point2 => [tip[0] - headSize, y + (side * headSize) / 2];
  return transformPolylines(getLeafMatrix(leaf, door), [
    { points: [tail, tip], closed: false },
    { points: [getBarb(1), tip, getBarb(-1)], closed: false },
  ]);
}

/** Returns the two jambs, then the leaves with their swings or their arrow. */
export function getDoorSymbol(door: Door): Polyline[] {
  const jambs = createJambs(door.width, [0, door.wallThickness]);
  const leaves = getDoorLeaves(door);
  return door.doorStyle === "sliding"
    ? [
        ...jambs,
        ...leaves.map(({ x, y }) => createOutline(x, y)),
        ...getSlideArrow(leaves[0], door),
      ]
    : [...jambs, ...leaves.flatMap((leaf) => getSwingSymbol(leaf, door))];
}

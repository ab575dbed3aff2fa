import RBush from "rbush";

import { expandBounds, getBounds } from "./bounds";
import { clipConeToBounds, type Cone } from "./cone";
import { clampNumber } from "./scalar";
import { POINT_TOLERANCE } from "./tolerances";
import type { Bounds, Bounds3, Point2 } from "./types";

export interface Box<Item> extends Bounds {
  readonly item: Item;
  readonly bounds: Bounds3;
}

// A cone is searched in steps, because the plan bounds of a long diagonal hold most of the plan.
/** In metres, in plan. */
const MIN_STEP_LENGTH = 5;
const MAX_STEP_COUNT = 32;

export function createBox<Item>(item: Item, bounds: Bounds3): Box<Item> {
  const { min, max } = bounds;
  return { minX: min[0], minY: min[1], maxX: max[0], maxY: max[1], item, bounds };
}

/** A spatial index of boxes. It sorts them in plan only, since buildings are wide and low. */
export class BoxTree<Item> {
  private readonly tree = new RBush<Box<Item>>();
  /** The number of box bottoms and tops at each Z. */
  private readonly countsByZ = new Map<number, number>();

  addBoxes(boxes: readonly Box<Item>[]): void {
    this.tree.load(boxes);
    for (const box of boxes) this.updateZCounts(box, 1);
  }

  removeBox(box: Box<Item>): void {
    this.tree.remove(box);
    this.updateZCounts(box, -1);
  }

  getBounds(): Bounds3 {
    const { minX, minY, maxX, maxY }: Bounds = this.tree.toJSON();
    let minZ = Infinity;
    let maxZ = -Infinity;
    for (const z of this.countsByZ.keys()) {
      if (z < minZ) minZ = z;
      if (z > maxZ) maxZ = z;
    }
    return { min: [minX, minY, minZ], max: [maxX, maxY, maxZ] };
  }

  /** Returns every item whose box `cone` meets, and some that it narrowly misses, in no order. */
  findItems(cone: Cone): Item[] {
    const interval = clipConeToBounds(cone, this.getBounds());
    if (!interval) return [];
    const { origin, direction, radius = 0, slope = 0 } = cone;
    const length = interval[1] - interval[0];
    const planLength = length * Math.hypot(direction[0], direction[1]);
    const stepLength = Math.max(MIN_STEP_LENGTH, 2 * (radius + interval[1] * slope));
    const stepCount = clampNumber(Math.ceil(planLength / stepLength), 1, MAX_STEP_COUNT);
    const getPlanPoint = (distance: number): Point2 => [
      origin[0] + direction[0] * distance,
      origin[1] + direction[1] * distance,
    ];

    const items = new Set<Item>();
    for (let index = 0; index < stepCount; index++) {
      const start = interval[0] + (length * index) / stepCount;
      const end = start + length / stepCount;
      const axisBounds = getBounds([getPlanPoint(start), getPlanPoint(end)]);
      const margin = radius + end * slope + POINT_TOLERANCE;
      for (const box of this.tree.search(expandBounds(axisBounds, margin))) {
        if (!items.has(box.item) && clipConeToBounds(cone, box.bounds)) items.add(box.item);
      }
    }
    return Array.from(items);
  }

  private updateZCounts({ bounds }: Box<Item>, increment: number): void {
    for (const z of [bounds.min[2], bounds.max[2]]) {
      const count = (this.countsByZ.get(z) ?? 0) + increment;
      if (count > 0) this.countsByZ.set(z, count);
      else this.countsByZ.delete(z);
    }
  }
}

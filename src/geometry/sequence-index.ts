import Flatbush from "flatbush";

import type { Bounds } from "./types";

const MAX_GROUP_LENGTH = 16;

/** The perimeter of a group's bounds is at most this many times the sum of its items' perimeters. */
const MAX_PERIMETER_RATIO = 4;

interface Group extends Bounds {
  readonly endIndex: number;
}

/** Returns the longest group of consecutive items from `startIndex` that lie close together. */
function createGroup(itemBounds: Float64Array, startIndex: number): Group {
  const maxEndIndex = Math.min(startIndex + MAX_GROUP_LENGTH, itemBounds.length / 4);
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let sizeSum = 0;
  let endIndex = startIndex;
  for (; endIndex < maxEndIndex; endIndex++) {
    const offset = 4 * endIndex;
    const itemMinX = itemBounds[offset];
    const itemMinY = itemBounds[offset + 1];
    const itemMaxX = itemBounds[offset + 2];
    const itemMaxY = itemBounds[offset + 3];
    const nextMinX = itemMinX < minX ? itemMinX : minX;
    const nextMinY = itemMinY < minY ? itemMinY : minY;
    const nextMaxX = itemMaxX > maxX ? itemMaxX : maxX;
    const nextMaxY = itemMaxY > maxY ? itemMaxY : maxY;
    sizeSum += itemMaxX - itemMinX + (itemMaxY - itemMinY);
    if (nextMaxX - nextMinX + (nextMaxY - nextMinY) > MAX_PERIMETER_RATIO * sizeSum) break;
    minX = nextMinX;
    minY = nextMinY;
    maxX = nextMaxX;
    maxY = nextMaxY;
  }
  return { endIndex, minX, minY, maxX, maxY };
}

/**
 * A static spatial index for a sequence in which consecutive items tend to be neighbours, such as
 * the entities of a CAD file. Its tree holds groups of such items, so it has fewer entries to sort.
 */
export class SequenceIndex implements Bounds {
  /** The minX, minY, maxX and maxY of each item. */
  readonly itemBounds: Float64Array;
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
  /** Group `i` has the items from `groupOffsets[i]` up to, but excluding, `groupOffsets[i + 1]`. */
  private readonly groupOffsets: Uint32Array;
  private readonly tree: Flatbush;

  /** `itemBounds` holds at least one item. */
  constructor(itemBounds: Float64Array) {
    const itemCount = itemBounds.length / 4;
    const tree = new Flatbush(itemCount);
    const groupOffsets = new Uint32Array(itemCount + 1);
    for (let index = 0; index < itemCount;) {
      const { endIndex, minX, minY, maxX, maxY } = createGroup(itemBounds, index);
      groupOffsets[tree.add(minX, minY, maxX, maxY) + 1] = endIndex;
      index = endIndex;
    }
    tree.trim();
    tree.finish();
    this.itemBounds = itemBounds;
    this.groupOffsets = groupOffsets;
    this.tree = tree;
    this.minX = tree.minX;
    this.minY = tree.minY;
    this.maxX = tree.maxX;
    this.maxY = tree.maxY;
  }

  /** Returns the indices of the items whose bounds meet the rectangle. */
  findItems({ minX, minY, maxX, maxY }: Bounds): Uint32Array {
    const { groupOffsets, itemBounds } = this;
    const groupIndices = this.tree.search(minX, minY, maxX, maxY);
    const indices = new Uint32Array(
      Math.min(groupIndices.length * MAX_GROUP_LENGTH, itemBounds.length / 4),
    );
    let count = 0;
    for (let position = 0; position < groupIndices.length; position++) {
      const groupIndex = groupIndices[position];
      const endIndex = groupOffsets[groupIndex + 1];
      for (let index = groupOffsets[groupIndex]; index < endIndex; index++) {
        const offset = 4 * index;
        if (itemBounds[offset] > maxX || itemBounds[offset + 1] > maxY) continue;
        if (itemBounds[offset + 2] < minX || itemBounds[offset + 3] < minY) continue;
        indices[count++] = index;
      }
    }
    return new Uint32Array(indices.buffer, 0, count);
  }

  /** As `findItems`, but only those that `filter` accepts. */
  search(
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
    filter: (index: number) => boolean,
  ): number[] {
    const indices = this.findItems({ minX, minY, maxX, maxY });
    const acceptedIndices: number[] = [];
    for (let position = 0, { length } = indices; position < length; position++) {
      if (filter(indices[position])) acceptedIndices.push(indices[position]);
    }
    return acceptedIndices;
  }
}

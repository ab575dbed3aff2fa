import { findOutlineSegments } from "@/display-list/line-work";
import type { ElementDrawing } from "@/display-list/types";
import { containsBounds, expandBounds, getBoundsSize } from "@/geometry/bounds";
import type { Circle } from "@/geometry/circle";
import { getSegmentBounds } from "@/geometry/segment";
import { findSwingCircles, getDoorways } from "@/geometry/strips/doorways";
import type { Strip } from "@/geometry/strips/find-strips";
import type { Bounds } from "@/geometry/types";
import {
  findWallStrips,
  isWallLayerName,
  MAX_WALL_LAYER_SEGMENT_COUNT,
  rankWallLayers,
} from "@/model/building/drawing-walls";
import { memoizeByIdentity } from "@/model/identity-cache";
import { memoizeByValue } from "@/model/memoize-by-value";

/** The walls in one part of an imported plan. */
export interface PlanWalls {
  readonly strips: readonly Strip[];
  readonly doorways: readonly Strip[];
  readonly swingCircles: readonly Circle[];
  /** True when a larger part would add nothing: this one is the whole plan, or is too dense. */
  readonly isComplete: boolean;
}

/** In metres. A swing ends at the closed leaf, so its last chords lie this near the wall. */
const SWING_SEARCH_MARGIN = 0.25;

/** A plan with no more wall lines than this, such as a house, is read whole and only once. */
const MAX_SMALL_PLAN_SEGMENT_COUNT = 1000;

/** Per square metre. Denser lines are hatching or in the wrong unit, and pairing them is quadratic. */
const MAX_WALL_LINE_DENSITY = 4;

export function isImportedDrawing({ items }: ElementDrawing): boolean {
  return items[0]?.kind === "imported-drawing";
}

/** Hides all but the layers named for walls. Null when `drawing` shows no such layer. */
export const isolateWallLayers = memoizeByIdentity(
  (drawing: ElementDrawing): ElementDrawing | null => {
    const [item] = drawing.items;
    if (item?.kind !== "imported-drawing") return null;
    const layerVisibility = item.drawing.layers.map(
      ({ name }, index) => item.layerVisibility[index] && isWallLayerName(name),
    );
    if (!layerVisibility.includes(true)) return null;
    return { ...drawing, items: [{ ...item, layerVisibility }] };
  },
);

/** Hides all but the visible layer that is the likeliest to hold the walls. */
const isolateLikeliestLayer = memoizeByIdentity((drawing: ElementDrawing): ElementDrawing => {
  const [item] = drawing.items;
  if (item.kind !== "imported-drawing") return drawing;
  const layerIndex = rankWallLayers(item.drawing).find((index) => item.layerVisibility[index]);
  const layerVisibility = item.layerVisibility.map((_, index) => index === layerIndex);
  return { ...drawing, items: [{ ...item, layerVisibility }] };
});

function getWallDrawing(drawing: ElementDrawing): ElementDrawing {
  return isolateWallLayers(drawing) ?? isolateLikeliestLayer(drawing);
}

function findSwings(drawing: ElementDrawing, doorway: Strip): Circle[] {
  const margin = doorway.thickness / 2 + SWING_SEARCH_MARGIN;
  const segments = findOutlineSegments(drawing, expandBounds(getSegmentBounds(doorway), margin));
  return findSwingCircles(
    doorway,
    segments.filter(({ isStraight }) => !isStraight),
  );
}

function readWalls(drawing: ElementDrawing, bounds: Bounds): PlanWalls {
  const lines = findOutlineSegments(getWallDrawing(drawing), bounds).filter(
    ({ isStraight }) => isStraight,
  );
  const [width, height] = getBoundsSize(bounds);
  const isWholePlan = containsBounds(bounds, drawing.bounds);
  const isTooDense =
    lines.length > MAX_WALL_LAYER_SEGMENT_COUNT ||
    (!isWholePlan && lines.length > MAX_WALL_LINE_DENSITY * width * height);
  const strips = isTooDense ? [] : findWallStrips(lines);
  const doorways = getDoorways(strips);
  return {
    strips,
    doorways,
    swingCircles: doorways.flatMap((doorway) => findSwings(drawing, doorway)),
    isComplete: isWholePlan || isTooDense,
  };
}

function countVisibleSegments({ items: [item] }: ElementDrawing): number {
  if (item.kind !== "imported-drawing") return 0;
  const { pathLayerIndices, pathOffsets } = item.drawing;
  let count = 0;
  for (let index = 0; index < pathLayerIndices.length; index++) {
    if (item.layerVisibility[pathLayerIndices[index]]) {
      count += pathOffsets[index + 1] - pathOffsets[index] - 1;
    }
  }
  return count;
}

const getWallReader = memoizeByIdentity((drawing: ElementDrawing) => {
  const readCachedWalls = memoizeByValue((bounds: Bounds) => readWalls(drawing, bounds));
  const isSmall = countVisibleSegments(getWallDrawing(drawing)) <= MAX_SMALL_PLAN_SEGMENT_COUNT;
  return (bounds: Bounds) => readCachedWalls(isSmall ? drawing.bounds : bounds);
});

/** Returns at least the walls of an imported drawing that reach into `bounds`, and caches them. */
export function findPlanWalls(drawing: ElementDrawing, bounds: Bounds): PlanWalls {
  return getWallReader(drawing)(bounds);
}

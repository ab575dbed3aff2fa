import { DrawingIndex } from "@/display-list/drawing-index";
import type { ElementDrawing } from "@/display-list/types";
import { getPlaneOffset } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Plane } from "@/geometry/types";
import { PLAN_CUT_HEIGHT } from "@/model/building/room-boundaries";
import { findContentPlanes } from "@/model/elevation-planes";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { ElementType } from "@/model/schemas/project";

import { type PausableTask, scaleProgress } from "./time-slices";

const ELEMENTS_PER_STEP = 128;
const INDEXING_SHARE = 0.2;

const FLAT_ELEMENT_TYPES: readonly ElementType[] = ["stroke", "dimension", "label", "fill"];

/** True for an element that shows only in a view of the plane that it lies on. */
export function isFlatElement(element: ResolvedElement): boolean {
  if (element.elementType === "importedAsset") return element.type === "dxf";
  return FLAT_ELEMENT_TYPES.includes(element.elementType);
}

function findLevels(elements: readonly ResolvedElement[]): number[] {
  return findContentPlanes(elements, "ground", Infinity).map(getPlaneOffset);
}

/** Returns the level of each storey, from the lowest. Their plans show all that is drawn in plan. */
export function findPlanLevels(elements: readonly ResolvedElement[]): number[] {
  const isShownOn = (planLevel: number, level: number) =>
    level > planLevel - PLANE_TOLERANCE && level <= planLevel + PLAN_CUT_HEIGHT;
  // A slab or a footing just below the ground shows on the ground's plan.
  const solids = elements.filter((element) => element.elementType === "solid");
  const solidLevels = findLevels(solids).map((level) =>
    Math.abs(level) <= PLAN_CUT_HEIGHT ? 0 : level,
  );
  const floorElements = elements.filter((element) => isFlatElement(element) || "level" in element);
  const levels = findLevels(floorElements).concat(solidLevels);

  const planLevels = levels.length === 0 || levels.includes(0) ? [0] : [];
  for (const level of levels.sort((a, b) => a - b)) {
    if (!planLevels.some((planLevel) => isShownOn(planLevel, level))) planLevels.push(level);
  }
  return planLevels.sort((a, b) => a - b);
}

/** Returns the vertical planes that hold flat elements. */
export function findElevationPlanes(elements: readonly ResolvedElement[]): Plane[] {
  return findContentPlanes(elements.filter(isFlatElement), "elevation", Infinity);
}

/** Builds what the canvas shows of `elements` in a view of `plane`, with hidden lines removed. */
export function* buildPlaneDrawings(
  plane: Plane,
  elements: readonly ResolvedElement[],
): PausableTask<ElementDrawing[]> {
  const drawingIndex = new DrawingIndex(plane);
  const batches: ResolvedElement[][] = [];
  for (let count = 0; count < elements.length; count += ELEMENTS_PER_STEP) {
    batches.push(elements.slice(count, count + ELEMENTS_PER_STEP));
    drawingIndex.setCollections(batches.slice());
    yield (INDEXING_SHARE * count) / elements.length;
  }
  yield* scaleProgress(drawingIndex.prepareDrawings(), INDEXING_SHARE, 1);
  return elements.flatMap((element) => drawingIndex.getDrawing(element.id) ?? []);
}

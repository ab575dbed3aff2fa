import type { DisplayItem, ElementDrawing } from "@/display-list/types";
import {
  buildPlaneDrawings,
  findElevationPlanes,
  findPlanLevels,
  isFlatElement,
} from "@/formats/drawing-planes";
import { mapTasks, type PausableTask, scaleProgress } from "@/formats/time-slices";
import { EMPTY_BOUNDS, mergeBounds } from "@/geometry/bounds";
import { getFrameOrigin } from "@/geometry/frame";
import { arePlanesCoincident, createGroundPlane } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Plane, Polygon } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import { PLAN_CUT_HEIGHT } from "@/model/building/room-boundaries";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Dimension, Label, Stroke } from "@/model/schemas/elements";
import type { Layer } from "@/model/schemas/project";

import { removeCoveredLines } from "./covered-symbols";
import { uniteCuts } from "./unite-cuts";

export interface LayerItem {
  readonly layerId: string;
  readonly item: DisplayItem;
  /** True for furniture and openings. */
  readonly isSymbol?: boolean;
}

/** A plan or an elevation, in the coordinates of `plane`. */
export interface DxfView {
  readonly plane: Plane;
  readonly bounds: Bounds;
  readonly items: readonly LayerItem[];
}

interface ViewContent {
  readonly plane: Plane;
  readonly elements: readonly ResolvedElement[];
}

export function isPlan(view: DxfView): boolean {
  return view.plane.kind === "ground";
}

function isLineWork(element: ResolvedElement): element is Stroke | Dimension | Label {
  const { elementType } = element;
  return elementType === "stroke" || elementType === "dimension" || elementType === "label";
}

/** Fills and imported drawings are never written. */
export function isDxfElement(element: ResolvedElement, includesOutlines: boolean): boolean {
  return isLineWork(element) || (includesOutlines && !isFlatElement(element));
}

function getBaseLevel(element: ResolvedElement): number {
  if ("level" in element) return element.level;
  if (isLineWork(element)) return element.plane.origin[2];
  if (element.elementType === "opening") return getFrameOrigin(element.frame)[2] - element.sill;
  return getElementMesh(element).bounds.min[2];
}

/** What lies wholly above the cut of one storey, such as a floor slab, belongs to the next. */
function findStoreyIndex(levels: readonly number[], baseLevel: number): number {
  const index = levels.findLastIndex((level) => level <= baseLevel + PLANE_TOLERANCE);
  if (index < 0) return 0;
  const isAboveCut = baseLevel > levels[index] + PLAN_CUT_HEIGHT + PLANE_TOLERANCE;
  return isAboveCut ? Math.min(index + 1, levels.length - 1) : index;
}

/** Each element is drawn on the plan of its own storey alone. */
function getPlanContents(elements: readonly ResolvedElement[]): ViewContent[] {
  const levels = findPlanLevels(elements);
  const storeys = levels.map((): ResolvedElement[] => []);
  for (const element of elements) {
    if (isLineWork(element) && element.plane.kind !== "ground") continue;
    storeys[findStoreyIndex(levels, getBaseLevel(element))].push(element);
  }
  return levels.map((level, index) => ({
    plane: createGroundPlane(level),
    elements: storeys[index],
  }));
}

function getElevationContents(elements: readonly ResolvedElement[]): ViewContent[] {
  return findElevationPlanes(elements).map((plane) => ({
    plane,
    elements: elements.filter(
      (element) => !isLineWork(element) || arePlanesCoincident(element.plane, plane),
    ),
  }));
}

/** Returns the items of `drawings`, with the cut faces of each layer united into one item. */
function* collectItems(drawings: readonly ElementDrawing[]): PausableTask<LayerItem[]> {
  const items: LayerItem[] = [];
  const cutsByLayerId = new Map<string, Polygon[]>();
  for (const drawing of drawings) {
    const { layerId, elementType } = drawing.element;
    const isSymbol = elementType === "furniture" || elementType === "opening";
    for (const item of drawing.items) {
      if (item.kind === "shape" && item.pass === "cut" && item.polygons?.length) {
        const cuts = cutsByLayerId.get(layerId) ?? [];
        for (const polygon of item.polygons) cuts.push(polygon);
        cutsByLayerId.set(layerId, cuts);
      } else {
        items.push({ layerId, item, isSymbol });
      }
    }
  }
  const unitedCuts = yield* mapTasks(Array.from(cutsByLayerId.values()), uniteCuts);
  const cutItems = Array.from(cutsByLayerId.keys(), (layerId, index): LayerItem => ({
    layerId,
    item: { kind: "shape", pass: "cut", polylines: unitedCuts[index], stroke: "layer" },
  }));
  return items.concat(cutItems);
}

function* buildView(
  { plane, elements }: ViewContent,
  layers: readonly Layer[],
): PausableTask<DxfView> {
  const wholeDrawings = yield* scaleProgress(buildPlaneDrawings(plane, elements), 0, 0.6);
  const drawings = yield* scaleProgress(removeCoveredLines(wholeDrawings, layers), 0.6, 0.8);
  const items = yield* scaleProgress(collectItems(drawings), 0.8, 1);
  const bounds = drawings.map((drawing) => drawing.bounds).reduce(mergeBounds, EMPTY_BOUNDS);
  return { plane, bounds, items };
}

function mergeViews(first: DxfView, second: DxfView): DxfView {
  return {
    plane: first.plane,
    bounds: mergeBounds(first.bounds, second.bounds),
    items: first.items.concat(second.items),
  };
}

/** Returns one plan of all storeys, then the elevations. None is empty. */
export function* buildViews(
  elements: readonly ResolvedElement[],
  layers: readonly Layer[],
): PausableTask<DxfView[]> {
  const contents = [...getPlanContents(elements), ...getElevationContents(elements)];
  const views = yield* mapTasks(contents, (content) => buildView(content, layers));
  const plan = views.filter(isPlan).reduce(mergeViews);
  return [plan, ...views.filter((view) => !isPlan(view))].filter((view) => view.items.length > 0);
}

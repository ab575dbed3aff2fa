import { expandBounds, getBounds, isBoundsEmpty } from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";
import { isOpeningHost } from "@/model/building/host-faces";
import { getOpeningBounds } from "@/model/building/opening-fit";
import type { ResolvedElement } from "@/model/resolved-elements";

import { buildElementDrawing } from "./element-drawing";
import { getEnvelope } from "./envelope";
import { getViewBox, type ViewBox } from "./section/hidden-boxes";
import { findIntersectionEdges } from "./section/intersection-edges";
import type { MeshProjection } from "./section/project-mesh";
import { getMaxKeptZ } from "./section/view-space";
import { findVisibleEdges } from "./section/visible-edges";
import type { DrawingView, ElementDrawing, ShapeItem } from "./types";

const EDGE_WIDTH = 1;

/** One element of a `DrawingIndex`. Its bounds contain those of its drawing. */
export interface IndexEntry extends Bounds {
  readonly element: ResolvedElement;
  /** Set for a body in an elevation. */
  readonly box: ViewBox | null;
  /** Undefined until it is built, and null when the element then shows nothing. */
  drawing: ElementDrawing | null | undefined;
  visibility: "unknown" | "hidden" | "shown";
  /** `drawing` with its visible edges. Null until requested, and after a neighbour changes. */
  completedDrawing: ElementDrawing | null;
}

function createEntry(
  element: ResolvedElement,
  { minX, minY, maxX, maxY }: Bounds,
  box: ViewBox | null = null,
  drawing?: ElementDrawing,
): IndexEntry {
  const visibility = drawing ? "shown" : "unknown";
  return { minX, minY, maxX, maxY, element, box, drawing, visibility, completedDrawing: null };
}

/**
 * Returns null for an element that `view` cannot show. The drawing of a body is left unbuilt, and
 * any other is built now, because that costs no more than finding its bounds.
 */
export function createIndexEntry(element: ResolvedElement, view: DrawingView): IndexEntry | null {
  const { plane } = view;
  if (plane.kind === "ground" && element.elementType === "opening") {
    // The symbol of a door includes its swing.
    return createEntry(element, expandBounds(getOpeningBounds(element), element.width));
  }
  const envelope = getEnvelope(element);
  if (!envelope) {
    const drawing = buildElementDrawing(element, view);
    if (!drawing || isBoundsEmpty(drawing.bounds)) return null;
    return createEntry(element, drawing.bounds, null, drawing);
  }
  const maxKeptZ = getMaxKeptZ(view.cutDistance);
  if (plane.kind === "ground") {
    const isCutAway = isOpeningHost(element) && envelope.bottom - plane.origin[2] > maxKeptZ;
    return isCutAway ? null : createEntry(element, getBounds(envelope.points));
  }
  const box = getViewBox(envelope, plane);
  // A floor and a ceiling are seen edge-on, so they show only where they are cut.
  const isUncutRoom = element.elementType === "room" && box.nearestZ <= maxKeptZ;
  return box.farthestZ > maxKeptZ || isUncutRoom ? null : createEntry(element, box, box);
}

/** Returns the entry's drawing before hidden-line removal, and builds it on the first call. */
export function getEntryDrawing(entry: IndexEntry, view: DrawingView): ElementDrawing | null {
  if (entry.drawing === undefined) {
    const drawing = buildElementDrawing(entry.element, view);
    entry.drawing = drawing && !isBoundsEmpty(drawing.bounds) ? drawing : null;
  }
  return entry.drawing;
}

function getProjections(entries: readonly IndexEntry[]): MeshProjection[] {
  return entries.flatMap((entry) => entry.drawing?.projection ?? []);
}

/** A solid draws the line where it enters a wall, and of two solids that with the lower id does. */
function ownsIntersection({ element, box }: IndexEntry, other: IndexEntry): boolean {
  if (element.elementType !== "solid" || !isOpeningHost(other.element)) return false;
  if (box && other.box && other.box.farthestZ > box.nearestZ) return false;
  return other.element.elementType === "wall" || element.id < other.element.id;
}

/** Returns the entry's drawing with the edges that `neighbors` leave visible. */
export function addVisibleEdges(
  entry: IndexEntry,
  neighbors: readonly IndexEntry[],
): ElementDrawing | null {
  const { drawing = null } = entry;
  if (!drawing?.projection) return drawing;
  const { projection } = drawing;
  const intersectionEdges = getProjections(
    neighbors.filter((other) => ownsIntersection(entry, other)),
  ).flatMap((other) => findIntersectionEdges(projection, other));
  const polylines = findVisibleEdges(projection, getProjections(neighbors), intersectionEdges);
  const stroke = drawing.isRegionBoundary ? "layer" : "muted";
  const item: ShapeItem = {
    kind: "shape",
    pass: "line",
    polylines,
    stroke,
    strokeWidth: EDGE_WIDTH,
  };
  return {
    ...drawing,
    items: drawing.items.concat(item),
    outlines: polylines.concat(drawing.outlines ?? []),
  };
}

import { expandBounds, getBounds, isBoundsEmpty } from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";
import { isOpeningHost } from "@/model/building/host-faces";
import { getOpeningBounds } from "@/model/building/opening-fit";
import type { ResolvedElement } from "@/model/resolved-elements";

import { buildElementDrawing } from "./element-drawing";
import { getEnvelope } from "./envelope";
import { getViewBox, type ViewBox } from "./section/hidden-boxes";
import { getMaxKeptZ } from "./section/view-space";
import type { DrawingView, ElementDrawing } from "./types";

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

import RBush from "rbush";

import { doBoundsIntersect, expandBounds, isBoundsEmpty, transformBounds } from "@/geometry/bounds";
import { isRectangle } from "@/geometry/shapes";
import type { Bounds, Plane } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import { diffByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import { createDrawingView } from "./drawing-view";
import { buildElementDrawing } from "./element-drawing";
import { getViewBox, isBoxHidden, type ViewBox } from "./section/hidden-boxes";
import type { MeshProjection } from "./section/project-mesh";
import { findVisibleEdges } from "./section/visible-edges";
import type { DrawingView, ElementDrawing } from "./types";

/** The snap lines of a wireframe rectangle extend this many metres beyond it. */
export const WIREFRAME_LINE_REACH = 10;

const EDGE_WIDTH = 1;

interface IndexEntry {
  readonly bounds: Bounds;
  /** Has no items while `deferredBox` is set. */
  drawing: ElementDrawing;
  /** Holds an element that is not drawn until some of this box is found to be visible. */
  deferredBox: ViewBox | null;
  /** `drawing` with its visible edges. Null until requested, and after a neighbour changes. */
  completedDrawing: ElementDrawing | null;
}

class EntryTree extends RBush<IndexEntry> {
  override toBBox(entry: IndexEntry): Bounds {
    return entry.bounds;
  }

  override compareMinX(a: IndexEntry, b: IndexEntry): number {
    return a.bounds.minX - b.bounds.minX;
  }

  override compareMinY(a: IndexEntry, b: IndexEntry): number {
    return a.bounds.minY - b.bounds.minY;
  }
}

function isWireframeRectangle({ drawing: { element, projection } }: IndexEntry): boolean {
  return (
    element.elementType === "stroke" && !projection && element.closed && isRectangle(element.points)
  );
}

function getProjections(entries: readonly IndexEntry[]): MeshProjection[] {
  return entries.flatMap((entry) => entry.drawing.projection ?? []);
}

/** Furniture has most of an elevation's triangles, and walls hide most of the furniture. */
function getDeferredBox(element: ResolvedElement, view: DrawingView): ViewBox | null {
  if (element.elementType !== "furniture" || view.plane.kind !== "elevation") return null;
  const box = getViewBox(getElementMesh(element).bounds, view.plane);
  return box.nearestZ < view.cutDistance ? box : null;
}

/** The display list of one view in a spatial index. An update costs only what changed. */
export class DrawingIndex {
  readonly view: DrawingView;
  private elements: readonly ResolvedElement[] = [];
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly tree = new EntryTree();
  private readonly rectangleTree = new EntryTree();
  /** An imported drawing's dimensions and texts can lie outside its `bounds`, but not these. */
  private readonly contentBoundsByEntry = new Map<IndexEntry, Bounds>();

  constructor(plane: Plane, elements: readonly ResolvedElement[] = []) {
    this.view = createDrawingView(plane);
    this.setElements(elements);
  }

  setElements(elements: readonly ResolvedElement[]): void {
    if (elements === this.elements) return;
    const { removed, added } = diffByIdentity(this.elements, elements);
    this.elements = elements;
    for (const element of removed) this.removeEntry(element.id);
    const entries = added.flatMap((element) => this.createEntry(element) ?? []);
    this.tree.load(entries);
    this.rectangleTree.load(entries.filter(isWireframeRectangle));
  }

  getBounds(): Bounds {
    const { minX, minY, maxX, maxY }: Bounds = this.tree.toJSON();
    return { minX, minY, maxX, maxY };
  }

  findDrawings(bounds: Bounds): ElementDrawing[] {
    const entries = this.tree.search(bounds);
    this.contentBoundsByEntry.forEach((contentBounds, entry) => {
      const isMissed = !doBoundsIntersect(entry.bounds, bounds);
      if (isMissed && doBoundsIntersect(contentBounds, bounds)) entries.push(entry);
    });
    return entries.map((entry) => this.completeDrawing(entry));
  }

  /** Returns the rectangles whose snap lines can reach `bounds`. */
  findWireframeRectangles(bounds: Bounds): ElementDrawing[] {
    const reachBounds = expandBounds(bounds, WIREFRAME_LINE_REACH);
    return this.rectangleTree.search(reachBounds).map((entry) => entry.drawing);
  }

  getDrawing(elementId: string): ElementDrawing | null {
    const entry = this.entriesById.get(elementId);
    return entry ? this.completeDrawing(entry) : null;
  }

  private createEntry(element: ResolvedElement): IndexEntry | null {
    const deferredBox = getDeferredBox(element, this.view);
    const drawing: ElementDrawing | null = deferredBox
      ? { element, bounds: deferredBox.bounds, items: [] }
      : buildElementDrawing(element, this.view);
    if (!drawing || isBoundsEmpty(drawing.bounds)) return null;
    const entry = { bounds: drawing.bounds, drawing, deferredBox, completedDrawing: null };
    this.entriesById.set(element.id, entry);
    for (const item of drawing.items) {
      if (item.kind !== "imported-drawing") continue;
      this.contentBoundsByEntry.set(
        entry,
        transformBounds(item.matrix, item.drawing.contentBounds),
      );
    }
    this.invalidateNeighbors(entry);
    return entry;
  }

  private removeEntry(elementId: string): void {
    const entry = this.entriesById.get(elementId);
    if (!entry) return;
    this.entriesById.delete(elementId);
    this.tree.remove(entry);
    this.rectangleTree.remove(entry);
    this.contentBoundsByEntry.delete(entry);
    this.invalidateNeighbors(entry);
  }

  private invalidateNeighbors({ drawing, deferredBox, bounds }: IndexEntry): void {
    if (!drawing.projection && !deferredBox) return;
    for (const neighbor of this.tree.search(bounds)) neighbor.completedDrawing = null;
  }

  /** Builds a deferred drawing, or completes it empty when the building hides it. */
  private resolveDeferral(entry: IndexEntry): void {
    const { drawing, deferredBox } = entry;
    if (!deferredBox || entry.completedDrawing) return;
    const building = this.tree
      .search(entry.bounds)
      .filter((other) => other.drawing.isRegionBoundary);
    if (isBoxHidden(deferredBox, getProjections(building))) {
      entry.completedDrawing = drawing;
      return;
    }
    entry.drawing = buildElementDrawing(drawing.element, this.view) ?? drawing;
    entry.deferredBox = null;
  }

  private completeDrawing(entry: IndexEntry): ElementDrawing {
    this.resolveDeferral(entry);
    const { drawing, completedDrawing } = entry;
    if (completedDrawing || !drawing.projection) return completedDrawing ?? drawing;
    const neighbors = this.tree.search(drawing.bounds);
    for (const neighbor of neighbors) this.resolveDeferral(neighbor);
    const polylines = findVisibleEdges(drawing.projection, getProjections(neighbors));
    const stroke = drawing.isRegionBoundary ? "layer" : "muted";
    entry.completedDrawing = {
      ...drawing,
      items: [
        ...drawing.items,
        { kind: "shape", pass: "line", polylines, stroke, strokeWidth: EDGE_WIDTH },
      ],
      outlines: polylines.concat(drawing.outlines ?? []),
    };
    return entry.completedDrawing;
  }
}

import RBush from "rbush";

import { expandBounds, isBoundsEmpty } from "@/geometry/bounds";
import { isRectangle } from "@/geometry/shapes";
import type { Bounds, Plane } from "@/geometry/types";
import { diffByIdentity } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import { createDrawingView } from "./drawing-view";
import { buildElementDrawing } from "./element-drawing";
import { findVisibleEdges } from "./section/visible-edges";
import type { DrawingView, ElementDrawing } from "./types";

/** The snap lines of a wireframe rectangle extend this many metres beyond it. */
export const WIREFRAME_LINE_REACH = 10;

const EDGE_WIDTH = 1;

interface IndexEntry {
  readonly drawing: ElementDrawing;
  /** `drawing` with its visible edges. Null until requested, and after a neighbour changes. */
  completedDrawing: ElementDrawing | null;
}

class EntryTree extends RBush<IndexEntry> {
  override toBBox(entry: IndexEntry): Bounds {
    return entry.drawing.bounds;
  }

  override compareMinX(a: IndexEntry, b: IndexEntry): number {
    return a.drawing.bounds.minX - b.drawing.bounds.minX;
  }

  override compareMinY(a: IndexEntry, b: IndexEntry): number {
    return a.drawing.bounds.minY - b.drawing.bounds.minY;
  }
}

function isWireframeRectangle({ drawing: { element, projection } }: IndexEntry): boolean {
  return (
    element.elementType === "stroke" && !projection && element.closed && isRectangle(element.points)
  );
}

/** The display list of one view in a spatial index. An update costs only what changed. */
export class DrawingIndex {
  readonly view: DrawingView;
  private elements: readonly ResolvedElement[] = [];
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly tree = new EntryTree();
  private readonly rectangleTree = new EntryTree();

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
    return this.tree.search(bounds).map((entry) => this.completeDrawing(entry));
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
    const drawing = buildElementDrawing(element, this.view);
    if (!drawing || isBoundsEmpty(drawing.bounds)) return null;
    const entry = { drawing, completedDrawing: null };
    this.entriesById.set(element.id, entry);
    this.invalidateNeighbors(drawing);
    return entry;
  }

  private removeEntry(elementId: string): void {
    const entry = this.entriesById.get(elementId);
    if (!entry) return;
    this.entriesById.delete(elementId);
    this.tree.remove(entry);
    this.rectangleTree.remove(entry);
    this.invalidateNeighbors(entry.drawing);
  }

  private invalidateNeighbors({ projection, bounds }: ElementDrawing): void {
    if (!projection) return;
    for (const neighbor of this.tree.search(bounds)) neighbor.completedDrawing = null;
  }

  private completeDrawing(entry: IndexEntry): ElementDrawing {
    const { drawing, completedDrawing } = entry;
    if (completedDrawing || !drawing.projection) return completedDrawing ?? drawing;
    const neighbors = this.tree.search(drawing.bounds);
    const occluders = neighbors.flatMap((neighbor) => neighbor.drawing.projection ?? []);
    const polylines = findVisibleEdges(drawing.projection, occluders);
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

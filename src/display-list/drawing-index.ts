import RBush from "rbush";

import {
  containsBounds,
  doBoundsIntersect,
  EMPTY_BOUNDS,
  expandBounds,
  mergeBounds,
  transformBounds,
} from "@/geometry/bounds";
import { isRectangle } from "@/geometry/shapes";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Plane } from "@/geometry/types";
import { isOpeningHost } from "@/model/building/host-faces";
import { diffCollections } from "@/model/identity-cache";
import type { ElementCollections, ResolvedElement } from "@/model/resolved-elements";

import { createDrawingView } from "./drawing-view";
import { addVisibleEdges, createIndexEntry, getEntryDrawing, type IndexEntry } from "./index-entry";
import { OcclusionCuller } from "./section/occlusion-culler";
import type { DrawingView, ElementDrawing } from "./types";

/** The snap lines of a wireframe rectangle extend this many metres beyond it. */
export const WIREFRAME_LINE_REACH = 10;

const WHOLE_PLANE: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };

function isWireframeRectangle({ element, drawing }: IndexEntry): boolean {
  return (
    element.elementType === "stroke" &&
    !drawing?.projection &&
    element.closed &&
    isRectangle(element.points)
  );
}

function isUnresolved(entry: IndexEntry): boolean {
  return entry.visibility === "unknown";
}

/** Furniture and moldings have many faces and hide few whole bodies, so they cull nothing. */
function canCull({ element }: IndexEntry): boolean {
  return isOpeningHost(element) || element.elementType === "opening";
}

/**
 * The display list of one view in a spatial index. An update costs only what changed, and a body
 * is drawn only when a query reaches it and, in an elevation, when some of it can be seen.
 */
export class DrawingIndex {
  readonly view: DrawingView;
  private collections: ElementCollections = [];
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly tree = new RBush<IndexEntry>();
  private readonly rectangleTree = new RBush<IndexEntry>();
  private readonly culler = new OcclusionCuller();
  /** An imported drawing's dimensions and texts can lie outside its `bounds`, but not these. */
  private readonly contentBoundsByEntry = new Map<IndexEntry, Bounds>();
  private bounds: Bounds | null = null;
  /** While it is false, an added body has no neighbour to invalidate. */
  private hasCompletedDrawings = false;

  constructor(plane: Plane, elements: readonly ResolvedElement[] = []) {
    this.view = createDrawingView(plane);
    this.setCollections([elements]);
  }

  setCollections(collections: ElementCollections): void {
    if (collections === this.collections) return;
    const { removed, added } = diffCollections(this.collections, collections);
    // A builder can throw, so the entries are created before anything changes.
    const entries = added.flatMap((element) => createIndexEntry(element, this.view) ?? []);
    this.collections = collections;
    this.bounds = null;
    for (const element of removed) this.removeEntry(element.id);
    for (const entry of entries) this.registerEntry(entry);
    this.tree.load(entries);
    this.rectangleTree.load(entries.filter(isWireframeRectangle));
  }

  /** Returns the bounds of all drawings, and builds only the outermost. */
  getBounds(): Bounds {
    if (this.bounds) return this.bounds;
    const interior = expandBounds(this.tree.toJSON(), -PLANE_TOLERANCE);
    const estimate = this.extendBounds(EMPTY_BOUNDS, interior);
    this.bounds = this.extendBounds(estimate, estimate);
    return this.bounds;
  }

  findDrawings(bounds: Bounds): ElementDrawing[] {
    const entries = this.tree.search(bounds);
    for (const entry of this.listUnresolved(entries)) this.resolveVisibility(entry);
    const drawings: ElementDrawing[] = [];
    for (let index = 0; index < entries.length; index++) {
      const drawing = this.completeDrawing(entries[index]);
      if (drawing && doBoundsIntersect(drawing.bounds, bounds)) drawings.push(drawing);
    }
    this.contentBoundsByEntry.forEach((contentBounds, entry) => {
      const isOnlyContentInBounds =
        !doBoundsIntersect(entry, bounds) && doBoundsIntersect(contentBounds, bounds);
      if (isOnlyContentInBounds && entry.drawing) drawings.push(entry.drawing);
    });
    return drawings;
  }

  countUndrawnBodies(bounds: Bounds): number {
    return this.tree.search(bounds).filter(isUnresolved).length;
  }

  /** Like `findDrawings`, but it leaves out what it would have to build. */
  findPreparedDrawings(bounds: Bounds): ElementDrawing[] {
    return this.tree.search(bounds).flatMap((entry) => entry.completedDrawing ?? []);
  }

  /** Does the work of `findDrawings` one element at a time, and yields its progress from 0 to 1. */
  *prepareDrawings(bounds = WHOLE_PLANE): Generator<number, void, void> {
    const entries = this.tree.search(bounds).filter((entry) => !entry.completedDrawing);
    const unresolvedEntries = this.listUnresolved(entries);
    const stepCount = unresolvedEntries.length + entries.length;
    for (let index = 0; index < unresolvedEntries.length; index++) {
      this.resolveVisibility(unresolvedEntries[index]);
      yield index / stepCount;
    }
    for (let index = 0; index < entries.length; index++) {
      this.completeDrawing(entries[index]);
      yield (unresolvedEntries.length + index) / stepCount;
    }
  }

  /** Returns the rectangles whose snap lines can reach `bounds`. */
  findWireframeRectangles(bounds: Bounds): ElementDrawing[] {
    const reachBounds = expandBounds(bounds, WIREFRAME_LINE_REACH);
    return this.rectangleTree.search(reachBounds).flatMap((entry) => entry.drawing ?? []);
  }

  getDrawing(elementId: string): ElementDrawing | null {
    const entry = this.entriesById.get(elementId);
    return entry ? this.completeDrawing(entry) : null;
  }

  private registerEntry(entry: IndexEntry): void {
    const { element } = entry;
    this.entriesById.set(element.id, entry);
    const item = entry.drawing?.items[0];
    if (item?.kind === "imported-drawing") {
      this.contentBoundsByEntry.set(
        entry,
        transformBounds(item.matrix, item.drawing.contentBounds),
      );
    }
    if (this.hasCompletedDrawings && (entry.box || isOpeningHost(element))) {
      for (const neighbor of this.tree.search(entry)) neighbor.completedDrawing = null;
    }
  }

  private removeEntry(elementId: string): void {
    const entry = this.entriesById.get(elementId);
    if (!entry) return;
    this.entriesById.delete(elementId);
    this.tree.remove(entry);
    this.rectangleTree.remove(entry);
    this.contentBoundsByEntry.delete(entry);
    if (entry.box) this.culler.removeOccluder(entry.box);
    // A paused `prepareDrawings` may still hold the entry, and must not make it an occluder.
    entry.visibility = "hidden";
    if (!entry.drawing?.projection) return;
    for (const neighbor of this.tree.search(entry)) {
      neighbor.completedDrawing = null;
      if (!neighbor.box || neighbor.visibility !== "hidden") continue;
      neighbor.visibility = "unknown";
      this.culler.removeOccluder(neighbor.box);
    }
  }

  /** Returns `initialBounds` with the drawings of the entries that reach outside `interior`. */
  private extendBounds(initialBounds: Bounds, interior: Bounds): Bounds {
    const strips = [
      { ...WHOLE_PLANE, maxX: interior.minX },
      { ...WHOLE_PLANE, minX: interior.maxX },
      { ...WHOLE_PLANE, maxY: interior.minY },
      { ...WHOLE_PLANE, minY: interior.maxY },
    ];
    let bounds = initialBounds;
    for (const strip of strips) {
      for (const entry of this.tree.search(strip)) {
        if (containsBounds(bounds, entry)) continue;
        bounds = mergeBounds(bounds, getEntryDrawing(entry, this.view)?.bounds ?? EMPTY_BOUNDS);
      }
    }
    return bounds;
  }

  /** Returns the unresolved `entries`, after the bodies that may hide them from the nearest. */
  private listUnresolved(entries: readonly IndexEntry[]): IndexEntry[] {
    const unresolvedEntries = entries.filter(isUnresolved);
    if (this.view.plane.kind === "ground" || unresolvedEntries.length === 0)
      return unresolvedEntries;
    return this.tree
      .search(unresolvedEntries.reduce<Bounds>(mergeBounds, EMPTY_BOUNDS))
      .filter((entry) => isUnresolved(entry) && canCull(entry))
      .sort((a, b) => (b.box?.nearestZ ?? 0) - (a.box?.nearestZ ?? 0))
      .concat(unresolvedEntries.filter((entry) => !canCull(entry)));
  }

  private resolveVisibility(entry: IndexEntry): void {
    if (!isUnresolved(entry)) return;
    const { box } = entry;
    if (box && box.nearestZ < this.view.cutDistance && this.culler.cullBox(box)) {
      entry.visibility = "hidden";
      return;
    }
    const projection = getEntryDrawing(entry, this.view)?.projection;
    entry.visibility = "shown";
    if (box && projection && canCull(entry)) this.culler.addOccluder(box, projection);
  }

  /** Returns the bodies that may hide edges of `entry`. */
  private findOccluders(entry: IndexEntry): IndexEntry[] {
    const farthestZ = entry.box?.farthestZ ?? -Infinity;
    const neighbors = this.tree
      .search(entry)
      .filter(({ box, element }) => (box ? box.nearestZ >= farthestZ : isOpeningHost(element)));
    for (const neighbor of this.listUnresolved(neighbors)) this.resolveVisibility(neighbor);
    return neighbors.filter((neighbor) => neighbor.visibility === "shown");
  }

  private completeDrawing(entry: IndexEntry): ElementDrawing | null {
    if (entry.completedDrawing) return entry.completedDrawing;
    if (isUnresolved(entry)) {
      for (const other of this.listUnresolved([entry])) this.resolveVisibility(other);
    }
    this.hasCompletedDrawings = true;
    const { element, box, drawing = null } = entry;
    if (box && entry.visibility === "hidden") {
      entry.completedDrawing = { element, bounds: box, items: [], isHidden: true };
    } else if (drawing?.projection?.edges.length) {
      entry.completedDrawing = addVisibleEdges(entry, this.findOccluders(entry));
    } else {
      entry.completedDrawing = drawing;
    }
    return entry.completedDrawing;
  }
}

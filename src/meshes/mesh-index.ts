import { EMPTY_BOUNDS3, isBounds3Empty, mergeBounds3 } from "@/geometry/bounds3";
import { type Box, BoxTree, createBox } from "@/geometry/box-tree";
import type { Cone } from "@/geometry/cone";
import { getElementIds } from "@/model/elements";
import { diffCollections } from "@/model/identity-cache";
import {
  type ElementCollections,
  findElementsByIds,
  type ResolvedElement,
} from "@/model/resolved-elements";

import { getElementMesh } from "./element-mesh";

/** The meshes of a project in a spatial index. An update costs only what changed. */
export class MeshIndex {
  collections: ElementCollections = [];
  /** Of the elements that have surfaces, leaving out mere line work. */
  bodyBounds = EMPTY_BOUNDS3;
  worldBounds = EMPTY_BOUNDS3;
  private readonly boxesById = new Map<string, Box<ResolvedElement>>();
  private readonly bodies = new BoxTree<ResolvedElement>();
  private readonly lineWork = new BoxTree<ResolvedElement>();
  /** The wireframe of an imported file is its own box, which can reach beyond its mesh's bounds. */
  private readonly assets = new Set<ResolvedElement>();

  constructor(collections: ElementCollections = []) {
    this.setCollections(collections);
  }

  setCollections(collections: ElementCollections): void {
    if (collections === this.collections) return;
    const { removed, added } = diffCollections(this.collections, collections);
    const boxes = added.map((element) => createBox(element, getElementMesh(element).bounds));
    this.collections = collections;
    for (const element of removed) this.removeElement(element);
    this.addBoxes(boxes.filter(({ bounds }) => !isBounds3Empty(bounds)));
    this.bodyBounds = this.bodies.getBounds();
    this.worldBounds = mergeBounds3(this.bodyBounds, this.lineWork.getBounds());
  }

  /** Returns the elements with surfaces that `cone` may meet. */
  findBodies(cone: Cone): ResolvedElement[] {
    return this.sortElements(this.bodies.findItems(cone));
  }

  /** Returns the elements without surfaces that `cone` may meet. */
  findLineWork(cone: Cone): ResolvedElement[] {
    return this.sortElements(this.lineWork.findItems(cone));
  }

  /** Returns the elements whose mesh or wireframe `cone` may meet. */
  findElements(cone: Cone): ResolvedElement[] {
    return this.findBodies(cone)
      .concat(this.findLineWork(cone))
      .filter((element) => !this.assets.has(element))
      .concat(Array.from(this.assets));
  }

  /** Restores the project's order, so that earlier edits do not decide between equal hits. */
  private sortElements(elements: ResolvedElement[]): ResolvedElement[] {
    return findElementsByIds(this.collections, new Set(getElementIds(elements)));
  }

  private getTree(element: ResolvedElement): BoxTree<ResolvedElement> {
    return getElementMesh(element).surfaces.length > 0 ? this.bodies : this.lineWork;
  }

  private addBoxes(boxes: readonly Box<ResolvedElement>[]): void {
    for (const box of boxes) {
      this.boxesById.set(box.item.id, box);
      if (box.item.elementType === "importedAsset") this.assets.add(box.item);
    }
    for (const tree of [this.bodies, this.lineWork]) {
      tree.addBoxes(boxes.filter((box) => this.getTree(box.item) === tree));
    }
  }

  private removeElement(element: ResolvedElement): void {
    const box = this.boxesById.get(element.id);
    if (box) this.getTree(element).removeBox(box);
    this.boxesById.delete(element.id);
    this.assets.delete(element);
  }
}

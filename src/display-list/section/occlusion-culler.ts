import RBush from "rbush";

import { containsBounds, expandBounds } from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";

import { isBoxHidden, type ViewBox } from "./hidden-boxes";
import type { MeshProjection } from "./project-mesh";
import { OUTLINE_TOLERANCE } from "./view-space";

interface Occluder extends Bounds {
  /** Null for a hidden box, since whatever hides it also hides all that lies behind it. */
  readonly projection: MeshProjection | null;
  readonly farthestZ: number;
}

/** Finds the boxes that the bodies added so far hide. It finds most when given the nearest first. */
export class OcclusionCuller {
  private readonly tree = new RBush<Occluder>();
  private readonly occludersByBox = new Map<ViewBox, Occluder>();

  /** `projection` is that of the body in `box`, or null when `box` is hidden. */
  addOccluder(box: ViewBox, projection: MeshProjection | null): void {
    const { minX, minY, maxX, maxY, farthestZ } = box;
    const occluder = { minX, minY, maxX, maxY, projection, farthestZ };
    this.occludersByBox.set(box, occluder);
    this.tree.insert(occluder);
  }

  removeOccluder(box: ViewBox): void {
    const occluder = this.occludersByBox.get(box);
    if (occluder) this.tree.remove(occluder);
    this.occludersByBox.delete(box);
  }

  /** Returns true when `box` is hidden. It may then have become an occluder. */
  cullBox(box: ViewBox): boolean {
    const occluders = this.tree.search(expandBounds(box, -OUTLINE_TOLERANCE));
    const projections: MeshProjection[] = [];
    for (let index = 0; index < occluders.length; index++) {
      const { projection, farthestZ } = occluders[index];
      if (projection) {
        if (projection.nearestZ > box.farthestZ) projections.push(projection);
      } else if (farthestZ >= box.nearestZ && containsBounds(occluders[index], box)) {
        return true;
      }
    }
    const isHidden = isBoxHidden(box, projections);
    if (isHidden) this.addOccluder(box, null);
    return isHidden;
  }
}

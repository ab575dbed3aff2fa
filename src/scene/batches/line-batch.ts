import { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";
import { LineSegmentsGeometry } from "three/examples/jsm/lines/LineSegmentsGeometry.js";

import type { Bounds3 } from "@/geometry/types";
import type { TranslatedPositions } from "@/meshes/types";

import { PositionArray } from "./position-array";

/** Is given its bounding volumes, which `setPositions` would otherwise compute. */
class PresetBoundsGeometry extends LineSegmentsGeometry {
  override computeBoundingBox(): void {}
  override computeBoundingSphere(): void {}
}

function getCoordinateCount(part: TranslatedPositions): number {
  return part.positions.length;
}

/**
 * Draws many lists of segments in one call. GL's own lines are one physical pixel wide, so these
 * are instanced quads with a width in points.
 */
export class LineBatch {
  readonly object = new LineSegments2();
  private parts: readonly TranslatedPositions[] = [];
  private readonly positions = new PositionArray();

  /** Costs only what differs when the remaining parts keep their order and new ones come last. */
  setParts(parts: readonly TranslatedPositions[], bounds: Bounds3): void {
    const { positions } = this;
    const addedParts = positions.retainParts(this.parts, parts, getCoordinateCount);
    positions.reserveCapacity(addedParts.reduce((sum, part) => sum + getCoordinateCount(part), 0));
    for (const part of addedParts) positions.appendPositions(part);
    this.parts = parts;

    const geometry = new PresetBoundsGeometry();
    geometry.setPositions(positions.getUsedValues());
    positions.replaceGeometry(this.object, geometry, bounds);
  }

  dispose(): void {
    this.object.geometry.dispose();
  }
}

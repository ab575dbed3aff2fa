import { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";
import { LineSegmentsGeometry } from "three/examples/jsm/lines/LineSegmentsGeometry.js";

import { concatenatePositions, getBatchOrigin } from "./batch-geometry";

/** Keeps the bounding volumes that it is given, which `setPositions` would compute again. */
class PresetBoundsGeometry extends LineSegmentsGeometry {
  override computeBoundingBox(): void {}
  override computeBoundingSphere(): void {}
}

/** GL's own lines are one physical pixel wide, so these are instanced quads with a width in points. */
export function createLineObject(segmentArrays: readonly Float64Array[]): LineSegments2 {
  const origin = getBatchOrigin(segmentArrays[0]);
  const { positions, volumes } = concatenatePositions(segmentArrays, origin);
  const geometry = Object.assign(new PresetBoundsGeometry(), volumes).setPositions(positions);
  const object = new LineSegments2(geometry);
  object.position.fromArray(origin);
  return object;
}

import { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";
import { LineSegmentsGeometry } from "three/examples/jsm/lines/LineSegmentsGeometry.js";

import { readPoint3 } from "@/geometry/vector3";

import { concatenatePositions } from "./batch-geometry";

/** GL's own lines are one physical pixel wide, so these are instanced quads with a width in points. */
export function createLineObject(segmentArrays: readonly Float64Array[]): LineSegments2 {
  const origin = readPoint3(segmentArrays[0], 0);
  const geometry = new LineSegmentsGeometry().setPositions(
    concatenatePositions(segmentArrays, origin),
  );
  const object = new LineSegments2(geometry);
  object.position.fromArray(origin);
  return object;
}

import { getBounds3 } from "@/geometry/bounds3";
import { getPlaneMatrix, toWorldPoint } from "@/geometry/plane";
import type { Segment } from "@/geometry/types";
import { addScaledVector, addVectors, getPerpendicular } from "@/geometry/vector2";
import { getDimensionLine, getMeasuredDirection, getMeasuredLength } from "@/model/dimension";
import { getLabelContour } from "@/model/label";
import type { Dimension, Label } from "@/model/schemas/elements";

import { createLineMesh, toWorldSegments } from "./line-mesh";
import type { ElementMesh } from "./types";

// The text of an annotation is not in the scene: the canvas draws it upright over the picture.

/** In metres. */
const MAX_TICK_SIZE = 0.06;

export function buildDimensionMesh(dimension: Dimension): ElementMesh {
  const line = getDimensionLine(dimension);
  const direction = getMeasuredDirection(dimension);
  const diagonal = addVectors(direction, getPerpendicular(direction));
  const tickSize = Math.min(MAX_TICK_SIZE, getMeasuredLength(dimension) / 10);
  const segments: Segment[] = [
    line,
    { start: dimension.start, end: line.start },
    { start: dimension.end, end: line.end },
    ...[line.start, line.end].map((point) => ({
      start: addScaledVector(point, diagonal, -tickSize),
      end: addScaledVector(point, diagonal, tickSize),
    })),
  ];
  const frame = getPlaneMatrix(dimension.plane);
  return createLineMesh([{ segments: toWorldSegments(frame, segments), color: "layer", width: 1 }]);
}

export function buildLabelMesh(label: Label): ElementMesh {
  const corners = getLabelContour(label).map((corner) => toWorldPoint(label.plane, corner));
  return { ...createLineMesh([]), bounds: getBounds3(corners) };
}

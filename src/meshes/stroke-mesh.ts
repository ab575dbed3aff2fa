import { getPlaneMatrix } from "@/geometry/plane";
import { getPolylineLength, getSegments } from "@/geometry/segment";
import type { Polyline, Segment } from "@/geometry/types";
import { getDistance, interpolatePoints } from "@/geometry/vector2";
import type { Stroke } from "@/model/schemas/elements";
import { getStrokePaint } from "@/model/stroke";

import { createLineMesh, toWorldSegments } from "./line-mesh";
import type { ElementMesh } from "./types";

/** The length of one dash and its gap, in metres. */
const DASH_PERIOD = 0.2;
const DASH_FRACTION = 0.6;
const MAX_DASH_COUNT = 2000;

function splitIntoDashes(polyline: Polyline): Segment[] {
  const period = Math.max(DASH_PERIOD, getPolylineLength(polyline) / MAX_DASH_COUNT);
  const dashes: Segment[] = [];
  let phase = 0;
  for (const { start, end } of getSegments(polyline)) {
    const length = getDistance(start, end);
    for (let dashStart = -phase; dashStart < length; dashStart += period) {
      const dashEnd = Math.min(dashStart + period * DASH_FRACTION, length);
      if (dashEnd <= 0) continue;
      dashes.push({
        start: interpolatePoints(start, end, Math.max(dashStart, 0) / length),
        end: interpolatePoints(start, end, dashEnd / length),
      });
    }
    phase = (phase + length) % period;
  }
  return dashes;
}

export function buildStrokeMesh(stroke: Stroke): ElementMesh {
  const frame = getPlaneMatrix(stroke.plane);
  const outline = toWorldSegments(frame, getSegments(stroke));
  const style = { color: getStrokePaint(stroke), width: stroke.width };
  const mesh = createLineMesh([{ segments: outline, ...style }]);
  if (stroke.lineStyle !== "dashed") return mesh;
  // It keeps the bounds of the outline, since a vertex can lie in a gap.
  return {
    ...mesh,
    lines: [{ segments: toWorldSegments(frame, splitIntoDashes(stroke)), ...style }],
  };
}

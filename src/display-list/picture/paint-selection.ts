import { getBoundsCorners } from "@/geometry/bounds";
import { toClosedPolylines } from "@/geometry/polygon";

import type { ElementDrawing } from "../types";
import { PathWriter } from "./path-writer";
import type { Picture, PictureOptions } from "./types";

/** Tints and outlines `drawings`. One with neither outlines nor areas shows its bounds. */
export function paintSelection(
  drawings: readonly ElementDrawing[],
  color: string,
  options: PictureOptions,
): Picture {
  const areaWriter = new PathWriter(options);
  const outlineWriter = new PathWriter(options);
  for (const { element, bounds, areas = [], outlines = [] } of drawings) {
    // A tint would falsify the colours that the user is choosing for a fill.
    const tintedAreas = element.elementType === "fill" ? [] : areas;
    for (const area of tintedAreas) areaWriter.addPolygon(area);
    const polylines = outlines.length > 0 ? outlines : areas.flatMap(toClosedPolylines);
    for (const polyline of polylines) outlineWriter.addPolyline(polyline);
    if (polylines.length === 0) {
      outlineWriter.addPolyline({ points: getBoundsCorners(bounds), closed: true });
    }
  }
  return {
    shapes: [
      {
        kind: "path",
        pathData: areaWriter.getPathData(),
        style: { fill: color, fillOpacity: 0.12 },
      },
      {
        kind: "path",
        pathData: outlineWriter.getPathData(),
        style: { stroke: color, strokeWidth: 2.2 },
      },
    ],
    texts: [],
  };
}

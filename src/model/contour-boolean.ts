import { transformPoints2 } from "@/geometry/matrix2";
import { arePlanesCoincident, getPlaneMatrix, getProjectionMatrix } from "@/geometry/plane";
import { getPolygonContours, getSignedArea } from "@/geometry/polygon";
import { subtractPolygons, unitePolygons } from "@/geometry/polygon-boolean";
import type { Polygon } from "@/geometry/types";

import { EditError } from "./edit-error";
import type { IdFactory } from "./project";
import type { Stroke } from "./schemas/elements";

export type BooleanOperation = "unite" | "subtract";

/**
 * Combines closed strokes on one plane. `subtract` takes the others from the largest. The result
 * has that stroke's style and layer, and one stroke for each outline or hole.
 */
export function combineContours(
  strokes: readonly Stroke[],
  operation: BooleanOperation,
  createId: IdFactory,
): Stroke[] {
  const getArea = (stroke: Stroke) => Math.abs(getSignedArea(stroke.points));
  const sortedStrokes = strokes.slice().sort((a, b) => getArea(b) - getArea(a));
  const largestStroke = sortedStrokes[0];
  const polygons = sortedStrokes.map((stroke): Polygon => {
    if (!arePlanesCoincident(stroke.plane, largestStroke.plane)) {
      throw new EditError("contours-on-different-planes");
    }
    const matrix = getProjectionMatrix(getPlaneMatrix(stroke.plane), largestStroke.plane);
    return { boundary: transformPoints2(matrix, stroke.points), holes: [] };
  });

  const union = unitePolygons(polygons);
  if (union.length === polygons.length) throw new EditError("contours-do-not-overlap");
  const result =
    operation === "unite" ? union : subtractPolygons(polygons.slice(0, 1), polygons.slice(1));
  if (result.length === 0) throw new EditError("nothing-left");
  return result
    .flatMap(getPolygonContours)
    .map((points) => ({ ...largestStroke, id: createId(), kind: "polyline", points }));
}

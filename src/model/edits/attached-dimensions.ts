import { transformFramePoint } from "@/geometry/frame";
import { invertMatrix4, multiplyMatrices4, transformPoint3 } from "@/geometry/matrix4";
import { toPlanePoint, toWorldPoint } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Plane, Point2, Point3 } from "@/geometry/types";
import { arePointsEqual, roundPoint } from "@/geometry/vector2";

import { getElementShape } from "../element-shape";
import type { Dimension } from "../schemas/elements";
import type { Element } from "../schemas/project";

export interface ElementChange {
  readonly before: Element;
  readonly after: Element;
}

function getWorldVertices(element: Element): Point3[] {
  const { frame, contours } = getElementShape(element);
  const points = contours.flatMap((contour) => contour.points);
  const baseVertices = points.map((point) => transformFramePoint(frame, point));
  if (element.elementType !== "solid") return baseVertices;
  return baseVertices.concat(
    points.map(([x, y]) => transformPoint3(frame, [x, y, element.height])),
  );
}

/** Returns where the vertex that `point` marks on `plane` lies after `change`. */
function followVertex(point: Point2, plane: Plane, { before, after }: ElementChange): Point2 {
  const verticesBefore = getWorldVertices(before);
  if (verticesBefore.length === 0) {
    const inverseFrame = invertMatrix4(getElementShape(before).frame);
    const matrix = multiplyMatrices4(getElementShape(after).frame, inverseFrame);
    return roundPoint(toPlanePoint(plane, transformPoint3(matrix, toWorldPoint(plane, point))));
  }
  const verticesAfter = getWorldVertices(after);
  const vertexIndex = verticesBefore.findIndex((vertex) =>
    arePointsEqual(toPlanePoint(plane, vertex), point, PLANE_TOLERANCE),
  );
  // Adding or removing a vertex renumbers the others but moves none of them.
  if (vertexIndex < 0 || verticesAfter.length !== verticesBefore.length) return point;
  return roundPoint(toPlanePoint(plane, verticesAfter[vertexIndex]));
}

/** Moves the ends of `dimension` that are attached to the elements in `changes`, keyed by id. */
export function updateAttachedEnds(
  dimension: Dimension,
  changes: ReadonlyMap<string | null, ElementChange>,
): Dimension {
  const { plane, start, end } = dimension;
  const startChange = changes.get(dimension.startElementId);
  const endChange = changes.get(dimension.endElementId);
  if ((!startChange && !endChange) || changes.has(dimension.id)) return dimension;
  return {
    ...dimension,
    start: startChange ? followVertex(start, plane, startChange) : start,
    end: endChange ? followVertex(end, plane, endChange) : end,
  };
}

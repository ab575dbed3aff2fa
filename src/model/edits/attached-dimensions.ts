import { getBounds3Corners } from "@/geometry/bounds3";
import { transformFramePoint } from "@/geometry/frame";
import {
  createBasisMatrix,
  invertMatrix4,
  multiplyMatrices4,
  transformPoint3,
} from "@/geometry/matrix4";
import { toPlanePoint, toWorldPoint } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Matrix4, Plane, Point2, Point3 } from "@/geometry/types";
import { arePointsEqual, roundPoint } from "@/geometry/vector2";
import { WORLD_ORIGIN } from "@/geometry/vector3";

import { isResolvedOpening, type ResolvedOpening } from "../building/opening-fit";
import { getFaceSegment, WALL_SIDES } from "../building/wall";
import { isResolvedWall, type ResolvedWall } from "../building/wall-seams";
import { getElementShape } from "../element-shape";
import { getFurnitureMatrix } from "../furniture/placement";
import type { Dimension } from "../schemas/elements";
import type { Element } from "../schemas/project";

export interface ElementChange {
  readonly before: Element;
  readonly after: Element;
}

/** The number and order of these do not depend on how the wall is joined. */
function getWallVertices(wall: ResolvedWall): Point3[] {
  const lines = [
    ...WALL_SIDES.map((side) => getFaceSegment(wall, side, wall.faceIntervals[side])),
    ...WALL_SIDES.map((side) => getFaceSegment(wall, side)),
    wall,
  ];
  const points = lines.flatMap(({ start, end }) => [start, end]);
  return [wall.level, wall.level + wall.height].flatMap((z) =>
    points.map(([x, y]): Point3 => [x, y, z]),
  );
}

function getOpeningVertices({ frame, width, height, depth }: ResolvedOpening): Point3[] {
  const corners = getBounds3Corners({ min: [0, 0, -depth], max: [width, height, 0] });
  return corners.map((corner) => transformPoint3(frame, corner));
}

function getWorldVertices(element: Element): Point3[] {
  if (isResolvedWall(element)) return getWallVertices(element);
  if (isResolvedOpening(element)) return getOpeningVertices(element);
  const { frame, contours } = getElementShape(element);
  const points = contours.flatMap((contour) => contour.points);
  const baseVertices = points.map((point) => transformFramePoint(frame, point));
  if (element.elementType !== "solid") return baseVertices;
  return baseVertices.concat(
    points.map(([x, y]) => transformPoint3(frame, [x, y, element.height])),
  );
}

/** Returns the frame that a point attached to an element without vertices moves with. */
function getAttachmentFrame(element: Element): Matrix4 {
  if (element.elementType !== "furniture") return getElementShape(element).frame;
  const { width, depth, height } = element.size;
  const scale = createBasisMatrix([width, 0, 0], [0, depth, 0], [0, 0, height], WORLD_ORIGIN);
  return multiplyMatrices4(getFurnitureMatrix(element), scale);
}

/** Returns where the vertex that `point` marks on `plane` lies after `change`. */
function followVertex(point: Point2, plane: Plane, { before, after }: ElementChange): Point2 {
  const verticesBefore = getWorldVertices(before);
  if (verticesBefore.length === 0) {
    const inverseFrame = invertMatrix4(getAttachmentFrame(before));
    const matrix = multiplyMatrices4(getAttachmentFrame(after), inverseFrame);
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
  const startChange = changes.get(dimension.startElementId);
  const endChange = changes.get(dimension.endElementId);
  if ((!startChange && !endChange) || changes.has(dimension.id)) return dimension;
  const { plane, start, end } = dimension;
  return {
    ...dimension,
    start: startChange ? followVertex(start, plane, startChange) : start,
    end: endChange ? followVertex(end, plane, endChange) : end,
  };
}

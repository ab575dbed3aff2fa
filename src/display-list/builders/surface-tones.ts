import { getPositionBounds } from "@/geometry/bounds3";
import { getConvexHull } from "@/geometry/convex-hull";
import { multiplyMatrices4 } from "@/geometry/matrix4";
import type { Contour, Point2 } from "@/geometry/types";
import { transformPositions } from "@/meshes/mesh-transform";
import { getFurnitureMatrix } from "@/model/furniture/placement";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Furniture } from "@/model/schemas/building";

import { getFurnitureParts } from "../furniture-parts";
import type { MeshProjection } from "../section/project-mesh";
import { getCutPoint, getMaxKeptZ, getViewMatrix } from "../section/view-space";
import type { DrawingView, ElementDrawing, ShapeItem } from "../types";

type Tone = Pick<ShapeItem, "fill" | "tintFraction">;

const BUILDING_TONE: Tone = { fill: "muted", tintFraction: 0.13 };
const GLASS_TONE: Tone = { fill: "#3F8FD1", tintFraction: 0.22 };
const FITTING_TONE: Tone = { fill: "paper" };

/** A molding whose faces span more metres of depth than this runs along several walls. */
const MAX_TONED_MOLDING_DEPTH = 0.3;

function getTone(element: ResolvedElement): Tone {
  if (element.elementType === "wall" || element.elementType === "solid") return BUILDING_TONE;
  return element.elementType === "opening" && element.kind === "window" ? GLASS_TONE : FITTING_TONE;
}

/** Returns the part of each front triangle that lies behind the cut. */
function getFrontFaces({ frontTriangles, cutDistance }: MeshProjection): Contour[] {
  const positions = new Float64Array(frontTriangles);
  const maxZ = getMaxKeptZ(cutDistance);
  const faces: Contour[] = [];
  for (let offset = 0; offset < positions.length; offset += 9) {
    const face: Point2[] = [];
    for (let corner = 0; corner < 3; corner++) {
      const start = offset + corner * 3;
      const end = offset + ((corner + 1) % 3) * 3;
      const isStartKept = positions[start + 2] <= maxZ;
      const isEndKept = positions[end + 2] <= maxZ;
      if (isStartKept) face.push([positions[start], positions[start + 1]]);
      if (isStartKept && !isEndKept) face.push(getCutPoint(positions, start, end, cutDistance));
      if (isEndKept && !isStartKept) face.push(getCutPoint(positions, end, start, cutDistance));
    }
    faces.push(face);
  }
  return faces;
}

/** A piece has thousands of triangles, but only a dozen convex parts. */
function getPartOutlines(furniture: Furniture, view: DrawingView): Contour[] {
  const { catalogId, size } = furniture;
  const matrix = multiplyMatrices4(getViewMatrix(view.plane), getFurnitureMatrix(furniture));
  return getFurnitureParts(catalogId, size)
    .partPositions.map((positions) => transformPositions(matrix, positions))
    .filter((positions) => getPositionBounds(positions).min[2] <= view.cutDistance)
    .map((positions) => getConvexHull(positions));
}

/** Gives an element of an elevation a flat tone, so that walls, glass and furniture stand apart. */
export function addSurfaceTone(drawing: ElementDrawing, view: DrawingView): ElementDrawing {
  const { element, projection } = drawing;
  if (!projection || projection.frontTriangles.length === 0) return drawing;
  const { min, max } = getPositionBounds(projection.frontTriangles);
  // A tone has one `stackingOrder`, so that of a far run would cover the wall that hides it.
  if (element.elementType === "molding" && max[2] - min[2] > MAX_TONED_MOLDING_DEPTH)
    return drawing;
  const faces =
    element.elementType === "furniture"
      ? getPartOutlines(element, view)
      : getFrontFaces(projection);
  const polygons = faces.map((boundary) => ({ boundary, holes: [] }));
  return {
    ...drawing,
    items: [...drawing.items, { kind: "shape", pass: "surface", polygons, ...getTone(element) }],
    stackingOrder: Math.min(max[2], view.cutDistance),
  };
}

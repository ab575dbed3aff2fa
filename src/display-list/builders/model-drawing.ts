import { getBounds } from "@/geometry/bounds";
import { multiplyMatrices4 } from "@/geometry/matrix4";
import { toClosedPolylines } from "@/geometry/polygon";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Contour } from "@/geometry/types";
import type { ParsedModel } from "@/model/parsed-model";
import { getAssetMatrix, type ResolvedAsset } from "@/model/resolved-elements";

import { getModelProjection, getModelSection } from "../section/model-section";
import type { MeshProjection } from "../section/project-mesh";
import { getSurfaceOutlines } from "../section/surface-outlines";
import { getMaxKeptZ, getViewMatrix } from "../section/view-space";
import type { DrawingView, ElementDrawing } from "../types";

const BODY_STYLE = { kind: "shape", fill: "paper", fillOpacity: 0.85 } as const;
const CUT_STYLE = { kind: "shape", pass: "symbol", fill: "muted", fillOpacity: 0.45 } as const;
const OUTLINE_STYLE = { kind: "shape", pass: "symbol", stroke: "muted", strokeWidth: 1 } as const;

/** Returns the sides of `hulls` as edges at depth `z`, which other bodies can hide. */
function projectHulls(hulls: readonly Contour[], z: number, cutDistance: number): MeshProjection {
  const edges = hulls.flatMap((hull) =>
    hull.map((start, index) => ({
      start,
      end: hull[(index + 1) % hull.length],
      startZ: z,
      endZ: z,
    })),
  );
  const bounds = getBounds(hulls.flat());
  return { cutPolygons: [], bounds, edges, frontTriangles: [], nearestZ: z, cutDistance };
}

/**
 * In a plan a model is a symbol of its storey, and in an elevation a body that others hide. One too
 * detailed for hidden-line removal shows the convex hull of each of its meshes.
 */
export function buildModelDrawing(
  element: ResolvedAsset,
  model: ParsedModel,
  { plane, cutDistance }: DrawingView,
): ElementDrawing | null {
  const viewMatrix = multiplyMatrices4(getViewMatrix(plane), getAssetMatrix(element));
  const { hulls, farthestZ, nearestZ } = getSurfaceOutlines(model, viewMatrix, cutDistance);
  const hullPolygons = hulls.map((boundary) => ({ boundary, holes: [] }));
  // A cut model, such as a room scan, goes under the furniture that stands in it.
  const stackingOrder = nearestZ > getMaxKeptZ(cutDistance) ? farthestZ : nearestZ;

  if (plane.kind === "elevation") {
    const projection =
      getModelProjection(model, viewMatrix, cutDistance) ??
      projectHulls(hulls, Math.min(nearestZ, cutDistance), cutDistance);
    const cutOutlines = projection.cutPolygons.flatMap(toClosedPolylines);
    return {
      element,
      bounds: projection.bounds,
      items: [
        { ...BODY_STYLE, pass: "surface", polygons: hullPolygons },
        { ...CUT_STYLE, polygons: projection.cutPolygons },
        { ...OUTLINE_STYLE, polylines: cutOutlines },
      ],
      outlines: cutOutlines,
      areas: projection.cutPolygons,
      stackingOrder,
      projection,
    };
  }

  if (nearestZ < -PLANE_TOLERANCE) return null;
  const section = getModelSection(model, viewMatrix, cutDistance);
  const cutPolygons = section?.cutPolygons ?? [];
  const outlines = section
    ? section.visibleEdges.concat(cutPolygons.flatMap(toClosedPolylines))
    : hullPolygons.flatMap(toClosedPolylines);
  return {
    element,
    bounds: getBounds(hulls.concat(outlines.map((outline) => outline.points)).flat()),
    items: [
      { ...BODY_STYLE, pass: "symbol", polygons: hullPolygons },
      { ...CUT_STYLE, polygons: cutPolygons },
      { ...OUTLINE_STYLE, polylines: outlines },
    ],
    outlines,
    areas: hullPolygons,
    stackingOrder,
  };
}

import { getBounds } from "@/geometry/bounds";
import { removeCollinearPoints } from "@/geometry/collinear-points";
import { clipToHalfPlane } from "@/geometry/contour-clipping";
import { subtractInnerContours } from "@/geometry/inner-subtraction";
import { orientContour } from "@/geometry/polygon";
import { indexPolygon } from "@/geometry/scanline-index";
import { detectEllipse, isUprightRectangle } from "@/geometry/shapes";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Contour } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import { buildWallMesh } from "@/meshes/wall-mesh";
import { getFaceSegment } from "@/model/building/wall";
import type { ResolvedWall } from "@/model/building/wall-seams";

import type { DrawingView } from "../types";
import type { ProjectedEdge } from "./coincident-edges";
import { type MeshProjection, projectMesh } from "./project-mesh";
import { getMaxKeptZ } from "./view-space";

/**
 * Returns null when an opening has a sill with edges of its own, or only touches the cut. The sill
 * of a round window counts as level. `cutHeight` includes the tolerance of `getMaxKeptZ`.
 */
function projectCutFootprint(
  wall: ResolvedWall,
  cutHeight: number,
  { plane, cutDistance }: DrawingView,
): MeshProjection | null {
  const gaps: Contour[] = [];
  const edges: ProjectedEdge[] = [];
  const frontTriangles: number[] = [];
  for (const { contour } of wall.cuts ?? []) {
    const { minY: sill, maxY: head } = getBounds(contour);
    if (sill > cutHeight || head <= cutHeight) continue;
    const lowerPart = clipToHalfPlane(contour, (point) => cutHeight - point[1]);
    const isRoundWindow = sill >= PLANE_TOLERANCE && detectEllipse(contour) !== null;
    if (!isRoundWindow && !isUprightRectangle(lowerPart)) return null;
    const gapHeight = Math.max(sill, cutHeight - PLANE_TOLERANCE);
    const [minX = 0, maxX = 0] = indexPolygon({ boundary: contour, holes: [] }).findIntervals(
      gapHeight,
    );
    if (maxX - minX < PLANE_TOLERANCE) return null;
    const faceStart = wall.faceIntervals.outer[0];
    const outer = getFaceSegment(wall, "outer", [faceStart + minX, faceStart + maxX]);
    const inner = getFaceSegment(wall, "inner", [faceStart + minX, faceStart + maxX]);
    const gap = orientContour(
      [outer.start, outer.end, inner.end, inner.start],
      "counter-clockwise",
    );
    gaps.push(gap);
    if (sill < PLANE_TOLERANCE) continue;
    const z = wall.level + sill - plane.origin[2];
    edges.push({ ...outer, startZ: z, endZ: z }, { ...inner, startZ: z, endZ: z });
    for (const index of [0, 1, 2, 0, 2, 3]) frontTriangles.push(gap[index][0], gap[index][1], z);
  }

  const footprint = {
    boundary: removeCollinearPoints({ points: wall.footprint, closed: true }),
    holes: [],
  };
  return {
    cutPolygons: gaps.length > 0 ? subtractInnerContours(footprint, gaps) : [footprint],
    bounds: getBounds(footprint.boundary),
    edges,
    frontTriangles,
    nearestZ: Infinity,
    cutDistance,
  };
}

/** Returns what `projectMesh` gives for `wall` in plan. Most walls need no mesh for that. */
export function projectWallInPlan(wall: ResolvedWall, view: DrawingView): MeshProjection {
  const { plane, cutDistance } = view;
  const cutHeight = plane.origin[2] + getMaxKeptZ(cutDistance) - wall.level;
  if (cutHeight >= wall.height) {
    // From above, only an opening that reaches the wall's top shows.
    const cuts = wall.cuts?.filter(
      ({ contour }) => getBounds(contour).maxY > wall.height - PLANE_TOLERANCE,
    );
    return projectMesh(buildWallMesh({ ...wall, cuts }), plane, cutDistance);
  }
  const projection = cutHeight >= 0 ? projectCutFootprint(wall, cutHeight, view) : null;
  return projection ?? projectMesh(getElementMesh(wall), plane, cutDistance);
}

import { doBoundsIntersect, getBounds } from "@/geometry/bounds";
import { getPositionBounds } from "@/geometry/bounds3";
import { removeCollinearPoints } from "@/geometry/collinear-points";
import { getPolygonContours } from "@/geometry/polygon";
import { assemblePolygons } from "@/geometry/polygon-assembly";
import { tryUnitePolygons } from "@/geometry/polygon-boolean";
import type { Bounds, Plane, Point2, Polygon, Segment } from "@/geometry/types";
import { arePointsEqual } from "@/geometry/vector2";
import { transformPositions } from "@/meshes/mesh-transform";
import type { ElementMesh, Surface } from "@/meshes/types";

import { type ProjectedEdge, removeCoincidentEdges } from "./coincident-edges";
import { findSilhouettes, isTriangleSmooth } from "./silhouettes";
import {
  getCutPoint,
  getFacing,
  getMaxKeptZ,
  getViewMatrix,
  OUTLINE_TOLERANCE,
} from "./view-space";

/** What is left of a mesh behind a cut plane. x and y are plane coordinates; z points at the viewer. */
export interface MeshProjection {
  readonly cutPolygons: readonly Polygon[];
  /** Empty when nothing shows. */
  readonly bounds: Bounds;
  /** Before hidden-line removal. */
  readonly edges: readonly ProjectedEdge[];
  /** Nine numbers per counter-clockwise triangle. A triangle that the plane cuts is whole. */
  readonly frontTriangles: readonly number[];
  /** The greatest z of `frontTriangles`, or Infinity when the mesh is cut. */
  readonly nearestZ: number;
  readonly cutDistance: number;
  /** True when `edges` already lack the parts that the mesh's own faces hide. */
  readonly isSelfOcclusionResolved?: boolean;
}

/** The output so far. */
interface ProjectionBuild {
  readonly cutDistance: number;
  readonly edges: ProjectedEdge[];
  readonly frontTriangles: number[];
  /** Each has the body on its left. */
  readonly cutSegments: Segment[];
}

/** Adds the parts of view-space `segments` that are behind the cut and not seen end-on. */
function addEdges({ edges, cutDistance }: ProjectionBuild, segments: Float64Array): void {
  const maxZ = getMaxKeptZ(cutDistance);
  for (let offset = 0, length = segments.length; offset < length; offset += 6) {
    const isAscending = segments[offset + 2] <= segments[offset + 5];
    const far = isAscending ? offset : offset + 3;
    const near = isAscending ? offset + 3 : offset;
    const farZ = segments[far + 2];
    if (farZ > maxZ) continue;
    const isCut = segments[near + 2] > maxZ;
    const start: Point2 = [segments[far], segments[far + 1]];
    const end: Point2 = isCut
      ? getCutPoint(segments, far, near, cutDistance)
      : [segments[near], segments[near + 1]];
    if (arePointsEqual(start, end)) continue;
    edges.push({ start, end, startZ: farZ, endZ: isCut ? cutDistance : segments[near + 2] });
  }
}

/** Cuts a triangle whose vertex `apex` is alone on its side of the plane. Arguments are offsets. */
function cutTriangle(
  positions: Float64Array,
  apex: number,
  next: number,
  previous: number,
  cutDistance: number,
): Segment {
  if (positions[apex + 2] > positions[next + 2]) {
    return {
      start: getCutPoint(positions, next, apex, cutDistance),
      end: getCutPoint(positions, previous, apex, cutDistance),
    };
  }
  return {
    start: getCutPoint(positions, apex, previous, cutDistance),
    end: getCutPoint(positions, apex, next, cutDistance),
  };
}

/** `positions` are those of `surface`, in view space. */
function addSurface(build: ProjectionBuild, surface: Surface, positions: Float64Array): void {
  const { cutDistance, cutSegments, frontTriangles } = build;
  const { indices, normals } = surface;
  const maxZ = getMaxKeptZ(cutDistance);
  let showsCurve = false;
  for (let offset = 0, length = indices.length; offset < length; offset += 3) {
    const a = indices[offset] * 3;
    const b = indices[offset + 1] * 3;
    const c = indices[offset + 2] * 3;
    const isARemoved = positions[a + 2] > maxZ;
    const isBRemoved = positions[b + 2] > maxZ;
    const isCRemoved = positions[c + 2] > maxZ;
    if (isARemoved && isBRemoved && isCRemoved) continue;

    if (isARemoved !== isBRemoved && isARemoved !== isCRemoved) {
      cutSegments.push(cutTriangle(positions, a, b, c, cutDistance));
    } else if (isARemoved !== isBRemoved) {
      cutSegments.push(cutTriangle(positions, b, c, a, cutDistance));
    } else if (isARemoved !== isCRemoved) {
      cutSegments.push(cutTriangle(positions, c, a, b, cutDistance));
    }

    if (getFacing(positions, a, b, c) <= 0) continue;
    frontTriangles.push(positions[a], positions[a + 1], positions[a + 2]);
    frontTriangles.push(positions[b], positions[b + 1], positions[b + 2]);
    frontTriangles.push(positions[c], positions[c + 1], positions[c + 2]);
    showsCurve ||= isTriangleSmooth(normals, a, b, c);
  }
  if (showsCurve) addEdges(build, findSilhouettes({ positions, indices }));
}

/** Unites only the polygons that may overlap, because a union is slow and rounds coordinates. */
function uniteOverlapping(polygons: readonly Polygon[]): readonly Polygon[] {
  if (polygons.length < 2) return polygons;
  const allBounds = polygons.map((polygon) => getBounds(polygon.boundary));
  const mayOverlap = allBounds.map((bounds) =>
    allBounds.some((other) => other !== bounds && doBoundsIntersect(bounds, other)),
  );
  if (!mayOverlap.includes(true)) return polygons;
  const simplify = (points: readonly Point2[]) =>
    removeCollinearPoints({ points, closed: true }, OUTLINE_TOLERANCE);
  return tryUnitePolygons(polygons.filter((_, index) => mayOverlap[index]))
    .map(({ boundary, holes }): Polygon => ({
      boundary: simplify(boundary),
      holes: holes.map(simplify),
    }))
    .concat(polygons.filter((_, index) => !mayOverlap[index]));
}

/** Returns the bounds of the edges, the cut and the triangle vertices that are not cut away. */
function getKeptBounds({
  edges,
  cutSegments,
  frontTriangles,
  cutDistance,
}: ProjectionBuild): Bounds {
  const points = cutSegments.map((segment) => segment.start);
  for (let index = 0; index < edges.length; index++)
    points.push(edges[index].start, edges[index].end);
  const maxZ = getMaxKeptZ(cutDistance);
  for (let offset = 0; offset < frontTriangles.length; offset += 3) {
    if (frontTriangles[offset + 2] <= maxZ)
      points.push([frontTriangles[offset], frontTriangles[offset + 1]]);
  }
  return getBounds(points);
}

/**
 * Projects `mesh` for a viewer who looks against the normal of `plane`, without what lies further
 * than `cutDistance` along that normal. A face on the cut plane is seen when its body is behind the
 * plane, and is cut when its body is in front.
 */
export function projectMesh(mesh: ElementMesh, plane: Plane, cutDistance: number): MeshProjection {
  const viewMatrix = getViewMatrix(plane);
  const build: ProjectionBuild = { cutDistance, edges: [], frontTriangles: [], cutSegments: [] };
  for (const surface of mesh.surfaces) {
    addSurface(build, surface, transformPositions(viewMatrix, surface.positions));
  }
  addEdges(build, transformPositions(viewMatrix, mesh.edges));
  for (const { segments } of mesh.lines) addEdges(build, transformPositions(viewMatrix, segments));

  const { edges, frontTriangles } = build;
  const { polygons, openSegments } = assemblePolygons(build.cutSegments);
  // A sheet, such as a ceiling, has no thickness, so its section is a line.
  for (const { start, end } of openSegments) {
    edges.push({ start, end, startZ: cutDistance, endZ: cutDistance });
  }
  const cutPolygons = uniteOverlapping(polygons);
  return {
    cutPolygons,
    bounds: getKeptBounds(build),
    edges: removeCoincidentEdges(edges, cutPolygons.flatMap(getPolygonContours)),
    frontTriangles,
    nearestZ: cutPolygons.length > 0 ? Infinity : getPositionBounds(frontTriangles).max[2],
    cutDistance,
  };
}

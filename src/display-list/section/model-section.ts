import { transformBounds } from "@/geometry/bounds";
import { transformBounds3 } from "@/geometry/bounds3";
import {
  composeMatrix2,
  transformPoint2,
  transformPolygon,
  transformPolylines,
} from "@/geometry/matrix2";
import { getMatrixColumn, removeTranslation } from "@/geometry/matrix4";
import { GROUND_PLANE } from "@/geometry/plane";
import { chainSegments } from "@/geometry/segment-chaining";
import type { Matrix4, Polygon, Polyline } from "@/geometry/types";
import { findCreaseEdges } from "@/meshes/crease-edges";
import { transformPositions } from "@/meshes/mesh-transform";
import { buildModelMesh } from "@/meshes/model-mesh";
import { memoizeByIdentity } from "@/model/identity-cache";
import { memoizeByValue } from "@/model/memoize-by-value";
import type { ParsedModel } from "@/model/parsed-model";

import { type MeshProjection, projectMesh } from "./project-mesh";
import { findSilhouettes } from "./silhouettes";
import { findVisibleParts } from "./visible-edges";

/** Hidden-line removal blocks the thread, and costs most on loose faces such as foliage. */
const MAX_TRIANGLE_COUNT = 10_000;
const MAX_CREASE_COUNT = 3000;

/** Per model. A section holds the model's front triangles, and each depth of a cut makes one. */
const MAX_CACHED_SECTION_COUNT = 24;

interface ModelSection {
  readonly visibleEdges: readonly Polyline[];
  readonly cutPolygons: readonly Polygon[];
}

/** A model's drawing before translation, which moved and duplicated models share. */
interface SharedSection {
  /** Its `edges` are those that the model itself leaves visible. */
  readonly projection: MeshProjection;
  /** The same edges, joined. */
  readonly visibleEdges: readonly Polyline[];
}

/**
 * Returns a function that draws `model` under a view-space `matrix` that has no translation, or
 * null for a model past the limits.
 */
const getSectionBuilder = memoizeByIdentity((model: ParsedModel) => {
  const triangleCount = model.meshes.reduce((sum, mesh) => sum + mesh.indices.length / 3, 0);
  if (triangleCount > MAX_TRIANGLE_COUNT) return null;
  const creaseEdges = model.meshes.flatMap(findCreaseEdges);
  if (creaseEdges.length / 6 > MAX_CREASE_COUNT) return null;

  return memoizeByValue((matrix: Matrix4, cutDistance: number): SharedSection => {
    const mesh = buildModelMesh(model, matrix);
    const edges = Float64Array.from(
      [transformPositions(matrix, creaseEdges), ...mesh.surfaces.map(findSilhouettes)].flatMap(
        (segments) => Array.from(segments),
      ),
    );
    // `projectMesh` finds silhouettes only where normals vary, which misses a flat-shaded curve.
    // Equal normals keep it from adding the others twice.
    const surfaces = mesh.surfaces.map((surface) => ({
      ...surface,
      normals: new Float32Array(surface.normals.length),
    }));
    const projection = projectMesh({ ...mesh, surfaces, edges }, GROUND_PLANE, cutDistance);
    const visibleParts = findVisibleParts(projection, []);
    return {
      projection: { ...projection, edges: visibleParts, isSelfOcclusionResolved: true },
      visibleEdges: chainSegments(visibleParts),
    };
  }, MAX_CACHED_SECTION_COUNT);
});

function getSharedSection(model: ParsedModel, viewMatrix: Matrix4, cutDistance: number) {
  const linearMatrix = removeTranslation(viewMatrix);
  const nearestZ = transformBounds3(linearMatrix, model.bounds).max[2];
  const originZ = getMatrixColumn(viewMatrix, 3)[2];
  return getSectionBuilder(model)?.(linearMatrix, Math.min(cutDistance - originZ, nearestZ));
}

/**
 * Returns the model's own visible edges and cut faces, or null when it is too detailed.
 * `viewMatrix` maps the model to view space.
 */
export function getModelSection(
  model: ParsedModel,
  viewMatrix: Matrix4,
  cutDistance: number,
): ModelSection | null {
  const section = getSharedSection(model, viewMatrix, cutDistance);
  if (!section) return null;
  const [x, y] = getMatrixColumn(viewMatrix, 3);
  const translation = composeMatrix2([x, y]);
  const { cutPolygons } = section.projection;
  return {
    visibleEdges: transformPolylines(translation, section.visibleEdges),
    cutPolygons: cutPolygons.map((polygon) => transformPolygon(translation, polygon)),
  };
}

/** Like `getModelSection`, but with the depths that hidden-line removal among bodies needs. */
export function getModelProjection(
  model: ParsedModel,
  viewMatrix: Matrix4,
  cutDistance: number,
): MeshProjection | null {
  const projection = getSharedSection(model, viewMatrix, cutDistance)?.projection;
  if (!projection) return null;
  const origin = getMatrixColumn(viewMatrix, 3);
  const [x, y, z] = origin;
  const translation = composeMatrix2([x, y]);
  return {
    ...projection,
    cutPolygons: projection.cutPolygons.map((polygon) => transformPolygon(translation, polygon)),
    bounds: transformBounds(translation, projection.bounds),
    edges: projection.edges.map((edge) => ({
      start: transformPoint2(translation, edge.start),
      end: transformPoint2(translation, edge.end),
      startZ: edge.startZ + z,
      endZ: edge.endZ + z,
    })),
    frontTriangles: projection.frontTriangles.map((value, index) => value + origin[index % 3]),
    nearestZ: projection.nearestZ + z,
    cutDistance,
  };
}

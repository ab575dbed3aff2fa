import { transformBounds3 } from "@/geometry/bounds3";
import { composeMatrix2, transformPolygon, transformPolylines } from "@/geometry/matrix2";
import { getMatrixColumn } from "@/geometry/matrix4";
import { GROUND_PLANE } from "@/geometry/plane";
import type { Matrix4, Polygon, Polyline } from "@/geometry/types";
import { findCreaseEdges } from "@/meshes/crease-edges";
import { transformPositions } from "@/meshes/mesh-transform";
import { buildModelMesh, removeTranslation } from "@/meshes/model-mesh";
import { memoizeByIdentity } from "@/model/identity-cache";
import { memoizeByValue } from "@/model/memoize-by-value";
import type { ParsedModel } from "@/model/parsed-model";

import { projectMesh } from "./project-mesh";
import { findSilhouettes } from "./silhouettes";
import { findVisibleEdges } from "./visible-edges";

/** Hidden-line removal blocks the thread, and costs most on loose faces such as foliage. */
const MAX_TRIANGLE_COUNT = 10_000;
const MAX_CREASE_COUNT = 3000;

interface ModelSection {
  readonly visibleEdges: readonly Polyline[];
  readonly cutPolygons: readonly Polygon[];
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

  return memoizeByValue((matrix: Matrix4, cutDistance: number): ModelSection => {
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
    const visibleEdges = findVisibleEdges(projection, [projection]);
    return { visibleEdges, cutPolygons: projection.cutPolygons };
  });
});

/**
 * Returns the model's own visible edges and cut faces, or null when it is too detailed.
 * Moved and duplicated models share one result. `viewMatrix` maps the model to view space.
 */
export function getModelSection(
  model: ParsedModel,
  viewMatrix: Matrix4,
  cutDistance: number,
): ModelSection | null {
  const buildSection = getSectionBuilder(model);
  if (!buildSection) return null;

  const [x, y, z] = getMatrixColumn(viewMatrix, 3);
  const linearMatrix = removeTranslation(viewMatrix);
  const nearestZ = transformBounds3(linearMatrix, model.bounds).max[2];
  const section = buildSection(linearMatrix, Math.min(cutDistance - z, nearestZ));
  const translation = composeMatrix2([x, y]);
  return {
    visibleEdges: transformPolylines(translation, section.visibleEdges),
    cutPolygons: section.cutPolygons.map((polygon) => transformPolygon(translation, polygon)),
  };
}

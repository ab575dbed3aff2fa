import type { Bounds3, Matrix4 } from "@/geometry/types";
import { muteDrawingColor, type ParsedDrawing, VERTEX_IS_CORNER } from "@/model/parsed-drawing";
import { getAssetMatrix, getLayerVisibility, type ResolvedAsset } from "@/model/resolved-elements";

import { createLineMesh, getBoxEdges } from "./line-mesh";
import { buildModelMesh } from "./model-mesh";
import type { ElementMesh, LineSet } from "./types";

/** The line weight of an imported drawing, in points. */
export const IMPORTED_LINE_WIDTH = 0.7;

/** The box that stands in for an asset whose file cannot be read. */
const PLACEHOLDER_BOUNDS: Bounds3 = { min: [0, 0, 0], max: [1, 1, 1] };
export const PLACEHOLDER_COLOR = "#E5484D";

/** A drawing with more vertices than this shows only every n-th sample of its curves in 3D. */
const MAX_DETAILED_VERTEX_COUNT = 500_000;

/** It leaves a circle 16 segments. */
const MAX_SAMPLE_STRIDE = 6;

/** Returns the next corner after the vertex `start`, or the sample `stride` vertices on. */
function findSegmentEnd(vertexFlags: Uint8Array, start: number, stride: number): number {
  let end = start + 1;
  while (end < start + stride && !(vertexFlags[end] & VERTEX_IS_CORNER)) end++;
  return end;
}

function buildDrawingLines(
  drawing: ParsedDrawing,
  layerVisibility: readonly boolean[],
  matrix: Matrix4,
): LineSet[] {
  const { coordinates, vertexFlags, pathOffsets, pathLayerIndices, pathColorIndices } = drawing;
  const stride = Math.min(
    Math.ceil(vertexFlags.length / MAX_DETAILED_VERTEX_COUNT),
    MAX_SAMPLE_STRIDE,
  );
  const segmentCounts = drawing.colors.map(() => 0);
  for (let pathIndex = 0; pathIndex < pathLayerIndices.length; pathIndex++) {
    if (!layerVisibility[pathLayerIndices[pathIndex]]) continue;
    const lastIndex = pathOffsets[pathIndex + 1] - 1;
    for (let start = pathOffsets[pathIndex]; start < lastIndex;) {
      segmentCounts[pathColorIndices[pathIndex]]++;
      start = findSegmentEnd(vertexFlags, start, stride);
    }
  }

  const segmentArrays = segmentCounts.map((count) => new Float64Array(count * 6));
  const writeOffsets = segmentCounts.map(() => 0);
  for (let pathIndex = 0; pathIndex < pathLayerIndices.length; pathIndex++) {
    if (!layerVisibility[pathLayerIndices[pathIndex]]) continue;
    const colorIndex = pathColorIndices[pathIndex];
    const segments = segmentArrays[colorIndex];
    let offset = writeOffsets[colorIndex];
    const lastIndex = pathOffsets[pathIndex + 1] - 1;
    for (let start = pathOffsets[pathIndex]; start < lastIndex;) {
      const end = findSegmentEnd(vertexFlags, start, stride);
      for (let vertexIndex = start; vertexIndex <= end; vertexIndex += end - start) {
        const x = coordinates[vertexIndex * 2];
        const y = coordinates[vertexIndex * 2 + 1];
        segments[offset++] = matrix[0] * x + matrix[4] * y + matrix[12];
        segments[offset++] = matrix[1] * x + matrix[5] * y + matrix[13];
        segments[offset++] = matrix[2] * x + matrix[6] * y + matrix[14];
      }
      start = end;
    }
    writeOffsets[colorIndex] = offset;
  }
  return drawing.colors
    .map(muteDrawingColor)
    .map((color, index) => ({ segments: segmentArrays[index], color, width: IMPORTED_LINE_WIDTH }))
    .filter((lineSet) => lineSet.segments.length > 0);
}

/** Returns the edges of the asset's own bounding box, which turns with it. */
export function getAssetBoxEdges(asset: ResolvedAsset): Float64Array {
  const { content } = asset;
  if (content.kind === "model") return getBoxEdges(content.model.bounds, getAssetMatrix(asset));
  if (content.kind !== "drawing") return getBoxEdges(PLACEHOLDER_BOUNDS, asset.transform);
  const { minX, minY, maxX, maxY } = content.drawing.bounds;
  return getBoxEdges({ min: [minX, minY, 0], max: [maxX, maxY, 0] }, getAssetMatrix(asset));
}

export function buildAssetMesh(asset: ResolvedAsset): ElementMesh {
  const { content } = asset;
  switch (content.kind) {
    case "drawing": {
      const visibility = getLayerVisibility(asset, content.drawing);
      return createLineMesh(buildDrawingLines(content.drawing, visibility, getAssetMatrix(asset)));
    }
    case "model":
      return buildModelMesh(content.model, getAssetMatrix(asset), asset.materialId);
    case "missing":
      return createLineMesh([
        { segments: getAssetBoxEdges(asset), color: PLACEHOLDER_COLOR, width: 1.5 },
      ]);
    case "loading":
      return createLineMesh([]);
  }
}

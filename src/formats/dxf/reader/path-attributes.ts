import { EMPTY_BOUNDS } from "@/geometry/bounds";

import { DxfError } from "../dxf-error";
import { PATH_TYPES, type PathBuffer, SEGMENTS_PER_QUADRANT } from "./path-buffer";
import type { ResolvedStyle } from "./resolve-styles";

const VERTICES_PER_BATCH = 8192;
const QUADRANT_STRIDE = 2 * SEGMENTS_PER_QUADRANT;

/** True for a circle that no block has rotated, whose quadrants are therefore its extremes. */
function areQuadrantsAligned(coordinates: Float64Array, offset: number): boolean {
  return (
    coordinates[offset + 1] === coordinates[offset + 2 * QUADRANT_STRIDE + 1] &&
    coordinates[offset + QUADRANT_STRIDE] === coordinates[offset + 3 * QUADRANT_STRIDE]
  );
}

/** Computes the layer, colour and bounds of every path of model space, a batch at a time. */
export class PathAttributes {
  readonly layerIndices: Uint32Array;
  readonly colorIndices: Uint8Array;
  /** The minX, minY, maxX and maxY of each path. */
  readonly pathBounds: Float64Array;
  /** Of the paths on visible layers, without dimensions. */
  readonly geometryBounds = { ...EMPTY_BOUNDS };
  readonly otherBounds = { ...EMPTY_BOUNDS };

  constructor(
    private readonly paths: PathBuffer,
    private readonly styles: readonly ResolvedStyle[],
  ) {
    this.layerIndices = new Uint32Array(paths.pathCount);
    this.colorIndices = new Uint8Array(paths.pathCount);
    this.pathBounds = new Float64Array(4 * paths.pathCount);
  }

  /** Computes some paths from `startIndex` on, and returns the next index. Throws for a NaN. */
  computeBatch(startIndex: number): number {
    const { styles, layerIndices, colorIndices, pathBounds } = this;
    const { coordinates, pathOffsets, pathStyleIndices, pathTypes, pathCount } = this.paths;
    const maxStartOffset = 2 * (pathOffsets[startIndex] + VERTICES_PER_BATCH);
    for (let index = startIndex; index < pathCount; index++) {
      const pathType = pathTypes[index];
      const startOffset = 2 * pathOffsets[index];
      if (startOffset > maxStartOffset) return index;
      const endOffset = 2 * pathOffsets[index + 1];
      const hasAlignedQuadrants =
        pathType === PATH_TYPES.CIRCLE && areQuadrantsAligned(coordinates, startOffset);
      const stride = hasAlignedQuadrants ? QUADRANT_STRIDE : 2;
      let minX = coordinates[startOffset];
      let minY = coordinates[startOffset + 1];
      let maxX = minX;
      let maxY = minY;
      let sum = minX + minY;
      // A path has at least two vertices.
      let offset = startOffset + stride;
      do {
        const x = coordinates[offset];
        const y = coordinates[offset + 1];
        if (x < minX) minX = x;
        if (x > maxX) maxX = x;
        if (y < minY) minY = y;
        if (y > maxY) maxY = y;
        sum += x + y;
        offset += stride;
      } while (offset < endOffset);
      // The comparisons ignore a NaN, and the sum keeps it.
      if (Number.isNaN(sum)) throw new DxfError("dxf-coordinate-invalid", { pathIndex: index });
      pathBounds[4 * index] = minX;
      pathBounds[4 * index + 1] = minY;
      pathBounds[4 * index + 2] = maxX;
      pathBounds[4 * index + 3] = maxY;

      const style = styles[pathStyleIndices[index]];
      layerIndices[index] = style.layerIndex;
      colorIndices[index] = style.colorIndex;
      const isGeometry = style.isVisible && pathType !== PATH_TYPES.DIMENSION;
      const bounds = isGeometry ? this.geometryBounds : this.otherBounds;
      if (minX < bounds.minX) bounds.minX = minX;
      if (minY < bounds.minY) bounds.minY = minY;
      if (maxX > bounds.maxX) bounds.maxX = maxX;
      if (maxY > bounds.maxY) bounds.maxY = maxY;
    }
    return pathCount;
  }
}

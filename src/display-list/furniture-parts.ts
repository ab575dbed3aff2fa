import { getPositionBounds, mergeBounds3 } from "@/geometry/bounds3";
import { type CatalogId, FURNITURE_CATALOG, getFurnitureExtents } from "@/model/furniture/catalog";
import type { FurnitureSize } from "@/model/furniture/types";
import { memoizeByValue } from "@/model/memoize-by-value";

/**
 * Returns the vertices of each convex part in the piece's own coordinates, and their bounds. A tap
 * rises above `size.height`.
 */
export const getFurnitureParts = memoizeByValue((catalogId: CatalogId, size: FurnitureSize) => {
  const partPositions = FURNITURE_CATALOG[catalogId]
    .createParts(getFurnitureExtents(catalogId, size))
    .map(({ rings }) => new Float64Array(rings.flat(2)));
  return { partPositions, bounds: partPositions.map(getPositionBounds).reduce(mergeBounds3) };
});

import type { Matrix4 } from "@/geometry/types";
import {
  type CatalogId,
  FURNITURE_CATALOG,
  getFurnitureExtents,
  type SizedFurniture,
} from "@/model/furniture/catalog";
import type { FurnitureSize } from "@/model/furniture/types";
import { memoizeByValue } from "@/model/memoize-by-value";

import { buildLoftMesh } from "./loft-mesh";
import { transformShellMesh } from "./mesh-assembly";
import type { ElementMesh } from "./types";

const getLocalMesh = memoizeByValue(
  (catalogId: CatalogId, size: FurnitureSize, materialId: string) => {
    const parts = FURNITURE_CATALOG[catalogId].createParts(getFurnitureExtents(catalogId, size));
    return buildLoftMesh(
      parts.map((part) => ({
        ...part,
        materialId: part.material === "main" ? materialId : part.material,
      })),
    );
  },
);

/** `materialId` is the main material, and `matrix` maps the piece's own coordinates to the world. */
export function buildFurnitureMesh(
  { catalogId, size, materialId }: SizedFurniture & { readonly materialId: string },
  matrix: Matrix4,
): ElementMesh {
  return transformShellMesh(matrix, getLocalMesh(catalogId, size, materialId));
}

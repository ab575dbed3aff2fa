import { type CatalogId, FURNITURE_CATALOG, getFurnitureExtents } from "../furniture/catalog";
import { includeMaterial } from "../materials";
import { memoizeByValue } from "../memoize-by-value";
import type { Element, Project } from "../schemas/project";

const getPartMaterialIds = memoizeByValue((catalogId: CatalogId): string[] => {
  const { createParts, defaultSize } = FURNITURE_CATALOG[catalogId];
  const parts = createParts(getFurnitureExtents(catalogId, defaultSize));
  return Array.from(new Set(parts.map((part) => part.material))).filter((id) => id !== "main");
});

function getUsedMaterialIds(element: Element): (string | null)[] {
  switch (element.elementType) {
    case "wall":
      return [element.innerMaterialId, element.outerMaterialId];
    case "opening":
    case "molding":
      return [element.materialId];
    case "room":
      return [element.floorMaterialId, element.ceilingMaterialId];
    case "furniture":
      return [element.materialId, ...getPartMaterialIds(element.catalogId)];
    default:
      return [];
  }
}

/** Copies into `project` the library materials that building elements have by default. */
export function includeUsedMaterials(project: Project, elements: readonly Element[]): Project {
  const materialIds = Array.from(new Set(elements.flatMap(getUsedMaterialIds)));
  return materialIds.filter((id) => id !== null).reduce(includeMaterial, project);
}

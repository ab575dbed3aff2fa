import { LIBRARY_TEXTURE_DIRECTORY, MATERIAL_LIBRARY } from "./material-library";
import type { Material } from "./schemas/presentation";
import type { Project } from "./schemas/project";

/** Plaster. It has no texture, so an empty project carries no image. */
export const DEFAULT_MATERIAL: Material = MATERIAL_LIBRARY[0];

function findMaterial(materials: readonly Material[], materialId: string): Material | undefined {
  return materials.find((material) => material.id === materialId);
}

/** Looks for `materialId` in `materials`, then in the library, and falls back to the default. */
export function getMaterial(materials: readonly Material[], materialId: string): Material {
  return (
    findMaterial(materials, materialId) ??
    findMaterial(MATERIAL_LIBRARY, materialId) ??
    DEFAULT_MATERIAL
  );
}

/** Returns the bundled asset name of a library texture, and null for any other `texturePath`. */
export function getBundledTextureName(texturePath: string): string | null {
  const isBundled = MATERIAL_LIBRARY.some((material) => material.texturePath === texturePath);
  return isBundled ? texturePath.replace(LIBRARY_TEXTURE_DIRECTORY, "textures/") : null;
}

/** Copies a library material that `project` lacks into it, so that its package is complete. */
export function includeMaterial(project: Project, materialId: string): Project {
  const libraryMaterial = findMaterial(MATERIAL_LIBRARY, materialId);
  if (!libraryMaterial || findMaterial(project.materials, materialId)) return project;
  return { ...project, materials: [...project.materials, libraryMaterial] };
}

/** Returns the user's own materials, then the library with the project's changes to it. */
export function listMaterials(materials: readonly Material[]): Material[] {
  const ownMaterials = materials.filter(({ id }) => !findMaterial(MATERIAL_LIBRARY, id));
  return ownMaterials.concat(MATERIAL_LIBRARY.map(({ id }) => getMaterial(materials, id)));
}

import type { Material } from "./schemas/presentation";

export const DEFAULT_MATERIAL: Material = {
  id: "plaster",
  name: "Plaster",
  baseColor: "#F4F1EC",
  roughness: 0.9,
  metalness: 0,
  texturePath: null,
  uvScale: 1,
  opacity: 1,
};

/** Returns the default material for a `materialId` that `materials` lacks. */
export function getMaterial(materials: readonly Material[], materialId: string): Material {
  return materials.find((material) => material.id === materialId) ?? DEFAULT_MATERIAL;
}

import { includeMaterial } from "../materials";
import { type Material, materialSchema } from "../schemas/presentation";
import type { Element, Project } from "../schemas/project";
import { parseName } from "../validation";
import { replaceElements } from "./element-edits";

export type MaterialChanges = Partial<Omit<Material, "id">>;

/** Changes every surface that has the material. A library material is changed in `project` only. */
export function updateMaterial(
  project: Project,
  materialId: string,
  changes: MaterialChanges,
): Project {
  const materials = includeMaterial(project, materialId).materials.map((material) => {
    if (material.id !== materialId) return material;
    const name = changes.name === undefined ? material.name : parseName(changes.name);
    return materialSchema.parse({ ...material, ...changes, name });
  });
  return { ...project, materials };
}

export function duplicateMaterial(
  project: Project,
  source: Material,
  copyId: string,
  changes: MaterialChanges,
): Project {
  const copy = { ...source, id: copyId };
  return updateMaterial({ ...project, materials: [...project.materials, copy] }, copyId, changes);
}

/** `elements` already refer to `materialId`. */
export function applyMaterial(
  project: Project,
  materialId: string,
  elements: readonly Element[],
): Project {
  return replaceElements(includeMaterial(project, materialId), elements);
}

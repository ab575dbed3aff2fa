import type { TFunction } from "i18next";

import { MATERIAL_LIBRARY } from "@/model/material-library";
import type { Material } from "@/model/schemas/presentation";

/** A library material's name is translated until the user renames it. */
export function getMaterialName({ id, name }: Material, t: TFunction): string {
  const original = MATERIAL_LIBRARY.find(
    (material) => material.id === id && material.name === name,
  );
  return original ? t(`materials.names.${original.id}`) : name;
}

import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/select-field";
import { useEditor } from "@/features/editor/editor-context";
import { replaceElements } from "@/model/edits/element-edits";
import { MATERIAL_LIBRARY } from "@/model/material-library";
import { includeMaterial } from "@/model/materials";
import type { Element } from "@/model/schemas/project";

const NO_MATERIAL_VALUE = "";

export interface MaterialRowProps {
  /** Defaults to "Material". */
  label?: string;
  /** Null for no material, or for elements with different ones. */
  materialId: string | null;
  /** Returns the elements as they are with `materialId`. */
  assignMaterial: (materialId: string) => readonly Element[];
  /** Returns the elements as they are with no material. Without it, a material is required. */
  removeMaterial?: () => readonly Element[];
}

export function MaterialRow({
  label,
  materialId,
  assignMaterial,
  removeMaterial,
}: MaterialRowProps) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const options: { value: string; label: string }[] = MATERIAL_LIBRARY.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (removeMaterial) options.unshift({ value: NO_MATERIAL_VALUE, label: t("materials.none") });

  function changeMaterial(id: string) {
    const elements = id === NO_MATERIAL_VALUE ? (removeMaterial?.() ?? []) : assignMaterial(id);
    context.applyEdit("material", (project) =>
      replaceElements(includeMaterial(project, id), elements),
    );
  }

  return (
    <SelectField
      label={label ?? t("materials.material")}
      isLabelInline
      options={options}
      value={materialId ?? NO_MATERIAL_VALUE}
      onChange={changeMaterial}
    />
  );
}

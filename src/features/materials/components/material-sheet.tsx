import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/chip";
import { Row, Spacer } from "@/components/row";
import { Sheet, type SheetProps } from "@/components/sheet";
import { showToast } from "@/components/toast";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { createCopyName, getNameFromFile } from "@/features/projects/project-names";
import { describeError } from "@/i18n/describe-error";
import { replaceElements } from "@/model/edits/element-edits";
import {
  applyMaterial,
  duplicateMaterial,
  type MaterialChanges,
} from "@/model/edits/material-edits";
import { DEFAULT_MATERIAL, getMaterial } from "@/model/materials";
import type { Material } from "@/model/schemas/presentation";
import type { Element } from "@/model/schemas/project";

import { MaterialEditor } from "./material-editor";
import { MaterialGrid } from "./material-grid";
import { useMaterialImage } from "../hooks/use-material-image";
import { getMaterialName } from "../material-name";

const TABS = ["choose", "edit"] as const;
const COLLAPSED_HEIGHT = 340;

export interface MaterialAssignment {
  /** Null for no material, or for elements with different ones. */
  materialId: string | null;
  /** Returns the elements as they are with `materialId`. */
  assignMaterial: (materialId: string) => readonly Element[];
  /** Returns the elements as they are with no material. Without it, a material is required. */
  removeMaterial?: () => readonly Element[];
}

type MaterialSheetProps = MaterialAssignment &
  Pick<SheetProps, "backdrop" | "onClose" | "onCoverageChange">;

/** Chooses and edits the material of some elements. Every change applies at once. */
export function MaterialSheet({
  materialId,
  assignMaterial,
  removeMaterial,
  ...sheetProps
}: MaterialSheetProps) {
  const { t } = useTranslation();
  const { context, toolStore } = useEditor();
  const pickImage = useMaterialImage();
  const materials = useDocumentState((state) => state.project.materials);
  const [tab, setTab] = useState<(typeof TABS)[number]>("choose");
  const material = materialId === null ? null : getMaterial(materials, materialId);

  useEffect(() => {
    toolStore.setState({ isHighlightHidden: true });
    return () => toolStore.setState({ isHighlightHidden: false });
  }, [toolStore]);

  function selectMaterial(id: string) {
    context.applyEdit("material", (project) => applyMaterial(project, id, assignMaterial(id)));
  }

  function assignCopy(source: Material, changes: MaterialChanges) {
    const id = context.createId();
    context.applyEdit("duplicate-material", (project) =>
      applyMaterial(duplicateMaterial(project, source, id, changes), id, assignMaterial(id)),
    );
    setTab("edit");
  }

  function assignDuplicate(source: Material) {
    const existingNames = materials.map(({ name }) => name);
    assignCopy(source, { name: createCopyName(getMaterialName(source, t), existingNames, t) });
  }

  async function assignImage() {
    try {
      const image = await pickImage();
      if (!image) return;
      const name = getNameFromFile(image.fileName) || t("materials.ownImage");
      assignCopy(DEFAULT_MATERIAL, { name, texturePath: image.texturePath, baseColor: "#FFFFFF" });
    } catch (error) {
      showToast(describeError(error, t), "error");
    }
  }

  return (
    <Sheet
      title={material ? getMaterialName(material, t) : t("materials.material")}
      closeButton="done"
      collapsedHeight={COLLAPSED_HEIGHT}
      {...sheetProps}
    >
      {material && (
        <Row>
          <ChipGroup
            options={TABS.map((value) => ({ value, label: t(`materials.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <Spacer />
          <Chip
            label={t("common.duplicate")}
            icon="content-copy"
            isLabelHidden
            onPress={() => assignDuplicate(material)}
          />
        </Row>
      )}
      {material && tab === "edit" ? (
        <MaterialEditor key={material.id} material={material} />
      ) : (
        <MaterialGrid
          materialId={materialId}
          onSelect={selectMaterial}
          onRemove={
            removeMaterial &&
            (() =>
              context.applyEdit("material", (project) =>
                replaceElements(project, removeMaterial()),
              ))
          }
          onPickImage={assignImage}
        />
      )}
    </Sheet>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Sheet, type SheetCoverage } from "@/components/sheet";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { MaterialEditor } from "@/features/materials/components/material-editor";
import { MaterialSheet } from "@/features/materials/components/material-sheet";
import { getMaterialName } from "@/features/materials/material-name";
import { filterElements } from "@/model/elements";
import { getMaterialSlots } from "@/model/material-slots";
import { getMaterial } from "@/model/materials";
import type { PickedSurface } from "@/store/render-store";

import { useRenderInsets } from "../hooks/use-render-insets";

/** The material of a tapped surface. Where the surface can take no other, it can still be edited. */
export function SurfaceMaterialSheet({ surface }: { surface: PickedSurface }) {
  const { t } = useTranslation();
  const { renderStore } = useEditor();
  const [coverage, setCoverage] = useState<SheetCoverage>({ bottom: 0, right: 0 });
  useRenderInsets(coverage);
  const sheetProps = {
    onCoverageChange: setCoverage,
    onClose: () => renderStore.setState({ pickedSurface: null }),
  };
  const project = useDocumentState((state) => state.project);
  const slots = filterElements(project, ({ id }) => id === surface.elementId).flatMap(
    getMaterialSlots,
  );

  if (surface.slotIndex in slots) {
    const { materialId, assignMaterial, removeMaterial } = slots[surface.slotIndex];
    return (
      <MaterialSheet
        materialId={materialId}
        assignMaterial={(id) => [assignMaterial(id)]}
        removeMaterial={removeMaterial && (() => [removeMaterial()])}
        backdrop="none"
        {...sheetProps}
      />
    );
  }

  const material =
    surface.materialId === null ? null : getMaterial(project.materials, surface.materialId);
  return (
    <Sheet
      title={material ? getMaterialName(material, t) : t("materials.material")}
      closeButton="done"
      backdrop="none"
      {...sheetProps}
    >
      {material ? (
        <MaterialEditor key={material.id} material={material} />
      ) : (
        <AppText isMuted>{t("materials.lockedHint")}</AppText>
      )}
    </Sheet>
  );
}

import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Chip } from "@/components/chip";
import { CommandChip } from "@/features/editor/components/option-bar/command-chip";
import { InspectorChip } from "@/features/editor/components/option-bar/selection-chips";
import { ToolPrompt } from "@/features/editor/components/option-bar/tool-prompt";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { normalizeDegrees } from "@/geometry/scalar";
import { filterByType } from "@/model/elements";
import { getSelectedElements } from "@/store/document-store";

import { FurniturePickerSheet } from "./furniture-picker-sheet";
import { FurniturePicture } from "./furniture-picture";

export function FurnitureOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.furniture;
  const { catalogId, isPickerOpen } = useStore(tool.store);
  const pieces = filterByType(useDocumentState(getSelectedElements), "furniture");
  const updatePieces = useElementUpdate(pieces);
  const turnPieces = () =>
    updatePieces((piece) => ({ ...piece, rotation: normalizeDegrees(piece.rotation - 90) }));
  return (
    <>
      {pieces.length === 0 && <ToolPrompt step="furniturePosition" />}
      <Chip
        label={t(`catalog.furniture.${catalogId}`)}
        accessory={<FurniturePicture catalogId={catalogId} size={26} />}
        isFloating
        onPress={() => tool.setPickerOpen(true)}
      />
      {pieces.length > 0 && (
        <>
          <CommandChip
            label={t("building.furniture.turn")}
            icon="rotate-right"
            onPress={turnPieces}
          />
          <InspectorChip />
        </>
      )}
      {isPickerOpen && (
        <FurniturePickerSheet
          catalogId={catalogId}
          onChoose={(id) => tool.choosePiece(id)}
          onClose={() => tool.setPickerOpen(false)}
        />
      )}
    </>
  );
}

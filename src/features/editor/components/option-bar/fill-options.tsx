import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Chip } from "@/components/chip";
import { Sheet } from "@/components/sheet";
import { FillStyleFields } from "@/features/fills/components/fill-style-fields";
import { FillSwatch } from "@/features/fills/components/fill-swatch";
import { getSelectedElements } from "@/store/document-store";

import { InspectorChip } from "./select-options";
import { ToolPrompt } from "./tool-prompt";
import { useDocumentState, useEditor } from "../../editor-context";

export function FillOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.fill;
  const style = useStore(tool.store);
  const hasSelection = useDocumentState((state) => getSelectedElements(state).length > 0);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolPrompt step="area" />
      <Chip
        label={t("fills.brush")}
        accessory={<FillSwatch fillStyle={style} size={24} />}
        isFloating
        onPress={() => setIsOpen(true)}
      />
      {hasSelection && <InspectorChip />}
      {isOpen && (
        <Sheet
          title={t("fills.brush")}
          closeButton="done"
          backdrop="clear"
          onClose={() => setIsOpen(false)}
        >
          <FillStyleFields fillStyle={style} onChange={(changes) => tool.setStyle(changes)} />
        </Sheet>
      )}
    </>
  );
}

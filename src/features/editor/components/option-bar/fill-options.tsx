import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { FillStyleFields } from "@/features/fills/components/fill-style-fields";
import { FillSwatch } from "@/features/fills/components/fill-swatch";

import { InspectorChip } from "./selection-chips";
import { SettingsChip } from "./settings-chip";
import { ToolPrompt } from "./tool-prompt";
import { useEditor, useHasSelection } from "../../editor-context";

export function FillOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.fill;
  const style = useStore(tool.store);
  const hasSelection = useHasSelection();
  return (
    <>
      <ToolPrompt step="area" />
      <SettingsChip
        title={t("fills.brush")}
        label={t("fills.brush")}
        accessory={<FillSwatch fillStyle={style} size={24} />}
      >
        <FillStyleFields fillStyle={style} onChange={(changes) => tool.setStyle(changes)} />
      </SettingsChip>
      {hasSelection && <InspectorChip />}
    </>
  );
}

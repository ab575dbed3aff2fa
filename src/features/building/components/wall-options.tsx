import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { SwitchRow } from "@/components/switch-row";
import { PathOptions } from "@/features/editor/components/option-bar/drawing-options";
import { SettingsChip } from "@/features/editor/components/option-bar/settings-chip";
import { useDocumentState, useEditor, useLengthFormat } from "@/features/editor/editor-context";
import { formatLengthWithUnit } from "@/model/units";

import { RaiseWallsChip } from "./raise-walls-chip";
import { WallStyleFields } from "./wall-style-fields";

export function WallOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.wall;
  const settings = useStore(tool.settingsStore);
  const hasPoints = useStore(tool.store, ({ points }) => points.length > 0);
  const defaultHeight = useDocumentState((state) => state.project.defaultHeight);
  const thicknessText = formatLengthWithUnit(settings.thickness, useLengthFormat());
  return (
    <PathOptions tool={tool}>
      <SettingsChip
        title={t("building.wall.settings")}
        label={t("tools.names.wall")}
        value={thicknessText}
      >
        <WallStyleFields
          wallStyles={[{ ...settings, height: settings.height ?? defaultHeight }]}
          onChange={(changes) => tool.changeSettings(changes)}
        />
        <SwitchRow
          label={t("building.wall.flip")}
          description={t("building.wall.flipDescription")}
          value={settings.isFlipped}
          onChange={(isFlipped) => tool.changeSettings({ isFlipped })}
        />
      </SettingsChip>
      {!hasPoints && <RaiseWallsChip />}
    </PathOptions>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";

import { DEFAULT_EXPORT_OPTIONS } from "../create-export-file";
import { type ExportSettings, ExportSheet } from "./export-sheet";

/** Opens the Export sheet, and keeps its settings for as long as the project is open. */
export function ExportButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [settings, setSettings] = useState<ExportSettings>({
    ...DEFAULT_EXPORT_OPTIONS,
    format: "rjproject",
  });
  const changeSettings = (changes: Partial<ExportSettings>) =>
    setSettings((current) => ({ ...current, ...changes }));

  function openSheet() {
    // Edits since the last export may have added or removed views.
    changeSettings({ viewIds: null });
    setIsOpen(true);
  }

  return (
    <>
      <ActionButton label={t("common.export")} isCompact onPress={openSheet} />
      {isOpen && (
        <ExportSheet
          settings={settings}
          onChange={changeSettings}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { Notice } from "@/components/notice";
import { Sheet } from "@/components/sheet";
import { SheetFooter } from "@/components/sheet-footer";
import { SwitchRow } from "@/components/switch-row";
import { RenderImageSheet } from "@/features/render/components/render-image-sheet";

import type { ExportOptions } from "../create-export-file";
import { describeCropping } from "../describe-warnings";
import { type ExportFormat, getEmptyErrorCode } from "../export-formats";
import { FormatList } from "./format-list";
import { PagePreview } from "./page-preview";
import { PageSetupFields } from "./page-setup-fields";
import { ShareControls } from "./share-controls";
import { useExportSource } from "../hooks/use-export-source";
import { useFileSharing } from "../hooks/use-file-sharing";
import { usePageLayout } from "../hooks/use-page-layout";

export type ExportSettings = ExportOptions & { readonly format: ExportFormat };

interface ExportSheetProps {
  settings: ExportSettings;
  onChange: (changes: Partial<ExportSettings>) => void;
  onClose: () => void;
}

export function ExportSheet({ settings, onChange, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const { source, isLoadingAssets, missingFilesWarning } = useExportSource();
  const sharing = useFileSharing(source, settings, onClose);
  const { layout, error: layoutError, fraction } = usePageLayout(source, settings);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const { format } = settings;
  const findEmptyCode = (rowFormat: ExportFormat) =>
    isLoadingAssets ? null : getEmptyErrorCode(rowFormat, source, settings);
  const emptyCode = findEmptyCode(format);

  function changeSettings(changes: Partial<ExportSettings>) {
    sharing.cancelExport();
    onChange(changes);
  }

  function closePreview() {
    sharing.cancelExport();
    setIsPreviewOpen(false);
  }

  return (
    <>
      <Sheet title={t("common.export")} onClose={onClose}>
        <FormatList
          project={source.project}
          pageLayout={layout}
          isEmpty={(rowFormat) => findEmptyCode(rowFormat) !== null}
          value={format}
          onChange={(selectedFormat) => changeSettings({ format: selectedFormat })}
        />
        {format === "dxf" && (
          <SwitchRow
            label={t("exporting.outlines")}
            description={t("exporting.outlinesDescription")}
            value={settings.includesOutlines}
            onChange={(includesOutlines) => changeSettings({ includesOutlines })}
          />
        )}
        <SheetFooter>
          {emptyCode && <Notice tone="information" message={t(`errors.${emptyCode}`)} />}
          {format !== "rjproject" && <Notice tone="warning" message={missingFilesWarning} />}
          {format === "pdf" || format === "png" ? (
            <ActionButton
              label={t(`exporting.openPreview.${format}`)}
              icon="eye-outline"
              isDisabled={emptyCode !== null}
              onPress={() => setIsPreviewOpen(true)}
            />
          ) : (
            <ShareControls
              format={format}
              sharing={sharing}
              isDisabled={emptyCode !== null}
              isLoading={isLoadingAssets && format !== "rjproject"}
            />
          )}
        </SheetFooter>
      </Sheet>
      {isPreviewOpen && format === "pdf" && (
        <Sheet title={t("exporting.formats.pdf")} onClose={closePreview}>
          <PagePreview
            source={source}
            layout={isLoadingAssets ? undefined : layout}
            error={layoutError}
            fraction={fraction}
          />
          <PageSetupFields
            source={source}
            setup={settings}
            layout={layout}
            onChange={changeSettings}
          />
          <SheetFooter>
            <Notice tone="warning" message={describeCropping(layout, t)} />
            <ShareControls
              format="pdf"
              sharing={sharing}
              isDisabled={!layout?.contents.length}
              isLoading={isLoadingAssets}
            />
          </SheetFooter>
        </Sheet>
      )}
      {isPreviewOpen && format === "png" && <RenderImageSheet onClose={onClose} />}
    </>
  );
}

import { type DxfOptions, writeDxf } from "@/formats/dxf/writer/write-dxf";
import type { ExportSource } from "@/formats/export-source";
import { exportPdf } from "@/formats/pdf/export-pdf";
import { DEFAULT_PAGE_SETUP, type PageLayout, type PageSetup } from "@/formats/pdf/page-layout";
import { runInTimeSlices, type TaskOptions } from "@/formats/time-slices";
import { exportProjectUsdz } from "@/formats/usdz/export-project";
import type { ProjectFileReader } from "@/persistence/asset-loading";
import type { BundledAssets } from "@/services/services";

/** The formats that other programs read, by file extension. */
export const EXCHANGE_FORMATS = ["dxf", "pdf", "usdz"] as const;

export type ExchangeFormat = (typeof EXCHANGE_FORMATS)[number];
export type FileFormat = ExchangeFormat | "rjproject";

export type ExportOptions = DxfOptions & PageSetup;

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  includesOutlines: true,
  ...DEFAULT_PAGE_SETUP,
};

export interface ExportFile {
  readonly bytes: Uint8Array;
  readonly missingCharacters?: readonly string[];
  readonly layout?: PageLayout;
}

interface ExportContext extends TaskOptions {
  readonly bundledAssets: BundledAssets;
  readonly readFile: ProjectFileReader;
}

export async function createExportFile(
  format: ExchangeFormat,
  source: ExportSource,
  options: ExportOptions,
  context: ExportContext,
): Promise<ExportFile> {
  switch (format) {
    case "dxf":
      return { bytes: await runInTimeSlices(writeDxf(source, options), context) };
    case "pdf":
      return exportPdf(source, options, context.bundledAssets, context);
    case "usdz":
      return { bytes: await exportProjectUsdz(source, context.readFile, context) };
  }
}

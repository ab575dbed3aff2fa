import type { BundledAssets } from "@/services/services";

import { ExportError } from "../export-error";
import type { ExportSource } from "../export-source";
import { type PausableTask, runInTimeSlices, type TaskOptions } from "../time-slices";
import { layOutPages, type PageLayout, type PageSetup } from "./page-layout";
import { paintPage } from "./paint-page";
import type { Page } from "./paper";
import type { PdfFile } from "./pdf-writer";

/** An inline `require` keeps the PDF and font libraries from being evaluated at launch. */
function loadPdfWriter(): typeof import("./pdf-writer") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("./pdf-writer");
}

function* createPaintTask(
  source: ExportSource,
  layout: PageLayout,
  pageIndex: number,
): PausableTask<Page> {
  return paintPage(source, layout, pageIndex);
}

/** Writes one page per chosen view. Throws an `ExportError` when none shows anything. */
export async function exportPdf(
  source: ExportSource,
  setup: PageSetup,
  bundledAssets: BundledAssets,
  { signal, onProgress }: TaskOptions = {},
): Promise<PdfFile & { layout: PageLayout }> {
  const layout = await runInTimeSlices(layOutPages(source, setup), { signal });
  const pageCount = layout.contents.length;
  if (pageCount === 0) throw new ExportError("pdf-nothing-to-export");
  const writer = await loadPdfWriter().createPdfWriter(source.project.name, bundledAssets);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    onProgress?.((pageIndex + 1) / (pageCount + 1));
    await writer.addPage(
      await runInTimeSlices(createPaintTask(source, layout, pageIndex), { signal }),
    );
  }
  return { ...(await writer.finishFile()), layout };
}

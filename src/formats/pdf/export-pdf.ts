import type { BundledAssets } from "@/services/services";

import { ExportError } from "../export-error";
import type { ExportSource } from "../export-source";
import {
  mapTasks,
  type PausableTask,
  runInTimeSlices,
  scaleProgress,
  type TaskOptions,
} from "../time-slices";
import { layOutPages, type PageLayout, type PageSetup } from "./page-layout";
import { paintPage } from "./paint-page";
import type { Page } from "./paper";
import type { PdfFile } from "./write-pdf";

/** An inline `require` keeps the PDF and font libraries from being evaluated at launch. */
function loadPdfWriter(): typeof import("./write-pdf") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("./write-pdf");
}

function* paintPages(
  source: ExportSource,
  setup: PageSetup,
): PausableTask<{ layout: PageLayout; pages: Page[] }> {
  const layout = yield* scaleProgress(layOutPages(source, setup), 0, 0.5);
  const painting = mapTasks(layout.contents, (_, index) => paintPage(source, layout, index));
  const pages = yield* scaleProgress(painting, 0.5, 1);
  return { layout, pages };
}

/** Writes one page per chosen view. Throws an `ExportError` when none shows anything. */
export async function exportPdf(
  source: ExportSource,
  setup: PageSetup,
  bundledAssets: BundledAssets,
  { signal, onProgress }: TaskOptions = {},
): Promise<PdfFile & { layout: PageLayout }> {
  const { layout, pages } = await runInTimeSlices(paintPages(source, setup), {
    signal,
    onProgress: (fraction) => onProgress?.(fraction / 2),
  });
  if (pages.length === 0) throw new ExportError("pdf-nothing-to-export");
  const file = await loadPdfWriter().writePdf(
    { title: source.project.name, pages },
    bundledAssets,
    {
      signal,
      onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
    },
  );
  return { ...file, layout };
}

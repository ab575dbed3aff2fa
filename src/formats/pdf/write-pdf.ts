import { PDFDocument, PrintScaling } from "@cantoo/pdf-lib";

import type { BundledAssets } from "@/services/services";

import {
  mapTasks,
  type PausableTask,
  runInTimeSlices,
  scaleProgress,
  type TaskOptions,
} from "../time-slices";
import { embedFonts } from "./font-set";
import { PageWriter } from "./page-writer";
import type { Page } from "./paper";

export interface PdfFile {
  readonly bytes: Uint8Array;
  /** The characters that no bundled font has. Each is printed as an empty box. */
  readonly missingCharacters: readonly string[];
}

export async function writePdf(
  { title, pages }: { title: string; pages: readonly Page[] },
  bundledAssets: BundledAssets,
  taskOptions: TaskOptions,
): Promise<PdfFile> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator("Lintel");
  // A print dialog would otherwise shrink the page to its margins, and so change the scale.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const lines = pages.flatMap((page) => page.drawing.texts.concat(page.frame.texts));
  const fonts = await embedFonts(pdf, lines, bundledAssets);

  function* writePage({ size, drawing, drawingArea, frame }: Page): PausableTask<void> {
    const writer = new PageWriter(pdf.addPage([size.width, size.height]), fonts);
    yield* scaleProgress(writer.addPicture(drawing, drawingArea), 0, 0.8);
    yield* scaleProgress(writer.addPicture(frame), 0.8, 1);
    writer.finishPage();
  }

  await runInTimeSlices(mapTasks(pages, writePage), taskOptions);
  return { bytes: await pdf.save(), missingCharacters: Array.from(fonts.missingCharacters) };
}

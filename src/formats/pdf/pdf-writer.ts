import { PDFDocument, PrintScaling } from "@cantoo/pdf-lib";

import type { BundledAssets } from "@/services/services";

import { FontSet } from "./font-set";
import { PageWriter } from "./page-writer";
import type { Page } from "./paper";

export interface PdfFile {
  readonly bytes: Uint8Array;
  /** The characters that no bundled font has. Each is printed as an empty box. */
  readonly missingCharacters: readonly string[];
}

interface PdfWriter {
  addPage(page: Page): Promise<void>;
  finishFile(): Promise<PdfFile>;
}

export async function createPdfWriter(
  title: string,
  bundledAssets: BundledAssets,
): Promise<PdfWriter> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator("Lintel");
  // A print dialog would otherwise shrink the page to its margins, and so change the scale.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const fonts = new FontSet(pdf, bundledAssets);
  return {
    async addPage({ size, drawing, drawingArea, frame }) {
      const writer = new PageWriter(pdf.addPage([size.width, size.height]), fonts);
      await writer.addPicture(drawing, drawingArea);
      await writer.addPicture(frame);
      writer.finishPage();
    },
    async finishFile() {
      return { bytes: await pdf.save(), missingCharacters: Array.from(fonts.missingCharacters) };
    },
  };
}

import type { ExportErrorCode } from "@/formats/export-error";

export const exportErrors = {
  "dxf-nothing-to-export":
    "There are no lines or dimensions to export. Draw some, show a hidden layer, or convert an imported drawing to lines.",
  "pdf-nothing-to-export":
    "There is nothing to put on a sheet. Draw something, or show a hidden layer.",
} satisfies Record<ExportErrorCode, string>;

import type { exportErrors as english } from "../en/export-errors";

export const exportErrors = {
  "dxf-nothing-to-export":
    "Es gibt keine Linien oder Bemaßungen zum Exportieren. Zeichnen Sie welche, blenden Sie einen Layer ein oder wandeln Sie eine importierte Zeichnung in Linien um.",
  "pdf-nothing-to-export":
    "Das Blatt wäre leer. Zeichnen Sie etwas oder blenden Sie einen Layer ein.",
} satisfies typeof english;

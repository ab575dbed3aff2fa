import type { exporting as english } from "../en/exporting";

export const exporting = {
  formats: {
    rjproject: "Projektpaket",
    dxf: "CAD-Zeichnung",
    pdf: "Plan im Maßstab",
    usdz: "3D-Szene",
    png: "Rendering",
  },
  contents: {
    rjproject: "alles, weiter bearbeitbar",
    dxf_one: "Linien {{unit}}, {{count}} sichtbarer Layer",
    dxf_other: "Linien {{unit}}, {{count}} sichtbare Layer",
    pdf: "Grundriss und Ansichten",
    usdz: "Körper, Materialien, Modelle",
    png: "aktuelle Kamera",
    empty: "noch nichts zu exportieren",
  },
  inUnit: { mm: "in Millimetern", cm: "in Zentimetern", m: "in Metern" },
  paperAtScale: "{{paperName}}, M 1:{{scale}}",
  outlines: "Umrisse von Wänden und Körpern",
  outlinesDescription: "Mit Türen, Fenstern, Räumen und Möbeln",
  shareFile: "{{fileName}} teilen",
  shareAnyway: "Trotzdem teilen",
  preparing: "{{fileName}} wird erstellt …",
  missingFiles:
    "Diese importierten Dateien sind nicht lesbar und werden ausgelassen: {{fileNames}}",
  missingCharacters:
    "Diese Zeichen fehlen in den Schriften des Plans und werden als leere Kästchen gedruckt: {{characters}}",
  openPreview: { pdf: "Planvorschau", png: "Bildvorschau" },
  preview: "Vorschau: {{title}}",
  pageNumber: "{{title}} · {{number}} von {{total}}",
  previousPage: "Vorherige Seite",
  nextPage: "Nächste Seite",
  paper: "Papier",
  orientation: "Ausrichtung",
  orientations: { landscape: "Quer", portrait: "Hoch" },
  scale: "Maßstab",
  fit: "Auto",
  fitAtScale: "Auto (1:{{scale}})",
  pages: "Seiten",
  noPages: "Wählen Sie eine Seite mit Inhalt.",
  doesNotFit:
    "Die Zeichnung passt im Maßstab 1:{{scale}} nicht auf {{paperName}} und wird beschnitten. Wählen Sie größeres Papier oder einen kleineren Maßstab.",
} satisfies typeof english;

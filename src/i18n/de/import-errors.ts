import type { importErrors as english } from "../en/import-errors";

export const importErrors = {
  "import-file-empty": "Diese Datei ist leer. Laden oder speichern Sie sie erneut.",
  "import-file-unreadable":
    "Diese Datei konnte nicht gelesen werden. Speichern Sie sie auf diesem Gerät und wählen Sie sie dann unter „Import“.",
  "import-too-large": "Das sind mehr als {{maxMegabytes}} MB und damit zu viel für den Import.",
  "import-type-unsupported":
    "Lintel kann keine {{type}}-Dateien importieren. Wählen Sie eine DXF-Zeichnung, ein OBJ- oder USDZ-Modell, ein PNG- oder JPEG-Bild oder ein Lintel-Paket.",
  "import-type-unknown":
    "Diese Datei ist keine DXF-Zeichnung, kein OBJ- oder USDZ-Modell, kein PNG- oder JPEG-Bild und kein Lintel-Paket.",
  "import-several-files":
    "Wählen Sie jeweils eine Datei. Nur zu einem OBJ-Modell gehören auch seine MTL-Datei und Texturen.",
  "import-obj-missing":
    "Eine MTL-Datei enthält nur Materialien. Wählen Sie sie zusammen mit ihrem OBJ-Modell.",
  "import-open-project-unsaved":
    "Das geöffnete Projekt konnte nicht gespeichert werden und bleibt offen. Geben Sie Speicher frei und versuchen Sie es erneut.",
  "import-conversion-too-large":
    "Es lassen sich bis zu {{maxElementCount, number}} Linien und Texte mit {{maxPointCount, number}} Punkten umwandeln. Blenden Sie zuerst einige Layer der Zeichnung aus.",
} satisfies typeof english;

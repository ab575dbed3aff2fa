import type { dxfErrors as english } from "../en/dxf-errors";

export const dxfErrors = {
  "dxf-too-large":
    "Diese Zeichnung ist größer als {{maxMegabytes}} MB. Speichern Sie nur den benötigten Teil und versuchen Sie es erneut.",
  "dxf-is-dwg":
    "Das ist eine DWG-Datei. Speichern Sie sie in Ihrem CAD-Programm als DXF und importieren Sie diese Datei.",
  "dxf-unrecognized": "Diese Datei ist keine DXF-Zeichnung",
  "dxf-malformed":
    "Diese Zeichnung ist beschädigt. Speichern Sie sie in Ihrem CAD-Programm erneut.",
  "dxf-incomplete":
    "Diese Zeichnung ist unvollständig: Das Ende fehlt. Laden oder speichern Sie sie erneut.",
  "dxf-empty": "Der Modellbereich dieser Zeichnung ist leer. Layouts werden nicht importiert.",
  "dxf-entities-unsupported":
    "Diese Zeichnung enthält nur Objekte, die Lintel nicht importieren kann ({{types}}). Lösen Sie sie in Ihrem CAD-Programm in Linien auf und speichern Sie erneut.",
  "dxf-block-self-reference":
    "Der Block „{{blockName}}“ enthält sich selbst. Reparieren Sie die Zeichnung in Ihrem CAD-Programm und speichern Sie erneut.",
  "dxf-block-nesting-too-deep":
    "Die Blöcke dieser Zeichnung sind mehr als {{maxDepth}} Stufen tief verschachtelt. Lösen Sie einige auf und speichern Sie erneut.",
  "dxf-expansion-too-large":
    "Diese Zeichnung ist zu detailliert. Speichern Sie nur den benötigten Teil und versuchen Sie es erneut.",
  "dxf-coordinate-invalid":
    "Position oder Größe eines Objekts dieser Zeichnung ist unlesbar oder viel zu groß. Löschen Sie es in Ihrem CAD-Programm und speichern Sie erneut.",
} satisfies typeof english;

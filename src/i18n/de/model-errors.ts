import type { modelErrors as english } from "../en/model-errors";

export const modelErrors = {
  "model-unreadable":
    "Dieses 3D-Modell konnte nicht gelesen werden. Exportieren Sie es erneut als OBJ oder USDZ.",
  "model-empty": "Dieses Modell hat keine Flächen. Exportieren Sie es erneut als Polygonnetz.",
  "model-file-too-large":
    "Dieses Modell ist größer als {{maxMegabytes}} MB. Exportieren Sie es mit weniger Details oder kleineren Texturen.",
  "model-unpacked-too-large":
    "Dieses Modell ist entpackt größer als {{maxMegabytes}} MB. Exportieren Sie es mit weniger Details oder kleineren Texturen.",
  "model-too-many-triangles":
    "Dieses Modell hat mehr als {{maxCount, number}} Dreiecke. Exportieren Sie es mit weniger Details.",
  "model-too-many-objects":
    "Dieses Modell hat mehr als {{maxCount, number}} Teile. Fassen Sie einige zusammen und exportieren Sie es erneut.",
  "model-face-too-detailed":
    "Eine Fläche dieses Modells hat mehr als {{maxCount, number}} Ecken. Exportieren Sie es erneut mit triangulierten Flächen.",
  "model-layer-missing":
    "Diesem Modell fehlt „{{fileName}}“. Exportieren Sie es erneut als eine einzige USDZ-Datei.",
  "model-point-instancer":
    "Dieses Modell enthält gestreute Kopien (Punktinstanzen), die Lintel nicht lesen kann. Exportieren Sie es erneut ohne Instanzen.",
  "model-invalid-coordinates":
    "Dieses Modell ist beschädigt: Einige Punkte fehlen oder liegen außerhalb des gültigen Bereichs. Exportieren Sie es erneut.",
  "model-nothing-to-export":
    "In 3D gibt es noch nichts zu exportieren. Zeichnen Sie zuerst eine Wand oder extrudieren Sie eine Form.",
  "image-unreadable": "Dieses Bild konnte nicht gelesen werden. Verwenden Sie PNG oder JPEG.",
  "image-type-unsupported":
    "{{type}}-Bilder werden nicht unterstützt. Speichern Sie das Bild als PNG oder JPEG.",
  "image-too-large":
    "Dieses Bild hat {{width}} × {{height}} Pixel. Verkleinern Sie es auf höchstens {{maxSide}} je Seite.",
} satisfies typeof english;

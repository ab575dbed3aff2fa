import type { importing as english } from "../en/importing";

export const importing = {
  formats: {
    drawing: { title: "CAD-Zeichnung", description: ".dxf · Plangrundlage mit Objektfang" },
    model: { title: "3D-Modell", description: ".usdz oder .obj mit .mtl und Texturen" },
    image: { title: "Bildvorlage", description: ".png oder .jpg · Foto oder Scan eines Plans" },
  },
  activeLayer: "Die Datei kommt auf den Layer „{{name}}“.",
  chooseFile: "Datei wählen",
  chooseAgain: "Neu wählen",
  unnamedFile: "Importierte Datei",
  reading: "Datei wird gelesen …",
  preview: "Vorschau",
  size: "Größe",
  modelSize: "Breite × Tiefe × Höhe",
  pixelSize: "{{width}} × {{height}} Pixel",
  fileUnit: "Einheit der Datei",
  unitRemarks: {
    "too-small": "Das ist klein für einen Plan.",
    "too-large": "Das ist groß für einen Plan.",
    "map-coordinates": "Diese Zeichnung nutzt offenbar Landeskoordinaten.",
    alternative: "In {{unit}} gezeichnet wären es {{size}}.",
    guessed: "Die Datei nennt keine Einheit. Prüfen Sie, ob die Größe stimmt.",
  },
  // Dative forms: every message puts these after "in".
  unitNames: { mm: "Millimetern", cm: "Zentimetern", m: "Metern", in: "Zoll", ft: "Fuß" },
  useUnit: "In {{unit}} lesen",
  upAxis: "Hochachse",
  upAxes: { y: "Y oben", z: "Z oben", stated: "Wie in Datei" },
  missingFiles:
    "Nicht gefunden: {{names}}. Importieren Sie das Modell ohne diese Materialien oder wählen Sie alle seine Dateien zusammen.",
  missingTextures: "Nicht gefunden: {{names}}. Das Modell wird ohne diese Texturen importiert.",
  imageHint:
    "Tippen Sie danach auf zwei Punkte im Bild und geben Sie deren Abstand ein, um es zu kalibrieren.",
  place: { drawing: "Zeichnung platzieren", model: "Modell platzieren", image: "Bild platzieren" },
  startProject: "Projekt damit beginnen",
  chooseProject: "Projekt wählen",
  destination: {
    question: "In welches Projekt soll die Datei?",
    newProjectDescription: "Nach der Datei benannt",
    openProjectDescription: "Gerade geöffnet",
  },
  placed: "„{{name}}“ platziert",
  report: {
    title: "Zeichnung platziert",
    skipped_one: "{{count, number}} Objekt wurde ausgelassen, weil Lintel seinen Typ nicht liest.",
    skipped_other:
      "{{count, number}} Objekte wurden ausgelassen, weil Lintel ihre Typen nicht liest.",
    count: "{{count, number}}",
  },
  loading: "{{name}} wird geladen",
  missing:
    "Diese Datei fehlt im Projekt oder ist beschädigt. An ihrer Stelle steht ein roter Umriss. Löschen Sie ihn und importieren Sie die Datei erneut.",
  tilt: { action: "Um 90° kippen", description: "Für ein Modell, das auf der Seite liegt" },
  drawingLayers: "Layer der Zeichnung",
  visibleLayerCount: "{{visibleCount}} von {{layerCount}} sichtbar",
  showAll: "Alle ein",
  hideAll: "Alle aus",
  moreLayers: "Weitere Layer",
  conversion: {
    action: "In Linien umwandeln",
    description:
      "Sichtbare Linien und Texte: {{elementCount, number}}. Die Grenze liegt bei {{maxElementCount, number}}.",
    done: "Die Zeichnung besteht jetzt aus bearbeitbaren Linien und Texten",
  },
} satisfies typeof english;

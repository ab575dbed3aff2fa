import type { render as english } from "../en/render";

export const render = {
  title: "Rendern",
  panels: { sun: "Sonne", lights: "Licht", views: "Szenen", section: "Schnitt" },
  height: "Höhe",
  intensity: "Intensität",
  empty: {
    title: "Noch nichts zu rendern",
    description:
      "Zeichnen Sie Wände, extrudieren Sie eine Form oder importieren Sie ein Modell und setzen Sie dann hier das Licht. Ausgeblendete Layer erscheinen nicht.",
    action: "Zurück zur Zeichnung",
  },
  sun: {
    dial: "Sonnenstand",
    northLetter: "N",
    direction: "Richtung",
    warmth: "Wärme",
    presets: { morning: "Morgen", noon: "Mittag", evening: "Abend", night: "Nacht" },
    study: "Sonnenstudie",
    date: "Datum",
    solarTime: "Sonnenzeit",
    latitude: "Geogr. Breite",
    northAngle: "Norden",
  },
  lights: {
    add: "Neues Licht",
    name: "Licht {{number}}",
    color: "Lichtfarbe",
    delete: "Licht löschen",
    empty:
      "Setzen Sie bis zu {{limit}} Lichter und ziehen Sie sie an ihren Platz. Am besten wirken sie bei „Abend“ oder „Nacht“.",
    dragHint: "Licht am Marker ziehen · {{number}} von {{limit}} gesetzt",
  },
  views: {
    add: "Neue Szene",
    name: "Szene {{number}}",
    edit: "{{name}} bearbeiten",
    update: "Aktuellen Blick übernehmen",
    delete: "Szene löschen",
    hint: "Eine Szene speichert Kamera und Schnitt",
    fieldOfView: "Bildwinkel",
    empty: "Speichern Sie einen Blickwinkel als Szene, um mit einem Tippen dorthin zurückzukehren.",
  },
  section: {
    toggle: "Modell schneiden",
    description: "Blendet alles über dem Schnitt aus",
    height: "Schnitthöhe",
  },
  camera: {
    eyeLevel: "Augenhöhe",
    forward: "Schritt vor",
    backward: "Schritt zurück",
    hint: "Ziehen: umsehen · Fläche antippen: Material",
  },
  image: {
    save: "PNG speichern",
    preview: "Bildvorschau",
    rendering: "Wird gerendert",
    sizes: { screen: "Bildschirm", large: "Groß" },
    descriptions: {
      screen: "Größe und Format dieses Bildschirms",
      large: "{{width}} × {{height}} Pixel, für Druck und Folien",
    },
    saveToPhotos: "In Fotos sichern",
    saved: "In Fotos gesichert",
    denied:
      "Lintel darf nichts zu Fotos hinzufügen. Teilen Sie das Bild stattdessen oder erlauben Sie es in den Geräteeinstellungen.",
    saveFailed:
      "Das Bild konnte nicht in Fotos gesichert werden. Versuchen Sie es erneut oder teilen Sie es.",
    shareFailed: "Das Bild konnte nicht geteilt werden. Bitte versuchen Sie es erneut.",
    largeFailed: "Dieses Gerät konnte das große Bild nicht erstellen, daher hat es Bildschirmgröße",
  },
} satisfies typeof english;

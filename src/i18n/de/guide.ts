import type { guide as english } from "../en/guide";

export const guide = {
  title: "Gestenübersicht",
  offer: "Gesten kennenlernen",
  next: "Weiter",
  progress: "Schritt {{number}} von {{total}}",
  pages: {
    draw: {
      title: "Drücken, zielen, loslassen",
      description:
        "Ein Finger zeichnet. Die Lupe zeigt, was er verdeckt, und beim Loslassen wird der Punkt gesetzt.",
    },
    type: {
      title: "Exakte Maße eingeben",
      description:
        "Nach dem ersten Punkt: „Länge“ antippen, Maß eingeben, Pfeil drücken. Drei Maße und „Form schließen“ ergeben einen Raum.",
    },
    navigate: {
      title: "Mit zwei Fingern navigieren",
      description:
        "Ziehen verschiebt, Spreizen zoomt – mit jedem Werkzeug, auch mitten in einer Linie. Gezeichnet wird dabei nie.",
    },
    orbit: {
      title: "Rund um Ihr Modell",
      description:
        "In der Perspektive drehen und neigen zwei Finger die Ansicht. Zum Verschieben wechseln Sie von „Orbit“ zu „Pan“.",
    },
    undo: {
      title: "Rückgängig per Tippen",
      description:
        "Tippen mit zwei Fingern macht rückgängig, mit drei wird wiederholt. Halten Sie eine Taste, um ihren Namen zu sehen.",
    },
  },
} satisfies typeof english;

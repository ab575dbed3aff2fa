import type { layers as english } from "../en/layers";

export const layers = {
  title: "Layer",
  add: "Neuer Layer",
  active: "Aktiv",
  itemCount_one: "{{count, number}} Objekt",
  itemCount_other: "{{count, number}} Objekte",
  show: "Einblenden",
  unlock: "Entsperren",
  showLayer: "{{name}} einblenden",
  hideLayer: "{{name}} ausblenden",
  lockLayer: "{{name}} sperren",
  unlockLayer: "{{name}} entsperren",
  colorOf: "Farbe von {{name}}",
  moreFor: "Aktionen für {{name}}",
  moveUp: "Nach oben",
  moveDown: "Nach unten",
  delete: "Layer löschen",
  deleteTitle: "„{{name}}“ löschen?",
  contentQuestion_one:
    "Dieser Layer enthält {{count, number}} Objekt. Auf einen anderen Layer verschieben oder mitlöschen?",
  contentQuestion_other:
    "Dieser Layer enthält {{count, number}} Objekte. Auf einen anderen Layer verschieben oder mitlöschen?",
  moveTo: "Verschieben auf",
  moveContent: "Verschieben, Layer löschen",
  deleteContent: "Layer und Inhalt löschen",
} satisfies typeof english;

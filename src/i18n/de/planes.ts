import type { planes as english } from "../en/planes";

export const planes = {
  title: "Arbeitsebene",
  plane: "Ebene",
  ground: "Boden",
  level: "Niveau",
  offset: "Versatz",
  sides: { front: "Vorn", back: "Hinten", left: "Links", right: "Rechts", angled: "Schräg" },
  withContent: "Ebenen mit Inhalt",
  alongLine: "Ansicht entlang Linie oder Wand",
  onFace: "Auf angetippter Fläche",
  facingCamera: "Senkrecht, zur Kamera gerichtet",
} satisfies typeof english;

import type { paper as english } from "../en/paper";

export const paper = {
  plan: "Grundriss",
  planAtLevel: "Grundriss auf {{position}}",
  elevations: {
    front: "Ansicht vorn",
    back: "Ansicht hinten",
    left: "Ansicht links",
    right: "Ansicht rechts",
    angled: "Schrägansicht",
  },
  elevationAtPosition: "{{title}} ({{position}})",
  fields: {
    project: "Projekt",
    drawing: "Planinhalt",
    scale: "Maßstab",
    unit: "Maße in",
    date: "Datum",
    page: "Blatt",
  },
  scaleOnPaper: "1:{{scale}} auf {{paperName}}",
} satisfies typeof english;
